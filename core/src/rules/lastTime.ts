import type { ExercisePerformance, PerformedSet } from '../models/training';
import type { BlockPlan, SetEntry, Workout, WorkoutBlock } from '../models/workouts';
import { assignSetSlots } from './workoutProgress';

function listPerformedSets(sets: readonly SetEntry[]): PerformedSet[] {
  const hasSkippedSet = sets.some(({ done }) => !done);
  return assignSetSlots(sets)
    .filter(({ set }) => set.done)
    .map(
      ({
        set: { type, weightKg, reps, durationSec, distanceM, target },
        setNumber,
        dropNumber,
      }) => ({
        type,
        weightKg,
        reps,
        durationSec,
        ...(typeof distanceM === 'number' && { distanceM }),
        ...(target && { target }),
        ...(hasSkippedSet && { slot: { setNumber, dropNumber } }),
      }),
    );
}

function omitReason({ reason: _, ...plan }: BlockPlan): BlockPlan {
  return plan;
}

/** Returns one performance per exercise with a done set, and none unless the workout is finished. */
export function listPerformances(workout: Workout): ExercisePerformance[] {
  if (workout.status !== 'finished') return [];
  const blocksByExerciseId = new Map<string, WorkoutBlock[]>();
  for (const block of workout.blocks) {
    const earlierBlocks = blocksByExerciseId.get(block.exerciseId) ?? [];
    blocksByExerciseId.set(block.exerciseId, [...earlierBlocks, block]);
  }
  const { id: workoutId, splitDayId, startedAt } = workout;
  return [...blocksByExerciseId]
    .map(([exerciseId, blocks]) => ({
      exerciseId,
      workoutId,
      splitDayId,
      startedAt,
      blocks: blocks.map(({ sets }) => listPerformedSets(sets)),
      ...(blocks.some(({ plan }) => plan) && {
        plans: blocks.map(({ plan }) => (plan ? omitReason(plan) : null)),
      }),
    }))
    .filter(({ blocks }) => blocks.some(({ length }) => length > 0));
}

/** Returns the exercise's latest performance on one of `splitDayIds`, else its latest on any day. */
export function findLastPerformance(
  performances: readonly ExercisePerformance[],
  exerciseId: string,
  splitDayIds: readonly string[],
): ExercisePerformance | undefined {
  const latestFirst = performances
    .filter((performance) => performance.exerciseId === exerciseId)
    .sort(
      (left, right) =>
        right.startedAt - left.startedAt || (left.workoutId < right.workoutId ? 1 : -1),
    );
  const isSameDay = (performance: ExercisePerformance): boolean =>
    performance.splitDayId !== null && splitDayIds.includes(performance.splitDayId);
  return latestFirst.find(isSameDay) ?? latestFirst[0];
}
