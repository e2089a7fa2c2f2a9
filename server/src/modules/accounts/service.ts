import type { PlannedWorkoutsService } from '../planned-workouts/service';
import type { ProfileUpdate } from '@rackmates/core/models/accounts';
import type { EmailCredentials } from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { publicUserSchema, type AccountBootstrap, type User } from '@rackmates/core/models/users';
import { omitOutdatedStandard } from '@rackmates/core/rules/profileChanges';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { AuthService } from '../auth/service';
import type { ChallengesService } from '../challenges/service';
import type { CrewProgrammesService } from '../crew-programmes/service';
import type { CrewsService } from '../crews/service';
import type { LiveWorkoutsService } from '../live-workouts/service';
import type { MembershipsService } from '../memberships/service';
import type { PersonalRecordsService } from '../personal-records/service';
import type { UserChanges, UserKey } from '../users/service';
import type { WeeksService } from '../weeks/service';
import { createAccountErasure, type AccountErasure, type ErasureDependencies } from './erasure';

export interface AccountsService extends Pick<AccountErasure, 'eraseDeletedAccounts'> {
  getAccount: (userId: string) => Promise<AccountBootstrap>;
  updateProfile: (userId: string, update: ProfileUpdate) => Promise<User>;
  /** Deletes the previous picture. */
  setPicture: (userId: string, pictureId: string | null) => Promise<User>;
  blockUser: (userId: string, blockedId: string) => Promise<AccountBootstrap>;
  unblockUser: (userId: string, blockedId: string) => Promise<AccountBootstrap>;
  deleteAccount: (userId: string) => Promise<void>;
  /** Returns whether the verified address had an account. */
  deleteAccountWithCode: (credentials: EmailCredentials) => Promise<boolean>;
  /** For the operator. Returns whether the account existed. */
  deleteAccountByKey: (key: UserKey) => Promise<boolean>;
  /** For the operator. A suspended account keeps its data, and loses sign-in and crew ownership. */
  setSuspended: (key: UserKey, isSuspended: boolean) => Promise<User>;
}

interface AccountsDependencies extends ErasureDependencies, Pick<Infrastructure, 'clock'> {
  auth: AuthService;
  challenges: ChallengesService;
  crewProgrammes: CrewProgrammesService;
  crews: CrewsService;
  liveWorkouts: Pick<LiveWorkoutsService, 'applyUserBlock'>;
  memberships: MembershipsService;
  personalRecords: PersonalRecordsService;
  plannedWorkouts: PlannedWorkoutsService;
  weeks: WeeksService;
}

export function createAccountsService(dependencies: AccountsDependencies): AccountsService {
  const { clock, database, runTransaction, auth, challenges, crews } = dependencies;
  const { memberships, messages, personalRecords, users, weeks } = dependencies;
  const { eraseAccount, eraseDeletedAccounts } = createAccountErasure(dependencies);

  /** Crew-mates are notified only of a new name or picture, so that they cannot observe a private change. */
  async function saveUser(
    transaction: Transaction,
    previous: User,
    changes: UserChanges,
  ): Promise<User> {
    const user = await users.updateUser(transaction, previous.id, changes);
    const crewMateIds =
      user.displayName === previous.displayName && user.pictureId === previous.pictureId
        ? []
        : await memberships.listCrewMateIds(transaction.database, user.id);
    transaction.emitEvent([user.id, ...crewMateIds], 'user:update', publicUserSchema.parse(user));
    return user;
  }

  /** The user's revision also orders the versions of their list of blocked users. */
  function changeBlocks(
    userId: string,
    applyChange: (transaction: Transaction) => Promise<void>,
  ): Promise<AccountBootstrap> {
    return runTransaction(async (transaction) => {
      const user = await users.lockUser(transaction, userId);
      await applyChange(transaction);
      return users.getBootstrap(transaction.database, await saveUser(transaction, user, {}));
    });
  }

  /** Ends all access to and by the account. Its data is erased after the commit, which frees the crews. */
  async function deleteLockedUser(transaction: Transaction, user: User): Promise<void> {
    const crewIds = await memberships.lockUserCrews(transaction, user.id);
    await auth.applyAccountDeletion(transaction, user);
    // Leaving locks the crew threads, so no message can arrive after the anonymization.
    await crews.leaveAllCrews(transaction, { user, crewIds });
    await messages.closeDirectThreads(transaction, user.id);
    await challenges.anonymizeUser(transaction, user.id);
    await dependencies.crewProgrammes.anonymizeUser(transaction, user.id);
    await users.markUserDeleted(transaction.database, user.id);
    // The restore guide finds the deletions that a backup lacks by this line.
    transaction.runAfterCommit(() =>
      dependencies.logger.warn({ deletedUserId: user.id }, 'account deleted'),
    );
    transaction.runAfterCommit(() => eraseAccount(user.id));
  }

  function deleteAccountByKey(key: UserKey): Promise<boolean> {
    return runTransaction(async (transaction) => {
      const account = await users.lockAccount(transaction, key);
      if (account) await deleteLockedUser(transaction, account.user);
      return account !== undefined;
    });
  }

  return {
    deleteAccountByKey,
    eraseDeletedAccounts,

    getAccount: async (userId) =>
      users.getBootstrap(database, await users.getUser(database, userId)),

    updateProfile: (userId, { lostRevision, ...requestedChanges }) =>
      runTransaction(async (transaction) => {
        const previous = await users.lockUser(transaction, userId);
        const revision = lostRevision ?? previous.revision + 1;
        if (revision <= previous.revision) return previous;
        const crewIds = await memberships.lockUserCrews(transaction, userId);
        const { rankStandardChosenAt = Infinity, ...changes } = omitOutdatedStandard(
          requestedChanges,
          previous,
        );
        const choiceTime = changes.rankStandard && {
          rankStandardChosenAt: new Date(Math.min(rankStandardChosenAt, clock.now())),
        };
        const user = await saveUser(transaction, previous, { ...changes, ...choiceTime, revision });
        if (user.rankStandard !== previous.rankStandard) {
          await personalRecords.applyStandardChange(transaction, { user, crewIds });
        }
        if (user.bodyweightKg !== previous.bodyweightKg) {
          const since = await users.logBodyweight(transaction, user);
          await personalRecords.applyBodyweightChange(transaction, { user, crewIds }, since);
        }
        if (user.timeZone !== previous.timeZone) {
          await weeks.applyTimeZoneChange(transaction, { user, crewIds }, previous.timeZone);
          await challenges.applyTimeZoneChange(transaction, { user, crewIds });
        }
        return user;
      }),

    setPicture: (userId, pictureId) =>
      runTransaction(async (transaction) => {
        const user = await users.lockUser(transaction, userId);
        await dependencies.media.replaceMedia(
          transaction,
          userId,
          user.pictureId ?? null,
          pictureId,
        );
        return saveUser(transaction, user, { pictureId });
      }),

    blockUser: (userId, blockedId) =>
      changeBlocks(userId, async (transaction) => {
        await users.assertContact(transaction.database, userId, blockedId);
        await memberships.lockUserCrews(transaction, userId);
        await users.insertBlock(transaction.database, { blockerId: userId, blockedId });
        await dependencies.liveWorkouts.applyUserBlock(transaction, userId, blockedId);
        await challenges.applyUserBlock(transaction, userId, blockedId);
        await dependencies.plannedWorkouts.applyUserBlock(transaction, userId, blockedId);
      }),

    unblockUser: (userId, blockedId) =>
      changeBlocks(userId, ({ database }) =>
        users.deleteBlock(database, { blockerId: userId, blockedId }),
      ),

    deleteAccount: (userId) =>
      runTransaction(async (transaction) =>
        deleteLockedUser(transaction, await users.lockUser(transaction, userId)),
      ),

    async deleteAccountWithCode(credentials) {
      await auth.consumeCredentials(credentials);
      return deleteAccountByKey({ email: credentials.email });
    },

    setSuspended: (key, isSuspended) =>
      runTransaction(async (transaction) => {
        const account = await users.lockAccount(transaction, key);
        if (!account) throw new ApiError('not_found', `No account matches ${JSON.stringify(key)}`);
        const suspendedAt = isSuspended ? new Date(clock.now()) : null;
        const user = await users.updateUser(transaction, account.user.id, { suspendedAt });
        if (isSuspended) {
          const crewIds = await memberships.lockUserCrews(transaction, user.id);
          await auth.revokeCredentials(transaction, user);
          await crews.applySuspension(transaction, { user, crewIds });
        }
        return user;
      }),
  };
}
