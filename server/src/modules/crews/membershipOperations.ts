import type { PlannedWorkoutsService } from '../planned-workouts/service';
import type { CrewMember } from '@rackmates/core/models/crews';
import { ApiError } from '@rackmates/core/models/errors';
import { MAX_CREW_MEMBERS, MAX_CREWS_PER_USER } from '@rackmates/core/models/limits';
import type { User } from '@rackmates/core/models/users';
import { getFirstRequiredWeekStart } from '@rackmates/core/rules/weeks';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ChallengesService } from '../challenges/service';
import type { MembershipChange } from '../changes';
import type { CrewProgrammesService } from '../crew-programmes/service';
import { createNotFoundError } from '../errors';
import type { MediaService } from '../media/service';
import type { MembershipsService } from '../memberships/service';
import type { MessagesService } from '../messages/service';
import type { WeeksService } from '../weeks/service';
import { deleteCrewPicture } from './pictures';
import { markRemoved } from './removalRepository';
import * as repository from './repository';

export interface MembershipDependencies extends Pick<Infrastructure, 'clock'> {
  challenges: ChallengesService;
  crewProgrammes: CrewProgrammesService;
  media: MediaService;
  memberships: MembershipsService;
  messages: MessagesService;
  plannedWorkouts: PlannedWorkoutsService;
  weeks: WeeksService;
}

/** Each function needs the acting user and the crew locked, which makes the limits exact. */
interface MembershipOperations {
  addOwner: (
    transaction: Transaction,
    crewId: string,
    user: User,
    weeklyGoal: number,
  ) => Promise<void>;
  addMember: (transaction: Transaction, crewId: string, user: User) => Promise<void>;
  endMembership: (
    transaction: Transaction,
    crewId: string,
    userId: string,
    reason?: 'left' | 'removed',
  ) => Promise<void>;
  replaceOwner: (transaction: Transaction, crewId: string, ownerId: string) => Promise<void>;
}

export function createMembershipOperations(
  dependencies: MembershipDependencies,
): MembershipOperations {
  const { challenges, clock, memberships, messages, weeks } = dependencies;

  /** Everything that follows from a membership being inserted or deleted, in order. */
  async function applyMembershipChange(
    transaction: Transaction,
    change: MembershipChange,
  ): Promise<void> {
    const { crewId, userId } = change;
    const memberIds = await memberships.listMemberIds(transaction.database, crewId);
    transaction.emitEvent([userId, ...memberIds], 'crew:update', { crewId });
    // Chat access changes first, so that the posts below reach exactly the current members.
    await messages.applyMembershipChange(transaction, change);
    await dependencies.plannedWorkouts.applyMembershipChange(transaction, change);
    if (memberIds.length === 0) {
      await messages.deleteCrewThread(transaction, crewId);
      await deleteCrewPicture(dependencies.media, transaction, crewId);
      return repository.deleteCrew(transaction.database, crewId);
    }
    await weeks.applyMembershipChange(transaction, change);
    await dependencies.crewProgrammes.applyMembershipChange(transaction, change);
    await challenges.applyMembershipChange(transaction, change);
  }

  async function insertMembership(
    { database }: Transaction,
    crewId: string,
    user: User,
    role: CrewMember['role'],
  ): Promise<void> {
    const [crewIds, memberIds] = await Promise.all([
      memberships.listCrewIds(database, user.id),
      memberships.listMemberIds(database, crewId),
    ]);
    if (crewIds.includes(crewId)) {
      throw new ApiError('already_member', `The user is a member of crewId ${crewId}`);
    }
    if (crewIds.length >= MAX_CREWS_PER_USER) {
      throw new ApiError('crew_limit_reached', `A user has at most ${MAX_CREWS_PER_USER} crews`);
    }
    if (memberIds.length >= MAX_CREW_MEMBERS) {
      throw new ApiError('crew_full', `A crew has at most ${MAX_CREW_MEMBERS} members`);
    }
    const now = clock.now();
    const formerMembership = await repository.deleteFormerMembership(database, crewId, user.id);
    await repository.insertMembership(database, {
      crewId,
      userId: user.id,
      role,
      joinedAt: new Date(now),
      firstRequiredWeekStart: getFirstRequiredWeekStart(now, user.timeZone, formerMembership),
    });
  }

  function postOwnerNotice(
    transaction: Transaction,
    crewId: string,
    userId: string,
  ): Promise<void> {
    return messages.postNotice(transaction, { crewId, userId }, { type: 'ownerChanged' });
  }

  return {
    async addOwner(transaction, crewId, user, weeklyGoal) {
      await insertMembership(transaction, crewId, user, 'owner');
      await weeks.createCrewGoal(transaction, crewId, weeklyGoal);
      await applyMembershipChange(transaction, { type: 'joined', crewId, userId: user.id });
    },

    async addMember(transaction, crewId, user) {
      await insertMembership(transaction, crewId, user, 'member');
      await applyMembershipChange(transaction, { type: 'joined', crewId, userId: user.id });
      await messages.postNotice(transaction, { crewId, userId: user.id }, { type: 'joined' });
    },

    async endMembership(transaction, crewId, userId, reason = 'left') {
      const { database } = transaction;
      const role = await repository.deleteMembership(
        database,
        crewId,
        userId,
        new Date(clock.now()),
      );
      if (!role) throw createNotFoundError('userId', userId);
      const successorId =
        role === 'owner' ? await repository.reassignOwner(database, crewId) : undefined;
      const hadProposals = await dependencies.plannedWorkouts.hasProposals(
        database,
        crewId,
        userId,
      );
      await applyMembershipChange(transaction, { type: 'left', crewId, userId });
      const isCrewDeleted = role === 'owner' && successorId === undefined;
      if (isCrewDeleted) return;
      const notice = { type: reason, ...(hadProposals && { hasCancelledPlans: true }) };
      await messages.postNotice(transaction, { crewId, userId }, notice);
      if (successorId) await postOwnerNotice(transaction, crewId, successorId);
      if (reason === 'removed') {
        transaction.emitEvent(
          [userId],
          'crew:removal',
          await markRemoved(database, crewId, userId),
        );
      }
    },

    async replaceOwner(transaction, crewId, ownerId) {
      const successorId = await repository.reassignOwner(transaction.database, crewId);
      if (successorId && successorId !== ownerId)
        await postOwnerNotice(transaction, crewId, successorId);
    },
  };
}
