import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup, IconButton, QueryList, Screen, ScreenHeader } from '@/components/ui';
import { groupItems } from '@/lib/data/collections';
import { useTenant } from '@/lib/session/hooks';
import { useNow } from '@/lib/time/useNow';

import { useMarkReadMutation, useNotificationsQuery } from '../api';
import { NotificationRow } from '../components/NotificationRow';
import { getSectionKey } from '../formatting';
import { isKnownKind } from '../kinds';
import { useMarkEntryRead } from '../readState';
import { useOpenNotification } from '../useOpenNotification';

const FILTERS = ['all', 'unread'];

function openSettings() {
  router.navigate('/settings/notifications');
}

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
  const [filter, setFilter] = useState('all');
  const isUnreadOnly = filter === 'unread';
  const query = useNotificationsQuery(isUnreadOnly);
  const openNotification = useOpenNotification();
  const markEntryRead = useMarkEntryRead();
  // These stay under Unread, or the next entry's buttons would move under a second tap.
  const [answeredIds, setAnsweredIds] = useState([]);
  const handleAnswer = useCallback(
    (id) => {
      setAnsweredIds((ids) => [...ids, id]);
      markEntryRead(id);
    },
    [markEntryRead],
  );
  const notifications = query.data?.results;
  const sections = useMemo(() => {
    const isShown = ({ id, kind, read }) =>
      isKnownKind(kind) && (!isUnreadOnly || !read || answeredIds.includes(id));
    const shownNotifications = notifications?.filter(isShown) ?? [];
    return groupItems(shownNotifications, ({ sentAt }) => getSectionKey(sentAt, now)).map(
      (section) => ({ ...section, title: t(`notifications.sections.${section.key}`) }),
    );
  }, [notifications, isUnreadOnly, answeredIds, now, t]);

  function selectFilter(value) {
    setFilter(value);
    setAnsweredIds([]);
  }

  const filterChips = (
    <View className="pb-1">
      <ChipGroup
        label={t('notifications.filters.label')}
        options={FILTERS.map((value) => ({ value, label: t(`notifications.filters.${value}`) }))}
        value={filter}
        onChange={selectFilter}
      />
    </View>
  );

  return (
    <Screen query={query} header={<NotificationsHeader page={query.data} />}>
      <QueryList
        query={query}
        header={filterChips}
        sections={sections}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            now={now}
            onAnswer={handleAnswer}
            onOpen={openNotification}
          />
        )}
        errorTitle={t('notifications.loadFailed')}
        empty={{
          icon: isUnreadOnly ? 'check' : 'bell',
          title: t(`notifications.empty.${filter}.title`),
          message: t(`notifications.empty.${filter}.message`),
          action: {
            label: t(`notifications.empty.${filter}.action`),
            onPress: isUnreadOnly ? () => setFilter('all') : openSettings,
          },
        }}
      />
    </Screen>
  );
}
