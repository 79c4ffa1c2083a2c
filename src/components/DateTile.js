import { View } from 'react-native';

import { formatDate, toDate } from '@/lib/time/dates';

import { BarTextLimit, Text } from './ui';
import { TONES } from './ui/tones';

export function DateTile({ date, tone = 'soft', className = '' }) {
  return (
    <View
      aria-hidden
      className={`min-w-14 items-center rounded-field p-2 ${TONES[tone].className} ${className}`}
    >
      <BarTextLimit>
        <Text variant="label" color={TONES[tone].color}>
          {formatDate(date, { month: 'short' })}
        </Text>
        <Text variant="heading">{toDate(date).getDate()}</Text>
      </BarTextLimit>
    </View>
  );
}
