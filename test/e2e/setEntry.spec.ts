import type { Locator } from '@playwright/test';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { convertToKg } from '@rackmates/core/rules/units';
import { buildSplit, buildSplitDay } from '../factories/training';
import { buildBlock } from '../factories/workouts';
import { getWorkout, saveSplit } from '../support/workouts';
import { expect, test } from './support/fixtures';
import {
  addExercises,
  getButton,
  getKeypad,
  getSetField,
  getSetRow,
  logSet,
  pressKeys,
  startEmptyWorkout,
  tickSet,
} from './support/workout';
import {
  buildPendingBlock,
  listDoneSets,
  saveActiveWorkout,
  saveYesterdaysWorkout,
} from './support/workoutSetup';

test("acceptance 02: last time's 60×8 shows beside set 1", async ({ server, openApp }) => {
  const user = await server.createUser();
  await saveYesterdaysWorkout(user, [buildBlock('bench-press', [[60, 8]])]);
  const page = await openApp(user);
  await expect(getButton(page, 'Create your split')).toBeVisible();
  await startEmptyWorkout(page);
  await addExercises(page, 'Bench Press');
  const row = getSetRow(page, 'Bench Press', 1);
  await expect(row.getByText('60×8')).toBeVisible();
  await expect(getSetField(row, 'weight')).toHaveText('60');
});

test('acceptance 04: 100 kg on a 20 kg bar shows 25, 15 for each side', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser());
  await startEmptyWorkout(page);
  await addExercises(page, 'Squat');
  await getSetField(getSetRow(page, 'Squat', 1), 'weight').click();
  const plates = page.getByRole('group', { name: 'Plates' });
  await pressKeys(page, '10');
  await expect(plates).toContainText('Lighter than the 20 kg bar');
  await pressKeys(page, '0');
  await expect(plates.getByText('Each side')).toBeVisible();
  await expect(plates.getByText('25, 15', { exact: true })).toBeVisible();

  await getButton(page, 'Backspace').click();
  await pressKeys(page, '1');
  await expect(plates.getByText('Nearest lower: 100 kg')).toBeVisible();
  await expect(plates.getByText('25, 15', { exact: true })).toBeVisible();

  await getButton(page, '20 kg bar').click();
  await page.getByRole('radio', { name: '15 kg' }).click();
  await expect(plates.getByText('25, 15, 2.5', { exact: true })).toBeVisible();
});

test('logging takes the specified number of taps', async ({ server, openApp }) => {
  const user = await server.createUser();
  const day = buildSplitDay('Push', ['bench-press', 'overhead-press']);
  Object.assign(day.items[1]!, { sets: 4, reps: 5 });
  await saveSplit(user, buildSplit({ days: [day] }));
  await saveYesterdaysWorkout(user, [
    buildBlock(),
    buildBlock('overhead-press', Array(4).fill([40, 5])),
  ]);
  const page = await openApp(user);
  let tapCount = 0;
  const tapControl = async (control: Locator): Promise<void> => {
    await control.tap();
    tapCount += 1;
  };
  const expectTapCount = (expectedCount: number, task: string): void => {
    expect(tapCount, task).toBe(expectedCount);
    tapCount = 0;
  };
  const tickAtWeight = async (row: Locator, expectedWeight: string): Promise<void> => {
    await tapControl(row.getByRole('checkbox'));
    await expect(row.getByRole('checkbox')).toBeChecked();
    await expect(getSetField(row, 'weight')).toHaveText(expectedWeight);
  };

  await tapControl(getButton(page, 'Start'));
  await tickAtWeight(getSetRow(page, 'Bench Press', 1), '60');
  expectTapCount(2, 'Home to first set logged');

  await tickAtWeight(getSetRow(page, 'Bench Press', 2), '60');
  expectTapCount(1, "repeat last time's set");

  await tapControl(getButton(getSetRow(page, 'Bench Press', 3), 'Increase weight'));
  await tickAtWeight(getSetRow(page, 'Bench Press', 3), '62.5');
  expectTapCount(2, 'one step heavier');

  await tapControl(getButton(getSetRow(page, 'Overhead Press', 1), 'Increase weight'));
  for (const setNumber of [1, 2, 3, 4])
    await tickAtWeight(getSetRow(page, 'Overhead Press', setNumber), '42.5');
  expectTapCount(5, 'four sets, all one step heavier');
});

for (const locale of ['en-GB', 'de-DE']) {
  test(`a decimal comma or point gives 65.5 in ${locale}`, async ({ server, openApp }) => {
    const user = await server.createUser();
    await saveActiveWorkout(user);
    const page = await openApp(user, '/workout', { locale });
    const weightField = getSetField(getSetRow(page, 'Bench Press', 1), 'weight');
    await weightField.click();
    await pressKeys(page, '65.5');
    await expect(weightField).toHaveText('65.5');
    for (const text of ['65,5', '65.5']) {
      await getButton(page, '+2.5').click();
      await expect(weightField).toHaveText('68');
      await getKeypad(page).getByRole('textbox').fill(text);
      await expect(weightField).toHaveText('65.5');
    }
  });
}

test('the last set stays above the keypad, and one tap ticks it at the typed weight', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const { id } = await saveActiveWorkout(user, [
    buildBlock('squat', Array(12).fill({ weightKg: 50, done: false })),
  ]);
  const page = await openApp(user, '/workout');
  const row = getSetRow(page, 'Squat', 12);
  await getSetField(row, 'weight').click();
  await pressKeys(page, '60');
  const keypadTop = (await getKeypad(page).getByText('Squat · set 12').boundingBox())!.y;
  await expect
    .poll(() => row.boundingBox().then((box) => box!.y + box!.height))
    .toBeLessThan(keypadTop);
  const expectedBox = await row.boundingBox();

  await row.getByRole('checkbox').tap();
  await expect(getKeypad(page)).toBeHidden();
  await expect.poll(() => listDoneSets(user, id)).toEqual(['60×8']);
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('the keypad refuses a value past the limit, and never unticks', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const { id } = await saveActiveWorkout(user, [buildBlock('bench-press', [[60, 8]])]);
  const page = await openApp(user, '/workout');
  await getSetField(getSetRow(page, 'Bench Press', 1), 'reps').click();
  await pressKeys(page, '125');
  await expect(getKeypad(page).getByRole('alert')).toHaveText('Max 100');
  await getButton(page, 'Done').click();
  await expect(getKeypad(page)).toBeHidden();
  await expect.poll(() => listDoneSets(user, id)).toEqual(['60×12']);
});

test('a stepper repeats while held', async ({ server, openApp }) => {
  const user = await server.createUser();
  await saveActiveWorkout(user);
  const page = await openApp(user, '/workout');
  const row = getSetRow(page, 'Bench Press', 1);
  await getButton(row, 'Decrease reps').hover();
  await page.mouse.down();
  await expect(getSetField(row, 'reps')).toHaveText('0');
});

test('90 lb reads back as 90 on another device, and lb plates are used', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ unit: 'lb' });
  const { id } = await saveActiveWorkout(user);
  await logSet(await openApp(user, '/workout'), 'Bench Press', 1, [90, 5]);
  await expect.poll(() => listDoneSets(user, id)).toEqual([`${convertToKg(90, 'lb')}×5`]);

  const page = await openApp(user, '/workout');
  const weightField = getSetField(getSetRow(page, 'Bench Press', 1), 'weight');
  await expect(weightField).toHaveText('90');
  await weightField.click();
  await pressKeys(page, '150');
  await expect(page.getByText('45, 5, 2.5', { exact: true })).toBeVisible();
});

test('100 kg is 220.5 lb and then 100 kg again, with no record', async ({ server, openApp }) => {
  const user = await server.createUser();
  await saveYesterdaysWorkout(user, [buildBlock('bench-press', [[100, 5]])]);
  const day = buildSplitDay('Push', ['bench-press']);
  day.items[0]!.reps = 5;
  await saveSplit(user, buildSplit({ days: [day] }));
  await user.callRoute(accountRoutes.updateProfile, { body: { unit: 'lb' } });
  const page = await openApp(user);
  await getButton(page, 'Start').click();
  const row = getSetRow(page, 'Bench Press', 1);
  await expect(getSetField(row, 'weight')).toHaveText('220.5');
  await logSet(page, 'Bench Press', 1, [220.5, 5]);

  await user.callRoute(accountRoutes.updateProfile, { body: { unit: 'kg' } });
  await page.reload();
  await expect(getSetField(row, 'weight')).toHaveText('100');
  await getButton(getSetRow(page, 'Bench Press', 2), 'Increase weight').click();
  const recordMarks = page.getByRole('button', { name: 'personal record' });
  await expect(recordMarks).toHaveCount(0);
  await tickSet(page, 'Bench Press', 2);
  await expect(recordMarks).toHaveAccessibleName(/^Options for set 2/);
});

test('a timed set takes its time from the keypad or a stopwatch that outlasts Minimise and a restart', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const user = await server.createUser();
  const { id } = await saveActiveWorkout(user, [buildPendingBlock('plank', 1)]);
  const page = await openApp(user, '/workout');
  const timeField = getSetField(getSetRow(page, 'Plank', 1), 'time');
  await timeField.click();
  await pressKeys(page, '130');
  await expect(timeField).toHaveText('1:30');

  await getButton(page, 'Time it').click();
  await getButton(page, 'Minimise').click();
  const workoutBar = page.getByRole('button', { name: 'Open workout in progress' });
  await expect(workoutBar).toContainText('Timing');
  await advanceTime(180_000);
  await page.reload();
  await workoutBar.click();
  await timeField.click();
  await expect(page.getByRole('button', { name: /^Stop 3:/ })).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(timeField).toHaveText(/^3:\d\d$/);
  await expect
    .poll(async () => (await getWorkout(user, id)).blocks[0]!.sets[0]!.durationSec)
    .toBeGreaterThanOrEqual(180);
});

test('a long workout resumes at its current set, with wide steppers and a keypad that reopens after a drag', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveActiveWorkout(user, [
    buildBlock('bench-press', Array(20).fill([60, 8])),
    buildBlock('squat', Array(30).fill({ done: false })),
  ]);
  const page = await openApp(user, '/workout');
  const row = getSetRow(page, 'Squat', 1);
  await expect(row).toBeInViewport({ ratio: 1 });
  await expect(getSetRow(page, 'Squat', 30)).toBeAttached();
  const stepperBox = (await getButton(row, 'Increase reps').boundingBox())!;
  expect(stepperBox.width).toBeGreaterThanOrEqual(36);
  expect(stepperBox.height).toBeGreaterThanOrEqual(44);

  await getSetField(row, 'weight').click();
  await expect(getButton(getKeypad(page), 'Next')).toBeInViewport({ ratio: 1 });
  const keypadBox = (await getKeypad(page).boundingBox())!;
  const handleX = keypadBox.width / 2;
  await page.mouse.move(handleX, keypadBox.y - 14);
  await page.mouse.down();
  await page.mouse.move(handleX, keypadBox.y + keypadBox.height - 10, { steps: 10 });
  await page.mouse.up();
  await expect(getKeypad(page)).toBeHidden();

  await getSetField(row, 'reps').click();
  await expect(getButton(getKeypad(page), 'Done')).toBeInViewport({ ratio: 1 });
  await pressKeys(page, '7');
  await expect(getSetField(row, 'reps')).toHaveText('7');
});
