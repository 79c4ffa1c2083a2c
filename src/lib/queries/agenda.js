import { endOfDay } from 'date-fns/endOfDay';

import { getDetailKey } from './queryKeys';
import { getEventPeriod } from '../events/eventPeriod';
import { toDate } from '../time/dates';

/** @typedef {import('../api/schema').components['schemas']['AgendaResponse']['results'][0]} AgendaEntry */

const ENTRY_TYPES = ['event', 'meeting', 'booking', 'task'];
const DUE_TYPES = ['task', 'form', 'article'];

/** A newer server can send types that this version of the app cannot draw. */
export function isKnownEntry({ type }) {
  return ENTRY_TYPES.includes(type);
}

/**
 * Returns when `entry` starts or is due, or null for an undated task. A task without a time is
 * due at the end of its day in the phone's zone, whatever the tenant's zone is.
 *
 * @param {AgendaEntry} entry
 */
export function getEntryTime({ startsAt, detail }) {
  if (detail.dueOn) return endOfDay(toDate(detail.dueOn));
  if (detail.allDay) return getEventPeriod(detail).startsAt;
  return startsAt ? new Date(startsAt) : null;
}

export function hasEntryEnded({ endsAt, detail }, now) {
  if (detail.allDay) return getEventPeriod(detail).endsAt <= now;
  return endsAt !== null && new Date(endsAt) <= now;
}

export function isEntryOverdue(entry, now) {
  if (!DUE_TYPES.includes(entry.type) || entry.detail.done) return false;
  const dueTime = getEntryTime(entry);
  return dueTime !== null && dueTime < now;
}

function getAnsweredAt(queryState) {
  return queryState?.error?.status === 404 ? queryState.errorUpdatedAt : queryState?.dataUpdatedAt;
}

/**
 * Writes the embedded details of `entries` to their detail queries, so that they open offline.
 * Data or a 404 received since `requestedAt` (milliseconds) is newer, and stays.
 */
export function cacheEntryDetails(queryClient, entries, requestedAt) {
  for (const { type, id, detail } of entries) {
    if (type === 'task') continue;
    const queryKey = getDetailKey(type, id);
    if (getAnsweredAt(queryClient.getQueryState(queryKey)) > requestedAt) continue;
    queryClient.setQueryData(queryKey, detail, { updatedAt: requestedAt });
  }
}
