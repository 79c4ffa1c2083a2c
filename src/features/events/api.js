import { useQueryClient } from '@tanstack/react-query';
import { addMonths } from 'date-fns/addMonths';
import { useEffect } from 'react';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useNotificationPermission } from '@/lib/device/notificationPermission';
import { UNFILTERED_EVENT_KEYS } from '@/lib/events/useRsvpMutation';
import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { buildItemPatches, buildTypePatches } from '@/lib/queries/patches';
import { getDetailsKey, getListKey } from '@/lib/queries/queryKeys';
import { useReminderSync } from '@/lib/reminders/useReminderSync';
import { useApi, useSession } from '@/lib/session/hooks';
import { triggerLightHaptic } from '@/lib/ui/haptics';

/** With `membershipId`, only that family member's events. */
export function useEventsQuery(filter, membershipId) {
  return useListQuery(getListKey('event', filter, { membershipId }), '/events', {
    query: { filter, membershipId },
  });
}

/** Loads every event that overlaps the month beginning at `monthStart`. */
export function useMonthEventsQuery(monthStart, membershipId) {
  const parameters = {
    membershipId,
    endsAfter: monthStart.toISOString(),
    startsBefore: addMonths(monthStart, 1).toISOString(),
  };
  const query = useListQuery(getListKey('event', 'month', parameters), '/events/calendar', {
    query: parameters,
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

/** `duties` is undefined while the data is still the event's row from a list. */
export function useEventQuery(id) {
  return useDetailQuery('event', '/events/{id}', id, { startsFromList: true });
}

/** Loads the open dates of the series of `event`. */
export function useSeriesQuery({ id, series }) {
  return useListQuery(getListKey('event', 'series', series.id), '/events/{id}/series', {
    path: { id },
  });
}

export function useAttendeesQuery({ id, rsvpVersion }) {
  const query = useListQuery(['eventAttendees', id], '/events/{id}/attendees', { path: { id } });
  const { refetch } = query;
  // Another member's RSVP raises `rsvpVersion` in the cache and invalidates no query.
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [rsvpVersion, refetch]);
  return query;
}

/** `mutate` takes `{status, eventIds, membershipId?}`. `id` is any date of the series. */
export function useSeriesRsvpMutation(id) {
  const api = useApi();
  const { updates } = useSession();
  const queryClient = useQueryClient();
  const { syncReminders } = useReminderSync();
  const { offerPermission } = useNotificationPermission();
  return useApiMutation({
    scope: { id },
    mutationFn: (body) => api.put('/events/{id}/series/rsvp', { params: { path: { id } }, body }),
    listPatches(_, page) {
      if (!page) return [];
      const datesById = new Map(page.results.map((date) => [date.id, date]));
      return buildTypePatches('event', (event) => ({ ...event, ...datesById.get(event.id) }));
    },
    onMutate: triggerLightHaptic,
    onSuccess({ results }, { status }) {
      for (const date of results) updates.acknowledgeVersion(date.id, date.rsvpVersion);
      invalidateTarget(queryClient, 'event', null, { patchedKeys: UNFILTERED_EVENT_KEYS });
      syncReminders();
      if (status === 'going') offerPermission();
    },
  });
}

/** `mutate` takes one of the duty's `permittedActions`. `membershipId` names a dependant. */
export function useDutyMutation(eventId, dutyId, membershipId) {
  const api = useApi();
  const { updates } = useSession();
  const queryClient = useQueryClient();
  const { syncReminders } = useReminderSync();
  return useApiMutation({
    scope: { id: eventId },
    mutationFn(action) {
      const path = { id: dutyId };
      return action === 'claim'
        ? api.put('/duties/{id}/claim', { params: { path }, body: { membershipId } })
        : api.delete('/duties/{id}/claim', { params: { path, query: { membershipId } } });
    },
    listPatches: (_, savedEvent) =>
      savedEvent ? buildItemPatches('event', eventId, () => savedEvent) : [],
    onMutate: triggerLightHaptic,
    onSuccess(savedEvent) {
      updates.acknowledgeVersion(eventId, savedEvent.rsvpVersion);
      const patchedKeys = [getDetailsKey('event'), getListKey('event')];
      invalidateTarget(queryClient, 'event', eventId, { patchedKeys });
      syncReminders();
    },
    onError() {
      invalidateTarget(queryClient, 'event', eventId);
    },
  });
}
