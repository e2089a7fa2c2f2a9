import type { Page } from '@playwright/test';
import { MAX_SPLITS_PER_USER } from '@rackmates/core/models/limits';
import { trainingRoutes } from '@rackmates/core/models/training';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { countDoneSets } from '@rackmates/core/rules/workoutStats';
import { encodeStoredValue } from '@rackmates/mobile/src/services/storageFormat';
import { TEST_START_TIME } from '../factories/time';
import { buildSplit } from '../factories/training';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { listCrewPosts } from '../support/messages';
import type { TestServer } from '../support/testServer';
import type { TestUser, TestUserOptions } from '../support/testUser';
import { deleteWorkout, saveSplit, saveWorkout } from '../support/workouts';
import { setOffline, writeDeviceText } from './support/device';
import { expect, test } from './support/fixtures';
import {
  finishWorkout,
  getButton,
  getSetField,
  getSetRow,
  logSet,
  tickSet,
} from './support/workout';

const BENCH = 'Bench Press';

/** The user has a split with one bench day, and benched 60×8 two days ago. */
async function createLifter(server: TestServer, options?: TestUserOptions): Promise<TestUser> {
  const user = await server.createUser(options);
  await saveSplit(user, buildSplit());
  await saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - 2 * DAY_MS }));
  return user;
}

async function listNewWorkouts(user: TestUser) {
  const { workouts } = await user.callRoute(trainingRoutes.getHistorySnapshot);
  return workouts.filter(({ startedAt }) => startedAt >= TEST_START_TIME);
}

async function expectServerWorkouts(user: TestUser, ...expectedSummaries: string[]) {
  const listSummaries = async () =>
    (await listNewWorkouts(user)).map(
      (workout) => `${workout.status} with ${countDoneSets(workout)}`,
    );
  await expect.poll(listSummaries).toEqual(expectedSummaries);
}

async function tickSets(page: Page, setCount: number): Promise<void> {
  for (let setNumber = 1; setNumber <= setCount; setNumber += 1)
    await tickSet(page, BENCH, setNumber);
}

const getDoneSets = (page: Page) => page.getByRole('checkbox', { checked: true });

test('acceptance 10: a workout logged offline is saved locally and syncs without duplicates', async ({
  server,
  openApp,
}) => {
  const user = await createLifter(server);
  const crew = await createCrew(user, []);
  const page = await openApp(user);
  await expect(getButton(page, 'Start')).toBeVisible();
  await setOffline(page, true);

  await getButton(page, 'Start').click();
  await tickSets(page, 3);
  await finishWorkout(page);
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Post')).toBeHidden();
  await page.goto('/');
  await page.getByRole('button', { name: '2 changes saved, waiting to sync' }).click();
  await expect(page.getByText('Workout: Push')).toBeVisible();
  await expectServerWorkouts(user);

  await setOffline(page, false);

  await expect(page.getByText('Everything is synced')).toBeVisible();
  await expectServerWorkouts(user, 'finished with 3');
  expect(await listCrewPosts(user, crew.id)).toMatchObject([{ kind: 'card' }]);
});

test('a lost response gives one workout, one card post and one PR post', async ({
  server,
  openApp,
}) => {
  const user = await createLifter(server);
  const crew = await createCrew(user, []);
  const page = await openApp(user);
  await getButton(page, 'Start').click();
  await logSet(page, BENCH, 1, [62.5, 8]);
  await expectServerWorkouts(user, 'active with 1');
  const lostUrls = new Set<string>();
  await page.route(/\/v1\/(workouts|cards)\//, async (route, request) => {
    if (request.method() !== 'PUT' || lostUrls.has(request.url())) return route.fallback();
    lostUrls.add(request.url());
    await route.fetch();
    await route.abort();
  });

  await finishWorkout(page);
  await getButton(page, 'Post').click();
  await expect.poll(() => lostUrls.size).toBe(2);
  await page.goto('/sync');

  await expect(page.getByText('Everything is synced')).toBeVisible();
  await expectServerWorkouts(user, 'finished with 1');
  expect(await listCrewPosts(user, crew.id)).toMatchObject([{ kind: 'pr' }, { kind: 'card' }]);
});

test('three ticks are restored after the app is killed offline', async ({ server, openApp }) => {
  const page = await openApp(await createLifter(server));
  await getButton(page, 'Start').click();
  await setOffline(page, true);
  await tickSets(page, 3);
  await page.reload();
  await expect(getDoneSets(page)).toHaveCount(3);
});

test('a workout reopened the next morning is finished at its last set', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const user = await createLifter(server);
  const page = await openApp(user);
  await getButton(page, 'Start').click();
  await advanceTime(40 * MINUTE_MS);
  await tickSets(page, 1);

  await advanceTime(13 * HOUR_MS);
  await page.goto('/');

  await expect(getButton(page, 'Start')).toBeVisible();
  await expectServerWorkouts(user, 'finished with 1');
  const [workout] = await listNewWorkouts(user);
  expect(workout!.endedAt).toBe(workout!.blocks[0]!.sets[0]!.completedAt);
});

test('a second device gets the split and last-time numbers, and follows ticks in lb and deletions', async ({
  server,
  openApp,
}) => {
  const user = await createLifter(server, { unit: 'lb' });
  const later = await saveWorkout(
    user,
    buildWorkout({ blocks: [buildBlock('bench-press', [[100, 5]])] }),
  );
  const [phone, tablet] = [await openApp(user), await openApp(user)];
  await expect(getButton(tablet, 'Start')).toBeVisible();
  const firstRow = getSetRow(tablet, BENCH, 1);

  await getButton(phone, 'Start').click();
  await getButton(tablet, 'Resume').click();
  await expect(firstRow).toContainText(/220\.5\s*×5/);
  await logSet(phone, BENCH, 1, [90, 8]);
  await expect(getDoneSets(tablet)).toHaveCount(1);
  await deleteWorkout(user, later.id);
  await expect(firstRow).toContainText(/132\.3\s*×8/);

  await tablet.reload();
  await expect(getSetField(firstRow, 'weight')).toHaveText('90');
});

test('refused changes are shown, and can be retried or discarded', async ({ server, openApp }) => {
  const user = await server.createUser();
  const splits = Array.from({ length: MAX_SPLITS_PER_USER }, () => buildSplit());
  for (const split of splits) await saveSplit(user, split);
  const page = await openApp(user);
  for (const [sequence, name] of ['Bro split', 'Full body'].entries()) {
    const entity = buildSplit({ name });
    const text = encodeStoredValue({ entity, sync: { status: 'pending', sequence } });
    await writeDeviceText(page, `${user.id}:entity:split:${entity.id}`, text);
  }
  await page.reload();
  await getButton(page, "2 changes couldn't sync").click();

  await user.callRoute(trainingRoutes.deleteSplit, { params: { splitId: splits[0]!.id } });
  await getButton(page, 'Retry Split: Full body').click();
  await getButton(page, 'Discard Split: Bro split').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  const snapshot = await server.services.splits.getSnapshot(server.services.database, user.id);
  expect(new Set(snapshot.splits.map(({ name }) => name))).toEqual(
    new Set(['My split', 'Full body']),
  );
});

test('a damaged value is reported and kept, and a full storage is reported while sets still sync', async ({
  server,
  openApp,
}) => {
  const user = await createLifter(server);
  const page = await openApp(user);
  const damagedKey = `${user.id}:entity:workout:${buildWorkout().id}`;
  await writeDeviceText(page, damagedKey, '{"schemaVersion":1,"val');
  await page.reload();
  await expect(getButton(page, "Some saved data can't be read")).toBeVisible();
  await getButton(page, 'Start').click();

  await page.evaluate(
    'Storage.prototype.setItem = () => { throw new Error("Quota exceeded") }; null',
  );
  await tickSets(page, 1);

  await expect(page.getByRole('button', { name: "Can't save to this phone" })).toBeVisible();
  await expectServerWorkouts(user, 'active with 1');
  expect(await page.evaluate((key) => localStorage.getItem(key), damagedKey)).toBe(
    '{"schemaVersion":1,"val',
  );
});
