import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FooterNote } from '@/components/FooterNote';
import { Button } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatDate, formatShortDay } from '@/lib/time/dates';
import { showToast } from '@/lib/ui/toast';

import { useCreateBookingMutation } from '../api';
import { formatSlotTime } from '../formatting';
import {
  getWallClock,
  isBookedByDay,
  listPageSlots,
  listRangeSlots,
  MAX_BOOKING_DAY_COUNT,
} from '../slots';

function formatTimeLabel({ startsAt, endsAt }) {
  const weekday = formatDate(getWallClock(startsAt).day, { weekday: 'short' });
  const [startText, endText] = [startsAt, endsAt].map(formatSlotTime);
  if (startText === endText)
    return i18n.t('bookings.slots.book24Hours', { weekday, time: startText });
  return i18n.t('bookings.slots.book', { weekday, time: `${startText}–${endText}` });
}

function formatDaysLabel({ startsAt }, dayCount) {
  const day = formatShortDay(getWallClock(startsAt).day);
  return i18n.t('bookings.slots.bookDays', { day, count: dayCount });
}

function openBooking({ id, resourceName }) {
  showToast(i18n.t('bookings.slots.booked', { name: resourceName }), { icon: 'check' });
  router.replace(`/bookings/${id}`);
}

/** `draft` is the body of `POST /bookings` without its id, or null while no slot is selected. */
export function BookButton({ draft, page }) {
  const { t } = useTranslation();
  const creation = useCreateBookingMutation();
  // A live update for this very booking can clear `draft` before the response arrives.
  const range = creation.isPending ? creation.variables : draft;
  const isByDay = isBookedByDay(page.resource);
  if (!range) {
    const label = t(isByDay ? 'bookings.slots.chooseDay' : 'bookings.slots.choose');
    return <Button label={label} isDisabled />;
  }
  const slots = listPageSlots(page);
  const slotCount = listRangeSlots(range, slots).length;
  const isTooLong = isByDay && slotCount > MAX_BOOKING_DAY_COUNT;
  const canExtend = slots.some(
    (slot) =>
      slot.isAvailable && (slot.startsAt === range.endsAt || slot.endsAt === range.startsAt),
  );
  return (
    <>
      {slotCount === 1 && canExtend && (
        <FooterNote>
          {t(isByDay ? 'bookings.slots.extendDaysHint' : 'bookings.slots.extendHint')}
        </FooterNote>
      )}
      {isTooLong && (
        <FooterNote role="alert" color="danger">
          {t('bookings.slots.tooLong', { dayCount: MAX_BOOKING_DAY_COUNT })}
        </FooterNote>
      )}
      <Button
        label={isByDay ? formatDaysLabel(range, slotCount) : formatTimeLabel(range)}
        isDisabled={isTooLong}
        requiresConnection
        isPending={creation.isPending}
        onPress={() =>
          creation.mutate({ ...draft, id: creation.getClientId(draft) }, { onSuccess: openBooking })
        }
      />
    </>
  );
}
