import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/api/errorMessages';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useNotificationPermission } from '@/lib/device/notificationPermission';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { buildItemPatches } from '@/lib/queries/patches';
import { useMembership, useSession } from '@/lib/session/hooks';
import { triggerLightHaptic } from '@/lib/ui/haptics';
import { showErrorToast, showToast } from '@/lib/ui/toast';

import { UNFILTERED_EVENT_KEYS } from './api';
import { useReminderSync } from './reminders/reminderSync';
import { buildRsvpRequest, hasActiveRsvp, predictEvent } from './rsvp';

/**
 * `mutate` takes `{status}`, or `{reminderOffsetMin}`, which leaves the server's status as it is.
 * `onSaved` receives the server's event.
 *
 * @param {import('./api').Event} event
 * @param {{onSaved?: (savedEvent: import('./api').Event) => void}} [options]
 */
export function useRsvpMutation(event, { onSaved } = {}) {
  const { t } = useTranslation();
  const { api, tenant } = useMembership();
  const { updates } = useSession();
  const queryClient = useQueryClient();
  const reminderSync = useReminderSync();
  const { offerPermission } = useNotificationPermission();
  const { id } = event;

  const mutation = useApiMutation({
    // A new key detaches a pending request when a recycled row passes another event.
    mutationKey: ['rsvp', id],
    // A scope sends quick successive changes in order.
    scope: { id },
    meta: { hasOwnErrorDisplay: true },
    mutationFn(body) {
      const sendRequest = body.status ? api.put : api.patch;
      return sendRequest('/events/{id}/rsvp', { params: { path: { id } }, body });
    },
    listPatches: (request, savedEvent) =>
      buildItemPatches('event', id, () => savedEvent ?? predictEvent(event, request)),
    onMutate: triggerLightHaptic,
    onSuccess(savedEvent) {
      updates.acknowledgeVersion(id, savedEvent.rsvpVersion);
      invalidateTarget(queryClient, 'event', id, { patchedKeys: UNFILTERED_EVENT_KEYS });
      reminderSync.applyRsvp(tenant.id, savedEvent);
      if (hasActiveRsvp(savedEvent)) offerPermission();
      onSaved?.(savedEvent);
    },
    onError(error) {
      invalidateTarget(queryClient, 'event', id);
      if (error.code === 'event_full') offerWaitlist(error);
      else showErrorToast(error);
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
