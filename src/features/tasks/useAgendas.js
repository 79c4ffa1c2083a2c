import { QueryObserver } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { listPlans } from '@/lib/agenda/clashes';
import {
  buildAgendaQueryOptions,
  selectAgendaMemberships,
  useCachedAgendas,
} from '@/lib/agenda/useCachedAgendas';
import { usePendingOverlay } from '@/lib/queries/patches';
import { AGENDA_KEY } from '@/lib/queries/queryKeys';
import { useMembership, useSession, useSessionState } from '@/lib/session/hooks';

/**
 * Keeps the agenda of `membership` current as a screen's query is: it follows updates, the
 * foreground and the network. Returns the function that stops.
 */
function observeAgenda(session, membership) {
  const { queryClient, restoration } = session.queryCaches.getCache(membership.id);
  const options = buildAgendaQueryOptions(session, membership.tenantId);
  const subscription = restoration.then(() =>
    new QueryObserver(queryClient, options).subscribe(() => {}),
  );
  queryClient.mount();
  return () => {
    subscription.then((unsubscribe) => unsubscribe());
    queryClient.unmount();
  };
}

async function refetchAgenda(session, membership) {
  const { queryClient, restoration } = session.queryCaches.getCache(membership.id);
  await restoration;
  const options = buildAgendaQueryOptions(session, membership.tenantId);
  await queryClient.prefetchQuery({ ...options, staleTime: 0 });
  return queryClient.getQueryState(AGENDA_KEY);
}

/**
 * Returns `agendas` as one query, whose `data` are those that have loaded. It fails only if none
 * has, and is as old as the oldest.
 */
function combineAgendas(agendas) {
  const loadedAgendas = agendas.filter(({ data }) => data !== undefined);
  const hasData = loadedAgendas.length > 0;
  return {
    data: hasData ? loadedAgendas : undefined,
    dataUpdatedAt: hasData ? Math.min(...loadedAgendas.map((agenda) => agenda.dataUpdatedAt)) : 0,
    error: hasData ? null : agendas.find(({ error }) => error)?.error,
    isFetching: agendas.some(({ fetchStatus }) => fetchStatus === 'fetching'),
    async refetch() {
      const states = await Promise.all(agendas.map((agenda) => agenda.refetch()));
      return { error: states.find(({ error }) => error)?.error };
    },
  };
}

/**
 * Loads the agenda of the active organisation, or of all with `showsAll`: one request and one
 * cache per membership. `plans` always cover all organisations.
 */
export function useAgendas(showsAll) {
  const session = useSession();
  const { membershipId } = useMembership();
  const cachedAgendas = useCachedAgendas();
  const applyOverlay = usePendingOverlay(AGENDA_KEY);
  const memberships = useSessionState(
    useShallow((state) =>
      selectAgendaMemberships(state).filter(({ id }) => showsAll || id === membershipId),
    ),
  );

  useFocusEffect(
    useCallback(() => {
      const stopFunctions = memberships.map((membership) => observeAgenda(session, membership));
      return () => stopFunctions.forEach((stopObserving) => stopObserving());
    }, [session, memberships]),
  );

  return useMemo(() => {
    const agendas = cachedAgendas
      .filter(({ membership }) => memberships.includes(membership))
      .map(({ membership, data, ...state }) => ({
        ...state,
        membership,
        data: data && applyOverlay(data, session.queryCaches.getCache(membership.id).queryClient),
        refetch: () => refetchAgenda(session, membership),
      }));
    return { agendas, query: combineAgendas(agendas), plans: listPlans(cachedAgendas) };
  }, [session, memberships, cachedAgendas, applyOverlay]);
}
