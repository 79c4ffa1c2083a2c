import { useQuery, useQueryClient } from '@tanstack/react-query';
import { addMonths } from 'date-fns/addMonths';
import { useEffect } from 'react';

import { findPagedItem, updatePagedItems, usePagedQuery } from '@/lib/api/pagination';
import { getDetailKey, queryKeys } from '@/lib/queryKeys';
import { useApi } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['EventResponse']} Event */

const LISTS_KEY = [...queryKeys.events, 'list'];

export function useEventsQuery(filter) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LISTS_KEY, filter],
    fetchPage: (cursor) => api.get('/events', { params: { query: { filter, cursor } } }),
  });
}

/** Loads every event that overlaps the month beginning at `monthStart`. */
export function useMonthEventsQuery(monthStart) {
  const api = useApi();
  const period = {
    endsAfter: monthStart.toISOString(),
    startsBefore: addMonths(monthStart, 1).toISOString(),
  };
  const query = usePagedQuery({
    queryKey: [...LISTS_KEY, period],
    fetchPage: (cursor) =>
      api.get('/events/calendar', { params: { query: { ...period, cursor } } }),
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

export function useEventQuery(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(queryKeys.events, id),
    queryFn: () => api.get('/events/{id}', { params: { path: { id } } }),
    initialData: () => findPagedItem(queryClient, LISTS_KEY, id),
    initialDataUpdatedAt: 0,
  });
}

/** Writes `event` to its detail and to every list that holds it. */
export function setCachedEvent(queryClient, event) {
  queryClient.setQueryData(getDetailKey(queryKeys.events, event.id), event);
  updatePagedItems(queryClient, LISTS_KEY, (item) => (item.id === event.id ? event : item));
}
