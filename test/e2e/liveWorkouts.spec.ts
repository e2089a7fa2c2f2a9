import { accountRoutes } from '@rackmates/core/models/accounts';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { buildCustomExercise } from '../factories/training';
import { buildBlock } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { listCrewPosts } from '../support/messages';
import { saveCustomExercise } from '../support/workouts';
import { failRequests, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectScreenWithText } from './support/screenChecks';
import {
  addExercises,
  finishWorkout,
  getButton,
  getSetField,
  getSetRow,
  logSet,
  startEmptyWorkout,
  tickSet,
} from './support/workout';
import { saveActiveWorkout, saveYesterdaysWorkout } from './support/workoutSetup';

test("acceptance 07: Join gives B a workout with A's exercises", async ({ server, openApp }) => {
  const maya = await server.createUser({ displayName: 'Maya', unit: 'lb' });
  const sam = await server.createUser({ displayName: 'Sam' });
  await createCrew(maya, [sam], { name: 'Dawn Patrol' });
  await saveYesterdaysWorkout(sam, [buildBlock('squat', [[80, 5]])]);
  const [mayaPage, samPage] = [await openApp(maya), await openApp(sam, '/crews')];
  await samPage.getByRole('button', { name: 'Dawn Patrol' }).click();
  await startEmptyWorkout(mayaPage);
  await addExercises(mayaPage, 'Squat', 'Deadlift');
  await getButton(mayaPage, 'Add set to Squat').click();
  await logSet(mayaPage, 'Squat', 1, [25, 8]);

  const strip = samPage.getByRole('region', { name: 'Lifting now' });
  await expect(strip).toContainText('Maya is lifting');
  await expect(strip).toContainText('Squat · set 2 of 4');
  await getButton(strip, 'Join Maya').click();
  await expect(samPage.getByRole('checkbox', { name: 'Squat', checked: false })).toHaveCount(4);
  await expect(samPage.getByRole('checkbox', { name: 'Deadlift', checked: false })).toHaveCount(3);
  await expect(getSetField(getSetRow(samPage, 'Squat', 1), 'weight')).toHaveText('80');

  await expect(samPage.getByRole('group', { name: "Maya's latest Squat set" })).toContainText(
    '11.3×8',
  );
  await tickSet(samPage, 'Squat', 1);
  await expect(mayaPage.getByRole('group', { name: "Sam's latest Squat set" })).toContainText(
    '176.4×5',
  );

  await getButton(samPage, 'Minimise').click();
  await expect(getButton(strip, 'Joined')).toBeVisible();
  await finishWorkout(mayaPage);
  await expect(strip).toBeHidden();
});

test('a touch on Join whose request fails starts nothing, and the next touch joins', async ({
  server,
  openApp,
}) => {
  const maya = await server.createUser({ displayName: 'Maya' });
  const sam = await server.createUser();
  await createCrew(maya, [sam]);
  await saveActiveWorkout(maya);
  const page = await openApp(sam);
  const joinButton = getButton(page, 'Join Maya');
  await expect(joinButton).toBeVisible();
  await failRequests(page, /\/template$/);
  await joinButton.tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page).toHaveURL('/');

  await page.unrouteAll();
  await joinButton.tap();
  await expect(getSetRow(page, 'Bench Press', 1)).toBeVisible();
});

test('the strip is hidden offline, for a blocked user and after 15 minutes of inactivity', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const [lifter, viewer] = [await server.createUser(), await server.createUser()];
  await createCrew(lifter, [viewer]);
  await saveActiveWorkout(lifter);
  const page = await openApp(viewer);
  const strip = page.getByRole('region', { name: 'Lifting now' });
  await expect(strip).toContainText('Bench Press · set 1 of 3');
  await setOffline(page, true);
  await expect(strip).toBeHidden();
  await setOffline(page, false);
  await expect(strip).toBeVisible();
  const params = { userId: lifter.id };
  await viewer.callRoute(accountRoutes.blockUser, { params });
  await expect(strip).toBeHidden();
  await viewer.callRoute(accountRoutes.unblockUser, { params });
  await expect(strip).toBeVisible();

  // The device reads its account only after a second block has been removed.
  const accountRead = Promise.withResolvers<void>();
  await page.route('**/v1/account', (route) => accountRead.promise.then(() => route.fallback()));
  await viewer.callRoute(accountRoutes.blockUser, { params });
  await expect(strip).toBeHidden();
  await viewer.callRoute(accountRoutes.unblockUser, { params });
  accountRead.resolve();
  await expect(strip).toBeVisible();
  await advanceTime(15 * MINUTE_MS);
  await expect(strip).toBeHidden();
});

test('Join asks to end the active workout, and copies a custom exercise', async ({
  server,
  openApp,
}) => {
  const [lifter, viewer] = [
    await server.createUser({ displayName: 'Maya' }),
    await server.createUser(),
  ];
  const crew = await createCrew(lifter, [viewer]);
  const exercise = await saveCustomExercise(lifter, buildCustomExercise({ name: 'Keg toss' }));
  await saveActiveWorkout(lifter, [buildBlock(exercise.id, [[20, 6]])]);
  await saveActiveWorkout(viewer, [buildBlock()]);
  const page = await openApp(viewer);
  await getButton(page, 'Join Maya').click();
  await getButton(page, 'Finish it').click();

  await expect(page.getByRole('group', { name: "Maya's latest Keg toss set" })).toContainText(
    '20×6',
  );
  await expect(getSetField(getSetRow(page, 'Keg toss', 1), 'weight')).toHaveText('0');
  await expect.poll(() => listCrewPosts(viewer, crew.id, 'card')).toHaveLength(1);
  const lifterPage = await openApp(lifter, '/workout');
  await expect(lifterPage.getByRole('group', { name: "Alex's latest Keg toss set" })).toContainText(
    'No sets yet',
  );
});

test('a joiner receives each exercise once as it is added, and the starter sees no Joined', async ({
  server,
  openApp,
}) => {
  const maya = await server.createUser({ displayName: 'Maya' });
  const sam = await server.createUser({ displayName: 'Sam' });
  await createCrew(maya, [sam]);
  await saveYesterdaysWorkout(sam, [buildBlock('squat', [[80, 5]])]);
  const [mayaPage, samPage] = [await openApp(maya), await openApp(sam)];
  const getSets = (name: string) => samPage.getByRole('checkbox', { name });
  await startEmptyWorkout(mayaPage);
  await getButton(samPage, 'Join Maya').click();
  await expect(samPage.getByText("They'll appear here as they're added.")).toBeVisible();
  await addExercises(mayaPage, 'Squat');
  await expect(getSetField(getSetRow(samPage, 'Squat', 1), 'weight')).toHaveText('80');

  await getButton(samPage, 'Options for Squat').click();
  await getButton(samPage, 'Delete exercise').click();
  await addExercises(samPage, 'Bench Press');
  await setOffline(samPage, true);
  await addExercises(mayaPage, 'Bench Press', 'Deadlift');
  await samPage.reload();
  await setOffline(samPage, false);
  await expect(getSets('Deadlift')).toHaveCount(3);
  await expect(getSets('Bench Press')).toHaveCount(3);
  await expect(getSets('Squat')).toHaveCount(0);

  await getButton(mayaPage, 'Minimise').click();
  const strip = mayaPage.getByRole('region', { name: 'Lifting now' });
  await expect(strip.getByRole('button').last()).toHaveText('With you');
  await expectScreenWithText(mayaPage, 'live-strip-starter', 'With you');
});
