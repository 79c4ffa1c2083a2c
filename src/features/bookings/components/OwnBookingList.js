import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTile } from '@/components/DateTile';
import { ChipGroup, ListRow, QueryList, Screen } from '@/components/ui';
import { groupItems } from '@/lib/data/collections';
import { capitalizeText } from '@/lib/locale/text';
import { formatMonth } from '@/lib/time/dates';
import { formatPeriod } from '@/lib/time/periods';
import { useNow } from '@/lib/time/useNow';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { useBookingsQuery } from '../api';
import { getBookingState } from '../bookingState';
import { BookingStatePill } from './BookingStatePill';

const PERIODS = ['upcoming', 'past'];

function BookingRow({ booking, now }) {
  const state = getBookingState(booking, now);
  const isNarrow = useIsNarrow();
  const tileTone = state === 'confirmed' ? 'soft' : 'muted';
  const hasPill = state === 'cancelled' || state === 'inProgress';
  return (
    <ListRow
      leading={!isNarrow && <DateTile date={booking.startsAt} tone={tileTone} />}
      title={booking.resourceName}
      subtitle={capitalizeText(formatPeriod(booking, now))}
      status={hasPill && <BookingStatePill state={state} />}
      onPress={() => router.navigate(`/bookings/${booking.id}`)}
    />
  );
}

export function OwnBookingList({ header, onFindSlot }) {
  const { t } = useTranslation();
  const now = useNow();
  const [period, setPeriod] = useState('upcoming');
  const query = useBookingsQuery(period);
  const months = groupItems(query.data?.results ?? [], ({ startsAt }) => formatMonth(startsAt));
  return (
    <Screen query={query} header={header}>
      <QueryList
        query={query}
        header={
          <View className="pb-1.5">
            <ChipGroup
              label={t('bookings.mine.period')}
              options={PERIODS.map((value) => ({
                value,
                label: t(`bookings.mine.${value}.label`),
              }))}
              value={period}
              onChange={setPeriod}
            />
          </View>
        }
        sections={months.map((month) => ({ ...month, title: month.key }))}
        renderItem={(booking) => <BookingRow booking={booking} now={now} />}
        errorTitle={t('bookings.mine.loadFailed')}
        empty={{
          icon: 'clock',
          title: t(`bookings.mine.${period}.emptyTitle`),
          message: t(`bookings.mine.${period}.emptyMessage`),
          action: { label: t('bookings.mine.findSlot'), onPress: onFindSlot },
        }}
      />
    </Screen>
  );
}
