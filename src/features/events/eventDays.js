import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { groupItems } from '@/lib/data/collections';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { toDayKey } from '@/lib/time/dates';
import { getLastDayKey } from '@/lib/time/periods';

function getDaySpan(event) {
  const period = getEventPeriod(event);
  return { firstDayKey: toDayKey(period.startsAt), lastDayKey: getLastDayKey(period) };
}

/** Returns list sections by start day. An event that is running through today is under today. */
export function groupEventsByDay(events, todayKey) {
  return groupItems(events, (event) => {
    const { firstDayKey, lastDayKey } = getDaySpan(event);
    return firstDayKey < todayKey && todayKey <= lastDayKey ? todayKey : firstDayKey;
  });
}

/** Returns the events of each day of the month, by day key. A multi-day event is on each day. */
export function mapMonthDaysToEvents(events, monthStart) {
  const spans = events.map((event) => ({ event, ...getDaySpan(event) }));
  const entries = Array.from({ length: getDaysInMonth(monthStart) }, (_, dayIndex) => {
    const dayKey = toDayKey(addDays(monthStart, dayIndex));
    const daySpans = spans.filter(
      (span) => span.firstDayKey <= dayKey && dayKey <= span.lastDayKey,
    );
    return [dayKey, daySpans.map(({ event }) => event)];
  });
  return Object.fromEntries(entries);
}
