import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import { findPerformedDay, mergePlannedBlocks } from '@rackmates/core/rules/joinedDays';
import { logUnexpectedError } from '../../services/requestErrors';
import { copyAddedExercises, recordJoin } from '../../stores/live/joinedWorkoutStore';
import { takeJoinTemplate } from '../../stores/live/joinTemplate';
import { showToast } from '../../stores/overlays/toastStore';
import { findDayPosition } from '../../stores/splits/progression';
import { getActiveSplit } from '../../stores/splits/splitsStore';
import { getActiveWorkout } from '../../stores/workout/activeWorkout';
import { prefillBlocks } from '../../stores/workout/workoutPrefill';
import { startSplitDay } from '../splits/startSplitDay';
import { startWorkout, startWorkoutWithBlocks } from '../workout/workoutLifecycle';
import { handleEndedWorkout } from './endedWorkout';

function followSourceWorkout(sourceWorkoutId: string, template: WorkoutTemplate): void {
  const workout = getActiveWorkout();
  // The user may have kept the workout that was already active.
  if (!workout || workout.joinedWorkoutId !== template.joinedWorkoutId) return;
  recordJoin(workout.id, sourceWorkoutId, template);
  if (template.items.length === 0) {
    showToast({ message: "No exercises yet. They'll appear here as they're added." });
  }
  copyAddedExercises().catch(logUnexpectedError);
}

/** A user whose active split has the day follows their own plan for it, so that their rotation and loads progress. */
async function startJoinedWorkout(
  sourceWorkoutId: string,
  template: WorkoutTemplate,
): Promise<void> {
  const split = getActiveSplit();
  const day = split && findPerformedDay(split, template);
  const position = day && findDayPosition(split, day);
  if (!position) {
    await startWorkout(template);
    return followSourceWorkout(sourceWorkoutId, template);
  }
  await startSplitDay(split.id, position, async ({ splitDayId, buildBlocks }) => {
    await startWorkoutWithBlocks({ ...template, splitDayId }, (workout) =>
      mergePlannedBlocks(prefillBlocks(workout, template.items), buildBlocks()),
    );
    followSourceWorkout(sourceWorkoutId, template);
  });
}

export async function joinLiveWorkout(workoutId: string): Promise<void> {
  try {
    const template = await takeJoinTemplate(workoutId);
    await startJoinedWorkout(workoutId, template);
  } catch (error) {
    await handleEndedWorkout(error);
  }
}
