import type { Equipment } from '../catalog/equipment';
import { optionalEquipmentSchema, type Gym, type GymDraft, type PlatePairs } from '../models/gyms';
import { MAX_PLATE_PAIRS, MAX_PLATE_SIZES_PER_GYM } from '../models/limits';
import type { Unit } from '../models/primitives';
import { PLATE_WEIGHTS } from './plates';

/** Returns the weights from `minWeight` to at most `maxWeight`. */
export function listWeightRange(minWeight: number, maxWeight: number, step: number): number[] {
  const length = Math.floor((maxWeight - minWeight) / step + 1e-9) + 1;
  return Array.from({ length }, (_, index) => Math.round((minWeight + index * step) * 100) / 100);
}

/** Returns the equipment of a typical commercial gym. */
export function createGymDraft(name: string, unit: Unit): GymDraft {
  return {
    name,
    unit,
    barWeights: unit === 'kg' ? [10, 15, 20] : [25, 35, 45],
    plates: PLATE_WEIGHTS[unit].map((weight, index) => ({
      weight,
      pairCount: index === 0 ? 6 : 2,
    })),
    dumbbellWeights: unit === 'kg' ? listWeightRange(2.5, 50, 2.5) : listWeightRange(5, 100, 5),
    equipment: [...optionalEquipmentSchema.options],
  };
}

/** The id breaks a tie, so that every device chooses the same gym. */
export function findCurrentGym(gyms: readonly Gym[]): Gym | undefined {
  return gyms
    .filter(({ activatedAt }) => activatedAt !== null)
    .sort(
      (left, right) =>
        (right.activatedAt ?? 0) - (left.activatedAt ?? 0) || (left.id < right.id ? -1 : 1),
    )[0];
}

/** Without a gym, every kind is available. */
export function hasEquipment(gym: GymDraft | undefined, equipment: Equipment): boolean {
  if (!gym || equipment === 'bodyweight' || equipment === 'other') return true;
  if (equipment === 'barbell') return gym.barWeights.length > 0;
  if (equipment === 'dumbbell') return gym.dumbbellWeights.length > 0;
  if (equipment === 'plate') return gym.plates.some(({ pairCount }) => pairCount > 0);
  return gym.equipment.includes(equipment);
}

/** Returns the distinct weights of `lists` in ascending order. */
export function mergeWeights(...lists: (readonly number[])[]): number[] {
  return [...new Set(lists.flat())].sort((left, right) => left - right);
}

/** `change` may be negative. A size without pairs stays listed until a new size needs its entry. */
export function addPlatePairs(
  plates: readonly PlatePairs[],
  weight: number,
  change: number,
): PlatePairs[] {
  const storedCount = plates.find((plate) => plate.weight === weight)?.pairCount ?? 0;
  const pairCount = Math.min(MAX_PLATE_PAIRS, Math.max(0, storedCount + change));
  const otherPlates = plates.filter((plate) => plate.weight !== weight);
  return otherPlates
    .filter((plate) => plate.pairCount > 0 || otherPlates.length < MAX_PLATE_SIZES_PER_GYM)
    .concat({ weight, pairCount })
    .sort((left, right) => right.weight - left.weight);
}
