import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import { findPerformedDayId } from '@rackmates/core/rules/crewProgrammes/splits';
import { getServices } from '../../services/appServices';
import { isNotFoundError, logUnexpectedError } from '../../services/requestErrors';
import { copyAddedExercises, recordJoin } from '../../stores/live/joinedWorkoutStore';
import { refreshLiveWorkouts } from '../../stores/live/liveWorkoutsStore';
import { showToast } from '../../stores/overlays/toastStore';
import { getActiveSplit } from '../../stores/splits/splitsStore';
import { getActiveWorkout } from '../../stores/workout/activeWorkout';
import { startWorkout } from '../workout/workoutLifecycle';

async function startJoinedWorkout(
  sourceWorkoutId: string,
  template: WorkoutTemplate,
): Promise<void> {
  // Two lifters on one split who train together have both done its day.
  await startWorkout({ ...template, splitDayId: findPerformedDayId(getActiveSplit(), template) });
  const workout = getActiveWorkout();
  // The user may have kept the workout that was already active.
  if (!workout || workout.joinedWorkoutId !== template.joinedWorkoutId) return;
  recordJoin(workout.id, sourceWorkoutId, template);
  if (template.items.length === 0) {
    showToast({ message: "No exercises yet. They'll appear here as they're added." });
  }
  copyAddedExercises().catch(logUnexpectedError);
}

export async function joinLiveWorkout(workoutId: string): Promise<void> {
  try {
    const template = await getServices().apiClient.callRoute(
      liveWorkoutRoutes.getLiveWorkoutTemplate,
      { params: { workoutId } },
    );
    await startJoinedWorkout(workoutId, template);
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
    showToast({ message: 'That workout has ended' });
    await refreshLiveWorkouts();
  }
}
