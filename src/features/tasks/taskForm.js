import { set } from 'date-fns/set';

import { pickChangedValues } from '@/lib/data/collections';
import { toDate, toDayKey } from '@/lib/time/dates';

export const TITLE_MAX_LENGTH = 200;
export const NOTES_MAX_LENGTH = 2000;

export function replaceLineBreaks(text) {
  return text.replace(/[\r\n]+/g, ' ');
}

/** The notes of an assigned task are the organisation's instructions. */
export function hasEditableNotes(task) {
  return task?.source !== 'assigned';
}

/**
 * `day` is 'YYYY-MM-DD' or null, and `time` a Date or null. `reminderChoice` becomes
 * `{reminderOffsetMin}` when the member changes the reminder.
 */
export function buildFormValues({ title = '', notes = '', dueAt = null, dueOn = null } = {}) {
  const values = { title, notes, reminderChoice: null };
  if (dueOn || !dueAt) return { ...values, day: dueOn, time: null };
  return { ...values, day: toDayKey(dueAt), time: toDate(dueAt) };
}

/** Returns an ISO timestamp, or null without both a `day` and a `time`. */
export function getDueAt(day, time) {
  if (!day || !time) return null;
  return set(toDate(day), { hours: time.getHours(), minutes: time.getMinutes() }).toISOString();
}

/** A day without a time is sent as `dueOn`, which no time zone can shift. */
export function buildTaskValues({ title, notes, day, time }, task) {
  const dueAt = getDueAt(day, time);
  const values = { title: title.trim(), dueAt, dueOn: dueAt ? null : day };
  return hasEditableNotes(task) ? { ...values, notes: notes.trim() } : values;
}

/** Omits the values that the member left alone, so that a stale form reverts no other change. */
export function buildEditedValues(formValues, task) {
  const values = buildTaskValues(formValues, task);
  const editedValues = pickChangedValues(values, buildTaskValues(buildFormValues(task), task));
  // The server replaces the whole due date with either of these.
  const { dueAt, dueOn } = values;
  const hasNewDueDate = 'dueAt' in editedValues || 'dueOn' in editedValues;
  return hasNewDueDate ? { ...editedValues, dueAt, dueOn } : editedValues;
}
