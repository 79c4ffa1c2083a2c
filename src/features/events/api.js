import { addMonths } from 'date-fns/addMonths';
import { useEffect } from 'react';

import { updatePagedItems } from '@/lib/api/pagination';
import { useDetailQuery, useListQuery } from '@/lib/api/queries';
import { getDetailKey, queryKeys } from '@/lib/queries/queryKeys';

/** @typedef {import('@/lib/api/schema').components['schemas']['EventResponse']} Event */

const LISTS_KEY = [...queryKeys.events, 'list'];

export function useEventsQuery(filter) {
  return useListQuery([...LISTS_KEY, filter], '/events', { query: { filter } });
}

/** Loads every event that overlaps the month beginning at `monthStart`. */
export function useMonthEventsQuery(monthStart) {
  const period = {
    endsAfter: monthStart.toISOString(),
    startsBefore: addMonths(monthStart, 1).toISOString(),
  };
  const query = useListQuery([...LISTS_KEY, period], '/events/calendar', { query: period });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

export function useEventQuery(id) {
  return useDetailQuery(queryKeys.events, '/events/{id}', id, { listKey: LISTS_KEY });
}

/** Writes `event` to its detail and to every list that holds it. */
export function setCachedEvent(queryClient, event) {
  queryClient.setQueryData(getDetailKey(queryKeys.events, event.id), event);
  updatePagedItems(queryClient, LISTS_KEY, (item) => (item.id === event.id ? event : item));
}
