import { useTranslation } from 'react-i18next';

import { RsvpButton } from '@/components/events/RsvpButton';
import { formatWaitlistPosition } from '@/lib/events/formatting';
import { buildRsvpRequest } from '@/lib/events/rsvp';
import { useRsvpMutation } from '@/lib/events/useRsvpMutation';
import { showToast } from '@/lib/ui/toast';

export function OneTapRsvpButton({ event, action }) {
  const { t } = useTranslation();
  // The toast confirms the answer when a filter removes the answered row.
  const rsvp = useRsvpMutation(event, {
    onSaved(savedEvent) {
      const values = { title: savedEvent.title, position: formatWaitlistPosition(savedEvent) };
      showToast(t(`events.saved.${savedEvent.rsvp.status}`, values), { icon: 'check' });
    },
  });
  return (
    <RsvpButton
      event={event}
      action={action}
      size="small"
      isPending={rsvp.isPending}
      onPress={() => rsvp.mutate(buildRsvpRequest(action))}
    />
  );
}
