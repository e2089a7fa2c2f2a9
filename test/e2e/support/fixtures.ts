import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { App } from '@rackmates/server/app';
import { startTestServer, type TestServer } from '../../support/testServer';
import type { TestUser } from '../../support/testUser';
import { createDevice } from './device';
import { syncDeviceClock } from './deviceClock';
import { serveWebExport } from './webExport';

/** Chromium logs every refused or failed request; the app handles those. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  server: TestServer;
  /** Opens the app on a new device, signed in as `user` when given. */
  openApp: (
    user?: TestUser,
    path?: string,
    contextOptions?: BrowserContextOptions,
  ) => Promise<Page>;
  /** Moves the clock of the server and of every open device. */
  advanceTime: (durationMs: number) => Promise<void>;
  pages: Page[];
}

function collectPageErrors(page: Page, serverUrl: string, pageErrors: string[]): void {
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
      pageErrors.push(message.text());
  });
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(serverUrl)) pageErrors.push(`Request to ${url}`);
  });
}

/** Responses wait for it, so that no app sees the server's clock ahead of its device's. */
let clockAdvance: Promise<unknown> = Promise.resolve();

async function extendApp(app: App): Promise<void> {
  app.http.addHook('onSend', async () => void (await clockAdvance));
  await serveWebExport(app);
}

/** Each test has its own server and database, and fails on a console error or a request to another host. */
export const test = baseTest.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer({
      extendApp,
      config: { appLinkPrefix: '/' },
    });
    await provide(server);
    await server.close();
  },

  pages: ({}, provide) => provide([]),

  openApp: async ({ browser, server, pages }, provide) => {
    const pageErrors: string[] = [];
    await provide(async (user, path = '/', contextOptions) => {
      const page = await createDevice(browser, server, user, {
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      pages.push(page);
      collectPageErrors(page, server.url, pageErrors);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'console errors and requests to other hosts').toEqual([]);
  },

  advanceTime: ({ server, pages }, provide) =>
    provide(async (durationMs) => {
      server.clock.advanceTime(durationMs);
      const openPages = pages.filter((page) => !page.isClosed());
      const clockSyncs = openPages.map((page) => syncDeviceClock(page, server.clock));
      clockAdvance = Promise.allSettled(clockSyncs);
      await Promise.all(clockSyncs);
    }),
});

export { expect };
