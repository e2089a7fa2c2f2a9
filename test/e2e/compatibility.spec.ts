import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import { HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { CLOCK_OFFSET_KEY } from '../../dev/app/storageKeys';
import { createCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import { getComposer, getMessage, getMessageList, typeAndSend } from './support/chat';
import { openDeepLink } from './support/deepLinks';
import { setOffline, writeDeviceText } from './support/device';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { getButton, startEmptyWorkout, tickSet } from './support/workout';
import { listDoneSets, saveActiveWorkout } from './support/workoutSetup';

test('a chat shows a message of an unknown kind as a placeholder, and keeps a refused text', async ({
  server,
  openApp,
}) => {
  const [user, ana] = [
    await server.createUser(),
    await server.createUser({ displayName: '🇧🇷 Ana' }),
  ];
  const crew = await createCrew(user, [ana], { name: 'Dawn Patrol' });
  for (const body of ['Vote below', 'A poll']) await sendMessage(ana, crew.id, body);
  const page = await openApp(user, '/health/live');
  await page.route('**/v1/bootstrap', async (route) => {
    const json = await (await route.fetch()).json();
    Object.assign(json.chat.threads[0].messages.at(-1), { kind: 'poll', post: { kind: 'poll' } });
    await route.fulfill({ json });
  });
  await page.route('**/v1/challenges/open', (route) =>
    route.fulfill({ json: { challenges: [{ type: 'relay' }] } }),
  );
  await page.goto('/challenges');
  await expect(page.getByText('Update Rackmates to see this challenge')).toBeVisible();
  await expectAccessibleScreen(page, 'challenges-unsupported');
  await openDeepLink(page, '/crews');
  await expect(page.getByText('Ana: Update Rackmates to see this')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await setOffline(page, true);
  await page.reload();
  await page.getByRole('button', { name: 'Dawn Patrol' }).click();
  await expect(getMessage(page, '🇧🇷 Ana: Vote below')).toBeVisible();
  await expect(getMessageList(page).getByText('Update Rackmates to see this')).toBeVisible();
  await typeAndSend(page, 'so retarded');
  await expect(page.getByText("Slurs aren't allowed")).toBeVisible();
  await expect(getComposer(page)).toHaveValue('so retarded');
  await expectAccessibleScreen(page, 'chat-unsupported');
});

test('an app that the server finds too old keeps logging, and its sets wait', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const { id } = await saveActiveWorkout(user);
  const page = await openApp(user, '/workout');
  const json = { code: 'upgrade_required', message: 'x-app-version is too low' };
  await page.route('**/v1/workouts/**', (route) => route.fulfill({ status: 426, json }));
  const refusedRequest = page.waitForRequest('**/v1/workouts/**');
  await tickSet(page, 'Bench Press', 1);
  expect((await refusedRequest).headers()['x-app-version']).toMatch(/^\d+\.\d+\.\d+$/);
  await tickSet(page, 'Bench Press', 2);
  await page.getByRole('button', { name: /^Minimise/ }).click();
  await getButton(page, 'Update Rackmates to sync. You can keep logging.').click();
  await expect(page.getByText('Waiting to sync', { exact: true })).toBeVisible();
  await expectAccessibleScreen(page, 'sync-upgrade-required');

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => listDoneSets(user, id)).toEqual(['60×8', '60×8']);
});

test('a workout on a phone that is 4 hours behind is live', async ({ server, openApp }) => {
  const [lifter, viewer] = [await server.createUser(), await server.createUser()];
  await createCrew(lifter, [viewer]);
  const page = await openApp(lifter, '/health/live');
  await writeDeviceText(page, CLOCK_OFFSET_KEY, String(server.clock.getOffsetMs() - 4 * HOUR_MS));
  await page.goto('/');
  await startEmptyWorkout(page);
  await expect
    .poll(async () => {
      const { liveWorkouts } = await viewer.callRoute(liveWorkoutRoutes.listLiveWorkouts);
      return liveWorkouts.map(({ startedAt }) =>
        Math.trunc((server.clock.now() - startedAt) / MINUTE_MS),
      );
    })
    .toEqual([0]);
});
