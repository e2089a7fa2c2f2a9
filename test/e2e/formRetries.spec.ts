import { challengeRoutes } from '@rackmates/core/models/challenges';
import { crewRoutes } from '@rackmates/core/models/crews';
import { createCrew } from '../support/crews';
import { grantAllItemsExcept, saveCountedWorkout } from '../support/weeks';
import { dropNextResponse } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/workout';

const FAILURE_TEXT = "Can't reach Rackmates";

test('after a lost response, Create crew and Create challenge apply corrected input, and Join crew enters the crew', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const page = await openApp(alex, '/create-crew');
  await page.getByLabel('Crew name').fill('Dawn Ptrol');
  await dropNextResponse(page, /\/v1\/crews\/[\da-f-]{36}$/);
  await getButton(page, 'Create crew').click();
  await expect(page.getByText(FAILURE_TEXT)).toBeVisible();
  await page.getByLabel('Crew name').fill('Dawn Patrol');
  await getButton(page, 'Increase weekly goal').click();
  await getButton(page, 'Create crew').click();
  await expect(page.getByRole('heading', { name: 'Dawn Patrol' })).toBeVisible();
  expect(await alex.callRoute(crewRoutes.listCrews)).toMatchObject([
    { name: 'Dawn Patrol', weeklyGoal: 4 },
  ]);

  await page.goto('/challenges');
  await getButton(page, 'Start a challenge').click();
  await dropNextResponse(page, /\/v1\/challenges\/[\da-f-]{36}$/);
  await getButton(page, 'Create challenge').click();
  await expect(page.getByText(FAILURE_TEXT)).toBeVisible();
  await page.getByRole('radio', { name: '2 weeks' }).click();
  await getButton(page, 'Create challenge').click();
  await expect(page.getByRole('heading', { name: 'Leaderboard' })).toBeVisible();
  expect((await alex.callRoute(challengeRoutes.listOpenChallenges)).challenges).toMatchObject([
    { endDate: '2027-01-19' },
  ]);

  const crew = await createCrew(await server.createUser(), [], { name: 'Night Shift' });
  await page.goto(`/join/${crew.code}`);
  await dropNextResponse(page, '**/v1/crews/join');
  await getButton(page, 'Join crew').click();
  await expect(page.getByText(FAILURE_TEXT)).toBeVisible();
  await getButton(page, 'Join crew').click();
  await expect(page).toHaveURL(`/crews/${crew.id}`);
});

test('Open drop reveals its reward after a lost response, and a double tap on Next drop does not open it', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await createCrew(alex, [], { weeklyGoal: 1 });
  await createCrew(alex, [await server.createUser()], { weeklyGoal: 1 });
  await grantAllItemsExcept(server, alex.id, ['color-lagoon']);
  await saveCountedWorkout(alex, '2027-01-04');
  const page = await openApp(alex, '/drops');
  await dropNextResponse(page, '**/v1/drops/*/open');
  await getButton(page, 'Open drop').click();
  await expect(page.getByText(FAILURE_TEXT)).toBeVisible();
  await getButton(page, 'Open drop').click();
  await expect(page.getByRole('heading', { name: 'Lagoon' })).toBeVisible();

  await getButton(page, 'Next drop').dblclick();
  await getButton(page, 'Open drop').click();
  await expect(page.getByRole('heading', { name: 'Badge tier +1' })).toBeVisible();
});

test('every failed submission scrolls an off-screen field error into view', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  for (const name of ['Dawn Patrol', 'Night Shift'])
    await createCrew(alex, [await server.createUser()], { name });
  const page = await openApp(alex, '/create-challenge', { viewport: { width: 320, height: 480 } });
  await page.getByRole('radio', { name: '1v1' }).click();
  const error = page.getByText('Choose who you want to take on.');
  for (let attemptCount = 0; attemptCount < 2; attemptCount += 1) {
    await page.getByRole('radio', { name: 'Most workouts' }).scrollIntoViewIfNeeded();
    await expect(error).not.toBeInViewport();
    await getButton(page, 'Send challenge').click();
    await expect(page.getByRole('radiogroup', { name: 'Opponent' })).toBeInViewport({ ratio: 1 });
    await expect(error).toBeInViewport();
  }
});
