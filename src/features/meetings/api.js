import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { buildItemPatches } from '@/lib/queries/patches';
import { getListKey } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';
import { triggerLightHaptic } from '@/lib/ui/haptics';

/** @typedef {import('@/lib/api/schema').components['schemas']['MeetingDetailResponse']} Meeting */

/** @param {'upcoming' | 'past'} period */
export function useMeetingsQuery(period) {
  return useListQuery(getListKey('meeting', period), '/meetings', { query: { period } });
}

export function useMeetingQuery(id) {
  return useDetailQuery('meeting', '/meetings/{id}', id, { startsFromList: true });
}

/** `updateMeeting(meeting, variables)` returns the meeting as it is after the change. */
function useMeetingMutation(meetingId, { mutationFn, updateMeeting }) {
  const queryClient = useQueryClient();
  return useApiMutation({
    // Mutations of one scope run in order, so that the last tap decides the reply.
    scope: { id: meetingId },
    mutationFn,
    listPatches: (variables) =>
      buildItemPatches('meeting', meetingId, (meeting) => updateMeeting(meeting, variables)),
    onMutate: triggerLightHaptic,
    onSettled() {
      invalidateTarget(queryClient, 'meeting', meetingId);
    },
  });
}

/** `mutate` takes 'confirmed' or 'declined'. */
export function useMeetingReplyMutation(id) {
  const api = useApi();
  return useMeetingMutation(id, {
    mutationFn: (status) =>
      api.put('/meetings/{id}/response', { params: { path: { id } }, body: { status } }),
    updateMeeting: (meeting, responseStatus) => ({ ...meeting, responseStatus }),
  });
}

export function useAddToTasksMutation(meetingId, actionItemId) {
  const api = useApi();
  const markItem = (item) => (item.id === actionItemId ? { ...item, isInTasks: true } : item);
  return useMeetingMutation(meetingId, {
    mutationFn: () =>
      api.post('/action-items/{id}/task', { params: { path: { id: actionItemId } } }),
    updateMeeting: (meeting) => ({ ...meeting, actionItems: meeting.actionItems.map(markItem) }),
  });
}
