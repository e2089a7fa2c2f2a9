import type { Task } from '@rackmates/core/import/tasks';

const SLICE_MS = 40;
/** A shorter task ends before its progress could be read. */
const PROGRESS_DELAY_MS = 200;

/** Runs `task`, pausing for input and drawing. An error that `onProgress` throws ends it. */
export async function runInSlices<Result>(
  task: Task<Result>,
  onProgress?: (progress: number) => void,
): Promise<Result> {
  const startedAt = performance.now();
  let sliceStartedAt = startedAt;
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStartedAt >= SLICE_MS) {
      if (performance.now() - startedAt >= PROGRESS_DELAY_MS) onProgress?.(step.value);
      await new Promise<void>((resolve) => setTimeout(resolve));
      sliceStartedAt = performance.now();
    }
    step = task.next();
  }
  return step.value;
}
