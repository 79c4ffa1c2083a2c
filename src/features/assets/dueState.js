import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { toDate } from '@/lib/time/dates';

const DUE_SOON_DAY_COUNT = 7;

/** Returns `{status, tone}`, with `dayCount` to or since `dueBack` when it is near or past. */
export function getDueState(dueBack, now) {
  const dayCount = dueBack === null ? Infinity : differenceInCalendarDays(toDate(dueBack), now);
  if (dayCount < 0) return { status: 'overdue', tone: 'danger', dayCount: -dayCount };
  if (dayCount <= DUE_SOON_DAY_COUNT) return { status: 'dueSoon', tone: 'warning', dayCount };
  return { status: 'notDue', tone: 'soft' };
}
