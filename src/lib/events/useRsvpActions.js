import { useState } from 'react';

import { buildRsvpRequest, needsConfirmation } from './rsvp';
import { useRsvpMutation } from './useRsvpMutation';
import { useIsOffline } from '../session/hooks';

/** Performs the `permittedActions` of `event`. Pass `confirmationProps` to a CancelRsvpSheet. */
export function useRsvpActions(event, mutationOptions) {
  const rsvp = useRsvpMutation(event, mutationOptions);
  const isOffline = useIsOffline();
  const [unconfirmedAction, setUnconfirmedAction] = useState(null);
  return {
    requestAction(action) {
      // Offline, `mutate` explains that at once, instead of after a confirmation.
      if (needsConfirmation(event, action) && !isOffline) setUnconfirmedAction(action);
      else rsvp.mutate(buildRsvpRequest(action));
    },
    isActionPending: (action) =>
      rsvp.isPending && rsvp.variables.status === buildRsvpRequest(action).status,
    confirmationProps: {
      event,
      isOpen: unconfirmedAction !== null,
      onConfirm: () => rsvp.mutate(buildRsvpRequest(unconfirmedAction)),
      onClose: () => setUnconfirmedAction(null),
    },
  };
}
