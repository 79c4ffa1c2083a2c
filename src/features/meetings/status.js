import { toDate } from '@/lib/time/dates';

/** The time check covers a cached meeting that has started since it was fetched. */
export function isReplyOpen(meeting, now) {
  return meeting.isInvited !== false && meeting.isReplyOpen && now < toDate(meeting.startsAt);
}

/**
 * Returns 'cancelled', 'confirmed', 'declined', 'pending', 'closed' when no reply came, or
 * 'uninvited' for a guardian who can only read the meeting.
 */
export function getMeetingStatus(meeting, now) {
  if (meeting.isCancelled) return 'cancelled';
  if (meeting.isInvited === false) return 'uninvited';
  const isUnanswered = meeting.responseStatus === 'pending';
  return isUnanswered && !isReplyOpen(meeting, now) ? 'closed' : meeting.responseStatus;
}
