import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { listParticipants } from './participants';
import { isAllDay, toDate } from '../time/dates';

// The length of a day on which the clocks go forward.
const SHORTEST_DAY_MS = 23 * millisecondsInHour;
// The server's estimate for a meeting without `endsAt`.
const DEFAULT_DURATION_MS = 2 * millisecondsInHour;

/**
 * @typedef {object} Period An event, a meeting, a booking or a range of slots.
 * @property {string} [id]
 * @property {string} startsAt
 * @property {string | null} endsAt
 * @property {object | null} [allDay]
 * @property {string} [resourceId]
 *
 * @typedef {object} Plan One person's time at one agenda entry, in epoch milliseconds.
 * @property {string} id
 * @property {string} title
 * @property {import('./participants').Participant} participant
 * @property {number} start
 * @property {number} end
 *
 * @typedef {Plan & {overlapMin: number}} Clash
 */

/** Returns null for an all-day `period`. A booking by the day can start at any hour. */
function getInterval({ startsAt, endsAt, allDay, resourceId }, timeZone) {
  const start = toDate(startsAt).getTime();
  const end = endsAt ? toDate(endsAt).getTime() : start + DEFAULT_DURATION_MS;
  const hasWholeDays =
    end - start >= SHORTEST_DAY_MS && (resourceId || isAllDay(startsAt, endsAt, timeZone));
  return allDay || hasWholeDays ? null : { start, end };
}

/** A dependant has another membership id in each organisation, so the name identifies them. */
function isSamePerson(first, second) {
  return first?.name.toLowerCase() === second?.name.toLowerCase();
}

/**
 * @param {import('./useCachedAgendas').CachedAgenda[]} agendas
 * @returns {Plan[]} Earliest first.
 */
export function listPlans(agendas) {
  const plans = agendas.flatMap(({ membership, data }) =>
    (data?.entries ?? []).flatMap((entry) => {
      const { type, id, title, detail } = entry;
      const interval = type !== 'task' && getInterval(detail, membership.tenant.timeZone);
      if (!interval) return [];
      return listParticipants(entry, membership.id).map((participant) => ({
        id,
        title,
        participant,
        ...interval,
      }));
    }),
  );
  return plans.sort((first, second) => first.start - second.start);
}

/**
 * Returns the other `plans` of `participant` that overlap `period`. Touching ends do not overlap.
 *
 * @param {Plan[]} plans
 * @param {Period} period
 * @param {{participant?: import('./participants').Participant, timeZone?: string}} [options]
 *   `timeZone` is that of the period's tenant.
 * @returns {Clash[]}
 */
export function findClashes(plans, period, { participant = null, timeZone } = {}) {
  const interval = getInterval(period, timeZone);
  if (!interval) return [];
  return plans.flatMap((plan) => {
    const overlapMs = Math.min(plan.end, interval.end) - Math.max(plan.start, interval.start);
    const isClash =
      overlapMs > 0 && plan.id !== period.id && isSamePerson(plan.participant, participant);
    return isClash ? [{ ...plan, overlapMin: Math.ceil(overlapMs / millisecondsInMinute) }] : [];
  });
}
