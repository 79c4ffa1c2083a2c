import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddToCalendarButton } from '@/components/AddToCalendarButton';
import { ClashWarning } from '@/components/ClashWarning';
import { MeetingReplyButtons } from '@/components/meetings/MeetingReplyButtons';
import { MessageCard } from '@/components/MessageCard';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { SiteCard } from '@/components/SiteCard';
import { TenantTimeLabel } from '@/components/TenantTimeLabel';
import { Headline, QueryScroll, Screen, ScreenHeader, Section } from '@/components/ui';
import { useClashFinder } from '@/lib/agenda/useClashFinder';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { joinDetails } from '@/lib/locale/text';
import { toDate } from '@/lib/time/dates';
import { formatPeriod } from '@/lib/time/periods';
import { useNow } from '@/lib/time/useNow';

import { useMeetingQuery } from '../api';
import { ActionItemsSection } from '../components/ActionItemsSection';
import { AgendaSection } from '../components/AgendaSection';
import { getMeetingStatus, isReplyOpen } from '../status';

const CLOSED_CARDS = {
  cancelled: { icon: 'slash', tone: 'danger', titleKey: 'meetings.cancelledTitle' },
  closed: { icon: 'clock', tone: 'muted', titleKey: 'meetings.closedTitle' },
  uninvited: { icon: 'info', tone: 'muted', titleKey: 'meetings.uninvitedTitle' },
};

function MeetingHeadline({ meeting, now }) {
  const eyebrow = joinDetails(formatPeriod(meeting, now), meeting.site?.name);
  return <Headline eyebrow={eyebrow} title={meeting.title} />;
}

function RepliesClosedCard({ meeting, now }) {
  const { t } = useTranslation();
  const status = getMeetingStatus(meeting, now);
  const { icon, tone, titleKey } = CLOSED_CARDS[status] ?? CLOSED_CARDS.closed;
  return (
    <MessageCard
      icon={icon}
      tone={tone}
      title={t(titleKey)}
      message={t(`meetings.closedMessage.${status}`)}
    />
  );
}

function ReplyFooter({ meeting }) {
  const findClashes = useClashFinder();
  return (
    <>
      <View className="items-center">
        <ClashWarning clashes={findClashes(meeting)} />
      </View>
      <MeetingReplyButtons meeting={meeting} />
    </>
  );
}

export function MeetingDetailScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useMeetingQuery(useLocalSearchParams().id);
  const meeting = getAvailableData(query);
  const canReply = meeting !== undefined && isReplyOpen(meeting, now);
  const isUpcoming =
    meeting !== undefined && !meeting.isCancelled && now < toDate(meeting.startsAt);
  const header = (
    <ScreenHeader>
      {isUpcoming && <AddToCalendarButton {...meeting} notes={meeting.agendaItems.join('\n')} />}
    </ScreenHeader>
  );

  return (
    <Screen query={query} header={header} footer={canReply && <ReplyFooter meeting={meeting} />}>
      <QueryScroll query={query} errorTitle={t('meetings.detailLoadFailed')}>
        {({ agendaItems, site }) => (
          <>
            <MeetingHeadline meeting={meeting} now={now} />
            <TenantTimeLabel period={meeting} />
            {!canReply && <RepliesClosedCard meeting={meeting} now={now} />}
            {canReply && meeting.responseStatus === 'confirmed' && (
              <ReminderCard targetId={meeting.id} now={now} />
            )}
            <AgendaSection agendaItems={agendaItems} />
            <ActionItemsSection meeting={meeting} />
            {site && (
              <Section title={t('meetings.where')}>
                <SiteCard site={site} />
              </Section>
            )}
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
