import { DAY_MS } from '@rackmates/core/rules/calendar';
import dayjs from 'dayjs';

export interface TimeTick {
  time: number;
  label: string;
}

const VALUE_INTERVAL_COUNT = 4;
const MAX_TIME_TICK_COUNT = 4;

const TIME_UNITS = [
  { unit: 'day', lengthMs: DAY_MS, steps: [1, 2, 7, 14], format: 'D MMM' },
  { unit: 'month', lengthMs: 31 * DAY_MS, steps: [1, 2, 3], format: 'MMM' },
  { unit: 'month', lengthMs: 31 * DAY_MS, steps: [6], format: 'MMM ’YY' },
  { unit: 'year', lengthMs: 366 * DAY_MS, steps: [1, 2, 5, 10, 20], format: 'YYYY' },
] as const;

/** Returns evenly spaced round numbers that enclose `values`, which must not be empty. */
export function computeValueTicks(values: readonly number[]): number[] {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  // A lone value or a flat line is centred in a tenth of its size.
  const padding = minValue === maxValue ? Math.max(1, maxValue / 20) : 0;
  const minStep = Math.max(1, (maxValue - minValue + 2 * padding) / VALUE_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.max(0, Math.floor((minValue - padding) / step));
  const tickCount = Math.ceil((maxValue + padding) / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

/** Returns a few local days, or first days of a month or year, between the two times. */
export function computeTimeTicks(startTime: number, endTime: number): TimeTick[] {
  for (const { unit, lengthMs, steps, format } of TIME_UNITS) {
    const step = steps.find((size) => size * lengthMs * MAX_TIME_TICK_COUNT >= endTime - startTime);
    if (!step) continue;
    // At noon, so that a workout is nearest to the label of its own day.
    const lastTick = dayjs(endTime).startOf(unit).hour(12);
    return Array.from({ length: MAX_TIME_TICK_COUNT }, (_, index) =>
      lastTick.subtract((MAX_TIME_TICK_COUNT - 1 - index) * step, unit),
    )
      .filter((tick) => tick.valueOf() >= startTime && tick.valueOf() <= endTime)
      .map((tick) => ({ time: tick.valueOf(), label: tick.format(format) }));
  }
  return [];
}

/** "940", "1250", "28k", "1.5M" */
export function formatAxisNumber(value: number): string {
  if (value >= 1_000_000) return `${value / 1_000_000}M`;
  return value >= 10_000 ? `${value / 1000}k` : String(value);
}
