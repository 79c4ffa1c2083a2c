import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClashWarning } from '@/components/ClashWarning';
import { CoverImage } from '@/components/CoverImage';
import { EventPill } from '@/components/events/EventPill';
import { FamilyReplies } from '@/components/events/FamilyReplies';
import { QuickRsvpButtons } from '@/components/events/QuickRsvpButtons';
import { AvatarStack, Card, Text, Touchable } from '@/components/ui';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { hasFamily, omitFamilyReply } from '@/lib/events/family';
import { formatAvailability, getLocationName } from '@/lib/events/formatting';
import { isAwaitingAnswer, isRsvpOpen } from '@/lib/events/rsvp';
import { getLocaleSettings } from '@/lib/locale/locale';
import { useTenant } from '@/lib/session/hooks';
import { formatTime, formatTimeRange } from '@/lib/time/dates';
import { formatTenantTime } from '@/lib/time/tenantTime';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { formatLastDay } from '../formatting';
import { DetailLine } from './DetailLine';
import { EventFacts } from './EventFacts';

const COVER_STYLE = { width: '100%', aspectRatio: 3, borderRadius: 18 };

/** The start above the end, in a column that is equally wide in every row. */
function TimeColumn({ event: { startsAt, endsAt, allDay }, color }) {
  const { t } = useTranslation();
  const widthClass = getLocaleSettings().uses24hourClock ? 'min-w-12' : 'min-w-[70px]';
  return (
    <View className={`gap-0.5 ${widthClass}`}>
      <Text variant="rowTitle" weight="bold" color={color}>
        {allDay ? t('events.allDay.firstLine') : formatTime(startsAt)}
      </Text>
      <DetailLine text={allDay ? t('events.allDay.secondLine') : formatTime(endsAt)} />
    </View>
  );
}

function EventHeading({ event, availability, children }) {
  const { t } = useTranslation();
  const { timeZone } = useTenant();
  const hasLargeText = useHasLargeText();
  const { startsAt, endsAt, allDay } = event;
  const color = event.isCancelled ? 'textMuted' : 'text';
  return (
    <View className="flex-row gap-2.5">
      {!hasLargeText && <TimeColumn event={event} color={color} />}
      <View className="flex-1 gap-0.5">
        {hasLargeText && (
          <Text variant="caption" weight="bold" color={color}>
            {allDay ? t('dates.allDay') : formatTimeRange(startsAt, endsAt)}
          </Text>
        )}
        <Text variant="rowTitle" color={color}>
          {event.title}
        </Text>
        <EventFacts
          details={[formatLastDay(getEventPeriod(event)), getLocationName(event), availability]}
          series={event.series}
        />
        <DetailLine text={!allDay && formatTenantTime({ startsAt }, timeZone)} />
        {children}
      </View>
    </View>
  );
}

function Attendance({ event, state }) {
  const widthClass = useHasLargeText() ? 'min-w-full' : 'min-w-36';
  return (
    <View className={`min-h-11 flex-1 flex-row items-center gap-2 ${widthClass}`}>
      {!event.isCancelled && <AvatarStack people={event.faces} />}
      <View className="flex-1">
        <DetailLine text={formatAvailability(event, state) ?? event.cancellationReason} />
      </View>
    </View>
  );
}

/**
 * Takes `state` instead of the current time, so that the clock renders only rows that change.
 * The answer replaces the buttons at the same height, so that the rows below it stay in position.
 */
export const EventRow = memo(function EventRow({ event, state, clashes }) {
  const isNarrow = useIsNarrow();
  const ownEvent = omitFamilyReply(event);
  const hasButtons = isAwaitingAnswer(ownEvent, state);
  const hasFooter = !hasFamily(event) || !isRsvpOpen(state);
  // The dates of a series share one cover, which would repeat down the list.
  const hasCover = event.coverImage !== null && !event.series && !event.isCancelled;
  const footer = hasFooter && (
    <View className="mt-2 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Attendance event={event} state={state} />
      {hasButtons ? (
        <View className={isNarrow ? 'w-full' : ''}>
          {/* The key discards a pending state when the list recycles this row. */}
          <QuickRsvpButtons key={event.id} event={event} />
        </View>
      ) : (
        <EventPill event={ownEvent} state={state} />
      )}
    </View>
  );
  return (
    <Card>
      <Touchable onPress={() => router.navigate(`/events/${event.id}`)}>
        {hasCover && (
          <View className="-mx-2 -mt-2 mb-3">
            <CoverImage image={event.coverImage} style={COVER_STYLE} />
          </View>
        )}
        <EventHeading event={event} availability={!hasFooter && formatAvailability(event, state)}>
          {!hasFamily(event) && <ClashWarning clashes={clashes} />}
        </EventHeading>
        {!hasButtons && footer}
      </Touchable>
      {hasButtons && footer}
      <FamilyReplies event={event} state={state} clashes={clashes} className="mt-2" />
    </Card>
  );
});
