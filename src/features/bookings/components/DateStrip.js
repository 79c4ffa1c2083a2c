import { addDays } from 'date-fns/addDays';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { formatDate, formatLongDay, toDate, toDayKey } from '@/lib/time/dates';

const DAY_COUNT = 180;
const CONTENT_STYLE = { gap: 8, paddingHorizontal: 16 };

function DayOption({ day, isSelected, onSelect }) {
  return (
    <View className="flex-row items-center gap-2">
      {toDate(day).getDate() === 1 && (
        <Text aria-hidden variant="label" color="primaryText" className="px-1">
          {formatDate(day, { month: 'short' })}
        </Text>
      )}
      <Touchable
        role="radio"
        label={formatLongDay(day)}
        aria-checked={isSelected}
        onPress={() => onSelect(day)}
        className={`rounded-field ${isSelected ? 'bg-text' : 'bg-surface'}`}
      >
        <View className="min-w-[52px] items-center px-2 pb-2 pt-1.5">
          <Text variant="heading" color={isSelected ? 'background' : 'text'}>
            {toDate(day).getDate()}
          </Text>
          <Text
            variant="badge"
            color={isSelected ? 'background' : 'textMuted'}
            className="uppercase"
          >
            {formatDate(day, { weekday: 'short' })}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

/** A row of days that scrolls to the screen's edges. Days are 'YYYY-MM-DD'. */
export function DateStrip({ firstDay, selectedDay, onSelect }) {
  const { t } = useTranslation();
  const days = useMemo(
    () =>
      Array.from({ length: DAY_COUNT }, (_, index) => toDayKey(addDays(toDate(firstDay), index))),
    [firstDay],
  );
  return (
    <View role="radiogroup" aria-label={t('bookings.slots.day')} className="-mx-4">
      <FlatList
        horizontal
        data={days}
        extraData={selectedDay}
        keyExtractor={(day) => day}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item: day }) => (
          <DayOption day={day} isSelected={day === selectedDay} onSelect={onSelect} />
        )}
      />
    </View>
  );
}
