import { findCatalogExercise } from '../catalog/exercises';
import type { Exercise } from '../models/exercises';
import type { GymDraft } from '../models/gyms';
import { MAX_WEIGHT_KG } from '../models/limits';
import type { Unit } from '../models/primitives';
import { hasEquipment, mergeWeights } from './gyms';
import { listPlateLoads, type PlateLoadInput } from './plates';
import {
  convertFromKg,
  convertToKg,
  convertWeight,
  getDisplayWeight,
  isExactWeight,
} from './units';
import { getWeightSetting, type WeightPreference } from './weightSettings';

/** The loads that one exercise can have, in the user's unit. */
export interface AvailableLoads {
  weightStep: number;
  /** The lightest load, from which the steps count; by default 0. */
  minWeight?: number;
  /** A gym's loads in ascending order, which replace the steps. */
  weights?: readonly number[];
}

export interface LoadContext {
  exercise: Pick<Exercise, 'id' | 'barType'>;
  preference: WeightPreference;
  /** The user's unit. */
  unit: Unit;
  gym?: GymDraft;
}

/** Above the floating-point error of a percentage or a unit conversion. */
const TOLERANCE = 1e-6;

/** `weights` is ascending and not empty. */
function findNearestWeight(weights: readonly number[], target: number): number {
  return weights.reduce((nearest, weight) =>
    Math.abs(weight - target) < Math.abs(nearest - target) - TOLERANCE ? weight : nearest,
  );
}

function addSteps({ weightStep, minWeight = 0 }: AvailableLoads, stepCount: number): number {
  return Math.round((minWeight + Math.max(0, stepCount) * weightStep) * 1000) / 1000;
}

/** Returns the available load that is nearest to `weight`; a tie goes down. */
export function roundLoad(weight: number, loads: AvailableLoads): number {
  const { weightStep, minWeight = 0, weights } = loads;
  if (weights) return findNearestWeight(weights, weight);
  return addSteps(loads, Math.ceil((weight - minWeight) / weightStep - 0.5 - TOLERANCE));
}

/** Returns the nearest available load above (1) or below (-1) `weight`, if there is one. */
export function findAdjacentLoad(
  weight: number,
  direction: 1 | -1,
  loads: AvailableLoads,
): number | undefined {
  const isBeyond = (load: number): boolean => (load - weight) * direction > TOLERANCE;
  const stepCount = Math.round((weight - (loads.minWeight ?? 0)) / loads.weightStep);
  const weights = loads.weights ?? [-1, 0, 1].map((offset) => addSteps(loads, stepCount + offset));
  return direction === 1 ? weights.find(isBeyond) : weights.findLast(isBeyond);
}

/** Returns the exercise's bar, or the gym's nearest to it, in the gym's unit if there is a gym. */
export function getBarWeight({ preference, unit, gym }: Omit<LoadContext, 'exercise'>): number {
  const barWeight = getWeightSetting(preference, 'barWeight', gym?.unit ?? unit);
  if (barWeight === 0 || !gym?.barWeights.length) return barWeight;
  return findNearestWeight(mergeWeights(gym.barWeights), barWeight);
}

/** Returns no load for an exercise whose equipment the gym does not list by weight. */
function listGymLoads(context: LoadContext, gym: GymDraft): number[] {
  const { id, barType } = context.exercise;
  if (barType === 'barbell' && hasEquipment(gym, 'barbell')) {
    const maxWeight = convertFromKg(MAX_WEIGHT_KG, gym.unit);
    return listPlateLoads(getBarWeight(context), gym.plates, maxWeight);
  }
  const equipment = findCatalogExercise(id)?.equipment ?? barType;
  return equipment === 'dumbbell' ? mergeWeights(gym.dumbbellWeights) : [];
}

export function computeAvailableLoads(context: LoadContext): AvailableLoads {
  const { exercise, preference, unit, gym } = context;
  const weightStep = getWeightSetting(preference, 'weightStep', unit);
  const weights = gym
    ? listGymLoads(context, gym).map((weight) => convertWeight(weight, gym.unit, unit))
    : [];
  if (weights.length > 0) return { weightStep, minWeight: weights[0], weights };
  const minWeight = exercise.barType === 'barbell' ? getBarWeight({ preference, unit }) : 0;
  return { weightStep, minWeight };
}

/**
 * Returns the gym's load one step from `weight`: the next dumbbell, or on a bar the nearest to a
 * whole step. Outside the gym's loads, and without a gym, there is none.
 */
export function stepGymLoad(
  weight: number,
  direction: 1 | -1,
  loads: AvailableLoads,
  barType: Exercise['barType'],
): number | undefined {
  if (!loads.weights?.some((load) => load > weight - TOLERANCE)) return undefined;
  const adjacentLoad = findAdjacentLoad(weight, direction, loads);
  if (adjacentLoad === undefined || barType !== 'barbell') return adjacentLoad;
  const steppedLoad = roundLoad(weight + direction * loads.weightStep, loads);
  return (steppedLoad - adjacentLoad) * direction > 0 ? steppedLoad : adjacentLoad;
}

/** Returns the load to make in `plateUnit` for a weight that may have been typed in `typedUnit`. */
export function getPlateTargetWeight(weightKg: number, plateUnit: Unit, typedUnit: Unit): number {
  // 61.2 kg is how 135 lb is displayed, although it is slightly less.
  const isRetyped = plateUnit !== typedUnit && !isExactWeight(weightKg, plateUnit);
  return getDisplayWeight(weightKg + (isRetyped ? convertToKg(0.05, typedUnit) : 0), plateUnit);
}

/** Returns the plate calculator's input for a set, in the gym's unit if there is a gym. */
export function buildPlateLoadInput(
  weightKg: number,
  context: Omit<LoadContext, 'exercise'>,
): PlateLoadInput {
  const { gym } = context;
  const unit = gym?.unit ?? context.unit;
  return {
    targetWeight: getPlateTargetWeight(weightKg, unit, context.unit),
    barWeight: getBarWeight(context),
    unit,
    plates: gym && hasEquipment(gym, 'barbell') ? gym.plates : undefined,
  };
}
