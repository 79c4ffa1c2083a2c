import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { getDependantOptions } from '@/lib/events/family';
import { formatWaitlistPosition } from '@/lib/events/formatting';
import { isOverCapacity } from '@/lib/events/rsvp';

/** Asks before the member cancels a going or waitlisted RSVP. */
export function CancelRsvpSheet({ event, ...sheetProps }) {
  const { t } = useTranslation();
  const position = formatWaitlistPosition(event);
  const status = position ? 'waitlisted' : 'going';
  const messageKey = !position && isOverCapacity(event) ? 'overCapacityMessage' : 'message';
  const options = getDependantOptions(event);
  return (
    <ConfirmSheet
      title={t(`events.cancelRsvp.${status}.title`, options)}
      message={t(`events.cancelRsvp.${status}.${messageKey}`, {
        ...options,
        position,
        count: event.waitlistCount,
      })}
      confirmLabel={t(`events.cancelRsvp.${status}.confirm`, options)}
      cancelLabel={t(`events.cancelRsvp.${status}.cancel`, options)}
      {...sheetProps}
    />
  );
}
