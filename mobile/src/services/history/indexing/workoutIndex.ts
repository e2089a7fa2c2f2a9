import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import { isTombstone } from '@rackmates/core/rules/tombstones';
import type { Workout } from '@rackmates/core/models/workouts';
import { listRecordCandidates } from '@rackmates/core/rules/records';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import { listEntities, type VisibleChange } from '../entityTable';
import type { EntitiesByKind, HistoryDatabase } from '../schema';
import { buildValueList, replaceRows } from '../statements';
import { updateRecords } from './recordIndex';
import { updateTotals } from './totalsIndex';
import { buildWorkoutRows, WORKOUT_TABLES } from './workoutRows';

const WORKOUTS_PER_BATCH = 100;

type WorkoutVersion = EntitiesByKind['workout'];
type WorkoutChange = VisibleChange<WorkoutVersion>;

export function isWorkout(version: WorkoutVersion | undefined): version is Workout {
  return version !== undefined && !isTombstone(version);
}

/** Returns a lookup with the stored tracking types, so that a removal subtracts what was added. */
async function loadIndexedExercises(
  database: HistoryDatabase,
  exerciseIds: readonly string[],
  getExercise: ExerciseLookup,
): Promise<ExerciseLookup> {
  const storedRows = await database
    .selectFrom('exercises')
    .selectAll()
    .where('id', 'in', buildValueList(exerciseIds))
    .execute();
  const newRows = exerciseIds
    .filter((id) => !storedRows.some((row) => row.id === id))
    .map((id) => ({ id, trackingType: getExercise(id).trackingType }));
  await replaceRows(database, 'exercises', newRows);
  const exercisesById = new Map(
    [...storedRows, ...newRows].map((row) => [row.id, { ...getExercise(row.id), ...row }]),
  );
  return (id) => exercisesById.get(id) ?? getExercise(id);
}

/** Updates every table that derives from workouts. */
export async function indexWorkoutChanges(
  database: HistoryDatabase,
  changes: readonly WorkoutChange[],
  getCurrentExercise: ExerciseLookup,
): Promise<void> {
  if (changes.length === 0) return;
  const workoutIds = changes.flatMap(({ previous, current }) => (current ?? previous)?.id ?? []);
  const removed = changes.map(({ previous }) => previous).filter(isWorkout);
  const added = changes.map(({ current }) => current).filter(isWorkout);
  const exerciseIds = listExerciseIds([...removed, ...added]);
  const getExercise = await loadIndexedExercises(database, exerciseIds, getCurrentExercise);

  const addedRows = added.map((workout) => buildWorkoutRows(workout, getExercise));
  for (const table of WORKOUT_TABLES) {
    if (removed.length > 0) {
      await database
        .deleteFrom(table)
        .where('workoutId', 'in', buildValueList(workoutIds))
        .execute();
    }
    await replaceRows(database, table, addedRows.map((rows) => rows[table]).flat());
  }
  await updateTotals(database, removed, added, getExercise);
  const candidates = added.flatMap((workout) => listRecordCandidates(workout, getExercise));
  await updateRecords(database, workoutIds, candidates);
}

async function indexStoredWorkouts(
  database: HistoryDatabase,
  rows: readonly { id: string }[],
  side: keyof WorkoutChange,
  getExercise: ExerciseLookup,
): Promise<void> {
  const remainingIds = rows.map(({ id }) => id);
  while (remainingIds.length > 0) {
    const versions = await listEntities(
      database,
      'workout',
      remainingIds.splice(0, WORKOUTS_PER_BATCH),
    );
    const changes = versions.map((version) => ({
      previous: undefined,
      current: undefined,
      [side]: version,
    }));
    await indexWorkoutChanges(database, changes, getExercise);
  }
}

/** Fills empty tables. */
export async function indexAllWorkouts(
  database: HistoryDatabase,
  getExercise: ExerciseLookup,
): Promise<void> {
  const rows = await database
    .selectFrom('entities')
    .select('id')
    .where('kind', '=', 'workout')
    .orderBy('revision')
    .execute();
  await indexStoredWorkouts(database, rows, 'current', getExercise);
}

/** A workout can arrive before its custom exercise, and is indexed again if that tracks something else. */
export async function indexTrackingTypeChanges(
  database: HistoryDatabase,
  getExercise: ExerciseLookup,
): Promise<void> {
  const exercises = await database.selectFrom('exercises').selectAll().execute();
  const changedIds = exercises
    .filter(({ id, trackingType }) => getExercise(id).trackingType !== trackingType)
    .map(({ id }) => id);
  if (changedIds.length === 0) return;
  const rows = await database
    .selectFrom('performances')
    .select('workoutId as id')
    .distinct()
    .where('exerciseId', 'in', buildValueList(changedIds))
    .execute();
  await indexStoredWorkouts(database, rows, 'previous', getExercise);
  await database.deleteFrom('exercises').where('id', 'in', buildValueList(changedIds)).execute();
  await indexStoredWorkouts(database, rows, 'current', getExercise);
}
