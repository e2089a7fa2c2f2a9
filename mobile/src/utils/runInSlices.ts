import type { Task } from '@rackmates/core/import/tasks';

const SLICE_MS = 40;
/** Each report costs a render, and a shorter task ends before its progress could be read. */
const PROGRESS_INTERVAL_MS = 400;

/** Runs `task`, pausing for input and drawing. An error that `onProgress` throws ends it. */
export async function runInSlices<Result>(
  task: Task<Result>,
  onProgress?: (progress: number) => void,
): Promise<Result> {
  let sliceStartedAt = performance.now();
  let reportedAt = sliceStartedAt;
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStartedAt >= SLICE_MS) {
      if (performance.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
        onProgress?.(step.value);
        reportedAt = performance.now();
      }
      await new Promise<void>((resolve) => setTimeout(resolve));
      sliceStartedAt = performance.now();
    }
    step = task.next();
  }
  return step.value;
}
