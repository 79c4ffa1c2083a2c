import { i18n } from '@/i18n';
import { hasEntryEnded, isEntryOverdue } from '@/lib/queries/agenda';

/** @typedef {import('@/lib/api/schema').components['schemas']['HomeResponse']} Home */

// The server stops counting above this.
const MAX_EXACT_COUNT = 99;

/** @param {Home} home */
export function findNextEntry({ entries }, now) {
  return entries.find((entry) => !hasEntryEnded(entry, now) && !isEntryOverdue(entry, now));
}

/**
 * Returns the line under the greeting: the first count above zero, in order of priority.
 *
 * @param {Home} home
 */
export function formatSummary({ badgeCounts, entries }, now) {
  const counts = [
    ['visits', badgeCounts.visits],
    ['events', badgeCounts.events],
    ['meetings', badgeCounts.meetings],
    ['overdueTasks', entries.filter((entry) => isEntryOverdue(entry, now)).length],
    ['news', badgeCounts.news],
  ];
  const [name, count] = counts.find(([, value]) => value > 0) ?? ['caughtUp'];
  const countText = count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count;
  return i18n.t(`home.summary.${name}`, { count, countText });
}
