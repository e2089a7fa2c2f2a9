import type { Page } from '@playwright/test';
import { buildSplit, buildSplitDay } from '../factories/training';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { saveSplit, saveWorkout } from '../support/workouts';
import { setOffline, startTapCounter } from './support/device';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { chooseMenuAction, closeSheet, getGroup, getNextDayButton } from './support/splits';
import { finishWorkout, getButton, getSetField, getSetRow, tickSet } from './support/workout';

test.slow();

async function expectWeight(
  page: Page,
  name: string,
  setNumber: number,
  weight: string,
): Promise<void> {
  await expect(getSetField(getSetRow(page, name, setNumber).first(), 'weight')).toHaveText(weight);
}

test('a percentage programme starts from proposed maxes, and its 14 sets take at most 18 taps', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const blocks = [
    buildBlock('squat', [[120, 5]]),
    buildBlock('deadlift', [[150, 5]]),
    buildBlock('bench-press', [[90, 5]]),
  ];
  await saveWorkout(user, buildWorkout({ blocks }));
  const page = await openApp(user);
  await getButton(page, 'Create your split').click();
  await getButton(page, 'More programmes').click();
  await page.getByRole('button', { name: '5/3/1 with 5×10' }).click();
  await expectAccessibleScreen(page, 'programme-preview');
  await getButton(page, 'Start with this split').click();
  await expect(page.getByLabel('Split name')).toBeInViewport();
  await expectAccessibleScreen(page, 'programme-builder');
  await getButton(page, 'Done').click();
  await setOffline(page, true);

  await getButton(page, 'Start').click();
  await expect(page.getByLabel('Squat (kg)')).toHaveValue('125');
  await getButton(page, 'Start Press day').click();
  await expect(page.getByRole('alert')).toHaveText("Today's sets need this one.");
  await expectAccessibleScreen(page, 'programme-weights');
  await page.getByLabel('Overhead Press (kg)').fill('57.5');
  await getButton(page, 'Start Press day').click();
  await expectWeight(page, 'Overhead Press', 3, '50');
  await getButton(page, 'Options for Overhead Press').first().click();
  await getButton(page, 'Change training max').click();
  await page.getByLabel('Training max (kg)').fill('50');
  await getButton(page, 'Save').click();
  await expectWeight(page, 'Overhead Press', 3, '42.5');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Discard').click();

  await getNextDayButton(page, 'Press day').click();
  await getButton(page, 'See the plan').click();
  await page.getByRole('radio', { name: 'Week 2' }).click();
  await chooseMenuAction(page, 'Squat day', 'Make this next');
  await expect(getGroup(page, 'Squat day')).toContainText('87.5×3 · 100×3 · 112.5×3+');
  await expect(getGroup(page, 'Squat day')).toContainText('5 × 10 at 62.5');
  await page.getByRole('radio', { name: '✓ Week 1' }).scrollIntoViewIfNeeded();
  await expectAccessibleScreen(page, 'programme-overview');
  await getButton(page, 'Back').click();

  const getTapCount = await startTapCounter(page);
  await getButton(page, 'Start').click();
  await expect(page.getByText('3 · 3 · 3+ at 70–90% of 125 kg')).toBeVisible();
  const checkboxes = page.getByRole('checkbox');
  await expect(checkboxes).toHaveCount(14);
  await checkboxes.first().check();
  expect(await getTapCount()).toBe(2);
  await expectAccessibleScreen(page, 'programme-workout');
  await getButton(getSetRow(page, 'Squat', 3).first(), 'Increase reps').click();
  for (const checkbox of await checkboxes.all()) await checkbox.check();
  await finishWorkout(page);
  expect(await getTapCount()).toBeLessThanOrEqual(18);
  await expect(getButton(page, 'Update split')).toBeHidden();
});

test('a plain split offers an increase and an update, and progresses once it has a rule', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const day = buildSplitDay('Push', ['bench-press']);
  const split = buildSplit({ days: [day] });
  await saveSplit(user, split);
  await saveWorkout(user, buildWorkout({ splitDayId: day.id }));
  const page = await openApp(user);

  await getButton(page, 'Start').click();
  await expectWeight(page, 'Bench Press', 3, '60');
  await expect(getGroup(page, 'Suggestions').getByRole('button')).toHaveCount(3);
  await expectAccessibleScreen(page, 'increase-offer');
  await getButton(page, '+2.5 kg').click();
  await expectWeight(page, 'Bench Press', 3, '62.5');
  await page.getByRole('button', { name: 'Add set' }).click();
  for (const setNumber of [1, 2, 3, 4]) await tickSet(page, 'Bench Press', setNumber);
  await finishWorkout(page);
  await expect(page.getByText('Keep for next time: 1 more set of Bench Press?')).toBeVisible();
  await expectAccessibleScreen(page, 'split-update-offer');
  await getButton(page, 'Update split').click();

  const otherPage = await openApp(user, `/split-builder/${split.id}`);
  await otherPage.getByRole('button', { name: /^Weeks/ }).click();
  await getButton(otherPage, 'Add week').click();
  await otherPage.getByLabel('Name of week 2').fill('Easy');
  await expectAccessibleScreen(otherPage, 'split-weeks');
  await closeSheet(otherPage);
  await getButton(otherPage, 'Bench Press, 4 × 8').click();
  await otherPage.getByRole('button', { name: 'More options' }).click();
  await otherPage.getByRole('radio', { name: 'Linear' }).click();
  await otherPage.getByRole('switch', { name: 'Own rest time' }).click();
  await getButton(otherPage, 'Increase rest time').click();
  await otherPage.getByLabel('Note', { exact: true }).fill('Pause each rep');
  await expectAccessibleScreen(otherPage, 'item-progression');
  await otherPage.getByRole('radio', { name: 'Week 1' }).click();
  await otherPage.getByRole('switch', { name: 'Different sets this week' }).click();
  await getButton(otherPage, 'Add different sets').click();
  await otherPage.getByRole('radio', { name: '% of top set' }).click();
  await otherPage.getByLabel('Percentage').fill('151');
  await expect(otherPage.getByRole('alert')).toHaveText('Enter a percentage from 1 to 150.');
  await getButton(otherPage, 'Dismiss').click({ position: { x: 8, y: 8 } });
  await getButton(otherPage, 'Keep editing').click();
  await expect(otherPage.getByLabel('Percentage')).toHaveValue('151');
  await expectAccessibleScreen(otherPage, 'item-set-groups');
  await otherPage.getByLabel('Percentage').fill('80');
  await closeSheet(otherPage);
  await getButton(otherPage, 'Done').click();

  await getButton(otherPage, 'Start').click();
  await expect(otherPage.getByText('▲ 2.5 kg: you got all your reps')).toBeVisible();
  await expect(otherPage.getByText('Pause each rep')).toBeVisible();
  await expectWeight(otherPage, 'Bench Press', 1, '65');
  await expectWeight(otherPage, 'Bench Press', 5, '52.5');
  await expectAccessibleScreen(otherPage, 'progression-reason');
  await chooseMenuAction(otherPage, 'Bench Press', "Keep last time's weight");
  await expectWeight(otherPage, 'Bench Press', 5, '50');
  await getButton(getSetRow(otherPage, 'Bench Press', 1), 'Increase weight').click();
  await expectWeight(otherPage, 'Bench Press', 5, '52.5');
  await tickSet(otherPage, 'Bench Press', 1);
  await expect(otherPage.getByText(/^1:4\d$/)).toBeVisible();
});

test('three questions recommend a starter split, whose items take every other rule', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/split-builder');
  await page.getByRole('button', { name: 'Help me choose' }).click();
  await page.getByRole('radio', { name: 'Dumbbells' }).click();
  await expectAccessibleScreen(page, 'starter-questions');
  await getButton(page, 'Show my split').click();
  await getButton(page, 'Start with this split').click();
  await expect(page.getByLabel('Split name')).toHaveValue('Dumbbells Only');

  async function openRule(itemName: string, ruleName: string): Promise<void> {
    await page.getByRole('button', { name: `${itemName}, ` }).click();
    await page.getByRole('button', { name: 'More options' }).click();
    await page.getByRole('radio', { name: ruleName }).click();
  }
  await openRule('Dumbbell Romanian Deadlift', 'Stages');
  await getButton(getGroup(page, 'stage 2'), 'Decrease sets').click();
  await getButton(page, 'Remove stage 3').click();
  await expectAccessibleScreen(page, 'item-stages');
  await closeSheet(page);
  await openRule('Dumbbell Shoulder Press', 'Training max by reps');
  await getGroup(page, 'Set group 1').getByRole('button').click();
  await page.getByRole('radio', { name: '% of training max' }).click();
  await page.getByRole('switch', { name: 'Test set' }).click();
  await closeSheet(page);
  await chooseMenuAction(page, 'Workout B', 'Tie to weekdays');
  await page.getByRole('switch', { name: 'Wednesday' }).click();
  await closeSheet(page);
  await getButton(page, 'Done').click();

  await getButton(page, 'Start').click();
  await page.getByLabel('Dumbbell Shoulder Press (kg)').fill('20');
  await getButton(page, 'Start Workout B').click();
  await expectWeight(page, 'Dumbbell Shoulder Press', 1, '15');
  await chooseMenuAction(page, 'Dumbbell Romanian Deadlift', 'Change stage');
  await getButton(page, '5 × 2+').click();
  await expect(getSetField(getSetRow(page, 'Dumbbell Romanian Deadlift', 5), 'reps')).toHaveText(
    '2',
  );
});
