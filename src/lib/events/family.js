import { getFirstName } from '../locale/text';

/**
 * @typedef {import('./rsvp').Event} Event
 * @typedef {{id: string, name: string, isSelf: boolean}} FamilyMember `id` is the membership's.
 * @typedef {Event & {member?: FamilyMember}} MemberEvent An event with the `rsvp` and
 *   `permittedActions` of one person. Without `member`, that is the signed-in member.
 */

export function hasFamily(event) {
  return event.family?.length > 0;
}

/** Returns the `{rsvp, permittedActions}` of each person whom the member answers for. */
export function listReplies(event) {
  return hasFamily(event) ? event.family : [event];
}

/**
 * Returns a copy of `item`, an event or a duty, for each of its family lines, with that line's
 * values and its `member`. Returns `[item]` without a family.
 */
export function splitByMember(item, ownMembershipId) {
  if (!hasFamily(item)) return [item];
  return item.family.map(({ membershipId: id, name, ...values }) => ({
    ...item,
    ...values,
    member: { id, name, isSelf: id === ownMembershipId },
  }));
}

/** Returns undefined if `member` is not in the audience of `event`. */
export function findMemberEvent(event, member) {
  if (!member) return event;
  const line = event.family?.find(({ membershipId }) => membershipId === member.id);
  return line && { ...event, rsvp: line.rsvp, permittedActions: line.permittedActions, member };
}

/** Returns `event` with the reply of `member` as `updateEvent` changes it. */
export function updateMemberEvent(event, member, updateEvent) {
  if (!member) return updateEvent(event);
  const memberEvent = findMemberEvent(event, member);
  if (!memberEvent) return event;
  const { rsvp, permittedActions } = updateEvent(memberEvent);
  const family = event.family.map((line) =>
    line.membershipId === member.id ? { ...line, rsvp, permittedActions } : line,
  );
  return member.isSelf ? { ...event, family, rsvp, permittedActions } : { ...event, family };
}

/** Returns `event` without the signed-in member's reply if a family line shows that instead. */
export function omitFamilyReply(event) {
  return hasFamily(event) ? { ...event, rsvp: null, permittedActions: [] } : event;
}

/** @param {MemberEvent} memberEvent */
export function getDependant({ member }) {
  return member && !member.isSelf ? member : null;
}

/** The i18next options that select a text's `_dependant` variant and fill in its `name`. */
export function getDependantOptions(memberEvent) {
  const dependant = getDependant(memberEvent);
  return dependant ? { context: 'dependant', name: getFirstName(dependant.name) } : {};
}
