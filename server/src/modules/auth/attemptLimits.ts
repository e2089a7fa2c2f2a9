import type { Pool } from 'pg';
import { createAttemptLimiter, type AttemptSource } from '../../infrastructure/attemptLimiter';

/** Rejects with `rate_limited`, without running `attempt`, once `source` has reached the limit. */
type LimitAttempt = <Result>(
  source: AttemptSource,
  attempt: () => Promise<Result>,
) => Promise<Result>;

export interface AuthAttemptLimits {
  limitCodeRequest: LimitAttempt;
  limitCodeAttempt: LimitAttempt;
  limitPasswordAttempt: LimitAttempt;
}

/** The limits per IP address leave room for everyone on a gym's Wi-Fi. */
const CODE_REQUESTS = { name: 'code requests', maxPerSubject: 5, maxPerIpAddress: 200 };
const FAILED_CODES = { name: 'failed codes', maxPerSubject: 50, maxPerIpAddress: 300 };
const FAILED_PASSWORDS = { name: 'failed passwords', maxPerSubject: 10, maxPerIpAddress: 300 };

/** The counts are in PostgreSQL, so the API and the deletion page share them. */
export function createAuthAttemptLimits(pool: Pool): AuthAttemptLimits {
  function createLimit(
    limits: typeof CODE_REQUESTS,
    countedStatus: PromiseSettledResult<unknown>['status'],
  ): LimitAttempt {
    const { consumeAttempt, refundAttempt } = createAttemptLimiter(pool, limits);
    return async (source, attempt) => {
      await consumeAttempt(source);
      const result = attempt();
      const [{ status }] = await Promise.allSettled([result]);
      if (status !== countedStatus) await refundAttempt(source);
      return result;
    };
  }

  return {
    limitCodeRequest: createLimit(CODE_REQUESTS, 'fulfilled'),
    limitCodeAttempt: createLimit(FAILED_CODES, 'rejected'),
    limitPasswordAttempt: createLimit(FAILED_PASSWORDS, 'rejected'),
  };
}
