import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Headline,
  IconLabel,
  QueryPlaceholder,
  QueryScroll,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { joinDetails } from '@/lib/locale/text';
import { useTenant } from '@/lib/session/hooks';
import { formatTenantTime } from '@/lib/time/tenantTime';
import { useNow } from '@/lib/time/useNow';

import { useSlotsQuery } from '../api';
import { BookButton } from '../components/BookButton';
import { DateStrip } from '../components/DateStrip';
import { SlotGrid, SlotGridSkeleton } from '../components/SlotGrid';
import { formatSlotLength } from '../formatting';
import { isRangeBookable, toggleSlot } from '../slots';

/** Shown only when the phone's clock differs from the tenant's during `slot`. */
function TenantZoneNote({ slot }) {
  const { t } = useTranslation();
  const { timeZone } = useTenant();
  if (!slot || !formatTenantTime(slot, timeZone)) return null;
  const label = t('bookings.slots.tenantZone', { timeZone: timeZone.replaceAll('_', ' ') });
  return <IconLabel icon="globe" label={label} />;
}

export function ResourceScreen() {
  const { t } = useTranslation();
  const { id: resourceId } = useLocalSearchParams();
  const now = useNow();
  // Undefined selects the first bookable day, so both queries share one request.
  const [laterDay, setLaterDay] = useState();
  const [draft, setDraft] = useState(null);
  const firstDayQuery = useSlotsQuery(resourceId);
  const dayQuery = useSlotsQuery(resourceId, laterDay);
  const page = getAvailableData(dayQuery);
  const bookableDraft = page && isRangeBookable(draft, page.results, now) ? draft : null;

  function handleToggle(slot) {
    const range = toggleSlot(bookableDraft, slot);
    setDraft(range && { resourceId, ...range });
  }

  return (
    <Screen
      query={dayQuery}
      header={<ScreenHeader />}
      footer={page && <BookButton draft={bookableDraft} slots={page.results} />}
    >
      <QueryScroll
        query={page ? dayQuery : firstDayQuery}
        errorTitle={t('bookings.slots.loadFailed')}
        skeleton={<SlotGridSkeleton hasHeadline />}
      >
        {({ resource, firstDate }) => (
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
            <DateStrip
              firstDay={firstDate}
              selectedDay={laterDay ?? firstDate}
              onSelect={(day) => setLaterDay(day === firstDayQuery.data?.date ? undefined : day)}
            />
            <TenantZoneNote slot={page?.results[0]} />
            {page ? (
              <SlotGrid
                page={page}
                now={now}
                selectedRange={bookableDraft}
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
