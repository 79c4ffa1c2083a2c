import { i18n } from '@/i18n';
import { listParticipants } from '@/lib/agenda/participants';
import { listReplies } from '@/lib/events/family';
import { hasEntryEnded, isEntryOverdue } from '@/lib/queries/agenda';

/** @typedef {import('@/lib/api/schema').components['schemas']['HomeResponse']} Home */

// The server stops counting above this.
const MAX_EXACT_COUNT = 99;

/** @param {Home} home */
export function findNextEntry({ entries }, now) {
  return entries.find(
    (entry) =>
      listParticipants(entry).length > 0 &&
      !hasEntryEnded(entry, now) &&
      !isEntryOverdue(entry, now),
  );
}

function needsReply({ type, startsAt, detail }, now) {
  if (new Date(startsAt) <= now) return false;
  if (type === 'meeting') return detail.responseStatus === 'pending';
  return (
    type === 'event' &&
    listReplies(detail).some(
      ({ rsvp, permittedActions }) => rsvp === null && permittedActions.includes('attend'),
    )
  );
}

/**
 * Omits the entries that have been answered, have filled up or have started since the response.
 *
 * @param {Home} home
 */
export function listReplyEntries({ replyEntries }, now) {
  return replyEntries.filter((entry) => needsReply(entry, now));
}

/**
 * Returns the line under the greeting: the first count above zero, in order of priority.
 *
 * @param {Home} home
 */
export function formatSummary(home, now) {
  const { badgeCounts, entries, omittedReplyCount } = home;
  const counts = [
    ['visits', badgeCounts.visits],
    ['replies', listReplyEntries(home, now).length + omittedReplyCount],
    ['overdueTasks', entries.filter((entry) => isEntryOverdue(entry, now)).length],
    ['news', badgeCounts.news],
  ];
  const [name, count] = counts.find(([, value]) => value > 0) ?? ['caughtUp'];
  const countText = count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count;
  return i18n.t(`home.summary.${name}`, { count, countText });
}
