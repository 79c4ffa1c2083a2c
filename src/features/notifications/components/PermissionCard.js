import { useTranslation } from 'react-i18next';

import { MessageCard } from '@/components/MessageCard';
import { Button } from '@/components/ui';
import { useNotificationPermission } from '@/lib/device/notificationPermission';

/** Shown while the system blocks notifications, with the one step that allows them. */
export function PermissionCard() {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = useNotificationPermission();
  if (status === null || status === 'granted') return null;
  const action =
    status === 'denied'
      ? { label: t('notifications.permission.openSettings'), onPress: openSettings }
      : { label: t('notifications.permission.allow'), onPress: requestPermission };
  return (
    <MessageCard
      icon="bell-off"
      tone="warning"
      title={t('notifications.permission.title')}
      message={t('notifications.permission.message')}
    >
      <Button size="small" {...action} />
    </MessageCard>
  );
}
