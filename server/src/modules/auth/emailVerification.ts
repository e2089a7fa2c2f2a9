import { randomInt } from 'node:crypto';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  MAX_EMAIL_CODE_ATTEMPTS,
  type CodeCredentials,
} from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import type { Transaction } from '../../infrastructure/database/transaction';
import { hashSecret } from '../../infrastructure/hash';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { Mail } from '../../infrastructure/mailer';
import { generateSecret, hashPassword, verifyPassword } from './secrets';
import * as repository from './verificationRepository';

const SIGN_UP_TOKEN_LIFETIME_MINUTES = 60;

/** Proves control of an address. It never reads accounts, so it cannot reveal whether one exists. */
export interface EmailVerification {
  sendCode: (email: string) => Promise<void>;
  /** Rejects with `wrong_code` or `expired_code`. Call it outside transactions: a failure must count. */
  consumeCode: (credentials: CodeCredentials) => Promise<void>;
  createSignUpToken: (transaction: Transaction, email: string) => Promise<string>;
  /** Rejects with `expired_code`. The lock serializes concurrent sign-ups for one address. */
  lockSignUpToken: (transaction: Transaction, email: string, token: string) => Promise<void>;
  deleteVerifications: (transaction: Transaction, email: string) => Promise<void>;
  deleteExpiredCodes: () => Promise<void>;
}

export type EmailVerificationDependencies = Pick<
  Infrastructure,
  'clock' | 'database' | 'logger' | 'mailer'
>;

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Rackmates code`,
    text: [
      `Your Rackmates code is ${code}`,
      `It works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Whoever has it can sign in to or delete an account with this address, so don't share it.`,
      "If you didn't ask for a code, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

function createExpiredError(field: string): ApiError {
  return new ApiError('expired_code', `${field} is expired, consumed or replaced`);
}

export function createEmailVerification({
  clock,
  database,
  logger,
  mailer,
}: EmailVerificationDependencies): EmailVerification {
  const getNow = (): Date => new Date(clock.now());
  const getExpiry = (minutes: number): Date => new Date(clock.now() + minutes * MINUTE_MS);

  return {
    async sendCode(email) {
      const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
      // A fast hash of six digits can be reversed at once, so a code is hashed like a password.
      const codeHash = await hashPassword(code);
      // Mailing first leaves the previous code valid when SMTP fails.
      await mailer.sendMail(buildCodeMail(email, code)).catch((error: NodeJS.ErrnoException) => {
        // The error's message can quote the recipient.
        logger.error({ errorCode: error.code }, 'code mail failed');
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail');
      });
      await repository.upsertCode(database, {
        emailHash: hashSecret(email),
        codeHash,
        attemptCount: 0,
        expiresAt: getExpiry(EMAIL_CODE_LIFETIME_MINUTES),
      });
    },

    async consumeCode({ email, code }) {
      const storedCode = await repository.recordCodeAttempt(
        database,
        hashSecret(email),
        MAX_EMAIL_CODE_ATTEMPTS,
        getNow(),
      );
      if (!storedCode) throw createExpiredError('code');
      if (!(await verifyPassword(storedCode.codeHash, code))) {
        throw new ApiError('wrong_code', 'code is not the latest one sent to email');
      }
      if (!(await repository.deleteCode(database, storedCode))) throw createExpiredError('code');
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

    deleteVerifications: (transaction, email) =>
      repository.deleteVerifications(transaction.database, hashSecret(email)),

    deleteExpiredCodes: () => repository.deleteExpiredVerifications(database, getNow()),
  };
}
