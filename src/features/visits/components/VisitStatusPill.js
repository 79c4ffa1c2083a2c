import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';

const PILL_PROPS = {
  expected: { tone: 'soft' },
  arrived: { tone: 'success', icon: 'check' },
  left: { tone: 'inactive' },
  missed: { tone: 'inactive' },
};

export function VisitStatusPill({ visit }) {
  const { t } = useTranslation();
  const status = visit.status === 'left' && !visit.arrivedAt ? 'missed' : visit.status;
  return <StatusPill label={t(`visits.status.${status}`)} {...PILL_PROPS[status]} />;
}
