import type { Page } from '@playwright/test';
import { buildBlock } from '../factories/workouts';
import { getBootstrap } from '../support/accounts';
import { createCrew } from '../support/crews';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen, expectScreenWithText } from './support/screenChecks';
import {
  getButton,
  getKeypad,
  getSetField,
  getSetRow,
  pressKeys,
  tickSet,
} from './support/workout';
import { saveActiveWorkout, saveYesterdaysWorkout } from './support/workoutSetup';

const buildSquats = (done: boolean) =>
  buildBlock(
    'squat',
    [1, 2, 3].map(() => ({ weightKg: 100, reps: 5, done })),
  );

async function expectColumn(
  page: Page,
  field: 'weight' | 'reps',
  expected: number[],
): Promise<void> {
  const rows = page.getByRole('group', { name: /^Squat (set|warm-up)/ });
  await expect(getSetField(rows, field)).toHaveText(expected.map(String));
}

test('warm-ups, suggestions and changed reps each take one tap', async ({ server, openApp }) => {
  const user = await server.createUser();
  await saveYesterdaysWorkout(user, [buildSquats(true)]);
  await saveActiveWorkout(user, [buildSquats(false)]);
  const page = await openApp(user, '/workout');
  await expect(
    page.getByRole('group', { name: 'Suggestions' }).getByRole('button'),
  ).not.toHaveCount(0);
  await expectScreenWithText(page, 'entry-start', '6 reps is a record.');

  await getButton(page, 'Warm up for Squat').click();
  await expectColumn(page, 'weight', [40, 60, 80, 100, 100, 100]);
  const increaseButton = getSetRow(page, 'Squat', 1).getByRole('button', {
    name: 'Increase weight',
  });
  await increaseButton.dblclick();
  await expectColumn(page, 'weight', [42.5, 62.5, 85, 105, 105, 105]);
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).check();
  await increaseButton.dblclick();
  await expectColumn(page, 'weight', [42.5, 62.5, 85, 110, 110, 110]);

  await getSetRow(page, 'Squat', 1).getByRole('button', { name: 'Increase reps' }).click();
  await expectColumn(page, 'reps', [5, 3, 2, 6, 6, 6]);

  const chips = page.getByRole('group', { name: 'Suggestions' }).getByRole('button');
  await expect(chips).toHaveText([/^110×\d+PR$/, /^110×\d+PR$/, /^110×\d+PR$/]);
  await expectAccessibleScreen(page, 'entry-suggestions');
  const [expectedTexts, expectedBox] = [
    await chips.allTextContents(),
    await chips.last().boundingBox(),
  ];
  await getButton(page, 'Skip').click();
  await chips.last().click();
  const reps = Number(/×(\d+)/.exec(expectedTexts[2])![1]);
  await expectColumn(page, 'reps', [5, 3, 2, reps, reps, reps]);
  await expect(chips).toHaveText(expectedTexts);
  expect(await chips.last().boundingBox()).toEqual(expectedBox);
  await expectAccessibleScreen(page, 'entry-rested');
});

test('a gym decides the plates, also on another device, until it is deselected', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveActiveWorkout(user, [buildSquats(false)]);
  const page = await openApp(user, '/settings');
  await page.getByRole('button', { name: 'Gym equipment' }).click();
  await expectScreenWithText(page, 'gyms-empty', 'Short of a plate or two?');
  await getButton(page, 'Add a gym').click();
  await page.getByLabel('Gym name').fill('Garage');
  await expectAccessibleScreen(page, 'gym-new');
  await getButton(page, 'Save').click();
  await getButton(page, 'Decrease pairs of 25 kg').click({ clickCount: 6 });
  await getButton(page, 'Set range').click();
  await page.getByLabel('Heaviest').fill('1');
  await getButton(page, 'Save').click();
  await expectScreenWithText(page, 'gym-range', 'Enter a weight between the lightest and 200.');
  await page.getByLabel('Heaviest').fill('10');
  await getButton(page, 'Save').click();
  await page.getByRole('checkbox', { name: '7.5' }).uncheck();
  await page.getByRole('checkbox', { name: 'Cable' }).uncheck();
  await getButton(page, 'Add a bar').click();
  await page.getByLabel('Weight (kg)').fill('7,5');
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => (await getBootstrap(user)).personalEntities.gym.entities)
    .toMatchObject([
      { name: 'Garage', barWeights: [7.5, 10, 15, 20], dumbbellWeights: [2.5, 5, 10] },
    ]);
  await expectAccessibleScreen(page, 'gym');

  const otherPage = await openApp(user, '/workout');
  const weightField = getSetField(getSetRow(otherPage, 'Squat', 1), 'weight');
  await weightField.click();
  await pressKeys(otherPage, '100');
  await expect(getKeypad(otherPage)).toContainText('20, 20');

  await getButton(page, 'Back').click();
  await expectScreenWithText(page, 'gyms', '4 bars · dumbbells to 10 kg');
  await page.getByRole('radio', { name: 'Anywhere else' }).click();
  await expect(getKeypad(otherPage)).toContainText('25, 15');
  await getButton(page, 'Edit Garage').click();
  await getButton(page, 'Delete gym').click();
  await getButton(page, 'Delete').click();
  await expect
    .poll(async () => (await getBootstrap(user)).personalEntities.gym.entities)
    .toEqual([]);
});

test('the rest timer shows over the keypad, a sheet, the picker and a chat, and ends with a sound', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const user = await server.createUser();
  const crew = await createCrew(user);
  await saveActiveWorkout(user, [buildSquats(false)]);
  const page = await openApp(user, '/workout');
  const countdown = page.getByText(/^Rest \d:\d\d/).filter({ visible: true });
  await tickSet(page, 'Squat', 1);

  await getSetField(getSetRow(page, 'Squat', 2), 'weight').click();
  await expect(countdown).toBeInViewport();
  await expectAccessibleScreen(page, 'rest-keypad');
  await tickSet(page, 'Squat', 2);
  await getButton(page, 'Options for Squat').click();
  await expect(countdown).toBeInViewport();
  await expectAccessibleScreen(page, 'rest-sheet');
  await getButton(page, 'Replace exercise').click();
  await expect(page.getByLabel('Search exercises')).toBeVisible();
  await expectAccessibleScreen(page, 'rest-picker');
  const expectedBox = await page.getByLabel('Search exercises').boundingBox();
  await advanceTime(90_000);
  await expect(getButton(page, 'Rest is over')).toBeVisible();
  expect(await page.getByLabel('Search exercises').boundingBox()).toEqual(expectedBox);
  await getButton(page, 'Rest is over').click();
  await tickSet(page, 'Squat', 3);

  await page.goto(`/crews/${crew.id}`);
  await expect(countdown).toBeInViewport();

  await countdown.click();
  const soundResponse = page.waitForResponse(/rest-over.*\.wav/);
  await getButton(page, '−15 seconds').click({ clickCount: 5 });
  expect((await soundResponse).ok()).toBe(true);
});
