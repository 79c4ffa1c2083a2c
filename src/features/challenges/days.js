import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '@/i18n';
import { formatList } from '@/lib/locale/text';
import { formatDate, formatShortDay, toDate, toDayKey } from '@/lib/time/dates';

const DAY_OPTIONS = { day: 'numeric', month: 'short' };
const MAX_DAYS_WITHOUT_YEAR = 180;

function countDays(firstDay, lastDay) {
  return differenceInCalendarDays(toDate(lastDay), toDate(firstDay)) + 1;
}

function listDays(firstDate, count) {
  return Array.from({ length: count }, (_, index) => toDayKey(addDays(firstDate, index)));
}

export function hasStarted({ startsOn }, now) {
  return startsOn <= toDayKey(now);
}

/** Returns today, or the challenge's last day when that is earlier. */
export function getLatestDay({ endsOn }, now) {
  const today = toDayKey(now);
  return endsOn < today ? endsOn : today;
}

/** Returns the latest `maxCount` days of the challenge up to today, oldest first. */
export function listRecentDays(challenge, now, maxCount) {
  const firstDate = addDays(toDate(getLatestDay(challenge, now)), 1 - maxCount);
  return listDays(firstDate, maxCount).filter((day) => day >= challenge.startsOn);
}

/** Returns exactly `count` days: the latest ones, or the first ones early in the challenge. */
export function listChartDays(challenge, now, count) {
  const [firstDay = challenge.startsOn] = listRecentDays(challenge, now, count);
  return listDays(toDate(firstDay), count);
}

/** `dayNumber` is 1 on the first day, and 0 or less before it. */
export function getDayProgress(challenge, now) {
  return {
    dayNumber: countDays(challenge.startsOn, getLatestDay(challenge, now)),
    dayCount: countDays(challenge.startsOn, challenge.endsOn),
  };
}

/** 'Starts in 3 days', '19 days left' (today included) or 'Ended 12 Jan'. */
export function formatTiming(challenge, now) {
  const { startsOn, endsOn } = challenge;
  if (!hasStarted(challenge, now)) {
    return i18n.t('challenges.timing.startsIn', { count: countDays(now, startsOn) - 1 });
  }
  const count = countDays(now, endsOn);
  if (count > 0) return i18n.t('challenges.timing.daysLeft', { count });
  const year = -count > MAX_DAYS_WITHOUT_YEAR ? 'numeric' : undefined;
  return i18n.t('challenges.timing.ended', { day: formatDate(endsOn, { ...DAY_OPTIONS, year }) });
}

/** '1 Jan – 12 Jan', with both years when they differ. */
export function formatDayRange(firstDay, lastDay) {
  if (firstDay === lastDay) return formatShortDay(firstDay);
  const year = firstDay.slice(0, 4) === lastDay.slice(0, 4) ? undefined : 'numeric';
  return [firstDay, lastDay].map((day) => formatDate(day, { ...DAY_OPTIONS, year })).join(' – ');
}

/** '9 Jan and 11 Jan', with no line break inside a date. */
export function formatDayList(days) {
  return formatList(days.map((day) => formatDate(day, DAY_OPTIONS).replaceAll(' ', '\u00a0')));
}
