import { useTranslation } from 'react-i18next';

import { formatSavedRsvp } from './formatting';
import { CLEAR_RSVP_REQUEST } from './rsvp';
import { useRsvpMutation } from './useRsvpMutation';
import { showToast } from '../ui/toast';

/** Returns the `onSaved` of a first reply: a toast whose Undo makes `event` unanswered again. */
export function useRsvpUndo(event) {
  const { t } = useTranslation();
  const { mutate } = useRsvpMutation(event);
  return (savedEvent) => {
    const action = { label: t('common.undo'), onPress: () => mutate(CLEAR_RSVP_REQUEST) };
    showToast(formatSavedRsvp(savedEvent), { icon: 'check', action });
  };
}
