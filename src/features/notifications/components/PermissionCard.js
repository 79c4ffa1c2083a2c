import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, Text } from '@/components/ui';
import { useNotificationPermission } from '@/lib/notificationPermission';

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
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="bell-off" tone="warning" />
        <Text variant="rowTitle" className="flex-1">
          {t('notifications.permission.title')}
        </Text>
      </View>
      <Text color="textMuted">{t('notifications.permission.message')}</Text>
      <Button size="small" {...action} />
    </Card>
  );
}
