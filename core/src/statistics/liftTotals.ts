import { MAIN_LIFTS } from '../catalog/mainLifts';
import type { LiftChange } from '../models/comparisons';
import type { Unit } from '../models/primitives';
import type { Rank } from '../models/records';
import { getLiftRank } from '../rules/ranks';
import { getDisplayWeight, roundToDecimals } from '../rules/units';

/** A value of each of two users over the `liftCount` main lifts that both have. */
export interface SharedLiftValues {
  liftCount: number;
  own: number;
  mate: number;
}

const sumValues = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** Adds the estimated maxes as they are displayed in `unit`, so that a total equals the sum of its rows. */
export function computeLiftTotals(
  ownRanks: readonly Rank[],
  mateRanks: readonly Rank[],
  unit: Unit,
): SharedLiftValues | null {
  const lifts = MAIN_LIFTS.filter((lift) =>
    [ownRanks, mateRanks].every((ranks) => getLiftRank(ranks, lift).e1rmKg > 0),
  );
  if (lifts.length === 0) return null;
  const computeTotal = (ranks: readonly Rank[]): number =>
    roundToDecimals(
      sumValues(lifts.map((lift) => getDisplayWeight(getLiftRank(ranks, lift).e1rmKg, unit, 1))),
      1,
    );
  return { liftCount: lifts.length, own: computeTotal(ownRanks), mate: computeTotal(mateRanks) };
}

/** Averages the percentages, so that a light lift weighs as much as a heavy one. */
export function computeMeanChanges(changes: readonly LiftChange[]): SharedLiftValues | null {
  const sharedChanges = changes.flatMap(({ ownPercent: own, matePercent: mate }) =>
    own === null || mate === null ? [] : { own, mate },
  );
  const liftCount = sharedChanges.length;
  if (liftCount === 0) return null;
  const computeMean = (side: 'own' | 'mate'): number =>
    roundToDecimals(sumValues(sharedChanges.map((change) => change[side])) / liftCount, 1);
  return { liftCount, own: computeMean('own'), mate: computeMean('mate') };
}
