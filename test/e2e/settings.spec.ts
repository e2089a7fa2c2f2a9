import type { Page } from '@playwright/test';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes } from '@rackmates/core/models/auth';
import type { TestUser } from '../support/testUser';
import { getCodeField, signOut } from './support/accounts';
import { expect, test } from './support/chatFixtures';
import { setOffline } from './support/device';

const getButtonContaining = (page: Page, name: string) => page.getByRole('button', { name });
const fetchUser = async ({ callRoute }: TestUser) =>
  (await callRoute(accountRoutes.getAccount)).user;

async function editSetting(page: Page, name: string, text: string): Promise<void> {
  await getButtonContaining(page, name).click();
  await page.getByRole('textbox', { name }).fill(text);
  await getButtonContaining(page, 'Save').click();
}

test('settings changed offline survive a restart and then reach another device', async ({
  alex,
  openApp,
}) => {
  const otherPage = await openApp(alex, '/settings');
  const page = await openApp(alex, '/settings');
  await setOffline(page, true);
  await editSetting(page, 'Name', 'Alexandra');
  await editSetting(page, 'Bodyweight', '100');
  await page.getByRole('radio', { name: 'lb' }).click();
  await getButtonContaining(page, 'Rest timer').click();
  await getButtonContaining(page, 'Increase rest time').click();
  await getButtonContaining(page, 'Save').click();

  await page.reload();
  await expect(getButtonContaining(page, 'Bodyweight')).toContainText('220.5 lb');
  await expect(getButtonContaining(page, 'Sync')).toContainText('2 waiting');
  await setOffline(page, false);
  await expect(getButtonContaining(otherPage, 'Rest timer')).toContainText('1:45');
  await expect(getButtonContaining(page, 'Sync')).toContainText('Up to date');
  expect(await fetchUser(alex)).toMatchObject({
    displayName: 'Alexandra',
    bodyweightKg: 100,
    unit: 'lb',
    restDefaultSec: 105,
  });
});

test("opening the app stores the device's time zone", async ({ alex, openApp }) => {
  await openApp(alex, '/', { timezoneId: 'Asia/Tokyo' });
  await expect.poll(() => fetchUser(alex)).toMatchObject({ timeZone: 'Asia/Tokyo' });
});

test('a password is set, and changed with a code when the current one is forgotten', async ({
  alex,
  server,
  openApp,
}) => {
  const page = await openApp(alex, '/settings');
  await getButtonContaining(page, 'Set a password').click();
  await page.getByLabel('New password').fill('correct horse');
  await getButtonContaining(page, 'Save password').click();

  await getButtonContaining(page, 'Change password').click();
  await page.getByLabel('Current password').fill('forgotten');
  await page.getByLabel('New password').fill('battery staple');
  await page.keyboard.press('Enter');
  await expect(page.getByText("That isn't your current password.")).toBeVisible();
  await getButtonContaining(page, 'E-mail me a code').click();
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(server.inbox.findLatestCode(alex.email));
  await page.getByLabel('New password').press('Enter');
  await expect(page).toHaveURL('/settings');
  const body = { email: alex.email, password: 'battery staple' };
  expect((await alex.callRoute(authRoutes.signIn, { body })).user.id).toBe(alex.id);
});

test('an offline sign-out revokes the session once the network is back', async ({
  alex,
  openApp,
}) => {
  const page = await openApp(alex, '/settings');
  await setOffline(page, true);
  await signOut(page);
  await page.reload();
  await expect(getButtonContaining(page, 'Create account')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect([alex.token, alex.email].filter((text) => storedText.includes(text))).toEqual([]);
  expect((await fetchUser(alex)).id).toBe(alex.id);

  await setOffline(page, false);
  await expect.poll(() => fetchUser(alex).catch(({ code }) => code)).toBe('unauthorized');
});
