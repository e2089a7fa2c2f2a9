import type { SetEntry, Workout } from '../../models/workouts';
import { isEqualJson } from '../structure';
import { findSet, getPlannedType } from '../workoutProgress';
import { WEIGHT_TOLERANCE_KG } from '../workoutStats';
import { updateSets } from './sets';

export interface ValueChange {
  setId: string;
  field: 'weightKg' | 'reps';
  value: number;
}

/**
 * Per field, the keys are the sets in which the user changed it. Each value lists the later sets that
 * had another value, so that stepping or typing through that value does not change them.
 */
export type ValueEdits = Record<ValueChange['field'], ReadonlyMap<string, readonly string[]>>;

export const NO_VALUE_EDITS: ValueEdits = { weightKg: new Map(), reps: new Map() };

/**
 * Sets a value, and carries it to the following untouched sets of its kind that had the same value.
 * Reps also need the same target.
 */
export function changeSetValue(
  workout: Workout,
  { setId, field, value }: ValueChange,
  valueEdits: ValueEdits,
  now: number,
): { workout: Workout; valueEdits: ValueEdits } {
  const location = findSet(workout, setId);
  if (!location) return { workout, valueEdits };
  const { block, set } = location;
  const edits = valueEdits[field];
  const isCarryOverTarget = (laterSet: SetEntry): boolean =>
    !laterSet.done &&
    getPlannedType(laterSet) === getPlannedType(set) &&
    !edits.has(laterSet.id) &&
    !edits.get(setId)?.includes(laterSet.id) &&
    (field === 'reps'
      ? laterSet.reps === set.reps && isEqualJson(laterSet.target ?? null, set.target ?? null)
      : Math.abs(laterSet.weightKg - set.weightKg) <= WEIGHT_TOLERANCE_KG);
  const laterSets = block.sets.slice(block.sets.indexOf(set) + 1);
  const targetIds = laterSets.filter(isCarryOverTarget).map(({ id }) => id);
  const excludedIds = laterSets.map(({ id }) => id).filter((id) => !targetIds.includes(id));
  return {
    workout: updateSets(workout, [setId, ...targetIds], { [field]: value }, now),
    valueEdits: { ...valueEdits, [field]: new Map(edits).set(setId, excludedIds) },
  };
}
