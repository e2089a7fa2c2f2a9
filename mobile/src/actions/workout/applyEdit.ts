import { MAX_BLOCKS_PER_WORKOUT, MAX_SETS_PER_WORKOUT } from '@rackmates/core/models/limits';
import type { Workout } from '@rackmates/core/models/workouts';
import type { EditContext } from '@rackmates/core/rules/editing/sets';
import { findExceededLimit } from '@rackmates/core/rules/editing/workouts';
import { showToast } from '../../stores/overlays/toastStore';
import { createEditContext } from '../../stores/workout/activeWorkout';
import { type WorkoutEditor } from '../../stores/workout/editor';

const LIMIT_MESSAGES = {
  blocks: `A workout holds up to ${MAX_BLOCKS_PER_WORKOUT} exercises.`,
  sets: `A workout holds up to ${MAX_SETS_PER_WORKOUT} sets.`,
  tombstones: 'Nothing more can be deleted from this workout. Unticked sets are left out.',
};

/** Saves the result of `edit` at once and returns whether it did. One past a limit is refused with a message. */
export function applyEdit(
  { source }: WorkoutEditor,
  edit: (workout: Workout, context: EditContext) => Workout,
): boolean {
  const workout = source.getWorkout();
  if (!workout) return false;
  const editedWorkout = edit(workout, createEditContext());
  if (editedWorkout === workout) return false;
  const exceededLimit = findExceededLimit(editedWorkout);
  if (exceededLimit && !findExceededLimit(workout)) {
    showToast({ message: LIMIT_MESSAGES[exceededLimit], isError: true });
    return false;
  }
  source.saveWorkout(editedWorkout);
  return true;
}
