import { millisecondsInWeek } from 'date-fns/constants';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { isModuleEnabled } from '../navigation/modules';
import { cacheEntryDetails, isKnownEntry } from '../queries/agenda';
import { AGENDA_KEY, REMINDER_PLANS_KEY } from '../queries/queryKeys';
import { useQueryStates } from '../queries/useQueryStates';
import { useReminderSync } from '../reminders/useReminderSync';
import { useSession, useSessionState } from '../session/hooks';
import { listActiveMemberships } from '../session/selectors';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} CachedAgenda The state of the agenda query in one membership's cache.
 * @property {Schemas['MembershipResponse']} membership
 * @property {import('../reminders/api').ReminderPlan[]} reminderPlans
 * @property {Awaited<ReturnType<typeof fetchAgenda>>} [data]
 * @property {number} [dataUpdatedAt]
 * @property {import('../api/ApiError').ApiError | null} [error]
 */

/** @param {import('../api/createApiClient').ApiClient} api */
async function fetchAgenda(api, queryClient) {
  const requestedAt = Date.now();
  const { results, distantTasks, dueItems, waitlistedEventCount } = await api.get('/agenda');
  const knownResults = results.filter(isKnownEntry);
  cacheEntryDetails(queryClient, knownResults, requestedAt);
  return { entries: [...knownResults, ...distantTasks], dueItems, waitlistedEventCount };
}

/** @param {import('../session/hooks').Session} session */
export function buildAgendaQueryOptions(session, tenantId) {
  return {
    queryKey: AGENDA_KEY,
    queryFn: ({ client }) => fetchAgenda(session.createTenantApi(tenantId), client),
  };
}

export function selectAgendaMemberships({ account }) {
  return listActiveMemberships(account).filter(({ tenant }) => isModuleEnabled(tenant, 'tasks'));
}

/**
 * True if the plans have changed since the cached agenda was fetched, or if a distant one may have
 * entered its 60 days.
 */
function hasOutdatedPlans(queryClient) {
  const fetchedAt = queryClient.getQueryState(AGENDA_KEY).dataUpdatedAt;
  const plansChangedAt = queryClient.getQueryState(REMINDER_PLANS_KEY)?.dataUpdatedAt;
  return (
    !plansChangedAt || plansChangedAt >= fetchedAt || Date.now() - fetchedAt > millisecondsInWeek
  );
}

/** Sends a request only for an agenda that is missing, or marked stale with outdated plans. */
async function refreshStaleAgenda(session, reminderSync, membership, shouldFetchMissing) {
  const { queryClient, restoration } = session.queryCaches.getCache(membership.id);
  await restoration;
  if (queryClient.getQueryData(AGENDA_KEY)) {
    await reminderSync.waitUntilIdle();
    if (!hasOutdatedPlans(queryClient)) return;
  } else if (!shouldFetchMissing) {
    return;
  }
  const options = buildAgendaQueryOptions(session, membership.tenantId);
  await queryClient.prefetchQuery({ ...options, staleTime: Infinity });
}

/**
 * Returns the agenda of each organisation that has Tasks. Those with outdated plans are fetched in
 * the background when the screen gets focus, unless `shouldFetch` is false. So are the missing
 * ones, unless `shouldFetchMissing` is false.
 *
 * @returns {CachedAgenda[]}
 */
export function useCachedAgendas({ shouldFetch = true, shouldFetchMissing = true } = {}) {
  const session = useSession();
  const reminderSync = useReminderSync();
  const memberships = useSessionState(useShallow(selectAgendaMemberships));
  const states = useQueryStates(memberships, AGENDA_KEY);
  const reminderStates = useQueryStates(memberships, REMINDER_PLANS_KEY);

  useFocusEffect(
    useCallback(() => {
      if (!shouldFetch) return;
      for (const membership of selectAgendaMemberships(session.store.getState())) {
        refreshStaleAgenda(session, reminderSync, membership, shouldFetchMissing);
      }
    }, [session, reminderSync, shouldFetch, shouldFetchMissing]),
  );

  return useMemo(
    () =>
      memberships.map((membership, index) => ({
        membership,
        reminderPlans: reminderStates[index]?.data ?? [],
        ...states[index],
      })),
    [memberships, states, reminderStates],
  );
}
