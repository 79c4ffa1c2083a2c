import { toDayKey } from '@/lib/time/dates';
import { addDays } from 'date-fns/addDays';

/**
 * Health Connect in memory. `state.status` and `state.isPermissionDenied` set how it behaves,
 * and `calls` records each permission request, read and revocation.
 */
export function createHealthSource() {
  const state = { status: 'available', isPermissionDenied: false };
  const samples = [];
  const calls = [];
  const grantedMetrics = new Set();

  function sumSamples(metric, startDate, endDate) {
    return samples
      .filter((sample) => sample.metric === metric)
      .filter(({ date }) => date >= startDate && date < endDate)
      .reduce((sum, { value }) => sum + value, 0);
  }

  return {
    state,
    calls,
    addSample(metric, value, time = Date.now()) {
      samples.push({ metric, value, date: new Date(time) });
    },
    getStatus: async () => state.status,
    async requestReadPermission(metric) {
      calls.push(`request:${metric}`);
      if (state.isPermissionDenied) grantedMetrics.delete(metric);
      else grantedMetrics.add(metric);
      return grantedMetrics.has(metric);
    },
    // Like the platform, this slices from startDate, whether or not that is a midnight.
    async readDailyTotals(metric, startDate, endDate) {
      calls.push(`read:${metric}`);
      if (!grantedMetrics.has(metric)) throw new Error(`No read permission for metric=${metric}.`);
      const totals = [];
      for (let date = startDate; date < endDate; date = addDays(date, 1)) {
        totals.push({ day: toDayKey(date), value: sumSamples(metric, date, addDays(date, 1)) });
      }
      return totals;
    },
    async revokePermissions() {
      calls.push('revoke');
      grantedMetrics.clear();
    },
    openSettings() {
      calls.push('openSettings');
    },
  };
}
