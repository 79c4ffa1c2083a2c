import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';
import { toDate } from '@/lib/dates';

const PILL_PROPS = {
  confirmed: { tone: 'success', icon: 'check' },
  inProgress: { tone: 'soft' },
  finished: { tone: 'muted' },
  cancelled: { tone: 'danger' },
};

export function getBookingState({ status, startsAt, endsAt }, now) {
  if (status === 'cancelled' || now < toDate(startsAt)) return status;
  return now < toDate(endsAt) ? 'inProgress' : 'finished';
}

export function BookingStatePill({ state }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`bookings.state.${state}`)} {...PILL_PROPS[state]} />;
}
