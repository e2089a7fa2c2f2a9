import { MAX_BLOCKS_PER_WORKOUT, MAX_SETS_PER_WORKOUT } from '../../models/limits';
import type { Workout } from '../../models/workouts';
import type { WorkoutTemplate } from '../../models/workoutTemplates';
import { countSets, findSet } from '../workoutProgress';
import type { NewBlock } from './blocks';
import { applyChanges, mapEntries } from './entries';
import { mapBlockSets, updateSets, type EditContext } from './sets';

/** Returns an active workout with no blocks. */
export function createWorkout(
  { name, splitDayId, sourceCardId, joinedWorkoutId }: Omit<WorkoutTemplate, 'items'>,
  timeZone: string,
  { now, generateId }: EditContext,
): Workout {
  return {
    id: generateId(),
    name,
    note: '',
    status: 'active',
    startedAt: now,
    endedAt: null,
    lastActivityAt: now,
    timeZone,
    splitDayId: splitDayId ?? null,
    sourceCardId: sourceCardId ?? null,
    joinedWorkoutId: joinedWorkoutId ?? null,
    importId: null,
    updatedAt: now,
    blocks: [],
    deletedIds: [],
    revision: 0,
  };
}

export function isWithinLimits(workout: Workout): boolean {
  return (
    workout.blocks.length <= MAX_BLOCKS_PER_WORKOUT && countSets(workout) <= MAX_SETS_PER_WORKOUT
  );
}

/** A split day can plan more sets than a workout holds; the last ones are dropped. */
export function truncateBlocks(newBlocks: readonly NewBlock[]): NewBlock[] {
  let remainingSetCount = MAX_SETS_PER_WORKOUT;
  return newBlocks.map((block) => {
    const sets = block.sets.slice(0, remainingSetCount);
    remainingSetCount -= sets.length;
    return { ...block, sets };
  });
}

export function recordActivity(workout: Workout, activityAt: number): Workout {
  return { ...workout, lastActivityAt: Math.max(workout.lastActivityAt, activityAt) };
}

/** Idempotent: a set that is already done keeps its `completedAt`. */
export function completeSet(
  workout: Workout,
  setId: string,
  completedAt: number,
  now: number,
): Workout {
  return findSet(workout, setId)?.set.done
    ? workout
    : updateSets(workout, [setId], { done: true, completedAt }, now);
}

/** Changes only the status and the end; sets that are not done remain. */
export function finishWorkout(workout: Workout, endedAt: number, now: number): Workout {
  const changes = { status: 'finished', endedAt: Math.max(workout.startedAt, endedAt) } as const;
  return applyChanges(workout, changes, now);
}

/** Moves a finished workout. Its sets move with it, since records are dated by `completedAt`. */
export function rescheduleWorkout(
  workout: Workout,
  { startedAt, endedAt }: { startedAt: number; endedAt: number },
  now: number,
): Workout {
  const shiftTimestamp = (timestamp: number): number =>
    Math.min(endedAt, startedAt + Math.max(0, timestamp - workout.startedAt));
  const lastActivityAt = shiftTimestamp(workout.lastActivityAt);
  const movedWorkout = applyChanges(workout, { startedAt, endedAt, lastActivityAt }, now);
  return mapBlockSets(movedWorkout, ({ sets }) =>
    mapEntries(sets, (set) =>
      set.completedAt === null
        ? set
        : applyChanges(set, { completedAt: shiftTimestamp(set.completedAt) }, now),
    ),
  );
}
