import type { Page } from '@playwright/test';
import { addDays, DAY_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_DATE } from '../factories/body';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { getBootstrap } from '../support/accounts';
import { addProgressPhoto, getMeasurementValues, saveMeasurement } from '../support/body';
import { saveWorkout } from '../support/workouts';
import { chooseProgressPhoto } from './support/body';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

async function logValue(page: Page, label: string, text: string): Promise<void> {
  await getButton(page, `Log ${label.toLowerCase()}`).click();
  await page.getByRole('textbox', { name: label }).fill(text);
  await getButton(page, 'Save').click();
}

test('weight, measurements and photos are logged offline and sync', async ({ server, openApp }) => {
  const user = await server.createUser({ unit: 'lb', bodyweightKg: null });
  await saveMeasurement(
    user,
    ...Array.from({ length: 60 }, (_, index) => ({
      date: addDays(TEST_START_DATE, -1 - index),
      value: 81.6 + index * 0.05 + Math.sin(index * 2) * 0.4,
    })),
  );
  await addProgressPhoto(user, '2026-12-07');
  const page = await openApp(user, '/body');
  await expect(page.getByText('Yesterday')).toBeVisible();
  await setOffline(page, true);

  await logValue(page, 'Bodyweight', '18');
  await expectScreenWithText(page, 'body-weight-sheet', 'Enter 45 to 881 lb.');
  await page.getByRole('textbox', { name: 'Bodyweight' }).fill('180');
  await getButton(page, 'Save').click();
  const todayRow = page.getByRole('button', { name: /Today.*180 lb/ });
  await expect(todayRow).toBeVisible();
  await expectScreenWithText(page, 'body-weight', 'Trend');
  await todayRow.click();
  await getButton(page, 'Delete entry').click();
  await expect(todayRow).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(todayRow).toBeVisible();

  await page.getByText('Photos', { exact: true }).click();
  await chooseProgressPhoto(page);
  await page.getByRole('button', { name: 'Progress photo of 6 Jan' }).click();
  await getButton(page, 'Change date').click();
  await page.getByRole('dialog').getByText('4', { exact: true }).click();
  await setOffline(page, false);
  await expectScreenWithText(page, 'body-photos', '28 days apart');

  await page.getByText('Measurements', { exact: true }).click();
  await getButton(page, 'Waist').click();
  await logValue(page, 'Waist', '32,5');
  await expectScreenWithText(page, 'body-waist', 'Log another day to see a line.');

  await expect
    .poll(() => getMeasurementValues(user))
    .toMatchObject({
      'bodyweight:2027-01-06': expect.closeTo(81.647),
      'waist:2027-01-06': expect.closeTo(82.55),
    });
  await expect
    .poll(async () =>
      (await getBootstrap(user)).personalEntities.progressPhoto.entities
        .map(({ date }) => date)
        .sort(),
    )
    .toEqual(['2026-12-07', '2027-01-04']);
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: /Bodyweight/ })).toContainText('180 lb');
});

test('a goal shows a projected date, and both tiles follow their logs', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ bodyweightKg: 80.4 });
  await saveMeasurement(user, { date: '2026-12-23', value: 81 });
  for (const [index, weightKg] of [95, 92.5, 90, 87.5].entries()) {
    const startedAt = TEST_START_TIME - (1 + 7 * index) * DAY_MS;
    const blocks = [buildBlock('bench-press', [{ weightKg, reps: 3 }])];
    await saveWorkout(user, buildWorkout({ startedAt, blocks }));
  }
  const page = await openApp(user, '/profile');
  await page.getByText('Progress', { exact: true }).click();
  await page.getByRole('button', { name: /Set a goal/ }).click();
  await getButton(page, 'New goal').click();
  await expect(page.getByText('Your recent best is 95 kg.')).toBeVisible();
  await page.getByLabel('Target in kg').fill('90');
  await getButton(page, 'Save goal').click();
  await expectScreenWithText(page, 'goal-editor', "You've already done 95 kg. Aim higher.");
  await page.getByLabel('Target in kg').fill('100');
  await getButton(page, 'Save goal').click();
  await expectScreenWithText(page, 'goals', 'At this rate you get there around 19 Jan.');

  await getButton(page, 'Back').click();
  const goalTile = page.getByRole('button', { name: /Bench Press 100 kg/ });
  await expect(goalTile).toContainText('5 kg to go');
  await goalTile.scrollIntoViewIfNeeded();
  await expectScreenWithText(page, 'body-tiles', '−0.3 kg a week · private');

  await setOffline(page, true);
  await page.getByRole('button', { name: /Bodyweight 80.4 kg/ }).click();
  await page.getByRole('button', { name: /Today/ }).click();
  await getButton(page, 'Delete entry').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Bodyweight 81 kg/ })).toBeVisible();
});
