import { useQueryClient } from '@tanstack/react-query';

import { useDetailQuery, useListQuery } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getDetailKey, invalidateQueryKeys, queryKeys } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['ChallengeDetailResponse']} Challenge */

const LIST_KEY = [...queryKeys.challenges, 'list'];
const LEADERBOARDS_KEY = [...queryKeys.challenges, 'leaderboard'];
export const HEALTH_DATA_KEY = [...queryKeys.challenges, 'healthData'];

export function getUtcOffsetMin() {
  return -new Date().getTimezoneOffset();
}

export function useChallengesQuery() {
  return useListQuery(LIST_KEY, '/challenges');
}

export function useChallengeQuery(id, options) {
  return useDetailQuery(queryKeys.challenges, '/challenges/{id}', id, options);
}

export function useLeaderboardQuery(id) {
  return useListQuery([...LEADERBOARDS_KEY, id], '/challenges/{id}/leaderboard', { path: { id } });
}

/** Returns a function that sends one change to challenge `id` and caches the returned detail. */
export function useSendChange(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return async function sendChange(method, path, { day, body } = {}) {
    try {
      /** @type {Challenge} */
      const challenge = await api[method](path, { params: { path: { id, day } }, body });
      const queryKey = getDetailKey(queryKeys.challenges, id);
      // Returning from the permission dialog starts a refetch whose result can be older than this.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, challenge);
      invalidateQueryKeys(queryClient, [LIST_KEY, LEADERBOARDS_KEY, HEALTH_DATA_KEY]);
    } catch (error) {
      // A refusal means that the cached dates, entries or permitted actions are out of date.
      invalidateQueryKeys(queryClient, [queryKeys.challenges]);
      throw error;
    }
  };
}

/** `mutate` takes 'join' or 'leave'. */
export function useParticipationMutation(id) {
  const sendChange = useSendChange(id);
  return useApiMutation({
    mutationFn: (action) =>
      sendChange(action === 'join' ? 'put' : 'delete', '/challenges/{id}/participation'),
  });
}

export function useSaveEntryMutation(id) {
  const sendChange = useSendChange(id);
  return useApiMutation({
    mutationFn({ day, value }) {
      const body = { value, utcOffsetMin: getUtcOffsetMin() };
      return sendChange('put', '/challenges/{id}/entries/{day}', { day, body });
    },
  });
}

export function useDeleteEntryMutation(id) {
  const sendChange = useSendChange(id);
  return useApiMutation({
    mutationFn: (day) => sendChange('delete', '/challenges/{id}/entries/{day}', { day }),
  });
}
