import { buildSplit, buildSplitDay } from '../factories/training';
import { buildWorkout } from '../factories/workouts';
import { saveSplit, saveWorkout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { addExercises, finishWorkout, getButton, getSetRow, logSet } from './support/workout';

test('the preloaded picker and card stay hidden, and open with what was logged since', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const day = buildSplitDay('Push', ['bench-press']);
  await saveSplit(user, buildSplit({ days: [day] }));
  await saveWorkout(user, buildWorkout({ splitDayId: day.id }));
  const page = await openApp(user);
  const searchField = page.getByLabel('Search exercises');
  const card = page.getByTestId('card-canvas');

  await getButton(page, 'Start').click();
  await expect(searchField).toBeAttached();
  await expect(searchField).toBeHidden();
  await logSet(page, 'Bench Press', 1, [50, 5]);
  await addExercises(page, 'Squat');
  await expect(getSetRow(page, 'Squat', 1)).toBeVisible();

  await getButton(page, 'Finish').click();
  await expect(card).toContainText('250');
  await expect(card).toBeHidden();
  await getButton(page, 'Keep lifting').click();
  await logSet(page, 'Bench Press', 2, [100, 5]);
  await logSet(page, 'Squat', 1, [40, 5]);
  await finishWorkout(page);

  await expect(card).toBeVisible();
  await expect(card).toContainText('950');
  await expect(page.getByRole('region', { name: 'Achievements' })).toContainText('Bench Press');
  await expect(getButton(page, 'Update split')).toBeVisible();
  await expect(searchField).not.toBeAttached();
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Start')).toBeVisible();
});
