import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Card, Text, Touchable } from '@/components/ui';
import { formatTime } from '@/lib/dates';

import { formatAvailability } from '../formatting';
import { RsvpButton } from './RsvpButton';
import { hasRsvpPill, RsvpPill } from './RsvpPill';

export const EventRow = memo(function EventRow({ event }) {
  const [mainAction] = event.permittedActions;
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-2">
      <Touchable
        onPress={() => router.push(`/events/${event.id}`)}
        className="grow basis-44 flex-row gap-3"
      >
        <View className="min-w-12 gap-0.5">
          <Text variant="rowTitle" weight="bold">
            {formatTime(event.startsAt)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTime(event.endsAt)}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="rowTitle" className="pb-0.5">
            {event.title}
          </Text>
          {event.site && (
            <Text variant="caption" color="textMuted">
              {event.site.name}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {formatAvailability(event)}
          </Text>
        </View>
      </Touchable>
      {hasRsvpPill(event.rsvp) ? (
        <RsvpPill rsvp={event.rsvp} />
      ) : (
        // The key discards a pending state when the list recycles this row.
        mainAction && <RsvpButton key={event.id} event={event} action={mainAction} size="small" />
      )}
    </Card>
  );
});
