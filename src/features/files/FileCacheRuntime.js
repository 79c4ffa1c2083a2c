import { useEffect } from 'react';

import { isModuleEnabled } from '@/lib/modules';
import { useIsOffline, useSession, useTenant } from '@/lib/session/hooks';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { useFileCache } from './cache/useFileCache';

/** Never rejects: the next trigger repeats a failed attempt. */
function reconcileCache(fileCache, isEnabled) {
  return Promise.allSettled([isEnabled ? fileCache.syncFiles() : fileCache.clearFiles()]);
}

/** Checks the offline files at start, on reconnection, on foreground and on a live update. */
export function FileCacheRuntime() {
  const fileCache = useFileCache();
  const { updates } = useSession();
  const tenant = useTenant();
  const isEnabled = isModuleEnabled(tenant, 'files');
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) reconcileCache(fileCache, isEnabled);
  }, [fileCache, isEnabled, isOffline]);

  useForegroundEffect(() => reconcileCache(fileCache, isEnabled));

  useEffect(
    () =>
      updates.subscribe(({ tenantId, type }) => {
        if (tenantId === tenant.id && type === 'file') reconcileCache(fileCache, isEnabled);
      }),
    [updates, tenant.id, fileCache, isEnabled],
  );

  // A download that outlived this cache would overwrite the index of the next one.
  useEffect(() => fileCache.cancelDownloads, [fileCache]);

  return null;
}
