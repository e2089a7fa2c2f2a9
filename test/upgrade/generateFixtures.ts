import { mkdir, rm } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { version } from '../../package.json';
import { getLaunchOptions } from '../e2e/support/browser';
import { serveWebExport } from '../e2e/support/webExport';
import { startTestServer } from '../support/testServer';
import { saveDeviceFixture } from './deviceFixture';
import { assertEveryKeyKindIsStored, createDeviceData } from './deviceScenario';
import { getFixturePaths } from './fixturePaths';
import { saveExportFixture, saveServerFixture } from './serverFixture';
import { addShortLivedRows, assertEveryTableHasRows, createServerData } from './serverScenario';

const { directory, jsonExport } = getFixturePaths(version);
const browser = await chromium.launch(getLaunchOptions());
const server = await startTestServer({ extendApp: serveWebExport });
try {
  const scenario = await createServerData(server);
  const page = await createDeviceData(browser, scenario);
  await addShortLivedRows(server);
  await assertEveryTableHasRows(server);
  await assertEveryKeyKindIsStored(page);

  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await saveServerFixture(server, version);
  await saveDeviceFixture(page, version, server.clock.now());
  await saveExportFixture(scenario.users.author, version, server.clock.now());
  console.log(`Wrote ${directory} and ${jsonExport}`);
} finally {
  await browser.close();
  await server.close();
}
