import { findMovementGroup, getExerciseMuscles } from '../guides/muscles';
import { muscleSchema, type Exercise, type ExerciseLookup, type Muscle } from '../models/exercises';

export const USUAL_WEEK_COUNT = 8;
const SECONDARY_MUSCLE_FACTOR = 0.5;

interface ExerciseWeek {
  startDate: string;
  exerciseId: string;
  workingSetCount: number;
}

export interface MuscleSets {
  muscle: Muscle;
  /** In the last week. */
  setCount: number;
  /** The mean of the earlier weeks that have a workout, or `null` when none has. */
  usualSetCount: number | null;
  /** One per week. */
  weeklySetCounts: number[];
}

function getMuscleFactor(exercise: Exercise, muscle: Muscle): number {
  const movement = findMovementGroup(exercise.id)?.movement ?? exercise.muscleGroup;
  if (movement === 'cardio' || movement === 'mobility') return 0;
  const { primary, secondary } = getExerciseMuscles(exercise);
  if (primary.includes(muscle)) return 1;
  return secondary.includes(muscle) ? SECONDARY_MUSCLE_FACTOR : 0;
}

/** Returns the muscles with a set in any of the ascending `weekStarts`, most trained first. */
export function computeMuscleSets(
  exerciseWeeks: readonly ExerciseWeek[],
  weekStarts: readonly string[],
  getExercise: ExerciseLookup,
): MuscleSets[] {
  const weeks = weekStarts.map((date) =>
    exerciseWeeks.filter(({ startDate }) => startDate === date),
  );
  const trainedWeekCount = weeks.slice(0, -1).filter(({ length }) => length > 0).length;
  return muscleSchema.options
    .map((muscle) => {
      const weeklySetCounts = weeks.map((rows) =>
        rows.reduce(
          (sum, row) =>
            sum + row.workingSetCount * getMuscleFactor(getExercise(row.exerciseId), muscle),
          0,
        ),
      );
      const earlierSetCount = weeklySetCounts.slice(0, -1).reduce((sum, count) => sum + count, 0);
      return {
        muscle,
        setCount: weeklySetCounts.at(-1) ?? 0,
        usualSetCount: trainedWeekCount > 0 ? earlierSetCount / trainedWeekCount : null,
        weeklySetCounts,
      };
    })
    .filter(({ weeklySetCounts }) => weeklySetCounts.some((count) => count > 0))
    .sort(
      (left, right) =>
        right.setCount - left.setCount || (right.usualSetCount ?? 0) - (left.usualSetCount ?? 0),
    );
}
