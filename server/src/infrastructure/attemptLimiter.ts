import { ApiError, type ErrorCode } from '@rackmates/core/models/errors';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashSecret } from './hash';
import { createQuota } from './quotas';

const WINDOW_SEC = 15 * 60;

type AttemptOutcome = ErrorCode | 'success';

interface AttemptLimits {
  /** Names what is counted, as in "code requests". */
  name: string;
  countedOutcomes: readonly AttemptOutcome[];
  maxPerSubject: number;
  maxPerIpAddress: number;
}

interface AttemptSource {
  /** An e-mail address or a user id. */
  subject: string;
  ipAddress: string;
}

/** Rejects with `rate_limited`, without running `attempt`, once `source` has reached the limit. */
export type LimitAttempt<Source = AttemptSource> = <Result>(
  source: Source,
  attempt: () => Promise<Result>,
) => Promise<Result>;

function getOutcome(result: Promise<unknown>): Promise<AttemptOutcome> {
  return result.then(
    () => 'success',
    (error: unknown) => (error instanceof ApiError ? error.code : 'internal_error'),
  );
}

function createScopeLimiter(
  pool: Pool,
  { name, countedOutcomes }: Pick<AttemptLimits, 'name' | 'countedOutcomes'>,
  scope: string,
  maxCount: number,
): LimitAttempt<string> {
  const description = `${name} per ${scope}`;
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: description,
    points: maxCount,
    duration: WINDOW_SEC,
  });
  const consumeQuota = createQuota(limiter, description);
  return async (key, attempt) => {
    // Counting first and refunding afterwards keeps concurrent attempts within the limit.
    await consumeQuota(hashSecret(key));
    const result = attempt();
    if (!countedOutcomes.includes(await getOutcome(result))) {
      await limiter.reward(hashSecret(key));
    }
    return result;
  };
}

/** As `createAttemptLimiter`, for attempts whose subject is limited elsewhere. */
export function createIpAddressLimiter(
  pool: Pool,
  limits: Omit<AttemptLimits, 'maxPerSubject'>,
): LimitAttempt<string> {
  return createScopeLimiter(pool, limits, 'IP address', limits.maxPerIpAddress);
}

/** Counts attempts per 15 minutes in PostgreSQL, exactly across nodes. Call it outside transactions. */
export function createAttemptLimiter(pool: Pool, limits: AttemptLimits): LimitAttempt {
  const limitBySubject = createScopeLimiter(pool, limits, 'account', limits.maxPerSubject);
  const limitByIpAddress = createIpAddressLimiter(pool, limits);
  return ({ subject, ipAddress }, attempt) =>
    limitByIpAddress(ipAddress, () => limitBySubject(subject, attempt));
}
