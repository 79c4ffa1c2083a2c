import { useCallback, useEffect } from 'react';

import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';
import { createJsonStorage } from '@/lib/data/jsonStorage';
import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { FULL_UPDATE_TYPE, WITHDRAWAL_UPDATE_TYPE } from '@/lib/queries/updates';
import { useIsOffline, useSession, useTenant } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { createFileCache } from './cache/createFileCache';
import { useFileCache } from './cache/useFileCache';

function canChangeFiles({ type, id }) {
  if (type === WITHDRAWAL_UPDATE_TYPE) return id === null;
  return type === 'file' || type === FULL_UPDATE_TYPE;
}

/** Checks the files of an organisation that is not the active one, and downloads nothing. */
async function checkInactiveCache(services, session, { id: membershipId, tenant }) {
  const fileCache = createFileCache({
    services,
    membershipId,
    connection: session.connection,
    api: session.createTenantApi(tenant.id),
    storage: createJsonStorage(session.getMembershipStorage(membershipId)),
  });
  try {
    if (isModuleEnabled(tenant, 'files')) await fileCache.removeUnsharedFiles();
    else await fileCache.clearFiles();
  } catch (error) {
    recordUnexpectedError(services.crashReporter, error);
  }
}

/** Checks the offline files at start, on reconnection, on foreground and on a live update. */
export function FileCacheRuntime() {
  const fileCache = useFileCache();
  const services = useServices();
  const { crashReporter } = services;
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
        const tenantIds = updates.filter(canChangeFiles).map(({ tenantId }) => tenantId);
        for (const membership of session.listMemberships()) {
          if (!tenantIds.includes(membership.tenantId)) continue;
          if (membership.tenantId === tenant.id) await reconcileCache();
          else await checkInactiveCache(services, session, membership);
        }
      }),
    [services, session, tenant.id, reconcileCache],
  );

  // A download that outlived this cache would overwrite the index of the next one.
  useEffect(() => fileCache.cancelDownloads, [fileCache]);

  return null;
}
