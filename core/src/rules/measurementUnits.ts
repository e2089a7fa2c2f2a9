import type { Metric } from '../models/measurements';
import type { Unit } from '../models/primitives';
import { convertToKg, hasAtMostDecimals, roundToDecimals } from './units';

const CENTIMETERS_PER_INCH = 2.54;

export interface MetricUnit {
  symbol: string;
  /** Multiplies a typed value to give the stored one. */
  factor: number;
}

/** A user who lifts in pounds measures in inches. */
export function getMetricUnit(metric: Metric, unit: Unit): MetricUnit {
  if (metric === 'bodyweight') return { symbol: unit, factor: convertToKg(1, unit) };
  if (metric === 'bodyFat') return { symbol: '%', factor: 1 };
  return unit === 'lb'
    ? { symbol: 'in', factor: CENTIMETERS_PER_INCH }
    : { symbol: 'cm', factor: 1 };
}

/** Returns the number that the user sees: as typed, or with one decimal for a conversion. */
export function getDisplayMeasurement(storedValue: number, { factor }: MetricUnit): number {
  const value = storedValue / factor;
  return roundToDecimals(value, hasAtMostDecimals(value, 2) ? 2 : 1);
}
