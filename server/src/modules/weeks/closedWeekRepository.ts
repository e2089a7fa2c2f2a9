import type { ClosedWeek, WeekProgress } from '@rackmates/core/models/weeks';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

export interface StoredWeek extends Omit<ClosedWeek, 'outcome' | 'closedAt' | 'awayUserIds'> {
  crewId: string;
  /** The members whom an away week excused. */
  awayProgress: WeekProgress[];
  isFirstWeek: boolean;
  closedAt: Date;
}

type WeekKey = Pick<StoredWeek, 'crewId' | 'weekStart'>;

function selectProgress({ isAway }: { isAway: boolean }) {
  return sql<WeekProgress[]>`(
    SELECT coalesce(json_agg(
      json_build_object('userId', user_id, 'workoutCount', workout_count, 'isMet', is_met)
      ORDER BY workout_count DESC, user_id
    ), '[]')
    FROM week_progress
    WHERE (crew_id, week_start) = (closed_weeks.crew_id, closed_weeks.week_start)
      AND is_away = ${sql.lit(isAway)}
  )`;
}

function selectWeeks(database: Database) {
  return database
    .selectFrom('closedWeeks')
    .selectAll()
    .select(selectProgress({ isAway: false }).as('progress'))
    .select(selectProgress({ isAway: true }).as('awayProgress'));
}

/** Returns one week of each crew that has closed it. */
export function listWeeksOfCrews(
  database: Database,
  crewIds: readonly string[],
  weekStart: string,
): Promise<StoredWeek[]> {
  return selectWeeks(database)
    .where('crewId', '=', matchAnyValue(crewIds))
    .where('weekStart', '=', weekStart)
    .execute();
}

/** Oldest first. */
export function listWeeksFrom(
  database: Database,
  { crewId, weekStart }: WeekKey,
): Promise<StoredWeek[]> {
  return selectWeeks(database)
    .where('crewId', '=', crewId)
    .where('weekStart', '>=', weekStart)
    .orderBy('weekStart')
    .execute();
}

/** Newest first. */
export function listWeeksBefore(
  database: Database,
  { crewId, before, limit }: { crewId: string; before: string | undefined; limit: number },
): Promise<StoredWeek[]> {
  const query = selectWeeks(database)
    .where('crewId', '=', crewId)
    .orderBy('weekStart', 'desc')
    .limit(limit);
  return (before ? query.where('weekStart', '<', before) : query).execute();
}

export async function insertWeeks(database: Database, weeks: readonly StoredWeek[]): Promise<void> {
  await database
    .insertInto('closedWeeks')
    .values(
      weeks.map(({ crewId, weekStart, weeklyGoal, streakWeeks, isFirstWeek, closedAt }) => ({
        crewId,
        weekStart,
        weeklyGoal,
        streakWeeks,
        isFirstWeek,
        closedAt,
      })),
    )
    .execute();
  const progressRows = weeks.flatMap(({ crewId, weekStart, progress, awayProgress }) => [
    ...progress.map((entry) => ({ crewId, weekStart, ...entry, isAway: false })),
    ...awayProgress.map((entry) => ({ crewId, weekStart, ...entry, isAway: true })),
  ]);
  if (progressRows.length > 0) {
    await database.insertInto('weekProgress').values(progressRows).execute();
  }
}

export async function updateProgress(
  database: Database,
  { crewId, weekStart }: WeekKey,
  { userId, ...values }: WeekProgress,
): Promise<void> {
  await database
    .updateTable('weekProgress')
    .set(values)
    .where((builder) => builder.and({ crewId, weekStart, userId }))
    .execute();
}

export async function updateStreak(
  database: Database,
  { crewId, weekStart }: WeekKey,
  streakWeeks: number,
): Promise<void> {
  await database
    .updateTable('closedWeeks')
    .set({ streakWeeks })
    .where((builder) => builder.and({ crewId, weekStart }))
    .execute();
}
