import { useQuery, useQueryClient } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { usePagedQuery } from '@/lib/api/pagination';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getDetailKey, invalidateQueryKeys, queryKeys } from '@/lib/queryKeys';
import { useApi, useSession } from '@/lib/session/hooks';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';

import { readPermittedTotals } from './healthSync';

/** @typedef {import('@/lib/api/schema').components['schemas']['ChallengeDetailResponse']} Challenge */

const LIST_KEY = [...queryKeys.challenges, 'list'];
const LEADERBOARDS_KEY = [...queryKeys.challenges, 'leaderboard'];
const HEALTH_DATA_KEY = [...queryKeys.challenges, 'healthData'];

function getUtcOffsetMin() {
  return -new Date().getTimezoneOffset();
}

export function useChallengesQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor) => api.get('/challenges', { params: { query: { cursor } } }),
  });
}

export function useChallengeQuery(id) {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(queryKeys.challenges, id),
    queryFn: () => api.get('/challenges/{id}', { params: { path: { id } } }),
  });
}

export function useLeaderboardQuery(id) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LEADERBOARDS_KEY, id],
    fetchPage: (cursor) =>
      api.get('/challenges/{id}/leaderboard', { params: { path: { id }, query: { cursor } } }),
  });
}

export function useHealthDataQuery() {
  const { accountApi } = useSession();
  return useQuery({ queryKey: HEALTH_DATA_KEY, queryFn: () => accountApi.get('/me/health-data') });
}

/** Returns `healthSource`'s status. It is read again when the member returns from the store. */
export function useHealthStatus() {
  const { healthSource } = useServices();
  return useQuery({
    queryKey: [...queryKeys.challenges, 'healthStatus'],
    queryFn: () => healthSource.getStatus(),
    staleTime: 0,
    meta: { isTransient: true },
  }).data;
}

/** Returns a function that sends one change to challenge `id` and caches the returned detail. */
function useSendChange(id) {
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

export function useDisableSyncMutation(id) {
  const sendChange = useSendChange(id);
  return useApiMutation({ mutationFn: () => sendChange('delete', '/challenges/{id}/sync') });
}

/**
 * `mutate` takes the `days` to read and the `replacedDays` whose manual entries give way.
 * The result is `{isDenied: true}` or `{syncedCount, excessiveDays}`.
 */
export function useSyncMutation({ id, metric, maxDailyValue }) {
  const { healthSource } = useServices();
  const sendChange = useSendChange(id);
  return useApiMutation({
    async mutationFn({ days, replacedDays }) {
      const totals = await readPermittedTotals(healthSource, metric, days);
      if (totals === null) {
        await sendChange('delete', '/challenges/{id}/sync');
        return { isDenied: true };
      }
      // The server refuses an impossible value, which would block every other day too.
      const dailyTotals = totals.filter(({ value }) => value <= maxDailyValue);
      const excessiveDays = totals
        .filter(({ value }) => value > maxDailyValue)
        .map(({ day }) => day);
      const body = {
        dailyTotals,
        replacedDays: replacedDays.filter((day) => !excessiveDays.includes(day)),
        utcOffsetMin: getUtcOffsetMin(),
      };
      await sendChange('put', '/challenges/{id}/sync', { body });
      return { syncedCount: dailyTotals.length, excessiveDays };
    },
  });
}

export function useDisconnectMutation() {
  const { accountApi } = useSession();
  const { healthSource, crashReporter } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => accountApi.delete('/me/health-data'),
    async onSuccess() {
      // The data is deleted by now, and no read happens without consent even if this fails.
      await healthSource.revokePermissions().catch(crashReporter.recordError);
      await queryClient.invalidateQueries({ queryKey: queryKeys.challenges, refetchType: 'all' });
      showToast(i18n.t('challenges.disconnect.done'), { icon: 'check' });
    },
  });
}
