import { millisecondsInMinute } from 'date-fns/constants';

import { i18n } from '@/i18n';

import { toDate } from '../time/dates';

const OFFSETS_MIN = [15, 60, 1440];
// An all-day plan starts at midnight, so these are 18:00 and 09:00 on the day before.
const ALL_DAY_OFFSETS_MIN = [360, 900];

/** The offset that switching a reminder on selects, unless the plan lasts all day. */
export const STANDARD_OFFSET_MIN = 60;

/** Returns the reminder's time in epoch milliseconds. */
export function getRemindAt(startsAt, offsetMin) {
  return toDate(startsAt).getTime() - offsetMin * millisecondsInMinute;
}

/** Returns `{value, label}` for each offset, shortest first. */
export function listOffsetOptions(isAllDay = false) {
  const offsetsMin = isAllDay ? ALL_DAY_OFFSETS_MIN : OFFSETS_MIN;
  return offsetsMin.map((value) => ({ value, label: i18n.t(`reminders.offsets.${value}`) }));
}

/** Returns `defaultOffsetMin`, or the longest shorter offset that is still ahead, as the server does. */
export function chooseDefaultOffset(defaultOffsetMin, startsAt, now) {
  if (defaultOffsetMin === null) return null;
  const isUsable = (value) => value <= defaultOffsetMin && getRemindAt(startsAt, value) > now;
  return OFFSETS_MIN.findLast(isUsable) ?? null;
}
