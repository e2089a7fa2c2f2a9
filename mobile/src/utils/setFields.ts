import type { Exercise } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { SetValues } from '@rackmates/core/models/workouts';
import type { SetField } from '@rackmates/core/rules/editing/setInput';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import { formatTimer } from './format';

export const SET_FIELD_LABELS: Record<SetField, string> = {
  weightKg: 'weight',
  reps: 'reps',
  durationSec: 'time',
};

/** Returns the field that follows the weight. */
export function getCountField({ trackingType }: Exercise): SetField {
  return trackingType === 'timed' ? 'durationSec' : 'reps';
}

/** Returns the label of a weight: "kg", "kg each" for dumbbells, "+kg" for added load, "kg assist". */
export function formatWeightUnit({ trackingType, barType }: Exercise, unit: Unit): string {
  if (trackingType === 'assisted') return `${unit} assist`;
  if (barType === 'dumbbell') return `${unit} each`;
  return trackingType === 'bodyweight' || barType === 'body' ? `+${unit}` : unit;
}

export function formatFieldValue(set: Partial<SetValues>, field: SetField, unit: Unit): string {
  const value = set[field] ?? 0;
  if (field === 'durationSec') return formatTimer(value);
  return String(field === 'weightKg' ? getDisplayWeight(value, unit) : value);
}
