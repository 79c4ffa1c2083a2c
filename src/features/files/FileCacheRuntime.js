import { useEffect } from 'react';

import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { FULL_UPDATE_TYPE } from '@/lib/queries/updates';
import { useIsOffline, useSession, useTenant } from '@/lib/session/hooks';

import { useFileCache } from './cache/useFileCache';

const RELEVANT_UPDATE_TYPES = ['file', FULL_UPDATE_TYPE];

/** Never rejects: the next trigger repeats a failed attempt. */
function reconcileCache(fileCache, isEnabled) {
  return Promise.allSettled([isEnabled ? fileCache.syncFiles() : fileCache.clearFiles()]);
}

/** Checks the offline files at start, on reconnection, on foreground and on a live update. */
export function FileCacheRuntime() {
  const fileCache = useFileCache();
  const session = useSession();
  const tenant = useTenant();
  const isEnabled = isModuleEnabled(tenant, 'files');
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) reconcileCache(fileCache, isEnabled);
  }, [fileCache, isEnabled, isOffline]);

  useForegroundEffect(() => reconcileCache(fileCache, isEnabled));

  useEffect(
    () =>
      session.updates.subscribeToBatches(async (updates) => {
        const isAffected = updates.some(
          ({ tenantId, type }) => tenantId === tenant.id && RELEVANT_UPDATE_TYPES.includes(type),
        );
        if (isAffected) await reconcileCache(fileCache, isEnabled);
      }),
    [session, tenant.id, fileCache, isEnabled],
  );

  // A download that outlived this cache would overwrite the index of the next one.
  useEffect(() => fileCache.cancelDownloads, [fileCache]);

  return null;
}
