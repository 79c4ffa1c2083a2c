import { differenceInHours } from 'date-fns/differenceInHours';

import { i18n } from '@/i18n';
import { formatShortDay, formatTime, formatTimeRange, toDate } from '@/lib/time/dates';

const MINUTES_PER_DAY = 24 * 60;
// The length of a day on which clocks go forward.
const SHORTEST_DAY_HOURS = 23;

/** The icon of each resource type, in display order. */
export const RESOURCE_ICONS = { room: 'home', equipment: 'tool', session: 'users' };

/** Formats a wall-clock time 'HH:MM' in the phone's locale, without converting its zone. */
export function formatClockTime(clockTime) {
  return formatTime(`2000-01-01T${clockTime}Z`, 'UTC');
}

export function formatOpeningHours({ openFrom, openTo }) {
  if (openFrom === openTo) return i18n.t('bookings.alwaysOpen');
  return `${formatClockTime(openFrom)}–${formatClockTime(openTo)}`;
}

export function formatSlotLength({ slotMinutes }) {
  if (slotMinutes === MINUTES_PER_DAY) return i18n.t('bookings.slotLength.day');
  if (slotMinutes > 60 && slotMinutes % 60 === 0) {
    return i18n.t('bookings.slotLength.hours', { count: slotMinutes / 60 });
  }
  return i18n.t('bookings.slotLength.minutes', { count: slotMinutes });
}

/** '14:00–15:00'. A booking of a whole day or more also names the day on which it ends. */
export function formatBookingTime({ startsAt, endsAt }) {
  if (differenceInHours(toDate(endsAt), toDate(startsAt)) < SHORTEST_DAY_HOURS) {
    return formatTimeRange(startsAt, endsAt);
  }
  return i18n.t('bookings.untilLaterDay', {
    start: formatTime(startsAt),
    day: formatShortDay(endsAt),
    end: formatTime(endsAt),
  });
}
