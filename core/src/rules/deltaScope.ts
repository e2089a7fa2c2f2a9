import type { Workout, WorkoutBlock } from '../models/workouts';
import { isDerivedId } from './ticks';
import { compareEntries } from './workoutMerge';

/**
 * A merge relates two blocks only through a shared id, a tombstone, or a tick that was moved or
 * displaced. A delta is therefore merged with those blocks alone, at a cost that is independent of
 * the others.
 */

function hasRelocatedTick({ id, sets }: WorkoutBlock): boolean {
  return isDerivedId(id) || sets.some((set) => set.tickId !== undefined || isDerivedId(set.id));
}

/** Returns `workout`, which must be the result of a merge, with the blocks that `delta` can affect. */
export function selectDeltaScope(workout: Workout, delta: Workout): Workout {
  if (delta.deletedIds.length > 0 || delta.blocks.some(hasRelocatedTick)) return workout;
  if (workout.blocks.some(hasRelocatedTick)) return workout;
  const ids = new Set(delta.blocks.flatMap((block) => [block, ...block.sets]).map(({ id }) => id));
  const blocks = workout.blocks.filter(
    ({ id, sets }) => ids.has(id) || sets.some((set) => ids.has(set.id)),
  );
  return { ...workout, blocks };
}

/** Returns `workout` with `mergedScope` in place of `scope`, which `selectDeltaScope` returned. */
export function replaceDeltaScope(workout: Workout, scope: Workout, mergedScope: Workout): Workout {
  if (mergedScope === scope) return workout;
  const otherBlocks = workout.blocks.filter((block) => !scope.blocks.includes(block));
  return { ...mergedScope, blocks: [...otherBlocks, ...mergedScope.blocks].sort(compareEntries) };
}
