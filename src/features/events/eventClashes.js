import { getEventState, isRsvpOpen } from '@/lib/events/rsvp';

// One instance, so that a memoised row without clashes does not render again.
const NO_CLASHES = [];

/** Returns the overlapping plans, unless replies have closed or the answer is Not going. */
export function listEventClashes(event, now, findClashes) {
  const state = getEventState(event, now);
  const clashes = isRsvpOpen(state) && state !== 'not_going' ? findClashes(event) : [];
  return clashes.length > 0 ? clashes : NO_CLASHES;
}
