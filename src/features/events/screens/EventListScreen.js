import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen } from '@/components/ui';
import { useClashFinder } from '@/lib/agenda/useClashFinder';
import { getEventState } from '@/lib/events/rsvp';
import { useTabScrollRef } from '@/lib/navigation/useTabScrollRef';
import { toDayKey } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { useEventsQuery } from '../api';
import { DayHeading } from '../components/DayHeading';
import { EventFilters } from '../components/EventFilters';
import { EventListSkeleton } from '../components/EventListSkeleton';
import { EventRow } from '../components/EventRow';
import { EventsHeader } from '../components/EventsHeader';
import { listEventClashes } from '../eventClashes';
import { groupEventsByDay } from '../eventDays';

export function EventListScreen({ filter }) {
  const { t } = useTranslation();
  const now = useNow();
  const findClashes = useClashFinder();
  const listRef = useTabScrollRef();
  const query = useEventsQuery(filter);
  const events = query.data?.results;
  const todayKey = toDayKey(now);
  const sections = useMemo(() => groupEventsByDay(events ?? [], todayKey), [events, todayKey]);
  const suggestedFilter = filter === 'all' ? 'past' : 'all';

  return (
    <Screen isTab query={query} header={<EventsHeader view="list" month={now} />}>
      <EventFilters filter={filter} query={query} />
      <QueryList
        ref={listRef}
        key={filter}
        query={query}
        sections={sections}
        layout="cards"
        renderHeading={(section) => <DayHeading dayKey={section.key} now={now} />}
        renderItem={(event) => (
          <EventRow
            event={event}
            state={getEventState(event, now)}
            clashes={listEventClashes(event, now, findClashes)}
          />
        )}
        skeleton={<EventListSkeleton />}
        errorTitle={t('events.loadFailed')}
        empty={{
          icon: filter === 'unanswered' ? 'check' : 'calendar',
          title: t(`events.empty.${filter}.title`),
          message: t(`events.empty.${filter}.message`),
          action: {
            label: t(`events.showFilter.${suggestedFilter}`),
            onPress: () => router.setParams({ filter: suggestedFilter }),
          },
        }}
      />
    </Screen>
  );
}
