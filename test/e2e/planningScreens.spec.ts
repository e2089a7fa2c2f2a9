import { setTimeout as sleep } from 'node:timers/promises';
import { buildStrongCsv } from '../factories/history';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { chooseHistoryFile } from './support/historyImport';
import { expectAccessibleScreen } from './support/screenChecks';
import { chooseMenuAction, closeSheet, typePlan } from './support/splits';
import { getButton } from './support/workout';

test.slow();

test('Home, the split builder and the exercise picker are finished screens', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser({ displayName: 'Maximiliana Featherstone' }));
  await expect(getButton(page, 'Create your split')).toBeVisible();
  await expectAccessibleScreen(page, 'home-empty');

  await getButton(page, 'Create your split').click();
  await expectAccessibleScreen(page, 'split-builder-empty');
  await page.getByRole('button', { name: 'Push Pull Legs' }).click();
  await expectAccessibleScreen(page, 'starter-split');
  await getButton(page, 'Start with this split').click();
  await expectAccessibleScreen(page, 'split-builder');
  await page.getByRole('button', { name: /^Bench Press, / }).click();
  await expectAccessibleScreen(page, 'split-item');
  await closeSheet(page);
  await chooseMenuAction(page, 'Push day', 'Reorder exercises');
  await expectAccessibleScreen(page, 'split-reorder');
  await closeSheet(page);
  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: 'Choose another day' }).click();
  await expectAccessibleScreen(page, 'day-chooser');
  await getButton(page, 'All splits').click();
  await expectAccessibleScreen(page, 'splits');

  await page.getByRole('button', { name: /^Exercises/ }).click();
  await expectAccessibleScreen(page, 'exercise-picker');
  await page.getByLabel('Search exercises').fill('Yoke march');
  await getButton(page, 'Create exercise').click();
  await expectAccessibleScreen(page, 'custom-exercise');
});

test('plan import, history import and export are finished screens', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/import-plan');
  await expect(getButton(page, 'Type or paste it')).toBeVisible();
  await expectAccessibleScreen(page, 'plan-source');
  await typePlan(page, ['Monday', 'Smith 45 row 3x8', 'Dips 3xF', 'the chest squeezy thing']);
  await expectAccessibleScreen(page, 'plan-preview');
  await getButton(page, 'Assign the chest squeezy thing').click();
  await expectAccessibleScreen(page, 'plan-assign');

  await page.goto('/import-history');
  await chooseHistoryFile(page, '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('Choose a CSV, text or Excel');
  await expectAccessibleScreen(page, 'import-refused');
  await page.reload();
  await chooseHistoryFile(page, `${buildStrongCsv({ workoutCount: 3 })}\nTotal`);
  await expect(getButton(page, 'Kilograms')).toBeVisible();
  await expectAccessibleScreen(page, 'import-question');
  await getButton(page, 'Kilograms').click();
  await expectAccessibleScreen(page, 'import-preview');
  await getButton(page, 'Import 3 workouts').click();
  await expect(getButton(page, 'See my profile')).toBeVisible();
  await expectAccessibleScreen(page, 'import-result');

  await page.goto('/export');
  await setOffline(page, true);
  await expect(page.getByText('all your data needs a connection.')).toBeVisible();
  await expectAccessibleScreen(page, 'export-offline');
});

test('the exercise list stays usable when it is searched while a slow phone renders it', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/exercises');
  await page.getByLabel('Search exercises').click();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  const resizeWindow = (width: number, height: number) =>
    session.send('Emulation.setDeviceMetricsOverride', {
      width,
      height,
      deviceScaleFactor: 1,
      mobile: false,
    });
  // Each delay interrupts the list's render at another point.
  for (let delayMs = 0; delayMs < 160; delayMs += 10) {
    await resizeWindow(320, 640);
    await sleep(delayMs);
    await resizeWindow(390, 844);
    await sleep(delayMs);
    await page.keyboard.insertText('+');
    await sleep(100);
    await page.keyboard.press('Backspace');
  }
  await page.keyboard.insertText('kettlebell swing');
  await expect(page.getByRole('button', { name: /^Kettlebell Swing, / })).toBeVisible();
});
