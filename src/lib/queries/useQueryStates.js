import { notifyManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';

import { useSession } from '../session/hooks';

function createStateStore(queryClients, queryKey) {
  let states = [];
  return {
    subscribe(onChange) {
      const unsubscribers = queryClients.map((queryClient) =>
        queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    getStates() {
      const nextStates = queryClients.map((queryClient) => queryClient.getQueryState(queryKey));
      if (!shallow(states, nextStates)) states = nextStates;
      return states;
    },
  };
}

/**
 * Returns the state of `queryKey` in the cache of each of `memberships`, and fetches nothing. Both
 * arguments must keep their identity between renders.
 *
 * @returns {(import('@tanstack/react-query').QueryState | undefined)[]}
 */
export function useQueryStates(memberships, queryKey) {
  const { queryCaches } = useSession();
  const { subscribe, getStates } = useMemo(() => {
    const queryClients = memberships.map(({ id }) => queryCaches.getCache(id).queryClient);
    return createStateStore(queryClients, queryKey);
  }, [queryCaches, memberships, queryKey]);
  return useSyncExternalStore(subscribe, getStates);
}
