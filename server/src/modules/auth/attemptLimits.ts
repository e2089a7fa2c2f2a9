import type { Pool } from 'pg';
import { createAttemptLimiter, type LimitAttempt } from '../../infrastructure/attemptLimiter';

interface AuthAttemptLimits {
  limitCodeRequest: LimitAttempt;
  limitCodeAttempt: LimitAttempt;
  limitPasswordAttempt: LimitAttempt;
}

/**
 * The counts are in PostgreSQL, so the API and the deletion page share them. The limits per IP
 * address allow for many users behind one NAT gateway.
 */
export function createAuthAttemptLimits(pool: Pool): AuthAttemptLimits {
  return {
    limitCodeRequest: createAttemptLimiter(pool, {
      name: 'code requests',
      countedOutcomes: ['success'],
      maxPerSubject: 5,
      maxPerIpAddress: 200,
    }),
    limitCodeAttempt: createAttemptLimiter(pool, {
      name: 'failed codes',
      countedOutcomes: ['wrong_code', 'expired_code'],
      maxPerSubject: 50,
      maxPerIpAddress: 300,
    }),
    limitPasswordAttempt: createAttemptLimiter(pool, {
      name: 'failed passwords',
      countedOutcomes: ['wrong_credentials'],
      maxPerSubject: 10,
      maxPerIpAddress: 300,
    }),
  };
}
