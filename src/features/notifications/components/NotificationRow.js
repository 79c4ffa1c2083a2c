import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui';
import { joinDetails } from '@/lib/text';

import { formatBodyPreview } from '../formatting';
import { getKindIcon } from '../kinds';

const NO_BREAK_SPACE = '\u00a0';

/** @param {{notification: import('../api').Notification, age: string}} props */
export const NotificationRow = memo(function NotificationRow({ notification, age, onOpen }) {
  const { t } = useTranslation();
  const { kind, title, body, read } = notification;
  return (
    <ListRow
      icon={getKindIcon(kind)}
      iconTone={read ? 'muted' : 'primary'}
      title={title}
      subtitle={joinDetails(formatBodyPreview(body), age.replaceAll(' ', NO_BREAK_SPACE))}
      label={joinDetails(!read && t('notifications.unread'), title, body, age)}
      trailing={<View className={`h-2 w-2 rounded-full ${read ? 'bg-surface' : 'bg-primary'}`} />}
      onPress={() => onOpen(notification)}
    />
  );
});
