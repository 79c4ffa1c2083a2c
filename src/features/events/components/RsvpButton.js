import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { useRsvpMutation } from '../api';

const TONE_BY_ACTION = {
  attend: 'primary',
  join_waitlist: 'soft',
  decline: 'muted',
  leave_waitlist: 'muted',
};

export function RsvpButton({ event, action, ...buttonProps }) {
  const { t } = useTranslation();
  const rsvp = useRsvpMutation(event.id);
  const label = t(`events.actions.${action}`);
  return (
    <Button
      label={label}
      accessibilityLabel={t('events.actionFor', { action: label, title: event.title })}
      tone={TONE_BY_ACTION[action]}
      requiresConnection
      isPending={rsvp.isPending}
      onPress={() => rsvp.mutate(action)}
      {...buttonProps}
    />
  );
}
