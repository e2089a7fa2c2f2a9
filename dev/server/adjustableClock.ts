import type { Clock } from '@rackmates/server/infrastructure/clock';

/** The system clock plus an offset, so that time keeps running after it is set. */
export interface AdjustableClock extends Clock {
  getOffsetMs: () => number;
  advanceTime: (durationMs: number) => void;
  setTime: (time: number | string) => void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    getOffsetMs: () => offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
