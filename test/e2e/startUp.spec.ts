import { buildSplit, buildSplitDay } from '../factories/training';
import { buildWorkout } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { saveSplit, saveWorkout } from '../support/workouts';
import { expect, test } from './support/fixtures';

interface StartedWork {
  hasEvaluatedZod: boolean;
  hasOpenedSocket: boolean;
  hasCalledApi: boolean;
}

declare global {
  interface Window {
    getStartedWork: () => StartedWork;
    workBeforeContent?: StartedWork;
  }
}

/** Runs in the page, and records which work had started when `text` was first rendered. */
function observeStartUp(text: string): void {
  const urls: string[] = [];
  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      urls.push(this.url);
    }
  };
  const fetchResponse = window.fetch.bind(window);
  window.fetch = (input, options) => {
    urls.push(new Request(input).url);
    return fetchResponse(input, options);
  };
  window.getStartedWork = () => ({
    hasEvaluatedZod: Object.keys(window).some((name) => name.startsWith('__zod')),
    hasOpenedSocket: urls.some((url) => url.includes('/socket.io/')),
    hasCalledApi: urls.some((url) => url.includes('/v1/')),
  });
  new MutationObserver(() => {
    if (document.body?.textContent.includes(text))
      window.workBeforeContent ??= window.getStartedWork();
  }).observe(document, { childList: true, subtree: true });
}

for (const hasCrew of [true, false]) {
  test(`Home ${hasCrew ? 'with' : 'without'} a crew renders before any schema is built or request sent`, async ({
    server,
    openApp,
  }) => {
    const user = await server.createUser();
    if (hasCrew) await createCrew(user, [await server.createUser()]);
    await saveSplit(user, buildSplit({ name: 'PPL', days: [buildSplitDay('Push', ['dip'])] }));
    await saveWorkout(user, buildWorkout());
    const page = await openApp(user);
    await page.waitForFunction((key) => key in localStorage, `${user.id}:bootstrap`);

    await page.addInitScript(observeStartUp, 'Next in PPL');
    await page.reload();

    await expect
      .poll(() => page.evaluate(() => window.getStartedWork()))
      .toEqual({ hasEvaluatedZod: true, hasOpenedSocket: true, hasCalledApi: true });
    expect(await page.evaluate(() => window.workBeforeContent)).toEqual({
      hasEvaluatedZod: false,
      hasOpenedSocket: false,
      hasCalledApi: false,
    });
  });
}
