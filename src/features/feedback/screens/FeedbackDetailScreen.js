import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '@/components/MessageCard';
import { ReplyCard } from '@/components/ReplyCard';
import {
  Card,
  DetailSkeleton,
  Headline,
  QueryScroll,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '@/components/ui';
import { useTenant } from '@/lib/session/hooks';
import { formatShortDay } from '@/lib/time/dates';

import { useFeedbackQuery } from '../api';
import { describeStatus } from '../status';

function FeedbackStatus({ feedback }) {
  const { t } = useTranslation();
  const { name } = useTenant();
  const { label, ...style } = describeStatus(feedback);
  const { reply, repliedAt, isHandled } = feedback;
  if (reply !== '') {
    return (
      <ReplyCard {...style} label={label} text={reply} authorName={name} timestamp={repliedAt} />
    );
  }
  const messageKey = isHandled ? 'feedback.detail.handled' : 'feedback.detail.noReply';
  return <MessageCard {...style} title={label} message={t(messageKey, { organisation: name })} />;
}

export function FeedbackDetailScreen() {
  const { t } = useTranslation();
  const query = useFeedbackQuery(useLocalSearchParams().id);
  return (
    <Screen query={query} header={<ScreenHeader />}>
      <QueryScroll
        query={query}
        skeleton={<DetailSkeleton hasIcons={false} />}
        errorTitle={t('feedback.detail.loadFailed')}
      >
        {(feedback) => (
          <>
            <Headline eyebrow={t('feedback.title')} title={t('feedback.detail.title')} />
            <FeedbackStatus feedback={feedback} />
            <Section
              title={t('feedback.detail.message')}
              detail={formatShortDay(feedback.createdAt)}
            >
              <Card>
                <Text selectable>{feedback.message}</Text>
              </Card>
            </Section>
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
