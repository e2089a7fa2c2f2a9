import { ApiError } from '@rackmates/core/models/errors';
import { createIpAddressLimiter } from '../../infrastructure/attemptLimiter';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { UsersService } from '../users/service';
import type { EmailVerification } from './emailVerification';

/** Rejects with `rate_limited` past a budget of `email` or `ipAddress`. */
export type RequestCode = (email: string, ipAddress: string) => Promise<void>;

export interface CodeRequestDependencies extends Pick<
  Infrastructure,
  'database' | 'logger' | 'pool'
> {
  users: UsersService;
}

export function createCodeRequester(
  { database, logger, pool, users }: CodeRequestDependencies,
  { sendCode }: EmailVerification,
): RequestCode {
  const limitRequest = createIpAddressLimiter(pool, {
    name: 'code requests',
    countedOutcomes: ['success'],
    maxPerIpAddress: 200,
  });

  async function sendCodeToAccount(email: string): Promise<void> {
    try {
      if (await users.findAccount(database, { email })) await sendCode(email);
    } catch (error) {
      if (!(error instanceof ApiError)) logger.error({ err: error }, 'code request failed');
    }
  }

  return async (email, ipAddress) => {
    const request = { isAdmitted: false };
    try {
      await limitRequest(ipAddress, () => {
        request.isAdmitted = true;
        return sendCode(email);
      });
    } finally {
      // Others behind the same gateway can spend the budget of ipAddress, so an account still gets
      // its mail. The response does not wait, because its duration would reveal the account.
      if (!request.isAdmitted) void sendCodeToAccount(email);
    }
  };
}
