import type { Workout, WorkoutBlock } from '../models/workouts';
import { isDerivedId, listPlacedSets } from './ticks';
import { compareEntries } from './workoutMerge';
import { findBlock } from './workoutProgress';

/**
 * A merge relates two sets only through a shared id, a tombstone, a replaced exercise, or a tick that
 * was moved or displaced. A delta is therefore merged with those sets alone, at a cost that is
 * independent of the others.
 */

function hasRelocatedTick({ id, sets }: WorkoutBlock): boolean {
  return isDerivedId(id) || sets.some((set) => set.tickId !== undefined || isDerivedId(set.id));
}

/** Returns `workout`, which must be the result of a merge, with the blocks and sets that `delta` can affect. */
export function selectDeltaScope(workout: Workout, delta: Workout): Workout {
  if (delta.deletedIds.length > 0 || delta.blocks.some(hasRelocatedTick)) return workout;
  if (workout.blocks.some(hasRelocatedTick)) return workout;
  const setIds = new Set(listPlacedSets(delta).map(({ set }) => set.id));
  const blocks: WorkoutBlock[] = [];
  for (const block of workout.blocks) {
    const changedBlock = findBlock(delta, block.id);
    const sets = block.sets.filter(({ id }) => setIds.has(id));
    if (changedBlock && changedBlock.exerciseId !== block.exerciseId) blocks.push(block);
    else if (changedBlock || sets.length > 0) blocks.push({ ...block, sets });
  }
  return { ...workout, blocks };
}

/** Returns `workout` with `mergedScope` in place of `scope`, which `selectDeltaScope` returned. */
export function replaceDeltaScope(workout: Workout, scope: Workout, mergedScope: Workout): Workout {
  if (mergedScope === scope) return workout;
  if (scope === workout) return mergedScope;
  const otherBlocks = workout.blocks.filter(({ id }) => !findBlock(scope, id));
  const mergedBlocks = mergedScope.blocks.map((merged) => {
    const [whole, part] = [findBlock(workout, merged.id), findBlock(scope, merged.id)];
    if (!whole || !part) return merged;
    if (merged === part) return whole;
    const otherSets = whole.sets.filter((set) => !part.sets.includes(set));
    return { ...merged, sets: [...otherSets, ...merged.sets].sort(compareEntries) };
  });
  return { ...mergedScope, blocks: [...otherBlocks, ...mergedBlocks].sort(compareEntries) };
}
