import { expect, test } from './support/fixtures';
import { addExercises, getSetRow, startEmptyWorkout } from './support/workout';

test('a double tap adds one set and ticks a set once, and a later tap acts again', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser());
  await startEmptyWorkout(page);
  await addExercises(page, 'Pull-up');
  await page.getByRole('button', { name: 'Add set' }).dblclick();
  await expect(page.getByRole('checkbox')).toHaveCount(4);

  const row = getSetRow(page, 'Pull-up', 1);
  await row.getByRole('button', { name: 'Increase reps' }).click();
  await row.getByRole('checkbox').dblclick();
  await expect(row.getByRole('checkbox')).toBeChecked();
  await row.getByRole('checkbox').click();
  await expect(row.getByRole('checkbox')).not.toBeChecked();
});
