import type { Pool } from 'pg';
import {
  createAttemptLimiter,
  createIpAddressLimiter,
  type LimitAttempt,
} from '../../infrastructure/attemptLimiter';

interface AuthAttemptLimits {
  /** By IP address; `addressBudgets.ts` has the limit per e-mail address. */
  limitCodeAttempt: LimitAttempt<string>;
  limitPasswordAttempt: LimitAttempt;
}

/**
 * The counts are in PostgreSQL, so the API and the deletion page share them. The limits per IP
 * address allow for many users behind one NAT gateway. A link token cannot be guessed and has no limit.
 */
export function createAuthAttemptLimits(pool: Pool): AuthAttemptLimits {
  return {
    limitCodeAttempt: createIpAddressLimiter(pool, {
      name: 'failed codes',
      countedOutcomes: ['wrong_code'],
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
