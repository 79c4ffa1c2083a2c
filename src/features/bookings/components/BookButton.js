import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatDate } from '@/lib/time/dates';
import { showToast } from '@/lib/ui/toast';

import { useCreateBookingMutation } from '../api';
import { formatClockTime } from '../formatting';
import { getWallClock } from '../slots';

function formatLabel({ startsAt, endsAt }) {
  const weekday = formatDate(getWallClock(startsAt).day, { weekday: 'short' });
  const startText = formatClockTime(getWallClock(startsAt).time);
  const endText = formatClockTime(getWallClock(endsAt).time);
  if (startText === endText) return i18n.t('bookings.slots.bookDay', { weekday, time: startText });
  return i18n.t('bookings.slots.book', { weekday, time: `${startText}–${endText}` });
}

function openBooking({ id, resourceName }) {
  showToast(i18n.t('bookings.slots.booked', { name: resourceName }), { icon: 'check' });
  router.replace(`/bookings/${id}`);
}

/** `draft` is the body of `POST /bookings` without its id, or null while no slot is selected. */
export function BookButton({ draft, slots }) {
  const { t } = useTranslation();
  const creation = useCreateBookingMutation();
  // A live update for this very booking can clear `draft` before the response arrives.
  const range = creation.isPending ? creation.variables : draft;
  if (!range) return <Button label={t('bookings.slots.choose')} isDisabled />;
  const canExtend = slots.some(
    (slot) =>
      slot.isAvailable && (slot.startsAt === range.endsAt || slot.endsAt === range.startsAt),
  );
  return (
    <>
      {canExtend && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('bookings.slots.extendHint')}
        </Text>
      )}
      <Button
        label={formatLabel(range)}
        requiresConnection
        isPending={creation.isPending}
        onPress={() =>
          creation.mutate({ ...draft, id: creation.getClientId(draft) }, { onSuccess: openBooking })
        }
      />
    </>
  );
}
