import { MINUTE_MS, SECOND_MS } from '@rackmates/core/rules/calendar';
import { z } from 'zod';
import { clampValue } from '../utils/clampValue';
import { createEmitter, type Subscribe } from '../utils/emitter';
import type { Clock, DeviceClock } from './device/clock';
import type { KeyValueStorage } from './device/keyValueStorage';
import { decodeStoredValue, encodeStoredValue } from './storageFormat';

const STORAGE_KEY = 'serverClock';
/** A smaller error affects no rule, and correcting it would make running timers jump. */
const TOLERANCE_MS = 30 * SECOND_MS;
const SAVE_INTERVAL_MS = MINUTE_MS;

const createStoredClockSchema = () => z.object({ offsetMs: z.number(), deviceTime: z.number() });

/** The times that `now` returned from `since` on were `shiftMs` short of the server's. */
export interface ClockCorrection {
  shiftMs: number;
  /** `null` when the error dates from before the app started. */
  since: number | null;
}

/** The server's time: the device's clock plus an offset, which is stored for use offline. */
export interface ServerClock extends Clock {
  getOffsetMs: () => number;
  restoreOffset: () => Promise<void>;
  /** Call it before a request, and its result with the server's time in the response. */
  startSample: () => (serverTime: number) => void;
  onCorrection: Subscribe<ClockCorrection>;
}

export function createServerClock(device: DeviceClock, storage: KeyValueStorage): ServerClock {
  const corrections = createEmitter<ClockCorrection>();
  const readDevice = () => ({
    time: device.now(),
    monotonicTime: device.getMonotonicTime(),
    awakePeriodId: device.getAwakePeriodId(),
  });
  let reading = readDevice();
  let offsetMs = 0;
  let saved = { offsetMs, deviceTime: reading.time };
  let totalShiftMs = 0;
  let latestSampleAt: number | null = null;
  /** The jumps since the latest sample, newest first, in which sleep may have had a part. */
  let uncertainJumps: { endedAt: number; jumpMs: number }[] = [];

  function saveOffset(): void {
    const isStale = offsetMs !== 0 && reading.time - saved.deviceTime >= SAVE_INTERVAL_MS;
    if (offsetMs === saved.offsetMs && !isStale) return;
    saved = { offsetMs, deviceTime: reading.time };
    storage.setItem(STORAGE_KEY, encodeStoredValue(saved)).catch(console.warn);
  }

  function getCurrentTime(): number {
    const previous = reading;
    reading = readDevice();
    const { time, monotonicTime, awakePeriodId } = reading;
    const jumpMs = Math.round(time - previous.time - (monotonicTime - previous.monotonicTime));
    if (Math.abs(jumpMs) > TOLERANCE_MS) {
      const wasAwake = awakePeriodId !== null && awakePeriodId === previous.awakePeriodId;
      if (Math.abs(jumpMs - offsetMs) <= TOLERANCE_MS) offsetMs = 0;
      else if (jumpMs < 0 || wasAwake) offsetMs -= jumpMs;
      if (!wasAwake) uncertainJumps.unshift({ endedAt: time + offsetMs, jumpMs });
    }
    saveOffset();
    return time + offsetMs;
  }

  function applySample(serverTime: number, sentAt: number): void {
    const errorMs = serverTime - clampValue(serverTime, sentAt, getCurrentTime());
    // A clock that was set forward passes for sleep, and one that was set back hides any sleep.
    const jump = uncertainJumps.find(({ jumpMs }) =>
      errorMs < 0 ? jumpMs + errorMs >= -TOLERANCE_MS : jumpMs < 0,
    );
    const since = jump?.endedAt ?? latestSampleAt;
    uncertainJumps = [];
    latestSampleAt = serverTime;
    if (Math.abs(errorMs) <= TOLERANCE_MS) return;
    const shiftMs = Math.abs(offsetMs + errorMs) <= TOLERANCE_MS ? -offsetMs : errorMs;
    offsetMs += shiftMs;
    totalShiftMs += shiftMs;
    saveOffset();
    corrections.emit({ shiftMs, since });
  }

  return {
    now: getCurrentTime,
    getOffsetMs: () => getCurrentTime() - reading.time,
    onCorrection: corrections.subscribe,
    async restoreOffset() {
      const text = await storage.getItem(STORAGE_KEY);
      const stored = text && decodeStoredValue(STORAGE_KEY, text, createStoredClockSchema());
      if (!stored) return;
      saved = stored;
      reading = readDevice();
      // A fast clock that moved back while the app was closed has been corrected.
      offsetMs = reading.time < stored.deviceTime ? Math.max(0, stored.offsetMs) : stored.offsetMs;
    },
    startSample() {
      // Another response can correct the clock while this request is in flight.
      const unshiftedSentAt = getCurrentTime() - totalShiftMs;
      return (serverTime) => applySample(serverTime, unshiftedSentAt + totalShiftMs);
    },
  };
}
