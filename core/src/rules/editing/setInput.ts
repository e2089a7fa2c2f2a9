import { MAX_REPS, MAX_SET_DURATION_SEC, MAX_WEIGHT_KG } from '../../models/limits';
import type { Unit } from '../../models/primitives';
import type { SetValues } from '../../models/workouts';
import { convertToKg, getDisplayWeight, parseDecimal } from '../units';

export type SetField = Exclude<keyof SetValues, 'distanceM'>;

export const DEFAULT_WEIGHT_STEPS: Record<Unit, number> = { kg: 2.5, lb: 5 };
const DURATION_STEP_SEC = 5;

export const MAX_FIELD_VALUES: Record<SetField, number> = {
  weightKg: MAX_WEIGHT_KG,
  reps: MAX_REPS,
  durationSec: MAX_SET_DURATION_SEC,
};

const TYPED_TEXT_PATTERNS: Record<SetField, RegExp> = {
  weightKg: /^\d*(?:[.,]\d{0,2})?$/,
  reps: /^\d*$/,
  durationSec: /^\d*$/,
};

/** Returns the size of one step, in `unit` for a weight. `weightStepKg` is the user's preference. */
export function getFieldStep(field: SetField, unit: Unit, weightStepKg: number | null): number {
  if (field !== 'weightKg') return field === 'reps' ? 1 : DURATION_STEP_SEC;
  return weightStepKg === null ? DEFAULT_WEIGHT_STEPS[unit] : getDisplayWeight(weightStepKg, unit);
}

/** Returns the stored value after a signed `step`. A weight steps from its displayed number, so errors never add up. */
export function stepFieldValue(set: SetValues, field: SetField, step: number, unit: Unit): number {
  const value =
    field === 'weightKg'
      ? convertToKg(Math.round((getDisplayWeight(set.weightKg, unit) + step) * 100) / 100, unit)
      : (set[field] ?? 0) + step;
  return Math.min(MAX_FIELD_VALUES[field], Math.max(0, value));
}

/**
 * Returns the stored value of typed text, which may exceed `MAX_FIELD_VALUES`, or `null` for
 * malformed text. Empty text is 0. The digits of a duration fill h:mm:ss from the right.
 */
export function parseFieldText(text: string, field: SetField, unit: Unit): number | null {
  if (!TYPED_TEXT_PATTERNS[field].test(text)) return null;
  const value = parseDecimal(text) ?? 0;
  if (field !== 'durationSec') return field === 'weightKg' ? convertToKg(value, unit) : value;
  return Math.floor(value / 10_000) * 3600 + (Math.floor(value / 100) % 100) * 60 + (value % 100);
}
