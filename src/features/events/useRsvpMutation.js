import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/api/errorMessages';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useNotificationPermission } from '@/lib/device/notificationPermission';
import { invalidateQueryKeys, queryKeys } from '@/lib/queries/queryKeys';
import { useMembership } from '@/lib/session/hooks';
import { triggerLightHaptic } from '@/lib/ui/haptics';
import { showErrorToast, showToast } from '@/lib/ui/toast';

import { setCachedEvent } from './api';
import { useReminderSync } from './reminders/reminderSync';
import { buildRsvpRequest, hasActiveRsvp, predictEvent } from './rsvp';

const AFFECTED_KEYS = [queryKeys.events, queryKeys.agenda, queryKeys.home];

/** A refetch that began before the change would overwrite it. A first load must finish. */
function cancelRefetches(queryClient) {
  return queryClient.cancelQueries({
    queryKey: queryKeys.events,
    predicate: (query) => query.state.data !== undefined,
  });
}

/** `mutate` takes `{status, reminderOffsetMin?}`. `onSaved` receives the server's event. */
export function useRsvpMutation(event, { onSaved } = {}) {
  const { t } = useTranslation();
  const { api, tenant } = useMembership();
  const queryClient = useQueryClient();
  const reminderSync = useReminderSync();
  const { offerPermission } = useNotificationPermission();
  const mutationKey = ['rsvp', event.id];
  const isLatestRequest = () => queryClient.isMutating({ mutationKey }) === 1;

  const mutation = useApiMutation({
    mutationKey,
    // A scope sends quick successive changes in order.
    scope: { id: event.id },
    meta: { hasOwnErrorDisplay: true },
    mutationFn: (body) =>
      api.put('/events/{id}/rsvp', { params: { path: { id: event.id } }, body }),
    async onMutate(request) {
      triggerLightHaptic();
      const predictedEvent = predictEvent(event, request);
      if (!predictedEvent) return null;
      await cancelRefetches(queryClient);
      setCachedEvent(queryClient, predictedEvent);
      return event;
    },
    onSuccess(savedEvent) {
      if (isLatestRequest()) setCachedEvent(queryClient, savedEvent);
      reminderSync.applyRsvp(tenant.id, savedEvent);
      if (hasActiveRsvp(savedEvent)) offerPermission();
      onSaved?.(savedEvent);
    },
    onError(error, request, previousEvent) {
      if (previousEvent) setCachedEvent(queryClient, previousEvent);
      if (error.code === 'event_full') offerWaitlist(error);
      else showErrorToast(error);
    },
    onSettled() {
      if (isLatestRequest()) invalidateQueryKeys(queryClient, AFFECTED_KEYS);
    },
  });

  function offerWaitlist(error) {
    const action = {
      label: t('events.actions.join_waitlist'),
      onPress: () => mutation.mutate(buildRsvpRequest('join_waitlist')),
    };
    showToast(getErrorMessage(error), { icon: 'users', action });
  }

  return mutation;
}
