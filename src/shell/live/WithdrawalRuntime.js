import { useEffect, useEffectEvent } from 'react';

import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';
import { deleteItemImages } from '@/lib/files/itemImages';
import { holdsId, listServerQueries } from '@/lib/queries/invalidation';
import { WITHDRAWAL_UPDATE_TYPE } from '@/lib/queries/updates';
import { fetchWithdrawnIds, removeFromQueries } from '@/lib/queries/withdrawals';
import { useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

/** Removes what the member can no longer see from the cache of each of their organisations. */
export function WithdrawalRuntime() {
  const { crashReporter, fileStore } = useServices();
  const session = useSession();

  async function checkCache({ id: membershipId, tenantId }, updates) {
    const withdrawals = updates.filter(
      (update) => update.tenantId === tenantId && update.type === WITHDRAWAL_UPDATE_TYPE,
    );
    if (withdrawals.length === 0) return;
    const { queryClient, restoration } = session.queryCaches.getCache(membershipId);
    await restoration;
    const queries = listServerQueries(queryClient);
    const isCached = ({ id }) => id === null || queries.some((query) => holdsId(query, id));
    if (!withdrawals.some(isCached)) return;

    const withdrawnIds = await fetchWithdrawnIds(session.createTenantApi(tenantId), queries);
    if (withdrawnIds.length === 0) return;
    removeFromQueries(listServerQueries(queryClient), withdrawnIds);
    await Promise.all(withdrawnIds.map((id) => deleteItemImages(fileStore, membershipId, id)));
  }

  const handleUpdates = useEffectEvent(async (updates) => {
    for (const membership of session.listMemberships()) {
      try {
        await checkCache(membership, updates);
      } catch (error) {
        recordUnexpectedError(crashReporter, error);
      }
    }
  });

  useEffect(
    () => session.updates.subscribeToBatches((updates) => handleUpdates(updates)),
    [session],
  );

  return null;
}
