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
function getInterval(period, timeZone, isBooking = Boolean(period.resourceId)) {
  const { startsAt, endsAt, allDay } = period;
  const start = toDate(startsAt).getTime();
  const end = endsAt ? toDate(endsAt).getTime() : start + DEFAULT_DURATION_MS;
  const hasWholeDays =
    end - start >= SHORTEST_DAY_MS && (isBooking || isAllDay(startsAt, endsAt, timeZone));
  return allDay || hasWholeDays ? null : { start, end };
}

/** A dependant has another membership id in each organisation, so the name identifies them. */
function isSamePerson(first, second) {
  return first?.name.toLowerCase() === second?.name.toLowerCase();
}

function listEntryPlans(entry, membership) {
  const { type, id, title, detail } = entry;
  const interval = type !== 'task' && getInterval(detail, membership.tenant.timeZone);
  if (!interval) return [];
  const participants = listParticipants(entry, membership.id);
  return participants.map((participant) => ({ id, title, participant, ...interval }));
}

/** @param {import('../reminders/api').ReminderPlan} reminderPlan */
function listReminderPlans(reminderPlan, membership) {
  const { targetType, targetId: id, title, isWaitlisted, isOwn, dependantNames } = reminderPlan;
  if (targetType === 'task' || isWaitlisted) return [];
  const interval = getInterval(reminderPlan, membership.tenant.timeZone, targetType === 'booking');
  if (!interval) return [];
  const dependants = dependantNames.map((name) => ({ name }));
  const participants = isOwn ? [null, ...dependants] : dependants;
  return participants.map((participant) => ({ id, title, participant, ...interval }));
}

/**
 * An organisation without a cached agenda contributes its reminder plans, which lack only the
 * plans that have started.
 *
 * @param {import('./useCachedAgendas').CachedAgenda[]} agendas
 * @returns {Plan[]} Earliest first.
 */
export function listPlans(agendas) {
  const plans = agendas.flatMap(({ membership, data, reminderPlans }) =>
    data
      ? data.entries.flatMap((entry) => listEntryPlans(entry, membership))
      : reminderPlans.flatMap((reminderPlan) => listReminderPlans(reminderPlan, membership)),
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
