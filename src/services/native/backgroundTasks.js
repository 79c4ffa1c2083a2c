import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const MINIMUM_INTERVAL_MIN = 30;

export function createBackgroundTasks() {
  return {
    /** `runTask` resolves with whether it succeeded. The system decides when it runs. */
    registerPeriodicTask(name, runTask) {
      defineTask(name, async () =>
        (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
      );
      return registerTaskAsync(name, { minimumInterval: MINIMUM_INTERVAL_MIN });
    },
  };
}
