import { toDate } from '@/lib/time/dates';

/** The time check covers a cached meeting that has started since it was fetched. */
export function isReplyOpen(meeting, now) {
  return meeting.isReplyOpen && now < toDate(meeting.startsAt);
}

/** Returns 'cancelled', 'confirmed', 'declined', 'pending', or 'closed' when no reply came. */
export function getMeetingStatus(meeting, now) {
  if (meeting.isCancelled) return 'cancelled';
  const isUnanswered = meeting.responseStatus === 'pending';
  return isUnanswered && !isReplyOpen(meeting, now) ? 'closed' : meeting.responseStatus;
}
