import { toDate } from '@/lib/time/dates';

/** Returns 'confirmed', 'inProgress', 'finished' or 'cancelled'. */
export function getBookingState({ status, startsAt, endsAt }, now) {
  if (status === 'cancelled' || now < toDate(startsAt)) return status;
  return now < toDate(endsAt) ? 'inProgress' : 'finished';
}
