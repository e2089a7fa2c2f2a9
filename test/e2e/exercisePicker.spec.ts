import { buildCustomExercise } from '../factories/training';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { saveCustomExercise, saveWorkout } from '../support/workouts';
import { getExerciseRow } from './support/exercisePicker';
import { expect, test } from './support/fixtures';
import { getButton, getSetField, getSetRow, startEmptyWorkout } from './support/workout';

test('the picker lists recent exercises first, and keeps a selection across searches and filters', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveWorkout(user, buildWorkout({ blocks: [buildBlock('hip-thrust')] }));
  const page = await openApp(user);
  await startEmptyWorkout(page);
  await getButton(page, 'Add exercise').click();
  const firstRow = page.getByRole('checkbox').first();
  await expect(firstRow).toHaveAccessibleName(/^Hip Thrust, /);

  await page.getByLabel('Search exercises').fill('smith RDLs');
  await expect(page.getByRole('checkbox')).toHaveText([/^Smith Machine Romanian Deadlift/]);
  await firstRow.click();
  await page.getByLabel('Search exercises').fill('');
  await getButton(page, 'Muscle group: All muscles').click();
  await page.getByRole('radio', { name: 'Calves' }).click();
  await getButton(page, 'Equipment: All equipment').click();
  await page.getByRole('radio', { name: 'Barbell' }).click();
  await expect(page.getByRole('checkbox')).toHaveText([/^Barbell Calf Raise/]);
  await firstRow.click();
  await getButton(page, 'Add 2 exercises').click();

  await expect(getSetRow(page, 'Smith Machine Romanian Deadlift', 1)).toBeVisible();
  await expect(getSetRow(page, 'Barbell Calf Raise', 1)).toBeVisible();
});

test('a search without a result leads to a custom exercise, which cannot repeat a name', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser());
  await startEmptyWorkout(page);
  await getButton(page, 'Add exercise').click();
  await page.getByLabel('Search exercises').fill('Yoke march');
  await getButton(page, 'Create exercise').click();
  await expect(page.getByLabel('Exercise name')).toHaveValue('Yoke march');

  await page.getByLabel('Exercise name').fill('bench press');
  await getButton(page, 'Save exercise').click();
  await expect(page.getByRole('alert')).toHaveText("There's already an exercise with this name.");
  await page.getByLabel('Exercise name').fill('Yoke carry');
  await getButton(page, 'Dismiss').click({ position: { x: 5, y: 5 } });
  await getButton(page, 'Keep editing').click();
  await page.getByRole('radio', { name: 'Time', exact: true }).click();
  await getButton(page, 'Save exercise').click();
  await getButton(page, 'Add 1 exercise').click();

  await expect(getSetField(getSetRow(page, 'Yoke carry', 1), 'time')).toBeVisible();
});

test('a custom exercise with history can be renamed, archived and restored', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const exercise = await saveCustomExercise(user, buildCustomExercise({ name: 'Atlas stne' }));
  await saveWorkout(user, buildWorkout({ blocks: [buildBlock(exercise.id)] }));
  const page = await openApp(user, '/exercises');

  await getButton(page, 'Edit Atlas stne').click();
  await expect(page.getByText("This can't change once you've logged sets.")).toBeVisible();
  await page.getByLabel('Exercise name').fill('Atlas stone');
  await getButton(page, 'Save exercise').click();
  await expect(getExerciseRow(page, 'Atlas stone')).toBeVisible();
  await page.reload();

  await getButton(page, 'Edit Atlas stone').click();
  await getButton(page, 'Archive exercise').click();
  await expect(getExerciseRow(page, 'Atlas stone')).toBeHidden();
  await page.reload();

  await page.getByLabel('Search exercises').fill('atlas');
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await getButton(page, 'Edit Atlas stone').click();
  await getButton(page, 'Restore exercise').click();
  await expect(getExerciseRow(page, 'Atlas stone')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeHidden();
});
