import type {
  CustomExercise,
  ExercisePreference,
  Muscle,
  MuscleGroup,
} from '@rackmates/core/models/exercises';
import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import type { CustomExercises, ExercisePreferences } from '../../infrastructure/database/schema';

function convertRowToCustomExercise(row: Selectable<CustomExercises>): CustomExercise {
  return {
    id: row.id,
    name: row.name,
    isMain: false,
    barType: row.barType,
    trackingType: row.trackingType,
    muscleGroup: row.muscleGroup as MuscleGroup,
    primaryMuscles: (row.primaryMuscles as Muscle[] | null) ?? undefined,
    secondaryMuscles: (row.secondaryMuscles as Muscle[] | null) ?? undefined,
    note: row.note ?? undefined,
    isArchived: row.isArchived,
    updatedAt: row.updatedAt.getTime(),
    revision: row.revision,
  };
}

function mapPreferenceRow(row: Selectable<ExercisePreferences>): ExercisePreference {
  return {
    id: row.exerciseId,
    restSec: row.restSec,
    weightStepKg: row.weightStepKg,
    barWeightKg: row.barWeightKg,
    weightStepLb: row.weightStepLb ?? undefined,
    barWeightLb: row.barWeightLb ?? undefined,
    pinnedNote: row.pinnedNote ?? undefined,
    updatedAt: row.updatedAt.getTime(),
    revision: row.revision,
  };
}

/** Returns whether the user exists. The users module is in the same layer, so it cannot be called. */
export async function lockUser(database: Database, userId: string): Promise<boolean> {
  const query = database.selectFrom('users').select('id').where('id', '=', userId);
  return (await query.forNoKeyUpdate().executeTakeFirst()) !== undefined;
}

/** Returns all of the user's custom exercises, or those among `exerciseIds`. */
export async function listCustomExercises(
  database: Database,
  userId: string,
  exerciseIds?: readonly string[],
): Promise<CustomExercise[]> {
  if (exerciseIds?.length === 0) return [];
  const query = database.selectFrom('customExercises').selectAll().where('userId', '=', userId);
  const rows = await (
    exerciseIds ? query.where('id', '=', matchAnyValue(exerciseIds)) : query
  ).execute();
  return rows.map(convertRowToCustomExercise);
}

export async function countCustomExercises(database: Database, userId: string): Promise<number> {
  const { exerciseCount } = await database
    .selectFrom('customExercises')
    .select((builder) => builder.fn.countAll<number>().as('exerciseCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return exerciseCount;
}

/** Returns the written exercises with their new revisions. It skips an id that another user owns. */
export async function upsertCustomExercises(
  database: Database,
  userId: string,
  exercises: readonly CustomExercise[],
): Promise<CustomExercise[]> {
  const rows = await database
    .insertInto('customExercises')
    .values(
      exercises.map((exercise) => ({
        id: exercise.id,
        userId,
        name: exercise.name,
        barType: exercise.barType,
        trackingType: exercise.trackingType,
        muscleGroup: exercise.muscleGroup,
        primaryMuscles: exercise.primaryMuscles,
        secondaryMuscles: exercise.secondaryMuscles,
        note: exercise.note,
        isArchived: exercise.isArchived,
        updatedAt: new Date(exercise.updatedAt),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((builder) => ({
          name: builder.ref('excluded.name'),
          barType: builder.ref('excluded.barType'),
          trackingType: builder.ref('excluded.trackingType'),
          muscleGroup: builder.ref('excluded.muscleGroup'),
          primaryMuscles: builder.ref('excluded.primaryMuscles'),
          secondaryMuscles: builder.ref('excluded.secondaryMuscles'),
          note: builder.ref('excluded.note'),
          isArchived: builder.ref('excluded.isArchived'),
          updatedAt: builder.ref('excluded.updatedAt'),
          revision: builder('customExercises.revision', '+', 1),
        }))
        .where('customExercises.userId', '=', userId),
    )
    .returningAll()
    .execute();
  return rows.map(convertRowToCustomExercise);
}

/** Whether a finished or an active workout has a done set of the exercise. */
export async function hasDoneSet(
  database: Database,
  userId: string,
  exerciseId: string,
): Promise<boolean> {
  const activeWorkouts = database
    .selectFrom('workouts')
    .select('id as workoutId')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .where('blocks', '@>', JSON.stringify([{ exerciseId, sets: [{ done: true }] }]));
  const row = await database
    .selectFrom('exercisePerformances')
    .select('workoutId')
    .where('userId', '=', userId)
    .where('exerciseId', '=', exerciseId)
    .unionAll(activeWorkouts)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

function selectPreferences(database: Database, userId: string) {
  return database.selectFrom('exercisePreferences').selectAll().where('userId', '=', userId);
}

export async function listPreferences(
  database: Database,
  userId: string,
): Promise<ExercisePreference[]> {
  return (await selectPreferences(database, userId).execute()).map(mapPreferenceRow);
}

export async function findPreference(
  database: Database,
  userId: string,
  exerciseId: string,
): Promise<ExercisePreference | undefined> {
  const row = await selectPreferences(database, userId)
    .where('exerciseId', '=', exerciseId)
    .executeTakeFirst();
  return row && mapPreferenceRow(row);
}

type PoundField = 'weightStepLb' | 'barWeightLb';

export async function upsertPreference(
  database: Database,
  userId: string,
  {
    id: exerciseId,
    ...preference
  }: Omit<ExercisePreference, PoundField> & Partial<Record<PoundField, number | null>>,
): Promise<void> {
  const values = { ...preference, updatedAt: new Date(preference.updatedAt) };
  await database
    .insertInto('exercisePreferences')
    .values({ ...values, userId, exerciseId })
    .onConflict((conflict) => conflict.columns(['userId', 'exerciseId']).doUpdateSet(values))
    .execute();
}
