import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  QueryList,
  RowGroupSkeleton,
  Screen,
  ScreenHeader,
  StatusPill,
  Text,
  Touchable,
} from '@/components/ui';
import { capitalizeText } from '@/lib/locale/text';
import { formatRelativeDay } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { useSentFeedbackQuery } from '../api';
import { describeStatus } from '../status';

function FeedbackRow({ feedback, now }) {
  return (
    <Touchable
      onPress={() => router.navigate(`/feedback/${feedback.id}`)}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      <View className="flex-1 gap-1.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {feedback.message}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <StatusPill {...describeStatus(feedback)} />
          <Text variant="caption" color="textMuted">
            {capitalizeText(formatRelativeDay(feedback.createdAt, now))}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

export function SentFeedbackScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useSentFeedbackQuery();
  const header = <ScreenHeader eyebrow={t('feedback.title')} title={t('feedback.sent.title')} />;
  return (
    <Screen query={query} header={header}>
      <QueryList
        query={query}
        sections={[{ key: 'sent', items: query.data?.results ?? [] }]}
        renderItem={(feedback) => <FeedbackRow feedback={feedback} now={now} />}
        skeleton={<RowGroupSkeleton hasIcons={false} />}
        errorTitle={t('feedback.sent.loadFailed')}
        empty={{
          icon: 'message-square',
          title: t('feedback.sent.emptyTitle'),
          message: t('feedback.sent.emptyMessage'),
          action: { label: t('feedback.sent.write'), onPress: () => router.dismissTo('/feedback') },
        }}
      />
    </Screen>
  );
}
