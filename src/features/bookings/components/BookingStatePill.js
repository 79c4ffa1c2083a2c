import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';

const PILL_PROPS = {
  confirmed: { tone: 'surface', icon: 'check' },
  inProgress: { tone: 'primary' },
  finished: { tone: 'muted' },
  cancelled: { tone: 'danger' },
};

export function BookingStatePill({ state }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`bookings.state.${state}`)} {...PILL_PROPS[state]} />;
}
