import type { Page } from '@playwright/test';
import { accountRoutes } from '@rackmates/core/models/accounts';
import type { Workout } from '@rackmates/core/models/workouts';
import { applyChanges } from '@rackmates/core/rules/editing/entries';
import { buildRackSharing } from '../factories/racks';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { blockUser } from '../support/accounts';
import { createCrew } from '../support/crews';
import { deleteWorkout, saveWorkout } from '../support/workouts';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { finishWorkout, getButton, getSetRow, tickSet } from './support/workout';
import { saveActiveWorkout, saveYesterdaysWorkout } from './support/workoutSetup';

const getRack = (page: Page) => page.getByRole('region', { name: 'Rack' });
const buildSets = (exerciseId: string, weightKg: number) =>
  buildBlock(exerciseId, Array(4).fill({ weightKg, done: false }));

async function expectRack(page: Page, ...texts: string[]): Promise<void> {
  for (const text of texts) await expect(getRack(page)).toContainText(text);
}

test('two lifters share a rack through a skip and a lost connection, and their cards say so', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser({ displayName: 'Alex' });
  const maya = await server.createUser({ displayName: 'Maya', unit: 'lb' });
  await createCrew(alex, [maya], { name: 'Dawn Patrol' });
  await saveYesterdaysWorkout(maya, [buildBlock('squat', [[70, 8]])]);
  const sets = [100, 110, 110, 110, 110].map((weightKg) => ({ weightKg, done: false }));
  await saveActiveWorkout(alex, [buildBlock('squat', sets)]);
  const [alexPage, mayaPage] = [await openApp(alex, '/workout'), await openApp(maya)];
  await tickSet(alexPage, 'Squat', 1);
  await expect(getButton(alexPage, 'Share a rack')).toBeHidden();
  await getButton(mayaPage, 'Join Alex').click();
  await getButton(alexPage, 'Share a rack').click();
  await getButton(alexPage, 'Start sharing').click();
  await expectRack(alexPage, 'Only you for now', 'On the bar: 100 kg', 'Each side: put on 5');
  await tickSet(alexPage, 'Squat', 2);
  const getRowBounds = () => getSetRow(alexPage, 'Squat', 4).boundingBox();
  const expectedBounds = await getRowBounds();
  await getButton(mayaPage, 'Work in').click();

  const change = ['On the bar: 110 kg', 'Each side: take off 5 and 15'];
  await expectRack(alexPage, 'Maya is up', 'Squat 70×8 · set 1 of 5', ...change);
  await expectRack(mayaPage, "You're up", 'Squat 154.3×8', 'For you: 70 kg', ...change);
  await expectAccessibleScreen(alexPage, 'rack');
  await tickSet(mayaPage, 'Squat', 1);
  await expectRack(alexPage, "You're up", 'Squat 110×8 · set 3 of 5', 'Each side: put on 20');

  await setOffline(mayaPage, true);
  await expectRack(mayaPage, 'Alex is up', 'Offline');
  await tickSet(alexPage, 'Squat', 3);
  await getButton(alexPage, "Skip Maya's turn").click();
  await expectRack(alexPage, "You're up", 'Leave the plates as they are');
  await setOffline(mayaPage, false);
  await expectRack(mayaPage, 'Alex is up', 'set 4 of 5', 'Leave the plates as they are');
  await tickSet(alexPage, 'Squat', 4);
  await expectRack(alexPage, 'Each side: take off 20');
  await setOffline(mayaPage, true);
  await tickSet(mayaPage, 'Squat', 2);
  await expectRack(mayaPage, 'Alex is up', 'On the bar: 70 kg');
  await setOffline(mayaPage, false);
  await expectRack(alexPage, "You're up", 'On the bar: 70 kg');
  expect(await getRowBounds()).toEqual(expectedBounds);

  await tickSet(alexPage, 'Squat', 5);
  await finishWorkout(alexPage);
  await expect(alexPage.getByTestId('card-canvas')).toContainText('Alex with Maya');
  await getButton(alexPage, 'Post').click();
  await expectRack(mayaPage, 'Only you for now');
  await mayaPage.reload();
  await expectRack(mayaPage, 'On the bar: 110 kg', 'Each side: take off 20');
  await mayaPage.goto('/crews');
  await mayaPage.getByRole('button', { name: 'Dawn Patrol' }).click();
  await expect(mayaPage.getByTestId('card-post')).toContainText('Trained with Maya');
  await expectAccessibleScreen(mayaPage, 'rack-card-post');
});

test('a fifth lifter waits for a space, changes the plates, and sees no partner during a block', async ({
  server,
  openApp,
}) => {
  const [viewer, ...lifters] = await Promise.all(
    ['Alex', 'Maximiliana Featherstone', 'Jo', 'Ben', 'Sam'].map((displayName) =>
      server.createUser({ displayName }),
    ),
  );
  await createCrew(viewer, lifters);
  const workouts: Workout[] = [];
  for (const [index, lifter] of lifters.entries()) {
    const workout = buildWorkout({
      status: 'active',
      startedAt: TEST_START_TIME + index,
      joinedWorkoutId: workouts[0]?.id ?? null,
      blocks: [buildSets('romanian-deadlift', 187.5 - 20 * index)],
      rack: buildRackSharing({ joinedAt: TEST_START_TIME + index }),
    });
    workouts.push(await saveWorkout(lifter, workout));
  }
  const page = await openApp(viewer);
  await getButton(page, 'Join Sam').click();
  await getButton(page, 'Share a rack').click();
  await getButton(page, 'Wait for a space').click();
  await expectRack(page, 'This rack is full');
  await tickSet(page, 'Romanian Deadlift', 1);

  await deleteWorkout(lifters[3], workouts[3].id);
  await expectRack(page, "You're after Ben", 'On the bar: 20 kg', ': 187.5 kg');
  await getButton(page, 'Rack options').click();
  await page.getByRole('radio', { name: 'Standard lb' }).click();
  await expect(page.getByRole('radio', { name: '45 lb' })).toBeChecked();
  await expectAccessibleScreen(page, 'rack-options');
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await expectRack(page, 'Nearest lower: 410 lb');
  await expectAccessibleScreen(page, 'rack-long-names');
  await blockUser(lifters[0], viewer.id);
  await expectRack(page, 'Jo is up');
  await lifters[0].callRoute(accountRoutes.unblockUser, { params: { userId: viewer.id } });
  await saveWorkout(lifters[0], applyChanges(workouts[0], { name: 'Legs' }, server.clock.now()));
  await expectRack(page, 'Maximiliana Featherstone is up');

  await getButton(page, 'Rack options').click();
  await getButton(page, 'Stop sharing').click();
  await expect(getButton(page, 'Share a rack')).toBeVisible();
  await expect(getRack(page)).toBeHidden();
});

test('cheers from Home and the chat appear in the workout without moving a row', async ({
  server,
  openApp,
}) => {
  const [maya, jo, ben] = await Promise.all(
    ['Maya', 'Jo', 'Ben'].map((displayName) => server.createUser({ displayName })),
  );
  await createCrew(maya, [jo, ben], { name: 'Dawn Patrol' });
  await saveActiveWorkout(maya, [buildSets('squat', 70)]);
  const [mayaPage, joPage] = [await openApp(maya, '/workout'), await openApp(jo)];
  const getRowBounds = () => getSetRow(mayaPage, 'Squat', 4).boundingBox();
  await expect(getButton(joPage, 'Cheer Maya')).toBeVisible();
  await expectAccessibleScreen(joPage, 'cheer-button');
  const expectedBounds = await getRowBounds();
  await getButton(joPage, 'Cheer Maya').click();
  await expect(mayaPage.getByText('Jo is cheering you on')).toBeVisible();
  expect(await getRowBounds()).toEqual(expectedBounds);
  await expectAccessibleScreen(mayaPage, 'cheer');
  await joPage.reload();
  await expect(getButton(joPage, 'You cheered Maya')).toBeVisible();

  await setOffline(mayaPage, true);
  const benPage = await openApp(ben, '/crews');
  await benPage.getByRole('button', { name: 'Dawn Patrol' }).click();
  await getButton(benPage, 'Cheer Maya').click();
  await expect(getButton(benPage, 'You cheered Maya')).toBeVisible();
  await setOffline(mayaPage, false);
  await expect(mayaPage.getByText(/Ben (is|are) cheering you on/)).toBeVisible();
});
