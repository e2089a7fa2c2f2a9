import { randomUUID } from 'node:crypto';
import { ApiError } from '@rackmates/core/models/errors';
import type { CustomExerciseDraft } from '@rackmates/core/models/exercises';
import type { ImportBatch, ImportedWorkout } from '@rackmates/core/models/imports';
import type { Workout } from '@rackmates/core/models/workouts';
import { convertToLocalTime, HOUR_MS } from '@rackmates/core/rules/calendar';
import { applyClientCopy } from '@rackmates/core/rules/workoutReconciliation';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { ExercisesService } from '../exercises/service';
import {
  listStoredWorkoutIds,
  listWorkoutIdentities,
  type WorkoutIdentity,
} from './importRepository';

/** One local time denotes instants up to this far apart, from UTC+14 to UTC-12. */
const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;

interface ResolvedExercises {
  idsByIndex: Map<number, string>;
  /** The custom exercises that were created or restored from the archive. */
  addedIds: string[];
}

function getIdentityKey({ name, startedAt, timeZone }: WorkoutIdentity): string {
  return `${convertToLocalTime(startedAt, timeZone)}:${name}`;
}

/** Drops the workouts whose local start time and name the user or an earlier entry already has. */
export async function removeDuplicates<Entry extends WorkoutIdentity>(
  database: Database,
  userId: string,
  workouts: readonly Entry[],
): Promise<Entry[]> {
  if (workouts.length === 0) return [];
  const startTimes = workouts.map(({ startedAt }) => startedAt);
  const storedWorkouts = await listWorkoutIdentities(
    database,
    userId,
    Math.min(...startTimes) - MAX_ZONE_DIFFERENCE_MS,
    Math.max(...startTimes) + MAX_ZONE_DIFFERENCE_MS,
  );
  const knownKeys = new Set(storedWorkouts.map(getIdentityKey));
  return workouts.filter((workout) => {
    const key = getIdentityKey(workout);
    const isNew = !knownKeys.has(key);
    knownKeys.add(key);
    return isNew;
  });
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
  const ensured = await exercises.ensureCustomExercises(transaction, userId, drafts);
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
