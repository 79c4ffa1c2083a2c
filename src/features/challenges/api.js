import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { getDetailKey, getListKey } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['ChallengeDetailResponse']} Challenge */

export function getUtcOffsetMin() {
  return -new Date().getTimezoneOffset();
}

export function useChallengesQuery() {
  return useListQuery(getListKey('challenge'), '/challenges');
}

export function useChallengeQuery(id, options) {
  return useDetailQuery('challenge', '/challenges/{id}', id, options);
}

export function useLeaderboardQuery(id) {
  return useListQuery(['challenge', 'leaderboard', id], '/challenges/{id}/leaderboard', {
    path: { id },
  });
}

/** Returns a function that awaits one change to challenge `id` and caches the returned detail. */
export function useSaveChange(id) {
  const queryClient = useQueryClient();
  /** @param {Promise<Challenge>} request */
  return async function saveChange(request) {
    try {
      const challenge = await request;
      const queryKey = getDetailKey('challenge', id);
      // Returning from the permission dialog starts a refetch whose result can be older than this.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, challenge);
      invalidateTarget(queryClient, 'challenge', id, { patchedKeys: [queryKey] });
    } catch (error) {
      // A refusal means that the cached dates, entries or permitted actions are out of date.
      invalidateTarget(queryClient, 'challenge', id);
      throw error;
    }
  };
}

/** `mutate` takes 'join' or 'leave'. */
export function useParticipationMutation(id) {
  const api = useApi();
  const saveChange = useSaveChange(id);
  return useApiMutation({
    mutationFn(action) {
      const sendRequest = action === 'join' ? api.put : api.delete;
      return saveChange(
        sendRequest('/challenges/{id}/participation', { params: { path: { id } } }),
      );
    },
  });
}

export function useSaveEntryMutation(id) {
  const api = useApi();
  const saveChange = useSaveChange(id);
  return useApiMutation({
    mutationFn({ day, value }) {
      const params = { path: { id, day } };
      const body = { value, utcOffsetMin: getUtcOffsetMin() };
      return saveChange(api.put('/challenges/{id}/entries/{day}', { params, body }));
    },
  });
}

export function useDeleteEntryMutation(id) {
  const api = useApi();
  const saveChange = useSaveChange(id);
  return useApiMutation({
    mutationFn: (day) =>
      saveChange(api.delete('/challenges/{id}/entries/{day}', { params: { path: { id, day } } })),
  });
}
