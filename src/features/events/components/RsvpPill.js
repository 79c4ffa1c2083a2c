import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';
import { formatOrdinal } from '@/lib/text';

const APPEARANCE_BY_STATUS = {
  going: { icon: 'check', tone: 'success' },
  waitlisted: { icon: 'clock', tone: 'warning' },
  not_going: { icon: 'x', tone: 'inactive' },
};

export function hasRsvpPill(rsvp) {
  return rsvp !== null && rsvp.status in APPEARANCE_BY_STATUS;
}

export function RsvpPill({ rsvp: { status, waitlistPosition } }) {
  const { t } = useTranslation();
  const position = waitlistPosition && formatOrdinal(waitlistPosition);
  return (
    <StatusPill
      label={t(`events.status.${status}`, { position })}
      {...APPEARANCE_BY_STATUS[status]}
    />
  );
}
