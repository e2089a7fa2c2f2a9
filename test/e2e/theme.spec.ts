import { expect, test } from './support/fixtures';

const DARK_THEME_TEXT = 'rgb(251, 246, 234)';
const LIGHT_THEME_TEXT = 'rgb(28, 36, 43)';

test('the theme is dark by default, and a choice lasts across restarts', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/health/live', { colorScheme: 'light' });
  await page.evaluate(() => localStorage.removeItem('appearance'));
  await page.goto('/settings');
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT);

  async function chooseTheme(name: string): Promise<void> {
    await page.getByRole('button', { name: /^Theme/ }).click();
    await page.getByRole('dialog').getByText(name, { exact: true }).click();
  }
  await chooseTheme('Light');
  await expect(title).toHaveCSS('color', LIGHT_THEME_TEXT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await expect(title).toHaveCSS('color', LIGHT_THEME_TEXT);

  await chooseTheme('Follow the system');
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(title).toHaveCSS('color', LIGHT_THEME_TEXT);
});
