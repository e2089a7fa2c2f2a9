import { cheerRoutes } from '@rackmates/core/models/cheers';
import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import { rackRoutes } from '@rackmates/core/models/racks';
import type { Router } from '../../infrastructure/http/router';
import type { LiveWorkoutsService } from './service';

export function registerLiveWorkoutsRoutes(
  { addRoute }: Router,
  { liveWorkouts }: { liveWorkouts: LiveWorkoutsService },
): void {
  addRoute(liveWorkoutRoutes.listLiveWorkouts, ({ userId }) => liveWorkouts.getLiveStatus(userId));
  addRoute(liveWorkoutRoutes.getLiveWorkoutTemplate, ({ userId, params }) =>
    liveWorkouts.getJoinTemplate(userId, params.workoutId),
  );
  addRoute(cheerRoutes.cheerWorkout, ({ userId, params }) =>
    liveWorkouts.cheerWorkout(userId, params.workoutId),
  );
  addRoute(rackRoutes.listRackLifters, async ({ userId, params }) => ({
    lifters: await liveWorkouts.listRackLifters(userId, params.groupId),
  }));
}
