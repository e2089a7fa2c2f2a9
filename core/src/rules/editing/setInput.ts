import type { TrackingType } from '../../models/exercises';
import {
  MAX_REPS,
  MAX_SET_DISTANCE_M,
  MAX_SET_DURATION_SEC,
  MAX_WEIGHT_KG,
} from '../../models/limits';
import type { Unit } from '../../models/primitives';
import type { SetValues } from '../../models/workouts';
import { TRACKING_DEFINITIONS, type SetField } from '../tracking';
import {
  convertToKg,
  convertToMeters,
  getDisplayDistance,
  getDisplayWeight,
  parseDecimal,
  type DistanceUnit,
} from '../units';

/** The units in which one user enters the sets of one exercise. */
export interface InputUnits {
  unit: Unit;
  distanceUnit: DistanceUnit;
}

export interface InputContext extends InputUnits {
  /** Entering the number that one of these displays as gives that weight, and so no false PR. */
  loggedWeightsKg?: readonly number[];
}

const DURATION_STEP_SEC = 5;
export const DISTANCE_STEPS: Record<DistanceUnit, number> = {
  m: 5,
  yd: 5,
  ft: 10,
  km: 0.1,
  mi: 0.1,
};

export const MAX_FIELD_VALUES: Record<SetField, number> = {
  weightKg: MAX_WEIGHT_KG,
  reps: MAX_REPS,
  durationSec: MAX_SET_DURATION_SEC,
  distanceM: MAX_SET_DISTANCE_M,
};

const TYPED_TEXT_PATTERNS: Record<SetField, RegExp> = {
  weightKg: /^\d*(?:[.,]\d{0,2})?$/,
  reps: /^\d*$/,
  durationSec: /^\d*$/,
  distanceM: /^\d*(?:[.,]\d{0,3})?$/,
};

export function acceptsDecimals(field: SetField): boolean {
  return TYPED_TEXT_PATTERNS[field].test('0.5');
}

export function getInputUnits(trackingType: TrackingType, unit: Unit): InputUnits {
  return { unit, distanceUnit: TRACKING_DEFINITIONS[trackingType].distanceUnits[unit] };
}

/** Returns a field's number in the user's units. */
export function getDisplayValue(
  set: Partial<SetValues>,
  field: SetField,
  units: InputUnits,
): number {
  const value = set[field] ?? 0;
  if (field === 'distanceM') return getDisplayDistance(value, units.distanceUnit);
  return field === 'weightKg' ? getDisplayWeight(value, units.unit) : value;
}

function convertToStoredWeight(
  weight: number,
  { unit, loggedWeightsKg = [] }: InputContext,
): number {
  const weightKg = convertToKg(weight, unit);
  if (weight === 0 || loggedWeightsKg.includes(weightKg)) return weightKg;
  return (
    loggedWeightsKg.find((loggedKg) => getDisplayWeight(loggedKg, unit) === weight) ?? weightKg
  );
}

function convertToStoredValue(value: number, field: SetField, units: InputContext): number {
  if (field === 'distanceM') return convertToMeters(value, units.distanceUnit);
  return field === 'weightKg' ? convertToStoredWeight(value, units) : value;
}

/** Returns the size of one step in the user's units, as `weightStep` is. */
export function getFieldStep(field: SetField, units: InputUnits, weightStep: number): number {
  const distanceM = DISTANCE_STEPS[units.distanceUnit];
  return { weightKg: weightStep, reps: 1, durationSec: DURATION_STEP_SEC, distanceM }[field];
}

/** Returns the stored value after a signed `step` from the displayed number, so errors never add up. */
export function stepFieldValue(
  set: Partial<SetValues>,
  field: SetField,
  step: number,
  units: InputContext,
): number {
  const value = Math.round((getDisplayValue(set, field, units) + step) * 1000) / 1000;
  return Math.min(MAX_FIELD_VALUES[field], Math.max(0, convertToStoredValue(value, field, units)));
}

/**
 * Returns the stored value of typed text, which may exceed `MAX_FIELD_VALUES`, or `null` for
 * malformed text. Empty text is 0. The digits of a duration fill h:mm:ss from the right.
 */
export function parseFieldText(text: string, field: SetField, units: InputContext): number | null {
  if (!TYPED_TEXT_PATTERNS[field].test(text)) return null;
  const value = parseDecimal(text) ?? 0;
  if (field !== 'durationSec') return convertToStoredValue(value, field, units);
  return Math.floor(value / 10_000) * 3600 + (Math.floor(value / 100) % 100) * 60 + (value % 100);
}
