import { useState } from 'react';
import { View } from 'react-native';

import { buildRsvpRequest, isCurrentAnswer, needsConfirmation } from '@/lib/events/rsvp';
import { useRsvpMutation } from '@/lib/events/useRsvpMutation';
import { useIsOffline } from '@/lib/session/hooks';

import { CancelRsvpSheet } from './CancelRsvpSheet';
import { RsvpButton } from './RsvpButton';

const ANSWER_ACTIONS = ['decline', 'attend'];

/**
 * Both answers with the current one selected, or the one waitlist action. `onSaved` receives the
 * server's event.
 */
export function RsvpActions({ event, size = 'large', onSaved }) {
  const rsvp = useRsvpMutation(event, { onSaved });
  const isOffline = useIsOffline();
  const [unconfirmedAction, setUnconfirmedAction] = useState(null);
  const { permittedActions } = event;
  const actions = ANSWER_ACTIONS.includes(permittedActions[0]) ? ANSWER_ACTIONS : permittedActions;

  function requestAction(action) {
    // Offline, `mutate` explains that at once, instead of after a confirmation.
    if (needsConfirmation(event, action) && !isOffline) setUnconfirmedAction(action);
    else rsvp.mutate(buildRsvpRequest(action));
  }

  function getButtonProps(action) {
    if (isCurrentAnswer(event, action)) return { isSelected: true };
    return {
      isPending: rsvp.isPending && rsvp.variables.status === buildRsvpRequest(action).status,
      onPress: () => requestAction(action),
      ...(action === 'join_waitlist' && size === 'large' && { tone: 'primary' }),
    };
  }

  return (
    <View className="flex-row gap-2">
      {actions.map((action) => (
        <RsvpButton
          key={action}
          event={event}
          action={action}
          size={size}
          className="flex-1"
          {...getButtonProps(action)}
        />
      ))}
      <CancelRsvpSheet
        event={event}
        isOpen={unconfirmedAction !== null}
        onConfirm={() => rsvp.mutate(buildRsvpRequest(unconfirmedAction))}
        onClose={() => setUnconfirmedAction(null)}
      />
    </View>
  );
}
