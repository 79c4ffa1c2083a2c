import { toDate } from '../time/dates';

/** @typedef {import('../api/schema').components['schemas']['EventResponse']} Event */

/** The request that makes an event unanswered again. */
export const CLEAR_RSVP_REQUEST = { status: 'unanswered' };

const STATUS_BY_ACTION = {
  attend: 'going',
  decline: 'not_going',
  join_waitlist: 'waitlisted',
  leave_waitlist: 'cancelled',
};
const ANSWERED_STATES = ['going', 'waitlisted', 'not_going'];
const CLOSED_STATES = ['cancelled', 'ended', 'started'];

/** @param {Event} event */
export function hasActiveRsvp({ rsvp }) {
  return rsvp?.status === 'going' || rsvp?.status === 'waitlisted';
}

/** The value of getEventState while replies are open. */
export function getAnswerState({ rsvp, remainingCapacity }) {
  if (rsvp && rsvp.status !== 'cancelled') return rsvp.status;
  return remainingCapacity === 0 ? 'full' : 'open';
}

/**
 * @returns {'cancelled' | 'ended' | 'started' | 'going' | 'waitlisted' | 'not_going' | 'full' | 'open'}
 */
export function getEventState(event, now) {
  if (event.isCancelled) return 'cancelled';
  if (toDate(event.endsAt) <= now) return 'ended';
  if (toDate(event.startsAt) <= now) return 'started';
  return getAnswerState(event);
}

/** Cached `permittedActions` can outlive the event's start, so buttons check the state too. */
export function isRsvpOpen(state) {
  return !CLOSED_STATES.includes(state);
}

export function isAnswered(state) {
  return ANSWERED_STATES.includes(state);
}

export function isAwaitingAnswer(event, state) {
  return isRsvpOpen(state) && !isAnswered(state) && event.permittedActions.length > 0;
}

export function isCurrentAnswer(event, action) {
  return event.rsvp?.status === STATUS_BY_ACTION[action];
}

/** Returns the request body for one of an event's `permittedActions`. */
export function buildRsvpRequest(action) {
  return { status: STATUS_BY_ACTION[action] };
}

/** True after the capacity was lowered below the number of members going. */
export function isOverCapacity({ capacity, acceptedCount }) {
  return capacity !== null && acceptedCount > capacity;
}

function isFullAfterRelease(event) {
  return event.waitlistCount > 0 || isOverCapacity(event);
}

/** An action needs confirmation when the member cannot regain what it releases. */
export function needsConfirmation(event, action) {
  const isReleasingCapacity = action === 'decline' && event.rsvp?.status === 'going';
  return action === 'leave_waitlist' || (isReleasingCapacity && isFullAfterRelease(event));
}

/** Returns the event to show while `request` is pending. A claim on capacity changes nothing yet. */
export function predictEvent(event, request) {
  if (!request.status || request.status === event.rsvp?.status) {
    return { ...event, rsvp: { ...event.rsvp, ...request } };
  }
  const isFull =
    event.rsvp?.status === 'going' ? isFullAfterRelease(event) : event.remainingCapacity === 0;
  if (request.status === CLEAR_RSVP_REQUEST.status) {
    const permittedActions = isFull ? ['join_waitlist'] : ['attend', 'decline'];
    return { ...event, rsvp: null, permittedActions };
  }
  const note = event.rsvp?.note ?? '';
  const rsvp = { waitlistPosition: null, reminderOffsetMin: null, note, ...request };
  if (hasActiveRsvp({ rsvp })) {
    return event.capacity === null ? { ...event, rsvp, permittedActions: ['decline'] } : event;
  }
  return { ...event, rsvp, permittedActions: [isFull ? 'join_waitlist' : 'attend'] };
}

/**
 * Returns `event` with the counts and actions of `summary`, unless `event` is at least as new.
 *
 * @param {Event} event
 * @param {import('../api/schema').components['schemas']['RsvpSummary']} [summary]
 */
export function applyRsvpSummary(event, summary) {
  if (!summary || summary.rsvpVersion <= event.rsvpVersion) return event;
  const { permittedActionsByStatus, ...values } = summary;
  function updateActions(reply) {
    // The summary is the same for the whole audience, which includes guardians who cannot reply.
    if (reply.permittedActions.length === 0) return reply;
    const permittedActions = permittedActionsByStatus[reply.rsvp?.status ?? 'unanswered'];
    return { ...reply, permittedActions };
  }
  return { ...updateActions(event), ...values, family: event.family?.map(updateActions) };
}
