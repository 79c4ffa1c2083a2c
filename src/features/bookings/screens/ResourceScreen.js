import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClashWarning } from '@/components/ClashWarning';
import {
  Headline,
  IconLabel,
  QueryPlaceholder,
  QueryScroll,
  Screen,
  ScreenHeader,
  SectionHeading,
  Text,
} from '@/components/ui';
import { useClashFinder } from '@/lib/agenda/useClashFinder';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { joinDetails } from '@/lib/locale/text';
import { useTenant } from '@/lib/session/hooks';
import { formatTenantTime } from '@/lib/time/tenantTime';
import { useNow } from '@/lib/time/useNow';

import { useSlotsQuery } from '../api';
import { BookButton } from '../components/BookButton';
import { DateStrip } from '../components/DateStrip';
import { SlotGridSkeleton } from '../components/Skeletons';
import { SlotGrid } from '../components/SlotGrid';
import { formatClockTime, formatSlotLength } from '../formatting';
import { getDayRange, isBookedByDay, isRangeBookable, listPageSlots, toggleSlot } from '../slots';

/** Shown only when the phone's clock differs from the tenant's during `slot`. */
function TenantZoneNote({ slot }) {
  const { t } = useTranslation();
  const { timeZone } = useTenant();
  if (!slot || !formatTenantTime(slot, timeZone)) return null;
  const label = t('bookings.slots.tenantZone', { timeZone: timeZone.replaceAll('_', ' ') });
  return <IconLabel icon="globe" label={label} />;
}

/** Shown only for a resource whose days do not start at midnight. */
function DayStartNote({ resource }) {
  const { t } = useTranslation();
  if (!isBookedByDay(resource) || resource.openFrom === '00:00') return null;
  const time = formatClockTime(resource.openFrom);
  return <IconLabel icon="clock" label={t('bookings.slots.dayStart', { time })} />;
}

export function ResourceScreen() {
  const { t } = useTranslation();
  const { id: resourceId, date: initialDay } = useLocalSearchParams();
  const now = useNow();
  // Undefined selects the first bookable day. Until another is picked, both queries are one.
  const [selectedDay, setSelectedDay] = useState(initialDay);
  const [draft, setDraft] = useState(null);
  const initialQuery = useSlotsQuery(resourceId, initialDay);
  const dayQuery = useSlotsQuery(resourceId, selectedDay);
  const page = getAvailableData(dayQuery);
  const slots = page ? listPageSlots(page) : [];
  const bookableDraft = isRangeBookable(draft, slots, now) ? draft : null;
  const findClashes = useClashFinder();
  const footer = page && (
    <>
      {bookableDraft && (
        <View aria-live="polite" className="items-center">
          <ClashWarning clashes={findClashes(bookableDraft)} />
        </View>
      )}
      <BookButton draft={bookableDraft} page={page} />
    </>
  );

  function handleToggle(slot) {
    const range = toggleSlot(bookableDraft, slot, slots);
    setDraft(range && { resourceId, ...range });
  }

  return (
    <Screen query={dayQuery} header={<ScreenHeader />} footer={footer}>
      <QueryScroll
        query={page ? dayQuery : initialQuery}
        errorTitle={t('bookings.slots.loadFailed')}
        skeleton={<SlotGridSkeleton hasHeadline />}
      >
        {({ resource, firstDate, lastDate }) => (
          <>
            <Headline
              eyebrow={joinDetails(t(`bookings.type.${resource.type}`), formatSlotLength(resource))}
              title={resource.name}
            />
            {resource.description !== '' && (
              <Text color="textMuted" className="px-1 pb-1">
                {resource.description}
              </Text>
            )}
            <View>
              {isBookedByDay(resource) && <SectionHeading title={t('bookings.slots.showFrom')} />}
              <DateStrip
                {...getDayRange([firstDate, lastDate, initialDay ?? firstDate])}
                selectedDay={selectedDay ?? firstDate}
                onSelect={(day) =>
                  setSelectedDay(day === initialQuery.data?.date ? initialDay : day)
                }
              />
            </View>
            <DayStartNote resource={resource} />
            <TenantZoneNote slot={page?.results[0]} />
            {page ? (
              <SlotGrid
                page={page}
                now={now}
                selectedRange={bookableDraft}
                hasClash={(slot) => findClashes({ resourceId, ...slot }).length > 0}
                onToggle={handleToggle}
              />
            ) : (
              <QueryPlaceholder
                query={dayQuery}
                errorTitle={t('bookings.slots.loadFailed')}
                skeleton={<SlotGridSkeleton />}
              />
            )}
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
