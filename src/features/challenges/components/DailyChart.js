import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatDate, formatRelativeDay } from '@/lib/time/dates';

import { formatAmount } from '../amounts';
import { getLatestDay, listChartDays } from '../days';

const BAR_COUNT = 7;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 46;

/** Drawn on the total card. It ends today, or in the first week has empty bars for days to come. */
export function DailyChart({ challenge, now }) {
  const { t } = useTranslation();
  const { entries } = challenge.participation;
  const latestDay = getLatestDay(challenge, now);
  const bars = listChartDays(challenge, now, BAR_COUNT).map(
    (day) => entries.find((entry) => entry.day === day) ?? { day, value: 0 },
  );
  const heightPerUnit = MAX_BAR_HEIGHT / Math.max(...bars.map(({ value }) => value), 1);
  const descriptions = bars
    .filter(({ day }) => day <= latestDay)
    .map(({ day, value }) => `${formatRelativeDay(day, now)}: ${formatAmount(value, challenge)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('challenges.detail.chart', { values: descriptions.join('. ') })}
      className="flex-row gap-1"
    >
      {bars.map(({ day, value }) => (
        <View key={day} className="w-3 items-center gap-1">
          <View className="justify-end" style={{ height: MAX_BAR_HEIGHT }}>
            <View
              className="w-[11px] rounded-full bg-on-dark-muted"
              style={{
                height: Math.max(value * heightPerUnit, MIN_BAR_HEIGHT),
                opacity: day === latestDay ? 1 : 0.5,
              }}
            />
          </View>
          <Text variant="badge" color="onDarkMuted" allowFontScaling={false}>
            {formatDate(day, { weekday: 'narrow' })}
          </Text>
        </View>
      ))}
    </View>
  );
}
