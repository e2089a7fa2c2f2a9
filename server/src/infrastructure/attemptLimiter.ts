import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashSecret } from './hash';
import { createQuota } from './quotas';

const WINDOW_SEC = 15 * 60;

export interface AttemptSource {
  /** An e-mail address or a user id. */
  subject: string;
  ipAddress: string;
}

/** Counts attempts per 15 minutes in PostgreSQL, exactly across nodes. Call it outside transactions. */
export interface AttemptLimiter {
  /** Rejects with `rate_limited` past either limit. Call it before the attempt, so that concurrent ones count. */
  consumeAttempt: (source: AttemptSource) => Promise<void>;
  /** Takes a successful attempt back, for limits that count failures only. */
  refundAttempt: (source: AttemptSource) => Promise<void>;
}

interface AttemptLimits {
  /** Names what is counted, as in "code requests". */
  name: string;
  maxPerSubject: number;
  maxPerIpAddress: number;
}

export function createAttemptLimiter(
  pool: Pool,
  { name, maxPerSubject, maxPerIpAddress }: AttemptLimits,
): AttemptLimiter {
  const createLimiter = (scope: string, points: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: `${name}:${scope}`,
      points,
      duration: WINDOW_SEC,
    });
  const subjectLimiter = createLimiter('subject', maxPerSubject);
  const ipAddressLimiter = createLimiter('ip', maxPerIpAddress);
  const consumeSubjectQuota = createQuota(subjectLimiter, `${name} per account`);
  const consumeIpAddressQuota = createQuota(ipAddressLimiter, `${name} per IP address`);

  return {
    async consumeAttempt({ subject, ipAddress }) {
      await consumeIpAddressQuota(hashSecret(ipAddress));
      await consumeSubjectQuota(hashSecret(subject));
    },
    async refundAttempt({ subject, ipAddress }) {
      await ipAddressLimiter.reward(hashSecret(ipAddress));
      await subjectLimiter.reward(hashSecret(subject));
    },
  };
}
