import { View } from 'react-native';

import { Icon, IconLabel, Text } from '@/components/ui';
import { capitalizeText } from '@/lib/locale/text';
import { useTenant } from '@/lib/session/hooks';
import { formatDayDistance, formatLongDay } from '@/lib/time/dates';
import { formatPeriodTimes, isMultiDay } from '@/lib/time/periods';
import { formatTenantTime } from '@/lib/time/tenantTime';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { getBookingState } from '../bookingState';
import { RESOURCE_ICONS } from '../formatting';
import { BookingStatePill } from './BookingStatePill';

/** The state, time and day of `booking`. It is tinted until the booking ends or is cancelled. */
export function BookingCard({ booking, now }) {
  const tenantTime = formatTenantTime(booking, useTenant().timeZone);
  const isNarrow = useIsNarrow();
  const state = getBookingState(booking, now);
  const isActive = state === 'confirmed' || state === 'inProgress';
  return (
    <View className={`gap-1 rounded-lead p-[18px] ${isActive ? 'bg-primary-soft' : 'bg-surface'}`}>
      <View className="flex-row items-center gap-2 pb-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <BookingStatePill state={state} />
          {state !== 'cancelled' && (
            <Text variant="caption" weight="semibold" color="textMuted">
              {formatDayDistance(booking.startsAt, now)}
            </Text>
          )}
        </View>
        <Icon
          name={RESOURCE_ICONS[booking.resourceType]}
          size={24}
          color={isActive ? 'primaryText' : 'textMuted'}
        />
      </View>
      <Text
        variant={isNarrow && isMultiDay(booking) ? 'heading' : 'title'}
        color={isActive ? 'text' : 'textMuted'}
        className={state === 'cancelled' ? 'line-through' : 'no-underline'}
      >
        {capitalizeText(formatPeriodTimes(booking))}
      </Text>
      {!isMultiDay(booking) && (
        <Text color="textMuted">{capitalizeText(formatLongDay(booking.startsAt))}</Text>
      )}
      {tenantTime !== null && <IconLabel icon="globe" label={tenantTime} />}
    </View>
  );
}
