import type { Page } from '@playwright/test';
import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import { getCard } from '../support/cards';
import { listCrewPosts, listMessages } from '../support/messages';
import { restoreDeviceFixture } from '../upgrade/deviceFixture';
import { listFixtureVersions } from '../upgrade/fixturePaths';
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

async function expectProfile(page: Page): Promise<void> {
  await openDeepLink(page, '/profile');
  await expect(page.getByRole('heading', { name: 'Pending name' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Bench Press Silver 76 kg/ })).toBeVisible();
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
    await expectProfile(page);
    await expectSettings(page);
    await expectChat(page);
    await expectDrafts(page);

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
    expect(await listDoneSets(user, activeWorkout!.id)).toEqual(['62.5×7', '62.5×8']);
    expect(await listMessages(user, crews[0]!.id)).toContainEqual(
      expect.objectContaining({ body: 'Queued message' }),
    );
    expect(cards.filter(({ decoration }) => decoration.selfieMediaId)).toMatchObject([
      { decoration: { caption: 'Draft caption' } },
      { decoration: { caption: 'Pending caption' }, stats: { volumeKg: 1500 } },
    ]);
  });
}
