import { useTranslation } from 'react-i18next';

import { AlertCard } from '@/components/AlertCard';
import { useIsOffline } from '@/lib/session/hooks';

/** Says that the host cannot be told while offline, or may not have been after `error`. */
export function ArrivalError({ error }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline && !error) return null;
  const errorKey = error?.code === 'host_unavailable' ? 'hostUnavailable' : 'failed';
  return <AlertCard message={t(`kiosk.arrivalError.${isOffline ? 'offline' : errorKey}`)} />;
}
