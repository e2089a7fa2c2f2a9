/**
 * Serializes `task`: all calls made during a run share one further run, so the last run always
 * starts after the last call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= latestRun.then(() => {
      queuedRun = null;
      return task();
    });
    latestRun = queuedRun.catch(() => undefined);
    return queuedRun;
  };
}
