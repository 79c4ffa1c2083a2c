import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { formatNumber } from '@/lib/locale/text';
import { formatLongDay } from '@/lib/time/dates';

const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.3;

function getAppearance({ isSelected, isToday, isPast }) {
  if (isSelected) return { fillClass: 'bg-text', color: 'background' };
  if (isToday) return { fillClass: 'bg-primary-soft', color: 'primaryText' };
  return { fillClass: 'bg-surface', color: isPast ? 'textMuted' : 'text' };
}

/** The `dayComponent` of react-native-calendars. MonthGrid builds `marking`. */
export function DayCell({ date, marking = {}, onPress, onLongPress }) {
  const { t } = useTranslation();
  const { eventCount = 0, isSelected = false, isPast } = marking;
  const { fillClass, color } = getAppearance(marking);
  const dotClass = isSelected ? 'bg-background' : 'bg-primary-text';
  return (
    <Touchable
      label={t('events.month.day', { day: formatLongDay(date.dateString), count: eventCount })}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      onLongPress={() => onLongPress(date)}
      className="w-full items-center justify-center"
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${fillClass}`}>
        <Text
          weight={isPast ? 'medium' : 'semibold'}
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatNumber(date.day)}
        </Text>
        <View className="absolute bottom-1 flex-row gap-0.5">
          {Array.from({ length: Math.min(eventCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
            <View key={dotIndex} className={`h-[5px] w-[5px] rounded-full ${dotClass}`} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}
