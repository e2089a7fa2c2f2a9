import { trainingRoutes } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { UNFINISHED_WORK_KEYS } from '../../services/accountCleanup';
import { convertToDeviceTime, getNow, getServices } from '../../services/appServices';
import { computeRetryDelayMs } from '../../services/backoff';
import type { HealthSession } from '../../services/device/healthStore';
import { ignoreNotFound } from '../../services/requestErrors';
import { createRetryingTask } from '../../services/retryingTask';
import type { AccountSession } from '../../stores/account/accountSession';
import { createAccountStore } from '../../stores/account/accountStore';
import { getCurrentUser } from '../../stores/account/authStore';
import { updateProfile } from '../../stores/account/profileUpdates';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showErrorToast, showToast } from '../../stores/overlays/toastStore';
import {
  onWorkoutChange,
  useWorkoutsStore,
  type WorkoutChange,
} from '../../stores/workout/workoutsStore';

/** Health Connect reports the deletion of an unknown record as a transient failure. */
const MAX_DELETION_ATTEMPT_COUNT = 20;

const createPendingWriteSchema = () =>
  z.object({
    workoutId: z.string(),
    /** `null` deletes the workout's session. */
    session: z
      .object({
        workoutId: z.string(),
        title: z.string(),
        startedAt: z.number(),
        endedAt: z.number(),
        version: z.number(),
      })
      .nullable(),
  });
type PendingWrite = z.infer<ReturnType<typeof createPendingWriteSchema>>;

const usePendingWritesStore = createAccountStore<{ writes: PendingWrite[] }>(
  { writes: [] },
  {
    key: UNFINISHED_WORK_KEYS.healthWrites,
    getSchema: () => z.object({ writes: z.array(createPendingWriteSchema()) }),
  },
);
const attemptCounts = new WeakMap<PendingWrite, number>();

function createHealthSession(workout: Workout | null): HealthSession | null {
  if (workout?.status !== 'finished' || workout.importId !== null) return null;
  const { id, name, startedAt, endedAt, updatedAt } = workout;
  return {
    workoutId: id,
    title: name,
    startedAt,
    endedAt: Math.max(endedAt ?? 0, startedAt + SECOND_MS),
    version: updatedAt,
  };
}

async function reportMissingPermission({ title }: HealthSession): Promise<void> {
  const { name, getStatus } = getServices().healthStore;
  if ((await getStatus()) !== 'notPermitted') return;
  showToast({
    message: `${title} isn't in ${name} yet, because access is off.`,
    isError: true,
    action: {
      label: 'Allow',
      onPress: () => void setHealthSyncEnabled(true).catch(showErrorToast),
    },
  });
}

function addPendingWrite(write: PendingWrite): void {
  usePendingWritesStore.setState(({ writes }) => ({
    writes: [...writes.filter(({ workoutId }) => workoutId !== write.workoutId), write],
  }));
}

function queueWrite({ workoutId, previous, current, origin }: WorkoutChange): void {
  // A workout that is merely downloaded was written by the device that logged it.
  if (!getCurrentUser().healthSync || (origin === 'server' && !previous)) return;
  const session = createHealthSession(current);
  const isUncachedDeletion = !previous && !current;
  if (!isUncachedDeletion && shallow(session, createHealthSession(previous))) return;
  addPendingWrite({ workoutId, session });
  if (session && origin !== 'server') reportMissingPermission(session).catch(console.warn);
}

/** A snapshot omits old workouts and those deleted on another device alike; the server knows which. */
async function checkEvictedWorkout(workout: Workout): Promise<void> {
  const params = { workoutId: workout.id };
  const current = await getServices()
    .apiClient.callRoute(trainingRoutes.getWorkout, { params })
    .catch(ignoreNotFound);
  queueWrite({ ...params, previous: workout, current, origin: 'server' });
}

/** A health store refuses a session that ends in the future by the phone's clock. */
function fitToDeviceClock(session: HealthSession): HealthSession {
  const { startedAt, endedAt } = session;
  if (endedAt <= convertToDeviceTime(getNow())) return session;
  return {
    ...session,
    startedAt: convertToDeviceTime(startedAt),
    endedAt: convertToDeviceTime(endedAt),
  };
}

/** Resolves whether the write is settled, as opposed to due for a retry. */
async function attemptWrite(write: PendingWrite): Promise<boolean> {
  const { healthStore } = getServices();
  const { session, workoutId } = write;
  const attemptCount = (attemptCounts.get(write) ?? 0) + 1;
  attemptCounts.set(write, attemptCount);
  try {
    await (session
      ? healthStore.saveSession(fitToDeviceClock(session))
      : healthStore.deleteSession(workoutId));
  } catch (error) {
    if (healthStore.isRetryable(error))
      return !session && attemptCount >= MAX_DELETION_ATTEMPT_COUNT;
    if (session)
      showToast({ message: `${healthStore.name} didn't accept ${session.title}.`, isError: true });
  }
  return true;
}

async function flushWrites(): Promise<void> {
  const { writes } = usePendingWritesStore.getState();
  if (writes.length === 0 || !getCurrentUser().healthSync) return;
  if ((await getServices().healthStore.getStatus()) !== 'permitted') return;
  const settledWrites: PendingWrite[] = [];
  for (const write of writes) if (await attemptWrite(write)) settledWrites.push(write);
  usePendingWritesStore.setState((state) => ({
    writes: state.writes.filter((write) => !settledWrites.includes(write)),
  }));
  const failedCount = writes.length - settledWrites.length;
  if (failedCount > 0) throw new Error(`${failedCount} health store writes failed`);
}

async function explainDeniedPermission(): Promise<void> {
  const { name, openSettings } = getServices().healthStore;
  const isConfirmed = await confirmAction({
    title: `No access to ${name}`,
    message: `To save your workouts there, open ${name}, find Rackmates among the apps and allow it to write workouts. Rackmates reads nothing from it.`,
    confirmLabel: `Open ${name}`,
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await openSettings();
}

/** The only function that requests the permission. */
export async function setHealthSyncEnabled(isEnabled: boolean): Promise<void> {
  if (isEnabled && (await getServices().healthStore.requestPermission()) !== 'permitted')
    return explainDeniedPermission();
  updateProfile({ healthSync: isEnabled });
  // Enabling resumes the writes that waited for the permission.
  usePendingWritesStore.setState(({ writes }) => ({ writes: isEnabled ? writes : [] }));
}

/** Mirrors finished workouts to the health store through a queue that survives a restart. */
export function startHealthSync(session: AccountSession): void {
  const flushTask = createRetryingTask(flushWrites, computeRetryDelayMs);
  session.onStop(flushTask.stopRuns);
  const handledDeletionIds = new Set<string>();
  session.onStop(
    onWorkoutChange((change) => {
      if (!change.current && (change.previous || change.origin === 'device'))
        handledDeletionIds.add(change.workoutId);
      queueWrite(change);
    }),
  );
  // The working set does not follow an old workout that another device deletes.
  session.onStop(
    session.history.onWorkoutDeleted((workoutId) => {
      if (getCurrentUser().healthSync && !handledDeletionIds.delete(workoutId))
        addPendingWrite({ workoutId, session: null });
    }),
  );
  session.onStop(
    useWorkoutsStore.subscribe(({ workoutsById, deletedWorkoutIds }, { finishedWorkouts }) => {
      if (!getCurrentUser().healthSync) return;
      finishedWorkouts
        .filter(({ id }) => !workoutsById[id] && !deletedWorkoutIds.includes(id))
        .forEach((workout) => void checkEvictedWorkout(workout).catch(console.warn));
    }),
  );
  session.onStop(usePendingWritesStore.subscribe(flushTask.requestRun));
  session.onForeground(() => void flushTask.runNow());
  flushTask.requestRun();
}
