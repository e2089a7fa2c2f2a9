import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundScheduler } from '../services/device/backgroundScheduler';

const TASK_NAME = 'background-sync';
/** The shortest interval that Android allows. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const expoBackgroundScheduler: BackgroundScheduler = {
  defineTask: (runTask) =>
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(error);
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    }),
  scheduleTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  cancelTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
