import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { buildStrongCsv } from '../factories/history';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { postCard } from '../support/cards';
import { importHistory } from '../support/history';
import type { TestUser } from '../support/testUser';
import { saveWorkout } from '../support/workouts';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

/** Returns a workout from before the recent ones, which only the history download delivers. */
async function seedHistory(user: TestUser, workoutCount: number) {
  const blocks = [buildBlock('bench-press', [[150, 6]])];
  const startedAt = TEST_START_TIME - 400 * DAY_MS;
  const oldWorkout = await saveWorkout(user, buildWorkout({ name: 'Meet day', startedAt, blocks }));
  await postCard(user, oldWorkout.id, { caption: 'Best day ever' });
  await importHistory(user, buildStrongCsv({ workoutCount: workoutCount - 1, exerciseCount: 1 }));
  return oldWorkout;
}

/** Opens History on a new phone, and returns a function that lets the download's second page arrive. */
async function openPartialHistory(page: Page): Promise<() => void> {
  const secondPage = Promise.withResolvers<void>();
  await page.route(/workout-changes.*cursor/, (route) =>
    secondPage.promise.then(() => route.fallback()),
  );
  await page.goto('/profile');
  await page.getByRole('radio', { name: 'History' }).click();
  return secondPage.resolve;
}

async function expectWholeGraph(page: Page): Promise<void> {
  await page.goto('/exercises/bench-press');
  await expect(page.getByRole('img', { name: /^Graph.* from 180 kg/ })).toBeVisible();
}

test('a new phone shows the progress of its download, and then has the whole history offline', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const oldWorkout = await seedHistory(alex, 125);
  const page = await openApp(alex, '/health/live');
  const resumeDownload = await openPartialHistory(page);
  await expectScreenWithText(page, 'history-download', 'Downloading your history · 80%');
  const cardsResponse = page.waitForResponse(/card-changes/);
  resumeDownload();
  await (await cardsResponse).finished();
  await expect(page.getByRole('progressbar', { name: 'History download' })).toBeHidden();
  await expectWholeGraph(page);

  await setOffline(page, true);
  await expectWholeGraph(page);
  await page.getByRole('button', { name: /150×6/ }).first().click();
  await expect(page.getByText('Best day ever')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(oldWorkout.id));

  await page.goto('/export');
  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Meet day');

  await page.goto(`/cards/${oldWorkout.id}`);
  await getButton(page, 'Card options').click();
  await getButton(page, 'Delete workout').click();
  await expect(page.getByText('Delete this workout?')).toBeVisible();
  await getButton(page, 'Delete workout').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('124 workouts')).toBeVisible();
});

test('a new phone reports no empty result before its download has ended', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await seedHistory(alex, 125);
  const page = await openApp(alex, '/health/live');
  const resumeDownload = await openPartialHistory(page);
  await expect(page.getByText('Downloading your history · 80%')).toBeVisible();
  await getButton(page, 'Search history').click();
  await page.getByRole('textbox', { name: 'Search history' }).fill('Meet day');
  await expectScreenWithText(page, 'history-search-downloading', 'Nothing here so far');
  resumeDownload();
  await expect(page.getByRole('button', { name: /Meet day/ })).toBeVisible();
  await page.getByRole('textbox', { name: 'Search history' }).fill('Strongman');
  await expect(page.getByText('No workout matches')).toBeVisible();
});

test('a second tab, which cannot open the database files, has the whole history too', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await seedHistory(alex, 25);
  const page = await openApp(alex);
  await expectWholeGraph(page);
  const secondTab = await page.context().newPage();
  await expectWholeGraph(secondTab);
  await expect(secondTab.getByRole('img', { name: /^Graph/ }).locator('circle')).toHaveCount(9);
});
