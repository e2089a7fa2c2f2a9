import type {
  CodeCredentials,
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
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { NewUser, UserAccount, UserKey, UsersService } from '../users/service';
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
    Omit<Sessions, 'revokeUserSessions' | 'disconnectUser'>,
    Pick<EmailVerification, 'sendCode' | 'consumeCode' | 'deleteExpiredCodes'> {
  /** Creates an account for an address that the caller has verified. */
  createAccount: (database: Database, user: NewUser, password: string | null) => Promise<User>;
  /** A repeated call signs in to the account that the first one created. */
  signUp: (signUp: SignUp) => Promise<SignedIn>;
  /** With `newPassword`, also replaces the password and revokes every earlier session. */
  signInWithCode: (
    credentials: CodeCredentials,
    newPassword?: string,
  ) => Promise<VerificationResult>;
  signInWithPassword: (credentials: PasswordCredentials) => Promise<SignedIn>;
  changePassword: (user: User, keptSessionId: string, change: PasswordChange) => Promise<User>;
  /** Invalidates the user's sessions, code and sign-up token, and closes their sockets. */
  revokeCredentials: (transaction: Transaction, user: User) => Promise<void>;
  /** As `revokeCredentials`, but the sessions outlive the user row and answer `account_deleted`. */
  applyAccountDeletion: (transaction: Transaction, user: User) => Promise<void>;
}

interface AuthDependencies
  extends
    EmailVerificationDependencies,
    SessionDependencies,
    Pick<Infrastructure, 'runTransaction'> {
  users: UsersService;
}

function createWrongCredentialsError(): ApiError {
  return new ApiError('wrong_credentials', 'email and password match no account');
}

export function createAuthService(dependencies: AuthDependencies): AuthService {
  const { database, runTransaction, users } = dependencies;
  const { disconnectUser, revokeUserSessions, ...sessions } = createSessions(dependencies);
  const { createSignUpToken, lockSignUpToken, deleteVerifications, ...codes } =
    createEmailVerification(dependencies);

  const createAccount: AuthService['createAccount'] = async (database, user, password) =>
    users.createUser(database, user, password && (await hashPassword(password)));

  async function startSession(
    transaction: Transaction,
    { user, isSuspended }: Omit<UserAccount, 'passwordHash'>,
  ): Promise<SignedIn> {
    if (isSuspended) throw new ApiError('account_suspended', 'The operator suspended the account');
    const token = await sessions.createSession(transaction.database, user.id);
    return { status: 'signedIn', user, token };
  }

  async function revokeCredentials(
    transaction: Transaction,
    user: User,
    keptSessionId: string | null = null,
  ): Promise<void> {
    await revokeUserSessions(transaction, user.id, keptSessionId);
    await deleteVerifications(transaction, user.email);
  }

  async function replacePassword(
    transaction: Transaction,
    user: User,
    passwordHash: string,
    keptSessionId?: string,
  ): Promise<User> {
    await revokeCredentials(transaction, user, keptSessionId);
    return users.updateUser(transaction, user.id, { passwordHash });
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
    ...codes,
    createAccount,
    revokeCredentials,

    async applyAccountDeletion(transaction, user) {
      await disconnectUser(transaction, user.id);
      await deleteVerifications(transaction, user.email);
    },

    signUp: ({ email, signUpToken, password, displayName, unit, bodyweightKg, timeZone }) =>
      runTransaction(async (transaction) => {
        await lockSignUpToken(transaction, email, signUpToken);
        const existingAccount = await users.lockAccount(transaction, { email });
        if (existingAccount) return startSession(transaction, existingAccount);
        const newUser = { email, displayName, unit, bodyweightKg, timeZone };
        const user = await createAccount(transaction.database, newUser, password);
        return startSession(transaction, { user, isSuspended: false });
      }),

    async signInWithCode({ email, code }, newPassword) {
      await codes.consumeCode({ email, code });
      const passwordHash = newPassword && (await hashPassword(newPassword));
      return runTransaction(async (transaction): Promise<VerificationResult> => {
        const account = await users.lockAccount(transaction, { email });
        if (!account) {
          return { status: 'noAccount', signUpToken: await createSignUpToken(transaction, email) };
        }
        const user = passwordHash
          ? await replacePassword(transaction, account.user, passwordHash)
          : account.user;
        return startSession(transaction, { ...account, user });
      });
    },

    signInWithPassword: ({ email, password }) => runWithPassword({ email }, password, startSession),

    async changePassword({ id: userId, email, hasPassword }, keptSessionId, change) {
      const { password, currentPassword = '', code } = change;
      const passwordHash = await hashPassword(password);
      if (hasPassword && code === undefined) {
        return runWithPassword({ id: userId }, currentPassword, (transaction, { user }) =>
          replacePassword(transaction, user, passwordHash, keptSessionId),
        );
      }
      if (code !== undefined) await codes.consumeCode({ email, code });
      return runTransaction(async (transaction) => {
        const user = await users.lockUser(transaction, userId);
        // Another session may have set the first password in the meantime.
        if (user.hasPassword && code === undefined) throw createWrongCredentialsError();
        return replacePassword(transaction, user, passwordHash, keptSessionId);
      });
    },
  };
}
