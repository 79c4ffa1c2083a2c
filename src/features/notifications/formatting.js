import { daysInWeek, daysInYear, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { i18n } from '@/i18n';
import { formatDate, toDate } from '@/lib/time/dates';

function countDaysSince(sentAt, now) {
  return differenceInCalendarDays(now, toDate(sentAt));
}

/** Returns 'today' or 'earlier'. A `sentAt` ahead of the phone's clock counts as today. */
export function getSectionKey(sentAt, now) {
  return countDaysSince(sentAt, now) > 0 ? 'earlier' : 'today';
}

/** 'Now', '8 min' or '3 h' today, 'Mon' within a week, '12 Jan' within a year, then 'Jan 2026'. */
export function formatAge(sentAt, now) {
  const dayCount = countDaysSince(sentAt, now);
  if (dayCount >= Math.floor(daysInYear))
    return formatDate(sentAt, { month: 'short', year: 'numeric' });
  if (dayCount >= daysInWeek) return formatDate(sentAt, { day: 'numeric', month: 'short' });
  if (dayCount > 0) return formatDate(sentAt, { weekday: 'short' });
  const minuteCount = differenceInMinutes(now, toDate(sentAt));
  if (minuteCount < 1) return i18n.t('notifications.age.now');
  return minuteCount < minutesInHour
    ? i18n.t('notifications.age.minutes', { count: minuteCount })
    : i18n.t('notifications.age.hours', { count: Math.floor(minuteCount / minutesInHour) });
}
