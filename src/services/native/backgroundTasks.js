import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import {
  BackgroundNotificationTaskResult,
  registerTaskAsync as registerNotificationTaskAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

const MINIMUM_INTERVAL_MIN = 30;

/** Each `runTask` resolves with whether it succeeded. The system decides whether it runs. */
export function createBackgroundTasks() {
  return {
    registerPeriodicTask(name, runTask) {
      const { Success, Failed } = BackgroundTaskResult;
      defineTask(name, async () => ((await runTask()) ? Success : Failed));
      return registerTaskAsync(name, { minimumInterval: MINIMUM_INTERVAL_MIN });
    },
    /** Runs the task when a push wakes the app. */
    registerPushTask(name, runTask) {
      const { NewData, Failed } = BackgroundNotificationTaskResult;
      defineTask(name, async () => ((await runTask()) ? NewData : Failed));
      return registerNotificationTaskAsync(name);
    },
  };
}
