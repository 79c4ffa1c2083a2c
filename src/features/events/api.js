import { useQuery, useQueryClient } from '@tanstack/react-query';

import { findPagedItem, updatePagedItems, usePagedQuery } from '@/lib/api/pagination';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { triggerLightHaptic } from '@/lib/haptics';
import { invalidateQueryKeys, queryKeys } from '@/lib/queryKeys';
import { useApi } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['EventResponse']} Event */

const eventKeys = {
  lists: [...queryKeys.events, 'list'],
  getDetailKey: (id) => [...queryKeys.events, 'detail', id],
};

const STATUS_BY_ACTION = {
  attend: 'going',
  decline: 'not_going',
  join_waitlist: 'waitlisted',
  leave_waitlist: 'cancelled',
};

export function useEventsQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: eventKeys.lists,
    fetchPage: (cursor) => api.get('/events', { params: { query: { cursor } } }),
  });
}

export function useEventQuery(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: eventKeys.getDetailKey(id),
    queryFn: () => api.get('/events/{id}', { params: { path: { id } } }),
    initialData: () => findPagedItem(queryClient, eventKeys.lists, id),
    initialDataUpdatedAt: 0,
  });
}

/** `mutate` takes one of the event's `permittedActions`. */
export function useRsvpMutation(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (action) =>
      api.put('/events/{id}/rsvp', {
        params: { path: { id } },
        body: { status: STATUS_BY_ACTION[action] },
      }),
    onMutate: triggerLightHaptic,
    /** @param {Event} event */
    onSuccess(event) {
      queryClient.setQueryData(eventKeys.getDetailKey(id), event);
      updatePagedItems(queryClient, eventKeys.lists, (item) => (item.id === id ? event : item));
      invalidateQueryKeys(queryClient, [queryKeys.home]);
    },
    onError: () => invalidateQueryKeys(queryClient, [queryKeys.events]),
  });
}
