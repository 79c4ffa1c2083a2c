import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, QueryList, Screen, Sheet, Text } from '@/components/ui';
import { useEventClashFinder } from '@/lib/events/useEventClashFinder';
import { capitalizeText } from '@/lib/locale/text';
import { useTabScrollRef } from '@/lib/navigation/useTabScrollRef';
import { formatLongDay, toDayKey } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';
import { triggerLightHaptic } from '@/lib/ui/haptics';

import { useMonthEventsQuery } from '../api';
import { DayEventCard } from '../components/DayEventCard';
import { DayHeading } from '../components/DayHeading';
import { EventListSkeleton } from '../components/EventListSkeleton';
import { EventsHeader } from '../components/EventsHeader';
import { MemberChips } from '../components/MemberChips';
import { MonthGrid } from '../components/MonthGrid';
import { mapMonthDaysToEvents } from '../eventDays';
import { selectMemberLines, useMemberFilter } from '../useMemberFilter';

function EmptyDayCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <Text color="textMuted" className="py-2 text-center">
        {t('events.month.emptyDay')}
      </Text>
    </Card>
  );
}

export function EventMonthScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const findClashes = useEventClashFinder(now);
  const { selectedId } = useMemberFilter();
  const listRef = useTabScrollRef();
  const [monthStart, setMonthStart] = useState(() => startOfMonth(now));
  const [dayKey, setDayKey] = useState(() => toDayKey(now));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useMonthEventsQuery(monthStart, selectedId);
  const results = query.data?.results;
  const events = useMemo(
    () => results && selectMemberLines(results, selectedId),
    [results, selectedId],
  );
  const eventsByDay = useMemo(
    () => mapMonthDaysToEvents(events ?? [], monthStart),
    [events, monthStart],
  );
  const dayEvents = eventsByDay[dayKey];

  function selectMonth(month) {
    setMonthStart(startOfMonth(month));
    setDayKey(toDayKey(isSameMonth(month, now) ? now : startOfMonth(month)));
  }

  function openDaySheet(pressedDayKey) {
    triggerLightHaptic();
    setDayKey(pressedDayKey);
    setIsSheetOpen(true);
  }

  function openEvent(event) {
    setIsSheetOpen(false);
    router.navigate(`/events/${event.id}`);
  }

  const renderEvent = (event) => (
    <DayEventCard
      key={event.id}
      event={event}
      now={now}
      clashes={findClashes(event)}
      onOpen={openEvent}
    />
  );

  return (
    <Screen isTab query={query} header={<EventsHeader view="month" month={monthStart} />}>
      <MemberChips />
      <QueryList
        ref={listRef}
        query={query}
        sections={[{ key: dayKey, items: dayEvents }]}
        layout="cards"
        renderItem={renderEvent}
        skeleton={<EventListSkeleton />}
        errorTitle={t('events.loadFailed')}
        header={
          <>
            <MonthGrid
              monthStart={monthStart}
              eventsByDay={eventsByDay}
              selectedDayKey={dayKey}
              now={now}
              onSelectMonth={selectMonth}
              onPressDay={setDayKey}
              onLongPressDay={openDaySheet}
            />
            {events && <DayHeading dayKey={dayKey} now={now} />}
          </>
        }
        footer={dayEvents.length === 0 && <EmptyDayCard />}
      />
      <Sheet
        isOpen={isSheetOpen && events !== undefined}
        title={capitalizeText(formatLongDay(dayKey))}
        onClose={() => setIsSheetOpen(false)}
      >
        {dayEvents.length === 0 ? <EmptyDayCard /> : dayEvents.map(renderEvent)}
      </Sheet>
    </Screen>
  );
}
