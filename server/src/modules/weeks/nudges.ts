import { ApiError } from '@rackmates/core/models/errors';
import type { Nudge, RecentNudges } from '@rackmates/core/models/nudges';
import { isMemberAway } from '@rackmates/core/rules/awayWeeks';
import { getWeekStart } from '@rackmates/core/rules/calendar';
import { canBeNudged, createNudgeText, NUDGE_INTERVAL_MS } from '@rackmates/core/rules/nudges';
import { advanceGoalSchedule, getWorkoutCount } from '@rackmates/core/rules/weeks';
import type { Database } from '../../infrastructure/database/database';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import type { MessagesService } from '../messages/service';
import type { UsersService } from '../users/service';
import { getCrewGoal, type CrewGoal } from './goalRepository';
import { listNudgesAfter, upsertNudge } from './nudgeRepository';

export interface NudgeOperations {
  listNudges: (database: Database, userId: string) => Promise<RecentNudges>;
  /** A block suppresses the message and changes nothing else, so the result does not reveal it. */
  nudgeMember: (senderId: string, crewId: string, recipientId: string) => Promise<Nudge>;
}

export interface NudgeDependencies extends Pick<Infrastructure, 'clock' | 'runTransaction'> {
  memberships: MembershipsService;
  messages: MessagesService;
  users: UsersService;
}

/** Returns the workouts that the member needs in their own current week; rejects unless they can be nudged. */
function requireRemainingCount(goal: CrewGoal, userId: string, now: number): number {
  const member = goal.members.find((candidate) => candidate.userId === userId);
  if (!member) throw createNotFoundError('userId', userId);
  const weekStart = getWeekStart(now, member.timeZone);
  const { weeklyGoal } = advanceGoalSchedule(goal, weekStart);
  const remainingCount = weeklyGoal - getWorkoutCount(member, weekStart);
  if (!canBeNudged({ isMet: remainingCount <= 0, isAway: isMemberAway(member, weekStart) })) {
    throw new ApiError('member_not_behind', `userId ${userId} has met the goal or is away`);
  }
  return remainingCount;
}

export function createNudgeOperations({
  clock,
  memberships,
  messages,
  runTransaction,
  users,
}: NudgeDependencies): NudgeOperations {
  const listNudges: NudgeOperations['listNudges'] = async (database, userId) => ({
    nudges: await listNudgesAfter(database, userId, clock.now() - NUDGE_INTERVAL_MS),
  });

  return {
    listNudges,

    nudgeMember: (senderId, crewId, recipientId) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        // The sender's lock makes the interval exact; the crew's orders this with the recipient's deletion.
        const [, , , { nudges }] = await Promise.all([
          users.lockUser(transaction, senderId),
          memberships.lockCrews(transaction, [crewId]),
          memberships.assertCrewMember(database, crewId, senderId),
          listNudges(database, senderId),
        ]);
        if (recipientId === senderId) {
          throw new ApiError('forbidden', `userId ${recipientId} must not be the acting user`);
        }
        const recentNudge = nudges.find((nudge) => nudge.recipientId === recipientId);
        if (recentNudge) return recentNudge;

        const sentAt = clock.now();
        const goal = await getCrewGoal(database, crewId, sentAt);
        const body = createNudgeText(requireRemainingCount(goal, recipientId, sentAt));
        const nudge = { recipientId, sentAt };
        transaction.deferWrite(upsertNudge(database, senderId, nudge));
        transaction.emitEvent([senderId], 'nudge:sent', nudge);
        if (!(await users.hasBlockBetween(database, senderId, recipientId))) {
          await messages.insertDirectMessage(transaction, { senderId, recipientId, body });
        }
        return nudge;
      }),
  };
}
