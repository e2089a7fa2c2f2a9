/** Long work that yields its progress, from 0 to 1, wherever the caller may pause it. */
export type Task<Result> = Generator<number, Result, undefined>;

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
