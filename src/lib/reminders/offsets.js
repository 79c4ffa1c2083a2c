import { millisecondsInMinute } from 'date-fns/constants';

import { i18n } from '@/i18n';

import { toDate } from '../time/dates';

const OFFSETS_MIN = [15, 60, 1440];

/** The offset that switching a reminder on selects. */
export const STANDARD_OFFSET_MIN = 60;

/** Returns the reminder's time in epoch milliseconds. */
export function getRemindAt(startsAt, offsetMin) {
  return toDate(startsAt).getTime() - offsetMin * millisecondsInMinute;
}

/** Returns `{value, label}` for each offset, shortest first. */
export function listOffsetOptions() {
  return OFFSETS_MIN.map((value) => ({ value, label: i18n.t(`reminders.offsets.${value}`) }));
}

/** Returns `defaultOffsetMin`, or the longest shorter offset that is still ahead, as the server does. */
export function chooseDefaultOffset(defaultOffsetMin, startsAt, now) {
  if (defaultOffsetMin === null) return null;
  const isUsable = (value) => value <= defaultOffsetMin && getRemindAt(startsAt, value) > now;
  return OFFSETS_MIN.findLast(isUsable) ?? null;
}
