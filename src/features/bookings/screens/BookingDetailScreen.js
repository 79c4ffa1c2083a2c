import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AddToCalendarButton } from '@/components/AddToCalendarButton';
import { ConfirmButton } from '@/components/ConfirmButton';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { SiteCard } from '@/components/SiteCard';
import {
  Button,
  DetailSkeleton,
  Headline,
  QueryScroll,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { joinDetails } from '@/lib/locale/text';
import { useNow } from '@/lib/time/useNow';
import { showToast } from '@/lib/ui/toast';

import { useBookingQuery, useCancelBookingMutation } from '../api';
import { getBookingState } from '../bookingState';
import { BookingCard } from '../components/BookingCard';

function CancelButton({ booking }) {
  const { t } = useTranslation();
  const cancellation = useCancelBookingMutation();
  const onSuccess = () => showToast(t('bookings.detail.cancelled'), { icon: 'check' });
  return (
    <ConfirmButton
      label={t('bookings.detail.cancel')}
      confirmation={{
        title: t('bookings.detail.cancelTitle'),
        message: t('bookings.detail.cancelMessage', { name: booking.resourceName }),
        confirmLabel: t('bookings.detail.confirmCancel'),
        cancelLabel: t('bookings.detail.keep'),
      }}
      requiresConnection
      isPending={cancellation.isPending}
      onConfirm={() => cancellation.mutate(booking, { onSuccess })}
    />
  );
}

function MainAction({ booking, state }) {
  const { t } = useTranslation();
  if (booking.canCancel && state === 'confirmed') return <CancelButton booking={booking} />;
  if (booking.isResourceArchived) return null;
  return (
    <Button
      label={t('bookings.detail.bookAgain')}
      onPress={() => router.navigate(`/bookings/resources/${booking.resourceId}`)}
    />
  );
}

export function BookingDetailScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useBookingQuery(useLocalSearchParams().id);
  const booking = getAvailableData(query);
  const state = booking && getBookingState(booking, now);
  const header = (
    <ScreenHeader>
      {state === 'confirmed' && (
        <AddToCalendarButton
          title={booking.resourceName}
          startsAt={booking.startsAt}
          endsAt={booking.endsAt}
          site={booking.site}
          notes={booking.resourceDescription}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen
      query={query}
      header={header}
      footer={booking && <MainAction booking={booking} state={state} />}
    >
      <QueryScroll
        query={query}
        skeleton={<DetailSkeleton hasLeadCard />}
        errorTitle={t('bookings.detail.loadFailed')}
      >
        {({ resourceName, resourceType, resourceDescription, site }) => (
          <>
            <Headline
              eyebrow={joinDetails(
                t('bookings.detail.eyebrow'),
                t(`bookings.type.${resourceType}`),
              )}
              title={resourceName}
            />
            <BookingCard booking={booking} now={now} />
            {state === 'confirmed' && <ReminderCard targetId={booking.id} now={now} />}
            {site && <SiteCard site={site} />}
            {resourceDescription !== '' && (
              <Section title={t('bookings.detail.about')}>
                <Text className="px-1">{resourceDescription}</Text>
              </Section>
            )}
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
