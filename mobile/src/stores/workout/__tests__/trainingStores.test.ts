import { describe, expect, test } from '@jest/globals';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { listPerformances } from '@rackmates/core/rules/lastTime';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import {
  buildCustomExercise,
  buildSplit,
  EMPTY_TRAINING_BOOTSTRAP,
} from '../../../../../test/factories/training';
import { buildUser } from '../../../../../test/factories/users';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { createMemoryServer } from '../../../../../test/fakes/memoryServer';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { editSet, saveWorkout as saveServerWorkout } from '../../../../../test/support/workouts';
import { endAccountSession, startAccountSession } from '../../../actions/account/accountLifecycle';
import { getSession } from '../../account/accountSession';
import {
  findEquivalentExercise,
  findOrCreateExercise,
  getExercise,
  updateCustomExercise,
} from '../../exercises/exercisesStore';
import { activateSplit, deleteSplit, saveSplit, useSplitsStore } from '../../splits/splitsStore';
import { getLastTimeBlocks } from '../lastTimeStore';
import { deleteWorkout, getWorkout, saveWorkout, useWorkoutsStore } from '../workoutsStore';

const buildBenchWorkout = (dayCount: number, weightKg: number, reps: number) =>
  buildWorkout({
    startedAt: TEST_START_TIME - dayCount * DAY_MS,
    blocks: [buildBlock('bench-press', [[weightKg, reps]])],
    revision: 1,
  });

function applyHistory(workouts: Workout[], olderWorkouts: Workout[] = []): void {
  const performances = [...workouts, ...olderWorkouts].flatMap(listPerformances);
  const history = { revision: 1, workouts, performances };
  getSession().training.applyBootstrap({ ...EMPTY_TRAINING_BOOTSTRAP, history });
}

describe('last-time numbers', () => {
  const formatLastBench = () =>
    getLastTimeBlocks('bench-press', null).map((sets) =>
      sets.map(({ weightKg, reps }) => `${weightKg}×${reps}`).join(),
    );

  test('follow an offline edit and deletion at once, back to a workout that is not held', async () => {
    await openTestAccount();
    const later = buildBenchWorkout(1, 80, 5);
    applyHistory([later], [buildBenchWorkout(90, 60, 8)]);

    saveWorkout(editSet(later, { reps: 6 }));
    expect(formatLastBench()).toEqual(['80×6']);
    deleteWorkout(later.id);
    expect(formatLastBench()).toEqual(['60×8']);
  });

  test('include a workout once it is finished, with its blocks apart and only done sets', async () => {
    await openTestAccount();
    const blocks = [
      buildBlock('bench-press', [[100, 5], { done: false }]),
      buildBlock('bench-press', [[60, 10]]),
    ];
    const workout = buildWorkout({ blocks });

    saveWorkout({ ...workout, status: 'active', endedAt: null });
    expect(formatLastBench()).toEqual([]);
    saveWorkout(workout);
    expect(formatLastBench()).toEqual(['100×5', '60×10']);
  });
});

test('a tick changes none of the lists that other screens select', async () => {
  await openTestAccount();
  const workout = buildWorkout({
    status: 'active',
    blocks: [buildBlock('dip', [{ done: false }])],
  });
  for (const saved of [buildWorkout(), workout]) saveWorkout(saved);
  const before = useWorkoutsStore.getState();

  saveWorkout(editSet(workout, { done: true }));

  const changedFields = Object.entries(useWorkoutsStore.getState())
    .filter(([field, value]) => value !== before[field as keyof typeof before])
    .map(([field]) => field);
  expect(changedFields).toEqual(['workoutsById']);
});

test('an idle workout shows as finished offline, until the server knows of later activity', async () => {
  const server = createMemoryServer(() => TEST_START_TIME);
  const connection = Object.assign(server.createConnection(), { isOnline: false as boolean });
  const { user } = await openTestAccount({ apiClient: connection.apiClient });
  const lastActivityAt = TEST_START_TIME - 3 * HOUR_MS;
  const workout = buildWorkout({
    status: 'active',
    startedAt: lastActivityAt - HOUR_MS,
    lastActivityAt,
  });
  saveWorkout(workout);
  await endAccountSession('signOut');

  await startAccountSession({ token: 'next-token', user });
  expect(getWorkout(workout.id)).toMatchObject({ status: 'finished', endedAt: lastActivityAt });
  await saveServerWorkout(server.createConnection().apiClient, {
    ...workout,
    lastActivityAt: TEST_START_TIME,
  });
  connection.isOnline = true;
  await getSession().outbox.flushQueues();

  expect(getWorkout(workout.id)).toMatchObject({ status: 'active', endedAt: null });
});

test('activateSplit wins over an activation from a device whose clock is ahead', async () => {
  await openTestAccount();
  const [first, second] = [buildSplit(), buildSplit({ activatedAt: TEST_START_TIME + HOUR_MS })];
  const listSplitIds = () => useSplitsStore.getState().splits.map(({ id }) => id);
  for (const split of [first, second]) saveSplit(split);

  activateSplit(first.id);
  expect(listSplitIds()).toEqual([first.id, second.id]);
  deleteSplit(first.id);
  expect(listSplitIds()).toEqual([second.id]);
});

test("findOrCreateExercise copies another user's exercise once, and restores an archived copy", async () => {
  await openTestAccount();
  const foreignExercise = buildCustomExercise({ name: 'Keg toss' });
  const copy = findOrCreateExercise(foreignExercise);
  updateCustomExercise(copy.id, { isArchived: true });

  expect(copy.id).not.toBe(foreignExercise.id);
  expect(findOrCreateExercise(buildCustomExercise({ name: 'keg-toss' })).id).toBe(copy.id);
  expect(getExercise(copy.id)).toMatchObject({ name: 'Keg toss', isArchived: false });
  expect(findOrCreateExercise(getExercise('bench-press')).id).toBe('bench-press');
});

test("two unsynced devices copy a crew-mate's exercise under one id", async () => {
  const [foreignExercise, user] = [buildCustomExercise({ name: 'Keg toss' }), buildUser()];
  await openTestAccount({}, user);
  const { id } = findOrCreateExercise(foreignExercise);
  await endAccountSession('accountDeleted');

  await openTestAccount({}, user);
  expect(findEquivalentExercise(foreignExercise)).toBeUndefined();
  expect(findOrCreateExercise(foreignExercise).id).toBe(id);
});

describe('endAccountSession', () => {
  async function openAccountWithData() {
    const { services, user } = await openTestAccount();
    const pending = buildWorkout({ status: 'active' });
    applyHistory([buildBenchWorkout(1, 60, 8)]);
    saveWorkout(pending);
    for (const ownerId of [user.id, 'other'])
      await services.fileStore.saveFile(`${ownerId}.jpg`, '');
    return { services, user, pending };
  }

  test('sign-out keeps only the pending items, and only for the same user', async () => {
    const { services, user, pending } = await openAccountWithData();

    await endAccountSession('signOut');
    expect(await services.keyValueStorage.getAllKeys()).toEqual([
      `${user.id}:entity:workout:${pending.id}`,
    ]);
    expect(await services.fileStore.listFileNames()).toEqual(['other.jpg']);

    await startAccountSession({ token: 'other-token', user: buildUser() });
    expect([getWorkout(pending.id), getLastTimeBlocks('bench-press', null)]).toEqual([
      undefined,
      [],
    ]);
    await endAccountSession('signOut');
    await startAccountSession({ token: 'next-token', user });
    expect(getWorkout(pending.id)).toEqual(pending);
  });

  test('deletion clears everything, also when a 401 closed the account first', async () => {
    const { services } = await openAccountWithData();
    await Promise.all([endAccountSession('sessionExpired'), endAccountSession('accountDeleted')]);
    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
    expect(await services.fileStore.listFileNames()).toEqual(['other.jpg']);
  });
});
