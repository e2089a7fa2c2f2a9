import { randomInt } from 'node:crypto';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  MAX_EMAIL_CODE_ATTEMPTS,
  type CodeCredentials,
  type EmailCredentials,
  type LinkCredentials,
} from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import type { Transaction } from '../../infrastructure/database/transaction';
import { hashSecret } from '../../infrastructure/hash';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { assertMailBudget, assertWrongCodeBudget, BUDGET_WINDOW_MS } from './addressBudgets';
import { createAuthMails, type AuthMailDependencies } from './mails';
import { generateSecret, hashPassword, verifyPassword } from './secrets';
import * as repository from './verificationRepository';

const SIGN_UP_TOKEN_LIFETIME_MINUTES = 60;

/**
 * Proves control of an address. It never reads accounts, so it cannot reveal whether one exists.
 * Call the functions that take no transaction outside one, because a failure must count.
 */
export interface EmailVerification {
  /** Mails a code, which replaces the previous one, and a link, which replaces none. */
  sendCode: (email: string) => Promise<void>;
  /** Rejects with `wrong_code`, `expired_code` or `rate_limited`. A correct code stays valid. */
  verifyCode: (credentials: CodeCredentials) => Promise<repository.CodeRow>;
  /** Rejects with `expired_code`. The link stays valid. */
  verifyLink: (credentials: LinkCredentials) => Promise<repository.CodeRow>;
  /** Verifies the code or the link of a mail, and invalidates both. */
  consumeCredentials: (credentials: EmailCredentials) => Promise<void>;
  createSignUpToken: (transaction: Transaction, email: string) => Promise<string>;
  /** Rejects with `expired_code`. The lock serializes concurrent sign-ups for one address. */
  lockSignUpToken: (transaction: Transaction, email: string, token: string) => Promise<void>;
  /** Invalidates the code and the sign-up token, and keeps the links and the budgets. */
  revokeCodes: (transaction: Transaction, email: string) => Promise<void>;
  revokeLinks: (transaction: Transaction, email: string) => Promise<void>;
  deleteVerifications: (transaction: Transaction, email: string) => Promise<void>;
  deleteExpiredCodes: () => Promise<void>;
}

export type EmailVerificationDependencies = AuthMailDependencies &
  Pick<Infrastructure, 'clock' | 'database' | 'runTransaction'>;

function createExpiredError(field: string): ApiError {
  return new ApiError('expired_code', `${field} is expired, consumed or replaced`);
}

export function createEmailVerification(
  dependencies: EmailVerificationDependencies,
): EmailVerification {
  const { clock, database, runTransaction } = dependencies;
  const { sendCodeMail } = createAuthMails(dependencies);
  const getNow = (): Date => new Date(clock.now());
  const getExpiry = (minutes: number): Date => new Date(clock.now() + minutes * MINUTE_MS);

  /** Counts the attempt before the code is compared, so that concurrent ones cannot exceed a limit. */
  function recordCodeAttempt(email: string): Promise<repository.CodeRow> {
    return runTransaction(async (transaction) => {
      const rows = await repository.lockCodes(transaction.database, hashSecret(email));
      const row = rows.find(({ codeHash, expiresAt }) => codeHash !== null && expiresAt > getNow());
      if (!row || row.attemptCount >= MAX_EMAIL_CODE_ATTEMPTS) throw createExpiredError('code');
      assertWrongCodeBudget(rows, clock.now());
      await repository.addAttempts(transaction.database, row.id, 1);
      return row;
    });
  }

  const verifyCode: EmailVerification['verifyCode'] = async ({ email, code }) => {
    const row = await recordCodeAttempt(email);
    if (!(await verifyPassword(row.codeHash, code))) {
      throw new ApiError('wrong_code', 'code is not the latest one sent to email');
    }
    await repository.addAttempts(database, row.id, -1);
    return row;
  };

  const verifyLink: EmailVerification['verifyLink'] = async ({ email, linkToken }) => {
    const key = { emailHash: hashSecret(email), linkHash: hashSecret(linkToken) };
    const row = await repository.findLink(database, key, getNow());
    if (!row) throw createExpiredError('linkToken');
    return row;
  };

  return {
    verifyCode,
    verifyLink,

    async sendCode(email) {
      const emailHash = hashSecret(email);
      const linkToken = generateSecret();
      const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
      // The row precedes the mail, so that concurrent requests cannot exceed the budget.
      const id = await runTransaction(async (transaction) => {
        assertMailBudget(await repository.lockCodes(transaction.database, emailHash), clock.now());
        return repository.insertLink(transaction.database, {
          emailHash,
          linkHash: hashSecret(linkToken),
          attemptCount: 0,
          createdAt: getNow(),
          expiresAt: getExpiry(EMAIL_CODE_LIFETIME_MINUTES),
        });
      });
      try {
        // A fast hash of six digits can be reversed at once, so a code is hashed like a password.
        const codeHash = await hashPassword(code);
        // Mailing first leaves the previous code valid when SMTP fails.
        await sendCodeMail({ email, linkToken }, code);
        await runTransaction((transaction) =>
          repository.replaceCode(transaction.database, { id, emailHash, codeHash }),
        );
      } catch (error) {
        await repository.deleteCode(database, id);
        throw error;
      }
    },

    async consumeCredentials(credentials) {
      const isCode = 'code' in credentials;
      const { id, emailHash } = await (isCode ? verifyCode(credentials) : verifyLink(credentials));
      if (!(await repository.consumeCode(database, id))) {
        throw createExpiredError(isCode ? 'code' : 'linkToken');
      }
      await repository.deleteConsumedCodes(database, emailHash);
    },

    async createSignUpToken(transaction, email) {
      const token = generateSecret();
      await repository.upsertSignUpToken(transaction.database, {
        emailHash: hashSecret(email),
        tokenHash: hashSecret(token),
        expiresAt: getExpiry(SIGN_UP_TOKEN_LIFETIME_MINUTES),
      });
      return token;
    },

    async lockSignUpToken(transaction, email, token) {
      const key = { emailHash: hashSecret(email), tokenHash: hashSecret(token) };
      if (!(await repository.lockSignUpToken(transaction.database, key, getNow()))) {
        throw createExpiredError('signUpToken');
      }
    },

    revokeCodes: (transaction, email) =>
      repository.revokeCodes(transaction.database, hashSecret(email)),

    revokeLinks: (transaction, email) =>
      repository.updateCodes(transaction.database, hashSecret(email), { linkHash: null }),

    deleteVerifications: (transaction, email) =>
      repository.deleteVerifications(transaction.database, hashSecret(email)),

    async deleteExpiredCodes() {
      const windowStart = new Date(clock.now() - BUDGET_WINDOW_MS);
      await repository.deleteExpiredRows(database, 'emailCodes', windowStart);
      await repository.deleteExpiredRows(database, 'signUpTokens', getNow());
    },
  };
}
