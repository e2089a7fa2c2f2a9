import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { userSchema } from '@rackmates/core/models/users';
import { CLOCK_OFFSET_KEY, TOKEN_KEY } from '../../../dev/app/storageKeys';
import type { TestUser } from '../../support/testUser';
import { PHONE_CONTEXT_OPTIONS } from './browser';
import { loadWebExportFromDisk } from './webExport';

export interface DeviceServer {
  url: string;
  clock: { getOffsetMs: () => number };
}

/**
 * A script presses faster than a person, which the app would take for double taps. Runs in the
 * page, and stamps each press a second after the previous one, except the second of a `dblclick`.
 */
function separatePresses(): void {
  let offsetMs = 0;
  for (const eventName of ['click', 'keyup'] as const) {
    addEventListener(
      eventName,
      (event) => {
        if (event.detail < 2) offsetMs += 1000;
        Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs });
      },
      { capture: true },
    );
  }
}

/** Returns the entries of local storage as they are after `user` signed in. */
export function listStoredValues(
  server: DeviceServer,
  user?: TestUser,
): { name: string; value: string }[] {
  const storedValues = {
    // Lets a test switch the theme with `emulateMedia`.
    appearance: 'system',
    [CLOCK_OFFSET_KEY]: String(server.clock.getOffsetMs()),
    ...(user && {
      [TOKEN_KEY]: user.token,
      signedInUserId: user.id,
      [`${user.id}:user`]: JSON.stringify({ schemaVersion: 1, value: userSchema.parse(user) }),
    }),
  };
  return Object.entries(storedValues).map(([name, value]) => ({ name, value }));
}

export function getDeviceOptions(server: DeviceServer, user?: TestUser): BrowserContextOptions {
  return {
    ...PHONE_CONTEXT_OPTIONS,
    ...(user && { timezoneId: user.timeZone }),
    baseURL: server.url,
    colorScheme: 'dark',
  };
}

/** Returns a blank page in a new browser context, whose storage is as after `user` signed in. */
export async function createDevice(
  browser: Browser,
  server: DeviceServer,
  user?: TestUser,
  contextOptions?: BrowserContextOptions,
): Promise<Page> {
  const localStorage = listStoredValues(server, user);
  const context = await browser.newContext({
    ...getDeviceOptions(server, user),
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...contextOptions,
  });
  await context.addInitScript(separatePresses);
  return context.newPage();
}

/** Cuts or restores the device's network. The app can be reloaded while offline. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) await loadWebExportFromDisk(page.context());
  await page.context().setOffline(isOffline);
}

export async function writeDeviceText(page: Page, key: string, text: string): Promise<void> {
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.text), { key, text });
}

/** Answers the requests that match `url` with status 500, until `page.unrouteAll` is called. */
export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Injected failure' } }),
  );
}

/** Lets the next request that matches `url` reach the server, and drops its response. */
export async function dropNextResponse(page: Page, url: string | RegExp): Promise<void> {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Returns a function that gives the number of taps since this call. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
