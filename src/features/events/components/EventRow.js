import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { EventPill } from '@/components/events/EventPill';
import { Card, Text, Touchable } from '@/components/ui';
import { formatAvailability } from '@/lib/events/formatting';
import { useTenant } from '@/lib/session/hooks';
import { formatShortDay, formatTime } from '@/lib/time/dates';
import { isMultiDay } from '@/lib/time/periods';
import { formatTenantTime } from '@/lib/time/tenantTime';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { DetailLine } from './DetailLine';
import { OneTapRsvpButton } from './OneTapRsvpButton';

/** Takes `state` instead of the current time, so that the clock renders only rows that change. */
export const EventRow = memo(function EventRow({ event, state }) {
  const { timeZone } = useTenant();
  const isNarrow = useIsNarrow();
  const action = (state === 'open' || state === 'full') && event.permittedActions[0];
  const dayRange =
    isMultiDay(event) && `${formatShortDay(event.startsAt)} – ${formatShortDay(event.endsAt)}`;
  const color = state === 'cancelled' ? 'textMuted' : 'text';
  const pill = <EventPill event={event} state={state} />;
  return (
    <Card className={isNarrow ? 'flex-col items-stretch gap-3' : 'flex-row items-center gap-2'}>
      <Touchable
        onPress={() => router.navigate(`/events/${event.id}`)}
        className={`flex-row gap-3 ${isNarrow ? 'grow-0' : 'flex-1'}`}
      >
        <View className="min-w-12 gap-0.5">
          <Text variant="rowTitle" weight="bold" color={color}>
            {formatTime(event.startsAt)}
          </Text>
          <DetailLine text={formatTime(event.endsAt)} />
        </View>
        <View className="flex-1 gap-1.5 items-start">
          <View className="self-stretch">
            <Text variant="rowTitle" color={color} className="pb-0.5">
              {event.title}
            </Text>
            <DetailLine text={dayRange} />
            <DetailLine text={formatTenantTime({ startsAt: event.startsAt }, timeZone)} />
            <DetailLine text={event.site?.name} />
            <DetailLine text={formatAvailability(event, state)} />
          </View>
          {isNarrow && pill}
        </View>
        {!isNarrow && !action && <View className="justify-center">{pill}</View>}
      </Touchable>
      {/* The key discards a pending state when the list recycles this row. */}
      {action && <OneTapRsvpButton key={event.id} event={event} action={action} />}
    </Card>
  );
});
