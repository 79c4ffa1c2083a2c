import { useQuery } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useScreenQuery } from '@/lib/queries/hooks';
import { useApi, useSession } from '@/lib/session/hooks';
import { showToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { getUtcOffsetMin, useSaveChange } from './api';
import { readPermittedTotals } from './healthSync';

export function useHealthDataQuery() {
  const { accountApi } = useSession();
  return useScreenQuery({
    queryKey: ['challenge', 'healthData'],
    queryFn: () => accountApi.get('/me/health-data'),
    // It covers every organisation, so the updates of this one cannot keep it current.
    staleTime: 0,
  });
}

/** Returns `healthSource`'s status. It is read again when the member returns from the store. */
export function useHealthStatus() {
  const { healthSource } = useServices();
  return useQuery({
    queryKey: ['healthStatus'],
    queryFn: () => healthSource.getStatus(),
    staleTime: 0,
    meta: { isLocal: true },
  }).data;
}

export function useDisableSyncMutation(id) {
  const api = useApi();
  const saveChange = useSaveChange(id);
  const params = { path: { id } };
  return useApiMutation({
    mutationFn: () => saveChange(api.delete('/challenges/{id}/sync', { params })),
  });
}

/**
 * `mutate` takes the `days` to read and the `replacedDays` whose manual entries a value replaces.
 * The result is `{isDenied: true}` or `{syncedCount, excessiveDays}`.
 */
export function useSyncMutation({ id, metric, maxDailyValue }) {
  const { healthSource } = useServices();
  const api = useApi();
  const saveChange = useSaveChange(id);
  const params = { path: { id } };
  return useApiMutation({
    async mutationFn({ days, replacedDays }) {
      const totals = await readPermittedTotals(healthSource, metric, days);
      if (totals === null) {
        await saveChange(api.delete('/challenges/{id}/sync', { params }));
        return { isDenied: true };
      }
      // The server refuses an impossible value, which would block every other day too.
      const dailyTotals = totals.filter(({ value }) => value <= maxDailyValue);
      const excessiveDays = totals
        .filter(({ value }) => value > maxDailyValue)
        .map(({ day }) => day);
      const body = { dailyTotals, replacedDays, utcOffsetMin: getUtcOffsetMin() };
      await saveChange(api.put('/challenges/{id}/sync', { params, body }));
      return { syncedCount: dailyTotals.length, excessiveDays };
    },
  });
}

/** Leaves no synced value in any organisation's cache, even when a refetch fails. */
async function purgeCachedChallenges(session) {
  const queryKey = ['challenge'];
  for (const { id } of session.listMemberships()) {
    const { queryClient, restoration } = session.queryCaches.getCache(id);
    await restoration;
    await queryClient.invalidateQueries({ queryKey });
    await queryClient.resetQueries({ queryKey, predicate: ({ state }) => state.isInvalidated });
  }
}

export function useDisconnectMutation() {
  const session = useSession();
  const { healthSource, crashReporter } = useServices();
  return useApiMutation({
    mutationFn: () => session.accountApi.delete('/me/health-data'),
    async onSuccess() {
      // The data is deleted by now, and no read happens without consent even if this fails.
      await healthSource.revokePermissions().catch(crashReporter.recordError);
      await purgeCachedChallenges(session);
      showToast(i18n.t('challenges.disconnect.done'), { icon: 'check' });
    },
  });
}
