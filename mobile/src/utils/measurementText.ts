import type { Metric } from '@rackmates/core/models/measurements';
import { getDisplayMeasurement, type MetricUnit } from '@rackmates/core/rules/measurementUnits';
import { roundToDecimals } from '@rackmates/core/rules/units';
import { computeWeeklyRate, type DatedValue } from '@rackmates/core/rules/valueTrend';

export const BODY_METRIC_LABELS: Record<Metric, string> = {
  bodyweight: 'Bodyweight',
  waist: 'Waist',
  chest: 'Chest',
  hips: 'Hips',
  shoulders: 'Shoulders',
  neck: 'Neck',
  leftArm: 'Left arm',
  rightArm: 'Right arm',
  leftThigh: 'Left thigh',
  rightThigh: 'Right thigh',
  leftCalf: 'Left calf',
  rightCalf: 'Right calf',
  bodyFat: 'Body fat',
};

export function appendUnit(value: number, { symbol }: MetricUnit): string {
  return symbol === '%' ? `${value}%` : `${value} ${symbol}`;
}

/** "80.4 kg", "32.5 in", "18%" */
export function formatMeasurement(storedValue: number, metricUnit: MetricUnit): string {
  return appendUnit(getDisplayMeasurement(storedValue, metricUnit), metricUnit);
}

/** "−0.3 kg", "+1.5 cm", or `null` for a change that rounds to nothing. */
export function formatMeasurementChange(change: number, metricUnit: MetricUnit): string | null {
  const size = roundToDecimals(Math.abs(change) / metricUnit.factor, 1);
  return size === 0 ? null : `${change < 0 ? '−' : '+'}${appendUnit(size, metricUnit)}`;
}

/** "−0.3 kg a week", "Steady", or `null` with too few recent values. */
export function formatWeeklyRate(
  points: readonly DatedValue[],
  metricUnit: MetricUnit,
  today: string,
): string | null {
  const rate = computeWeeklyRate(points, today);
  if (rate === null) return null;
  const change = formatMeasurementChange(rate, metricUnit);
  return change ? `${change} a week` : 'Steady';
}
