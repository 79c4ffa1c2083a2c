import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfWeek } from 'date-fns/endOfWeek';

import { getEntryTime, hasEntryEnded, isEntryOverdue } from '@/lib/queries/agenda';

export const AGENDA_DAY_COUNT = 60;
const DONE_TASK_DAY_COUNT = 7;

// The order within a group. Entries of one rank are ordered by time.
const RANKS = { overdue: 0, dated: 1, undated: 2, done: 3 };

/** Returns a function from an entry's time to 'today', 'thisWeek', 'later' or 'distant'. */
export function createGroupSelector(now, weekStartsOn) {
  const todayEnd = endOfDay(now);
  const weekEnd = endOfWeek(now, { weekStartsOn });
  const horizon = addDays(todayEnd, AGENDA_DAY_COUNT);
  return (time) => {
    if (time === null) return 'later';
    if (time <= todayEnd) return 'today';
    if (time <= weekEnd) return 'thisWeek';
    return time <= horizon ? 'later' : 'distant';
  };
}

function getRank(entry, time, now, pinnedTaskIds) {
  if (entry.detail.done && !pinnedTaskIds.includes(entry.id)) return RANKS.done;
  if (time === null) return RANKS.undated;
  return isEntryOverdue(entry, now) ? RANKS.overdue : RANKS.dated;
}

/** The server applies these rules too, but a cached agenda keeps ageing while offline. */
function isEntryCurrent(entry, now) {
  const { completedAt } = entry.detail;
  if (!completedAt) return !hasEntryEnded(entry, now);
  return new Date(completedAt) > addDays(now, -DONE_TASK_DAY_COUNT);
}

/**
 * Sorts `items` into `{today, thisWeek, later, distant}` in the phone's zone.
 *
 * @param {import('./agendaItems').AgendaItem[]} items
 * @param {string[]} [options.pinnedTaskIds] Tasks that keep their position when done.
 */
export function groupAgendaItems(items, now, { weekStartsOn, pinnedTaskIds = [] }) {
  const selectGroup = createGroupSelector(now, weekStartsOn);
  const rankedItems = items
    .filter(({ entry }) => isEntryCurrent(entry, now))
    .map((item) => {
      const time = getEntryTime(item.entry);
      return { item, time, rank: getRank(item.entry, time, now, pinnedTaskIds) };
    })
    .sort((first, second) => first.rank - second.rank || first.time - second.time);
  const groups = { today: [], thisWeek: [], later: [], distant: [] };
  for (const { item, time } of rankedItems) groups[selectGroup(time)].push(item);
  return groups;
}
