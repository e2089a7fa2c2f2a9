import type { Workout } from '@rackmates/core/models/workouts';
import { closeAtLastActivity } from '@rackmates/core/rules/autoFinish';
import { getSavedWorkout, isAutoFinishRequest, type WorkoutEntity } from './workoutKind';

const autoFinishPreviews = new WeakMap<WorkoutEntity, Workout>();

/** Until the server has decided on an idle workout, the app shows the likely outcome. */
export function getVisibleWorkout(entity: WorkoutEntity): Workout | null {
  if (!isAutoFinishRequest(entity)) return getSavedWorkout(entity);
  const preview = autoFinishPreviews.get(entity) ?? closeAtLastActivity(entity.idleWorkout);
  autoFinishPreviews.set(entity, preview);
  return getSavedWorkout(preview);
}
