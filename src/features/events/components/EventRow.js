import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, Text, Touchable } from '@/components/ui';
import { formatShortDay, formatTime } from '@/lib/dates';
import { useTenant } from '@/lib/session/hooks';
import { formatTenantTime } from '@/lib/tenantTime';
import { showToast } from '@/lib/toast';

import { isMultiDay } from '../eventDays';
import { formatAvailability, formatWaitlistPosition } from '../formatting';
import { buildRsvpRequest } from '../rsvp';
import { useRsvpMutation } from '../useRsvpMutation';
import { DetailLine } from './DetailLine';
import { EventPill } from './EventPill';
import { RsvpButton } from './RsvpButton';

// With less room than this for the text, the button or pill wraps below it.
const MIN_SUMMARY_WIDTH = 176;

function OneTapRsvpButton({ event, action }) {
  const { t } = useTranslation();
  // The toast confirms the answer when a filter removes the answered row.
  const rsvp = useRsvpMutation(event, {
    onSaved(savedEvent) {
      const values = { title: savedEvent.title, position: formatWaitlistPosition(savedEvent) };
      showToast(t(`events.saved.${savedEvent.rsvp.status}`, values), { icon: 'check' });
    },
  });
  return (
    <RsvpButton
      event={event}
      action={action}
      size="small"
      isPending={rsvp.isPending}
      onPress={() => rsvp.mutate(buildRsvpRequest(action))}
    />
  );
}

/** Takes `state` instead of the current time, so that the clock renders only rows that change. */
export const EventRow = memo(function EventRow({ event, state }) {
  const { timeZone } = useTenant();
  const summaryStyle = { flexBasis: MIN_SUMMARY_WIDTH * useWindowDimensions().fontScale };
  const action = (state === 'open' || state === 'full') && event.permittedActions[0];
  const dayRange =
    isMultiDay(event) && `${formatShortDay(event.startsAt)} – ${formatShortDay(event.endsAt)}`;
  const color = state === 'cancelled' ? 'textMuted' : 'text';
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-2">
      <Touchable
        onPress={() => router.navigate(`/events/${event.id}`)}
        style={summaryStyle}
        className="shrink grow flex-row flex-wrap items-center justify-end gap-2"
      >
        <View style={summaryStyle} className="shrink grow flex-row gap-3">
          <View className="min-w-12 gap-0.5">
            <Text variant="rowTitle" weight="bold" color={color}>
              {formatTime(event.startsAt)}
            </Text>
            <DetailLine text={formatTime(event.endsAt)} />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle" color={color} className="pb-0.5">
              {event.title}
            </Text>
            <DetailLine text={dayRange} />
            <DetailLine text={formatTenantTime({ startsAt: event.startsAt }, timeZone)} />
            <DetailLine text={event.site?.name} />
            <DetailLine text={formatAvailability(event, state)} />
          </View>
        </View>
        <EventPill event={event} state={state} />
      </Touchable>
      {/* The key discards a pending state when the list recycles this row. */}
      {action && <OneTapRsvpButton key={event.id} event={event} action={action} />}
    </Card>
  );
});
