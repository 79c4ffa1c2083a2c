import { addMonths } from 'date-fns/addMonths';
import { useEffect } from 'react';

import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { getListKey } from '@/lib/queries/queryKeys';

export function useEventsQuery(filter) {
  return useListQuery(getListKey('event', filter), '/events', { query: { filter } });
}

/** Loads every event that overlaps the month beginning at `monthStart`. */
export function useMonthEventsQuery(monthStart) {
  const period = {
    endsAfter: monthStart.toISOString(),
    startsBefore: addMonths(monthStart, 1).toISOString(),
  };
  const query = useListQuery(getListKey('event', 'month', period), '/events/calendar', {
    query: period,
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

export function useEventQuery(id) {
  return useDetailQuery('event', '/events/{id}', id, { startsFromList: true });
}
