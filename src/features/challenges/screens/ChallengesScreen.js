import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CardListSkeleton,
  Icon,
  ListRow,
  ProgressBar,
  QueryList,
  Screen,
  ScreenHeader,
  Text,
  Touchable,
} from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { buildQuestionAction } from '@/lib/navigation/questionAction';
import { useNow } from '@/lib/time/useNow';

import { formatAmountWithUnit, getMetricLabel, METRIC_ICONS } from '../amounts';
import { useChallengesQuery } from '../api';
import { formatTiming, getDayProgress } from '../days';

const SECTION_LAYOUTS = { joined: 'cards', open: 'grouped', finished: 'grouped' };

function getSectionKey({ isFinished, total }) {
  if (isFinished) return 'finished';
  return total === null ? 'open' : 'joined';
}

function openChallenge({ id }) {
  router.navigate(`/challenges/${id}`);
}

function JoinedChallengeCard({ challenge, now }) {
  const { t } = useTranslation();
  const { dayNumber, dayCount } = getDayProgress(challenge, now);
  return (
    <Touchable className="rounded-card bg-surface py-1" onPress={() => openChallenge(challenge)}>
      <ListRow
        icon={METRIC_ICONS[challenge.metric]}
        iconTone="primary"
        title={challenge.title}
        subtitle={formatTiming(challenge, now)}
        trailing={<Icon name="chevron-right" color="textMuted" />}
      />
      {dayNumber > 0 && (
        <View className="gap-2.5 px-4 pb-3">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="heading" className="shrink">
              {formatAmountWithUnit(challenge.total, challenge)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('challenges.timing.dayOf', { dayNumber, dayCount })}
            </Text>
          </View>
          <ProgressBar label={t('challenges.timing.progress')} progress={dayNumber / dayCount} />
        </View>
      )}
    </Touchable>
  );
}

function ChallengeRow({ challenge, now }) {
  const { metric, title, total, isFinished } = challenge;
  const summary =
    total === null ? getMetricLabel(challenge) : formatAmountWithUnit(total, challenge);
  return (
    <ListRow
      icon={METRIC_ICONS[metric]}
      iconTone={isFinished ? 'muted' : 'soft'}
      title={title}
      subtitle={joinDetails(summary, formatTiming(challenge, now))}
      onPress={() => openChallenge(challenge)}
    />
  );
}

export function ChallengesScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useChallengesQuery();
  const sections = Object.entries(SECTION_LAYOUTS).map(([key, layout]) => ({
    key,
    layout,
    title: t(`challenges.list.${key}`),
    items: query.data?.results.filter((challenge) => getSectionKey(challenge) === key) ?? [],
  }));

  function renderChallenge(challenge, section) {
    const Item = section.key === 'joined' ? JoinedChallengeCard : ChallengeRow;
    return <Item challenge={challenge} now={now} />;
  }

  return (
    <Screen
      query={query}
      header={
        <ScreenHeader eyebrow={t('challenges.list.eyebrow')} title={t('modules.challenges')} />
      }
    >
      <QueryList
        query={query}
        sections={sections}
        renderItem={renderChallenge}
        skeleton={<CardListSkeleton />}
        errorTitle={t('challenges.list.loadFailed')}
        empty={{
          icon: 'award',
          title: t('challenges.list.emptyTitle'),
          message: t('challenges.list.emptyMessage'),
          action: { ...buildQuestionAction(), label: t('challenges.list.suggest') },
        }}
      />
    </Screen>
  );
}
