import { buildBlock } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen, expectAccessibleSheet } from './support/screenChecks';
import { getButton, getSetField, getSetRow, startEmptyWorkout, tickSet } from './support/workout';
import { listDoneSets, saveActiveWorkout, saveYesterdaysWorkout } from './support/workoutSetup';

const buildVariedBlocks = () => [
  buildBlock('bench-press', [{ type: 'warmup', weightKg: 40, reps: 10 }, [102.5, 12], [82.5, 8]]),
  buildBlock('plank', [{ weightKg: 0, reps: 0, durationSec: 75 }]),
];

test('the live strip, Active Workout and its sheets are finished screens', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const partner = await server.createUser({ displayName: 'Maximiliana Featherstone' });
  await createCrew(user, [partner]);
  await saveYesterdaysWorkout(user, buildVariedBlocks());
  await saveActiveWorkout(partner, buildVariedBlocks());
  const page = await openApp(user);
  const joinButton = getButton(page, `Join ${partner.displayName}`);
  await expect(joinButton).toBeVisible();
  await expectAccessibleScreen(page, 'live-strip');

  await joinButton.click();
  const row = getSetRow(page, 'Bench Press', 1);
  await getButton(row, 'Increase weight').click();
  await tickSet(page, 'Bench Press', 1);
  await expect(page.getByRole('timer')).toBeVisible();
  await expectAccessibleScreen(page, 'workout');

  await getSetField(row, 'weight').click();
  await expect(getButton(page, 'Next')).toBeInViewport();
  await expectAccessibleScreen(page, 'keypad-weight');
  await getButton(page, 'Next').click();
  await expectAccessibleScreen(page, 'keypad-reps');
  await getButton(page, 'Close keypad').click();

  const blockMenu = 'Options for Bench Press';
  await expectAccessibleSheet(page, 'set-menu', 'Options for set 1');
  await expectAccessibleSheet(page, 'block-menu', blockMenu);
  await expectAccessibleSheet(page, 'exercise-settings', blockMenu, 'Rest time and weight step');
  await expectAccessibleSheet(page, 'block-note', blockMenu, 'Add note');
  await expectAccessibleSheet(page, 'workout-details', 'Name and note');
  await getButton(page, 'Finish').click();
  await expectAccessibleScreen(page, 'finish-dialog');
});

test('past and empty workouts in lb are finished screens', async ({ server, openApp }) => {
  const user = await server.createUser({ unit: 'lb' });
  const { id } = await saveYesterdaysWorkout(user, buildVariedBlocks());
  const page = await openApp(user, `/past-workout/${id}`);
  await expect(getSetField(getSetRow(page, 'Bench Press', 1), 'weight')).toHaveText('226');
  await expectAccessibleScreen(page, 'past-workout');
  await expectAccessibleSheet(page, 'past-workout-time', 'Duration');

  await page.goto(`/past-workout/${user.id}`);
  await expect(page.getByText("This isn't available any more.")).toBeVisible();
  await expectAccessibleScreen(page, 'past-workout-error');
  await getButton(page, 'Close').click();
  await startEmptyWorkout(page);
  await expect(page.getByText('What are you lifting?')).toBeVisible();
  await expectAccessibleScreen(page, 'workout-empty');
});

test('a set that is refused with an unknown code moves no row, and syncs after Retry', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const { id } = await saveActiveWorkout(user);
  const page = await openApp(user, '/workout');
  await tickSet(page, 'Bench Press', 1);
  await expect.poll(() => listDoneSets(user, id)).toEqual(['60×8']);
  const row = getSetRow(page, 'Bench Press', 3);
  const expectedBox = await row.boundingBox();

  const json = { code: 'gym_closed', message: 'A refusal that only a newer app knows' };
  await page.route('**/v1/workouts/**', (route) => route.fulfill({ status: 422, json }));
  await tickSet(page, 'Bench Press', 2);
  const notice = getButton(page, "1 change couldn't sync");
  await expect(notice).toBeVisible();
  expect(await row.boundingBox()).toEqual(expectedBox);
  await expectAccessibleScreen(page, 'workout-refused');
  await notice.click();
  await expectAccessibleScreen(page, 'sync-refused');

  await page.unrouteAll();
  await setOffline(page, true);
  await getButton(page, 'Retry Workout: Push day').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expectAccessibleScreen(page, 'sync-offline');
  await setOffline(page, false);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await expectAccessibleScreen(page, 'sync-empty');
  expect(await listDoneSets(user, id)).toEqual(['60×8', '60×8']);
});
