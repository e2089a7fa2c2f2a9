import type { Page } from '@playwright/test';

/** Opens `path` in the running app. `page.goto` restarts the app instead. */
export async function openDeepLink(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
