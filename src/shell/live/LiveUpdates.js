import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { BELL_QUERY_KEYS } from '@/features/notifications/api';
import { invalidateQueryKeys, queryKeys } from '@/lib/queries/queryKeys';
import { findTarget } from '@/lib/queries/targets';
import {
  BELL_UPDATE_TYPE,
  FULL_UPDATE_TYPE,
  subscribeToUpdateBatches,
} from '@/lib/queries/updates';
import { useSession, useTenant } from '@/lib/session/hooks';

function listStaleQueryKeys({ type }) {
  if (type === FULL_UPDATE_TYPE) return Object.values(queryKeys);
  if (type === BELL_UPDATE_TYPE) return BELL_QUERY_KEYS;
  return findTarget(type)?.queryNames.map((name) => queryKeys[name]) ?? [];
}

/** Refetches the active organisation's data when `session.updates` reports a change to it. */
export function LiveUpdates() {
  const session = useSession();
  const queryClient = useQueryClient();
  const activeTenantId = useTenant().id;

  useEffect(
    () =>
      subscribeToUpdateBatches(session, (updates) => {
        const staleKeys = updates
          .filter(({ tenantId }) => tenantId === activeTenantId)
          .flatMap(listStaleQueryKeys);
        return invalidateQueryKeys(queryClient, [...new Set(staleKeys)]);
      }),
    [session, queryClient, activeTenantId],
  );

  return null;
}
