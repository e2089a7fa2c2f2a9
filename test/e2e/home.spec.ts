import type { Page } from '@playwright/test';
import { DAY_MS, getStartOfDay, getWeekStart, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../factories/time';
import { buildSplit, buildSplitDay } from '../factories/training';
import { buildWorkout } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { saveSplit, saveWorkout } from '../support/workouts';
import { createDevice, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { getNextDayButton } from './support/splits';
import { finishWorkout, getButton, getSetRow, tickSet } from './support/workout';

const BOOTSTRAP_URL = '**/v1/bootstrap*';

const pushDay = buildSplitDay('Push', [
  'bench-press',
  'overhead-press',
  'dip',
  'cable-fly',
  'plank',
]);
const pullDay = buildSplitDay('Pull', ['pull-up']);
const legDay = buildSplitDay('Legs', ['bodyweight-squat']);
const split = buildSplit({ name: 'PPL', days: [pushDay, pullDay, legDay] });

/** Excludes the dev panel's handle, which has no text. */
const getTextButtons = (page: Page) => page.getByRole('button').filter({ hasText: /\w/ });

test('acceptance 01: a new account sees an empty Home that offers to create a split', async ({
  server,
  openApp,
}) => {
  const otherUser = await server.createUser({ displayName: 'Maya' });
  await createCrew(otherUser);
  await saveSplit(otherUser, split);
  await saveWorkout(otherUser, buildWorkout());

  const page = await openApp(await server.createUser());

  await expect(getTextButtons(page)).toHaveText([
    'Create a crew',
    'Join a crew',
    /Create your split$/,
    'Start empty workout',
  ]);
  await expect(page.getByRole('img', { name: 'no workout' })).toHaveCount(7);
  await expect(page.getByText(/streak|goal|Dawn Patrol|Maya|Push/i)).toHaveCount(0);
  await getButton(page, 'Create your split').click();
  await expect(page.getByRole('heading', { name: 'Split builder' })).toBeVisible();
});

test('the next day follows the last finished one, can be changed, and wraps', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveSplit(user, split);
  await saveWorkout(
    user,
    buildWorkout({ splitDayId: pushDay.id, startedAt: TEST_START_TIME - 20 * DAY_MS }),
  );
  await saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - 10 * DAY_MS }));
  const page = await openApp(user);

  await getNextDayButton(page, 'Next in PPL: Pull').click();
  await page.getByRole('radio', { name: 'Legs' }).click();
  await getButton(page, 'Start').click();
  await tickSet(page, 'Bodyweight Squat', 1);
  await getButton(page, 'Minimise').click();
  await getButton(page, 'Resume').click();
  await expect(getSetRow(page, 'Bodyweight Squat', 1).getByRole('checkbox')).toBeChecked();
  await finishWorkout(page);
  await getButton(page, 'Close').click();

  await expect(getNextDayButton(page, 'Next in PPL: Push')).toContainText(
    'Bench Press, Overhead Press, Dip and 2 more',
  );
  await expect(page.getByRole('button', { name: 'today: trained' })).toBeVisible();
});

test('the week starts on Monday in the en-US locale', async ({ server, openApp }) => {
  const user = await server.createUser({ timeZone: 'America/Los_Angeles' });
  const mondayStart = getStartOfDay(getWeekStart(TEST_START_TIME, user.timeZone), user.timeZone);
  for (const startedAt of [mondayStart - 10 * MINUTE_MS, mondayStart + 60 * MINUTE_MS]) {
    await saveWorkout(user, buildWorkout({ startedAt, timeZone: user.timeZone }));
  }
  const page = await openApp(user, '/', { locale: 'en-US' });

  await expect(page.getByRole('button', { name: 'trained' })).toHaveAccessibleName(/^Monday/);
  await expect(page.getByRole('img', { name: 'Sunday: no workout' })).toBeVisible();
});

test('Start is in view on a small phone below a busy crew', async ({ server, openApp }) => {
  const user = await server.createUser();
  const members = await Promise.all(
    ['Maya', 'Jo', 'Sam'].map((displayName) => server.createUser({ displayName })),
  );
  await createCrew(user, members);
  await saveSplit(user, split);
  for (const member of members) {
    await saveWorkout(member, buildWorkout({ status: 'active', startedAt: server.clock.now() }));
  }
  const page = await openApp(user, '/', { viewport: { width: 320, height: 568 } });

  await expect(page.getByRole('region', { name: 'Lifting now' })).toBeAttached();
  await expect(getButton(page, 'Start')).toBeInViewport({ ratio: 1 });
});

test('a new device shows loading, an error with retry and offline until its first download', async ({
  browser,
  server,
}) => {
  const user = await server.createUser();
  await saveSplit(user, split);
  const page = await createDevice(browser, server, user);
  const failure = Promise.withResolvers<void>();
  await page.route(BOOTSTRAP_URL, (route) => failure.promise.then(() => route.abort()));
  await page.goto('/');

  await expect(page.getByLabel('Loading')).toBeVisible();
  await expect(getTextButtons(page)).toHaveText(['Start empty workout']);
  failure.resolve();
  await expect(page.getByRole('heading', { name: "Couldn't load your account" })).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expectAccessibleScreen(page, 'home-error');
  await setOffline(page, true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await page.unrouteAll();
  await setOffline(page, false);
  await expect(getNextDayButton(page, 'Next in PPL: Push')).toBeVisible();
  await page.context().close();
});

test('a split made before the first download can be trained, and outlives the download', async ({
  browser,
  server,
}) => {
  const page = await createDevice(browser, server, await server.createUser());
  await page.route(BOOTSTRAP_URL, (route) => route.abort());
  await page.goto('/');

  await getButton(page, 'Create your split').click();
  await page.getByRole('button', { name: 'Push Pull Legs' }).click();
  await getButton(page, 'Start with this split').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Start').click();
  await tickSet(page, 'Bench Press', 1);
  await finishWorkout(page);
  await getButton(page, 'Close').click();
  const nextDayButton = getNextDayButton(page, 'Next in Push Pull Legs: Pull day');
  await expect(nextDayButton).toBeVisible();
  await expect(page.getByText('Recent workouts')).toBeVisible();
  await expectAccessibleScreen(page, 'home-before-download');

  await page.unrouteAll();
  await page.reload();
  await expect(getButton(page, 'Create a crew')).toBeVisible();
  await expect(nextDayButton).toBeVisible();
  await page.context().close();
});
