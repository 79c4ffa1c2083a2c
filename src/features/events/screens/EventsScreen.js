import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen, ScreenHeader } from '@/components/ui';
import { groupItems } from '@/lib/collections';
import { formatMonth, toDayKey } from '@/lib/dates';
import { useNow } from '@/lib/useNow';

import { useEventsQuery } from '../api';
import { DayHeading } from '../components/DayHeading';
import { EventRow } from '../components/EventRow';

export function EventsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useEventsQuery();
  const events = query.data?.results;
  const sections = useMemo(
    () => groupItems(events ?? [], (event) => toDayKey(event.startsAt)),
    [events],
  );

  return (
    <Screen
      isTab
      query={query}
      header={
        <ScreenHeader hasBack={false} eyebrow={formatMonth(now)} title={t('modules.events')} />
      }
    >
      <QueryList
        query={query}
        sections={sections}
        layout="cards"
        renderHeading={(section) => <DayHeading dayKey={section.key} now={now} />}
        renderItem={(event) => <EventRow event={event} />}
        errorTitle={t('events.loadFailed')}
        empty={{
          icon: 'calendar',
          title: t('events.empty.title'),
          message: t('events.empty.message'),
        }}
      />
    </Screen>
  );
}
