import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDetailQuery, useListQuery } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getDetailKey, invalidateQueryKeys, queryKeys } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';
import { triggerLightHaptic } from '@/lib/ui/haptics';

/** @typedef {import('@/lib/api/schema').components['schemas']['BookingResponse']} Booking */

const BOOKING_LISTS_KEY = [...queryKeys.bookings, 'list'];

export function useResourcesQuery() {
  return useListQuery([...queryKeys.bookings, 'resources'], '/resources');
}

/** Without `date`, loads the resource's first bookable day. */
export function useSlotsQuery(id, date) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.bookings, 'slots', id, date ?? 'first'],
    queryFn: () => api.get('/resources/{id}/slots', { params: { path: { id }, query: { date } } }),
  });
}

/** @param {'upcoming' | 'past'} period */
export function useBookingsQuery(period) {
  return useListQuery([...BOOKING_LISTS_KEY, period], '/bookings', { query: { period } });
}

export function useBookingQuery(id) {
  return useDetailQuery(queryKeys.bookings, '/bookings/{id}', id, { listKey: BOOKING_LISTS_KEY });
}

/** A refusal also refetches, because it means that the screen is out of date. */
function useBookingMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    onMutate: triggerLightHaptic,
    /** @param {Booking} booking */
    onSuccess(booking) {
      queryClient.setQueryData(getDetailKey(queryKeys.bookings, booking.id), booking);
    },
    onSettled() {
      invalidateQueryKeys(queryClient, [queryKeys.bookings, queryKeys.agenda, queryKeys.home]);
    },
  });
}

export function useCreateBookingMutation() {
  const api = useApi();
  return useBookingMutation((body) => api.post('/bookings', { body }));
}

export function useCancelBookingMutation() {
  const api = useApi();
  return useBookingMutation((id) =>
    api.post('/bookings/{id}/cancel', { params: { path: { id } } }),
  );
}
