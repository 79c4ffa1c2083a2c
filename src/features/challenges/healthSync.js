import { addDays } from 'date-fns/addDays';

import { ApiError } from '@/lib/api/ApiError';
import { toDate, toDayKey } from '@/lib/time/dates';

import { listRecentDays } from './days';

// Health Connect needs a further permission for older data, which the app does not request.
const MAX_HISTORY_DAY_COUNT = 30;

/** Returns the `days` that a sync covers, and the `manualDays` among them. */
export function planSync(challenge, now) {
  const earliestDay = toDayKey(addDays(now, 1 - MAX_HISTORY_DAY_COUNT));
  const recentDays = listRecentDays(challenge, now, MAX_HISTORY_DAY_COUNT);
  const days = recentDays.filter((day) => day >= earliestDay);
  const manualEntries = challenge.participation.entries.filter(({ source }) => source === 'manual');
  const manualDays = days.filter((day) => manualEntries.some((entry) => entry.day === day));
  return { days, manualDays };
}

/** Merges ascending `days` into `{startDate, endDate}` intervals between local midnights. */
export function mergeConsecutiveDays(days) {
  const intervals = [];
  for (const day of days) {
    const startDate = toDate(day);
    const endDate = addDays(startDate, 1);
    // startDate is 01:00 on a day whose midnight a clock change skips.
    endDate.setHours(0);
    const previous = intervals.at(-1);
    const isAdjacent = previous?.endDate.getTime() === startDate.getTime();
    if (isAdjacent && previous.startDate.getHours() === 0) previous.endDate = endDate;
    else intervals.push({ startDate, endDate });
  }
  return intervals;
}

/**
 * Requests the permission for `metric`, then reads exactly `days`. Resolves with null when it is
 * denied. Days without data are dropped, so a new phone cannot erase what another one synced.
 */
export async function readPermittedTotals(healthSource, metric, days) {
  try {
    if (!(await healthSource.requestReadPermission(metric))) return null;
    const totalsByInterval = await Promise.all(
      mergeConsecutiveDays(days).map(({ startDate, endDate }) =>
        healthSource.readDailyTotals(metric, startDate, endDate),
      ),
    );
    return totalsByInterval.flat().filter(({ value }) => value > 0);
  } catch {
    throw new ApiError('health_read_failed');
  }
}
