import type { CrewMember } from '@rackmates/core/models/crews';
import { ApiError } from '@rackmates/core/models/errors';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { HistoryScope } from '../changes';
import { createNotFoundError } from '../errors';
import * as repository from './repository';

export interface MembershipsService {
  /** Locks the crews in id order. Lock the acting user first. */
  lockCrews: (transaction: Transaction, crewIds: readonly string[]) => Promise<void>;
  /** Locks every crew of a user who is already locked, and returns their ids. */
  lockUserCrews: (transaction: Transaction, userId: string) => Promise<string[]>;
  /** As `lockUserCrews`, for a change to the user's workouts that start at `since` or later. */
  lockHistoryScope: (
    transaction: Transaction,
    userId: string,
    since: number,
  ) => Promise<HistoryScope>;
  listCrewIds: (database: Database, userId: string) => Promise<string[]>;
  listMemberIds: (database: Database, crewId: string) => Promise<string[]>;
  /** Returns everyone who shares a crew with the user, without the user. */
  listCrewMateIds: (database: Database, userId: string) => Promise<string[]>;
  /** As `listCrewMateIds`, without those who have blocked the user or whom the user has blocked. */
  listUnblockedCrewMateIds: (database: Database, userId: string) => Promise<string[]>;
  /** Returns `undefined` unless the user is a member of the crew. */
  findRole: (
    database: Database,
    crewId: string,
    userId: string,
  ) => Promise<CrewMember['role'] | undefined>;
  isSelfOrCrewMate: (database: Database, viewerId: string, userId: string) => Promise<boolean>;
  /** Rejects with `not_found`, so that a non-member cannot tell whether the crew exists. */
  assertCrewMember: (database: Database, crewId: string, userId: string) => Promise<void>;
  /** As `assertCrewMember`, and rejects with `forbidden` for a member who is not the owner. */
  assertCrewOwner: (database: Database, crewId: string, userId: string) => Promise<void>;
  /** Rejects with `not_found` unless `userId` is the viewer or a current crew-mate. */
  assertSelfOrCrewMate: (database: Database, viewerId: string, userId: string) => Promise<void>;
}

/**
 * Returns whether the user had a crew. The caller reads the crews again, since an owner may have
 * removed the user while this transaction waited for the lock.
 */
async function lockCrewsOfUser(database: Database, userId: string): Promise<boolean> {
  const crewIds = await repository.listCrewIds(database, userId);
  if (crewIds.length > 0) await repository.lockCrews(database, crewIds);
  return crewIds.length > 0;
}

export function createMembershipsService(): MembershipsService {
  return {
    lockCrews: ({ database }, crewIds) => repository.lockCrews(database, crewIds),

    async lockUserCrews({ database }, userId) {
      return (await lockCrewsOfUser(database, userId))
        ? repository.listCrewIds(database, userId)
        : [];
    },

    async lockHistoryScope({ database }, userId, since) {
      return (await lockCrewsOfUser(database, userId))
        ? repository.getHistoryScope(database, userId, since)
        : { crewIds: [], crewProgrammeIds: [] };
    },

    listCrewIds: repository.listCrewIds,
    listMemberIds: repository.listMemberIds,
    listCrewMateIds: repository.listCrewMateIds,
    listUnblockedCrewMateIds: repository.listUnblockedCrewMateIds,
    findRole: repository.findRole,
    isSelfOrCrewMate: repository.isSelfOrCrewMate,

    async assertCrewMember(database, crewId, userId) {
      if (!(await repository.findRole(database, crewId, userId))) {
        throw createNotFoundError('crewId', crewId);
      }
    },

    async assertCrewOwner(database, crewId, userId) {
      const role = await repository.findRole(database, crewId, userId);
      if (!role) throw createNotFoundError('crewId', crewId);
      if (role !== 'owner') {
        throw new ApiError('forbidden', `The user must be the owner of crewId ${crewId}`);
      }
    },

    async assertSelfOrCrewMate(database, viewerId, userId) {
      if (!(await repository.isSelfOrCrewMate(database, viewerId, userId))) {
        throw createNotFoundError('userId', userId);
      }
    },
  };
}
