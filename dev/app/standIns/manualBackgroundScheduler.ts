import type { BackgroundScheduler } from '@rackmates/mobile/src/services/device/backgroundScheduler';

let runDefinedTask: (() => Promise<void>) | undefined;

/** Schedules nothing: the dev panel runs the task. */
export const manualBackgroundScheduler: BackgroundScheduler = {
  defineTask: (runTask) => void (runDefinedTask = runTask),
  scheduleTask: () => Promise.resolve(),
  cancelTask: () => Promise.resolve(),
};

export async function runBackgroundTask(): Promise<void> {
  await runDefinedTask?.();
}
