import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToCalendarButton } from '@/components/AddToCalendarButton';
import { RsvpActions } from '@/components/events/RsvpActions';
import { QueryScroll, Screen, ScreenHeader, Text } from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { omitFamilyReply } from '@/lib/events/family';
import { getEventState, isRsvpOpen } from '@/lib/events/rsvp';
import { formatOrdinal } from '@/lib/locale/text';
import { useNow } from '@/lib/time/useNow';

import { useEventQuery } from '../api';
import { COVER_SCROLL_DISTANCE, CoverHeaderBackdrop } from '../components/EventCover';
import { EventDetails } from '../components/EventDetails';
import { LinkedAction } from '../components/LinkedAction';

// How much further the page scrolls until the first line of the title is under the header.
const TITLE_SCROLL_DISTANCE = 60;

function RsvpFooter({ event }) {
  const { t } = useTranslation();
  const [action] = event.permittedActions;
  return (
    <>
      {(action === 'join_waitlist' || action === 'leave_waitlist') && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t(`events.hints.${action}`, { position: formatOrdinal(event.waitlistCount + 1) })}
        </Text>
      )}
      <RsvpActions event={event} />
    </>
  );
}

export function EventDetailScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useEventQuery(useLocalSearchParams().id);
  const [isPastCover, setIsPastCover] = useState(false);
  const [isPastTitle, setIsPastTitle] = useState(false);
  const event = getAvailableData(query);
  const ownEvent = event && omitFamilyReply(event);
  const state = event && getEventState(ownEvent, now);
  const isOpen = event !== undefined && isRsvpOpen(state);

  function handleScroll({ nativeEvent }) {
    const coverDistance = event?.coverImage ? COVER_SCROLL_DISTANCE : 0;
    setIsPastCover(nativeEvent.contentOffset.y > coverDistance);
    setIsPastTitle(nativeEvent.contentOffset.y > coverDistance + TITLE_SCROLL_DISTANCE);
  }

  return (
    <Screen
      query={query}
      header={
        <ScreenHeader compactTitle={isPastTitle && event?.title}>
          {isOpen && (
            <AddToCalendarButton
              {...event}
              {...getEventPeriod(event)}
              isAllDay={event.allDay !== null}
              notes={event.description}
            />
          )}
        </ScreenHeader>
      }
      headerBackdrop={event?.coverImage && <CoverHeaderBackdrop isOpaque={isPastCover} />}
      footer={isOpen && ownEvent.permittedActions.length > 0 && <RsvpFooter event={event} />}
    >
      <QueryScroll
        query={query}
        errorTitle={t('events.detailLoadFailed')}
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        {() => <EventDetails key={event.id} event={event} state={state} now={now} />}
      </QueryScroll>
      {event && <LinkedAction event={event} state={state} isRefreshing={query.isFetching} />}
    </Screen>
  );
}
