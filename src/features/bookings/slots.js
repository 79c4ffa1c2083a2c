import { groupItems } from '@/lib/data/collections';
import { getDayPeriod, toDate } from '@/lib/time/dates';

/** Slot timestamps carry the tenant's UTC offset, so their text is its wall-clock time. */
export function getWallClock(timestamp) {
  return { day: timestamp.slice(0, 10), time: timestamp.slice(11, 16) };
}

/** Groups the slots of `date` that have not started into day periods and 'nextDay'. */
export function groupUpcomingSlots({ results, date }, now) {
  const upcomingSlots = results.filter((slot) => toDate(slot.startsAt) > now);
  return groupItems(upcomingSlots, (slot) => {
    const { day, time } = getWallClock(slot.startsAt);
    return day === date ? getDayPeriod(parseInt(time, 10)) : 'nextDay';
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

/** A slot next to `range` extends it, one at its edge shortens it, and any other replaces it. */
export function toggleSlot(range, slot) {
  const { startsAt, endsAt } = range ?? {};
  if (slot.startsAt === startsAt && slot.endsAt === endsAt) return null;
  if (slot.startsAt === endsAt) return { startsAt, endsAt: slot.endsAt };
  if (slot.endsAt === startsAt) return { startsAt: slot.startsAt, endsAt };
  if (slot.startsAt === startsAt) return { startsAt: slot.endsAt, endsAt };
  if (slot.endsAt === endsAt) return { startsAt, endsAt: slot.startsAt };
  return { startsAt: slot.startsAt, endsAt: slot.endsAt };
}

export function isRangeBookable(range, slots, now) {
  const selectedSlots = slots.filter((slot) => isSlotInRange(slot, range));
  return (
    selectedSlots.length > 0 &&
    selectedSlots.every((slot) => slot.isAvailable && toDate(slot.startsAt) > now)
  );
}
