import { isSameMonth } from 'date-fns/isSameMonth';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { capitalizeText } from '@/lib/locale/text';
import { formatDate, formatDayDistance, formatMonth, toDate } from '@/lib/time/dates';

/** The screen's header names the current month, so a day in another month names its own. */
export function DayHeading({ dayKey, now }) {
  return (
    <View accessible role="heading" className="flex-row flex-wrap items-center gap-x-2 px-1 py-2">
      <Text variant="heading">{formatDate(dayKey, { day: 'numeric' })}</Text>
      <Text weight="semibold" className="grow">
        {capitalizeText(formatDate(dayKey, { weekday: 'long' }))}
      </Text>
      <Text variant="caption" color="textMuted">
        {isSameMonth(toDate(dayKey), now)
          ? formatDayDistance(dayKey, now)
          : capitalizeText(formatMonth(dayKey))}
      </Text>
    </View>
  );
}
