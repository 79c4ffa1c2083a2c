import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowIcon, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { EntryReplies } from './EntryReplies';
import { formatAge } from '../formatting';
import { getKindIcon, getUnreadTone } from '../kinds';

const EXCERPT_TARGET_TYPES = ['post', 'article'];

/** @param {{notification: import('../api').Notification, now: Date}} props */
export const NotificationRow = memo(function NotificationRow({
  notification,
  now,
  onAnswer,
  onOpen,
}) {
  const { t } = useTranslation();
  const { kind, title, body, read, sentAt, targetType } = notification;
  const hasLargeText = useHasLargeText();
  const age = formatAge(sentAt, now);
  return (
    <>
      <Touchable
        label={joinDetails(!read && t('notifications.unread'), title, body, age)}
        onPress={() => onOpen(notification)}
        className="flex-row items-start gap-3 px-4 py-3"
      >
        <RowIcon icon={getKindIcon(kind)} tone={read ? 'muted' : getUnreadTone(kind)} />
        <View className="min-h-11 flex-1 justify-center gap-0.5">
          <View className={hasLargeText ? 'flex-col-reverse' : 'flex-row items-start gap-2'}>
            <Text variant="rowTitle" className="shrink grow">
              {title}
            </Text>
            <View className="flex-row items-center gap-1.5 pt-0.5">
              <Text variant="caption" color="textMuted">
                {age}
              </Text>
              {!read && <View className="h-2 w-2 rounded-full bg-primary" />}
            </View>
          </View>
          {Boolean(body) && (
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={EXCERPT_TARGET_TYPES.includes(targetType) ? 2 : undefined}
            >
              {body}
            </Text>
          )}
        </View>
      </Touchable>
      <EntryReplies
        key={notification.id}
        notification={notification}
        now={now}
        onAnswer={onAnswer}
        onOpen={onOpen}
      />
    </>
  );
});
