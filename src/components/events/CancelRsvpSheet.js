import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { formatWaitlistPosition } from '@/lib/events/formatting';
import { isOverCapacity } from '@/lib/events/rsvp';

/** Asks before the member cancels a going or waitlisted RSVP. */
export function CancelRsvpSheet({ event, ...sheetProps }) {
  const { t } = useTranslation();
  const position = formatWaitlistPosition(event);
  const keyPrefix = `events.cancelRsvp.${position ? 'waitlisted' : 'going'}`;
  const context = isOverCapacity(event) ? 'overCapacity' : undefined;
  return (
    <ConfirmSheet
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, { position, context, count: event.waitlistCount })}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      cancelLabel={t(`${keyPrefix}.cancel`)}
      {...sheetProps}
    />
  );
}
