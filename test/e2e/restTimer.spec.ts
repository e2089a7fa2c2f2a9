import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { addExercises, getButton, getSetRow, startEmptyWorkout, tickSet } from './support/workout';
import { buildPendingBlock, saveActiveWorkout } from './support/workoutSetup';

/** From here on only `advanceTime` moves the device's clock, so the countdown has exact values. */
const freezeClock = (page: Page): Promise<void> => page.clock.setFixedTime(Date.now());

test('acceptance 03: ticking a set counts down from 90 s', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const page = await openApp(await server.createUser());
  await startEmptyWorkout(page);
  await addExercises(page, 'Bench Press');
  await freezeClock(page);
  await tickSet(page, 'Bench Press', 1);
  await expect(page.getByRole('timer')).toHaveText('1:30');
  await advanceTime(1000);
  await expect(page.getByRole('timer')).toHaveText('1:29');
  await advanceTime(89_000);
  await expect(page.getByRole('timer')).toBeHidden();
});

test('the timer survives a restart, and can be adjusted and skipped', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const user = await server.createUser();
  await saveActiveWorkout(user);
  const page = await openApp(user, '/workout');
  const expectedBox = await getSetRow(page, 'Bench Press', 3).boundingBox();
  await freezeClock(page);
  await tickSet(page, 'Bench Press', 1);
  const timer = page.getByRole('timer');
  await expect(timer).toBeVisible();
  expect(await getSetRow(page, 'Bench Press', 3).boundingBox()).toEqual(expectedBox);

  await advanceTime(60_000);
  await page.reload();
  await expect(timer).toHaveText('0:30');
  await getButton(page, '+15 seconds').dblclick();
  await expect(timer).toHaveText('1:00');
  await getButton(page, '−15 seconds').click();
  await expect(timer).toHaveText('0:45');
  await getButton(page, 'Skip').click();
  await expect(timer).toBeHidden();
});

test("a superset rests after its round, for the exercise's own rest time", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveActiveWorkout(user, [buildPendingBlock('dip'), buildPendingBlock('barbell-row')]);
  const page = await openApp(user, '/workout');
  await getButton(page, 'Options for Dip').click();
  await getButton(page, 'Superset with Barbell Row').click();
  await expect(page.getByText('Superset 1')).toHaveCount(2);
  await getButton(page, 'Options for Barbell Row').click();
  await getButton(page, 'Rest time and weight step').click();
  await getButton(page, 'Increase rest time').dblclick();
  await getButton(page, 'Done').click();

  await freezeClock(page);
  await tickSet(page, 'Dip', 1);
  await expect(page.getByRole('timer')).toBeHidden();
  await tickSet(page, 'Barbell Row', 1);
  await expect(page.getByRole('timer')).toHaveText('2:00');
});
