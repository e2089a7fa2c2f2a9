import type { DropSource } from '@rackmates/core/rules/drops';
import { advanceStreak, getWeekOutcome, LATE_SYNC_WINDOW_MS } from '@rackmates/core/rules/streaks';
import {
  addWeeks,
  advanceGoalSchedule,
  hasJoinedByWeekEnd,
  selectRequiredMembers,
} from '@rackmates/core/rules/weeks';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { DropsService } from '../drops/service';
import type { MessagesService } from '../messages/service';
import {
  listWeeksFrom,
  listWeeksOfCrews,
  updateProgress,
  updateStreak,
  type StoredWeek,
} from './closedWeekRepository';
import { countWeekWorkouts, getCrewGoal, type CrewGoal } from './goalRepository';
import { createStreakPostDraft } from './streakPosts';

export interface MemberWeekDependencies extends Pick<Infrastructure, 'clock'> {
  drops: DropsService;
  messages: MessagesService;
}

interface MemberWeek {
  userId: string;
  weekStart: string;
}

interface MemberCount extends MemberWeek {
  workoutCount: number;
}

/** One crew's state for the member's week. */
interface CrewWeekState {
  goal: CrewGoal;
  closedWeek: StoredWeek | undefined;
}

interface MemberWeekState {
  count: MemberCount;
  /** The crews in which the week still accepts workouts. */
  states: CrewWeekState[];
}

/** The week before a crew's first never closes, but a member further west can join during it. */
function isAcceptingWorkouts(
  { goal, closedWeek }: CrewWeekState,
  weekStart: string,
  now: number,
): boolean {
  return closedWeek
    ? now <= closedWeek.closedAt.getTime() + LATE_SYNC_WINDOW_MS
    : weekStart >= addWeeks(goal.openWeekStart, -1);
}

/** An away member still earns the crew's drop. */
function listWeekMembers({ progress, awayProgress }: StoredWeek): StoredWeek['progress'] {
  return [...progress, ...awayProgress];
}

function hasEarnedDrop(
  { goal, closedWeek }: CrewWeekState,
  { userId, weekStart, workoutCount }: MemberCount,
): boolean {
  const { weeklyGoal } = closedWeek ?? advanceGoalSchedule(goal, weekStart);
  const wasMember =
    goal.members.some(
      (member) => member.userId === userId && hasJoinedByWeekEnd(member, weekStart),
    ) ||
    // A member who has left and rejoined since has a later join date, but still has their row.
    (closedWeek ? listWeekMembers(closedWeek) : []).some((entry) => entry.userId === userId);
  return wasMember && workoutCount >= weeklyGoal;
}

function listDropSources(states: readonly CrewWeekState[], count: MemberCount): DropSource[] {
  return states
    .filter((state) => hasEarnedDrop(state, count))
    .map(({ goal, closedWeek }) => {
      const members = closedWeek
        ? listWeekMembers(closedWeek)
        : selectRequiredMembers(goal.members, count.weekStart);
      return { crewId: goal.crewId, isSolo: members.length === 0 };
    });
}

/** Raises the member's stored count, and never lowers it. Returns whether the week became met. */
async function reviseClosedWeek(
  database: Database,
  week: StoredWeek,
  { userId, workoutCount }: MemberCount,
): Promise<boolean> {
  const storedEntry = week.progress.find((entry) => entry.userId === userId);
  if (!storedEntry || workoutCount <= storedEntry.workoutCount) return false;
  const revisedEntry = { userId, workoutCount, isMet: workoutCount >= week.weeklyGoal };
  await updateProgress(database, week, revisedEntry);
  const progress = week.progress.map((entry) => (entry === storedEntry ? revisedEntry : entry));
  return getWeekOutcome(week) !== 'met' && getWeekOutcome({ ...week, progress }) === 'met';
}

/** Derives the streak of `revisedWeek` and every later week again, and returns the current one. */
async function recomputeStreak(database: Database, revisedWeek: StoredWeek): Promise<number> {
  const previousWeek = {
    crewId: revisedWeek.crewId,
    weekStart: addWeeks(revisedWeek.weekStart, -1),
  };
  let streakWeeks = 0;
  for (const week of await listWeeksFrom(database, previousWeek)) {
    streakWeeks =
      week.weekStart === previousWeek.weekStart
        ? week.streakWeeks
        : advanceStreak(streakWeeks, getWeekOutcome(week));
    if (streakWeeks !== week.streakWeeks) await updateStreak(database, week, streakWeeks);
  }
  return streakWeeks;
}

async function restoreStreak(
  { clock, messages }: MemberWeekDependencies,
  transaction: Transaction,
  goal: CrewGoal,
  revisedWeek: StoredWeek,
): Promise<CrewGoal> {
  const streakWeeks = await recomputeStreak(transaction.database, revisedWeek);
  const draft = createStreakPostDraft(goal.crewId, {
    weekStart: revisedWeek.weekStart,
    outcome: 'restored',
    previousStreakWeeks: goal.streakWeeks,
    streakWeeks,
  });
  await messages.upsertCrewPosts(transaction, [draft]);
  // Read again, since endedStreak derives from the revised weeks.
  return { ...(await getCrewGoal(transaction.database, goal.crewId, clock.now())), streakWeeks };
}

export async function countMemberWeek(
  database: Database,
  { userId, weekStart }: MemberWeek,
): Promise<MemberCount> {
  return { userId, weekStart, workoutCount: await countWeekWorkouts(database, userId, weekStart) };
}

/** Grants the drops that a locked user has earned in one week. Their crews need not be locked. */
export async function grantWeekDrops(
  { clock, drops }: MemberWeekDependencies,
  transaction: Transaction,
  goals: readonly CrewGoal[],
  count: MemberCount,
): Promise<MemberWeekState> {
  const { userId, weekStart } = count;
  const crewIds = goals.map(({ crewId }) => crewId);
  const closedWeeks = goals.some(({ openWeekStart }) => weekStart < openWeekStart)
    ? await listWeeksOfCrews(transaction.database, crewIds, weekStart)
    : [];
  const states = goals
    .map((goal) => ({ goal, closedWeek: closedWeeks.find(({ crewId }) => crewId === goal.crewId) }))
    .filter((state) => isAcceptingWorkouts(state, weekStart, clock.now()));
  await drops.grantDrops(transaction, userId, weekStart, listDropSources(states, count));
  return { count, states };
}

/** Credits a member's week to the recently closed weeks of locked crews. Returns `goals` with any restored streak. */
export async function reviseClosedWeeks(
  dependencies: MemberWeekDependencies,
  transaction: Transaction,
  goals: readonly CrewGoal[],
  { count, states }: MemberWeekState,
): Promise<CrewGoal[]> {
  const goalsByCrewId = new Map(goals.map((goal) => [goal.crewId, goal]));
  for (const { goal, closedWeek } of states) {
    if (closedWeek && (await reviseClosedWeek(transaction.database, closedWeek, count))) {
      goalsByCrewId.set(
        goal.crewId,
        await restoreStreak(dependencies, transaction, goal, closedWeek),
      );
    }
  }
  return [...goalsByCrewId.values()];
}
