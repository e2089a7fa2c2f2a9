import { trainingRoutes } from '@rackmates/core/models/training';
import type { Router } from '../../infrastructure/http/router';
import type { ExercisesService } from './service';

export function registerExercisesRoutes(
  { addRoute }: Router,
  { exercises }: { exercises: ExercisesService },
): void {
  addRoute(trainingRoutes.saveExercisePreference, ({ userId, params, body }) =>
    exercises.savePreference(userId, { ...body, id: params.exerciseId }),
  );
}
