import type {
  Crew,
  CrewChanges,
  CrewPreview,
  CrewRemoval,
  NewCrew,
} from '@rackmates/core/models/crews';
import { ApiError } from '@rackmates/core/models/errors';
import type { User } from '@rackmates/core/models/users';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { extractInviteKey, generateCrewCode } from '@rackmates/core/rules/crewCodes';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { LockedUser } from '../changes';
import { createNotFoundError } from '../errors';
import type { UsersService } from '../users/service';
import { createMembershipOperations, type MembershipDependencies } from './membershipOperations';
import { deleteCrewPicture } from './pictures';
import { listRemovals } from './removalRepository';
import * as repository from './repository';

export interface CrewsService {
  listCrews: (userId: string) => Promise<Crew[]>;
  /** A repeated `crewId` gives the owner's existing crew the values of `crew`. */
  createCrew: (userId: string, crewId: string, crew: NewCrew) => Promise<Crew>;
  joinCrew: (userId: string, typedCode: string) => Promise<Crew>;
  previewCrew: (typedCode: string) => Promise<CrewPreview>;
  /** Deletes the previous picture. */
  setPicture: (ownerId: string, crewId: string, pictureId: string | null) => Promise<Crew>;
  deletePictureAsOperator: (crewId: string) => Promise<void>;
  findPictureUploaderId: (crewId: string) => Promise<string | undefined>;
  updateCrew: (ownerId: string, crewId: string, changes: CrewChanges) => Promise<Crew>;
  regenerateCode: (ownerId: string, crewId: string) => Promise<Crew>;
  /** Also regenerates the code, so that the removed member cannot rejoin with it. */
  removeMember: (ownerId: string, crewId: string, memberId: string) => Promise<Crew>;
  leaveCrew: (userId: string, crewId: string) => Promise<void>;
  leaveAllCrews: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  /**
   * Transfers the crews that the user owns, and regenerates the code of each of their crews, so
   * that they cannot rejoin with a new account. The user remains a member.
   */
  applySuspension: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  listRemovals: (database: Database, userId: string) => Promise<CrewRemoval[]>;
  getBootstrap: (database: Database, user: User) => Promise<Crew[]>;
}

interface CrewsDependencies
  extends MembershipDependencies, Pick<Infrastructure, 'database' | 'random' | 'runTransaction'> {
  users: UsersService;
}

const MAX_REMOVAL_AGE_MS = 30 * DAY_MS;

type CrewChange = (transaction: Transaction) => Promise<void>;

const createUnknownCodeError = (): ApiError =>
  new ApiError('crew_code_not_found', 'No crew has this code');

async function getCrew(database: Database, crewId: string, userId: string): Promise<Crew> {
  const crew = (await repository.listCrews(database, userId)).find(({ id }) => id === crewId);
  if (!crew) throw createNotFoundError('crewId', crewId);
  return crew;
}

export function createCrewsService(dependencies: CrewsDependencies): CrewsService {
  const { media, memberships, messages, random, runTransaction, users, weeks } = dependencies;
  const { addMember, addOwner, endMembership, replaceOwner } =
    createMembershipOperations(dependencies);

  async function generateUnusedCode(database: Database): Promise<string> {
    const code = generateCrewCode(random.nextInt);
    return (await repository.findCrewIdByCode(database, code))
      ? generateUnusedCode(database)
      : code;
  }

  async function regenerateCode({ database }: Transaction, crewId: string): Promise<void> {
    await repository.replaceInvitation(database, crewId, await generateUnusedCode(database));
  }

  async function lockCrewByCode(transaction: Transaction, code: string): Promise<string> {
    const crewId = await repository.findCrewIdByCode(transaction.database, code);
    if (crewId) await memberships.lockCrews(transaction, [crewId]);
    // The code may have been replaced, or the crew deleted, before the lock was granted.
    if (!crewId || crewId !== (await repository.findCrewIdByCode(transaction.database, code))) {
      throw createUnknownCodeError();
    }
    return crewId;
  }

  async function changeCrewAsOwner(
    transaction: Transaction,
    ownerId: string,
    crewId: string,
    changeCrew: CrewChange,
  ): Promise<Crew> {
    await Promise.all([
      users.lockUser(transaction, ownerId),
      memberships.lockCrews(transaction, [crewId]),
      memberships.assertCrewOwner(transaction.database, crewId, ownerId),
    ]);
    await changeCrew(transaction);
    const crew = await getCrew(transaction.database, crewId, ownerId);
    const memberIds = crew.members.map(({ id }) => id);
    transaction.emitEvent(memberIds, 'crew:update', { crewId });
    return crew;
  }

  function runAsOwner(ownerId: string, crewId: string, changeCrew: CrewChange): Promise<Crew> {
    return runTransaction((transaction) =>
      changeCrewAsOwner(transaction, ownerId, crewId, changeCrew),
    );
  }

  return {
    listCrews: (userId) => repository.listCrews(dependencies.database, userId),

    createCrew: (userId, crewId, { name, weeklyGoal, allowsAwayWeeks }) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        const user = await users.lockUser(transaction, userId);
        const code = await generateUnusedCode(database);
        const createdAt = new Date(dependencies.clock.now());
        if (await repository.insertCrew(database, { id: crewId, name, code, createdAt })) {
          await addOwner(transaction, crewId, user, weeklyGoal);
        }
        const crew = await getCrew(database, crewId, userId);
        if (crew.ownerId !== userId) throw createNotFoundError('crewId', crewId);
        const isAwayOptionChanged =
          allowsAwayWeeks !== undefined && allowsAwayWeeks !== crew.allowsAwayWeeks;
        if (crew.name === name && crew.weeklyGoal === weeklyGoal && !isAwayOptionChanged)
          return crew;
        return changeCrewAsOwner(transaction, userId, crewId, async () => {
          await repository.updateCrew(database, crewId, { name });
          if (isAwayOptionChanged) await weeks.setAwayOption(transaction, crewId, allowsAwayWeeks);
          if (crew.weeklyGoal === weeklyGoal) return;
          await weeks.correctCrewGoal(transaction, crewId, weeklyGoal);
        });
      }),

    joinCrew: (userId, typedCode) =>
      runTransaction(async (transaction) => {
        const user = await users.lockUser(transaction, userId);
        const crewId = await lockCrewByCode(transaction, extractInviteKey(typedCode));
        await addMember(transaction, crewId, user);
        return getCrew(transaction.database, crewId, userId);
      }),

    async previewCrew(typedCode) {
      const preview = await repository.findCrewPreview(
        dependencies.database,
        extractInviteKey(typedCode),
      );
      if (!preview) throw createUnknownCodeError();
      return preview;
    },

    setPicture: (ownerId, crewId, pictureId) =>
      runAsOwner(ownerId, crewId, async (transaction) => {
        const previous = await repository.findCrewPicture(transaction.database, crewId);
        await media.replaceMedia(transaction, ownerId, previous?.id ?? null, pictureId);
        await repository.updateCrew(transaction.database, crewId, { pictureId });
      }),

    deletePictureAsOperator: (crewId) =>
      runTransaction(async (transaction) => {
        await memberships.lockCrews(transaction, [crewId]);
        const memberIds = await memberships.listMemberIds(transaction.database, crewId);
        if (memberIds.length === 0) throw createNotFoundError('crewId', crewId);
        await deleteCrewPicture(media, transaction, crewId);
        transaction.emitEvent(memberIds, 'crew:update', { crewId });
      }),

    findPictureUploaderId: async (crewId) =>
      (await repository.findCrewPicture(dependencies.database, crewId))?.userId,

    updateCrew: (ownerId, crewId, { name, allowsAwayWeeks }) =>
      runAsOwner(ownerId, crewId, async (transaction) => {
        if (name !== undefined) await repository.updateCrew(transaction.database, crewId, { name });
        if (allowsAwayWeeks === undefined) return;
        if (await weeks.setAwayOption(transaction, crewId, allowsAwayWeeks)) {
          const type = allowsAwayWeeks ? 'awayWeeksAllowed' : 'awayWeeksDisallowed';
          await messages.postNotice(transaction, { crewId, userId: ownerId }, { type });
        }
      }),

    regenerateCode: (ownerId, crewId) =>
      runAsOwner(ownerId, crewId, (transaction) => regenerateCode(transaction, crewId)),

    removeMember: (ownerId, crewId, memberId) =>
      runAsOwner(ownerId, crewId, async (transaction) => {
        if (memberId === ownerId) {
          throw new ApiError('invalid_input', 'userId must differ from the id of the owner');
        }
        await endMembership(transaction, crewId, memberId, 'removed');
        await regenerateCode(transaction, crewId);
      }),

    leaveCrew: (userId, crewId) =>
      runTransaction(async (transaction) => {
        await Promise.all([
          users.lockUser(transaction, userId),
          memberships.lockCrews(transaction, [crewId]),
          memberships.assertCrewMember(transaction.database, crewId, userId),
        ]);
        await endMembership(transaction, crewId, userId);
      }),

    async leaveAllCrews(transaction, { user, crewIds }) {
      for (const crewId of crewIds) await endMembership(transaction, crewId, user.id);
    },

    async applySuspension(transaction, { user, crewIds }) {
      const { database, emitEvent } = transaction;
      for (const crewId of crewIds) {
        const role = await memberships.findRole(database, crewId, user.id);
        if (role === 'owner') await replaceOwner(transaction, crewId, user.id);
        await regenerateCode(transaction, crewId);
        emitEvent(await memberships.listMemberIds(database, crewId), 'crew:update', { crewId });
      }
    },

    listRemovals: (database, userId) =>
      listRemovals(database, userId, new Date(dependencies.clock.now() - MAX_REMOVAL_AGE_MS)),

    getBootstrap: (database, user) => repository.listCrews(database, user.id),
  };
}
