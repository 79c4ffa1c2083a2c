import { startActivityAsync } from 'expo-intent-launcher';
import { scheduleNotificationAsync, setNotificationCategoryAsync } from 'expo-notifications';

import { createReminderScheduler } from './reminderScheduler';

const mockRequests = new Map();

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.foyer.members' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(async (request) => {
    mockRequests.set(request.identifier, request);
  }),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const scheduler = createReminderScheduler();

function buildReminder(tenantId) {
  return {
    id: `reminder.${tenantId}.event`,
    remindAt: Date.parse('2040-01-12T17:00:00Z'),
    title: 'Winter erg session',
    body: 'Thu 12 Jan at 18:00',
    actions: ['directions', 'decline'],
    data: { tenantId, isReminder: true },
  };
}

beforeEach(() => mockRequests.clear());

it('schedules with a typed date trigger', async () => {
  const reminder = buildReminder('club');

  await scheduler.scheduleReminder(reminder);

  expect(scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'date',
    date: reminder.remindAt,
    channelId: 'reminders',
  });
});

it('lists reminders as scheduled, without other notifications', async () => {
  mockRequests.set('other', { identifier: 'other', content: { data: null } });

  await scheduler.scheduleReminder(buildReminder('club'));

  expect(await scheduler.listReminders()).toEqual([buildReminder('club')]);
});

it('gives a reminder without actions no category', async () => {
  await scheduler.scheduleReminder({ ...buildReminder('club'), actions: [] });

  const [{ content }] = scheduleNotificationAsync.mock.lastCall;
  expect(content).not.toHaveProperty('categoryIdentifier');
});

it('cancels the reminders of one tenant', async () => {
  await scheduler.scheduleReminder(buildReminder('club'));
  await scheduler.scheduleReminder(buildReminder('choir'));

  await scheduler.cancelTenantReminders('club');

  expect(await scheduler.listReminders()).toEqual([buildReminder('choir')]);
});

it('registers actions that open the app', async () => {
  await scheduler.configureLabels({ channel: 'Reminders', directions: 'Go', decline: 'No' });

  const options = { opensAppToForeground: true };
  expect(setNotificationCategoryAsync).toHaveBeenCalledWith('eventReminder', [
    { identifier: 'directions', buttonTitle: 'Go', options },
    { identifier: 'decline', buttonTitle: 'No', options },
  ]);
});

it('opens the exact-alarm settings of this package', async () => {
  await scheduler.openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.foyer.members',
  });
});
