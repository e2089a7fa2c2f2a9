import type { Task } from '@rackmates/core/import/tasks';

/** Short enough that a tap during the work is answered in the next frame. */
const BACKGROUND_SLICE_MS = 6;
/** The user waits for a task, so it pauses less often. */
const TASK_SLICE_MS = 40;
/** Each report costs a render, and a shorter task ends before its progress could be read. */
const PROGRESS_INTERVAL_MS = 400;

/** Advances `steps` for `durationMs` or to its end, and returns the last step. */
function runTimeSlice<Value, Result>(
  steps: Iterator<Value, Result>,
  durationMs: number,
): IteratorResult<Value, Result> {
  const deadline = performance.now() + durationMs;
  let step = steps.next();
  while (!step.done && performance.now() < deadline) step = steps.next();
  return step;
}

/** Advances `steps` to its end in time slices. Returns a function that cancels the remaining steps. */
export function runInTimeSlices(steps: Iterator<unknown>, startDelayMs: number): () => void {
  let timeout = setTimeout(runNextSlice, startDelayMs);
  function runNextSlice(): void {
    if (!runTimeSlice(steps, BACKGROUND_SLICE_MS).done) timeout = setTimeout(runNextSlice);
  }
  return () => clearTimeout(timeout);
}

/** Resolves the result of `task`, pausing for input and drawing. An error that `onProgress` throws ends it. */
export async function runTaskInTimeSlices<Result>(
  task: Task<Result>,
  onProgress?: (progress: number) => void,
): Promise<Result> {
  let reportedAt = performance.now();
  let step = runTimeSlice(task, TASK_SLICE_MS);
  while (!step.done) {
    if (performance.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
      onProgress?.(step.value);
      reportedAt = performance.now();
    }
    await new Promise<void>((resolve) => setTimeout(resolve));
    step = runTimeSlice(task, TASK_SLICE_MS);
  }
  return step.value;
}
