import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatDate, formatDayDistance } from '@/lib/dates';

export function DayHeading({ dayKey, now }) {
  return (
    <View accessible role="heading" className="flex-row items-center gap-2 px-1 py-2">
      <Text variant="heading">{formatDate(dayKey, { day: 'numeric' })}</Text>
      <Text weight="semibold" className="flex-1">
        {formatDate(dayKey, { weekday: 'long' })}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatDayDistance(dayKey, now)}
      </Text>
    </View>
  );
}
