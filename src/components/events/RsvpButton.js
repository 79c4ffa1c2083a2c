import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { formatActionLabel } from '@/lib/events/formatting';

const TONE_BY_ACTION = {
  attend: 'primary',
  join_waitlist: 'soft',
  decline: 'muted',
  leave_waitlist: 'muted',
};
const SELECTED_APPEARANCE = {
  attend: { icon: 'check', tone: 'primary' },
  decline: { icon: 'x', tone: 'inverse' },
};

/** With `isSelected`, the button shows `action` as the member's current answer. */
export function RsvpButton({ event, action, isSelected = false, ...buttonProps }) {
  const { t } = useTranslation();
  const label = t(`events.${isSelected ? 'answers' : 'actions'}.${action}`);
  const accessibilityLabel = isSelected
    ? t('events.answerFor', { action: label, title: event.title })
    : formatActionLabel(event, action);
  const appearance = isSelected
    ? SELECTED_APPEARANCE[action]
    : { tone: TONE_BY_ACTION[action], requiresConnection: true };
  return (
    <Button
      label={label}
      accessibilityLabel={accessibilityLabel}
      {...appearance}
      {...buttonProps}
    />
  );
}
