import type { WorkoutIdentity } from '@rackmates/core/import/duplicates';
import type { HistoryImport, ImportAdditions } from '@rackmates/core/models/imports';
import type { Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import type { Imports } from '../../infrastructure/database/schema';

const MAX_LISTED_IMPORTS = 50;
const HAS_CONTENT = sql<boolean>`(workout_count > 0 OR addition_count > 0)`;

function mapImportRow(row: Selectable<Imports>): HistoryImport {
  const { id, fileName, source, workoutCount, createdAt } = row;
  const weighInDates = row.weighInDates ?? undefined;
  const additions = row.additions as ImportAdditions | null;
  return {
    id,
    fileName,
    source,
    workoutCount,
    weighInDates,
    ...(additions && { additionCount: row.additionCount, settings: additions.settings }),
    createdAt: createdAt.getTime(),
  };
}

/** Returns the stored row, which can be another user's. */
export async function ensureImport(
  database: Database,
  values: Insertable<Imports>,
): Promise<Pick<Selectable<Imports>, 'userId' | 'isUndone'>> {
  await database
    .insertInto('imports')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return database
    .selectFrom('imports')
    .select(['userId', 'isUndone'])
    .where('id', '=', values.id)
    .executeTakeFirstOrThrow();
}

export async function addBatchTotals(
  database: Database,
  importId: string,
  workoutCount: number,
  addedExerciseIds: readonly string[],
  weighInDates: readonly string[] | undefined,
): Promise<HistoryImport> {
  const row = await database
    .updateTable('imports')
    .set((builder) => ({
      workoutCount: builder('workoutCount', '+', workoutCount),
      addedExerciseIds: sql`added_exercise_ids || ${addedExerciseIds}::text[]`,
      weighInDates: sql`coalesce(weigh_in_dates, ${weighInDates ?? null}::text[])`,
    }))
    .where('id', '=', importId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return mapImportRow(row);
}

/** Returns `undefined` unless the import is the user's. `additions` is `null` once they are removed. */
export function markImportUndone(
  database: Database,
  userId: string,
  importId: string,
): Promise<{ addedExerciseIds: string[]; additions: ImportAdditions | null } | undefined> {
  return database
    .updateTable('imports')
    .set({ isUndone: true })
    .where('id', '=', importId)
    .where('userId', '=', userId)
    .returning([
      'addedExerciseIds',
      sql<ImportAdditions | null>`CASE WHEN addition_count > 0 THEN additions END`.as('additions'),
    ])
    .executeTakeFirst();
}

export async function resetCounts(database: Database, importId: string): Promise<void> {
  await database
    .updateTable('imports')
    .set({ workoutCount: 0, additionCount: 0, weighInDates: null })
    .where('id', '=', importId)
    .execute();
}

export function listIncompleteUndos(database: Database): Promise<{ id: string; userId: string }[]> {
  return database
    .selectFrom('imports')
    .select(['id', 'userId'])
    .where('isUndone', '=', true)
    .where(HAS_CONTENT)
    .execute();
}

/** Newest first, since records are recomputed from the earliest changed workout on. */
export async function listImportedWorkoutIds(
  database: Database,
  importId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('workouts')
    .select('id')
    .where('importId', '=', importId)
    .orderBy('startedAt', 'desc')
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns the import's workouts that held a record at any time from `since` on. */
export async function listRecordWorkoutIds(
  database: Database,
  userId: string,
  importId: string,
  since: number,
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('personalRecords')
    .innerJoin('workouts', 'workouts.id', 'personalRecords.workoutId')
    .select('workouts.id')
    .where('personalRecords.userId', '=', userId)
    .where(sql`coalesce(superseded_at, 'infinity')`, '>=', new Date(since))
    .where('importId', '=', importId)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export async function listImports(database: Database, userId: string): Promise<HistoryImport[]> {
  const rows = await database
    .selectFrom('imports')
    .selectAll()
    .where('userId', '=', userId)
    .where(HAS_CONTENT)
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_IMPORTS)
    .execute();
  return rows.map(mapImportRow);
}

export async function listStoredWorkoutIds(
  database: Database,
  workoutIds: readonly string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('workouts')
    .select('id')
    .where('id', '=', matchAnyValue(workoutIds))
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns the finished workouts that start from `marginMs` before the first of `startTimes` to as long after the last. */
export async function listWorkoutIdentities(
  database: Database,
  userId: string,
  startTimes: readonly number[],
  marginMs: number,
): Promise<(WorkoutIdentity & Pick<Workout, 'id' | 'importId'>)[]> {
  if (startTimes.length === 0) return [];
  const rows = await database
    .selectFrom('workouts')
    .select(['id', 'importId', 'name', 'startedAt', 'endedAt', 'timeZone'])
    .where('userId', '=', userId)
    .where('status', '=', 'finished')
    .where('startedAt', '>=', new Date(Math.min(...startTimes) - marginMs))
    .where('startedAt', '<=', new Date(Math.max(...startTimes) + marginMs))
    .execute();
  return rows.map((row) => ({
    ...row,
    startedAt: row.startedAt.getTime(),
    endedAt: row.endedAt?.getTime() ?? null,
  }));
}

export async function listWorkoutBlocks(
  database: Database,
  workoutIds: readonly string[],
): Promise<Map<string, WorkoutBlock[]>> {
  const rows = await database
    .selectFrom('workouts')
    .select(['id', 'blocks'])
    .where('id', '=', matchAnyValue(workoutIds))
    .execute();
  return new Map(rows.map(({ id, blocks }) => [id, blocks as WorkoutBlock[]]));
}

/** Returns the exercises and the earliest start of the finished workouts among `workoutIds`. */
export function getWorkoutsExtent(
  database: Database,
  workoutIds: readonly string[],
): Promise<{ exerciseIds: string[]; since: Date; workoutCount: number }> {
  return database
    .selectFrom('workouts')
    .leftJoin('exercisePerformances', 'exercisePerformances.workoutId', 'workouts.id')
    .select([
      sql<string[]>`coalesce(array_remove(array_agg(DISTINCT exercise_id), NULL), '{}')`.as(
        'exerciseIds',
      ),
      sql<Date>`coalesce(min(workouts.started_at), 'epoch')`.as('since'),
      sql<number>`count(DISTINCT workouts.id)`.as('workoutCount'),
    ])
    .where('workouts.id', '=', matchAnyValue(workoutIds))
    .where('status', '=', 'finished')
    .executeTakeFirstOrThrow();
}

/** Returns the members of `exerciseIds` that no finished workout or split contains. */
export async function listUnusedExerciseIds(
  database: Database,
  userId: string,
  exerciseIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM unnest(${exerciseIds}::text[]) AS exercise(id)
    WHERE NOT EXISTS (
      SELECT FROM exercise_performances WHERE user_id = ${userId} AND exercise_id = exercise.id)
    EXCEPT
    SELECT jsonb_path_query(days, '$[*].items[*]') ->> 'exerciseId' FROM splits
    WHERE user_id = ${userId} AND NOT is_deleted
  `.execute(database);
  return rows.map(({ id }) => id);
}
