import type { StoredWorkout } from '@rackmates/core/rules/workoutRemoval';
import type { Pool } from 'pg';
import { CREW_MATE_IDS_SQL, type Recipients } from './repository';
import { mapStoredWorkoutRow, type WorkoutRow } from './rows';

// Every tick runs these two statements. They are prepared, since building and planning them would
// cost as much as running them.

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

const getColumnName = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();

// With a condition on user_id, a cached plan could scan the user's history instead of the primary key.
const SELECT_STATEMENT = {
  name: 'select_workout',
  text: `SELECT ${SELECTED_FIELDS.map((field) => `${getColumnName(field)} AS "${field}"`).join()}
    FROM workouts WHERE id = $1`,
};
const UPDATE_STATEMENT = {
  name: 'update_active_workout',
  text: `UPDATE workouts
    SET ${UPDATED_FIELDS.map((field, index) => `${getColumnName(field)} = $${index + 3}`).join()}
    WHERE id = $1 AND revision = $2 RETURNING ${CREW_MATE_IDS_SQL} AS "crewMateIds"`,
};

export async function findWorkout(
  pool: Pool,
  userId: string,
  workoutId: string,
): Promise<StoredWorkout | undefined> {
  const { rows } = await pool.query<WorkoutRow>({ ...SELECT_STATEMENT, values: [workoutId] });
  return rows.filter((row) => row.userId === userId).map(mapStoredWorkoutRow)[0];
}

/** Updates an active workout. Returns `undefined` when its revision is not `expectedRevision`. */
export async function updateWorkout(
  pool: Pool,
  row: WorkoutRow,
  expectedRevision: number,
): Promise<Recipients | undefined> {
  const values = [row.id, expectedRevision, ...UPDATED_FIELDS.map((field) => row[field])];
  return (await pool.query<Recipients>({ ...UPDATE_STATEMENT, values })).rows[0];
}
