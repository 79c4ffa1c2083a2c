import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyUpdates } from '@/lib/queries/invalidation';
import { useSession, useTenant } from '@/lib/session/hooks';

/** Refreshes the active organisation's data when `session.updates` reports a change to it. */
export function LiveUpdates() {
  const session = useSession();
  const queryClient = useQueryClient();
  const activeTenantId = useTenant().id;

  useEffect(
    () =>
      session.updates.subscribeToBatches((updates) => {
        const tenantUpdates = updates.filter(({ tenantId }) => tenantId === activeTenantId);
        return applyUpdates(queryClient, tenantUpdates);
      }),
    [session, queryClient, activeTenantId],
  );

  // Updates are missed in the background and offline. The focused screen refetches by itself.
  useEffect(() => {
    const markAllStale = () => queryClient.invalidateQueries({ refetchType: 'none' });
    const unsubscribeFromFocus = focusManager.subscribe(markAllStale);
    const unsubscribeFromNetwork = onlineManager.subscribe(markAllStale);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }, [queryClient]);

  return null;
}
