import type { SetEntry, Workout } from '../../models/workouts';
import { findSet, getPlannedType } from '../workoutProgress';
import { WEIGHT_TOLERANCE_KG } from '../workoutStats';
import { updateSets } from './sets';

/**
 * The keys are the sets whose weight the user changed. Each value lists the later sets that had
 * another weight, so that stepping or typing through that weight does not change them.
 */
export type WeightEdits = ReadonlyMap<string, readonly string[]>;

/** Sets a weight, and carries it to the following untouched sets of its kind that had the same weight. */
export function changeSetWeight(
  workout: Workout,
  { setId, weightKg }: { setId: string; weightKg: number },
  weightEdits: WeightEdits,
  now: number,
): { workout: Workout; weightEdits: WeightEdits } {
  const location = findSet(workout, setId);
  if (!location) return { workout, weightEdits };
  const { block, set } = location;
  const isCarryOverTarget = (laterSet: SetEntry): boolean =>
    !laterSet.done &&
    getPlannedType(laterSet) === getPlannedType(set) &&
    !weightEdits.has(laterSet.id) &&
    !weightEdits.get(setId)?.includes(laterSet.id) &&
    Math.abs(laterSet.weightKg - set.weightKg) <= WEIGHT_TOLERANCE_KG;
  const laterSets = block.sets.slice(block.sets.indexOf(set) + 1);
  const targetIds = laterSets.filter(isCarryOverTarget).map(({ id }) => id);
  const excludedIds = laterSets
    .filter((laterSet) => !isCarryOverTarget(laterSet))
    .map(({ id }) => id);
  return {
    workout: updateSets(workout, [setId, ...targetIds], { weightKg }, now),
    weightEdits: new Map(weightEdits).set(setId, excludedIds),
  };
}
