import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatRelativeDay } from '@/lib/dates';
import { formatNumber, formatOrdinal, joinDetails } from '@/lib/text';

import { formatAmount, getMetricNoun } from '../amounts';
import { listRecentDays } from '../days';

const BAR_COUNT = 7;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 54;

function DailyChart({ challenge, now }) {
  const { t } = useTranslation();
  const { entries } = challenge.participation;
  const days = listRecentDays(challenge, now, BAR_COUNT);
  const values = days.map((day) => entries.find((entry) => entry.day === day)?.value ?? 0);
  const heightPerUnit = MAX_BAR_HEIGHT / Math.max(...values, 1);
  const descriptions = days.map(
    (day, index) => `${formatRelativeDay(day, now)}: ${formatAmount(values[index], challenge)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('challenges.detail.chart', { values: descriptions.join('. ') })}
      className="flex-row items-end gap-[5px]"
      style={{ height: MAX_BAR_HEIGHT }}
    >
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <View
          key={index}
          className="w-[11px] rounded-full bg-primary-soft"
          style={{
            height: Math.max((values[index] ?? 0) * heightPerUnit, MIN_BAR_HEIGHT),
            opacity: index === days.length - 1 ? 1 : 0.5,
          }}
        />
      ))}
    </View>
  );
}

/** The member's total and rank, beside a chart of their latest days. */
export function TotalCard({ challenge, now }) {
  const { t } = useTranslation();
  const { total, participantCount, participation } = challenge;
  const rankText = t(`challenges.detail.${participation.isTied ? 'tiedRank' : 'rank'}`, {
    rank: formatOrdinal(participation.rank),
    total: formatNumber(participantCount),
  });
  return (
    <View className="flex-row items-center gap-3 rounded-lead bg-text p-[18px]">
      <View className="flex-1 gap-0.5">
        <Text variant="display" color="background" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(total, challenge)}
        </Text>
        <Text variant="caption" color="surfaceMuted">
          {joinDetails(
            t('challenges.detail.ownTotal', { noun: getMetricNoun(challenge) }),
            rankText,
          )}
        </Text>
      </View>
      <DailyChart challenge={challenge} now={now} />
    </View>
  );
}
