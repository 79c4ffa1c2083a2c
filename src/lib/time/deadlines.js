import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '@/i18n';

import { formatShortDay, toDate } from './dates';

const NAMED_DAY_KEYS = { 0: 'today', 1: 'tomorrow' };

/** 'By today', 'By tomorrow', 'By Tue 12 Jan' or 'Was due Tue 5 Jan'. */
export function formatDeadline(dueOn, now) {
  const dayCount = differenceInCalendarDays(toDate(dueOn), now);
  const key = NAMED_DAY_KEYS[dayCount] ?? (dayCount < 0 ? 'past' : 'future');
  return i18n.t(`dates.deadline.${key}`, { day: formatShortDay(dueOn) });
}
