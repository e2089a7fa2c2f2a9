import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import { getServices } from '../../services/appServices';
import { isNotFoundError } from '../../services/requestErrors';
import { refreshLiveWorkouts } from '../../stores/live/liveWorkoutsStore';
import { showToast } from '../../stores/overlays/toastStore';
import { startWorkout } from '../workout/workoutLifecycle';

export async function joinLiveWorkout(workoutId: string): Promise<void> {
  try {
    const template = await getServices().apiClient.request(
      liveWorkoutRoutes.getLiveWorkoutTemplate,
      { params: { workoutId } },
    );
    await startWorkout(template);
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
    showToast({ message: 'That workout has ended' });
    await refreshLiveWorkouts();
  }
}
