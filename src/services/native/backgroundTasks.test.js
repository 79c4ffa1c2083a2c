import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTasks } from './backgroundTasks';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

it('defines the task synchronously and registers its interval in minutes', () => {
  createBackgroundTasks().registerPeriodicTask('sync', jest.fn());

  expect(defineTask).toHaveBeenCalledWith('sync', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 30 });
});

it.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('maps a task result of %s', async (hasSucceeded, expectedResult) => {
  createBackgroundTasks().registerPeriodicTask('sync', async () => hasSucceeded);

  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(expectedResult);
});
