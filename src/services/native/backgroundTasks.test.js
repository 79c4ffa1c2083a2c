import { registerTaskAsync } from 'expo-background-task';
import { registerTaskAsync as registerNotificationTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTasks } from './backgroundTasks';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  BackgroundNotificationTaskResult: { NewData: 0, NoData: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const backgroundTasks = createBackgroundTasks();

it('registers a periodic task with its interval in minutes', () => {
  backgroundTasks.registerPeriodicTask('sync', jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 30 });
});

it('registers a push task with expo-notifications', () => {
  backgroundTasks.registerPushTask('sync', jest.fn());

  expect(registerNotificationTaskAsync).toHaveBeenCalledWith('sync');
});

it.each([
  ['registerPeriodicTask', true, 1],
  ['registerPeriodicTask', false, 2],
  ['registerPushTask', true, 0],
  ['registerPushTask', false, 2],
])('%s maps a result of %s to %i', async (methodName, hasSucceeded, expectedResult) => {
  backgroundTasks[methodName]('sync', async () => hasSucceeded);

  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(expectedResult);
});
