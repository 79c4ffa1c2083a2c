import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyUpdates } from '@/lib/queries/invalidation';
import { useSession } from '@/lib/session/hooks';

function applyToEachCache(session, updates) {
  return Promise.all(
    session.listMemberships().map(({ id, tenantId }) => {
      const tenantUpdates = updates.filter((update) => update.tenantId === tenantId);
      return applyUpdates(session.queryCaches.getCache(id).queryClient, tenantUpdates);
    }),
  );
}

/** Refreshes each organisation's cached data when `session.updates` reports a change to it. */
export function LiveUpdates() {
  const session = useSession();

  useEffect(
    () => session.updates.subscribeToBatches((updates) => applyToEachCache(session, updates)),
    [session],
  );

  // Updates are missed in the background and offline. The focused screen refetches by itself.
  useEffect(() => {
    function markAllStale() {
      for (const { id } of session.listMemberships()) {
        session.queryCaches.getCache(id).queryClient.invalidateQueries({ refetchType: 'none' });
      }
    }
    const unsubscribeFromFocus = focusManager.subscribe(markAllStale);
    const unsubscribeFromNetwork = onlineManager.subscribe(markAllStale);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }, [session]);

  return null;
}
