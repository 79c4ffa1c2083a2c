import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { groupItems } from '@/lib/data/collections';
import { toDayKey } from '@/lib/time/dates';
import { getLastDayKey } from '@/lib/time/periods';

/** Returns list sections by start day. An event that is running through today is under today. */
export function groupEventsByDay(events, todayKey) {
  return groupItems(events, (event) => {
    const firstDayKey = toDayKey(event.startsAt);
    return firstDayKey < todayKey && todayKey <= getLastDayKey(event) ? todayKey : firstDayKey;
  });
}

/** Returns the events of each day of the month, by day key. A multi-day event is on each day. */
export function mapMonthDaysToEvents(events, monthStart) {
  const spans = events.map((event) => ({
    event,
    firstDayKey: toDayKey(event.startsAt),
    lastDayKey: getLastDayKey(event),
  }));
  const entries = Array.from({ length: getDaysInMonth(monthStart) }, (_, dayIndex) => {
    const dayKey = toDayKey(addDays(monthStart, dayIndex));
    const daySpans = spans.filter(
      (span) => span.firstDayKey <= dayKey && dayKey <= span.lastDayKey,
    );
    return [dayKey, daySpans.map(({ event }) => event)];
  });
  return Object.fromEntries(entries);
}
