import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { BarTextLimit, IconButton, Text, Touchable } from '@/components/ui';
import { getLocaleSettings } from '@/lib/locale/locale';
import { capitalizeText } from '@/lib/locale/text';
import { formatDate, toDate, toDayKey } from '@/lib/time/dates';

import { DayCell } from './DayCell';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };
// The library's header ignores the phone's locale, but must stay mounted to handle swipes.
const HIDDEN_HEADER_STYLE = { display: 'none' };

function WeekdayLabels({ weekStart }) {
  return (
    <View aria-hidden className="flex-row pb-1">
      {Array.from({ length: 7 }, (_, dayIndex) => (
        <Text key={dayIndex} variant="caption" color="textMuted" className="flex-1 text-center">
          {formatDate(addDays(weekStart, dayIndex), { weekday: 'narrow' })}
        </Text>
      ))}
    </View>
  );
}

function MonthNavigation({ monthStart, now, onSelectMonth }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pb-1 pl-4">
      <Text variant="rowTitle" weight="bold" className="flex-1">
        {capitalizeText(formatDate(monthStart, { month: 'long' }))}
      </Text>
      {!isSameMonth(monthStart, now) && (
        <Touchable onPress={() => onSelectMonth(now)} className="justify-center px-2">
          <Text variant="caption" weight="bold" color="primaryText">
            {t('dates.today')}
          </Text>
        </Touchable>
      )}
      <IconButton
        isRepeatable
        icon="chevron-left"
        label={t('events.month.previous')}
        onPress={() => onSelectMonth(addMonths(monthStart, -1))}
      />
      <IconButton
        isRepeatable
        icon="chevron-right"
        label={t('events.month.next')}
        onPress={() => onSelectMonth(addMonths(monthStart, 1))}
      />
    </View>
  );
}

export function MonthGrid({
  monthStart,
  eventsByDay,
  selectedDayKey,
  now,
  onSelectMonth,
  onPressDay,
  onLongPressDay,
}) {
  const { weekStartsOn } = getLocaleSettings();
  const todayKey = toDayKey(now);
  const firstDayKey = toDayKey(monthStart);
  const markings = Object.entries(eventsByDay).map(([dayKey, events]) => [
    dayKey,
    {
      eventCount: events.length,
      isSelected: dayKey === selectedDayKey,
      isToday: dayKey === todayKey,
      isPast: dayKey < todayKey,
    },
  ]);
  return (
    <View className="mb-2 rounded-card bg-surface px-1 py-2">
      <BarTextLimit>
        <MonthNavigation monthStart={monthStart} now={now} onSelectMonth={onSelectMonth} />
        <WeekdayLabels weekStart={startOfWeek(monthStart, { weekStartsOn })} />
      </BarTextLimit>
      <Calendar
        // Calendar keeps its own month state; the key resets it to `monthStart`.
        key={firstDayKey}
        current={firstDayKey}
        firstDay={weekStartsOn}
        markedDates={Object.fromEntries(markings)}
        dayComponent={DayCell}
        hideExtraDays
        hideArrows
        enableSwipeMonths
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
        headerStyle={HIDDEN_HEADER_STYLE}
        onMonthChange={({ dateString }) => onSelectMonth(toDate(dateString))}
        onDayPress={({ dateString }) => onPressDay(dateString)}
        onDayLongPress={({ dateString }) => onLongPressDay(dateString)}
      />
    </View>
  );
}
