import { Platform } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import { createHealthSource } from './healthSource';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  aggregateGroupByPeriod: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
  revokeAllPermissions: jest.fn(),
}));

const BERLIN_MIDNIGHTS = [new Date('2030-01-10T00:00+01:00'), new Date('2030-01-11T00:00+01:00')];

const healthSource = createHealthSource();

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it.each([
  [3, 34, 'available'],
  [2, 33, 'not_installed'],
  [1, 33, 'not_installed'],
  [1, 26, 'unsupported'],
  [1, 34, 'unsupported'],
])('maps SDK status %i at API level %i to %s', async (sdkStatus, apiLevel, expectedStatus) => {
  healthConnect.getSdkStatus.mockResolvedValue(sdkStatus);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  expect(await healthSource.getStatus()).toBe(expectedStatus);
});

it('reports unsupported on iOS without calling the library', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await healthSource.getStatus()).toBe('unsupported');
  expect(healthConnect.getSdkStatus).not.toHaveBeenCalled();
});

it('requests only the read permission of the metric', async () => {
  healthConnect.requestPermission.mockImplementation(async (permissions) => permissions);

  expect(await healthSource.requestReadPermission('distance_m')).toBe(true);
  expect(healthConnect.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'Distance' },
  ]);
});

it('reports denial when only another record type is granted', async () => {
  healthConnect.requestPermission.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);

  expect(await healthSource.requestReadPermission('distance_m')).toBe(false);
});

it.each([
  ['steps', { COUNT_TOTAL: 800 }, 800],
  ['distance_m', { DISTANCE: { inMeters: 1234.6 } }, 1235],
  ['active_minutes', { EXERCISE_DURATION_TOTAL: { inSeconds: 1810 } }, 30],
])('reads %s as an integer for the local day of the bucket', async (metric, result, value) => {
  const bucket = { startTime: '2030-01-10T00:00', endTime: '2030-01-11T00:00', result };
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([bucket]);

  const totals = await healthSource.readDailyTotals(metric, ...BERLIN_MIDNIGHTS);

  expect(totals).toEqual([{ day: '2030-01-10', value }]);
});

it('aggregates by calendar day between the given instants', async () => {
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([]);

  await healthSource.readDailyTotals('steps', ...BERLIN_MIDNIGHTS);

  expect(healthConnect.aggregateGroupByPeriod).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeSlicer: { period: 'DAYS', length: 1 },
    timeRangeFilter: {
      operator: 'between',
      startTime: '2030-01-09T23:00:00.000Z',
      endTime: '2030-01-10T23:00:00.000Z',
    },
  });
});

it.each([
  [3, 1],
  [2, 0],
])('at SDK status %i revokes permissions %i times', async (sdkStatus, expectedCount) => {
  healthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

  await healthSource.revokePermissions();

  expect(healthConnect.revokeAllPermissions).toHaveBeenCalledTimes(expectedCount);
});
