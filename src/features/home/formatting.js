import { i18n } from '@/i18n';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { capitalizeText, joinDetails } from '@/lib/locale/text';
import { formatRelativeDay, formatTime, isAllDay } from '@/lib/time/dates';

/**
 * 'Tomorrow · 18:00', 'Sat 23 Jan · All day', or only the day of a task without a time.
 *
 * @param {import('@/lib/queries/agenda').AgendaEntry} entry
 */
export function formatEntryStart(entry, now) {
  const { dueOn, allDay } = entry.detail;
  if (dueOn) return capitalizeText(formatRelativeDay(dueOn, now));
  const { startsAt, endsAt } = getEventPeriod({ ...entry, allDay });
  const timeText = isAllDay(startsAt, endsAt) ? i18n.t('dates.allDay') : formatTime(startsAt);
  return joinDetails(capitalizeText(formatRelativeDay(startsAt, now)), timeText);
}
