import type { Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import { addWarmupRamp, updateWarmupRamp } from '@rackmates/core/rules/editing/warmupRamp';
import { getCurrentUser } from '../../stores/account/authStore';
import { getAvailableLoads } from '../../stores/gyms/gymsStore';
import { showToast } from '../../stores/overlays/toastStore';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { applyEdit } from './applyEdit';

export function addWarmupsToBlock(
  editor: WorkoutEditor,
  blockId: string,
  exerciseId: string,
): void {
  const settings = { blockId, unit: getCurrentUser().unit, loads: getAvailableLoads(exerciseId) };
  applyEdit(editor, (workout, context) => {
    const nextWorkout = addWarmupRamp(workout, settings, context);
    if (nextWorkout === workout)
      showToast({ message: "There's no lighter weight to warm up with." });
    return nextWorkout;
  });
}

/** Returns `workout` with the ramp of `previousBlock` leading to that block's new working weight. */
export function updateWarmups(
  editor: WorkoutEditor,
  workout: Workout,
  previousBlock: WorkoutBlock,
  now: number,
): Workout {
  const update = {
    previousBlock,
    isEdited: (setId: string) => editor.getState().valueEdits.weightKg.has(setId),
    unit: getCurrentUser().unit,
    loads: getAvailableLoads(previousBlock.exerciseId),
  };
  return updateWarmupRamp(workout, update, now);
}
