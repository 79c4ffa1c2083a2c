import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/locale/text';
import { getEntryTime } from '@/lib/queries/agenda';
import {
  formatDate,
  formatDayDistance,
  formatRelativeDay,
  formatTimeRange,
  formatTimestamp,
  isAllDay,
} from '@/lib/time/dates';
import { formatPeriodTimes, isMultiDay } from '@/lib/time/periods';

/** 'Today', 'Tomorrow', 'Fri' within a week of `now`, or 'Fri 22 Jan'. */
function formatDay(time, now) {
  const dayCount = Math.abs(differenceInCalendarDays(time, now));
  const isNamedByWeekday = dayCount > 1 && dayCount < daysInWeek;
  return isNamedByWeekday ? formatDate(time, { weekday: 'short' }) : formatRelativeDay(time, now);
}

/** 'Wed 19:00', or '19:00' today. `end` is optional. */
function formatDayAndTime(start, now, end) {
  const timeText = formatTimeRange(start, end);
  const isToday = differenceInCalendarDays(start, now) === 0;
  return isToday ? timeText : `${formatDay(start, now)} ${timeText}`;
}

function formatDue(entry, now) {
  const time = getEntryTime(entry);
  if (time === null) return i18n.t('tasks.noDate');
  return entry.detail.dueOn ? formatDay(time, now) : formatDayAndTime(time, now);
}

export function formatTaskSource({ source, sourceTitle }) {
  if (source === 'self') return null;
  return i18n.t(`tasks.sources.${source}`, { title: sourceTitle });
}

/** 'Fri · From Committee meeting' or 'Done today'. */
export function formatTaskDetails(entry, now) {
  const task = entry.detail;
  if (!task.done) return joinDetails(formatDue(entry, now), formatTaskSource(task));
  const day = formatDayDistance(task.completedAt ?? now, now).toLowerCase();
  return i18n.t('tasks.doneOn', { day });
}

/** 'Wed 19:00 · Meeting · Clubhouse', for an event, meeting or booking. */
export function formatScheduledDetails(entry, now) {
  const { endsAt, site } = entry.detail;
  const start = getEntryTime(entry);
  const isBooking = entry.type === 'booking';
  let timeText;
  if (isBooking && start > now && isMultiDay(entry.detail))
    timeText = formatPeriodTimes(entry.detail);
  else if (start > now) timeText = formatDayAndTime(start, now, isBooking && endsAt);
  else if (isAllDay(start, endsAt)) timeText = formatPeriodTimes(entry.detail);
  else if (endsAt) timeText = i18n.t('tasks.nowUntil', { time: formatTimestamp(endsAt, now) });
  else timeText = i18n.t('tasks.now');
  return joinDetails(timeText, i18n.t(`tasks.types.${entry.type}`), !isBooking && site?.name);
}
