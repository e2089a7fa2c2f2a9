import { ApiError } from '@rackmates/core/models/errors';
import type { CustomExerciseDraft } from '@rackmates/core/models/exercises';
import type { ImportBatch, ImportedWorkout } from '@rackmates/core/models/imports';
import type { Workout } from '@rackmates/core/models/workouts';
import { applyClientCopy } from '@rackmates/core/rules/workoutReconciliation';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { ExercisesService } from '../exercises/service';
import { listStoredWorkoutIds } from './importRepository';

interface ResolvedExercises {
  idsByIndex: Map<number, string>;
  /** The custom exercises that were created or restored from the archive. */
  addedIds: string[];
}

/** Returns the workouts whose ids are neither stored nor repeated, normalised as any client's copy is. */
export async function selectLostWorkouts(
  database: Database,
  importId: string,
  workouts: readonly Workout[],
): Promise<Workout[]> {
  const workoutsById = new Map(workouts.map((workout) => [workout.id, workout]));
  for (const id of await listStoredWorkoutIds(database, [...workoutsById.keys()]))
    workoutsById.delete(id);
  return [...workoutsById.values()].map((copy) => ({
    ...applyClientCopy(undefined, { ...copy, importId: null }).workout,
    importId,
  }));
}

/** Resolves only the exercises that `batch.workouts` use, so a batch of duplicates creates none. */
export async function resolveExercises(
  exercises: ExercisesService,
  transaction: Transaction,
  userId: string,
  batch: ImportBatch,
): Promise<ResolvedExercises> {
  const blocks = batch.workouts.flatMap((workout) => workout.blocks);
  const idsByIndex = new Map<number, string>();
  const draftsByIndex = new Map<number, CustomExerciseDraft>();
  for (const { exerciseIndex } of blocks) {
    const exercise = batch.exercises[exerciseIndex];
    if (typeof exercise === 'string') idsByIndex.set(exerciseIndex, exercise);
    else if (exercise) draftsByIndex.set(exerciseIndex, exercise);
  }
  const drafts = [...draftsByIndex.values()];
  if (drafts.length === 0) return { idsByIndex, addedIds: [] };

  const previous = await exercises.listCustomExercises(transaction.database, userId);
  const listedIds = new Set(previous.filter(({ isArchived }) => !isArchived).map(({ id }) => id));
  const isOwnExport = batch.source === 'rackmates';
  const ensured = await exercises.ensureCustomExercises(transaction, userId, drafts, isOwnExport);
  [...draftsByIndex.keys()].forEach((exerciseIndex, draftIndex) => {
    const exercise = ensured[draftIndex];
    if (exercise) idsByIndex.set(exerciseIndex, exercise.id);
  });
  return { idsByIndex, addedIds: ensured.map(({ id }) => id).filter((id) => !listedIds.has(id)) };
}

export function buildWorkout(
  workout: ImportedWorkout,
  importId: string,
  { idsByIndex }: ResolvedExercises,
): Workout {
  // Every later edit supersedes the imported values.
  const updatedAt = 0;
  const blocks = workout.blocks.map(({ exerciseIndex, note, supersetGroup, ...block }, order) => {
    const exerciseId = idsByIndex.get(exerciseIndex);
    if (!exerciseId) {
      throw new ApiError('invalid_input', `exerciseIndex ${exerciseIndex} is not in exercises`);
    }
    const sets = block.sets.map((set, setOrder) => ({
      id: randomUUID(),
      order: setOrder,
      type: 'normal' as const,
      durationSec: null,
      rpe: null,
      done: true,
      completedAt: null,
      updatedAt,
      ...set,
    }));
    return { id: randomUUID(), order, exerciseId, note, supersetGroup, updatedAt, sets };
  });
  return {
    ...workout,
    id: randomUUID(),
    status: 'finished',
    lastActivityAt: workout.endedAt,
    splitDayId: null,
    sourceCardId: null,
    joinedWorkoutId: null,
    importId,
    updatedAt,
    blocks,
    deletedIds: [],
    revision: 0,
  };
}
