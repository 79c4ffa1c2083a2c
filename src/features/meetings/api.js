import { useQueryClient } from '@tanstack/react-query';

import { updatePagedItems } from '@/lib/api/pagination';
import { useDetailQuery, useListQuery } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getDetailKey, invalidateQueryKeys, queryKeys } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';
import { triggerLightHaptic } from '@/lib/ui/haptics';

/** @typedef {import('@/lib/api/schema').components['schemas']['MeetingDetailResponse']} Meeting */

const LIST_KEY = [...queryKeys.meetings, 'list'];

/** @param {'upcoming' | 'past'} period */
export function useMeetingsQuery(period) {
  return useListQuery([...LIST_KEY, period], '/meetings', { query: { period } });
}

/** Until the detail arrives, `data` can be the list's row, which has no `actionItems`. */
export function useMeetingQuery(id) {
  return useDetailQuery(queryKeys.meetings, '/meetings/{id}', id, { listKey: LIST_KEY });
}

/** `updateMeeting(meeting, variables)` returns the cached meeting after a successful request. */
function useMeetingMutation(meetingId, { mutationFn, updateMeeting }) {
  const queryClient = useQueryClient();
  return useApiMutation({
    // Mutations of one scope run in order, so that the last tap decides the reply.
    scope: { id: meetingId },
    mutationFn,
    onMutate: triggerLightHaptic,
    onSuccess(response, variables) {
      const updateItem = (item) => (item?.id === meetingId ? updateMeeting(item, variables) : item);
      queryClient.setQueryData(getDetailKey(queryKeys.meetings, meetingId), updateItem);
      updatePagedItems(queryClient, LIST_KEY, updateItem);
    },
    onSettled() {
      invalidateQueryKeys(queryClient, [queryKeys.meetings, queryKeys.agenda, queryKeys.home]);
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
    updateMeeting: (meeting) => ({ ...meeting, actionItems: meeting.actionItems?.map(markItem) }),
  });
}
