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

/** `readCrews` runs after the lock, since an owner can remove the user while that is awaited. */
async function lockAndReadCrews<Crews>(
  database: Database,
  userId: string,
  readCrews: () => Promise<Crews>,
): Promise<Crews> {
  const [, crews] = await Promise.all([repository.lockUserCrews(database, userId), readCrews()]);
  return crews;
}

export function createMembershipsService(): MembershipsService {
  return {
    lockCrews: ({ database }, crewIds) => repository.lockCrews(database, crewIds),

    lockUserCrews: ({ database }, userId) =>
      lockAndReadCrews(database, userId, () => repository.listCrewIds(database, userId)),

    lockHistoryScope: ({ database }, userId, since) =>
      lockAndReadCrews(database, userId, () => repository.getHistoryScope(database, userId, since)),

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
