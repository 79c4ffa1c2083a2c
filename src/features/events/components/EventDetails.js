import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClashWarning } from '@/components/ClashWarning';
import { FamilyReplies } from '@/components/events/FamilyReplies';
import { LinkedText } from '@/components/LinkedText';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { TenantTimeLabel } from '@/components/TenantTimeLabel';
import { Headline, RowGroup, Section } from '@/components/ui';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { hasFamily, omitFamilyReply, splitByMember } from '@/lib/events/family';
import { getLocationName } from '@/lib/events/formatting';
import { getEventState, isAnswered, isRsvpOpen } from '@/lib/events/rsvp';
import { useEventClashFinder } from '@/lib/events/useEventClashFinder';
import { useMembership } from '@/lib/session/hooks';
import { formatPeriod } from '@/lib/time/periods';

import { DutyRow } from './DutyRow';
import { EventCover } from './EventCover';
import { LocationRow } from './LocationRow';
import { NoteRow } from './NoteRow';
import { SeriesRow } from './SeriesRow';
import { StatusCard } from './StatusCard';

export function EventDetails({ event, state, now }) {
  const { t } = useTranslation();
  const findClashes = useEventClashFinder(now);
  const clashes = findClashes(event);
  const memberEvents = splitByMember(event, useMembership().membershipId);
  const familyAnswers = memberEvents.filter(
    (memberEvent) => memberEvent.member && isAnswered(getEventState(memberEvent, now)),
  );
  const isOpen = isRsvpOpen(state);
  const hasLocation = getLocationName(event) !== '';
  return (
    <>
      {event.coverImage && <EventCover image={event.coverImage} />}
      <Headline eyebrow={formatPeriod(getEventPeriod(event), now)} title={event.title} />
      {!event.allDay && <TenantTimeLabel period={event} />}
      {clashes.length > 0 && !hasFamily(event) && (
        <View className="px-1 pb-1">
          <ClashWarning clashes={clashes} />
        </View>
      )}
      <FamilyReplies
        event={event}
        state={state}
        clashes={clashes}
        isEditable
        className="rounded-card bg-surface px-4 py-3"
      />
      <StatusCard event={omitFamilyReply(event)} state={state} now={now} />
      {(event.series || hasLocation) && (
        <RowGroup>
          {event.series && (
            <SeriesRow
              event={event}
              canReply={
                isOpen && memberEvents.some(({ permittedActions }) => permittedActions.length > 0)
              }
              now={now}
            />
          )}
          {hasLocation && <LocationRow event={event} />}
        </RowGroup>
      )}
      {isOpen && <ReminderCard targetId={event.id} now={now} />}
      {familyAnswers.length > 0 && (
        <RowGroup>
          {familyAnswers.map((memberEvent) => (
            <NoteRow key={memberEvent.member.id} event={memberEvent} />
          ))}
        </RowGroup>
      )}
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
