import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/i18n';

import { getFormatter, getLocaleSettings } from '../locale/locale';

const NAMED_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

/** Accepts a Date, milliseconds or an ISO string. A date without a time is local midnight. */
export function toDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Returns the local calendar day as 'YYYY-MM-DD'. */
export function toDayKey(value) {
  return formatISO(toDate(value), { representation: 'date' });
}

/** Formats in the app's language and the phone's region, with `Intl.DateTimeFormat` options. */
export function formatDate(value, options) {
  const { languageTag } = getLocaleSettings();
  const text = getFormatter('DateTimeFormat', languageTag, options).format(toDate(value));
  // At the end of a line, a German ordinal such as '7.' reads as the end of a sentence.
  return text.replace(/(\d\.) /, '$1\u00A0');
}

/** '18:00' or '6:00 PM'. `timeZone` defaults to the phone's. */
export function formatTime(value, timeZone) {
  const { uses24hourClock } = getLocaleSettings();
  const hourOptions = uses24hourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  return formatDate(value, { ...hourOptions, minute: '2-digit', timeZone });
}

/** True for a period from one midnight to another in `timeZone`. `end` is optional. */
export function isAllDay(start, end, timeZone) {
  const midnightText = formatTime(0, 'UTC');
  return [start, end].every((value) => value && formatTime(value, timeZone) === midnightText);
}

/** '18:00–19:30' or 'All day', or the start alone when there is no `end`. */
export function formatTimeRange(start, end, timeZone) {
  if (isAllDay(start, end, timeZone)) return i18n.t('dates.allDay');
  const startText = formatTime(start, timeZone);
  return end ? `${startText}–${formatTime(end, timeZone)}` : startText;
}

function getYearOption(value) {
  return toDate(value).getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
}

/** 'Tue 12 Jan', with the year when it is not the current one. */
export function formatShortDay(value, timeZone) {
  const year = getYearOption(value);
  return formatDate(value, { weekday: 'short', day: 'numeric', month: 'short', year, timeZone });
}

/** 'Tuesday 12 January', with the year when it is not the current one. */
export function formatLongDay(value) {
  const year = getYearOption(value);
  return formatDate(value, { weekday: 'long', day: 'numeric', month: 'long', year });
}

/** 'January 2027'. */
export function formatMonth(value) {
  return formatDate(value, { month: 'long', year: 'numeric' });
}

/** 'Yesterday', 'Today', 'Tomorrow' or 'Tue 12 Jan'. */
export function formatRelativeDay(value, now) {
  const key = NAMED_DAY_KEYS[differenceInCalendarDays(toDate(value), now)];
  return key ? i18n.t(key) : formatShortDay(value);
}

/** 'Yesterday', 'Today', 'Tomorrow', 'In 4 days' or '4 days ago'. */
export function formatDayDistance(value, now) {
  const dayCount = differenceInCalendarDays(toDate(value), now);
  const key = NAMED_DAY_KEYS[dayCount] ?? (dayCount > 0 ? 'dates.inDays' : 'dates.daysAgo');
  return i18n.t(key, { count: Math.abs(dayCount) });
}

/** The time for a timestamp today, otherwise the day. */
export function formatTimestamp(value, now) {
  return isSameDay(toDate(value), now) ? formatTime(value) : formatShortDay(value);
}

/** Returns 'morning', 'afternoon' or 'evening' for an `hour` from 0 to 23. */
export function getDayPeriod(hour) {
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}
