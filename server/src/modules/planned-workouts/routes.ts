import { plannedWorkoutRoutes } from '@rackmates/core/models/plannedWorkoutRoutes';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createMinuteQuota } from '../../infrastructure/quotas';
import type { PlannedWorkoutsService } from './service';

interface PlannedWorkoutsRouteDependencies extends Pick<Infrastructure, 'config' | 'database'> {
  plannedWorkouts: PlannedWorkoutsService;
}

export function registerPlannedWorkoutsRoutes(
  { addRoute }: Router,
  { config, database, plannedWorkouts }: PlannedWorkoutsRouteDependencies,
): void {
  // Each change posts a message.
  const consumeChangeQuota = createMinuteQuota(
    config.maxMessagesPerMinute,
    'changes to planned workouts per user',
  );

  addRoute(plannedWorkoutRoutes.listPlannedWorkouts, async ({ userId }) => ({
    plannedWorkouts: await plannedWorkouts.listPlannedWorkouts(database, userId),
  }));
  addRoute(plannedWorkoutRoutes.savePlannedWorkout, async ({ userId, params, body }) => {
    await consumeChangeQuota(userId);
    return plannedWorkouts.savePlannedWorkout(userId, params.plannedWorkoutId, body);
  });
  addRoute(plannedWorkoutRoutes.cancelPlannedWorkout, async ({ userId, params }) => {
    await plannedWorkouts.cancelPlannedWorkout(userId, params.plannedWorkoutId);
    return {};
  });
  addRoute(plannedWorkoutRoutes.cancelOccurrence, async ({ userId, params }) => {
    await consumeChangeQuota(userId);
    return plannedWorkouts.setDateCancelled(userId, params.plannedWorkoutId, params.date, true);
  });
  addRoute(plannedWorkoutRoutes.restoreOccurrence, async ({ userId, params }) => {
    await consumeChangeQuota(userId);
    return plannedWorkouts.setDateCancelled(userId, params.plannedWorkoutId, params.date, false);
  });
  addRoute(plannedWorkoutRoutes.answerPlannedWorkout, ({ userId, params, body }) =>
    plannedWorkouts.saveAnswer(userId, params.plannedWorkoutId, body),
  );
}
