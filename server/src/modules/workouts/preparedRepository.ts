import type { StoredWorkout } from '@rackmates/core/rules/workoutRemoval';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../../infrastructure/database/database';
import { convertToSnakeCase } from '../../infrastructure/database/dialect';
import { createNotFoundError } from '../errors';
import { mapStoredWorkoutRow, type WorkoutRow } from './rows';

// These statements are plain text, since building them would cost as much as running them.

/** The recipients of live events, read by the writing statement to save a round trip. */
interface Recipients {
  crewMateIds: string[];
}

const CREW_MATE_IDS_SQL = `ARRAY(
  SELECT DISTINCT mate.user_id
  FROM memberships own JOIN memberships mate USING (crew_id)
  WHERE own.user_id = workouts.user_id AND mate.user_id <> own.user_id
    AND mate.user_id <> ALL(ARRAY(
      SELECT blocked_id FROM user_blocks WHERE blocker_id = workouts.user_id
      UNION ALL SELECT blocker_id FROM user_blocks WHERE blocked_id = workouts.user_id
    ))
)`;

/** What a tick does with each column. A new column is a type error until it is listed here. */
const ACCESS_BY_FIELD: Record<keyof WorkoutRow, 'update' | 'select' | 'none'> = {
  id: 'select',
  userId: 'select',
  status: 'select',
  endedAt: 'select',
  importId: 'select',
  name: 'update',
  note: 'update',
  startedAt: 'update',
  lastActivityAt: 'update',
  timeZone: 'update',
  splitDayId: 'update',
  sourceCardId: 'update',
  joinedWorkoutId: 'update',
  rack: 'update',
  blocks: 'update',
  deletedIds: 'update',
  updatedAt: 'update',
  fieldTimes: 'update',
  revision: 'update',
  localDate: 'update',
  weekStart: 'update',
  doneSetCount: 'update',
  volumeKg: 'update',
  tickLog: 'update',
  isAutoClosed: 'select',
  isCounted: 'none',
};
const FIELDS = Object.keys(ACCESS_BY_FIELD) as (keyof WorkoutRow)[];
const UPDATED_FIELDS = FIELDS.filter((field) => ACCESS_BY_FIELD[field] === 'update');
const SELECTED_FIELDS = FIELDS.filter((field) => ACCESS_BY_FIELD[field] !== 'none');

function buildAssignment(field: keyof WorkoutRow, index: number): string {
  const value = `$${index + 5}`;
  return field === 'blocks'
    ? `blocks = CASE WHEN $4::text IS NULL THEN ${value}::jsonb ELSE jsonb_set(blocks, ARRAY[$4], ${value}) END`
    : `${convertToSnakeCase(field)} = ${value}`;
}

// With a condition on user_id, a cached plan could scan the user's history instead of the primary key.
const SELECT_STATEMENT = {
  name: 'select_workout',
  text: `SELECT ${SELECTED_FIELDS.map((field) => `${convertToSnakeCase(field)} AS "${field}"`).join()}
    FROM workouts WHERE id = $1`,
};
const UPDATE_STATEMENT = {
  name: 'update_active_workout',
  text: `UPDATE workouts
    SET ${UPDATED_FIELDS.map(buildAssignment).join()}
    WHERE id = $1 AND revision = $2 AND xmin = coalesce($3, xmin)
    RETURNING ${CREW_MATE_IDS_SQL} AS "crewMateIds", xmin AS "rowVersion", byte_count AS "byteCount"`,
};
const COLUMNS = FIELDS.map(convertToSnakeCase);
const UPSERT_SQL = `INSERT INTO workouts (${COLUMNS.join()})
  VALUES (${COLUMNS.map((_, index) => `$${index + 1}`).join()})
  ON CONFLICT (id) DO UPDATE SET ${COLUMNS.map((column) => `${column} = excluded.${column}`).join()}
  WHERE workouts.user_id = excluded.user_id
  RETURNING ${CREW_MATE_IDS_SQL} AS crew_mate_ids`;

/** Rejects with `not_found`, and writes nothing, when another user owns the id. */
export async function upsertWorkout(database: Database, row: WorkoutRow): Promise<Recipients> {
  const values = FIELDS.map((field) => row[field]);
  const { rows } = await database.executeQuery<Recipients>(CompiledQuery.raw(UPSERT_SQL, values));
  if (!rows[0]) throw createNotFoundError('workoutId', row.id);
  return rows[0];
}

export async function findWorkout(
  pool: Pool,
  userId: string,
  workoutId: string,
): Promise<StoredWorkout | undefined> {
  const { rows } = await pool.query<WorkoutRow>({ ...SELECT_STATEMENT, values: [workoutId] });
  return rows.filter((row) => row.userId === userId).map(mapStoredWorkoutRow)[0];
}

interface UpdateOptions {
  /** `row.blocks` holds only the block at this index. */
  blockIndex?: number;
  /** Unlike a revision, which a restored database can repeat, it identifies one write. */
  expectedRowVersion?: string;
}

interface UpdateResult extends Recipients {
  rowVersion: string;
  byteCount: number;
}

/** Updates an active workout. Returns `undefined` when its revision or version is not as expected. */
export async function updateWorkout(
  pool: Pool,
  row: WorkoutRow,
  expectedRevision: number,
  { blockIndex, expectedRowVersion }: UpdateOptions = {},
): Promise<UpdateResult | undefined> {
  const fieldValues = UPDATED_FIELDS.map((field) => row[field]);
  const values = [row.id, expectedRevision, expectedRowVersion, blockIndex, ...fieldValues];
  return (await pool.query<UpdateResult>({ ...UPDATE_STATEMENT, values })).rows[0];
}
