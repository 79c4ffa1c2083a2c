import { set } from 'date-fns/set';

import { toDate, toDayKey } from '@/lib/time/dates';

export const TITLE_MAX_LENGTH = 200;

/** Returns `{title, day, time}`: `day` is 'YYYY-MM-DD' or null, and `time` a Date or null. */
export function buildFormValues({ title = '', dueAt = null, dueOn = null } = {}) {
  if (dueOn || !dueAt) return { title, day: dueOn, time: null };
  return { title, day: toDayKey(dueAt), time: toDate(dueAt) };
}

/** A day without a time is sent as `dueOn`, which no time zone can shift. */
export function buildTaskValues({ title, day, time }) {
  if (!day || !time) return { title: title.trim(), dueAt: null, dueOn: day };
  const dueAt = set(toDate(day), { hours: time.getHours(), minutes: time.getMinutes() });
  return { title: title.trim(), dueAt: dueAt.toISOString(), dueOn: null };
}
