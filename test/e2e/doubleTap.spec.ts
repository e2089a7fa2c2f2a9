import { createCrew } from '../support/crews';
import { expect, test } from './support/fixtures';
import {
  addExercises,
  getButton,
  getKeypad,
  getSetField,
  getSetRow,
  startEmptyWorkout,
} from './support/workout';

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

  // Done closes the keypad, and the rest timer with its Skip button replaces it.
  await getSetField(row, 'reps').click();
  await getButton(getKeypad(page), '8').click();
  await getButton(getKeypad(page), 'Done').dblclick();
  await expect(page.getByRole('timer')).toBeVisible();
  await getButton(page, 'Finish').dblclick();
  await expect(page.getByRole('alertdialog')).toContainText(
    'Its sets still count for records and lift gains.',
  );
});

test('quick taps on one key, on adjacent keys and on successive sets all act', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser());
  await startEmptyWorkout(page);
  await addExercises(page, 'Pull-up');
  const rows = [1, 2, 3].map((setNumber) => getSetRow(page, 'Pull-up', setNumber));
  for (const row of rows) await getButton(row, 'Increase reps').dblclick();
  const weightField = getSetField(rows[0]!, 'weight');
  await weightField.click();
  const key = getButton(getKeypad(page), '1');
  await key.hover();
  const keyBox = (await key.boundingBox())!;
  const nextKeyBox = (await getButton(getKeypad(page), '2').boundingBox())!;
  const y = keyBox.y + keyBox.height / 2;
  await page.mouse.dblclick(keyBox.x + keyBox.width - 2, y);
  await page.mouse.click(nextKeyBox.x + 2, y);
  await expect(weightField).toContainText('112');

  const checkboxBoxes = await Promise.all(
    rows.map((row) => row.getByRole('checkbox').boundingBox()),
  );
  for (const box of checkboxBoxes)
    await page.mouse.click(box!.x + box!.width / 2, box!.y + box!.height / 2);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('the second tap on a dialog or a sheet reaches nothing that the first revealed', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const crew = await createCrew(alex, [await server.createUser({ displayName: 'Maya' })]);
  const page = await openApp(alex, `/crews/${crew.id}/settings`);
  await getButton(page, 'Regenerate code').dblclick();
  await getButton(page, 'Get new code').dblclick();
  await expect(page.getByTestId('invite-code')).not.toHaveText(crew.code);

  // Without the guard the second tap lands on the backdrop and closes the sheet.
  await page.getByRole('button', { name: 'Weekly goal' }).dblclick();
  await getButton(page, 'Increase weekly goal').dblclick();
  await getButton(page, 'Save goal').dblclick();
  await expect(page.getByText('New goal: 5 workouts')).toBeVisible();

  await getButton(page, 'Options for Maya').dblclick();
  await getButton(page, 'Remove from crew').dblclick();
  await getButton(page, 'Remove').dblclick();
  await expect(page.getByRole('heading', { name: 'Members · 1 of 30' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Mute' })).not.toBeChecked();
});
