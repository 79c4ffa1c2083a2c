import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen } from '@/components/ui';
import { getEventState } from '@/lib/events/rsvp';
import { useEventClashFinder } from '@/lib/events/useEventClashFinder';
import { useTabScrollRef } from '@/lib/navigation/useTabScrollRef';
import { toDayKey } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { useEventsQuery } from '../api';
import { DayHeading } from '../components/DayHeading';
import { EventFilters } from '../components/EventFilters';
import { EventListSkeleton } from '../components/EventListSkeleton';
import { EventRow } from '../components/EventRow';
import { EventsHeader } from '../components/EventsHeader';
import { groupEventsByDay } from '../eventDays';
import { selectMemberLines, useMemberFilter } from '../useMemberFilter';

export function EventListScreen({ filter }) {
  const { t } = useTranslation();
  const now = useNow();
  const findClashes = useEventClashFinder(now, { shouldFetchMissing: false });
  const { selectedId } = useMemberFilter();
  const listRef = useTabScrollRef();
  const query = useEventsQuery(filter, selectedId);
  const results = query.data?.results;
  const events = useMemo(
    () => results && selectMemberLines(results, selectedId),
    [results, selectedId],
  );
  const todayKey = toDayKey(now);
  const sections = useMemo(() => groupEventsByDay(events ?? [], todayKey), [events, todayKey]);
  const suggestedFilter = filter === 'all' ? 'past' : 'all';

  return (
    <Screen isTab query={query} header={<EventsHeader view="list" month={now} />}>
      <EventFilters filter={filter} events={events} hasNextPage={query.hasNextPage} />
      <QueryList
        ref={listRef}
        key={`${filter}:${selectedId}`}
        query={query}
        sections={sections}
        layout="cards"
        renderHeading={(section) => <DayHeading dayKey={section.key} now={now} />}
        renderItem={(event) => (
          <EventRow event={event} state={getEventState(event, now)} clashes={findClashes(event)} />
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
