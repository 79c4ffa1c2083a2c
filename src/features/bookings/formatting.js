import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/locale/text';
import { formatTime } from '@/lib/time/dates';

import { getWallClock, isBookedByDay } from './slots';

/** The icon of each resource type, in display order. */
export const RESOURCE_ICONS = { room: 'home', equipment: 'tool', session: 'users' };

/** Formats a wall-clock time 'HH:MM' in the phone's locale, without converting its zone. */
export function formatClockTime(clockTime) {
  return formatTime(`2000-01-01T${clockTime}Z`, 'UTC');
}

/** Formats the tenant's wall-clock time of a slot's `timestamp`. */
export function formatSlotTime(timestamp) {
  return formatClockTime(getWallClock(timestamp).time);
}

export function formatSlotLength(resource) {
  const { slotMinutes } = resource;
  if (isBookedByDay(resource)) return i18n.t('bookings.slotLength.day');
  if (slotMinutes > 60 && slotMinutes % 60 === 0) {
    return i18n.t('bookings.slotLength.hours', { count: slotMinutes / 60 });
  }
  return i18n.t('bookings.slotLength.minutes', { count: slotMinutes });
}

/** Says why nothing can be booked on `day`. */
export function formatUnavailability({ isClosed, closureReason, lastDate }, day) {
  if (closureReason) return i18n.t('bookings.day.closedFor', { reason: closureReason });
  if (isClosed) return i18n.t('bookings.day.closed');
  return i18n.t(day > lastDate ? 'bookings.day.beyondHorizon' : 'bookings.day.noSlots');
}

/** 'Free from 08:00 · Yours at 14:00', or 'Closed: floor repairs'. */
export function formatDayAvailability(resource, day, isToday) {
  const { freeFrom, ownFrom } = resource;
  if (!freeFrom && !ownFrom) {
    // The server refuses a slot that has started, however much capacity it has.
    const isTooLate = isToday && isBookedByDay(resource) && !resource.isClosed;
    return isTooLate ? i18n.t('bookings.day.inAdvanceOnly') : formatUnavailability(resource, day);
  }
  if (isBookedByDay(resource)) return i18n.t(ownFrom ? 'bookings.day.own' : 'bookings.day.free');
  return joinDetails(
    freeFrom && i18n.t('bookings.day.freeFrom', { time: formatSlotTime(freeFrom) }),
    ownFrom && i18n.t('bookings.day.ownFrom', { time: formatSlotTime(ownFrom) }),
  );
}
