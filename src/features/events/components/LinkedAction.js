import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { CancelRsvpSheet } from '@/components/events/CancelRsvpSheet';
import { splitByMember } from '@/lib/events/family';
import { getLocationName } from '@/lib/events/formatting';
import { buildRsvpRequest, isRsvpOpen } from '@/lib/events/rsvp';
import { useRsvpMutation } from '@/lib/events/useRsvpMutation';
import { openDirections } from '@/lib/navigation/directions';
import { useMembership } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

/**
 * Performs `?action=directions` or `?action=decline` from a reminder's buttons. Any link can carry
 * the parameter, so declining always asks first. If several of a family are going, it only opens
 * the event, where each has a line.
 */
export function LinkedAction({ event, state, isRefreshing }) {
  const { action } = useLocalSearchParams();
  const navigation = useNavigation();
  const { linkOpener } = useServices();
  const goingEvents = splitByMember(event, useMembership().membershipId).filter(
    (memberEvent) => memberEvent.rsvp?.status === 'going',
  );
  const [goingEvent = event] = goingEvents;
  const rsvp = useRsvpMutation(goingEvent);
  const isConfirming = action === 'decline' && isRsvpOpen(state) && goingEvents.length === 1;
  const clearAction = () => navigation.setParams({ action: undefined });

  const finishAction = useEffectEvent(() => {
    if (action === 'directions' && getLocationName(event)) {
      openDirections(linkOpener, event.site ?? event);
    }
    clearAction();
  });
  // The cached site and RSVP may be out of date, so wait for the refresh.
  const isReady = Boolean(action) && !isConfirming && !isRefreshing;
  useEffect(() => {
    if (isReady) finishAction();
  }, [isReady]);

  return (
    <CancelRsvpSheet
      event={goingEvent}
      isOpen={isConfirming}
      onConfirm={() => rsvp.mutate(buildRsvpRequest('decline'))}
      onClose={clearAction}
    />
  );
}
