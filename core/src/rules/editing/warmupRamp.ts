import type { Exercise } from '../../models/exercises';
import type { Unit } from '../../models/primitives';
import type { PerformedSet } from '../../models/training';
import type { Workout, WorkoutBlock } from '../../models/workouts';
import type { AvailableLoads } from '../availableLoads';
import { TRACKING_DEFINITIONS, tracksMeasure } from '../tracking';
import { convertFromKg, convertToKg } from '../units';
import { buildWarmupRamp, rescaleWarmupRamp } from '../warmups';
import { findBlock, isWarmupSet } from '../workoutProgress';
import { createSet, insertSet, updateSets, type EditContext } from './sets';

interface RampSettings {
  unit: Unit;
  loads: AvailableLoads;
}

/** The ramp leads to the first working set. */
function getWorkingWeight(sets: readonly PerformedSet[], unit: Unit): number {
  return convertFromKg(sets.find((set) => !isWarmupSet(set))?.weightKg ?? 0, unit);
}

/** Whether the block is a lift with a weight that has neither been started nor given warm-ups. */
export function canAddWarmupRamp(block: WorkoutBlock, { trackingType }: Exercise): boolean {
  return (
    TRACKING_DEFINITIONS[trackingType].weightRole === 'load' &&
    tracksMeasure(trackingType, 'reps') &&
    getWorkingWeight(block.sets, 'kg') > 0 &&
    !block.sets.some((set) => set.done || isWarmupSet(set))
  );
}

/** Returns `workout` itself when the block has warm-ups, or when no load is lighter. */
export function addWarmupRamp(
  workout: Workout,
  { blockId, unit, loads }: RampSettings & { blockId: string },
  context: EditContext,
): Workout {
  const block = findBlock(workout, blockId);
  if (!block || block.sets.some(isWarmupSet)) return workout;
  return buildWarmupRamp(getWorkingWeight(block.sets, unit), loads).reduce(
    (nextWorkout, { weight, reps }, index) => {
      const values = { weightKg: convertToKg(weight, unit), reps, durationSec: null };
      const set = createSet({ ...values, type: 'warmup' }, index, workout, context);
      return insertSet(nextWorkout, blockId, index, set, context.now);
    },
    workout,
  );
}

/** Where the warm-ups of `sets` are the ramp to the weight of `previousSets`, moves them to that of `sets`. */
export function rescaleWarmupSets<Set extends PerformedSet>(
  sets: readonly Set[],
  previousSets: readonly PerformedSet[],
  { unit, loads }: RampSettings,
): Set[] {
  const warmups = sets.filter((set) => isWarmupSet(set) && !set.target?.load);
  const weights = rescaleWarmupRamp(
    warmups.map(({ weightKg, reps }) => ({ weight: convertFromKg(weightKg, unit), reps })),
    {
      previousWeight: getWorkingWeight(previousSets, unit),
      workingWeight: getWorkingWeight(sets, unit),
    },
    loads,
  );
  return sets.map((set) => {
    const weight = weights?.[warmups.indexOf(set)];
    return weight === undefined ? set : { ...set, weightKg: convertToKg(weight, unit) };
  });
}

interface RampUpdate extends RampSettings {
  /** The block before its working weight changed. */
  previousBlock: WorkoutBlock;
  /** Whether the user chose the set's weight. */
  isEdited: (setId: string) => boolean;
}

/** Moves the block's ramp to its new working weight, until one of its warm-ups is done. */
export function updateWarmupRamp(
  workout: Workout,
  { previousBlock, isEdited, unit, loads }: RampUpdate,
  now: number,
): Workout {
  const block = findBlock(workout, previousBlock.id);
  if (!block || block.sets.some((set) => set.done && isWarmupSet(set))) return workout;
  const sets = block.sets.filter((set) => !isWarmupSet(set) || !isEdited(set.id));
  return rescaleWarmupSets(sets, previousBlock.sets, { unit, loads })
    .filter(isWarmupSet)
    .reduce((result, { id, weightKg }) => updateSets(result, [id], { weightKg }, now), workout);
}
