import type { PlatePairs } from '../models/gyms';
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
  /** By default, any number of each of `PLATE_WEIGHTS`. */
  plates?: readonly PlatePairs[];
}

export interface PlateLoad {
  platesPerSide: number[];
  /** The bar and its plates. */
  loadedWeight: number;
  status: 'exact' | 'nearestLower' | 'belowBar';
}

/** Integer arithmetic keeps a conversion error from dropping a plate. */
export const convertToHundredths = (weight: number): number => Math.round(weight * 100);

export function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

/**
 * Solves the bounded subset-sum problem for all totals up to `maxHundredths`, in multiples of
 * `divisor`. `sizes` is lightest first, and `sizeCounts[total]` is the length of its shortest prefix
 * that can make `total`, or -1.
 */
function buildTotalsTable(plates: readonly PlatePairs[], maxHundredths: number) {
  const sizes = plates
    .map((plate) => ({ ...plate, pairHundredths: convertToHundredths(2 * plate.weight) }))
    .filter(({ pairHundredths, pairCount }) => pairHundredths > 0 && pairCount > 0)
    .sort((left, right) => left.weight - right.weight);
  const divisor = sizes.map((size) => size.pairHundredths).reduce(getGreatestCommonDivisor, 0) || 1;
  const allHundredths = sizes.reduce((sum, size) => sum + size.pairHundredths * size.pairCount, 0);
  const length = Math.floor(Math.min(maxHundredths, allHundredths) / divisor) + 1;
  const sizeCounts = new Int32Array(length).fill(-1, 1);
  const usedPairCounts = new Int32Array(length);
  sizes.forEach(({ pairHundredths, pairCount }, sizeIndex) => {
    const stride = pairHundredths / divisor;
    usedPairCounts.fill(0);
    for (let total = stride; total < length; total += 1) {
      if (sizeCounts[total] !== -1 || sizeCounts[total - stride] === -1) continue;
      const usedPairCount = (usedPairCounts[total - stride] ?? 0) + 1;
      if (usedPairCount > pairCount) continue;
      usedPairCounts[total] = usedPairCount;
      sizeCounts[total] = sizeIndex + 1;
    }
  });
  return { sizes, divisor, sizeCounts };
}

/** Returns the heaviest total within `maxHundredths`, with as many of each heavier plate as it allows. */
function selectPlatesExactly(plates: readonly PlatePairs[], maxHundredths: number): number[] {
  const { sizes, divisor, sizeCounts } = buildTotalsTable(plates, maxHundredths);
  let total = sizeCounts.length - 1;
  while (sizeCounts[total] === -1) total -= 1;
  return sizes.reduceRight<number[]>((selected, size, lighterSizeCount) => {
    const stride = size.pairHundredths / divisor;
    const canComplete = (count: number): boolean => {
      const sizeCount = sizeCounts[total - count * stride] ?? -1;
      return sizeCount !== -1 && sizeCount <= lighterSizeCount;
    };
    let pairCount = Math.min(size.pairCount, Math.floor(total / stride));
    while (!canComplete(pairCount)) pairCount -= 1;
    total -= pairCount * stride;
    return selected.concat(Array<number>(pairCount).fill(size.weight));
  }, []);
}

function selectPlatesGreedily(unit: Unit, maxHundredths: number): number[] {
  let remainingHundredths = maxHundredths;
  return PLATE_WEIGHTS[unit].flatMap((weight) => {
    const pairHundredths = convertToHundredths(2 * weight);
    const pairCount = Math.floor(remainingHundredths / pairHundredths);
    remainingHundredths -= pairCount * pairHundredths;
    return Array<number>(pairCount).fill(weight);
  });
}

function assertValidInput({ targetWeight, barWeight, plates = [] }: PlateLoadInput): void {
  if (!Number.isFinite(targetWeight) || !Number.isFinite(barWeight)) {
    throw new RangeError(
      `targetWeight and barWeight must be finite, received ${targetWeight} and ${barWeight}`,
    );
  }
  for (const { weight, pairCount } of plates) {
    if (!Number.isFinite(weight) || weight <= 0 || !Number.isInteger(pairCount) || pairCount < 0) {
      throw new RangeError(
        `plates need a positive weight and a non-negative integer pairCount, received ${weight} and ${pairCount}`,
      );
    }
  }
}

/** Returns the heaviest load up to `targetWeight`, preferring heavier plates. */
export function computePlateLoad(input: PlateLoadInput): PlateLoad {
  assertValidInput(input);
  const { targetWeight, barWeight, unit, plates } = input;
  const barHundredths = convertToHundredths(barWeight);
  const maxHundredths = convertToHundredths(targetWeight) - barHundredths;
  if (maxHundredths < 0) {
    return { platesPerSide: [], loadedWeight: barHundredths / 100, status: 'belowBar' };
  }
  const platesPerSide = plates
    ? selectPlatesExactly(plates, maxHundredths)
    : selectPlatesGreedily(unit, maxHundredths);
  const hundredths = platesPerSide.reduce((sum, plate) => sum + convertToHundredths(2 * plate), 0);
  const status = hundredths === maxHundredths ? 'exact' : 'nearestLower';
  return { platesPerSide, loadedWeight: (barHundredths + hundredths) / 100, status };
}

/** Returns every load up to `maxWeight` that the bar and `plates` can make, in ascending order. */
export function listPlateLoads(
  barWeight: number,
  plates: readonly PlatePairs[],
  maxWeight: number,
): number[] {
  const barHundredths = convertToHundredths(barWeight);
  const maxHundredths = Math.floor(maxWeight * 100) - barHundredths;
  const { divisor, sizeCounts } = buildTotalsTable(plates, maxHundredths);
  const loads: number[] = [];
  sizeCounts.forEach((sizeCount, total) => {
    if (sizeCount !== -1) loads.push((barHundredths + total * divisor) / 100);
  });
  return loads;
}
