import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import type { Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { getNow, getServices } from '../../services/appServices';
import { confirmAction, showDialog } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { storeCalendarChoice } from '../../stores/planned-workouts/calendarEntries';
import {
  reconcileDeviceEntries,
  requestReconciliation,
} from '../../stores/planned-workouts/deviceEntries';
import {
  cancelPlannedWorkout,
  saveAnswer,
  setDateCancelled,
} from '../../stores/planned-workouts/plannedWorkoutMutations';
import { formatDate } from '../../utils/format';
import {
  ensureNotificationsAllowed,
  requestNotificationsOnce,
} from '../device/notificationPermission';
import { confirmOpenSystemSettings } from '../device/systemSettings';

export function requestReminders(): void {
  requestNotificationsOnce().then(requestReconciliation, console.warn);
}

export async function enableReminders(): Promise<void> {
  if (await ensureNotificationsAllowed('be reminded of planned workouts'))
    await reconcileDeviceEntries();
}

/** A `date` of `null` answers for every occurrence. */
export function answerPlannedWorkout(
  plannedWorkoutId: string,
  date: string | null,
  isIn: boolean,
): void {
  saveAnswer(plannedWorkoutId, date, isIn);
  if (isIn) requestReminders();
}

/** For a weekly series, asks whether the answer holds for one week or for all. */
export async function promptAnswer(
  { plannedWorkout, date, startsAt }: Occurrence,
  isIn: boolean,
): Promise<void> {
  const scope = plannedWorkout.schedule.isWeekly
    ? await showDialog({
        title: isIn ? 'In for which weeks?' : 'Out for which weeks?',
        message: 'You can change any single week later.',
        actions: [
          { label: 'Every week', value: 'series', variant: isIn ? 'primary' : 'secondary' },
          {
            label: `Only ${formatDate(startsAt, getNow())}`,
            value: 'date',
            variant: isIn ? 'secondary' : 'primary',
          },
        ],
      })
    : 'series';
  if (scope) answerPlannedWorkout(plannedWorkout.id, scope === 'date' ? date : null, isIn);
}

const CANCELLATION_TEXT = {
  message: "It's cancelled for everyone, and the chat is told.",
  cancelLabel: 'Keep it',
  isDestructive: true,
};

export async function confirmCancelDate({
  plannedWorkout,
  date,
  startsAt,
}: Occurrence): Promise<void> {
  const title = `Cancel ${formatDate(startsAt, getNow())}?`;
  if (await confirmAction({ ...CANCELLATION_TEXT, title, confirmLabel: 'Cancel this week' }))
    await setDateCancelled(plannedWorkout.id, date, true);
}

/** Resolves whether the workout was cancelled. */
export async function confirmCancelPlannedWorkout({
  id,
  schedule,
}: PlannedWorkout): Promise<boolean> {
  const confirmLabel = schedule.isWeekly ? 'Cancel every week' : 'Cancel workout';
  const isConfirmed = await confirmAction({
    ...CANCELLATION_TEXT,
    title: `${confirmLabel}?`,
    confirmLabel,
  });
  if (isConfirmed) await cancelPlannedWorkout(id);
  return isConfirmed;
}

export async function setInCalendar(plannedWorkoutId: string, isAdded: boolean): Promise<void> {
  const status = isAdded ? await getServices().calendarGateway.requestPermission() : 'permitted';
  if (status === 'unavailable') {
    return showToast({ message: 'Set up a calendar on your phone first.', isError: true });
  }
  if (status === 'notPermitted') {
    return confirmOpenSystemSettings(
      'Calendar access is off',
      "Allow full calendar access for Rackmates in your phone's settings to add planned workouts and keep them up to date.",
    );
  }
  storeCalendarChoice(plannedWorkoutId, isAdded);
  await reconcileDeviceEntries().catch((error: unknown) => {
    console.warn(error);
    showToast({
      message: "Your calendar isn't updated yet. Rackmates tries again when you next open it.",
      isError: true,
    });
  });
}
