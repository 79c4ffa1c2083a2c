import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Section, Text, Touchable } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { i18n } from '@/i18n';
import { capitalizeText, joinDetails } from '@/lib/locale/text';
import { formatShortDay } from '@/lib/time/dates';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { formatSlotTime, formatUnavailability } from '../formatting';
import {
  getWallClock,
  groupUpcomingSlots,
  insertClosedDays,
  isBookedByDay,
  isRepeatedTime,
  isSlotInRange,
} from '../slots';

function formatAvailability(slot, capacity) {
  if (slot.isClosed) return i18n.t('bookings.day.closed');
  if (slot.hasOwnBooking) return i18n.t('bookings.slots.own');
  if (slot.remainingCapacity === 0) {
    return i18n.t(capacity > 1 ? 'bookings.slots.full' : 'bookings.slots.taken');
  }
  return capacity > 1 ? i18n.t('bookings.slots.remaining', { count: slot.remainingCapacity }) : '';
}

function getSlotTone(slot, isSelected) {
  if (isSelected) return TONES.primary;
  if (slot.hasOwnBooking) return TONES.soft;
  return slot.isAvailable ? TONES.surface : TONES.inactive;
}

function SlotCaption(props) {
  // A slot grows with its text, so the badge's usual limit does not apply.
  return (
    <Text
      variant="badge"
      weight="semibold"
      maxFontSizeMultiplier={2}
      className="text-center"
      {...props}
    />
  );
}

function SlotOption({ slot, title, caption, isWide, isSelected, hasClash, onToggle }) {
  const { t } = useTranslation();
  const tone = getSlotTone(slot, isSelected);
  const isTaken = tone === TONES.inactive;
  return (
    <View className={`p-1 ${isWide ? 'w-1/2' : 'w-[33.3%]'}`}>
      <Touchable
        role="checkbox"
        label={[title, caption, hasClash && t('clashes.slot')].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        disabled={!slot.isAvailable}
        onPress={() => onToggle(slot)}
        className={`grow justify-center rounded-field ${tone.className}`}
      >
        <View className="min-h-[52px] items-center justify-center p-1">
          <Text
            weight={isTaken ? 'medium' : 'bold'}
            color={tone.color}
            className={`text-center ${isTaken ? 'line-through' : 'no-underline'}`}
          >
            {title}
          </Text>
          {caption !== '' && (
            <SlotCaption color={tone === TONES.surface ? 'textMuted' : tone.color}>
              {caption}
            </SlotCaption>
          )}
          {hasClash && (
            <SlotCaption color={isSelected ? tone.color : 'warning'}>
              {t('clashes.slot')}
            </SlotCaption>
          )}
        </View>
      </Touchable>
    </View>
  );
}

/** @param {{page: import('@/lib/api/schema').components['schemas']['SlotPage']}} props */
export function SlotGrid({ page, now, selectedRange, hasClash, onToggle }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const isByDay = isBookedByDay(page.resource);
  const groups = groupUpcomingSlots(page, now);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="moon"
        title={formatUnavailability(page, page.date)}
        message={t('bookings.slots.emptyMessage')}
      />
    );
  }
  return groups.map(({ key, items }, index) => (
    <Section
      key={key}
      title={t(`bookings.slots.period.${key}`)}
      detail={
        !isByDay &&
        (index === 0 || key === 'nextDay') &&
        formatShortDay(getWallClock(items[0].startsAt).day)
      }
    >
      <View className="-m-1 flex-row flex-wrap">
        {(isByDay ? insertClosedDays(items) : items).map((slot) => (
          <SlotOption
            key={slot.startsAt}
            slot={slot}
            title={
              isByDay
                ? capitalizeText(formatShortDay(getWallClock(slot.startsAt).day))
                : formatSlotTime(slot.startsAt)
            }
            caption={joinDetails(
              !isByDay &&
                isRepeatedTime(slot, page.results) &&
                t('bookings.slots.afterClockChange'),
              formatAvailability(slot, page.resource.capacity),
            )}
            isWide={hasLargeText || (isByDay && isNarrow)}
            isSelected={slot.isAvailable && isSlotInRange(slot, selectedRange)}
            hasClash={slot.isAvailable && hasClash(slot)}
            onToggle={onToggle}
          />
        ))}
      </View>
    </Section>
  ));
}
