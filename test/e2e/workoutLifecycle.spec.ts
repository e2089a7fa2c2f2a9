import type { Locator, Page } from '@playwright/test';
import { trainingRoutes } from '@rackmates/core/models/training';
import { countDoneSets } from '@rackmates/core/rules/workoutStats';
import { buildSplit } from '../factories/training';
import { buildBlock } from '../factories/workouts';
import { getWorkout, saveSplit } from '../support/workouts';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getSetRow, tickSet } from './support/workout';
import { saveActiveWorkout } from './support/workoutSetup';

/** Starts the next split day, ticks its first set and taps Finish. */
async function openFinishDialog(page: Page): Promise<Locator> {
  await getButton(page, 'Start').click();
  await tickSet(page, 'Bench Press', 1);
  await getButton(page, 'Finish').click();
  return page.getByRole('alertdialog');
}

test('a minimised workout continues and resumes from every tab', async ({ server, openApp }) => {
  const user = await server.createUser();
  await saveActiveWorkout(user);
  const page = await openApp(user, '/workout');
  await tickSet(page, 'Bench Press', 1);
  await getButton(page, 'Minimise').click();
  const workoutBar = page.getByRole('button', { name: 'Open workout in progress' });
  await expect(workoutBar).toContainText(/2\d:\d\d.*Rest \d:\d\d/);
  for (const path of ['/', '/crews', '/challenges', '/profile']) {
    await page.goto(path);
    await workoutBar.click();
    await expect(getSetRow(page, 'Bench Press', 1).getByRole('checkbox')).toBeChecked();
  }
});

test('Finish says how many sets are not done and why the workout does not count', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveSplit(user, buildSplit());
  const page = await openApp(user);
  const dialog = await openFinishDialog(page);
  await expect(dialog).toContainText('2 sets are not done');
  await expect(dialog).toContainText(
    /at least 10 min \(this one is .+\) and 3 sets \(this one has 1\)/,
  );
  await getButton(page, 'Finish workout').click();
  await expect(page).toHaveURL(/\/cards\/.+\/edit$/);
});

test('Finish asks nothing when every set is done and the workout counts', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const { id } = await saveActiveWorkout(user, [buildBlock()]);
  const page = await openApp(user, '/workout');
  await getButton(page, 'Finish').click();
  await expect(page).toHaveURL(`/cards/${id}/edit`);
  await expect.poll(() => getWorkout(user, id)).toMatchObject({ status: 'finished' });
});

for (const leavesWorkout of [false, true]) {
  test(`closing the card of a finished workout leads Home${leavesWorkout ? ', also when the workout was left under the dialog' : ''}`, async ({
    server,
    openApp,
  }) => {
    const user = await server.createUser();
    await saveSplit(user, buildSplit());
    const page = await openApp(user);
    await expect(await openFinishDialog(page)).toBeVisible();
    if (leavesWorkout) await page.goBack();
    await getButton(page, 'Finish workout').click();
    await expect(page.getByTestId('card-canvas')).toBeVisible();
    await expect(page.getByLabel('Bench Press set 1 done')).toHaveCount(0);
    await getButton(page, 'Close').click();
    await expect(page.getByRole('heading', { name: 'This week' })).toBeVisible();
  });
}

test('Finish with no done set offers Discard', async ({ server, openApp }) => {
  const user = await server.createUser();
  const { id } = await saveActiveWorkout(user);
  const page = await openApp(user, '/workout');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Start empty workout')).toBeVisible();
  await expect
    .poll(() => getWorkout(user, id).catch((error: unknown) => error))
    .toMatchObject({ code: 'not_found' });
});

test('two devices that each started a workout keep their sets, and one is asked to end', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveSplit(user, buildSplit());
  const [phone, tablet] = [await openApp(user), await openApp(user)];
  for (const page of [tablet, phone]) {
    await expect(getButton(page, 'Start')).toBeVisible();
    await setOffline(page, true);
    await getButton(page, 'Start').click();
    await tickSet(page, 'Bench Press', 1);
  }
  await tickSet(phone, 'Bench Press', 2);
  for (const page of [tablet, phone]) await setOffline(page, false);

  for (const page of [tablet, phone]) {
    await expect(page.getByRole('alertdialog', { name: 'Two workouts in progress' })).toContainText(
      'has 1 set done',
    );
  }
  await getButton(phone, 'Finish it').click();
  await expect(tablet.getByRole('checkbox', { checked: true })).toHaveCount(2);
  const { workouts } = await user.callRoute(trainingRoutes.getHistorySnapshot);
  expect(workouts.map((workout) => `${workout.status} ${countDoneSets(workout)}`).sort()).toEqual([
    'active 2',
    'finished 1',
  ]);
});
