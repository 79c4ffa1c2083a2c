import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '@/i18n';
import { formatDate, formatShortDay, toDate, toDayKey } from '@/lib/dates';

function countDays(firstDay, lastDay) {
  return differenceInCalendarDays(toDate(lastDay), toDate(firstDay)) + 1;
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
  const latestDate = toDate(getLatestDay(challenge, now));
  return Array.from({ length: maxCount }, (_, index) =>
    toDayKey(addDays(latestDate, index + 1 - maxCount)),
  ).filter((day) => day >= challenge.startsOn);
}

export function getElapsedFraction({ startsOn, endsOn }, now) {
  return countDays(startsOn, now) / countDays(startsOn, endsOn);
}

/** 'Starts in 3 days', '19 days left' (today included) or 'Ended Tue 12 Jan'. */
export function formatTiming(challenge, now) {
  const { startsOn, endsOn } = challenge;
  if (!hasStarted(challenge, now)) {
    return i18n.t('challenges.timing.startsIn', { count: countDays(now, startsOn) - 1 });
  }
  const count = countDays(now, endsOn);
  if (count > 0) return i18n.t('challenges.timing.daysLeft', { count });
  return i18n.t('challenges.timing.ended', { day: formatShortDay(endsOn) });
}

export function formatDayRange(firstDay, lastDay) {
  if (firstDay === lastDay) return formatShortDay(firstDay);
  return `${formatShortDay(firstDay)} – ${formatShortDay(lastDay)}`;
}

/** '9 Jan, 11 Jan'. */
export function formatDayList(days) {
  return days.map((day) => formatDate(day, { day: 'numeric', month: 'short' })).join(', ');
}
