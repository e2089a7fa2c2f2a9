import type { AccountSession } from '../../stores/account/accountSession';
import { closeDialog, useDialogStore, type Dialog } from '../../stores/overlays/dialogStore';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { resolveOtherWorkouts } from './workoutLifecycle';

/** Prompts when a second active workout arrives, and withdraws the prompt when the other device answers it. */
export function observeConcurrentWorkouts(session: AccountSession): void {
  let previousCount = 0;
  let prompt: Dialog | null = null;

  function closePrompt(): void {
    if (prompt && prompt === useDialogStore.getState().dialog) closeDialog(null);
  }

  function updatePrompt(): void {
    const { activeWorkoutIds } = useWorkoutsStore.getState();
    const [latestWorkoutId, otherWorkoutId] = activeWorkoutIds;
    const hasNewWorkout = activeWorkoutIds.length > previousCount;
    previousCount = activeWorkoutIds.length;
    if (!latestWorkoutId || !otherWorkoutId) return closePrompt();
    if (!hasNewWorkout) return;
    void resolveOtherWorkouts(latestWorkoutId);
    prompt = useDialogStore.getState().dialog;
  }

  updatePrompt();
  session.onStop(useWorkoutsStore.subscribe(updatePrompt));
  session.onStop(closePrompt);
}
