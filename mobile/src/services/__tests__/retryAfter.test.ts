import { ApiError } from '@rackmates/core/models/errors';
import { retryWhileBusy } from '../backoff';
import { createRetryingTask } from '../retryingTask';

const createRefusal = (retryAfterMs?: number): ApiError =>
  new ApiError('rate_limited', 'Refused', { retryAfterMs });

test('a task does not run within Retry-After, even on reconnect, and runs after it', async () => {
  const run = jest.fn().mockRejectedValueOnce(createRefusal(40_000));
  const task = createRetryingTask(run);
  await task.runNow();
  await jest.advanceTimersByTimeAsync(39_000);
  await task.runNow();
  expect(run).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(21_000);
  expect(run).toHaveBeenCalledTimes(2);
});

test('a short Retry-After does not shorten the backoff', async () => {
  const run = jest.fn().mockRejectedValueOnce(createRefusal(1000));
  await createRetryingTask(run, () => 30_000).runNow();
  await jest.advanceTimersByTimeAsync(29_000);
  expect(run).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(run).toHaveBeenCalledTimes(2);
});

test('retryWhileBusy repeats a request after Retry-After', async () => {
  const sendRequest = jest
    .fn()
    .mockRejectedValueOnce(createRefusal(2000))
    .mockResolvedValue('page');
  const result = retryWhileBusy(sendRequest);
  await jest.advanceTimersByTimeAsync(1900);
  expect(sendRequest).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1100);
  expect(await result).toBe('page');
});

test.each([
  [undefined, 1],
  [60_000, 1],
  [2000, 6],
])(
  'retryWhileBusy with retryAfterMs %s fails after %i requests',
  async (delayMs, expectedCount) => {
    const refusal = createRefusal(delayMs);
    const sendRequest = jest.fn().mockRejectedValue(refusal);
    const result = retryWhileBusy(sendRequest).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await result).toBe(refusal);
    expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
  },
);
