import { isNotFoundError } from '../../services/requestErrors';
import { refreshLiveWorkouts } from '../../stores/live/liveWorkoutsStore';
import { showToast } from '../../stores/overlays/toastStore';

/** Explains a request for a workout that is no longer live, and rethrows any other `error`. */
export async function handleEndedWorkout(error: unknown): Promise<void> {
  if (!isNotFoundError(error)) throw error;
  showToast({ message: 'That workout has ended' });
  await refreshLiveWorkouts();
}
