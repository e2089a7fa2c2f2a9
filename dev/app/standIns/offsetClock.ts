import type { Clock } from '@rackmates/mobile/src/services/device/clock';
import { requestDevRoute } from '../devServerClient';
import { CLOCK_OFFSET_KEY } from '../storageKeys';

/** Follows the dev server's adjustable clock. The offset is stored, so it also holds offline. */
export const offsetClock: Clock = {
  now: () => Date.now() + Number(localStorage.getItem(CLOCK_OFFSET_KEY)),
};

/** Reads the server's offset, after advancing its clock by `durationMs` when that is given. */
export async function syncClockOffset(durationMs?: number): Promise<void> {
  const { offsetMs } = await requestDevRoute<{ offsetMs: number }>(
    'clock',
    durationMs ? { durationMs } : undefined,
  );
  localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs));
}
