import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import { findPerformedDayId } from '@rackmates/core/rules/crewProgrammes/splits';
import { getServices } from '../../services/appServices';
import { logUnexpectedError } from '../../services/requestErrors';
import { copyAddedExercises, recordJoin } from '../../stores/live/joinedWorkoutStore';
import { showToast } from '../../stores/overlays/toastStore';
import { getActiveSplit } from '../../stores/splits/splitsStore';
import { getActiveWorkout } from '../../stores/workout/activeWorkout';
import { startWorkout } from '../workout/workoutLifecycle';
import { handleEndedWorkout } from './endedWorkout';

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
    await handleEndedWorkout(error);
  }
}
