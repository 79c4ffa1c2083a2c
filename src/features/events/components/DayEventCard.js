import { View } from 'react-native';

import { EventPill } from '@/components/events/EventPill';
import { RsvpActions } from '@/components/events/RsvpActions';
import { Card, Text, Touchable } from '@/components/ui';
import { formatAvailability } from '@/lib/events/formatting';
import { getEventState, isRsvpOpen } from '@/lib/events/rsvp';
import { joinDetails } from '@/lib/locale/text';
import { useTenant } from '@/lib/session/hooks';
import { formatPeriodTimes } from '@/lib/time/periods';
import { formatTenantTime } from '@/lib/time/tenantTime';

import { DetailLine } from './DetailLine';

/** An event with all its RSVP buttons, below the month grid and in the day's sheet. */
export function DayEventCard({ event, now, onOpen }) {
  const { timeZone } = useTenant();
  const state = getEventState(event, now);
  const isOpen = isRsvpOpen(state);
  const availability = formatAvailability(event, state);
  return (
    <Card className="gap-3">
      <Touchable onPress={() => onOpen(event)} className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="rowTitle" className="shrink">
            {event.title}
          </Text>
          {(!isOpen || state === 'waitlisted') && <EventPill event={event} state={state} />}
        </View>
        <DetailLine text={joinDetails(formatPeriodTimes(event), event.site?.name, availability)} />
        <DetailLine text={formatTenantTime(event, timeZone)} />
      </Touchable>
      {isOpen && <RsvpActions event={event} size="small" />}
    </Card>
  );
}
