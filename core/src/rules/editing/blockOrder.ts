import type { Workout } from '../../models/workouts';
import { listSupersetMoves } from '../supersets';
import { listSupersets } from '../workoutProgress';
import { moveBlock, updateBlocks } from './blocks';

/** Moves a block together with its superset. */
export function reorderBlock(
  workout: Workout,
  blockId: string,
  index: number,
  now: number,
): Workout {
  return listSupersetMoves(workout.blocks, blockId, index).reduce(
    (movedWorkout, move) => moveBlock(movedWorkout, move.id, move.index, now),
    workout,
  );
}

/** A block from the middle of a superset moves below it, so that the others stay linked. */
export function unlinkBlock(workout: Workout, blockId: string, now: number): Workout {
  const enclosingSuperset = listSupersets(workout).find((blocks) =>
    blocks.slice(1, -1).some(({ id }) => id === blockId),
  );
  const lastMember = enclosingSuperset?.at(-1);
  const unlinkedWorkout = updateBlocks(workout, [blockId], { supersetGroup: null }, now);
  return lastMember
    ? moveBlock(unlinkedWorkout, blockId, workout.blocks.indexOf(lastMember), now)
    : unlinkedWorkout;
}
