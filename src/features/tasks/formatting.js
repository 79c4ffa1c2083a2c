import { daysInWeek, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import { i18n } from '@/i18n';
import { formatParticipants, hasAttendee, listClaimedDuties } from '@/lib/agenda/participants';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { capitalizeText, formatList, joinDetails } from '@/lib/locale/text';
import { getEntryTime } from '@/lib/queries/agenda';
import { getRemindAt } from '@/lib/reminders/offsets';
import {
  formatDate,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  formatTimestamp,
  isAllDay,
  toDate,
} from '@/lib/time/dates';
import { formatPeriodTimes, isMultiDay } from '@/lib/time/periods';

import { isTimedTask } from './taskChanges';

/** 'Today', 'Tomorrow', the weekday at `width` within a week of `now`, or 'Fri 22 Jan'. */
function formatDay(time, now, width = 'short') {
  const dayCount = Math.abs(differenceInCalendarDays(time, now));
  const isNamedByWeekday = dayCount > 1 && dayCount < daysInWeek;
  return isNamedByWeekday ? formatDate(time, { weekday: width }) : formatRelativeDay(time, now);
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
  return capitalizeText(
    entry.detail.dueOn ? formatDay(time, now, 'long') : formatDayAndTime(time, now),
  );
}

export function formatTaskSource({ source, sourceTitle }) {
  if (source === 'self') return null;
  return i18n.t(`tasks.sources.${source}`, { title: sourceTitle });
}

/** 'Fri 17:00', 'No date' or 'Done today'. */
export function formatTaskTime(entry, now) {
  const task = entry.detail;
  if (!task.done) return formatDue(entry, now);
  const count = differenceInCalendarDays(now, toDate(task.completedAt ?? now));
  if (count > 1) return i18n.t('tasks.done.daysAgo', { count });
  return i18n.t(count === 1 ? 'tasks.done.yesterday' : 'tasks.done.today');
}

/** '16:00', with the day if that is not the task's. Returns null when no reminder is ahead. */
export function formatReminderTime(task, offsetMin, now) {
  if (offsetMin === null || task.done || !isTimedTask(task)) return null;
  const remindAt = getRemindAt(task.dueAt, offsetMin);
  if (remindAt <= now) return null;
  const timeText = formatTime(remindAt);
  return isSameDay(remindAt, task.dueAt) ? timeText : `${formatDay(remindAt, now)} ${timeText}`;
}

/** 'Due today', 'Due Friday' or 'No date', for a form or an article. */
function formatDueDay(entry, now) {
  const time = getEntryTime(entry);
  if (time === null || time < now) return formatDue(entry, now);
  const context = ['today', 'tomorrow'][differenceInCalendarDays(time, now)];
  return i18n.t('tasks.dueOn', { day: formatDay(time, now, 'long'), context });
}

/** 'Wed 19:00', 'Sat · All day' or 'Now, until 20:00'. A booking also names its end. */
function formatPlanTime({ type, detail }, now) {
  const period = getEventPeriod(detail);
  const [start, end] = [toDate(period.startsAt), period.endsAt];
  const isBooking = type === 'booking';
  const hasWholeDays = isAllDay(start, end);
  if (isMultiDay(period) && (hasWholeDays || (isBooking && start > now))) {
    return formatPeriodTimes(period);
  }
  if (hasWholeDays)
    return joinDetails(start > now && formatDay(start, now), i18n.t('dates.allDay'));
  if (start > now) return formatDayAndTime(start, now, isBooking && end);
  return end ? i18n.t('tasks.nowUntil', { time: formatTimestamp(end, now) }) : i18n.t('tasks.now');
}

/** True for an event at which the family only helps. */
export function isDutyOnly({ type, detail }) {
  return type === 'event' && !hasAttendee(detail);
}

function formatDuties(entry) {
  return formatList(listClaimedDuties(entry.detail).map(({ title }) => title));
}

export function formatEntryTitle(entry) {
  return isDutyOnly(entry) ? formatDuties(entry) : entry.title;
}

/**
 * 'Wed 19:00 · Meeting · Clubhouse', or with `showsTenant` 'Wed 19:00 · Riverside Rowing Club'.
 *
 * @param {import('./agendaItems').AgendaItem} item
 */
export function formatEntryDetails({ entry, membership, participants }, now, showsTenant) {
  const { type, detail } = entry;
  const participantText = formatParticipants(participants);
  const typeText = i18n.t(`tasks.types.${type}`);
  const tenantName = showsTenant && membership.tenant.name;
  if (entry.startsAt === null) {
    return joinDetails(formatDueDay(entry, now), participantText, typeText, tenantName);
  }
  const timeText = capitalizeText(formatPlanTime(entry, now));
  const dutyText = isDutyOnly(entry) ? entry.title : formatDuties(entry);
  if (showsTenant) return joinDetails(timeText, participantText, dutyText, tenantName);
  const locationName = type !== 'booking' && (detail.site?.name ?? detail.address);
  return joinDetails(timeText, participantText, dutyText || typeText, locationName);
}

/** 'Overlaps by 1 h 30 min'. */
export function formatOverlap(overlapMin) {
  const hours = Math.floor(overlapMin / minutesInHour);
  const minutes = overlapMin % minutesInHour;
  if (hours === 0) return i18n.t('clashes.byMinutes', { minutes });
  return i18n.t(minutes === 0 ? 'clashes.byHours' : 'clashes.byHoursAndMinutes', {
    hours,
    minutes,
  });
}
