import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { useNotificationPermission } from '@/lib/device/notificationPermission';

/** Offers the system's prompt or settings while the phone cannot show a reminder. */
export function PermissionWarning() {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = useNotificationPermission();
  if (status === null || status === 'granted') return null;
  return (
    <RowGroup>
      <ListRow
        icon="bell-off"
        iconTone="warning"
        title={t('reminders.permission.title')}
        subtitle={t('reminders.permission.message')}
        onPress={status === 'denied' ? openSettings : requestPermission}
      />
    </RowGroup>
  );
}
