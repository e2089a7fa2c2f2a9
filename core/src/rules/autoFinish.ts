import type { Workout } from '../models/workouts';
import { HOUR_MS } from './calendar';
import { countDoneSets } from './workoutStats';

const AUTO_FINISH_IDLE_MS = 3 * HOUR_MS;

export function isIdleWorkout({ status, lastActivityAt }: Workout, now: number): boolean {
  return status === 'active' && now - lastActivityAt >= AUTO_FINISH_IDLE_MS;
}

export function finishAtLastActivity(workout: Workout): Workout {
  const endedAt = Math.max(workout.startedAt, workout.lastActivityAt);
  return { ...workout, status: 'finished', endedAt };
}

/** Finishes an active workout at its last activity, or discards it when no set is done. */
export function closeAtLastActivity(workout: Workout): Workout {
  return countDoneSets(workout) > 0
    ? finishAtLastActivity(workout)
    : { ...workout, status: 'discarded' };
}
