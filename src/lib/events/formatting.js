import { i18n } from '@/i18n';

import { getDependantOptions, listReplies } from './family';
import { isRsvpOpen } from './rsvp';
import { formatOrdinal, getFirstName, joinDetails } from '../locale/text';

/** The site's name, the typed address or ''. */
export function getLocationName({ site, address }) {
  return site?.name ?? address;
}

/** '2 places left', 'Full · 3 waiting' or, once replies have closed, '12 signed up'. */
export function formatAvailability(event, state) {
  const { acceptedCount, remainingCapacity, waitlistCount } = event;
  if (state === 'cancelled') return null;
  if (!isRsvpOpen(state)) return i18n.t('events.signedUp', { count: acceptedCount });
  if (remainingCapacity === null) return i18n.t('events.going', { count: acceptedCount });
  if (remainingCapacity > 0)
    return i18n.t('events.remainingCapacity', { count: remainingCapacity });
  return joinDetails(
    i18n.t('events.full'),
    waitlistCount > 0 && i18n.t('events.waiting', { count: waitlistCount }),
  );
}

/** '12 of 16 going · 4 places left' or '8 of 8 going · 3 on the waitlist'. */
export function formatAttendance({ capacity, acceptedCount, remainingCapacity, waitlistCount }) {
  const isWithinCapacity = capacity !== null && acceptedCount <= capacity;
  return joinDetails(
    i18n.t(isWithinCapacity ? 'events.goingOf' : 'events.going', {
      count: acceptedCount,
      capacity,
    }),
    remainingCapacity > 0 && i18n.t('events.remainingCapacity', { count: remainingCapacity }),
    waitlistCount > 0 && i18n.t('events.onWaitlist', { count: waitlistCount }),
  );
}

/** '1st', or null when the member is not waitlisted. */
export function formatWaitlistPosition({ rsvp }) {
  return rsvp?.waitlistPosition ? formatOrdinal(rsvp.waitlistPosition) : null;
}

/** 'You’re going to Club dinner.', for an event that has an RSVP. */
export function formatSavedRsvp(event) {
  const values = { title: event.title, position: formatWaitlistPosition(event) };
  const text = i18n.t(`events.saved.${event.rsvp.status}`, {
    ...values,
    ...getDependantOptions(event),
  });
  // Home drops the card of a full event, with the family's unanswered lines.
  const isFullForFamily =
    event.rsvp.status === 'going' &&
    event.remainingCapacity === 0 &&
    listReplies(event).some(({ rsvp }) => rsvp === null);
  return isFullForFamily ? `${text} ${i18n.t('events.saved.fullForFamily')}` : text;
}

/** 'Attend: Club dinner' or 'Attend, for Maja: Junior training', for screen readers. */
export function formatActionLabel(event, action) {
  const values = { action: i18n.t(`events.actions.${action}`), title: event.title };
  return i18n.t('events.actionFor', { ...values, ...getDependantOptions(event) });
}

/** 'You' or 'Maja'. */
export function formatMemberName({ name, isSelf }) {
  return isSelf ? i18n.t('events.family.you') : getFirstName(name);
}
