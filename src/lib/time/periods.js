import {
  formatRelativeDay,
  formatShortDay,
  formatTime,
  formatTimeRange,
  isAllDay,
  toDate,
  toDayKey,
} from './dates';
import { joinDetails } from '../locale/text';

/** A period that ends at midnight does not occupy the following day. `endsAt` can be null. */
export function getLastDayKey({ startsAt, endsAt }) {
  return toDayKey(endsAt ? toDate(endsAt) - 1 : startsAt);
}

export function isMultiDay(period) {
  return toDayKey(period.startsAt) !== getLastDayKey(period);
}

/** '18:00–19:30', or both days of a multi-day period, with times unless the days are whole. */
export function formatPeriodTimes(period) {
  const timestamps = [period.startsAt, period.endsAt];
  if (!isMultiDay(period)) return formatTimeRange(...timestamps);
  if (isAllDay(...timestamps)) {
    return `${formatShortDay(period.startsAt)} – ${formatShortDay(getLastDayKey(period))}`;
  }
  return timestamps
    .map((timestamp) => `${formatShortDay(timestamp)} ${formatTime(timestamp)}`)
    .join(' – ');
}

/** 'Today · 18:00–19:30'. */
export function formatPeriod(period, now) {
  const day = !isMultiDay(period) && formatRelativeDay(period.startsAt, now);
  return joinDetails(day, formatPeriodTimes(period));
}
