import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import { findPerformedDay, mergePlannedBlocks } from '@rackmates/core/rules/joinedDays';
import { prescribeDay } from '@rackmates/core/rules/progression/prescription';
import { getServices } from '../../services/appServices';
import { logUnexpectedError } from '../../services/requestErrors';
import { copyAddedExercises, recordJoin } from '../../stores/live/joinedWorkoutStore';
import { showToast } from '../../stores/overlays/toastStore';
import { findDayPosition, getProgressionContext } from '../../stores/splits/progression';
import { getActiveSplit } from '../../stores/splits/splitsStore';
import { getActiveWorkout } from '../../stores/workout/activeWorkout';
import { prefillBlocks } from '../../stores/workout/workoutPrefill';
import { startWorkout, startWorkoutWithBlocks } from '../workout/workoutLifecycle';
import { handleEndedWorkout } from './endedWorkout';

/** A user whose active split has the day follows their own plan for it, so that their rotation and loads progress. */
function startFromTemplate(template: WorkoutTemplate): Promise<void> {
  const split = getActiveSplit();
  const day = split && findPerformedDay(split, template);
  const position = day && findDayPosition(split, day);
  if (!position) return startWorkout(template);
  return startWorkoutWithBlocks({ ...template, splitDayId: day.id }, (workout) =>
    mergePlannedBlocks(
      prefillBlocks(workout, template.items),
      prescribeDay(getProgressionContext(), split, position),
    ),
  );
}

async function startJoinedWorkout(
  sourceWorkoutId: string,
  template: WorkoutTemplate,
): Promise<void> {
  await startFromTemplate(template);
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
