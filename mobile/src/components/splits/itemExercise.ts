import type { Exercise } from '@rackmates/core/models/exercises';
import type { PlanAnnotations } from '@rackmates/core/models/planDrafts';
import type { SplitItem } from '@rackmates/core/models/splits';
import { getExercise } from '../../stores/exercises/exercisesStore';

/** An item of an imported plan can refer to an exercise that is not in the account yet. */
export function getItemExercise(
  { exerciseId }: Pick<SplitItem, 'exerciseId'>,
  annotations: PlanAnnotations | undefined,
): Exercise {
  return annotations?.newExercisesById[exerciseId] ?? getExercise(exerciseId);
}
