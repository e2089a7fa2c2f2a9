import { getNow } from '../../services/appServices';
import {
  createEntryReconciler,
  type EntryReconciler,
} from '../../services/planned-workouts/entryReconciler';
import { getSession, type AccountSession } from '../account/accountSession';
import { createCalendarTarget } from './calendarEntries';
import { getPlannedWorkouts, usePlannedWorkoutsStore } from './plannedWorkoutsStore';
import { createReminderTarget } from './reminderEntries';

const STORAGE_KEY_PREFIX = 'deviceEntries:';
/** Keeps the native calls off the start-up path. */
const START_DELAY_MS = 2000;

const reconcilersBySession = new WeakMap<AccountSession, EntryReconciler[]>();

/** Returns none, and evaluates none of their modules, until there is something to reconcile. */
function listReconcilers(session: AccountSession): EntryReconciler[] {
  const { userId, storage } = session;
  let reconcilers = reconcilersBySession.get(session);
  if (reconcilers) return reconcilers;
  if (getPlannedWorkouts().length + storage.listKeys(STORAGE_KEY_PREFIX).length === 0) return [];
  reconcilers = [
    createReminderTarget(userId, `${STORAGE_KEY_PREFIX}reminders`),
    createCalendarTarget(userId, `${STORAGE_KEY_PREFIX}calendar`),
  ].map((target) => createEntryReconciler(target, storage, getNow));
  reconcilersBySession.set(session, reconcilers);
  return reconcilers;
}

/** Makes the phone's reminders and calendar events match the planned workouts that the user is in for. */
export async function reconcileDeviceEntries(): Promise<void> {
  await Promise.all(
    listReconcilers(getSession()).map((reconciler) => reconciler.reconcileEntries()),
  );
}

function logFailure(error: unknown): void {
  console.warn('Updating a reminder or calendar event failed', error);
}

/** Never rejects. After a failure, the next change or return to the app tries again. */
export function requestReconciliation(): Promise<void> {
  return reconcileDeviceEntries().catch(logFailure);
}

export function startDeviceEntries(session: AccountSession): void {
  const handleChange = (): void => void requestReconciliation();
  const startTimer = setTimeout(handleChange, START_DELAY_MS);
  session.onStop(usePlannedWorkoutsStore.subscribe(handleChange));
  session.onForeground(handleChange);
  session.onStop(() => {
    clearTimeout(startTimer);
    for (const reconciler of listReconcilers(session))
      reconciler.stopReconciler().catch(logFailure);
  });
}
