import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAdmission } from '../admission';

const TIMEOUT_MS = 10_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const getOutcome = (permit: Promise<unknown>): Promise<string> =>
  permit.then(
    () => 'admitted',
    ({ code }) => code,
  );

test('a user who asks for much work does not go ahead of one who asks later', async () => {
  const { acquirePermit, runWithPermit } = createAdmission(TIMEOUT_MS);
  const [permit] = await Promise.all(['a', 'b'].map((key) => acquirePermit('sync', key)));
  const servedKeys: string[] = [];
  const results = ['heavy', 'heavy', 'heavy', 'light'].map((key) =>
    runWithPermit('sync', key, async () => servedKeys.push(key)),
  );
  permit.releaseAllSlots();
  await Promise.all(results);
  expect(servedKeys).toEqual(['heavy', 'light', 'heavy', 'heavy']);
});

test("work past a user's queue is refused at once, and other users and workloads are admitted", async () => {
  const { acquirePermit } = createAdmission(TIMEOUT_MS);
  for (let index = 0; index < 9; index += 1) void acquirePermit('bulk', 'heavy');
  await expect(acquirePermit('bulk', 'heavy')).rejects.toMatchObject({
    status: 429,
    retryAfterMs: 2000,
  });
  expect(await getOutcome(acquirePermit('bulk', 'light'))).toBe('admitted');
  expect(await getOutcome(acquirePermit('write', 'heavy'))).toBe('admitted');
});

test("a timeout names the user's limit or the node's, and loses no slot", async () => {
  const { acquirePermit } = createAdmission(TIMEOUT_MS);
  const requestPermits = (keys: string[]) => keys.map((key) => acquirePermit('sync', key));
  const permits = await Promise.all(requestPermits(['a', 'b']));
  const outcomes = Promise.all(requestPermits(['a', 'c']).map(getOutcome));
  await vi.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(await outcomes).toEqual(['rate_limited', 'service_unavailable']);

  for (const permit of permits) permit.releaseAllSlots();
  expect(await Promise.all(requestPermits(['a', 'c']).map(getOutcome))).toEqual([
    'admitted',
    'admitted',
  ]);
});

test('failed work releases its permit', async () => {
  const { runWithPermit } = createAdmission(TIMEOUT_MS);
  const failure = runWithPermit('bulk', 'a', () => Promise.reject(new Error('failure')));
  await expect(failure).rejects.toThrow('failure');
  expect(await runWithPermit('bulk', 'a', async () => 'result')).toBe('result');
});
