import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import {
  addExercises,
  finishWorkout,
  getButton,
  getSetRow,
  logSet,
  startEmptyWorkout,
} from './support/workout';

/** Wide enough to dock the dev panel beside the app. */
const DESKTOP = { viewport: { width: 900, height: 1200 } };

const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name });

async function enableAndStartWorkout(page: Page, switchName: string) {
  await expect(getSwitch(page, switchName)).not.toBeChecked();
  await getSwitch(page, switchName).click();
  await expect(getSwitch(page, switchName)).toBeChecked();
  await page.getByRole('tab', { name: 'Home' }).click();
  await startEmptyWorkout(page);
  await addExercises(page, 'Squat');
  await logSet(page, 'Squat', 1, [225, 5]);
}

test('a set ticked on the watch is done on the phone, and both show the timer', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser({ unit: 'lb' }), '/settings', DESKTOP);
  const watch = page.getByRole('region', { name: 'Watch face' });
  await enableAndStartWorkout(page, 'Apple Watch');
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(watch).toContainText(/Squat.*Set 2 of 3.*225 lb × \d+Ready/);

  await getButton(watch, 'Done').click();
  await expect(getSetRow(page, 'Squat', 2).getByRole('checkbox')).toBeChecked();
  await expect(watch).toContainText(/Set 3 of 3.*Rest 1:\d\d/);
  await expect(page.getByRole('timer')).toContainText(/1:\d\d/);
  await expect(page.getByRole('button', { name: 'Rest is over' })).toBeVisible();
});

test('a set ticked while the phone is unreachable arrives after the reconnect', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/settings', DESKTOP);
  const watch = page.getByRole('region', { name: 'Watch face' });
  const secondCheckbox = getSetRow(page, 'Squat', 2).getByRole('checkbox');
  await enableAndStartWorkout(page, 'Apple Watch');
  await expect(watch).toContainText('Set 2 of 3');

  await getSwitch(page, 'Phone in reach').click();
  await getButton(watch, 'Done').click();
  await expect(watch).toContainText(/Set 3 of 3.*Rest 1:\d\d/);
  await expect(secondCheckbox).not.toBeChecked();
  await expect(() => getSwitch(page, 'Phone in reach').check()).toPass();
  await expect(secondCheckbox).toBeChecked();
});

test('a health write that is retried, with the watch connected, leaves one record', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/settings', DESKTOP);
  await getSwitch(page, 'Fail the next write').click();
  await getSwitch(page, 'Apple Watch').click();
  await enableAndStartWorkout(page, 'Apple Health');
  await finishWorkout(page);
  await expect(page.getByRole('heading', { name: 'Health: 1 record, 2 writes' })).toBeVisible();
});

test('a refused health permission is explained and leaves the toggle off', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/settings', DESKTOP);
  await getSwitch(page, 'Grant permission').click();
  await page.setViewportSize({ width: 390, height: 844 });
  await getSwitch(page, 'Apple Health').click();
  await expect(page.getByRole('alertdialog', { name: 'No access to Apple Health' })).toBeVisible();
  await expectAccessibleScreen(page, 'health-refused');
  await getButton(page, 'Not now').click();
  await expect(getSwitch(page, 'Apple Health')).not.toBeChecked();
});

test('the dev panel advances the clock of the app and the server', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/', DESKTOP);
  await getButton(page, '+1 week').click();
  await expect(page.getByRole('complementary')).toContainText('Wed 13 Jan');
  expect(new Date(server.clock.now()).toISOString()).toMatch(/^2027-01-13/);
  const response = page.waitForResponse('**/dev/jobs');
  await page.getByRole('button', { name: 'Run due jobs' }).click();
  expect((await response).status()).toBe(200);
});
