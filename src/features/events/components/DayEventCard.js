import { View } from 'react-native';

import { ClashWarning } from '@/components/ClashWarning';
import { EventPill } from '@/components/events/EventPill';
import { FamilyReplies } from '@/components/events/FamilyReplies';
import { RsvpActions } from '@/components/events/RsvpActions';
import { AvatarStack, Card, Text, Touchable } from '@/components/ui';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { hasFamily, omitFamilyReply } from '@/lib/events/family';
import { formatAvailability, getLocationName } from '@/lib/events/formatting';
import { getEventState, isRsvpOpen } from '@/lib/events/rsvp';
import { useTenant } from '@/lib/session/hooks';
import { formatPeriodTimes } from '@/lib/time/periods';
import { formatTenantTime } from '@/lib/time/tenantTime';

import { DetailLine } from './DetailLine';
import { EventFacts } from './EventFacts';

/** An event with all its RSVP buttons, below the month grid and in the day's sheet. */
export function DayEventCard({ event, now, clashes, onOpen }) {
  const { timeZone } = useTenant();
  const ownEvent = omitFamilyReply(event);
  const state = getEventState(ownEvent, now);
  const isOpen = isRsvpOpen(state);
  const details = [
    formatPeriodTimes(getEventPeriod(event)),
    getLocationName(event),
    formatAvailability(event, state),
  ];
  return (
    <Card className="gap-3">
      <Touchable onPress={() => onOpen(event)} className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="rowTitle" className="grow basis-36">
            {event.title}
          </Text>
          {isOpen && state !== 'waitlisted' ? (
            <AvatarStack people={event.faces} size={26} />
          ) : (
            <EventPill event={ownEvent} state={state} />
          )}
        </View>
        <EventFacts details={details} series={event.series} />
        <DetailLine text={!event.allDay && formatTenantTime(event, timeZone)} />
        <DetailLine text={event.cancellationReason} />
        {!hasFamily(event) && <ClashWarning clashes={clashes} />}
      </Touchable>
      {isOpen && ownEvent.permittedActions.length > 0 && <RsvpActions event={event} size="small" />}
      <FamilyReplies event={event} state={state} clashes={clashes} isEditable />
    </Card>
  );
}
