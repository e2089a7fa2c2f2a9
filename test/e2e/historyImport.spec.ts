import type { Page } from '@playwright/test';
import { changeFeedRoutes } from '@rackmates/core/models/changeFeeds';
import { readFile } from 'node:fs/promises';
import { buildStrongCsv } from '../factories/history';
import { buildWorkbook } from '../factories/workbooks';
import { buildWorkout } from '../factories/workouts';
import { getProfile } from '../support/history';
import type { TestUser } from '../support/testUser';
import { saveWorkout } from '../support/workouts';
import { getExerciseRow } from './support/exercisePicker';
import { expect, test } from './support/fixtures';
import { chooseHistoryFile } from './support/historyImport';
import { expectAccessibleScreen } from './support/screenChecks';
import { getGroup, getNextDayButton } from './support/splits';
import { getButton, getSetField, getSetRow } from './support/workout';

const AMBIGUOUS_CSV = [
  'Date,Workout Name,Exercise Name,Set Order,Weight,Reps',
  '01/02/2026 18:00,Push,Bench Press (Barbell),1,225,6',
  '01/02/2026 18:00,Push,Push Up,1,0,150',
  '03/02/2026 18:00,Legs,The big lift,1,300,6',
].join('\n');

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function listWeighIns(user: TestUser) {
  const { items } = await user.callRoute(changeFeedRoutes.listMeasurementChanges, {
    query: { afterRevision: 0 },
  });
  return items.filter(({ date }) => date < '2027').map(({ date, value }) => ({ date, value }));
}

async function downloadExport(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('an import resolves ambiguities, previews, remaps, sets ranks and can be undone', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser({ unit: 'lb' }), '/profile');
  await getButton(page, 'Import history').click();
  await chooseHistoryFile(page, AMBIGUOUS_CSV);
  await expect(page.getByText('Line 2 has “01/02/2026”')).toBeVisible();
  await getButton(page, 'Day first (31/12)').click();
  await getButton(page, 'Pounds').click();

  await expect(page.getByText('2 sets · 2 exercises')).toBeVisible();
  await expect(page.getByText('1 Feb 2026 to 3 Feb 2026')).toBeVisible();
  await getButton(page, 'The big lift 1 set as a custom exercise').click();
  await getButton(page, 'Another exercise').click();
  await page.getByLabel('Search exercises').fill('Squat');
  await getExerciseRow(page, 'Squat').click();
  await expect(getButton(page, 'The big lift 1 set as Squat')).toBeVisible();
  await page.getByRole('radio', { name: '1 skipped row' }).click();
  await expect(page.getByText('Line 3: “150”')).toBeVisible();

  await getButton(page, 'Import 2 workouts').click();
  await getButton(page, 'See my profile').click();
  await expect(page.getByRole('button', { name: /^Bench Press Diamond 270 lb/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Squat Platinum 360 lb/ })).toBeVisible();

  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: 'Import history' }).click();
  await getButton(page, 'Undo import of strong.csv').click();
  await getButton(page, 'Remove workouts').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: /^Bench Press Unranked/ })).toBeVisible();
});

test('an import resumes after a lost response and a restart', async ({ server, openApp }) => {
  const alex = await server.createUser();
  const page = await openApp(alex, '/import-history');
  let requestCount = 0;
  await page.route('**/batches', async (route) => {
    requestCount += 1;
    if (requestCount !== 2) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await chooseHistoryFile(page, buildStrongCsv({ workoutCount: 520 }));
  await getButton(page, 'Kilograms').click();
  await getButton(page, 'Import 520 workouts').click();
  await expect(getHeading(page, 'Import paused')).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^[12]\d\d of 520 workouts$/)).toBeVisible();
  await getButton(page, 'Resume import').click();
  await expect(getHeading(page, '520 workouts imported')).toBeVisible();
  expect([requestCount, (await getProfile(alex)).workoutCount]).toEqual([4, 520]);
});

test('both exports download, and importing the CSV adds nothing', async ({ server, openApp }) => {
  const alex = await server.createUser();
  await saveWorkout(alex, buildWorkout({ name: '=Push' }));
  const page = await openApp(alex, '/export');
  expect(JSON.parse(await downloadExport(page, 'Export JSON'))).toMatchObject({
    user: { email: alex.email },
    workouts: [{ name: '=Push' }],
  });
  const csvText = await downloadExport(page, 'Export CSV');
  expect(csvText).toContain(`"'=Push",Bench Press,1,normal,60,kg,8`);

  await page.goto('/import-history');
  await chooseHistoryFile(page, csvText, 'rackmates.csv');
  await getButton(page, 'Import 1 workout').click();
  await expect(getHeading(page, 'Nothing new')).toBeVisible();
});

test('the columns of an unknown workbook are matched and corrected, and its routines become a split', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const page = await openApp(alex, '/import-history');
  const assignColumn = async (label: string, role: string | RegExp): Promise<void> => {
    await page.getByRole('button', { name: label }).click();
    await page.getByRole('dialog').getByRole('button', { name: role, exact: true }).click();
  };
  const rows = [
    ['When', 'What', 'Heavy (kg)', 'Count', 'Rounds', 'Scale (kg)'],
    [new Date('2026-03-02'), 'Squat', 100, 5, 3, 81.5],
    ['', 'Keg toss', 20, 8, 2, ''],
    [new Date('2026-03-04'), 'Bench', 60, 8, 3, ''],
  ];
  await chooseHistoryFile(page, buildWorkbook({ Log: rows }), 'log.xlsx');
  await expect(page.getByText('Still needed: Date, Exercise, Reps')).toBeVisible();
  await assignColumn('When', 'Date');
  await assignColumn('What', 'Exercise');
  await assignColumn('Count', /^Reps Also/);
  await expect(getGroup(page, 'First workout')).toContainText('Squat5 reps');
  await assignColumn('Heavy', 'Weight');
  await expect(getGroup(page, 'First workout')).toContainText('Squat100×5');
  await expectAccessibleScreen(page, 'import-columns');
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Columns not used: Rounds, Scale (kg).')).toBeVisible();
  await page.getByRole('radio', { name: 'Columns' }).click();
  await page.getByRole('button', { name: 'When' }).click();
  await assignColumn('Rounds', /^Number of sets/);
  await assignColumn('Scale', 'Bodyweight');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('8 sets · 3 exercises · 1 weigh-in')).toBeVisible();
  await getButton(page, 'Import 2 workouts').click();
  await expect(getHeading(page, '2 workouts imported')).toBeVisible();
  await expect.poll(() => listWeighIns(alex)).toEqual([{ date: '2026-03-02', value: 81.5 }]);

  await getButton(page, 'Build a split from my routines').click();
  await expect(getNextDayButton(page, 'Next in My routines: Day 1')).toContainText(
    'Squat, Keg toss',
  );
  await getButton(page, 'Start').click();
  await expect(getSetField(getSetRow(page, 'Squat', 3), 'weight')).toHaveText('100');
  await expect(getSetField(getSetRow(page, 'Keg toss', 2), 'weight')).toHaveText('20');

  await page.goto('/import-history');
  await getButton(page, 'Undo import of log.xlsx').click();
  await getButton(page, 'Remove workouts').click();
  await expect.poll(() => listWeighIns(alex)).toEqual([{ date: '2026-03-02', value: null }]);
});
