import { i18n } from '@/i18n';
import { formatAvailability, formatWaitlistPosition } from '@/lib/events/formatting';
import { hasActiveRsvp } from '@/lib/events/rsvp';
import { joinDetails } from '@/lib/locale/text';

const ACTIONS_BY_STATUS = {
  going: ['attend', 'join_waitlist'],
  not_going: ['decline', 'leave_waitlist'],
};

/** Returns those of `dates` whose permitted actions allow a reply with `status`. */
export function listChangeableDates(dates, status) {
  return dates.filter(({ permittedActions }) =>
    permittedActions.some((action) => ACTIONS_BY_STATUS[status].includes(action)),
  );
}

/** A date that was declined, or that is unanswered and has `clashes`, starts unselected. */
export function isSelectedByDefault(date, clashes) {
  return hasActiveRsvp(date) || (date.rsvp?.status !== 'not_going' && clashes.length === 0);
}

/** The current answer to `date`, or else what attending it would give. */
export function formatDateStatus(date, state) {
  if (date.permittedActions.includes('join_waitlist')) return i18n.t('events.series.fullDate');
  if (state === 'open') return formatAvailability(date, state);
  return i18n.t(`events.pill.${state}`, { position: formatWaitlistPosition(date) });
}

/** 'Going to 10 dates · On the waitlist for 2', for the `savedDates` of a reply with `status`. */
export function formatSeriesResult(savedDates, status) {
  if (savedDates.length === 0) return i18n.t('events.errors.rsvp_closed');
  const formatCount = (savedStatus, count) =>
    count > 0 && i18n.t(`events.series.saved.${savedStatus}`, { count });
  if (status === 'not_going') return formatCount(status, savedDates.length);
  const goingCount = savedDates.filter(({ rsvp }) => rsvp?.status === 'going').length;
  return joinDetails(
    formatCount('going', goingCount),
    formatCount('waitlisted', savedDates.length - goingCount),
  );
}
