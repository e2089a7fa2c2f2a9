import type { ExercisePerformance, PerformedSet } from '../models/training';
import type { SetEntry, Workout } from '../models/workouts';
import { assignSetSlots } from './workoutProgress';

function listPerformedSets(sets: readonly SetEntry[]): PerformedSet[] {
  const hasSkippedSet = sets.some(({ done }) => !done);
  return assignSetSlots(sets)
    .filter(({ set }) => set.done)
    .map(({ set: { type, weightKg, reps, durationSec, distanceM }, setNumber, dropNumber }) => ({
      type,
      weightKg,
      reps,
      durationSec,
      ...(typeof distanceM === 'number' && { distanceM }),
      ...(hasSkippedSet && { slot: { setNumber, dropNumber } }),
    }));
}

/** Returns one performance per exercise with a done set, and none unless the workout is finished. */
export function listPerformances(workout: Workout): ExercisePerformance[] {
  if (workout.status !== 'finished') return [];
  const blocksByExerciseId = new Map<string, PerformedSet[][]>();
  for (const { exerciseId, sets } of workout.blocks) {
    const earlierBlocks = blocksByExerciseId.get(exerciseId) ?? [];
    blocksByExerciseId.set(exerciseId, [...earlierBlocks, listPerformedSets(sets)]);
  }
  const { id: workoutId, splitDayId, startedAt } = workout;
  return [...blocksByExerciseId]
    .filter(([, blocks]) => blocks.some(({ length }) => length > 0))
    .map(([exerciseId, blocks]) => ({ exerciseId, workoutId, splitDayId, startedAt, blocks }));
}

/** Returns the exercise's latest performance on the split day, else its latest on any day. */
export function findLastPerformance(
  performances: readonly ExercisePerformance[],
  exerciseId: string,
  splitDayId: string | null,
): ExercisePerformance | undefined {
  const latestFirst = performances
    .filter((performance) => performance.exerciseId === exerciseId)
    .sort(
      (left, right) =>
        right.startedAt - left.startedAt || (left.workoutId < right.workoutId ? 1 : -1),
    );
  const isSameDay = (performance: ExercisePerformance): boolean =>
    splitDayId !== null && performance.splitDayId === splitDayId;
  return latestFirst.find(isSameDay) ?? latestFirst[0];
}
