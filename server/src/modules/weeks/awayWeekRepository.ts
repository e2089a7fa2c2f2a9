import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

interface UserWeek {
  userId: string;
  weekStart: string;
}

/** Oldest first. */
export async function listAwayWeekStarts(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('awayWeeks')
    .select('weekStart')
    .where('userId', '=', userId)
    .orderBy('weekStart')
    .execute();
  return rows.map(({ weekStart }) => weekStart);
}

export async function insertAwayWeek(database: Database, week: UserWeek): Promise<void> {
  await database.insertInto('awayWeeks').values(week).execute();
}

export async function deleteAwayWeek(database: Database, week: UserWeek): Promise<void> {
  await database
    .deleteFrom('awayWeeks')
    .where((builder) => builder.and(week))
    .execute();
}

export async function findReachedWeekStart(
  database: Database,
  userId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('reachedWeeks')
    .select('weekStart')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.weekStart;
}

/** Never lowers the stored week. */
export async function advanceReachedWeek(database: Database, week: UserWeek): Promise<void> {
  await database
    .insertInto('reachedWeeks')
    .values(week)
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ weekStart: sql`greatest(reached_weeks.week_start, excluded.week_start)` }),
    )
    .execute();
}
