import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatNumber, formatOrdinal, joinDetails } from '@/lib/locale/text';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { formatAmount, getMetricOptions } from '../amounts';
import { DailyChart } from './DailyChart';

function Statistics({ challenge }) {
  const { t } = useTranslation();
  // Large text gives each statistic a line, with its value at the right.
  const statisticClasses = useHasLargeText()
    ? 'w-full flex-row-reverse items-center justify-between gap-x-3'
    : '';
  const values = challenge.participation.entries.map(({ value }) => value);
  if (values.length === 0) return null;
  const statistics = {
    average: formatAmount(Math.round(challenge.total / values.length), challenge),
    maximum: formatAmount(Math.max(...values), challenge),
    dayCount: formatNumber(values.length),
  };
  return (
    <>
      <View className="h-px bg-on-dark opacity-20" />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        {Object.entries(statistics).map(([name, text]) => (
          <View key={name} accessible className={statisticClasses}>
            <Text variant="rowTitle" weight="bold" color="onDark">
              {text}
            </Text>
            <Text variant="caption" color="onDarkMuted" className="shrink">
              {t(`challenges.detail.statistics.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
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
    <View className="gap-3 rounded-lead bg-dark-surface p-[18px]">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="display" color="onDark" numberOfLines={1} adjustsFontSizeToFit>
            {formatAmount(total, challenge)}
          </Text>
          <Text variant="caption" color="onDarkMuted">
            {joinDetails(t('challenges.detail.ownTotal', getMetricOptions(challenge)), rankText)}
          </Text>
        </View>
        <DailyChart challenge={challenge} now={now} />
      </View>
      <Statistics challenge={challenge} />
    </View>
  );
}
