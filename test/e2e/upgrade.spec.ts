import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import { getMeasurementValues } from '../support/body';
import { getCard } from '../support/cards';
import { listCrewPosts, listMessages } from '../support/messages';
import type { TestUser } from '../support/testUser';
import { restoreDeviceFixture } from '../upgrade/deviceFixture';
import { FIRST_VERSION, listFixtureVersions } from '../upgrade/fixturePaths';
import { restoreServerFixture } from '../upgrade/serverFixture';
import { getComposer, getMessageList } from './support/chat';
import { openDeepLink } from './support/deepLinks';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectDayItems } from './support/splits';
import { getButton, getSetField, getSetRow, tickSet } from './support/workout';
import { listDoneSets } from './support/workoutSetup';

async function resumeWorkout(page: Page): Promise<void> {
  await openDeepLink(page, '/workout');
  const row = getSetRow(page, 'Bench Press', 1);
  await expect(getSetField(row, 'weight')).toHaveText('62.5');
  await expect(row.getByRole('checkbox')).toBeChecked();
  await expect(row).toContainText(/60\s*×8/);
  await expect(page.getByRole('timer')).toContainText(/5\d:\d\d/);
  await tickSet(page, 'Bench Press', 2);
}

async function expectProfile(page: Page, tierName: string): Promise<void> {
  await openDeepLink(page, '/profile');
  await expect(page.getByRole('heading', { name: 'Pending name' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: new RegExp(`^Bench Press ${tierName} 76 kg`) }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Compare with .*Deadlift/ })).toBeVisible();
}

async function expectSettings(page: Page): Promise<void> {
  await openDeepLink(page, '/settings');
  for (const name of ['Goal reminder', 'Apple Health', 'Apple Watch'])
    await expect(page.getByRole('switch', { name })).toBeChecked();
}

async function expectChat(page: Page): Promise<void> {
  await openDeepLink(page, '/crews');
  await page.getByRole('button', { name: 'Dawn Patrol' }).first().click();
  await expect(getMessageList(page).getByText('Queued message')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Draft message');
}

async function expectDrafts(page: Page): Promise<void> {
  await openDeepLink(page, '/import-plan');
  await expectDayItems(page, 'Monday', ['Bench Press, 4 × 6']);
  await openDeepLink(page, '/past-workout');
  await expect(getSetField(getSetRow(page, 'Barbell Row', 1), 'weight')).toHaveText('70');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Offline, the export needs a complete replica. */
async function expectWholeHistory(page: Page): Promise<void> {
  await openDeepLink(page, '/export');
  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^2026-12-07.*Bench Press/m);
  expect(csv).toMatch(/^2027-01-12.*Squat/m);
}

/** Covers the kinds of queued entities that version 2.0.0 added. */
async function expectNewerEntitiesSynced(user: TestUser): Promise<void> {
  const { crews, personalEntities, plannedWorkouts } = await user.callRoute(
    bootstrapRoutes.getBootstrap,
  );
  const { gym, goal, progressPhoto } = personalEntities;
  expect(gym.entities).toContainEqual(expect.objectContaining({ name: 'Garage' }));
  expect(goal.entities).toContainEqual(expect.objectContaining({ targetValue: 300 }));
  expect(progressPhoto.entities).toHaveLength(2);
  expect(Object.values(await getMeasurementValues(user))).toContain(84);
  expect(plannedWorkouts?.flatMap(({ answers }) => answers)).toContainEqual(
    expect.objectContaining({ userId: user.id, isIn: false }),
  );
  const messages = await listMessages(user, crews[0]!.id);
  expect(messages.filter(({ body }) => body).slice(-3)).toMatchObject([
    { body: 'Edited message' },
    { body: 'Queued message' },
    { body: 'Queued photo', mediaIds: [expect.any(String)] },
  ]);
}

for (const version of listFixtureVersions()) {
  // A value is read when its store is first used, so one run of the app must visit every screen.
  test(`the device storage of version ${version} opens offline and then syncs`, async ({
    server,
    openApp,
  }) => {
    const user = await restoreServerFixture(server, version);
    const page = await openApp(undefined, '/health/live');
    await restoreDeviceFixture(page, version);
    await setOffline(page, true);
    await page.goto('/');

    await expect(page.getByLabel('Caption')).toHaveValue('Draft caption');
    await getButton(page, 'Save').click();
    await expect(page.getByLabel('Caption')).toBeHidden();
    await resumeWorkout(page);
    // From 2.0.0 the user has women's standards.
    await expectProfile(page, version === FIRST_VERSION ? 'Silver' : 'Platinum');
    await expectSettings(page);
    await expectChat(page);
    await expectDrafts(page);
    if (version !== FIRST_VERSION) await expectWholeHistory(page);

    await setOffline(page, false);
    await openDeepLink(page, '/import-history');
    await getButton(page, 'Resume import').click();
    await expect(page.getByRole('heading', { name: '1 workout imported' })).toBeVisible();
    await openDeepLink(page, '/sync');
    // An unreadable value or a refused item would replace this text.
    await expect(page.getByText('Everything is synced')).toBeVisible();

    const { account, crews, training } = await user.callRoute(bootstrapRoutes.getBootstrap);
    const activeWorkout = training.history.workouts.find(({ status }) => status === 'active');
    const cardPosts = await listCrewPosts(user, crews[0]!.id, 'card');
    const cards = await Promise.all(cardPosts.map(({ refId }) => getCard(user, refId!)));
    expect(account.user.displayName).toBe('Pending name');
    // From 2.0.0 the first set's changed reps were carried over to the second.
    const secondSet = version === FIRST_VERSION ? '62.5×8' : '62.5×7';
    expect(await listDoneSets(user, activeWorkout!.id)).toEqual(['62.5×7', secondSet]);
    expect(await listMessages(user, crews[0]!.id)).toContainEqual(
      expect.objectContaining({ body: 'Queued message' }),
    );
    expect(cards.filter(({ decoration }) => decoration.selfieMediaId)).toMatchObject([
      { decoration: { caption: 'Draft caption' } },
      { decoration: { caption: 'Pending caption' }, stats: { volumeKg: 1500 } },
    ]);
    // The first version's device had no replica, and has now downloaded one.
    await (version === FIRST_VERSION ? expectWholeHistory(page) : expectNewerEntitiesSynced(user));
  });
}
