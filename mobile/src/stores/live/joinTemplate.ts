import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import { getNow, getServices } from '../../services/appServices';

/** Covers one press. A touch that became a scroll leaves a response that the workout may outdate. */
const MAX_PREFETCH_AGE_MS = 1000;

let prefetch:
  { workoutId: string; startedAt: number; template: Promise<WorkoutTemplate> } | undefined;

export function fetchJoinTemplate(workoutId: string): Promise<WorkoutTemplate> {
  return getServices().apiClient.callRoute(liveWorkoutRoutes.getLiveWorkoutTemplate, {
    params: { workoutId },
  });
}

/** Starts the request while the finger is still on Join. Only `takeJoinTemplate` reports its failure. */
export function prefetchJoinTemplate(workoutId: string): void {
  prefetch = { workoutId, startedAt: getNow(), template: fetchJoinTemplate(workoutId) };
  prefetch.template.catch(() => undefined);
}

/** Uses a recent prefetch of `workoutId`, once, and otherwise sends a request. */
export function takeJoinTemplate(workoutId: string): Promise<WorkoutTemplate> {
  const latestPrefetch = prefetch;
  prefetch = undefined;
  const isUsable =
    latestPrefetch?.workoutId === workoutId &&
    Math.abs(getNow() - latestPrefetch.startedAt) <= MAX_PREFETCH_AGE_MS;
  return isUsable ? latestPrefetch.template : fetchJoinTemplate(workoutId);
}
