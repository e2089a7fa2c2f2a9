import type { Unit } from '../models/primitives';
import type { SetValues } from '../models/workouts';

const KG_PER_LB = 0.45359237;
const METERS_PER_UNIT = { m: 1, km: 1000, ft: 0.3048, yd: 0.9144, mi: 1609.344 };
/** Above the floating-point error of converting a value there and back. */
const CONVERSION_TOLERANCE = 1e-8;

export type DistanceUnit = keyof typeof METERS_PER_UNIT;

export function convertToKg(value: number, unit: Unit): number {
  return unit === 'lb' ? value * KG_PER_LB : value;
}

export function convertFromKg(weightKg: number, unit: Unit): number {
  return unit === 'lb' ? weightKg / KG_PER_LB : weightKg;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

export function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Math.abs(roundToDecimals(value, decimalCount) - value) < CONVERSION_TOLERANCE;
}

/** Whether `weightKg` is a number that can be typed in `unit`, as opposed to a conversion. */
export function isExactWeight(weightKg: number, unit: Unit): boolean {
  return hasAtMostDecimals(convertFromKg(weightKg, unit), 2);
}

/** Returns the number that the user sees: as typed, or with one decimal for a conversion. */
export function getDisplayWeight(
  weightKg: number,
  unit: Unit,
  decimalCount: number = isExactWeight(weightKg, unit) ? 2 : 1,
): number {
  return roundToDecimals(convertFromKg(weightKg, unit), decimalCount);
}

export function convertToMeters(value: number, distanceUnit: DistanceUnit): number {
  return roundToDecimals(value * METERS_PER_UNIT[distanceUnit], 6);
}

/** Returns the number that the user sees: as typed, or a conversion in whole short units or hundredths of long ones. */
export function getDisplayDistance(distanceM: number, distanceUnit: DistanceUnit): number {
  const value = distanceM / METERS_PER_UNIT[distanceUnit];
  if (hasAtMostDecimals(value, 3)) return roundToDecimals(value, 3);
  return roundToDecimals(value, METERS_PER_UNIT[distanceUnit] > 1 ? 2 : 0);
}

/** Returns the seconds per `distanceUnit`, or `null` without both a distance and a time. */
export function computePaceSec(
  { distanceM, durationSec }: Pick<SetValues, 'distanceM' | 'durationSec'>,
  distanceUnit: DistanceUnit,
): number | null {
  if (!distanceM || !durationSec) return null;
  return Math.round((durationSec * METERS_PER_UNIT[distanceUnit]) / distanceM);
}

/** Parses an unsigned number typed with a decimal point or comma; returns `null` for other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(?:\d+(?:\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

export function convertWeight(weight: number, sourceUnit: Unit, targetUnit: Unit): number {
  return sourceUnit === targetUnit
    ? weight
    : convertFromKg(convertToKg(weight, sourceUnit), targetUnit);
}
