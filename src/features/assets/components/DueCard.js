import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, StatusPill, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { capitalizeText } from '@/lib/locale/text';
import { formatDayDistance, formatLongDay } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { getDueState } from '../dueState';

/** The return date, tinted by its urgency. */
export function DueCard({ dueBack }) {
  const { t } = useTranslation();
  const now = useNow();
  const { status, tone, dayCount } = getDueState(dueBack, now);
  const label =
    status === 'notDue'
      ? formatDayDistance(dueBack, now)
      : t(`assets.due.${status}`, { count: dayCount });
  return (
    <View className={`gap-0.5 rounded-lead p-[18px] ${TONES[tone].className}`}>
      <View className="flex-row items-center justify-between gap-2 pb-4">
        <View className="shrink flex-row">
          <StatusPill label={label} tone="surface" />
        </View>
        <Icon
          name={status === 'overdue' ? 'alert-circle' : 'calendar'}
          size={24}
          color={TONES[tone].color}
        />
      </View>
      <Text variant="label" color={TONES[tone].color}>
        {t('assets.dueBack')}
      </Text>
      <Text variant="title">{capitalizeText(formatLongDay(dueBack))}</Text>
    </View>
  );
}
