import type { Unit } from '../models/primitives';

/** Heaviest first. */
export const PLATE_WEIGHTS: Record<Unit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

/** Weights are in `unit`. */
export interface PlateLoadInput {
  targetWeight: number;
  barWeight: number;
  unit: Unit;
}

export interface PlateLoad {
  platesPerSide: number[];
  /** The bar and its plates. */
  loadedWeight: number;
  status: 'exact' | 'nearestLower' | 'belowBar';
}

const convertToHundredths = (weight: number): number => Math.round(weight * 100);

/** Fills each side greedily. Integer arithmetic keeps a conversion error from dropping a plate. */
export function computePlateLoad({ targetWeight, barWeight, unit }: PlateLoadInput): PlateLoad {
  if (!Number.isFinite(targetWeight) || !Number.isFinite(barWeight)) {
    throw new RangeError(
      `targetWeight and barWeight must be finite, received ${targetWeight} and ${barWeight}`,
    );
  }
  const targetHundredths = convertToHundredths(targetWeight);
  let loadedHundredths = convertToHundredths(barWeight);
  if (targetHundredths < loadedHundredths) {
    return { platesPerSide: [], loadedWeight: loadedHundredths / 100, status: 'belowBar' };
  }
  const platesPerSide: number[] = [];
  for (const plateWeight of PLATE_WEIGHTS[unit]) {
    const pairHundredths = 2 * convertToHundredths(plateWeight);
    while (loadedHundredths + pairHundredths <= targetHundredths) {
      platesPerSide.push(plateWeight);
      loadedHundredths += pairHundredths;
    }
  }
  const status = loadedHundredths === targetHundredths ? 'exact' : 'nearestLower';
  return { platesPerSide, loadedWeight: loadedHundredths / 100, status };
}
