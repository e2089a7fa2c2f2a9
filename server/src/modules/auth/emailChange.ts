import { MIN_PASSWORD_AGE_DAYS, type EmailChange } from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { publicUserSchema, type User } from '@rackmates/core/models/users';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { createAccountDeletedError } from '../../infrastructure/http/session';
import type { Database } from '../../infrastructure/database/database';
import type { UserAccount, UsersService } from '../users/service';
import type { EmailVerification, EmailVerificationDependencies } from './emailVerification';
import { createAuthMails } from './mails';
import { verifyPassword } from './secrets';

/** A refusal consumes neither code. A repeated call returns the user unchanged. */
export type ChangeEmail = (userId: string, change: EmailChange) => Promise<User>;

export function createEmailChanger(
  dependencies: EmailVerificationDependencies & { users: UsersService },
  { deleteVerifications, verifyCode }: EmailVerification,
): ChangeEmail {
  const { clock, database, runTransaction, users } = dependencies;
  const { sendEmailChangeNotice } = createAuthMails(dependencies);

  async function verifyCurrentCode(email: string, code: string): Promise<void> {
    await verifyCode({ email, code }).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.status !== 400) throw error;
      throw new ApiError('wrong_current_code', 'currentCode is wrong, expired or replaced');
    });
  }

  /** A session alone can set the first password, so a recent one does not prove ownership. */
  async function verifyCurrentPassword(account: UserAccount, password: string): Promise<void> {
    if (!(await verifyPassword(account.passwordHash, password))) {
      throw new ApiError('wrong_credentials', 'currentPassword is not the password of the account');
    }
    if (clock.now() - (account.passwordSetAt ?? clock.now()) < MIN_PASSWORD_AGE_DAYS * DAY_MS) {
      throw new ApiError(
        'password_too_recent',
        `currentPassword must have been set at least ${MIN_PASSWORD_AGE_DAYS} days ago`,
      );
    }
  }

  async function assertEmailUnused(connection: Database, email: string): Promise<void> {
    if (await users.findAccount(connection, { email })) {
      throw new ApiError('email_taken', 'email belongs to another account');
    }
  }

  return async (userId, change) => {
    const { email, code } = change;
    const account = await users.findAccount(database, { id: userId });
    if (!account) throw createAccountDeletedError();
    const previousEmail = account.user.email;
    if (email === previousEmail) return account.user;

    await verifyCode({ email, code });
    await ('currentCode' in change
      ? verifyCurrentCode(previousEmail, change.currentCode)
      : verifyCurrentPassword(account, change.currentPassword));
    await assertEmailUnused(database, email);
    // Mailing first ensures that no address changes without its notice.
    await sendEmailChangeNotice(previousEmail, email);

    return runTransaction(async (transaction) => {
      const locked = await users.lockAccount(transaction, { id: userId });
      if (locked?.user.email !== previousEmail || locked.passwordHash !== account.passwordHash) {
        throw new ApiError('conflict', 'The address or password changed during the request');
      }
      await deleteVerifications(transaction, previousEmail);
      // This waits for a concurrent sign-up with, or change to, the same address.
      await deleteVerifications(transaction, email);
      await assertEmailUnused(transaction.database, email);
      const user = await users.updateUser(transaction, userId, { email });
      transaction.emitEvent([userId], 'user:update', publicUserSchema.parse(user));
      return user;
    });
  };
}
