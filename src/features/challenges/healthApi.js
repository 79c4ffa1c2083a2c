import { useQuery, useQueryClient } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { queryKeys } from '@/lib/queries/queryKeys';
import { removeStoredQueries } from '@/lib/queries/storedQueries';
import { useSession } from '@/lib/session/hooks';
import { showToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { getUtcOffsetMin, HEALTH_DATA_KEY, useSendChange } from './api';
import { readPermittedTotals } from './healthSync';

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

/** Leaves no synced value in any organisation's cache, even when a refetch fails. */
async function purgeCachedChallenges(session, queryClient) {
  const queryKey = queryKeys.challenges;
  await removeStoredQueries(session, queryKey);
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.resetQueries({ queryKey, predicate: ({ state }) => state.isInvalidated });
}

export function useDisconnectMutation() {
  const session = useSession();
  const { healthSource, crashReporter } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => session.accountApi.delete('/me/health-data'),
    async onSuccess() {
      // The data is deleted by now, and no read happens without consent even if this fails.
      await healthSource.revokePermissions().catch(crashReporter.recordError);
      await purgeCachedChallenges(session, queryClient);
      showToast(i18n.t('challenges.disconnect.done'), { icon: 'check' });
    },
  });
}
