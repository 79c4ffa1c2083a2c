import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClashWarning } from '@/components/ClashWarning';
import { LinkedText } from '@/components/LinkedText';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { TenantTimeLabel } from '@/components/TenantTimeLabel';
import { Headline, RowGroup, Section } from '@/components/ui';
import { useClashFinder } from '@/lib/agenda/useClashFinder';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { getLocationName } from '@/lib/events/formatting';
import { isRsvpOpen } from '@/lib/events/rsvp';
import { formatPeriod } from '@/lib/time/periods';

import { DutyRow } from './DutyRow';
import { listEventClashes } from '../eventClashes';
import { EventCover } from './EventCover';
import { LocationRow } from './LocationRow';
import { SeriesRow } from './SeriesRow';
import { StatusCard } from './StatusCard';

export function EventDetails({ event, state, now }) {
  const { t } = useTranslation();
  const clashes = listEventClashes(event, now, useClashFinder());
  const isOpen = isRsvpOpen(state);
  const hasLocation = getLocationName(event) !== '';
  return (
    <>
      {event.coverImage && <EventCover image={event.coverImage} />}
      <Headline eyebrow={formatPeriod(getEventPeriod(event), now)} title={event.title} />
      {!event.allDay && <TenantTimeLabel period={event} />}
      {clashes.length > 0 && (
        <View className="px-1 pb-1">
          <ClashWarning clashes={clashes} />
        </View>
      )}
      <StatusCard event={event} state={state} now={now} />
      {(event.series || hasLocation) && (
        <RowGroup>
          {event.series && (
            <SeriesRow
              event={event}
              canReply={isOpen && event.permittedActions.length > 0}
              now={now}
            />
          )}
          {hasLocation && <LocationRow event={event} />}
        </RowGroup>
      )}
      {isOpen && <ReminderCard targetId={event.id} now={now} />}
      {event.duties?.length > 0 && state !== 'cancelled' && (
        <Section title={t('events.duties.title')}>
          <RowGroup>
            {event.duties.map((duty) => (
              <DutyRow key={duty.id} eventId={event.id} duty={duty} isOpen={isOpen} />
            ))}
          </RowGroup>
        </Section>
      )}
      {event.description !== '' && (
        <Section title={t('events.about')}>
          <LinkedText text={event.description} className="px-1" />
        </Section>
      )}
    </>
  );
}
