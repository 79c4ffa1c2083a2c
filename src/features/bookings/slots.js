import { minutesInDay } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import { groupItems } from '@/lib/data/collections';
import { getDayPeriod, toDate, toDayKey } from '@/lib/time/dates';

export const MAX_BOOKING_DAY_COUNT = 7;

export function isBookedByDay({ slotMinutes }) {
  return slotMinutes === minutesInDay;
}

/** Slot timestamps carry the tenant's UTC offset, so their text is its wall-clock time. */
export function getWallClock(timestamp) {
  return { day: timestamp.slice(0, 10), time: timestamp.slice(11, 16) };
}

/** Returns the earliest and the latest of `days`, which are 'YYYY-MM-DD'. */
export function getDayRange(days) {
  const sortedDays = [...days].sort();
  return { firstDay: sortedDays[0], lastDay: sortedDays.at(-1) };
}

export function listPageSlots({ results, followingSlots }) {
  return [...results, ...followingSlots];
}

/** Returns `daySlots` with an unavailable slot for each day that is missing between two of them. */
export function insertClosedDays(daySlots) {
  const slotsByDay = new Map(daySlots.map((slot) => [getWallClock(slot.startsAt).day, slot]));
  const { firstDay, lastDay } = getDayRange(slotsByDay.keys());
  const buildClosedSlot = (day) => ({
    startsAt: daySlots[0].startsAt.replace(firstDay, day),
    isAvailable: false,
    isClosed: true,
  });
  return eachDayOfInterval({ start: toDate(firstDay), end: toDate(lastDay) })
    .map((date) => toDayKey(date))
    .map((day) => slotsByDay.get(day) ?? buildClosedSlot(day));
}

/** Groups the slots that have not started into day periods and 'nextDay', or all into 'days'. */
export function groupUpcomingSlots(page, now) {
  const upcomingSlots = listPageSlots(page).filter((slot) => toDate(slot.startsAt) > now);
  return groupItems(upcomingSlots, (slot) => {
    if (isBookedByDay(page.resource)) return 'days';
    const { day, time } = getWallClock(slot.startsAt);
    return day === page.date ? getDayPeriod(parseInt(time, 10)) : 'nextDay';
  });
}

/** True for the second of two slots with one start time, on a day when clocks go back. */
export function isRepeatedTime(slot, slots) {
  const { time } = getWallClock(slot.startsAt);
  return slots.find((other) => getWallClock(other.startsAt).time === time) !== slot;
}

/** A `range` is `{startsAt, endsAt}` over consecutive slots, or null. */
export function isSlotInRange(slot, range) {
  if (!range) return false;
  const startDate = toDate(slot.startsAt);
  return startDate >= toDate(range.startsAt) && startDate < toDate(range.endsAt);
}

export function listRangeSlots(range, slots) {
  return slots.filter((slot) => isSlotInRange(slot, range));
}

/** True if available `slots` cover `range` with no gap, such as a closed day. */
function isRangeAvailable(range, slots) {
  const availableSlots = listRangeSlots(range, slots).filter((slot) => slot.isAvailable);
  const coveredMs = availableSlots.reduce((total, slot) => total + getDurationMs(slot), 0);
  return coveredMs === getDurationMs(range);
}

function getDurationMs({ startsAt, endsAt }) {
  return toDate(endsAt) - toDate(startsAt);
}

function extendRange(range, slot) {
  const isEarlier = toDate(slot.startsAt) < toDate(range.startsAt);
  const [first, last] = isEarlier ? [slot, range] : [range, slot];
  return { startsAt: first.startsAt, endsAt: last.endsAt };
}

/**
 * A second slot selects the range between the two, if all of it is available. After that, a slot
 * next to `range` extends it, one at its edge shortens it, and any other starts a new range.
 */
export function toggleSlot(range, slot, slots) {
  const slotRange = { startsAt: slot.startsAt, endsAt: slot.endsAt };
  if (!range) return slotRange;
  const { startsAt, endsAt } = range;
  if (slot.startsAt === startsAt && slot.endsAt === endsAt) return null;
  if (slot.startsAt === startsAt) return { startsAt: slot.endsAt, endsAt };
  if (slot.endsAt === endsAt) return { startsAt, endsAt: slot.startsAt };
  const isAdjacent = slot.startsAt === endsAt || slot.endsAt === startsAt;
  const shouldExtend = isAdjacent || listRangeSlots(range, slots).length === 1;
  const extendedRange = extendRange(range, slot);
  return shouldExtend && isRangeAvailable(extendedRange, slots) ? extendedRange : slotRange;
}

export function isRangeBookable(range, slots, now) {
  return range !== null && toDate(range.startsAt) > now && isRangeAvailable(range, slots);
}
