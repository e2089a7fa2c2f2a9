import type { GymDraft } from '../../models/gyms';
import type { Unit } from '../../models/primitives';
import type { RackLifter } from '../../models/racks';
import type { RackEquipment } from '../../models/rackSharing';
import { getBarWeight, getPlateTargetWeight } from '../availableLoads';
import { createGymDraft, hasEquipment } from '../gyms';
import { computePlateLoad, convertToHundredths, type PlateLoad } from '../plates';
import { countPlatePairs, planLoadings, type PlateStack } from './loadingPlan';
import { sortLifters } from './rackQueue';

/** Weights are in the rack's unit. */
export interface RackLoading {
  currentLoad: PlateLoad;
  nextLoad: PlateLoad;
}

/** Returns a gym's standard bar and its plates, or those of a typical gym in `unit`. */
export function createRackEquipment(unit: Unit, ownGym?: GymDraft): RackEquipment {
  const gym = ownGym && hasEquipment(ownGym, 'barbell') ? ownGym : createGymDraft('', unit);
  const preference = { barWeightKg: null, weightStepKg: null };
  const barWeight = getBarWeight({ preference, unit, gym });
  return { unit: gym.unit, barWeight, plates: gym.plates, chosenAt: 0 };
}

/** Returns the latest choice of any lifter, or else the equipment of the first to arrive. */
export function findRackEquipment(lifters: readonly RackLifter[]): RackEquipment | undefined {
  return sortLifters(lifters, ({ equipment }) => -equipment.chosenAt)[0]?.equipment;
}

/** Returns the plate calculator's loading. A weight that is not exact in the rack's unit was typed in the other. */
export function computeDefaultLoad(weightKg: number, equipment: RackEquipment): PlateLoad {
  const { unit } = equipment;
  const targetWeight = getPlateTargetWeight(weightKg, unit, unit === 'kg' ? 'lb' : 'kg');
  return computePlateLoad({ ...equipment, targetWeight });
}

const sumHundredths = (stack: PlateStack): number =>
  stack.reduce((sum, weight) => sum + convertToHundredths(2 * weight), 0);

/** The recorded plates apply unless the set's weight or the equipment has been changed since. */
function computeCurrentLoad(lifters: readonly RackLifter[], equipment: RackEquipment): PlateLoad {
  const [lifter] = sortLifters(lifters, ({ latestLoading }) => -(latestLoading?.takenAt ?? 0));
  const { weightKg = 0, platesPerSide = [] } = lifter?.latestLoading ?? {};
  const load = computeDefaultLoad(weightKg, equipment);
  const isAvailable = (weight: number): boolean =>
    platesPerSide.filter((plate) => plate === weight).length <=
    countPlatePairs(equipment.plates, weight);
  const isValid =
    sumHundredths(platesPerSide) === sumHundredths(load.platesPerSide) &&
    platesPerSide.every(isAvailable);
  return isValid ? { ...load, platesPerSide } : load;
}

/** A tick in turn asks for the plan that the screen already shows, and so never searches. */
let latestPlan: { key: string; stacks: readonly PlateStack[] } | undefined;

const getCachedPlan: typeof planLoadings = (...parameters) => {
  const key = JSON.stringify(parameters);
  if (latestPlan?.key !== key) latestPlan = { key, stacks: planLoadings(...parameters) };
  return latestPlan.stacks;
};

/** Returns what is on the bar, and the loading of the first of `roundWeightsKg` that suits the whole round. */
export function computeRackLoading(
  lifters: readonly RackLifter[],
  roundWeightsKg: readonly number[],
  equipment: RackEquipment,
): RackLoading {
  const currentLoad = computeCurrentLoad(lifters, equipment);
  const loads = roundWeightsKg.map((weightKg) => computeDefaultLoad(weightKg, equipment));
  const [stack = currentLoad.platesPerSide] = getCachedPlan(
    currentLoad.platesPerSide,
    loads.map(({ platesPerSide }) => platesPerSide),
    equipment.plates,
  );
  return { currentLoad, nextLoad: { ...(loads[0] ?? currentLoad), platesPerSide: [...stack] } };
}
