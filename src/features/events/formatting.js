import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setISODay } from 'date-fns/setISODay';

import { i18n } from '@/i18n';
import { formatList, getFirstName } from '@/lib/locale/text';
import { formatDate, formatShortDay, formatTime, toDate } from '@/lib/time/dates';
import { getLastDayKey, isMultiDay } from '@/lib/time/periods';

const DAYS_IN_WEEK = 7;
const MAX_NAME_COUNT_WITH_OTHERS = 2;

/** The weekday in the week from `referenceDate`, otherwise 'Sun 24 Jan'. */
function formatUpcomingDay(value, referenceDate) {
  const dayCount = differenceInCalendarDays(toDate(value), toDate(referenceDate));
  return dayCount < DAYS_IN_WEEK ? formatDate(value, { weekday: 'long' }) : formatShortDay(value);
}

/** `weekdays` are 1 (Monday) to 7. `width` is 'long' or 'short'. */
function formatWeekdays(weekdays, width) {
  return formatList(weekdays.map((day) => formatDate(setISODay(0, day), { weekday: width })));
}

/** 'Mondays', 'Tue and Thu', 'Every 2 weeks' or 'Monthly'. */
export function formatSeriesMark({ weekdays, intervalWeeks }) {
  if (intervalWeeks === null) return i18n.t('events.series.mark.monthly');
  if (intervalWeeks > 1) return i18n.t('events.series.mark.interval', { count: intervalWeeks });
  if (weekdays.length === DAYS_IN_WEEK) return i18n.t('events.series.daily');
  if (weekdays.length > 1) return formatWeekdays(weekdays, 'short');
  return i18n.t(`events.series.mark.weekday.${weekdays[0]}`);
}

/** 'Every Monday', 'Every 2 weeks on Sunday' or 'First Tuesday of the month'. */
export function formatSeriesRule({ weekdays, intervalWeeks, weekOfMonth }) {
  const days = formatWeekdays(weekdays, weekdays.length === 1 ? 'long' : 'short');
  if (intervalWeeks === null) return i18n.t(`events.series.monthly.${weekOfMonth}`, { days });
  if (intervalWeeks === 1 && weekdays.length === DAYS_IN_WEEK) return i18n.t('events.series.daily');
  return i18n.t('events.series.weekly', { days, count: intervalWeeks });
}

/** 'Until Sunday', or null for a period within one day. */
export function formatLastDay(period) {
  if (!isMultiDay(period)) return null;
  return i18n.t('events.until', {
    day: formatUpcomingDay(getLastDayKey(period), period.startsAt),
  });
}

/** 'Reply by Sunday'. A `replyBy` that has passed closes nothing. */
export function formatReplyBy(replyBy, now) {
  if (replyBy === null) return null;
  if (toDate(replyBy) <= now) return i18n.t('events.replyBy.passed');
  if (differenceInCalendarDays(toDate(replyBy), now) === 0) {
    return i18n.t('events.replyBy.today', { time: formatTime(replyBy) });
  }
  return i18n.t('events.replyBy.day', { day: formatUpcomingDay(replyBy, now) });
}

/** 'Farah, Ben and 4 others', for an event with at least one face. */
export function formatAttendeeNames({ faces, acceptedCount }) {
  const namedFaces =
    acceptedCount > faces.length ? faces.slice(0, MAX_NAME_COUNT_WITH_OTHERS) : faces;
  const names = namedFaces.map(({ name }) => getFirstName(name));
  if (acceptedCount === 1) return i18n.t('events.attendees.single', { name: names[0] });
  const otherCount = acceptedCount - names.length;
  if (otherCount > 0) names.push(i18n.t('events.attendees.others', { count: otherCount }));
  return formatList(names);
}
