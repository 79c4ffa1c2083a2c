import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfWeek } from 'date-fns/endOfWeek';

import { getEntryTime, hasEntryEnded } from '@/lib/queries/agenda';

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
  return entry.type === 'task' && time < now ? RANKS.overdue : RANKS.dated;
}

/** The server applies these rules too, but a cached agenda keeps ageing while offline. */
function listCurrentEntries(entries, now) {
  const completionCutoff = addDays(now, -DONE_TASK_DAY_COUNT);
  return entries.filter((entry) => {
    const { completedAt } = entry.detail;
    return completedAt ? new Date(completedAt) > completionCutoff : !hasEntryEnded(entry, now);
  });
}

/**
 * Sorts `entries` into `{today, thisWeek, later, distant}` in the phone's zone.
 *
 * @param {string[]} [options.pinnedTaskIds] Tasks that keep their position when done.
 */
export function groupAgendaEntries(entries, now, { weekStartsOn, pinnedTaskIds = [] }) {
  const selectGroup = createGroupSelector(now, weekStartsOn);
  const rankedEntries = listCurrentEntries(entries, now)
    .map((entry) => {
      const time = getEntryTime(entry);
      return { entry, time, rank: getRank(entry, time, now, pinnedTaskIds) };
    })
    .sort((first, second) => first.rank - second.rank || first.time - second.time);
  const groups = { today: [], thisWeek: [], later: [], distant: [] };
  for (const { entry, time } of rankedEntries) groups[selectGroup(time)].push(entry);
  return groups;
}
