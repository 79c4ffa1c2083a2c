import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { formatDate, formatLongDay, toDate, toDayKey } from '@/lib/time/dates';

// With its gap, at the default text size. A fixed width lets the list open at any day.
const ITEM_WIDTH = 60;
const LEADING_ITEM_COUNT = 2;
const CONTENT_STYLE = { paddingLeft: 16, paddingRight: 8 };

/** Returns an item per day, and one with the month's name before each first of a month. */
function listItems(firstDay, lastDay) {
  return eachDayOfInterval({ start: toDate(firstDay), end: toDate(lastDay) }).flatMap((date) => {
    const day = toDayKey(date);
    const dayItem = { key: day, day };
    return date.getDate() === 1 ? [{ key: `month:${day}`, day, isMonth: true }, dayItem] : dayItem;
  });
}

function MonthLabel({ day }) {
  return (
    <Text aria-hidden variant="label" color="primaryText" className="text-center">
      {formatDate(day, { month: 'short' })}
    </Text>
  );
}

function DayOption({ day, isSelected, onSelect }) {
  return (
    <Touchable
      role="radio"
      label={formatLongDay(day)}
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      className={`items-center rounded-field pb-2 pt-1.5 ${isSelected ? 'bg-text' : 'bg-surface'}`}
    >
      <Text variant="heading" color={isSelected ? 'background' : 'text'}>
        {toDate(day).getDate()}
      </Text>
      <Text variant="badge" color={isSelected ? 'background' : 'textMuted'} className="uppercase">
        {formatDate(day, { weekday: 'short' })}
      </Text>
    </Touchable>
  );
}

/** A row of days that scrolls to the screen's edges. Days are 'YYYY-MM-DD'. */
export function DateStrip({ firstDay, lastDay, selectedDay, onSelect }) {
  const { t } = useTranslation();
  const width = ITEM_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const items = useMemo(() => listItems(firstDay, lastDay), [firstDay, lastDay]);
  const [initialIndex] = useState(() => items.findIndex(({ key }) => key === selectedDay));
  return (
    <View role="radiogroup" aria-label={t('bookings.slots.day')} className="-mx-4">
      <FlatList
        horizontal
        data={items}
        extraData={selectedDay}
        getItemLayout={(_, index) => ({ length: width, offset: index * width, index })}
        initialScrollIndex={Math.max(initialIndex - LEADING_ITEM_COUNT, 0)}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item: { day, isMonth } }) => (
          <View className="justify-center pr-2" style={{ width }}>
            {isMonth ? (
              <MonthLabel day={day} />
            ) : (
              <DayOption day={day} isSelected={day === selectedDay} onSelect={onSelect} />
            )}
          </View>
        )}
      />
    </View>
  );
}
