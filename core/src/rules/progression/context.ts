import type { Exercise, ExerciseLookup } from '../../models/exercises';
import { MAX_WEIGHT_KG } from '../../models/limits';
import type { Unit } from '../../models/primitives';
import type { ExercisePerformance } from '../../models/training';
import { roundLoad, type AvailableLoads } from '../availableLoads';
import { MAX_EPLEY_REPS } from '../recordValues';
import { TRACKING_DEFINITIONS } from '../tracking';
import { convertFromKg, convertToKg } from '../units';
import { WEIGHT_TOLERANCE_KG } from '../workoutStats';

/** Everything about one lifter that progression reads. */
export interface ProgressionContext {
  /** The latest performances, in no order, to the depth that `listHistoryDepths` gives. */
  performances: readonly ExercisePerformance[];
  unit: Unit;
  getExercise: ExerciseLookup;
  getAvailableLoads: (exerciseId: string) => AvailableLoads;
}

/** Whether the weight is all that is lifted, so that it can be scaled by an estimated max. */
export function hasWholeLoad({ trackingType }: Exercise): boolean {
  return TRACKING_DEFINITIONS[trackingType].weightRole === 'load';
}

/** Returns the empty bar of a barbell lift, and 0 for any other exercise. */
export function getMinWeightKg(context: ProgressionContext, exerciseId: string): number {
  const exercise = context.getExercise(exerciseId);
  return exercise.barType === 'barbell' && hasWholeLoad(exercise)
    ? convertToKg(context.getAvailableLoads(exerciseId).minWeight ?? 0, context.unit)
    : 0;
}

/** Rounds a load that was calculated from `sourceKg`. From a source below the bar, plain steps apply. */
export function roundWeightKg(
  context: ProgressionContext,
  exerciseId: string,
  weightKg: number,
  sourceKg: number,
): number {
  const { unit } = context;
  const loads = context.getAvailableLoads(exerciseId);
  const { weightStep, minWeight = 0 } = loads;
  const isInRange = sourceKg >= convertToKg(minWeight, unit) - WEIGHT_TOLERANCE_KG;
  const weight = roundLoad(convertFromKg(weightKg, unit), isInRange ? loads : { weightStep });
  return Math.min(MAX_WEIGHT_KG, convertToKg(weight, unit));
}

/** Returns the weight for `targetReps` that has the Epley estimate of `weightKg` for `reps`. */
export function scaleByEstimatedMax(weightKg: number, reps: number, targetReps: number): number {
  // The formula overestimates long sets, so those beyond MAX_EPLEY_REPS never raise the weight further.
  const countedReps = Math.min(reps, Math.max(MAX_EPLEY_REPS, targetReps));
  return (weightKg * (30 + countedReps)) / (30 + targetReps);
}
