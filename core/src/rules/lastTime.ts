import type { ExercisePerformance, PerformedSet } from '../models/training';
import type { Workout } from '../models/workouts';

/** Returns one performance per exercise with a done set, and none unless the workout is finished. */
export function listPerformances(workout: Workout): ExercisePerformance[] {
  if (workout.status !== 'finished') return [];
  const blocksByExerciseId = new Map<string, PerformedSet[][]>();
  for (const { exerciseId, sets } of workout.blocks) {
    const doneSets = sets
      .filter((set) => set.done)
      .map(({ type, weightKg, reps, durationSec }) => ({ type, weightKg, reps, durationSec }));
    if (doneSets.length === 0) continue;
    blocksByExerciseId.set(exerciseId, [...(blocksByExerciseId.get(exerciseId) ?? []), doneSets]);
  }
  const { id: workoutId, splitDayId, startedAt } = workout;
  return [...blocksByExerciseId].map(([exerciseId, blocks]) => ({
    exerciseId,
    workoutId,
    splitDayId,
    startedAt,
    blocks,
  }));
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
