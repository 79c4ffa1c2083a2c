import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useDetailQuery, useListQuery, useScreenQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { getDetailKey, getListKey } from '@/lib/queries/queryKeys';
import { useReminderSync } from '@/lib/reminders/useReminderSync';
import { useApi } from '@/lib/session/hooks';
import { triggerLightHaptic } from '@/lib/ui/haptics';

/** @typedef {import('@/lib/api/schema').components['schemas']['BookingResponse']} Booking */

/** Without `date`, loads the tenant's today. */
export function useResourcesQuery(date) {
  return useListQuery(getListKey('resource', date ?? 'today'), '/resources', { query: { date } });
}

/** Without `date`, loads the resource's first bookable day. */
export function useSlotsQuery(id, date) {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['resource', 'slots', id, date ?? 'first'],
    queryFn: () => api.get('/resources/{id}/slots', { params: { path: { id }, query: { date } } }),
  });
}

/** @param {'upcoming' | 'past'} period */
export function useBookingsQuery(period) {
  return useListQuery(getListKey('booking', period), '/bookings', { query: { period } });
}

export function useBookingQuery(id) {
  return useDetailQuery('booking', '/bookings/{id}', id, { startsFromList: true });
}

/**
 * A refusal also refetches, because it means that the screen is out of date.
 *
 * @param {(variables: {id: string, resourceId: string}) => Promise<Booking>} mutationFn
 */
function useBookingMutation(mutationFn) {
  const queryClient = useQueryClient();
  const { syncReminders } = useReminderSync();
  return useApiMutation({
    mutationFn,
    onMutate: triggerLightHaptic,
    onSuccess(booking) {
      queryClient.setQueryData(getDetailKey('booking', booking.id), booking);
      syncReminders();
    },
    onSettled(booking, error, { id, resourceId }) {
      const patchedKeys = booking && [getDetailKey('booking', booking.id)];
      invalidateTarget(queryClient, 'booking', id, { patchedKeys });
      invalidateTarget(queryClient, 'resource', resourceId, { patchedKeys });
    },
  });
}

export function useCreateBookingMutation() {
  const api = useApi();
  return useBookingMutation((body) => api.post('/bookings', { body }));
}

/** `mutate` takes the booking. */
export function useCancelBookingMutation() {
  const api = useApi();
  return useBookingMutation(({ id }) =>
    api.post('/bookings/{id}/cancel', { params: { path: { id } } }),
  );
}
