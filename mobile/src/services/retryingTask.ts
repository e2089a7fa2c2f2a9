import { coalesceRuns } from '../utils/coalesceRuns';
import { computeRetryDelayMs } from './backoff';

export type GetRetryDelayMs = (failureCount: number) => number;

export interface RetryingTask {
  /** Runs the task, unless a retry is already scheduled. */
  requestRun: () => void;
  /** Runs the task without waiting for a scheduled retry. Resolves after that run, failed or not. */
  runNow: () => Promise<void>;
  stopRuns: () => void;
}

/** Runs `task` one call at a time, and again with backoff for as long as it rejects. */
export function createRetryingTask(
  task: (resetBackoff: () => void) => Promise<void>,
  getRetryDelayMs: GetRetryDelayMs = computeRetryDelayMs,
): RetryingTask {
  let failureCount = 0;
  let isStopped = false;
  let shouldSkipDelay = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const runTask = coalesceRuns(async () => {
    if (isStopped || (failureCount > 0 && !shouldSkipDelay)) return;
    shouldSkipDelay = false;
    clearTimeout(retryTimer);
    try {
      await task(resetBackoff);
      resetBackoff();
    } catch {
      failureCount += 1;
      if (!isStopped) retryTimer = setTimeout(() => void runNow(), getRetryDelayMs(failureCount));
    }
  });

  function resetBackoff(): void {
    failureCount = 0;
  }

  function runNow(): Promise<void> {
    shouldSkipDelay = true;
    return runTask();
  }

  return {
    requestRun: () => void runTask(),
    runNow,
    stopRuns() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
