import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';

test('each tab has an address that survives a reload', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  for (const [name, path] of [
    ['Crews', '/crews'],
    ['Challenges', '/challenges'],
    ['Home', '/'],
    ['Profile', '/profile'],
  ]) {
    await page.getByRole('tab', { name }).click();
    await expect(page).toHaveURL(path);
  }
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
});

test('Back from a deep link leads to the first screen of its tab', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL('/profile');
});

test('the app starts without a network', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
