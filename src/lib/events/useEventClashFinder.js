import { getDependant, splitByMember } from './family';
import { getEventState, isRsvpOpen } from './rsvp';
import { useClashFinder } from '../agenda/useClashFinder';
import { useMembership } from '../session/hooks';

// One instance, so that a memoised row without clashes does not render again.
const NO_CLASHES = [];

/**
 * Returns a function from an event to its clashes, each with the `memberId` of the family member
 * concerned. There are none after Not going, or once replies have closed.
 */
export function useEventClashFinder(now, finderOptions) {
  const { membershipId } = useMembership();
  const findClashes = useClashFinder(finderOptions);

  function listMemberClashes(memberEvent) {
    const state = getEventState(memberEvent, now);
    if (!isRsvpOpen(state) || state === 'not_going') return [];
    const clashes = findClashes(memberEvent, getDependant(memberEvent));
    return clashes.map((clash) => ({ ...clash, memberId: memberEvent.member?.id }));
  }

  return function findEventClashes(event) {
    const clashes = splitByMember(event, membershipId).flatMap(listMemberClashes);
    return clashes.length > 0 ? clashes : NO_CLASHES;
  };
}
