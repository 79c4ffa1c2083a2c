import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmButton } from '@/components/ConfirmButton';
import {
  DetailSkeleton,
  Headline,
  IconCircle,
  ListRow,
  QueryScroll,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { formatNumber, joinDetails } from '@/lib/locale/text';
import { useNow } from '@/lib/time/useNow';

import { getMetricLabel, getMetricOptions, METRIC_ICONS } from '../amounts';
import { useChallengeQuery, useParticipationMutation } from '../api';
import { Participation } from '../components/Participation';
import { formatDayRange, formatTiming } from '../days';

/** @param {{action: 'join' | 'leave'}} props */
function ParticipationButton({ challengeId, action }) {
  const { t } = useTranslation();
  const participation = useParticipationMutation(challengeId);
  return (
    <ConfirmButton
      label={t(`challenges.${action}.action`)}
      confirmation={{
        title: t(`challenges.${action}.title`),
        message: t(`challenges.${action}.message`),
        confirmLabel: t(`challenges.${action}.confirm`),
      }}
      requiresConnection
      tone={action === 'join' ? 'primary' : 'danger'}
      isPending={participation.isPending}
      onConfirm={() => participation.mutate(action)}
    />
  );
}

function InvitationCard({ challenge }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-lead bg-dark-surface p-[18px]">
      <IconCircle icon={METRIC_ICONS[challenge.metric]} tone="surface" size={52} />
      <Text variant="heading" color="onDark" className="pt-3">
        {t('challenges.invitation.title')}
      </Text>
      <Text color="onDarkMuted">
        {t('challenges.invitation.message', getMetricOptions(challenge))}
      </Text>
    </View>
  );
}

function AboutSection({ challenge: { description, startsOn, endsOn, participantCount } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('challenges.detail.about')}>
      {description !== '' && <Text className="px-1 pb-2">{description}</Text>}
      <RowGroup>
        <ListRow icon="calendar" title={formatDayRange(startsOn, endsOn)} />
        <ListRow
          icon="users"
          title={t('challenges.detail.participants', {
            count: participantCount,
            total: formatNumber(participantCount),
          })}
          subtitle={participantCount > 1 && t('challenges.detail.visibility')}
        />
      </RowGroup>
    </Section>
  );
}

export function ChallengeDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const now = useNow();
  const query = useChallengeQuery(id);
  const actions = getAvailableData(query)?.permittedActions ?? [];
  return (
    <Screen
      query={query}
      header={<ScreenHeader />}
      footer={actions.includes('join') && <ParticipationButton challengeId={id} action="join" />}
    >
      <QueryScroll
        query={query}
        skeleton={<DetailSkeleton hasLeadCard />}
        errorTitle={t('challenges.detail.loadFailed')}
      >
        {(challenge) => (
          <>
            <Headline
              eyebrow={joinDetails(getMetricLabel(challenge), formatTiming(challenge, now))}
              title={challenge.title}
            />
            {challenge.participation && <Participation challenge={challenge} now={now} />}
            {actions.includes('join') && <InvitationCard challenge={challenge} />}
            <AboutSection challenge={challenge} />
            {actions.includes('leave') && <ParticipationButton challengeId={id} action="leave" />}
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
