import type { Workout } from '@rackmates/core/models/workouts';
import type { WorkoutTemplate } from '@rackmates/core/models/workoutTemplates';
import { isIdleWorkout } from '@rackmates/core/rules/autoFinish';
import { addBlocks, type NewBlock } from '@rackmates/core/rules/editing/blocks';
import {
  createWorkout,
  finishWorkout,
  truncateBlocks,
} from '@rackmates/core/rules/editing/workouts';
import { isWorkoutLive } from '@rackmates/core/rules/liveWorkouts';
import { countSets } from '@rackmates/core/rules/workoutProgress';
import { countDoneSets } from '@rackmates/core/rules/workoutStats';
import {
  goBack,
  openScreen,
  preloadScreen,
  removeCoveredScreen,
} from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { postCardStats } from '../../stores/cards/cardsStore';
import { confirmAction, showDialog } from '../../stores/overlays/dialogStore';
import { dismissToast } from '../../stores/overlays/toastStore';
import { useSplitOfferStore } from '../../stores/splits/splitOfferStore';
import {
  createEditContext,
  findActiveWorkout,
  listActiveWorkouts,
  stopRunningStopwatch,
} from '../../stores/workout/activeWorkout';
import { prefillBlocks } from '../../stores/workout/workoutPrefill';
import {
  deleteWorkout,
  saveWorkout,
  saveWorkoutProgress,
} from '../../stores/workout/workoutsStore';
import { formatCount, formatTime } from '../../utils/format';
import { runAfterPaint } from '../../utils/runAfterPaint';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { explainUncountedWorkout, getDefaultWorkoutName } from '../../utils/workoutText';

/** Whether the watch or another device logged a set after a dialog counted those of `shownWorkout`. */
function hasNewDoneSets(shownWorkout: Workout): boolean {
  const latestWorkout = findActiveWorkout(shownWorkout.id) ?? shownWorkout;
  return countDoneSets(latestWorkout) > countDoneSets(shownWorkout);
}

/** Another device may have finished the workout while the dialog was open; it is then kept. */
function discardWorkout(workoutId: string): void {
  if (findActiveWorkout(workoutId)) deleteWorkout(workoutId);
}

/** A workout left open on screen for hours ends at its last activity, as auto-finish would end it. */
function finishWorkoutNow(workout: Workout): Workout {
  const now = getNow();
  return finishWorkout(workout, isIdleWorkout(workout, now) ? workout.lastActivityAt : now, now);
}

/** Asks to finish or discard a workout that is not on screen. Resolves `false` on cancel. */
async function promptToEndWorkout(
  workoutId: string,
  { title, instruction }: { title: string; instruction: string },
): Promise<boolean> {
  const workout = findActiveWorkout(workoutId);
  if (!workout) return true;
  const doneSetCount = countDoneSets(workout);
  const choice = await showDialog({
    title,
    message: `${workout.name}, started at ${formatTime(workout.startedAt)}, has ${formatCount(doneSetCount, 'set')} done. ${instruction}`,
    actions: [
      ...(doneSetCount > 0 ? [{ label: 'Finish it', value: 'finish' }] : []),
      { label: 'Discard it', value: 'discard', variant: 'destructive' },
    ],
  });
  if (choice === 'discard') {
    if (hasNewDoneSets(workout)) return promptToEndWorkout(workoutId, { title, instruction });
    discardWorkout(workoutId);
  }
  const latestWorkout = findActiveWorkout(workoutId);
  if (choice === 'finish' && latestWorkout) {
    const now = getNow();
    const endedAt = isWorkoutLive(latestWorkout, now) ? now : latestWorkout.lastActivityAt;
    saveWorkout(finishWorkout(latestWorkout, endedAt, now));
    postCardStats(workoutId);
  }
  return choice !== null;
}

/** Starts and opens a workout. An active one must end first, so `buildBlocks` sees its sets in the history. */
export async function startWorkoutWithBlocks(
  fields: Omit<WorkoutTemplate, 'items'>,
  buildBlocks: (workout: Workout) => NewBlock[],
): Promise<void> {
  for (const { id } of listActiveWorkouts()) {
    const hasEnded = await promptToEndWorkout(id, {
      title: 'Workout in progress',
      instruction: 'End it to start this one.',
    });
    if (!hasEnded) return;
  }
  const context = createEditContext();
  const workout = createWorkout(fields, getDeviceTimeZone(), context);
  const newBlocks = truncateBlocks(buildBlocks(workout));
  saveWorkoutProgress(addBlocks(workout, newBlocks, context));
  openScreen('ActiveWorkout');
}

/** Starts a workout with last time's numbers, or an empty one without `template`. */
export function startWorkout(template?: WorkoutTemplate): Promise<void> {
  const fields = template ?? { name: getDefaultWorkoutName(getNow()) };
  return startWorkoutWithBlocks(fields, (workout) => prefillBlocks(workout, template?.items ?? []));
}

/** After two devices each started a workout, asks to end each one other than `keptWorkoutId`. */
export async function resolveOtherWorkouts(keptWorkoutId: string): Promise<void> {
  const keptWorkout = findActiveWorkout(keptWorkoutId);
  if (!keptWorkout) return;
  for (const workout of listActiveWorkouts().filter(({ id }) => id !== keptWorkoutId)) {
    const hasEnded = await promptToEndWorkout(workout.id, {
      title: 'Two workouts in progress',
      instruction: `End it to carry on with ${keptWorkout.name}, started at ${formatTime(keptWorkout.startedAt)}.`,
    });
    if (!hasEnded) return;
  }
}

/** Asks first, then discards the workout on screen and leaves the screen. */
export async function confirmDiscardWorkout(workoutId: string): Promise<void> {
  const workout = findActiveWorkout(workoutId);
  if (!workout) return;
  const doneSetCount = countDoneSets(workout);
  const isConfirmed = await confirmAction({
    title: 'Discard workout?',
    message:
      doneSetCount > 0
        ? `You'll lose the ${formatCount(doneSetCount, 'set')} you've logged.`
        : "No sets are ticked, so there's nothing to save.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep lifting',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  if (hasNewDoneSets(workout)) return confirmDiscardWorkout(workoutId);
  dismissToast();
  goBack();
  discardWorkout(workoutId);
}

/** Resolves at once when every set is done and the workout counts. */
async function confirmIncompleteWorkout(workout: Workout): Promise<boolean> {
  const remainingSetCount = countSets(workout) - countDoneSets(workout);
  const uncountedReason = explainUncountedWorkout(finishWorkoutNow(workout));
  const warnings = [
    remainingSetCount > 0 &&
      `${formatCount(remainingSetCount, 'set is', 'sets are')} not done and will be left out.`,
    uncountedReason && `${uncountedReason} It will still be saved.`,
  ].filter(Boolean);
  if (warnings.length === 0) return true;

  const cancelPreload = runAfterPaint(() => preloadScreen('CardEditor', { cardId: workout.id }));
  return confirmAction({
    title: 'Finish workout?',
    message: warnings.join('\n\n'),
    confirmLabel: 'Finish workout',
    cancelLabel: 'Keep lifting',
  }).finally(cancelPreload);
}

/** Finishes the workout on screen and replaces the screen with Card Editor. */
export async function confirmFinishWorkout(workoutId: string): Promise<void> {
  const workout = findActiveWorkout(workoutId);
  if (!workout) return;
  if (countDoneSets(workout) === 0) return confirmDiscardWorkout(workoutId);
  const isConfirmed = await confirmIncompleteWorkout(workout);
  if (isConfirmed) stopRunningStopwatch();
  const latestWorkout = findActiveWorkout(workoutId);
  if (!isConfirmed || !latestWorkout) return;
  dismissToast();
  saveWorkoutProgress(finishWorkoutNow(latestWorkout), latestWorkout);
  useSplitOfferStore.setState({ workoutId });
  openScreen('CardEditor', { cardId: workoutId });
  // Unmounting the workout in the same render would delay the card.
  runAfterPaint(() => removeCoveredScreen('ActiveWorkout'));
}
