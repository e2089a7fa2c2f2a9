import type { Page } from '@playwright/test';
import { CLOCK_OFFSET_KEY } from '../../../dev/app/storageKeys';
import type { AdjustableClock } from '../../../dev/server/adjustableClock';

/** Gives the device the time of the server's `clock`, also while it is offline. */
export async function syncDeviceClock(page: Page, clock: AdjustableClock): Promise<void> {
  const entry = [CLOCK_OFFSET_KEY, String(clock.getOffsetMs())] as const;
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
}
