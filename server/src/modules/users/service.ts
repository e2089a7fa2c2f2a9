import { ApiError } from '@rackmates/core/models/errors';
import {
  DEFAULT_REST_SEC,
  type AccountBootstrap,
  type PublicUser,
  type User,
} from '@rackmates/core/models/users';
import { DEFAULT_EQUIPPED } from '@rackmates/core/catalog/cosmetics';
import type { Database } from '../../infrastructure/database/database';
import type { UserBlocks } from '../../infrastructure/database/schema';
import type { Transaction } from '../../infrastructure/database/transaction';
import { createAccountDeletedError } from '../../infrastructure/http/session';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import { listBodyweightEntries, saveCurrentBodyweight, saveWeighIns } from './bodyweightRepository';
import * as repository from './repository';

export type UserAccount = repository.UserAccount;
export type UserKey = repository.UserKey;
export type NewUser = Pick<User, 'email' | 'displayName' | 'unit' | 'bodyweightKg' | 'timeZone'>;
export type UserChanges = Partial<
  Omit<User, 'id' | 'hasPassword' | 'createdAt' | 'rankStandardChosenAt'> & {
    rankStandardChosenAt: Date;
    passwordHash: string;
    passwordSetAt: Date;
    suspendedAt: Date | null;
  }
>;

export interface UsersService {
  createUser: (database: Database, user: NewUser, passwordHash: string | null) => Promise<User>;
  /** Returns the acting user; rejects with `account_deleted` when there is none. */
  getUser: (database: Database, userId: string) => Promise<User>;
  /** As `getUser`, and locks the row. This is the first lock of a transaction. */
  lockUser: (transaction: Transaction, userId: string) => Promise<User>;
  findAccount: (database: Database, key: UserKey) => Promise<UserAccount | undefined>;
  /** As `findAccount`, and takes the lock of `lockUser`. */
  lockAccount: (transaction: Transaction, key: UserKey) => Promise<UserAccount | undefined>;
  /** Increments the revision unless `changes` sets it, also when `changes` is empty. */
  updateUser: (transaction: Transaction, userId: string, changes: UserChanges) => Promise<User>;
  /** Writes `user.bodyweightKg` to the log. Returns the earliest time whose bodyweight can have changed. */
  logBodyweight: (transaction: Transaction, user: User) => Promise<number>;
  saveWeighIns: typeof saveWeighIns;
  listBodyweightEntries: typeof listBodyweightEntries;
  /** From then on, the functions above treat the account as missing. */
  markUserDeleted: (database: Database, userId: string) => Promise<void>;
  listDeletedUserIds: (database: Database) => Promise<string[]>;
  /** Foreign keys delete or anonymize the user's rows in other tables. */
  deleteUser: (database: Database, userId: string) => Promise<void>;
  insertBlock: (database: Database, block: UserBlocks) => Promise<void>;
  deleteBlock: (database: Database, block: UserBlocks) => Promise<void>;
  listBlockerIds: (database: Database, blockedId: string) => Promise<string[]>;
  listPublicUsers: (database: Database, userIds: readonly string[]) => Promise<PublicUser[]>;
  /** Rejects with `not_found` unless the other user is in, or has written in, one of the user's threads. */
  assertContact: (database: Database, userId: string, otherUserId: string) => Promise<void>;
  hasBlockBetween: (database: Database, userId: string, otherUserId: string) => Promise<boolean>;
  /** Rejects with `user_blocked` when either user blocks the other. */
  assertNotBlocked: (database: Database, userId: string, otherUserId: string) => Promise<void>;
  getBootstrap: (database: Database, user: User) => Promise<AccountBootstrap>;
}

function requireUser(user: User | undefined): User {
  if (!user) throw createAccountDeletedError();
  return user;
}

export function createUsersService({ clock }: Pick<Infrastructure, 'clock'>): UsersService {
  return {
    async createUser(database, newUser, passwordHash) {
      const user = await repository.insertUser(database, {
        ...newUser,
        passwordHash,
        passwordSetAt: passwordHash === null ? null : new Date(clock.now()),
        restDefaultSec: DEFAULT_REST_SEC,
        equipped: DEFAULT_EQUIPPED,
        createdAt: new Date(clock.now()),
      });
      if (user.bodyweightKg !== null) {
        await saveCurrentBodyweight(database, user, user.createdAt);
      }
      return user;
    },

    getUser: async (database, userId) =>
      requireUser(
        (await repository.findAccount(database, { id: userId }, { shouldLock: false }))?.user,
      ),

    lockUser: ({ database }, userId) => repository.lockUser(database, userId).then(requireUser),

    findAccount: (database, key) => repository.findAccount(database, key, { shouldLock: false }),

    lockAccount: ({ database }, key) => repository.findAccount(database, key, { shouldLock: true }),

    updateUser: ({ database }, userId, changes) => repository.updateUser(database, userId, changes),

    logBodyweight: ({ database }, user) => saveCurrentBodyweight(database, user, clock.now()),

    saveWeighIns,
    listBodyweightEntries,
    markUserDeleted: repository.markUserDeleted,
    listDeletedUserIds: repository.listDeletedUserIds,
    deleteUser: repository.deleteUser,
    insertBlock: repository.insertBlock,
    deleteBlock: repository.deleteBlock,
    listBlockerIds: repository.listBlockerIds,
    hasBlockBetween: repository.hasBlockBetween,
    listPublicUsers: repository.listPublicUsers,

    async assertContact(database, userId, otherUserId) {
      if (userId === otherUserId) {
        throw new ApiError('forbidden', `userId ${otherUserId} must not be the acting user`);
      }
      if (!(await repository.isContact(database, userId, otherUserId))) {
        throw createNotFoundError('userId', otherUserId);
      }
    },

    async assertNotBlocked(database, userId, otherUserId) {
      if (await repository.hasBlockBetween(database, userId, otherUserId)) {
        throw new ApiError('user_blocked', `A block exists with userId ${otherUserId}`);
      }
    },

    async getBootstrap(database, user) {
      return { user, blockedUsers: await repository.listBlockedUsers(database, user.id) };
    },
  };
}
