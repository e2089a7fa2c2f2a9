import type { DeviceClock } from '@rackmates/mobile/src/services/device/clock';
import { requestDevRoute } from '../devServerClient';
import { CLOCK_OFFSET_KEY } from '../storageKeys';

const readOffsetMs = (): number => Number(localStorage.getItem(CLOCK_OFFSET_KEY));

/** Follows the dev server's adjustable clock. The offset is stored, so it also holds offline. */
export const offsetClock: DeviceClock = {
  now: () => Date.now() + readOffsetMs(),
  getMonotonicTime: () => performance.now(),
  // To the app, advancing the clock is a phone that slept for that long.
  getAwakePeriodId: () => (document.hidden ? null : readOffsetMs()),
};

/** Reads the server's offset, after advancing its clock by `durationMs` when that is given. */
export async function syncClockOffset(durationMs?: number): Promise<void> {
  const { offsetMs } = await requestDevRoute<{ offsetMs: number }>(
    'clock',
    durationMs ? { durationMs } : undefined,
  );
  localStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs));
}
