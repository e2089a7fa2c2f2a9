import { ApiError, isSessionErrorCode } from '@rackmates/core/models/errors';
import { NetworkError } from '../networkError';
import { createRetryingTask, type GetRetryDelayMs, type RetryingTask } from '../retryingTask';
import type { QueueEntry } from './entityCollection';
import { getRecordKey } from './recordStorage';

/** After this many errors of its own, an entity lets the others of an unordered queue go first. */
const ERRORS_PER_PRIORITY_LEVEL = 3;

interface SendQueueOptions {
  /** No entity overtakes one that is being retried. */
  isOrdered: boolean;
  /** Returns the pending entities with no unsynced dependency, oldest first. */
  listReadyEntries: () => QueueEntry[];
  onRetryStateChange: () => void;
  getRetryDelayMs: GetRetryDelayMs;
}

export interface SendQueue extends RetryingTask {
  isRetrying: () => boolean;
}

export function createSendQueue(options: SendQueueOptions): SendQueue {
  const errorCountsByKey = new Map<string, number>();
  let isRetrying = false;

  const getErrorCount = (entry: QueueEntry): number =>
    errorCountsByKey.get(getRecordKey(entry)) ?? 0;

  function findNextEntry(): QueueEntry | undefined {
    const getPriorityLevel = (entry: QueueEntry): number =>
      options.isOrdered ? 0 : Math.floor(getErrorCount(entry) / ERRORS_PER_PRIORITY_LEVEL);
    return options
      .listReadyEntries()
      .sort((left, right) => getPriorityLevel(left) - getPriorityLevel(right))[0];
  }

  function setRetrying(nextIsRetrying: boolean): void {
    if (isRetrying === nextIsRetrying) return;
    isRetrying = nextIsRetrying;
    options.onRetryStateChange();
  }

  function recordError(entry: QueueEntry, error: unknown): void {
    setRetrying(true);
    if (error instanceof NetworkError) return;
    errorCountsByKey.set(getRecordKey(entry), getErrorCount(entry) + 1);
    if (!(error instanceof ApiError)) console.error(`Sending ${entry.kind} ${entry.id}`, error);
    // The entities stay pending, and the user's next sign-in starts a new outbox.
    else if (isSessionErrorCode(error.code)) task.stopRuns();
  }

  const task = createRetryingTask(async (resetBackoff) => {
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        await entry.sendEntity();
      } catch (error) {
        recordError(entry, error);
        throw error;
      }
      errorCountsByKey.delete(getRecordKey(entry));
      resetBackoff();
    }
    setRetrying(false);
  }, options.getRetryDelayMs);

  return { ...task, isRetrying: () => isRetrying };
}
