import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { buildSplit } from '../factories/training';
import { buildBlock } from '../factories/workouts';
import { getBootstrap, updateProfile } from '../support/accounts';
import { addProgressPhoto, getMeasurementValues, saveGoal, saveMeasurement } from '../support/body';
import { saveSplit } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { chooseHistoryFile } from './support/historyImport';
import { expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';
import { saveYesterdaysWorkout } from './support/workoutSetup';

async function downloadExport(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('the JSON export moves an account into a new one', async ({ server, openApp }) => {
  const oldUser = await server.createUser({ unit: 'lb', bodyweightKg: 81 });
  await updateProfile(oldUser, { rankStandard: 'womens' });
  await saveYesterdaysWorkout(oldUser, [buildBlock('squat', [{ weightKg: 100, reps: 5 }])]);
  await saveSplit(oldUser, buildSplit({ name: 'Upper lower' }));
  await saveMeasurement(oldUser, { metric: 'waist', value: 85 });
  await saveGoal(oldUser);
  await addProgressPhoto(oldUser, '2026-12-07');
  const exportPage = await openApp(oldUser, '/export');
  const csvLines = (await downloadExport(exportPage, 'Export CSV')).split('\r\n');
  expect(csvLines).toEqual([
    expect.stringContaining('Start Time,'),
    expect.stringContaining(',Squat,'),
  ]);
  const text = await downloadExport(exportPage, 'Export JSON');

  const user = await server.createUser({ bodyweightKg: null });
  const page = await openApp(user, '/import-history');
  await chooseHistoryFile(page, text.slice(0, -20), 'rackmates-data.json');
  await expectScreenWithText(page, 'account-import-refused', 'Nothing was imported');
  await getButton(page, 'Start again').click();

  for (const expectedText of ['1 workout imported.', '0 workouts imported; you already had 1.']) {
    await chooseHistoryFile(page, text, 'rackmates-data.json');
    await expectScreenWithText(page, 'account-import-preview', 'lb · 1:30 rest');
    await getButton(page, 'Import everything').click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await expectScreenWithText(page, 'account-import-start', 'Restore a JSON export');
  await expect
    .poll(() => getBootstrap(user))
    .toMatchObject({
      account: { user: { unit: 'lb', bodyweightKg: 81, rankStandard: 'womens' } },
      training: { splits: { splits: [{ name: 'Upper lower' }] } },
      personalEntities: {
        goal: { entities: [{ targetValue: 100 }] },
        progressPhoto: { entities: [{ date: '2026-12-07' }] },
      },
    });
  expect(await getMeasurementValues(user)).toEqual(await getMeasurementValues(oldUser));
});
