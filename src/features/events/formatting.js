import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/text';

/** @param {import('./api').Event} event */
export function formatAvailability({ remainingCapacity, waitlistCount }) {
  if (remainingCapacity === null) return i18n.t('events.openToAll');
  if (remainingCapacity > 0) return i18n.t('events.placesLeft', { count: remainingCapacity });
  return joinDetails(
    i18n.t('events.full'),
    waitlistCount > 0 && i18n.t('events.waiting', { count: waitlistCount }),
  );
}
