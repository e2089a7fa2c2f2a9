import { changeFeedRoutes } from '@rackmates/core/models/changeFeeds';
import { ApiError } from '@rackmates/core/models/errors';
import { randomUUID } from 'node:crypto';
import {
  recordingHealthStore,
  useHealthRecorder,
} from '../../../../../dev/app/standIns/recordingHealthStore';
import { buildUser } from '../../../../../test/factories/users';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { createMemoryStorage } from '../../../../../test/fakes/memoryStorage';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { encodeStoredValue } from '../../../services/storageFormat';
import { getSession } from '../../../stores/account/accountSession';
import { getCurrentUser } from '../../../stores/account/authStore';
import { closeDialog, useDialogStore } from '../../../stores/overlays/dialogStore';
import { useToastStore } from '../../../stores/overlays/toastStore';
import {
  applyWorkoutRecords,
  deleteWorkout,
  saveWorkout,
} from '../../../stores/workout/workoutsStore';
import { endAccountSession } from '../../account/accountLifecycle';
import { setHealthSyncEnabled } from '../healthSync';

const user = buildUser({ healthSync: true });

async function readRecorder() {
  await jest.advanceTimersByTimeAsync(5000);
  const { sessions, writeCount } = useHealthRecorder.getState();
  return { titles: sessions.map(({ title }) => title), writeCount };
}

beforeEach(() => useHealthRecorder.setState(useHealthRecorder.getInitialState()));

test('a finished workout is written once, updated on edit and removed on delete, with no prompt', async () => {
  const requestPermission = jest.fn();
  await openTestAccount({ healthStore: { ...recordingHealthStore, requestPermission } }, user);
  const workout = buildWorkout();
  saveWorkout(workout);
  expect(await readRecorder()).toEqual({ titles: ['Push day'], writeCount: 1 });
  saveWorkout({ ...workout, name: 'Heavy push', updatedAt: workout.updatedAt + 1 });
  expect(await readRecorder()).toEqual({ titles: ['Heavy push'], writeCount: 2 });
  deleteWorkout(workout.id);
  expect(await readRecorder()).toEqual({ titles: [], writeCount: 3 });
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['the toggle is off', buildUser(), {}],
  ['it is active', user, { status: 'active' }],
  ['it was imported', user, { importId: randomUUID() }],
])('a workout is not written when %s', async (_, owner, overrides) => {
  await openTestAccount({}, owner);
  saveWorkout(buildWorkout(overrides));
  expect(await readRecorder()).toEqual({ titles: [], writeCount: 0 });
});

test('a failed write is retried', async () => {
  await openTestAccount({}, user);
  useHealthRecorder.setState({ shouldFailNextWrite: true });
  saveWorkout(buildWorkout());
  expect(await readRecorder()).toEqual({ titles: ['Push day'], writeCount: 2 });
});

test('a write that waits for a revoked permission survives a restart', async () => {
  const storedValues = new Map();
  await openTestAccount({ keyValueStorage: createMemoryStorage(storedValues) }, user);
  useHealthRecorder.setState({ isPermitted: false });
  saveWorkout(buildWorkout());
  expect(await readRecorder()).toEqual({ titles: [], writeCount: 0 });

  const keyValueStorage = createMemoryStorage(new Map(storedValues));
  await endAccountSession('signOut');
  useHealthRecorder.setState({ isPermitted: true });
  await openTestAccount({ keyValueStorage }, user);
  expect(await readRecorder()).toEqual({ titles: ['Push day'], writeCount: 1 });
});

test('a refused permission is explained and leaves the toggle off', async () => {
  const openSettings = jest.fn();
  await openTestAccount({ healthStore: { ...recordingHealthStore, openSettings } });
  useHealthRecorder.setState({ isPermitted: false });
  const enabling = setHealthSyncEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(useDialogStore.getState().dialog.title).toBe('No access to Apple Health');
  closeDialog('confirm');
  await enabling;
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(getCurrentUser().healthSync).toBe(false);
});

test('of two workouts that leave the device, only the one that the server deleted loses its record', async () => {
  const { services } = await openTestAccount({}, user);
  const [oldWorkout, deletedWorkout] = ['Old', 'Deleted'].map((name) => buildWorkout({ name }));
  [oldWorkout, deletedWorkout].forEach(saveWorkout);
  expect((await readRecorder()).titles).toEqual(['Old', 'Deleted']);

  services.apiClient.callRoute = async (_, { params }) => {
    if (params.workoutId === oldWorkout.id) return oldWorkout;
    throw new ApiError('not_found', 'workoutId is unknown');
  };
  applyWorkoutRecords({}, {});
  expect(await readRecorder()).toEqual({ titles: ['Old'], writeCount: 3 });
});

test('Finish after the permission was withdrawn shows a notice, whose action writes the workout', async () => {
  await openTestAccount({}, user);
  useHealthRecorder.setState({ isPermitted: false });
  saveWorkout(buildWorkout());
  await jest.advanceTimersByTimeAsync(0);
  const { message, action } = useToastStore.getState().toast;
  expect(message).toBe("Push day isn't in Apple Health yet, because access is off.");
  useHealthRecorder.setState({ isPermitted: true });
  action.onPress();
  expect(await readRecorder()).toEqual({ titles: ['Push day'], writeCount: 1 });
});

test('an old workout that another device deleted loses its record with the next download', async () => {
  const keyValueStorage = createMemoryStorage();
  await keyValueStorage.setItem(`${user.id}:databaseEpoch`, encodeStoredValue(randomUUID()));
  const { services } = await openTestAccount({ keyValueStorage }, user);
  const workoutId = randomUUID();
  await recordingHealthStore.saveSession({
    workoutId,
    title: 'Old',
    startedAt: 1,
    endedAt: 2,
    version: 1,
  });
  const workoutChanges: object[] = [];
  services.apiClient.callRoute = async (route) => ({
    items: route === changeFeedRoutes.listWorkoutChanges ? workoutChanges : [],
    imports: [],
    revision: 1 + workoutChanges.length,
    nextCursor: null,
    remainingCount: 0,
  });
  await getSession().history.downloadChanges();
  expect((await readRecorder()).titles).toEqual(['Old']);

  workoutChanges.push({ id: workoutId, isDeleted: true, importId: null, revision: 2 });
  await getSession().history.downloadChanges();
  expect((await readRecorder()).titles).toEqual([]);
});
