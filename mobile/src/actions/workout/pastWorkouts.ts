import type { Workout } from '@rackmates/core/models/workouts';
import { convertFromLocalTime, HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { createWorkout, finishWorkout } from '@rackmates/core/rules/editing/workouts';
import { listTickIds } from '@rackmates/core/rules/ticks';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import { countDoneSets } from '@rackmates/core/rules/workoutStats';
import { getNow } from '../../services/appServices';
import { getWorkoutDetail } from '../../services/history/reads/workoutReads';
import { getSession } from '../../stores/account/accountSession';
import { readHistory } from '../../stores/history/historyReads';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { createEditContext } from '../../stores/workout/activeWorkout';
import { deleteWorkout, getWorkout, useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { formatCount } from '../../utils/format';
import { getDeviceTimeZone } from '../../utils/timeZone';

const DEFAULT_END_HOUR = 19;

/** Returns an unsaved, finished workout of one hour, in the evening of `date` and at the latest now. */
export function createPastWorkout(date?: string): Workout {
  const context = createEditContext();
  const timeZone = getDeviceTimeZone();
  const defaultEndedAt = date
    ? convertFromLocalTime(Date.parse(date) + DEFAULT_END_HOUR * HOUR_MS, timeZone)
    : Infinity;
  const endedAt = Math.max(
    HOUR_MS,
    Math.min(defaultEndedAt, context.now - (context.now % MINUTE_MS)),
  );
  const startContext = { ...context, now: endedAt - HOUR_MS };
  const workout = createWorkout({ name: 'Workout' }, timeZone, startContext);
  return finishWorkout(workout, endedAt, context.now);
}

function findValidationMessage(workout: Workout, baseWorkout: Workout): string | null {
  const baseTickIds = new Set(listTickIds(baseWorkout));
  const hasNewTicks = listTickIds(workout).some((id) => !baseTickIds.has(id));
  if (!hasNewTicks && useWorkoutsStore.getState().deletedWorkoutIds.includes(workout.id)) {
    return 'This workout was deleted on another device.';
  }
  if (countDoneSets(workout) === 0) return 'Log at least one set to save this workout.';
  // The stored end may be ahead of this device's clock when another device finished the workout.
  const isInFuture = (workout.endedAt ?? 0) > Math.max(getNow(), baseWorkout.endedAt ?? 0);
  return isInFuture ? "A workout can't end in the future. Change its start or duration." : null;
}

/** Asks before rows that were added, but neither filled in nor ticked, are left out of `draft`. */
export async function confirmUntickedSets(draft: Workout, baseWorkout: Workout): Promise<boolean> {
  const untickedSets = draft.blocks.flatMap(({ sets }) =>
    sets.filter(({ id, done }) => !done && !findSet(baseWorkout, id)),
  );
  if (untickedSets.length === 0 || findValidationMessage(draft, baseWorkout)) return true;
  return confirmAction({
    title: 'Save workout?',
    message: `${formatCount(untickedSets.length, 'set is', 'sets are')} not ticked and will be left out.`,
    confirmLabel: 'Save workout',
    cancelLabel: 'Keep editing',
  });
}

/** Returns `false`, after telling the user why, when `draft` is no valid finished workout. */
export function savePastWorkout(draft: Workout, baseWorkout: Workout): boolean {
  const message = findValidationMessage(draft, baseWorkout);
  if (message) {
    showToast({ message, isError: true });
    return false;
  }
  if (draft !== baseWorkout) getSession().training.saveUnseenTicks(draft);
  showToast({ message: 'Workout saved' });
  return true;
}

/** Resolves `undefined` when the device has no readable copy. */
async function findDeviceCopy(workoutId: string): Promise<Workout | undefined> {
  const recentWorkout = getWorkout(workoutId);
  if (recentWorkout) return recentWorkout;
  const detail = await readHistory(getWorkoutDetail, workoutId).catch(() => undefined);
  return detail?.status === 'finished' ? detail.workout : undefined;
}

/** Resolves whether the user confirmed and the finished workout was deleted. */
export async function confirmDeleteWorkout(
  workoutId: string,
  seenCopy?: Workout,
): Promise<boolean> {
  // A set that arrives while the dialog is open is unseen.
  const shownCopy = seenCopy ?? findDeviceCopy(workoutId);
  const isConfirmed = await confirmAction({
    title: 'Delete this workout?',
    message: "Its sets, card and records go too. This can't be undone.",
    confirmLabel: 'Delete workout',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  deleteWorkout(workoutId, await shownCopy);
  showToast({ message: 'Workout deleted' });
  return true;
}
