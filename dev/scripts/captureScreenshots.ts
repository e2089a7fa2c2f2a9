import { chromium, type Page } from '@playwright/test';
import { authRoutes } from '@rackmates/core/models/auth';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { getLaunchOptions } from '../../test/e2e/support/browser';
import { typeAndSend } from '../../test/e2e/support/chat';
import { createDevice } from '../../test/e2e/support/device';
import { syncDeviceClock } from '../../test/e2e/support/deviceClock';
import { serveWebExport } from '../../test/e2e/support/webExport';
import { getButton, tickSet } from '../../test/e2e/support/workout';
import { createAnonymousClient } from '../../test/support/accounts';
import { startTestServer } from '../../test/support/testServer';
import { connectTestUser } from '../../test/support/testUser';
import { seedDatabase } from '../seed/seedDatabase';
import { getTestEmail, TEST_PASSWORD } from '../seed/testLogins';

const OUTPUT_DIRECTORY = 'docs/images';
/** Lets requests, transitions and list layout end. */
const SETTLE_MS = 3000;
const HIDDEN_DEV_PANEL_STYLE = '[aria-label="Dev panel"] { display: none !important; }';

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot({ style: HIDDEN_DEV_PANEL_STYLE }))
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const browser = await chromium.launch(getLaunchOptions());
const server = await startTestServer({ extendApp: serveWebExport });
try {
  const now = server.clock.now();
  await seedDatabase(server, 'UTC');
  server.clock.setTime(now);

  const { user, token } = await createAnonymousClient(server.url).callRoute(authRoutes.signIn, {
    body: { email: getTestEmail('Alex'), password: TEST_PASSWORD },
  });
  const alex = connectTestUser(server.url, user, token);
  const page = await createDevice(browser, server, alex, { deviceScaleFactor: 1.5 });

  await page.goto('/crews');
  await page.getByRole('button', { name: 'Dawn Patrol' }).first().click();
  await typeAndSend(page, "You're on. Save me a rack");
  await saveScreenshot(page, 'crew-chat');

  await page.goto('/profile');
  await saveScreenshot(page, 'profile');

  await page.goto('/');
  const acceptButton = page.getByRole('button', { name: 'Accept' });
  await acceptButton.click();
  await acceptButton.waitFor({ state: 'hidden' });
  await page.goto('/');
  await saveScreenshot(page, 'home');

  await getButton(page, 'Start').click();
  for (const setNumber of [1, 2]) {
    server.clock.advanceTime(3 * MINUTE_MS);
    await syncDeviceClock(page, server.clock);
    await tickSet(page, 'Squat', setNumber);
  }
  await saveScreenshot(page, 'active-workout');
} finally {
  await browser.close();
  await server.close();
}
