import { idSchema, timestampSchema } from '@rackmates/core/models/primitives';
import { workoutSchema, type Workout } from '@rackmates/core/models/workouts';
import { indexBySetId, listPlacedSets } from '@rackmates/core/rules/ticks';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import { z } from 'zod';
import { getNow } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';
import { getWorkout, type WorkoutChange } from '../workout/workoutsStore';

const MAX_REMOVAL_COUNT = 10;

/** `workout` is as it was before `setIds` were deleted, discarded or given another exercise. */
const createRemovalSchema = () =>
  z.object({
    workout: workoutSchema,
    setIds: z.array(idSchema),
    removedAt: timestampSchema,
  });

/** A watch that is out of range still shows these sets, and its command names nothing but the set. */
const useRemovalsStore = createAccountStore<{
  removals: z.infer<ReturnType<typeof createRemovalSchema>>[];
}>(
  { removals: [] },
  { key: 'watchRemovals', getSchema: () => z.object({ removals: z.array(createRemovalSchema()) }) },
);

export function retainRemovedSets({ previous, current }: WorkoutChange): void {
  if (previous?.status !== 'active') return;
  const rowsBySetId = indexBySetId(current ? listPlacedSets(current) : []);
  const setIds = listPlacedSets(previous)
    .filter(
      ({ block, set }) =>
        !set.done && rowsBySetId.get(set.id)?.block.exerciseId !== block.exerciseId,
    )
    .map(({ set }) => set.id);
  if (setIds.length === 0) return;
  const removal = { workout: previous, setIds, removedAt: getNow() };
  useRemovalsStore.setState(({ removals }) => ({
    removals: [...removals, removal].slice(-MAX_REMOVAL_COUNT),
  }));
}

/** Returns the workout as the watch showed it at `tickedAt`, if the phone has since removed that set. */
export function findCopyBeforeRemoval(setId: string, tickedAt: number): Workout | undefined {
  return useRemovalsStore.getState().removals.find(({ workout, setIds, removedAt }) => {
    const current = getWorkout(workout.id);
    return setIds.includes(setId) && (tickedAt < removedAt || !current || !findSet(current, setId));
  })?.workout;
}
