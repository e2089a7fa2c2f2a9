import type { CustomExerciseGuide, Exercise, Muscle, MuscleGroup } from '../models/exercises';
import { listMovementGroups, type MovementGroup } from './movementGroups';

/** No muscle is in both lists, or in one twice. */
export interface ExerciseMuscles {
  primary: readonly Muscle[];
  secondary: readonly Muscle[];
}

let groupsByExerciseId: Map<string, MovementGroup> | undefined;

/** Returns `undefined` for an exercise that is not in the catalogue. */
export function findMovementGroup(exerciseId: string): MovementGroup | undefined {
  groupsByExerciseId ??= new Map(
    listMovementGroups().flatMap((group) => group.exerciseIds.map((id) => [id, group] as const)),
  );
  return groupsByExerciseId.get(exerciseId);
}

function listGroupMuscles(muscleGroup: MuscleGroup): Muscle[] {
  if (muscleGroup === 'fullBody' || muscleGroup === 'cardio' || muscleGroup === 'other') return [];
  return [muscleGroup === 'core' ? 'abs' : muscleGroup];
}

export function getExerciseMuscles(
  exercise: Pick<Exercise, 'id' | 'muscleGroup'> & CustomExerciseGuide,
): ExerciseMuscles {
  const group = findMovementGroup(exercise.id);
  if (group) return { primary: group.primary, secondary: group.secondary };
  const { primaryMuscles, secondaryMuscles, muscleGroup } = exercise;
  const primary = new Set(primaryMuscles?.length ? primaryMuscles : listGroupMuscles(muscleGroup));
  return {
    primary: [...primary],
    secondary: [...new Set(secondaryMuscles)].filter((muscle) => !primary.has(muscle)),
  };
}
