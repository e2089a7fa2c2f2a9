import { coalesceRuns } from '../utils/coalesceRuns';
import { computeRetryDelayMs, computeServerDelayMs } from './backoff';

export type GetRetryDelayMs = (failureCount: number) => number;

export interface RetryingTask {
  /** Runs the task, unless a retry is already scheduled. */
  requestRun: () => void;
  /**
   * Runs the task without waiting for a scheduled retry, and resolves after that run, failed or not.
   * Within the server's `Retry-After` it resolves at once, and the task runs when that has passed.
   */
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
  let serverDelayTimer: ReturnType<typeof setTimeout> | undefined;

  const runTask = coalesceRuns(async () => {
    if (isStopped || serverDelayTimer !== undefined || (failureCount > 0 && !shouldSkipDelay))
      return;
    shouldSkipDelay = false;
    clearTimeout(retryTimer);
    try {
      await task(resetBackoff);
      resetBackoff();
    } catch (error) {
      failureCount += 1;
      if (!isStopped) scheduleRetry(computeServerDelayMs(error));
    }
  });

  function scheduleRetry(serverDelayMs: number): void {
    retryTimer = setTimeout(() => void runNow(), getRetryDelayMs(failureCount));
    if (serverDelayMs === 0) return;
    serverDelayTimer = setTimeout(() => {
      serverDelayTimer = undefined;
      void runTask();
    }, serverDelayMs);
  }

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
      clearTimeout(serverDelayTimer);
    },
  };
}
