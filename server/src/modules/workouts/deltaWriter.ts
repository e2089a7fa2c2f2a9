import { MERGED_WORKOUT_LIMIT_FACTOR } from '@rackmates/core/models/limits';
import type { Workout } from '@rackmates/core/models/workouts';
import { assertWorkoutLimits } from '@rackmates/core/rules/trainingValidation';
import { applyClientDelta, assignRevision } from '@rackmates/core/rules/workoutReconciliation';
import type { StoredWorkout } from '@rackmates/core/rules/workoutRemoval';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import { createActiveWorkoutCache } from './activeWorkoutCache';
import * as preparedRepository from './preparedRepository';
import { buildWorkoutRow } from './rows';
import { notifyOwner, type WorkoutWriterDependencies } from './workoutWriter';

/** Returns the new revision, or `null` when `delta` has another base. */
type WriteWorkoutDelta = (userId: string, delta: Workout) => Promise<number | null>;

/** Returns `undefined` unless `current` differs from `previous` in exactly one block. */
function findChangedBlockIndex(previous: Workout, current: Workout): number | undefined {
  if (previous.blocks.length !== current.blocks.length) return undefined;
  const changes = current.blocks.map((block, index) => block !== previous.blocks[index]);
  const index = changes.indexOf(true);
  return index >= 0 && index === changes.lastIndexOf(true) ? index : undefined;
}

/**
 * The path of every tick: one conditional write, with no transaction or lock. It reads the workout
 * first unless this node wrote the previous revision.
 */
export function createDeltaWriter(
  dependencies: WorkoutWriterDependencies & Pick<Infrastructure, 'clock'>,
): WriteWorkoutDelta {
  const { clock, database, exercises, liveWorkouts, pool, realtime } = dependencies;
  const cache = createActiveWorkoutCache(clock);

  async function applyDelta(
    userId: string,
    delta: Workout,
    { stored, rowVersion }: { stored: StoredWorkout; rowVersion?: string },
  ): Promise<number | null> {
    assertWorkoutLimits(delta, MERGED_WORKOUT_LIMIT_FACTOR);
    const { revision } = stored.workout;
    const merged = applyClientDelta(stored, delta);
    if (!merged) return null;
    if (merged === stored) return revision;
    assertWorkoutLimits(merged.workout);

    const written = assignRevision(stored, merged, revision + 1);
    const { workout } = written;
    const exerciseIds = listExerciseIds([workout]);
    const getExercise = await exercises.loadExerciseLookup(database, userId, exerciseIds);
    const blockIndex = findChangedBlockIndex(stored.workout, workout);
    const row = buildWorkoutRow(userId, written, getExercise, blockIndex);
    const options = { blockIndex, expectedRowVersion: rowVersion };
    const result = await preparedRepository.updateWorkout(pool, row, revision, options);
    if (!result) return null;
    const { crewMateIds, ...rowState } = result;
    cache.storeEntry(userId, { ...rowState, stored: written });
    notifyOwner(realtime.emitEvent, userId, workout);
    liveWorkouts.publishWorkout(realtime.emitEvent, { crewMateIds, userId, workout, getExercise });
    return workout.revision;
  }

  return async (userId, delta) => {
    const cached = cache.findEntry(userId);
    if (cached?.stored.workout.id === delta.id) {
      const revision = await applyDelta(userId, delta, cached);
      // Only a successful write proves that the entry was current.
      if (revision !== null && revision > delta.revision) return revision;
    }
    const stored = await preparedRepository.findWorkout(pool, userId, delta.id);
    if (!stored) throw createNotFoundError('workoutId', delta.id);
    return applyDelta(userId, delta, { stored });
  };
}
