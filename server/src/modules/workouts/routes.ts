import { changeFeedRoutes } from '@rackmates/core/models/changeFeeds';
import { trainingRoutes } from '@rackmates/core/models/training';
import type { Router } from '../../infrastructure/http/router';
import type { WorkoutsService } from './service';

export function registerWorkoutsRoutes(
  { addRoute }: Router,
  { workouts }: { workouts: WorkoutsService },
): void {
  addRoute(changeFeedRoutes.listWorkoutChanges, ({ userId, query }) =>
    workouts.listWorkoutChanges(userId, query),
  );
  addRoute(trainingRoutes.getHistorySnapshot, ({ userId }) => workouts.getHistorySnapshot(userId));
  addRoute(trainingRoutes.getWorkout, ({ userId, params }) =>
    workouts.getWorkout(userId, params.workoutId),
  );
  addRoute(trainingRoutes.saveWorkout, ({ userId, params, body }) =>
    workouts.saveWorkout(userId, { ...body, id: params.workoutId }),
  );
  addRoute(trainingRoutes.saveWorkoutDelta, async ({ userId, params, body }) => ({
    revision: await workouts.saveWorkoutDelta(userId, { ...body, id: params.workoutId }),
  }));
  addRoute(trainingRoutes.autoFinishWorkout, ({ userId, params, body }) =>
    workouts.autoFinishWorkout(userId, { ...body, id: params.workoutId }),
  );
  addRoute(trainingRoutes.deleteWorkout, ({ userId, params, query }) =>
    workouts.deleteWorkout(userId, params.workoutId, query),
  );
  addRoute(trainingRoutes.saveWorkoutDeletion, ({ userId, params, body }) =>
    workouts.deleteWorkout(userId, params.workoutId, body),
  );
  addRoute(trainingRoutes.saveCustomExercise, ({ userId, params, body }) =>
    workouts.saveCustomExercise(userId, { ...body, id: params.exerciseId }),
  );
}
