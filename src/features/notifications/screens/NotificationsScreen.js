import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryList, Screen, ScreenHeader } from '@/components/ui';
import { groupItems } from '@/lib/data/collections';
import { useTenant } from '@/lib/session/hooks';
import { useNow } from '@/lib/time/useNow';

import { useMarkReadMutation, useNotificationsQuery } from '../api';
import { NotificationRow } from '../components/NotificationRow';
import { formatAge, getSectionKey } from '../formatting';
import { isKnownKind } from '../kinds';
import { useOpenNotification } from '../useOpenNotification';

function NotificationsHeader({ page }) {
  const { t } = useTranslation();
  const tenant = useTenant();
  const { mutate: markRead } = useMarkReadMutation();
  const hasUnread = page?.unreadCount > 0;
  const status = hasUnread
    ? t('common.unreadCount', { count: page.unreadCount })
    : t('notifications.allRead');
  return (
    <ScreenHeader eyebrow={page ? status : tenant.name} title={t('notifications.title')}>
      {hasUnread && (
        <IconButton
          icon="check"
          label={t('notifications.markAllRead')}
          onPress={() => markRead({ sentUntil: page.results[0]?.sentAt })}
        />
      )}
    </ScreenHeader>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useNotificationsQuery();
  const openNotification = useOpenNotification();
  const notifications = query.data?.results;
  const sections = useMemo(() => {
    const knownNotifications = notifications?.filter(({ kind }) => isKnownKind(kind)) ?? [];
    return groupItems(knownNotifications, ({ sentAt }) => getSectionKey(sentAt, now)).map(
      (section) => ({ ...section, title: t(`notifications.sections.${section.key}`) }),
    );
  }, [notifications, now, t]);

  return (
    <Screen query={query} header={<NotificationsHeader page={query.data} />}>
      <QueryList
        query={query}
        sections={sections}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            age={formatAge(notification.sentAt, now)}
            onOpen={openNotification}
          />
        )}
        errorTitle={t('notifications.loadFailed')}
        empty={{
          icon: 'bell',
          title: t('notifications.empty.title'),
          message: t('notifications.empty.message'),
          action: {
            label: t('notifications.empty.action'),
            onPress: () => router.navigate('/settings/notifications'),
          },
        }}
      />
    </Screen>
  );
}
