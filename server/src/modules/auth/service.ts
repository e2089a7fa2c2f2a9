import type {
  EmailCredentials,
  PasswordChange,
  PasswordCredentials,
  SignedIn,
  SignUp,
  VerificationResult,
} from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import type { User } from '@rackmates/core/models/users';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { NewUser, UserAccount, UserKey } from '../users/service';
import {
  createCodeRequester,
  type CodeRequestDependencies,
  type RequestCode,
} from './codeRequests';
import { createEmailChanger, type ChangeEmail } from './emailChange';
import {
  createEmailVerification,
  type EmailVerification,
  type EmailVerificationDependencies,
} from './emailVerification';
import { hashPassword, verifyPassword } from './secrets';
import { createSessions, type SessionDependencies, type Sessions } from './sessions';

export { createAuthAttemptLimits } from './attemptLimits';

export interface AuthService
  extends
    Omit<Sessions, 'revokeUserSessions' | 'anonymizeUserSessions'>,
    Pick<EmailVerification, 'verifyLink' | 'consumeCredentials' | 'deleteExpiredCodes'> {
  requestCode: RequestCode;
  changeEmail: ChangeEmail;
  /** Creates an account for an address that the caller has verified. */
  createAccount: (database: Database, user: NewUser, password: string | null) => Promise<User>;
  /** A repeated call signs in to the account that the first one created. */
  signUp: (signUp: SignUp) => Promise<SignedIn>;
  /** With `password`, also replaces the password and revokes every earlier session. */
  signInWithEmail: (
    request: EmailCredentials & { password?: string; deviceName?: string },
  ) => Promise<VerificationResult>;
  signInWithPassword: (request: PasswordCredentials & { deviceName?: string }) => Promise<SignedIn>;
  changePassword: (user: User, keptSessionId: string, change: PasswordChange) => Promise<User>;
  /** Invalidates the user's sessions, code and sign-up token, and closes their sockets. */
  revokeCredentials: (transaction: Transaction, user: User) => Promise<void>;
  /** As `revokeCredentials`, but the sessions outlive the user row and answer `account_deleted`. */
  applyAccountDeletion: (transaction: Transaction, user: User) => Promise<void>;
}

type AuthDependencies = CodeRequestDependencies &
  EmailVerificationDependencies &
  SessionDependencies;

function createWrongCredentialsError(): ApiError {
  return new ApiError('wrong_credentials', 'email and password match no account');
}

export function createAuthService(dependencies: AuthDependencies): AuthService {
  const { clock, database, runTransaction, users } = dependencies;
  const { anonymizeUserSessions, revokeUserSessions, ...sessions } = createSessions(dependencies);
  const verification = createEmailVerification(dependencies);
  const { consumeCredentials, createSignUpToken, deleteVerifications, lockSignUpToken } =
    verification;

  const createAccount: AuthService['createAccount'] = async (database, user, password) =>
    users.createUser(database, user, password && (await hashPassword(password)));

  async function startSession(
    transaction: Transaction,
    { user, isSuspended }: Pick<UserAccount, 'user' | 'isSuspended'>,
    deviceName: string | undefined,
  ): Promise<SignedIn> {
    if (isSuspended) throw new ApiError('account_suspended', 'The operator suspended the account');
    const token = await sessions.createSession(transaction.database, user.id, deviceName);
    return { status: 'signedIn', user, token };
  }

  async function revokeCredentials(
    transaction: Transaction,
    user: User,
    keptSessionId: string | null = null,
  ): Promise<void> {
    await revokeUserSessions(transaction, user.id, keptSessionId);
    await verification.revokeCodes(transaction, user.email);
  }

  async function replacePassword(
    transaction: Transaction,
    user: User,
    passwordHash: string,
    keptSessionId?: string,
  ): Promise<User> {
    await revokeCredentials(transaction, user, keptSessionId);
    return users.updateUser(transaction, user.id, {
      passwordHash,
      passwordSetAt: new Date(clock.now()),
    });
  }

  /** Runs `work` on the locked account if `password` is its password. Hashing holds no connection. */
  async function runWithPassword<Result>(
    key: UserKey,
    password: string,
    work: (transaction: Transaction, account: UserAccount) => Promise<Result>,
  ): Promise<Result> {
    const passwordHash = (await users.findAccount(database, key))?.passwordHash;
    if (!(await verifyPassword(passwordHash, password))) throw createWrongCredentialsError();
    return runTransaction(async (transaction) => {
      const account = await users.lockAccount(transaction, key);
      // The password may have changed while it was being verified.
      if (!account || account.passwordHash !== passwordHash) throw createWrongCredentialsError();
      return work(transaction, account);
    });
  }

  return {
    ...sessions,
    consumeCredentials,
    verifyLink: verification.verifyLink,
    deleteExpiredCodes: verification.deleteExpiredCodes,
    requestCode: createCodeRequester(dependencies, verification),
    changeEmail: createEmailChanger(dependencies, verification),
    createAccount,
    revokeCredentials,

    async applyAccountDeletion(transaction, user) {
      await anonymizeUserSessions(transaction, user.id);
      await deleteVerifications(transaction, user.email);
    },

    signUp: ({
      email,
      signUpToken,
      password,
      displayName,
      unit,
      bodyweightKg,
      timeZone,
      deviceName,
    }) =>
      runTransaction(async (transaction) => {
        await lockSignUpToken(transaction, email, signUpToken);
        const existingAccount = await users.lockAccount(transaction, { email });
        if (existingAccount) return startSession(transaction, existingAccount, deviceName);
        const newUser = { email, displayName, unit, bodyweightKg, timeZone };
        const user = await createAccount(transaction.database, newUser, password);
        return startSession(transaction, { user, isSuspended: false }, deviceName);
      }),

    async signInWithEmail({ password, deviceName, ...credentials }) {
      const { email } = credentials;
      await consumeCredentials(credentials);
      const passwordHash = password && (await hashPassword(password));
      return runTransaction(async (transaction): Promise<VerificationResult> => {
        const account = await users.lockAccount(transaction, { email });
        if (!account) {
          return { status: 'noAccount', signUpToken: await createSignUpToken(transaction, email) };
        }
        // Only a reset revokes links: a stolen session could otherwise repeat a password change
        // to keep the owner out.
        if (passwordHash) await verification.revokeLinks(transaction, email);
        const user = passwordHash
          ? await replacePassword(transaction, account.user, passwordHash)
          : account.user;
        return startSession(transaction, { ...account, user }, deviceName);
      });
    },

    signInWithPassword: ({ email, password, deviceName }) =>
      runWithPassword({ email }, password, (transaction, account) =>
        startSession(transaction, account, deviceName),
      ),

    async changePassword({ id: userId, email, hasPassword }, keptSessionId, change) {
      const { password, currentPassword = '', code, linkToken } = change;
      const credentials = linkToken ? { email, linkToken } : code && { email, code };
      const passwordHash = await hashPassword(password);
      if (hasPassword && !credentials) {
        return runWithPassword({ id: userId }, currentPassword, (transaction, { user }) =>
          replacePassword(transaction, user, passwordHash, keptSessionId),
        );
      }
      if (credentials) await consumeCredentials(credentials);
      return runTransaction(async (transaction) => {
        const user = await users.lockUser(transaction, userId);
        // Another session may have set the first password in the meantime.
        if (user.hasPassword && !credentials) throw createWrongCredentialsError();
        return replacePassword(transaction, user, passwordHash, keptSessionId);
      });
    },
  };
}
