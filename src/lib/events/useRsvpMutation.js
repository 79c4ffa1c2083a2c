import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { findMemberEvent, getDependant, updateMemberEvent } from './family';
import { buildRsvpRequest, CLEAR_RSVP_REQUEST, hasActiveRsvp, predictEvent } from './rsvp';
import { getErrorMessage } from '../api/errorMessages';
import { useApiMutation } from '../api/useApiMutation';
import { useNotificationPermission } from '../device/notificationPermission';
import { invalidateTarget } from '../queries/invalidation';
import { buildItemPatches } from '../queries/patches';
import { getDetailsKey, getListKey } from '../queries/queryKeys';
import { useReminderSync } from '../reminders/useReminderSync';
import { useMembership, useSession } from '../session/hooks';
import { triggerLightHaptic } from '../ui/haptics';
import { showErrorToast, showToast } from '../ui/toast';

/** The queries that hold the same events whatever the member replies. */
export const UNFILTERED_EVENT_KEYS = [
  getDetailsKey('event'),
  getListKey('event', 'all'),
  getListKey('event', 'past'),
  getListKey('event', 'month'),
  getListKey('event', 'series'),
];

/** @param {import('../api/createApiClient').ApiClient} api */
function sendRsvpRequest(api, event, request) {
  const membershipId = getDependant(event)?.id;
  const params = { path: { id: event.id } };
  const body = { ...request, membershipId };
  if (body.status === CLEAR_RSVP_REQUEST.status) {
    return api.delete('/events/{id}/rsvp', { params: { ...params, query: { membershipId } } });
  }
  if (body.status) return api.put('/events/{id}/rsvp', { params, body });
  return api.patch('/events/{id}/rsvp', { params, body });
}

/**
 * `mutate` takes `{status}`, CLEAR_RSVP_REQUEST, or `{reminderOffsetMin}` or `{note}`, which leave
 * the server's status as it is. `onSaved` receives the server's event, for the same family member.
 *
 * @param {import('./family').MemberEvent} event
 * @param {{onSaved?: (savedEvent: import('./family').MemberEvent) => void}} [options]
 */
export function useRsvpMutation(event, { onSaved } = {}) {
  const { t } = useTranslation();
  const { api, tenant } = useMembership();
  const { updates } = useSession();
  const queryClient = useQueryClient();
  const reminderSync = useReminderSync();
  const { offerPermission } = useNotificationPermission();
  const { id, member } = event;

  const mutation = useApiMutation({
    // A new key detaches a pending request when a recycled row passes another event.
    mutationKey: ['rsvp', id, member?.id],
    // A scope sends quick successive changes in order.
    scope: { id },
    meta: { hasOwnErrorDisplay: true },
    mutationFn: (request) => updates.trackWrite(id, sendRsvpRequest(api, event, request)),
    listPatches: (request, savedEvent) =>
      buildItemPatches(
        'event',
        id,
        (cachedEvent) =>
          savedEvent ??
          updateMemberEvent(cachedEvent, member, (item) => predictEvent(item, request)),
      ),
    onMutate: triggerLightHaptic,
    onSuccess(savedEvent) {
      updates.acknowledgeVersion(id, savedEvent.rsvpVersion);
      invalidateTarget(queryClient, 'event', id, { patchedKeys: UNFILTERED_EVENT_KEYS });
      reminderSync.applyRsvp(tenant.id, savedEvent);
      const memberEvent = findMemberEvent(savedEvent, member) ?? savedEvent;
      if (hasActiveRsvp(memberEvent)) offerPermission();
      onSaved?.(memberEvent);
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
