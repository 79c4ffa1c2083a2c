import { Platform } from 'react-native';
import {
  aggregateGroupByPeriod,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  revokeAllPermissions,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

// Android 9. From this level, an unavailable SDK can be fixed by installing or updating it.
const MIN_INSTALLABLE_API_LEVEL = 28;
// Android 14 includes Health Connect, so there it is unavailable only in restricted profiles.
const BUILT_IN_API_LEVEL = 34;

const METRICS = {
  steps: { recordType: 'Steps', getValue: (result) => result.COUNT_TOTAL },
  distance_m: { recordType: 'Distance', getValue: (result) => result.DISTANCE.inMeters },
  active_minutes: {
    recordType: 'ExerciseSession',
    getValue: (result) => result.EXERCISE_DURATION_TOTAL.inSeconds / 60,
  },
};

/** @returns {Promise<'available' | 'not_installed' | 'unsupported'>} */
async function getStatus() {
  // Every call into the library throws on iOS.
  if (Platform.OS !== 'android') return 'unsupported';
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  const isInstallable =
    status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED ||
    (Platform.Version >= MIN_INSTALLABLE_API_LEVEL && Platform.Version < BUILT_IN_API_LEVEL);
  return isInstallable ? 'not_installed' : 'unsupported';
}

/** Requests read access to `metric` alone, and resolves with whether it is granted. */
async function requestReadPermission(metric) {
  const { recordType } = METRICS[metric];
  await initialize();
  const granted = await requestPermission([{ accessType: 'read', recordType }]);
  return granted.some((item) => item.accessType === 'read' && item.recordType === recordType);
}

/** Returns `[{day, value}]` between two local midnights. A day without data may be absent. */
async function readDailyTotals(metric, startDate, endDate) {
  const { recordType, getValue } = METRICS[metric];
  await initialize();
  const buckets = await aggregateGroupByPeriod({
    recordType,
    timeRangeSlicer: { period: 'DAYS', length: 1 },
    timeRangeFilter: {
      operator: 'between',
      startTime: startDate.toISOString(),
      endTime: endDate.toISOString(),
    },
  });
  // A bucket's startTime is local time without an offset, such as '2030-01-10T00:00'.
  return buckets.map(({ startTime, result }) => ({
    day: startTime.slice(0, 10),
    value: Math.round(getValue(result)),
  }));
}

/** Android 14 applies the revocation only when the app's process ends. */
async function revokePermissions() {
  if ((await getStatus()) !== 'available') return;
  await initialize();
  await revokeAllPermissions();
}

export function createHealthSource() {
  return {
    getStatus,
    requestReadPermission,
    readDailyTotals,
    revokePermissions,
    openSettings: openHealthConnectSettings,
  };
}
