import {
  MAX_BLOCKS_PER_WORKOUT,
  MAX_SETS_PER_WORKOUT,
  MAX_TOMBSTONES_PER_WORKOUT,
} from '../../models/limits';
import type { Workout } from '../../models/workouts';
import type { WorkoutTemplate } from '../../models/workoutTemplates';
import { deriveId } from '../ticks';
import { countSets, findSet } from '../workoutProgress';
import type { NewBlock } from './blocks';
import { applyChanges } from './entries';
import { removeTicks, updateSets, type EditContext } from './sets';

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

/** Returns the limit for which the server would refuse `workout`. */
export function findExceededLimit(workout: Workout): 'blocks' | 'sets' | 'tombstones' | null {
  if (workout.blocks.length > MAX_BLOCKS_PER_WORKOUT) return 'blocks';
  if (countSets(workout) > MAX_SETS_PER_WORKOUT) return 'sets';
  return workout.deletedIds.length > MAX_TOMBSTONES_PER_WORKOUT ? 'tombstones' : null;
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
  completedAt: number | null,
  now: number,
): Workout {
  const set = findSet(workout, setId)?.set;
  if (!set || set.done) return workout;
  // Without a `completedAt`, nothing else tells this tick from another device's tick of the row.
  const identity = completedAt === null && { tickId: deriveId(setId, set.untickCount ?? 0, now) };
  return updateSets(workout, [setId], { done: true, completedAt, ...identity }, now);
}

export function untickSet(workout: Workout, setId: string, now: number): Workout {
  const set = findSet(workout, setId)?.set;
  if (!set?.done) return workout;
  const untickCount = (set.untickCount ?? 0) + 1;
  const changes = { done: false, completedAt: null, tickId: undefined, untickCount };
  return updateSets(removeTicks(workout, [setId]), [setId], changes, now);
}

/** Changes only the status and the end; sets that are not done remain. */
export function finishWorkout(workout: Workout, finishedAt: number, now: number): Workout {
  const tickTimes = workout.blocks.flatMap(({ sets }) => sets.map((set) => set.completedAt ?? 0));
  const earliestEnd = Math.max(workout.startedAt, ...tickTimes);
  // The clock may have moved back, or be behind that of the device that logged the sets.
  const endedAt =
    finishedAt >= earliestEnd ? finishedAt : Math.max(earliestEnd, workout.lastActivityAt);
  return applyChanges(workout, { status: 'finished', endedAt }, now);
}
