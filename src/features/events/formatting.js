import { i18n } from '@/i18n';
import { formatOrdinal, joinDetails } from '@/lib/locale/text';
import { formatRelativeDay, formatShortDay, formatTime, formatTimeRange } from '@/lib/time/dates';

import { isMultiDay } from './eventDays';
import { isRsvpOpen } from './rsvp';

/** '2 places left', 'Full · 3 waiting' or, once replies have closed, '12 signed up'. */
export function formatAvailability(event, state) {
  const { acceptedCount, remainingCapacity, waitlistCount } = event;
  if (state === 'cancelled') return null;
  if (!isRsvpOpen(state)) return i18n.t('events.signedUp', { count: acceptedCount });
  if (remainingCapacity === null) return i18n.t('events.going', { acceptedCount });
  if (remainingCapacity > 0)
    return i18n.t('events.remainingCapacity', { count: remainingCapacity });
  return joinDetails(
    i18n.t('events.full'),
    waitlistCount > 0 && i18n.t('events.waiting', { count: waitlistCount }),
  );
}

/** '12 of 16 going · 4 places left' or '8 of 8 going · 3 on the waitlist'. */
export function formatAttendance({ capacity, acceptedCount, remainingCapacity, waitlistCount }) {
  const isWithinCapacity = capacity !== null && acceptedCount <= capacity;
  return joinDetails(
    i18n.t(isWithinCapacity ? 'events.goingOf' : 'events.going', { acceptedCount, capacity }),
    remainingCapacity > 0 && i18n.t('events.remainingCapacity', { count: remainingCapacity }),
    waitlistCount > 0 && i18n.t('events.onWaitlist', { count: waitlistCount }),
  );
}

/** '18:00–19:30', or both days and times for a multi-day event. */
export function formatEventTimes(event) {
  const timestamps = [event.startsAt, event.endsAt];
  if (!isMultiDay(event)) return formatTimeRange(...timestamps);
  return timestamps
    .map((timestamp) => `${formatShortDay(timestamp)} ${formatTime(timestamp)}`)
    .join(' – ');
}

/** 'Today · 18:00–19:30'. */
export function formatEventPeriod(event, now) {
  const day = !isMultiDay(event) && formatRelativeDay(event.startsAt, now);
  return joinDetails(day, formatEventTimes(event));
}

/** '1st', or null when the member is not waitlisted. */
export function formatWaitlistPosition({ rsvp }) {
  return rsvp?.waitlistPosition ? formatOrdinal(rsvp.waitlistPosition) : null;
}
