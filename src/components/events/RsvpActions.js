import { ButtonRow } from '@/components/ui';
import { isCurrentAnswer } from '@/lib/events/rsvp';
import { useRsvpActions } from '@/lib/events/useRsvpActions';

import { CancelRsvpSheet } from './CancelRsvpSheet';
import { RsvpButton } from './RsvpButton';

const ANSWER_ACTIONS = ['decline', 'attend'];

/**
 * Both answers with the current one selected, or the one waitlist action. `onSaved` receives the
 * server's event.
 */
export function RsvpActions({ event, size = 'large', onSaved }) {
  const { requestAction, isActionPending, confirmationProps } = useRsvpActions(event, { onSaved });
  const { permittedActions } = event;
  const actions = ANSWER_ACTIONS.includes(permittedActions[0]) ? ANSWER_ACTIONS : permittedActions;

  function getButtonProps(action) {
    if (isCurrentAnswer(event, action)) return { isSelected: true };
    return {
      isPending: isActionPending(action),
      onPress: () => requestAction(action),
      ...(action === 'join_waitlist' && size === 'large' && { tone: 'primary' }),
    };
  }

  return (
    <>
      <ButtonRow>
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
      </ButtonRow>
      <CancelRsvpSheet {...confirmationProps} />
    </>
  );
}
