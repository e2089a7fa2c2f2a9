import type { KeyValueStorage } from './device/keyValueStorage';
import { createRetryingTask, type GetRetryDelayMs } from './retryingTask';

export interface StorageWriter {
  /** Writes at once; `null` removes the key. Resolves after the first attempt, failed or not. */
  writeText: (key: string, text: string | null) => Promise<void>;
  /** Resolves once every earlier write is stored, and rejects when one still fails. */
  flushWrites: () => Promise<void>;
  /** Ends the retries and ignores later writes. */
  stopWrites: () => void;
}

interface Write {
  text: string | null;
  attempt: Promise<void>;
}

/** Retries the latest text of each key whose write failed, until it is stored. */
export function createStorageWriter(
  storage: KeyValueStorage,
  reportFailureState: (hasFailedWrites: boolean) => void,
  getRetryDelayMs: GetRetryDelayMs,
): StorageWriter {
  const unstoredWrites = new Map<string, Write>();
  const failedKeys = new Set<string>();
  const retryTask = createRetryingTask(flushWrites, getRetryDelayMs);
  let isStopped = false;

  function recordOutcome(key: string, write: Write, isStored: boolean): void {
    const latestWrite = unstoredWrites.get(key);
    // A key counts as failed until its latest text is stored.
    if (!latestWrite || (isStored && latestWrite !== write)) return;
    const hadFailedWrites = failedKeys.size > 0;
    if (isStored) {
      unstoredWrites.delete(key);
      failedKeys.delete(key);
    } else {
      failedKeys.add(key);
      retryTask.requestRun();
    }
    if (hadFailedWrites !== failedKeys.size > 0) reportFailureState(!hadFailedWrites);
  }

  async function writeText(key: string, text: string | null): Promise<void> {
    if (isStopped) return;
    const write: Write = {
      text,
      attempt: (text === null ? storage.removeItem(key) : storage.setItem(key, text)).then(
        () => recordOutcome(key, write, true),
        () => recordOutcome(key, write, false),
      ),
    };
    unstoredWrites.set(key, write);
    await write.attempt;
  }

  async function flushWrites(): Promise<void> {
    await Promise.all([...unstoredWrites.values()].map(({ attempt }) => attempt));
    const failedWrites = [...unstoredWrites].filter(([key]) => failedKeys.has(key));
    await Promise.all(failedWrites.map(([key, { text }]) => writeText(key, text)));
    if (failedKeys.size > 0) throw new Error(`Device storage refused ${failedKeys.size} writes`);
  }

  return {
    writeText,
    flushWrites,
    stopWrites() {
      isStopped = true;
      retryTask.stopRuns();
    },
  };
}
