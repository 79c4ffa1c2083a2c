import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../api/useApiMutation';
import { invalidateTarget } from '../queries/invalidation';
import { buildItemPatches } from '../queries/patches';
import { useReminderSync } from '../reminders/useReminderSync';
import { useApi } from '../session/hooks';
import { triggerLightHaptic } from '../ui/haptics';
import { showToast } from '../ui/toast';

/** `updateMeeting(meeting, variables)` returns the meeting as it is after the change. */
export function useMeetingMutation(meetingId, { mutationFn, updateMeeting, onSuccess }) {
  const queryClient = useQueryClient();
  return useApiMutation({
    // Mutations of one scope run in order, so that the last tap decides the reply.
    scope: { id: meetingId },
    mutationFn,
    listPatches: (variables) =>
      buildItemPatches('meeting', meetingId, (meeting) => updateMeeting(meeting, variables)),
    onMutate: triggerLightHaptic,
    onSuccess,
    onSettled() {
      invalidateTarget(queryClient, 'meeting', meetingId);
    },
  });
}

/** `mutate` takes 'confirmed', 'declined' or 'pending'. `onSaved` receives the server's meeting. */
export function useMeetingReplyMutation(id, { onSaved } = {}) {
  const api = useApi();
  const { syncReminders } = useReminderSync();
  return useMeetingMutation(id, {
    mutationFn: (status) =>
      api.put('/meetings/{id}/response', { params: { path: { id } }, body: { status } }),
    updateMeeting: (meeting, responseStatus) => ({ ...meeting, responseStatus }),
    onSuccess(savedMeeting) {
      syncReminders();
      onSaved?.(savedMeeting);
    },
  });
}

/** Returns the `onSaved` of a first reply: a toast whose Undo makes the meeting pending again. */
export function useMeetingReplyUndo(id) {
  const { t } = useTranslation();
  const { mutate } = useMeetingReplyMutation(id);
  return ({ title, responseStatus }) => {
    const action = { label: t('common.undo'), onPress: () => mutate('pending') };
    showToast(t(`meetings.saved.${responseStatus}`, { title }), { icon: 'check', action });
  };
}
