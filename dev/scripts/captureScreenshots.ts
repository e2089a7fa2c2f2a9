import { chromium, type Page } from '@playwright/test';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { getLaunchOptions } from '../../test/e2e/support/browser';
import { typeAndSend } from '../../test/e2e/support/chat';
import { createDevice } from '../../test/e2e/support/device';
import { syncDeviceClock } from '../../test/e2e/support/deviceClock';
import { serveWebExport } from '../../test/e2e/support/webExport';
import { getButton } from '../../test/e2e/support/workout';
import { startTestServer } from '../../test/support/testServer';
import { seedDatabase } from '../seed/seedDatabase';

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

async function pressPanelButton(page: Page, label: string): Promise<void> {
  for (const name of ['Dev panel', label, 'Dev panel']) await getButton(page, name).click();
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const browser = await chromium.launch(getLaunchOptions());
const server = await startTestServer({ extendApp: serveWebExport });
try {
  const now = server.clock.now();
  await seedDatabase(server, 'UTC');
  server.clock.setTime(now);

  const page = await createDevice(browser, server, undefined, { deviceScaleFactor: 1.5 });
  await page.goto('/');
  await pressPanelButton(page, 'Be Alex');
  await page.getByRole('tab', { name: 'Home' }).waitFor();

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

  await page.goto('/challenges');
  await page.getByRole('button', { name: '5/3/1' }).click();
  await saveScreenshot(page, 'crew-programme');

  await page.goto('/');
  await pressPanelButton(page, 'Lift live');
  await page.waitForTimeout(SETTLE_MS);
  await getButton(page, 'Join Maya').click();
  for (const name of ['Share a rack', 'Start sharing']) await getButton(page, name).click();
  for (let turnIndex = 0; turnIndex < 2; turnIndex += 1) {
    await pressPanelButton(page, 'Do a set');
    server.clock.advanceTime(2 * MINUTE_MS);
    await syncDeviceClock(page, server.clock);
    await page.getByRole('checkbox', { checked: false }).first().click();
  }
  await saveScreenshot(page, 'active-workout');
} finally {
  await browser.close();
  await server.close();
}
