import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import type { Router } from '../../infrastructure/http/router';
import type { LiveWorkoutsService } from './service';

export function registerLiveWorkoutsRoutes(
  { addRoute }: Router,
  { liveWorkouts }: { liveWorkouts: LiveWorkoutsService },
): void {
  addRoute(liveWorkoutRoutes.listLiveWorkouts, async ({ userId }) => ({
    liveWorkouts: await liveWorkouts.listLiveWorkouts(userId),
  }));
  addRoute(liveWorkoutRoutes.getLiveWorkoutTemplate, ({ userId, params }) =>
    liveWorkouts.getJoinTemplate(userId, params.workoutId),
  );
}
