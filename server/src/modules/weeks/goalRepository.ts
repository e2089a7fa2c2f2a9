import type { WeekMember, WeekStatus } from '@rackmates/core/models/weeks';
import { getEarliestCurrentWeekStart } from '@rackmates/core/rules/weeks';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import { createNotFoundError } from '../errors';

interface GoalMember extends WeekMember {
  timeZone: string;
}

/** A crew's stored goal state, with its current members and their counts from the open week on. */
export interface CrewGoal extends Omit<WeekStatus, 'closesAt' | 'members'> {
  bestStreakWeeks: number;
  members: GoalMember[];
}

export interface DueCrew {
  crewId: string;
  closesAt: Date;
}

function selectMembers(currentWeekStart: string) {
  const firstWeekStart = sql`least(open_week_start, ${currentWeekStart}::date)`;
  return sql<GoalMember[]>`(
    SELECT coalesce(json_agg(json_build_object(
      'userId', memberships.user_id,
      'firstRequiredWeekStart', first_required_week_start,
      'timeZone', users.time_zone,
      'progress', ARRAY(
        SELECT json_build_object('weekStart', week_start, 'workoutCount', count(*))
        FROM workouts
        WHERE workouts.user_id = memberships.user_id AND is_counted AND week_start >= ${firstWeekStart}
        GROUP BY week_start ORDER BY week_start
      ),
      'awayWeekStarts', ARRAY(
        SELECT week_start FROM away_weeks
        WHERE away_weeks.user_id = memberships.user_id AND week_start >= ${firstWeekStart}
        ORDER BY week_start
      )
    ) ORDER BY joined_at, memberships.user_id), '[]')
    FROM memberships JOIN users ON users.id = memberships.user_id
    WHERE memberships.crew_id = crew_goals.crew_id
  )`;
}

const previousWeeklyGoalColumn = sql<number | null>`(
  SELECT weekly_goal FROM closed_weeks
  WHERE (crew_id, week_start) = (crew_goals.crew_id, crew_goals.open_week_start - 7)
)`.as('previousWeeklyGoal');

/** The latest week with a streak, unless it is the last closed week, whose streak is the current one. */
const endedStreakColumn = sql<WeekStatus['endedStreak']>`(
  SELECT CASE WHEN week_start < crew_goals.open_week_start - 7
    THEN json_build_object('streakWeeks', streak_weeks, 'missedWeekStart', week_start + 7) END
  FROM closed_weeks
  WHERE crew_id = crew_goals.crew_id AND streak_weeks > 0
  ORDER BY week_start DESC LIMIT 1
)`.as('endedStreak');

const bestStreakColumn = sql<number>`(
  SELECT coalesce(max(streak_weeks), 0) FROM closed_weeks WHERE crew_id = crew_goals.crew_id
)`.as('bestStreakWeeks');

const listGoalRows = precompileQuery(
  (database, crewIds: readonly string[], currentWeekStart: string) =>
    database
      .selectFrom('crewGoals')
      .select(['crewId', 'weeklyGoal', 'goalChanges', 'streakWeeks', 'openWeekStart', 'revision'])
      .select(['awayPeriods', bestStreakColumn])
      .select([
        previousWeeklyGoalColumn,
        endedStreakColumn,
        selectMembers(currentWeekStart).as('members'),
      ])
      .where('crewId', '=', matchAnyValue(crewIds))
      .orderBy('crewId')
      .$castTo<CrewGoal>(),
);

export function listCrewGoals(
  database: Database,
  crewIds: readonly string[],
  now: number,
): Promise<CrewGoal[]> {
  return listGoalRows(database, crewIds, getEarliestCurrentWeekStart(now));
}

export async function getCrewGoal(
  database: Database,
  crewId: string,
  now: number,
): Promise<CrewGoal> {
  const [goal] = await listCrewGoals(database, [crewId], now);
  if (!goal) throw createNotFoundError('crewId', crewId);
  return goal;
}

export async function upsertCrewGoals(
  database: Database,
  statuses: readonly Omit<WeekStatus, 'members' | 'previousWeeklyGoal' | 'endedStreak'>[],
): Promise<void> {
  const rows = statuses.map((status) => ({ ...status, members: undefined }));
  await sql`
    INSERT INTO crew_goals (crew_id, weekly_goal, goal_changes, away_periods, streak_weeks,
      open_week_start, closes_at, revision)
    SELECT "crewId", "weeklyGoal", "goalChanges", coalesce("awayPeriods", '[]'), "streakWeeks",
      "openWeekStart", to_timestamp("closesAt" / 1000), revision
    FROM jsonb_to_recordset(${JSON.stringify(rows)}) AS goal("crewId" uuid,
      "weeklyGoal" integer, "goalChanges" jsonb, "awayPeriods" jsonb, "streakWeeks" integer,
      "openWeekStart" date, "closesAt" numeric, revision integer)
    ON CONFLICT (crew_id) DO UPDATE SET
      (weekly_goal, goal_changes, away_periods, streak_weeks, open_week_start, closes_at, revision) =
      (excluded.weekly_goal, excluded.goal_changes, excluded.away_periods, excluded.streak_weeks,
        excluded.open_week_start, excluded.closes_at, excluded.revision)
  `.execute(database);
}

export async function getOwnerTimeZone(database: Database, crewId: string): Promise<string> {
  const row = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('users.timeZone')
    .where('crewId', '=', crewId)
    .where('role', '=', 'owner')
    .executeTakeFirstOrThrow();
  return row.timeZone;
}

/** Returns the crews whose open week has ended by `now`, in keyset order after `cursor`. */
export function listDueCrews(
  database: Database,
  { now, cursor, limit }: { now: Date; cursor: DueCrew | undefined; limit: number },
): Promise<DueCrew[]> {
  const query = database
    .selectFrom('crewGoals')
    .select(['crewId', 'closesAt'])
    .where('closesAt', '<=', now)
    .orderBy('closesAt')
    .orderBy('crewId')
    .limit(limit);
  return (
    cursor
      ? query.where(sql<boolean>`(closes_at, crew_id) > (${cursor.closesAt}, ${cursor.crewId})`)
      : query
  ).execute();
}

/** Returns the crews with a member whose workout of the open week had activity from `liveSince` on. */
export async function listCrewIdsWithLiveWorkout(
  database: Database,
  crewIds: readonly string[],
  liveSince: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('crewGoals')
    .innerJoin('memberships', 'memberships.crewId', 'crewGoals.crewId')
    .innerJoin('workouts', 'workouts.userId', 'memberships.userId')
    .select('crewGoals.crewId')
    .distinct()
    .where('crewGoals.crewId', '=', matchAnyValue(crewIds))
    .where('workouts.status', '=', 'active')
    .where('workouts.lastActivityAt', '>=', liveSince)
    .whereRef('workouts.weekStart', '=', 'crewGoals.openWeekStart')
    .execute();
  return rows.map((row) => row.crewId);
}

const listWorkoutCounts = precompileQuery((database, userId: string, weekStart: string) =>
  database
    .selectFrom('workouts')
    .select((builder) => builder.fn.countAll<number>().as('workoutCount'))
    .where('userId', '=', userId)
    .where('weekStart', '=', weekStart)
    .where('isCounted', '=', true),
);

export async function countWeekWorkouts(
  database: Database,
  userId: string,
  weekStart: string,
): Promise<number> {
  const [row] = await listWorkoutCounts(database, userId, weekStart);
  return row?.workoutCount ?? 0;
}
