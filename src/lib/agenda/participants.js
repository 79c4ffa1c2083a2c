/** @typedef {{name: string} | null} Participant A dependant, or null for the signed-in member. */

function isMemberCommitted({ type, detail }) {
  if (type === 'meeting') return detail.responseStatus === 'confirmed';
  if (type === 'booking') return detail.status === 'confirmed';
  if (type !== 'event') return true;
  return detail.rsvp?.status === 'going' || detail.duties?.some(({ isClaimed }) => isClaimed);
}

/**
 * Returns who takes part in `entry`. That is no one after a reply has been withdrawn, which
 * patches the entry before the agenda is fetched again.
 *
 * @param {import('../queries/agenda').AgendaEntry} entry
 * @returns {Participant[]}
 */
export function listParticipants(entry) {
  return isMemberCommitted(entry) ? [null] : [];
}
