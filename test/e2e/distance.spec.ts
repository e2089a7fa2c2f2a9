import { buildSplit, buildSplitDay } from '../factories/training';
import { buildBlock } from '../factories/workouts';
import { saveSplit } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen, expectScreenWithText } from './support/screenChecks';
import {
  addExercises,
  finishWorkout,
  getButton,
  getKeypad,
  getSetField,
  getSetRow,
  pressKeys,
  startEmptyWorkout,
  tickSet,
} from './support/workout';
import { saveYesterdaysWorkout } from './support/workoutSetup';

test('a rower logs distance and time, and a carry keeps its weight with either', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const timedCarry = { weightKg: 40, reps: 0, durationSec: 30 };
  await saveYesterdaysWorkout(user, [buildBlock('farmers-carry', [timedCarry, timedCarry])]);
  const page = await openApp(user);
  await expect(getButton(page, 'Create your split')).toBeVisible();
  await startEmptyWorkout(page);
  await addExercises(page, 'Rowing Machine', "Farmer's Carry");

  const rowerRow = getSetRow(page, 'Rowing Machine', 1);
  await getSetField(rowerRow, 'distance').click();
  await expect(getSetField(rowerRow, 'weight')).toHaveCount(0);
  await expect(getSetRow(page, 'Rowing Machine', 2)).toHaveCount(0);
  await pressKeys(page, '5.0');
  await getButton(page, 'Next').click();
  await pressKeys(page, '2500');
  await expect(getKeypad(page)).toContainText('5:00 /km');
  await expectAccessibleScreen(page, 'keypad-pace');
  await getButton(page, 'Done').click();

  await expect(getSetRow(page, "Farmer's Carry", 1)).toContainText('40 kg 0:30');
  await tickSet(page, "Farmer's Carry", 1);
  await getButton(page, "Options for Farmer's Carry").click();
  await getButton(page, 'Log distance instead').click();
  await getButton(getSetRow(page, "Farmer's Carry", 2), 'Increase distance').click();
  await tickSet(page, "Farmer's Carry", 2);
  await expectAccessibleScreen(page, 'workout-distance');

  const workoutId = await finishWorkout(page);
  await expectScreenWithText(page, 'card-distance', '5 km · 25:00');
  await getButton(page, 'Close').click();
  await page.goto(`/cards/${workoutId}`);
  await expect(page.getByText('40 kg · 25 m').first()).toBeVisible();
  await expect(page.getByText('40 kg · 0:30')).toBeAttached();
});

test('a split gives a carry a distance or a time', async ({ server, openApp }) => {
  const user = await server.createUser();
  const split = buildSplit({ days: [buildSplitDay('Strongman', ['farmers-carry'])] });
  await saveSplit(user, split);
  const page = await openApp(user, '/splits');
  await page.getByRole('button', { name: '1 day · 1 exercise' }).click();
  await page.getByRole('button', { name: /3 × 20 m/ }).click();
  await getButton(page, 'Increase distance').click();
  await expectAccessibleScreen(page, 'split-item-distance');
  await getButton(page.getByRole('dialog'), 'Done').click();
  await page.getByRole('button', { name: /3 × 25 m/ }).click();
  await page.getByRole('radio', { name: 'Time' }).click();
  await getButton(page.getByRole('dialog'), 'Done').click();
  await expect(page.getByRole('button', { name: /3 × 30 s/ })).toBeVisible();
});
