/** Short enough that a tap during the work is answered in the next frame. */
const TIME_SLICE_MS = 6;

/** Advances `steps` to its end in time slices. Returns a function that cancels the remaining steps. */
export function runInTimeSlices(steps: Iterator<unknown>, startDelayMs: number): () => void {
  let timeout = setTimeout(runTimeSlice, startDelayMs);
  function runTimeSlice(): void {
    const deadline = performance.now() + TIME_SLICE_MS;
    while (performance.now() < deadline) if (steps.next().done) return;
    timeout = setTimeout(runTimeSlice);
  }
  return () => clearTimeout(timeout);
}
