import type { ExerciseLookup } from '../models/exercises';
import type { SplitDay } from '../models/splits';
import type { Workout } from '../models/workouts';
import type { WorkoutTemplate } from '../models/workoutTemplates';
import { normalizeTargets } from './splitTargets';

/**
 * Returns the day after the last finished one, wrapping around and skipping days without items.
 * `finishedWorkouts` is sorted latest first.
 */
export function findNextDay(
  days: readonly SplitDay[],
  finishedWorkouts: readonly Pick<Workout, 'splitDayId'>[],
): SplitDay | undefined {
  const lastDayIndex = finishedWorkouts
    .map(({ splitDayId }) => days.findIndex(({ id }) => id === splitDayId))
    .find((dayIndex) => dayIndex >= 0);
  const startIndex = (lastDayIndex ?? -1) + 1;
  return [...days.slice(startIndex), ...days.slice(0, startIndex)].find(
    ({ items }) => items.length > 0,
  );
}

export function createDayTemplate(
  { id, name, items }: SplitDay,
  getExercise: ExerciseLookup,
): WorkoutTemplate {
  return {
    name,
    splitDayId: id,
    items: items.map((item) => {
      const exercise = getExercise(item.exerciseId);
      // A custom exercise can change its trackingType after it was added to the split.
      const { sets, reps, durationSec, distanceM } = normalizeTargets(item, exercise.trackingType);
      return {
        exercise,
        setCount: sets,
        reps,
        durationSec,
        distanceM,
        supersetGroup: item.supersetGroup,
      };
    }),
  };
}
