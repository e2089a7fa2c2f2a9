import { buildWorkbook } from '../factories/workbooks';
import { getExerciseRow } from './support/exercisePicker';
import { expect, test } from './support/fixtures';
import { choosePlanPhoto, renderPlanPhoto } from './support/planPhotos';
import { expectAccessibleScreen } from './support/screenChecks';
import { closeSheet, expectDayItems, getGroup, getNextDayButton, typePlan } from './support/splits';
import { getButton, getSetField, getSetRow } from './support/workout';

const OCR_TIMEOUT = { timeout: 60_000 };

test('a tilted photo of a two-column plan is imported, corrected, saved and started', async ({
  browser,
  server,
  openApp,
}) => {
  test.slow();
  const photo = await renderPlanPhoto(
    browser,
    [
      [
        'Day 1: Push',
        'Bench 4x6',
        'the chest squeezy thing',
        'Incline DB press 3 x 8-10',
        'Plank 3x45s',
      ],
      ['Day 2: Pull', 'Deadlift 3x5 @ 140', 'Cable row 4 sets of 12', 'Hammer curl 12/10/8'],
    ],
    3,
  );
  const page = await openApp(await server.createUser());
  await getButton(page, 'Create your split').click();
  await page.getByRole('button', { name: 'Import a plan' }).click();
  await choosePlanPhoto(page, photo);
  await expect(page.getByRole('heading', { name: '1 unmatched line' })).toBeVisible(OCR_TIMEOUT);

  await getButton(page, 'Assign the chest squeezy thing').click();
  await page.getByRole('button', { name: 'An exercise' }).click();
  await page.getByLabel('Search exercises').fill('pec deck');
  await getExerciseRow(page, 'Pec Deck').click();
  await expectDayItems(page, 'Day 1: Push', [
    'Bench Press, 4 × 6',
    'Pec Deck, 3 × 10, Check sets and reps',
    'Incline Dumbbell Press, 3 × 8–10',
    'Plank, 3 × 45 s',
  ]);
  await expectDayItems(page, 'Day 2: Pull', ['Deadlift, 3 × 5', 'Seated Cable Row, 4 × 12']);
  await expect(page.getByRole('button', { name: 'Hammer Curl, 12 · 10 · 8' })).toBeVisible();
  await expect(getGroup(page, 'Day 2: Pull')).toContainText('Cable row 4 sets of 12');

  await page.getByRole('textbox', { name: 'Split name' }).fill('Coach plan');
  await getButton(page, 'Save split').click();
  await expect(getNextDayButton(page, 'Next in Coach plan: Day 1: Push')).toBeVisible();
  await getButton(page, 'Start').click();
  await expect(getSetField(getSetRow(page, 'Bench Press', 4), 'reps')).toHaveText('6');
  await expect(getSetRow(page, 'Pec Deck', 1)).toBeVisible();
});

test('a photo of a receipt offers a retake', async ({ browser, server, openApp }) => {
  test.slow();
  const page = await openApp(await server.createUser(), '/import-plan');
  await choosePlanPhoto(
    page,
    await renderPlanPhoto(browser, [['Corner Shop', 'Bananas x4', 'Milk 1.10', 'Thank you']], 0),
  );
  await expect(page.getByRole('heading', { name: "Couldn't read this plan" })).toBeVisible(
    OCR_TIMEOUT,
  );
  await expect(getButton(page, 'Retake photo')).toBeVisible();
});

test('a pasted plan of two pages keeps its corrections across a restart and creates its new exercise once', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/import-plan');
  await typePlan(page, [
    'Winter plan',
    'Monday',
    'Jefferson curl 3x8',
    'Dips 3 sets',
    'The big one',
    'Sqaut 5x5',
    'Rest two minutes between sets',
  ]);
  await getButton(page, 'Assign The big one').click();
  await page.getByRole('button', { name: 'The name of a day' }).click();
  await getButton(page, 'Sqaut, 5 × 5, New exercise. Sqaut 5x5').click();
  await getButton(page, 'Replace').click();
  await getExerciseRow(page, 'Squat').click();
  await getButton(page, 'Dip, 3 × 10, Check sets and reps. Dips 3 sets').click();
  await getButton(page, 'Increase reps').click();
  await closeSheet(page);
  await getButton(page, 'Add another page').click();
  await typePlan(page, ['Jefferson curls 2x12', 'Friday', 'Deadlift 1x5']);
  await expectDayItems(page, 'Friday', ['Deadlift, 1 × 5']);
  await page.reload();

  await expectDayItems(page, 'Monday', ['Jefferson curl, 3 × 8, New exercise', 'Dip, 3 × 11']);
  await expectDayItems(page, 'The big one', [
    'Squat, 5 × 5',
    'Jefferson curl, 2 × 12, New exercise',
  ]);
  await getButton(page, 'Save split').click();
  await getButton(page, 'Save anyway').click();
  await expect(getNextDayButton(page, 'Next in Winter plan: Monday')).toContainText(
    'Jefferson curl, Dip',
  );
  await page.goto('/exercises');
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveAccessibleName(
    'Edit Jefferson curl',
  );
});

test('a retake from a workbook replaces the plan, and its weeks, loads and notes reach the workout', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/import-plan');
  await typePlan(page, ['Push', 'Dips 3x8']);
  await getButton(page, 'Retake').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const workbook = buildWorkbook({
    About: [['Written by your coach']],
    Legs: [
      ['Exercise', 'Week 1', 'Week 2', 'Rest', 'Notes'],
      ['Squat', '3x5+ @ 100kg', '5/3/1 @ 110kg', '3 min', 'Belt on'],
      ['Farmers walk', '4x40m', '4x40m', '', ''],
    ],
  });
  await (
    await fileChooser
  ).setFiles({ name: 'plan.xlsx', mimeType: 'application/zip', buffer: Buffer.from(workbook) });

  await expectDayItems(page, 'Legs', ['Squat, 3 × 5+', "Farmer's Carry, 4 × 40 m"]);
  await expect(getGroup(page, 'Push')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Weeks Week 1, Week 2' })).toBeVisible();
  await expectAccessibleScreen(page, 'import-plan-preview');
  await getButton(page, 'Save split').click();
  await getButton(page, 'Start').click();
  await expect(getSetField(getSetRow(page, 'Squat', 1), 'weight')).toHaveText('100');
  await expect(page.getByText('Belt on')).toBeVisible();
});
