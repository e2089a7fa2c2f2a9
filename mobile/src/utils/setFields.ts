import type { Exercise } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { SetValues } from '@rackmates/core/models/workouts';
import {
  getDisplayValue,
  getInputUnits,
  type InputUnits,
} from '@rackmates/core/rules/editing/setInput';
import { TRACKING_DEFINITIONS, type SetField } from '@rackmates/core/rules/tracking';
import { formatTimer } from './format';

export const SET_FIELD_LABELS: Record<SetField, string> = {
  weightKg: 'weight',
  reps: 'reps',
  durationSec: 'time',
  distanceM: 'distance',
};

/** Returns the label of a weight: "kg", "kg each" for dumbbells, "+kg" for added load, "kg assist". */
function formatWeightUnit({ trackingType, barType }: Exercise, unit: Unit): string {
  const { weightRole } = TRACKING_DEFINITIONS[trackingType];
  if (weightRole === 'assistance') return `${unit} assist`;
  if (barType === 'dumbbell') return `${unit} each`;
  return weightRole === 'added' || barType === 'body' ? `+${unit}` : unit;
}

/** Returns what a field's number stands for: "kg each", "km", "reps", "time". */
export function formatFieldUnit(field: SetField, exercise: Exercise, unit: Unit): string {
  if (field === 'distanceM') return getInputUnits(exercise.trackingType, unit).distanceUnit;
  return field === 'weightKg' ? formatWeightUnit(exercise, unit) : SET_FIELD_LABELS[field];
}

export function formatFieldValue(
  set: Partial<SetValues>,
  field: SetField,
  units: InputUnits,
): string {
  const value = getDisplayValue(set, field, units);
  return field === 'durationSec' ? formatTimer(value) : String(value);
}
