import { addDays } from 'date-fns/addDays';

import { toDate } from '../time/dates';

/**
 * Returns the `{startsAt, endsAt}` to display and to group by. An all-day event runs between the
 * phone's midnights, so that it is on the same days in every time zone.
 */
export function getEventPeriod({ startsAt, endsAt, allDay }) {
  if (!allDay) return { startsAt, endsAt };
  return { startsAt: toDate(allDay.firstDay), endsAt: addDays(toDate(allDay.lastDay), 1) };
}
