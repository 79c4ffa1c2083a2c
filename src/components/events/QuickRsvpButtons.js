import { View } from 'react-native';

import { formatActionLabel } from '@/lib/events/formatting';
import { buildRsvpRequest } from '@/lib/events/rsvp';
import { useRsvpMutation } from '@/lib/events/useRsvpMutation';
import { useRsvpUndo } from '@/lib/events/useRsvpUndo';

import { IconButton } from '../ui';
import { RsvpButton } from './RsvpButton';

/** The permitted actions of an unanswered event, in little width. A toast offers Undo. */
export function QuickRsvpButtons({ event }) {
  const offerUndo = useRsvpUndo(event);
  const rsvp = useRsvpMutation(event, { onSaved: offerUndo });
  const [mainAction] = event.permittedActions;

  return (
    <View className="flex-row items-center gap-1.5">
      {event.permittedActions.includes('decline') && (
        <IconButton
          icon="x"
          tone="muted"
          requiresConnection
          label={formatActionLabel(event, 'decline')}
          onPress={() => rsvp.mutate(buildRsvpRequest('decline'))}
        />
      )}
      <RsvpButton
        event={event}
        action={mainAction}
        size="small"
        className="grow"
        isPending={rsvp.isPending}
        onPress={() => rsvp.mutate(buildRsvpRequest(mainAction))}
      />
    </View>
  );
}
