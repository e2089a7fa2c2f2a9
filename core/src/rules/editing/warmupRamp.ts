import type { Exercise } from '../../models/exercises';
import type { Unit } from '../../models/primitives';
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
function getWorkingWeight({ sets }: WorkoutBlock, unit: Unit): number {
  return convertFromKg(sets.find((set) => !isWarmupSet(set))?.weightKg ?? 0, unit);
}

/** Whether the block is a lift with a weight that has neither been started nor given warm-ups. */
export function canAddWarmupRamp(block: WorkoutBlock, { trackingType }: Exercise): boolean {
  return (
    TRACKING_DEFINITIONS[trackingType].weightRole === 'load' &&
    tracksMeasure(trackingType, 'reps') &&
    getWorkingWeight(block, 'kg') > 0 &&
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
  return buildWarmupRamp(getWorkingWeight(block, unit), loads).reduce(
    (nextWorkout, { weight, reps }, index) => {
      const values = { weightKg: convertToKg(weight, unit), reps, durationSec: null };
      const set = createSet({ ...values, type: 'warmup' }, index, workout, context);
      return insertSet(nextWorkout, blockId, index, set, context.now);
    },
    workout,
  );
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
  const warmups = block.sets.filter((set) => isWarmupSet(set) && !isEdited(set.id));
  const weights = rescaleWarmupRamp(
    warmups.map(({ weightKg, reps }) => ({ weight: convertFromKg(weightKg, unit), reps })),
    {
      previousWeight: getWorkingWeight(previousBlock, unit),
      workingWeight: getWorkingWeight(block, unit),
    },
    loads,
  );
  return warmups.reduce((nextWorkout, { id }, index) => {
    const weight = weights?.[index];
    if (weight === undefined) return nextWorkout;
    return updateSets(nextWorkout, [id], { weightKg: convertToKg(weight, unit) }, now);
  }, workout);
}
