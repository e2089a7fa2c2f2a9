import type { Unit } from '../models/primitives';

const KG_PER_LB = 0.45359237;

export function convertToKg(value: number, unit: Unit): number {
  return unit === 'lb' ? value * KG_PER_LB : value;
}

export function convertFromKg(weightKg: number, unit: Unit): number {
  return unit === 'lb' ? weightKg / KG_PER_LB : weightKg;
}

/** Returns the number that the user sees for `weightKg`. Estimated maxima pass `decimalCount` 1. */
export function getDisplayWeight(weightKg: number, unit: Unit, decimalCount = 2): number {
  const scale = 10 ** decimalCount;
  return Math.round(convertFromKg(weightKg, unit) * scale) / scale;
}

/** Parses an unsigned number typed with a decimal point or comma; returns `null` for other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(?:\d+(?:\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
