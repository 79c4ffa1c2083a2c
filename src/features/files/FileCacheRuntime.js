import { useCallback, useEffect } from 'react';

import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';
import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { FULL_UPDATE_TYPE } from '@/lib/queries/updates';
import { useIsOffline, useSession, useTenant } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { useFileCache } from './cache/useFileCache';

const RELEVANT_UPDATE_TYPES = ['file', FULL_UPDATE_TYPE];

/** Checks the offline files at start, on reconnection, on foreground and on a live update. */
export function FileCacheRuntime() {
  const fileCache = useFileCache();
  const { crashReporter } = useServices();
  const session = useSession();
  const tenant = useTenant();
  const isEnabled = isModuleEnabled(tenant, 'files');
  const isOffline = useIsOffline();

  const reconcileCache = useCallback(async () => {
    try {
      await (isEnabled ? fileCache.syncFiles() : fileCache.clearFiles());
    } catch (error) {
      recordUnexpectedError(crashReporter, error);
    }
  }, [fileCache, isEnabled, crashReporter]);

  useEffect(() => {
    if (!isOffline) reconcileCache();
  }, [reconcileCache, isOffline]);

  useForegroundEffect(reconcileCache);

  useEffect(
    () =>
      session.updates.subscribeToBatches(async (updates) => {
        const isAffected = updates.some(
          ({ tenantId, type }) => tenantId === tenant.id && RELEVANT_UPDATE_TYPES.includes(type),
        );
        if (isAffected) await reconcileCache();
      }),
    [session, tenant.id, reconcileCache],
  );

  // A download that outlived this cache would overwrite the index of the next one.
  useEffect(() => fileCache.cancelDownloads, [fileCache]);

  return null;
}
