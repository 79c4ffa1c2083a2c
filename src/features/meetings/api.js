import { useMeetingMutation } from '@/lib/meetings/mutations';
import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { getListKey } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['MeetingDetailResponse']} Meeting */

/** @param {'upcoming' | 'past'} period */
export function useMeetingsQuery(period) {
  return useListQuery(getListKey('meeting', period), '/meetings', { query: { period } });
}

export function useMeetingQuery(id) {
  return useDetailQuery('meeting', '/meetings/{id}', id, { startsFromList: true });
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
