import { trainingRoutes } from '@rackmates/core/models/training';
import { createCrew } from '../support/crews';
import { getWorkout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import {
  addExercises,
  getButton,
  getSetField,
  getSetRow,
  logSet,
  tickSet,
} from './support/workout';
import { listDoneSets, saveActiveWorkout, saveYesterdaysWorkout } from './support/workoutSetup';

test("editing yesterday's workout during today's leaves today's sets unchanged", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const yesterday = await saveYesterdaysWorkout(user);
  const today = await saveActiveWorkout(user);
  const page = await openApp(user, `/cards/${yesterday.id}`);
  const workoutBar = page.getByRole('button', { name: 'Open workout in progress' });
  await workoutBar.click();
  await tickSet(page, 'Bench Press', 1);
  await getButton(page, 'Minimise').click();
  await expect.poll(() => listDoneSets(user, today.id)).toEqual(['60×8']);
  const expectedWorkout = await getWorkout(user, today.id);

  await getButton(page, 'Card options').click();
  await getButton(page, 'Edit workout').click();
  await logSet(page, 'Bench Press', 1, [37.5, 5]);
  await getButton(page, 'Save').click();
  await expect.poll(() => listDoneSets(user, yesterday.id)).toEqual(['37.5×5', '60×8', '60×8']);
  expect(await getWorkout(user, today.id)).toEqual(expectedWorkout);

  await workoutBar.click();
  const row = getSetRow(page, 'Bench Press', 1);
  await expect(row.getByText('37.5×5')).toBeVisible();
  await expect(getSetField(row, 'weight')).toHaveText('60');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});

test('a past workout is added with its local start and duration, across a restart', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ timeZone: 'Europe/Berlin' });
  const page = await openApp(user, '/past-workout');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Log at least one set');
  await addExercises(page, 'Squat');
  await logSet(page, 'Squat', 1, [100, 5]);
  await getButton(page, 'Add set to Squat').click();

  await getButton(page, 'Duration 1 h').click();
  await page.getByLabel('Start hour').fill('18');
  await page.getByLabel('Start minute').fill('30');
  await page.getByLabel('Duration in minutes').fill('50');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("can't end in the future");

  await page.reload();
  await getButton(page, 'Date Today').click();
  await page.getByRole('button', { name: /\b4 January/ }).click();
  await getButton(page, 'Save').click();
  const set = { weightKg: 100, reps: 5, done: true };
  await expect
    .poll(async () => (await user.callRoute(trainingRoutes.getHistorySnapshot)).workouts)
    .toMatchObject([
      {
        status: 'finished',
        startedAt: Date.parse('2027-01-04T17:30Z'),
        endedAt: Date.parse('2027-01-04T18:20Z'),
        blocks: [{ exerciseId: 'squat', sets: [set, set] }],
      },
    ]);
});

test('closing asks before it discards changes, and the workout can be deleted', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const { id } = await saveYesterdaysWorkout(user);
  const page = await openApp(user, `/past-workout/${id}`);
  const row = getSetRow(page, 'Bench Press', 1);
  await getButton(row, 'Increase reps').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard changes').click();
  await expect(page).toHaveURL('/');

  await page.goto(`/past-workout/${id}`);
  await expect(getSetField(row, 'reps')).toHaveText('8');
  await getButton(page, 'Delete workout').click();
  await getButton(page.getByRole('alertdialog'), 'Delete workout').click();
  await expect
    .poll(() => getWorkout(user, id).catch((error: unknown) => error))
    .toMatchObject({ code: 'not_found' });
});

test('a workout added on a calendar day leaves out its untouched row, and its post shows the date', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const crew = await createCrew(user);
  const page = await openApp(user, '/profile');
  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByRole('button', { name: /\b4 January/ }).click();
  await expectAccessibleScreen(page, 'history-day');
  await getButton(page, 'Add past workout').click();
  await addExercises(page, 'Squat', 'Deadlift');
  await getButton(getSetRow(page, 'Squat', 1), 'Increase weight').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 set is not ticked');
  await getButton(page, 'Save workout').click();
  await expect(page.getByText('Workout saved')).toBeVisible();

  await page.goto(`/crews/${crew.id}`);
  const post = page.getByRole('button', { name: /Mon 4 Jan.*Squat 2.5×8/ });
  await expect(post).toBeVisible();
  await expect(post).not.toContainText('Deadlift');
});
