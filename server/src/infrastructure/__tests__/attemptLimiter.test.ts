import { ApiError, type ErrorCode } from '@rackmates/core/models/errors';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { createAttemptLimiter } from '../attemptLimiter';

const server = await startTestServer();
afterAll(server.close);
const { pool } = server.services;
beforeEach(() => pool.query('DELETE FROM rate_limits'));

const limitAttempt = createAttemptLimiter(pool, {
  name: 'failed codes',
  countedOutcomes: ['wrong_code'],
  maxPerSubject: 2,
  maxPerIpAddress: 3,
});

/** Runs one failing attempt per item of `errorCodes`, and returns the codes of the rejections. */
async function runAttempts(subject: string, errorCodes: ErrorCode[]): Promise<ErrorCode[]> {
  const receivedCodes = [];
  for (const errorCode of errorCodes) {
    const result = limitAttempt({ subject, ipAddress: '192.0.2.1' }, () =>
      Promise.reject(new ApiError(errorCode, 'The attempt failed')),
    );
    receivedCodes.push(await result.catch(({ code }) => code));
  }
  return receivedCodes;
}

test('an outcome outside countedOutcomes does not count', async () => {
  const errorCodes: ErrorCode[] = [
    'internal_error',
    'account_suspended',
    'wrong_code',
    'wrong_code',
  ];
  expect(await runAttempts('alex', [...errorCodes, 'wrong_code'])).toEqual([
    ...errorCodes,
    'rate_limited',
  ]);
});

test('the refused attempts of one subject do not count against its IP address', async () => {
  await runAttempts('alex', Array(10).fill('wrong_code'));
  expect(await runAttempts('maya', ['wrong_code', 'wrong_code'])).toEqual([
    'wrong_code',
    'rate_limited',
  ]);
});
