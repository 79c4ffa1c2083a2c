import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AddToCalendarButton } from '@/components/AddToCalendarButton';
import { RsvpActions } from '@/components/events/RsvpActions';
import { SiteCard } from '@/components/SiteCard';
import { TenantTimeLabel } from '@/components/TenantTimeLabel';
import { Headline, QueryScroll, Screen, ScreenHeader, Section, Text } from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { getEventState, isRsvpOpen } from '@/lib/events/rsvp';
import { formatOrdinal } from '@/lib/locale/text';
import { formatPeriod } from '@/lib/time/periods';
import { useNow } from '@/lib/time/useNow';

import { useEventQuery } from '../api';
import { LinkedAction } from '../components/LinkedAction';
import { StatusCard } from '../components/StatusCard';
import { ReminderCard } from '../reminders/ReminderCard';

function EventDetails({ event, state, now }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline eyebrow={formatPeriod(event, now)} title={event.title} />
      <TenantTimeLabel period={event} />
      <StatusCard event={event} state={state} />
      {(state === 'going' || state === 'waitlisted') && <ReminderCard event={event} now={now} />}
      {event.description !== '' && (
        <Section title={t('events.about')}>
          <Text selectable className="px-1">
            {event.description}
          </Text>
        </Section>
      )}
      {event.site && (
        <Section title={t('events.where')}>
          <SiteCard site={event.site} />
        </Section>
      )}
    </>
  );
}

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
  const event = getAvailableData(query);
  const state = event && getEventState(event, now);
  const isOpen = event !== undefined && isRsvpOpen(state);

  return (
    <Screen
      query={query}
      header={
        <ScreenHeader>
          {isOpen && <AddToCalendarButton {...event} notes={event.description} />}
        </ScreenHeader>
      }
      footer={isOpen && <RsvpFooter event={event} />}
    >
      <QueryScroll query={query} errorTitle={t('events.detailLoadFailed')}>
        {() => <EventDetails event={event} state={state} now={now} />}
      </QueryScroll>
      {event && <LinkedAction event={event} state={state} isRefreshing={query.isFetching} />}
    </Screen>
  );
}
