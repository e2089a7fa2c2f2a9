import type { Page } from '@playwright/test';
import {
  MAX_DAYS_PER_SPLIT,
  MAX_ITEMS_PER_SPLIT_DAY,
  MAX_SPLITS_PER_USER,
} from '@rackmates/core/models/limits';
import { buildCustomExercise, buildSplit, buildSplitDay } from '../factories/training';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { postCard } from '../support/cards';
import { createCrew } from '../support/crews';
import { saveCustomExercise, saveSplit, saveWorkout } from '../support/workouts';
import { setOffline } from './support/device';
import { getExerciseRow } from './support/exercisePicker';
import { expect, test } from './support/fixtures';
import {
  chooseMenuAction,
  closeSheet,
  expectDayItems,
  getGroup,
  getNextDayButton,
} from './support/splits';
import { getButton, getSetField, getSetRow } from './support/workout';

async function addDayExercises(
  page: Page,
  dayName: string,
  ...exerciseNames: string[]
): Promise<void> {
  await getButton(getGroup(page, dayName), 'Add exercises').click();
  for (const name of exerciseNames) {
    await page.getByLabel('Search exercises').fill(name);
    await getExerciseRow(page, name).click();
  }
  await page.getByRole('button', { name: /^Add \d+ exercises?$/ }).click();
}

test('a split built offline survives a restart, starts with its targets and reaches another device', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await getButton(page, 'Create your split').click();
  await setOffline(page, true);

  await page.getByLabel('Split name').pressSequentially('Garage gym');
  await addDayExercises(page, 'Day 1', 'Bench Press', 'Barbell Row', 'Plank');
  await getButton(page, 'Bench Press, 3 × 10').click();
  await getButton(page, 'Increase sets').click();
  await getButton(page, 'Decrease reps').click({ clickCount: 2 });
  await page.getByRole('switch', { name: 'Rep range' }).click();
  await page.getByRole('switch', { name: 'Superset' }).click();
  await closeSheet(page);
  await getButton(page, 'Plank, 3 × 30 s').click();
  await getButton(page, 'Increase time').click();
  await closeSheet(page);
  await getButton(page, 'Add day').click();
  await page.getByLabel('Day name').pressSequentially('Leg day');
  await page.reload();

  await expect(page.getByLabel('Split name')).toHaveValue('Garage gym');
  await expectDayItems(page, 'Day 1', [
    'Superset A1, Bench Press, 4 × 8–10',
    'Superset A2, Barbell Row, 3 × 10',
    'Plank, 3 × 35 s',
  ]);
  await expect(getGroup(page, 'Leg day')).toContainText('No exercises yet');
  await setOffline(page, false);

  const otherPage = await openApp(user);
  await expect(getNextDayButton(otherPage, 'Next in Garage gym: Day 1')).toBeVisible();
  await getButton(otherPage, 'Start').click();
  await expect(getSetField(getSetRow(otherPage, 'Bench Press', 4), 'reps')).toHaveText('8');
});

test('days and exercises can be renamed, reordered, replaced and deleted', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const split = buildSplit({
    days: [
      buildSplitDay('Push', ['bench-press', 'dip', 'cable-fly']),
      buildSplitDay('Pull', ['pull-up']),
      buildSplitDay('Legs', ['squat']),
    ],
  });
  await saveSplit(user, split);
  const page = await openApp(user, `/split-builder/${split.id}`);

  await chooseMenuAction(page, 'Push', 'Reorder exercises');
  await getButton(page, 'Move Dip up').click();
  await page
    .getByTestId('drag-handle-2')
    .dragTo(page.getByRole('heading', { name: 'Reorder exercises' }), { steps: 10 });
  await closeSheet(page);
  await expectDayItems(page, 'Push', ['Cable Fly, 3 × 8', 'Dip, 3 × 8', 'Bench Press, 3 × 8']);

  await getButton(page, 'Dip, 3 × 8').click();
  await getButton(page, 'Remove').click();
  await expectDayItems(page, 'Push', ['Cable Fly, 3 × 8', 'Bench Press, 3 × 8']);
  await getButton(page, 'Undo').click();
  await getButton(page, 'Cable Fly, 3 × 8').click();
  await getButton(page, 'Replace').click();
  await page.getByLabel('Search exercises').fill('ohp');
  await getExerciseRow(page, 'Overhead Press').click();
  await expectDayItems(page, 'Push', ['Overhead Press, 3 × 8', 'Dip, 3 × 8', 'Bench Press, 3 × 8']);

  await chooseMenuAction(page, 'Pull', 'Delete day');
  await getButton(page.getByRole('alertdialog'), 'Delete day').click();
  await chooseMenuAction(page, 'Legs', 'Rename day');
  await page.getByLabel('Day name').fill('Lower');
  await closeSheet(page);
  await chooseMenuAction(page, 'Lower', 'Reorder days');
  await getButton(page, 'Move Lower up').click();
  await closeSheet(page);
  await getButton(page, 'Done').click();
  await expect(getNextDayButton(page, 'Next in My split: Lower')).toBeVisible();
});

test('a starter split becomes active at once, and deleting the active split restores the other', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveSplit(user, buildSplit({ name: 'Old split' }));
  const page = await openApp(user, '/splits');

  await getButton(page, 'New split').click();
  await page.getByRole('button', { name: 'Push Pull Legs' }).click();
  await getButton(page, 'Start with this split').click();
  await expect(page.getByLabel('Split name')).toHaveValue('Push Pull Legs');
  await getButton(page, 'Back').click();
  await expect(getGroup(page, 'Push Pull Legs')).toContainText('Active');

  await getGroup(page, 'Old split')
    .getByRole('button', { name: /days? · / })
    .click();
  await getButton(page, 'Make this my active split').click();
  await page.getByRole('button', { name: /Next in Old split/ }).click();
  await getButton(page, 'All splits').click();
  await chooseMenuAction(page, 'Old split', 'Delete split');
  await getButton(page.getByRole('alertdialog'), 'Delete split').click();
  await expect(page.getByRole('group')).toHaveText([/^ActivePush Pull Legs/]);
});

test('leaving an untouched builder creates no split', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/splits');
  await getButton(page, 'New split').click();
  await expect(getGroup(page, 'Day 1')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'No splits yet' })).toBeVisible();
});

test('the builder states each limit when it is reached', async ({ server, openApp }) => {
  const user = await server.createUser();
  const fullDay = buildSplitDay(
    'Everything',
    Array<string>(MAX_ITEMS_PER_SPLIT_DAY - 2).fill('squat'),
  );
  const otherDays = Array.from({ length: MAX_DAYS_PER_SPLIT - 1 }, () => buildSplitDay());
  await saveSplit(
    user,
    buildSplit({ name: 'Marathon', days: [fullDay, ...otherDays], activatedAt: 2 }),
  );
  await Promise.all(
    Array.from({ length: MAX_SPLITS_PER_USER - 1 }, () => saveSplit(user, buildSplit())),
  );
  const page = await openApp(user, '/splits');

  await page.getByRole('button', { name: 'Active Marathon' }).click();
  await addDayExercises(page, 'Everything', 'Dip', 'Plank', 'Deadlift');
  await expect(getGroup(page, 'Everything')).toContainText('A day holds up to 50 exercises.');
  await expect(page.getByText('A split holds up to 31 days.')).toBeVisible();
  await page.getByLabel('Split name').fill('a'.repeat(101));
  await expect(page.getByRole('alert')).toHaveText('A name can have up to 100 characters.');
  await expect(page.getByLabel('Split name')).toHaveValue('a'.repeat(101));
  await getButton(page, 'Back').click();
  await getButton(page, 'New split').click();
  await expect(page.getByRole('alert')).toContainText('You can keep up to 50 splits.');
});

test("a crew-mate's card is saved as a split day with a copy of their custom exercise", async ({
  server,
  openApp,
}) => {
  const [author, viewer] = [
    await server.createUser({ displayName: 'Maya' }),
    await server.createUser(),
  ];
  await createCrew(author, [viewer]);
  const exercise = await saveCustomExercise(author, buildCustomExercise({ name: 'Atlas stone' }));
  const workout = await saveWorkout(
    author,
    buildWorkout({
      name: 'Strongman',
      blocks: [buildBlock('deadlift'), buildBlock(exercise.id, [[80, 2]])],
    }),
  );
  await postCard(author, workout.id);
  const split = buildSplit({ name: 'Winter' });
  await saveSplit(viewer, split);
  const page = await openApp(viewer, `/cards/${workout.id}`);

  await getButton(page, 'Card options').click();
  await getButton(page, 'Save as a split day').click();
  await page.getByRole('button', { name: 'Winter' }).click();

  const otherPage = await openApp(viewer, `/split-builder/${split.id}`);
  await expectDayItems(otherPage, 'Strongman', ['Deadlift, 3 × 8', 'Atlas stone, 1 × 2']);
});
