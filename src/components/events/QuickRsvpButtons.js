import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatActionLabel, formatSavedRsvp } from '@/lib/events/formatting';
import { buildRsvpRequest, CLEAR_RSVP_REQUEST } from '@/lib/events/rsvp';
import { useRsvpMutation } from '@/lib/events/useRsvpMutation';
import { showToast } from '@/lib/ui/toast';

import { IconButton } from '../ui';
import { RsvpButton } from './RsvpButton';

/** The permitted actions of an unanswered event, in little width. A toast offers Undo. */
export function QuickRsvpButtons({ event }) {
  const { t } = useTranslation();
  const rsvp = useRsvpMutation(event, { onSaved: offerUndo });
  const [mainAction] = event.permittedActions;

  function offerUndo(savedEvent) {
    if (savedEvent.rsvp === null) return;
    const action = { label: t('common.undo'), onPress: () => rsvp.mutate(CLEAR_RSVP_REQUEST) };
    showToast(formatSavedRsvp(savedEvent), { icon: 'check', action });
  }

  return (
    <View className="flex-row items-center gap-1.5">
      {event.permittedActions.includes('decline') && (
        <IconButton
          icon="x"
          tone="muted"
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
