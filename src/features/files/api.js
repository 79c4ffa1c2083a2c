import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { getListKey } from '@/lib/queries/queryKeys';
import { useServices } from '@/services/ServicesContext';

import { findEntry } from './cache/cacheEntries';
import { useFileCache, useFileCacheState } from './cache/useFileCache';

/** `folderId` is undefined for the top level. */
export function useFolderQuery(folderId) {
  return useListQuery(getListKey('file', folderId ?? null), '/files', { query: { folderId } });
}

/** Returns the query of the file's details, and `file`, which the offline copy can also supply. */
export function useFileDetails(id) {
  const fileCache = useFileCache();
  const cachedFile = useFileCacheState(({ entries }) => findEntry(entries, id)?.file);
  const query = useDetailQuery('file', '/files/{id}', id, {
    startsFromList: true,
    refetchOnMount: 'always',
  });
  const isUnavailable = query.error?.status === 404;

  useEffect(() => {
    if (isUnavailable && cachedFile) fileCache.removeFile(id);
  }, [isUnavailable, cachedFile, fileCache, id]);

  return { query, file: isUnavailable ? undefined : (query.data ?? cachedFile) };
}

/** Downloads `file` unless it is cached. `data` is its cache entry with a local `uri`. */
export function useLocalCopyQuery(file) {
  const { fileStore } = useServices();
  const fileCache = useFileCache();
  return useQuery({
    queryKey: ['localFileCopy', file?.id, file?.version],
    async queryFn() {
      const entry = await fileCache.openFile(file);
      return { ...entry, uri: await fileStore.getUri(entry.path) };
    },
    enabled: file !== undefined,
    // The copy can be evicted once its screen has closed.
    gcTime: 0,
    refetchOnWindowFocus: false,
    meta: { isLocal: true },
  });
}
