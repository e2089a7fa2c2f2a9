import type { StoredWorkout } from '@rackmates/core/rules/workoutRemoval';
import { sql, type InsertObject } from 'kysely';
import { splitIntoBatches } from '../../infrastructure/database/batches';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import type { DB } from '../../infrastructure/database/schema';
import { mapStoredWorkoutRow, type WorkoutRow } from './rows';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const MAX_ROWS_PER_INSERT = 2000;

const lockWorkoutRows = precompileQuery((database, userId: string, workoutId: string) =>
  database
    .selectFrom('workouts')
    .selectAll()
    .where('id', '=', workoutId)
    .where('userId', '=', userId)
    .forNoKeyUpdate(),
);

export async function lockWorkout(
  database: Database,
  userId: string,
  workoutId: string,
): Promise<StoredWorkout | undefined> {
  const [row] = await lockWorkoutRows(database, userId, workoutId);
  return row && mapStoredWorkoutRow(row);
}

export async function insertWorkouts(
  database: Database,
  rows: readonly InsertObject<DB, 'workouts'>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, MAX_ROWS_PER_INSERT)) {
    await database.insertInto('workouts').values(batch).execute();
  }
}

/** Returns the user's finished workouts with a done set of the exercise, imported ones excepted. */
export async function listLoggedWorkoutIds(
  database: Database,
  userId: string,
  exerciseId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('exercisePerformances as performance')
    .innerJoin('workouts', 'workouts.id', 'performance.workoutId')
    .select('workouts.id')
    .where('performance.userId', '=', userId)
    .where('performance.exerciseId', '=', exerciseId)
    .where('workouts.importId', 'is', null)
    .execute();
  return rows.map(({ id }) => id);
}

export async function deletePerformances(database: Database, workoutId: string): Promise<void> {
  await database.deleteFrom('exercisePerformances').where('workoutId', '=', workoutId).execute();
}

/** Overwrites the `workoutIds` of `tombstone.importId` with `tombstone`, and deletes their performances. */
export async function replaceImportedWorkouts(
  database: Database,
  tombstone: WorkoutRow,
  workoutIds: readonly string[],
): Promise<void> {
  await database
    .with('replaced', (builder) =>
      builder
        .updateTable('workouts')
        .set({ ...tombstone, id: undefined })
        .where('id', '=', matchAnyValue(workoutIds))
        .where('importId', '=', tombstone.importId)
        .where('userId', '=', tombstone.userId)
        .returning('id'),
    )
    .deleteFrom('exercisePerformances')
    .where('workoutId', 'in', (builder) => builder.selectFrom('replaced').select('id'))
    .execute();
}

const listRevisionRows = precompileQuery((database, userId: string) =>
  database.selectFrom('historyRevisions').select('revision').where('userId', '=', userId),
);

export async function getHistoryRevision(database: Database, userId: string): Promise<number> {
  return (await listRevisionRows(database, userId))[0]?.revision ?? 0;
}

/** Call it under the user's lock, with a revision above the stored one. */
export const saveHistoryRevision = precompileQuery((database, userId: string, revision: number) =>
  database
    .insertInto('historyRevisions')
    .values({ userId, revision })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ revision })),
);

/** Leaves no tombstones. Returns the number of deleted workouts. */
export async function deleteUserWorkouts(
  database: Database,
  userId: string,
  maxCount: number,
): Promise<number> {
  const ownIds = database.selectFrom('workouts').select('id').where('userId', '=', userId);
  const { numDeletedRows } = await database
    .deleteFrom('workouts')
    .where('id', 'in', ownIds.limit(maxCount))
    .executeTakeFirst();
  return Number(numDeletedRows);
}

/** Erases each `removal.discardedCopy` whose last activity precedes `endTime`. */
export async function eraseDiscardedCopies(database: Database, endTime: number): Promise<void> {
  await sql`
    UPDATE workouts SET tick_log = tick_log #- '{removal,discardedCopy}'
    WHERE status = 'discarded' AND import_id IS NULL
      AND (tick_log #>> '{removal,discardedCopy,lastActivityAt}')::numeric < ${endTime}
  `.execute(database);
}
