import { useTranslation } from 'react-i18next';

import { Card, Icon, Text } from '@/components/ui';
import { useIsOffline } from '@/lib/session/hooks';

/** Says that the host cannot be told while offline, or may not have been after `error`. */
export function FailureNotice({ error }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline && !error) return null;
  const errorKey = error?.code === 'host_unavailable' ? 'hostUnavailable' : 'failed';
  return (
    <Card
      accessible
      role="alert"
      aria-live="polite"
      tone="warning"
      className="flex-row items-center gap-3"
    >
      <Icon name="alert-triangle" color="warning" />
      <Text weight="semibold" color="warning" className="flex-1">
        {t(`kiosk.notice.${isOffline ? 'offline' : errorKey}`)}
      </Text>
    </Card>
  );
}
