import { i18n } from '@/i18n';

import { formatList, getFirstName } from '../locale/text';

/** @typedef {{name: string} | null} Participant A dependant, or null for the signed-in member. */

function isGoing({ rsvp }) {
  return rsvp?.status === 'going';
}

function isClaimed(claim) {
  return claim.isClaimed;
}

function listDependants(familyLines, membershipId) {
  const linesById = new Map(familyLines.map((line) => [line.membershipId, line]));
  linesById.delete(membershipId);
  return [...linesById.values()].map(({ name }) => ({ name }));
}

/** True if anyone in the family attends `event`, rather than only helps at it. */
export function hasAttendee(event) {
  return [event, ...(event.family ?? [])].some(isGoing);
}

/** Returns the duties that anyone in the family has claimed at `event`. */
export function listClaimedDuties({ duties = [] }) {
  return duties.filter((duty) => [duty, ...(duty.family ?? [])].some(isClaimed));
}

function listEventParticipants(event, membershipId) {
  const duties = listClaimedDuties(event);
  const helperLines = duties.flatMap(({ family = [] }) => family.filter(isClaimed));
  const attendeeLines = (event.family ?? []).filter(isGoing);
  const dependants = listDependants([...attendeeLines, ...helperLines], membershipId);
  return isGoing(event) || duties.some(isClaimed) ? [null, ...dependants] : dependants;
}

function listAssignees({ family = [] }, membershipId) {
  const dependants = listDependants(family, membershipId);
  const isOwn = family.length === 0 || dependants.length < family.length;
  return isOwn ? [null, ...dependants] : dependants;
}

/**
 * Returns whose plan or to-do `entry` is. That is no one's after a reply has been withdrawn, which
 * patches the entry before the agenda is fetched again.
 *
 * @param {import('../queries/agenda').AgendaEntry} entry
 * @param {string} membershipId The member's own membership in the entry's organisation.
 * @returns {Participant[]}
 */
export function listParticipants({ type, detail }, membershipId) {
  if (type === 'event') return listEventParticipants(detail, membershipId);
  if (type === 'meeting') return detail.responseStatus === 'confirmed' ? [null] : [];
  if (type === 'booking') return detail.status === 'confirmed' ? [null] : [];
  return listAssignees(detail, membershipId);
}

/**
 * 'For Maja and Jonas' or 'For you and Maja'. Returns '' for the member alone.
 *
 * @param {Participant[]} participants
 */
export function formatParticipants(participants) {
  const names = participants.filter(Boolean).map(({ name }) => getFirstName(name));
  if (names.length === 0) return '';
  const values = { names: formatList(names), count: names.length };
  return i18n.t(participants.includes(null) ? 'tasks.forSelfAndPeople' : 'tasks.forPeople', values);
}
