import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';
import { deleteItemImages } from '@/lib/files/itemImages';
import { holdsId, listServerQueries } from '@/lib/queries/invalidation';
import { listStoredQueries, updateStoredQueries } from '@/lib/queries/storedQueries';
import { WITHDRAWAL_UPDATE_TYPE } from '@/lib/queries/updates';
import {
  fetchWithdrawnIds,
  omitFromStoredQueries,
  removeFromLiveQueries,
} from '@/lib/queries/withdrawals';
import { useMembership, useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

function openLiveCache(queryClient) {
  return {
    listQueries: () => listServerQueries(queryClient),
    removeItems: (ids) => removeFromLiveQueries(listServerQueries(queryClient), ids),
  };
}

function openStoredCache(storage) {
  return {
    listQueries: () => listStoredQueries(storage),
    removeItems: (ids) =>
      updateStoredQueries(storage, (queries) => omitFromStoredQueries(queries, ids)),
  };
}

/** Removes what the member can no longer see from the cache of each of their organisations. */
export function WithdrawalRuntime() {
  const { crashReporter, fileStore } = useServices();
  const session = useSession();
  const queryClient = useQueryClient();
  const activeMembershipId = useMembership().membershipId;

  async function checkCache({ id: membershipId, tenantId }, updates) {
    const withdrawals = updates.filter(
      (update) => update.tenantId === tenantId && update.type === WITHDRAWAL_UPDATE_TYPE,
    );
    if (withdrawals.length === 0) return;
    const cache =
      membershipId === activeMembershipId
        ? openLiveCache(queryClient)
        : openStoredCache(session.getMembershipStorage(membershipId));
    const queries = await cache.listQueries();
    const isCached = ({ id }) => id === null || queries.some((query) => holdsId(query, id));
    if (!withdrawals.some(isCached)) return;

    const withdrawnIds = await fetchWithdrawnIds(session.createTenantApi(tenantId), queries);
    if (withdrawnIds.length === 0) return;
    await cache.removeItems(withdrawnIds);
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
