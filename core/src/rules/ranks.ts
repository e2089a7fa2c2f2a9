import { findMainLift, MAIN_LIFTS } from '../catalog/mainLifts';
import type { MainLift } from '../models/exercises';
import type { PersonalRecord, Rank } from '../models/records';
import type { RankStandard } from '../models/users';
import { WEIGHT_TOLERANCE_KG } from './workoutStats';

interface StandardDefinition {
  /** The default for a missing bodyweight, which turns the ratios into absolute thresholds. */
  referenceBodyweightKg: number;
  /** Multiplies `TIER_RATIOS_BY_LIFT`. */
  factorsByLift: Record<MainLift, number>;
}

export const RANK_STANDARDS: Record<RankStandard, StandardDefinition> = {
  default: {
    referenceBodyweightKg: 80,
    factorsByLift: { squat: 1, bench: 1, deadlift: 1, overheadPress: 1 },
  },
  womens: {
    referenceBodyweightKg: 65,
    factorsByLift: { squat: 0.75, bench: 0.65, deadlift: 0.75, overheadPress: 0.65 },
  },
};

/** The ratio of e1rm to bodyweight at which each of the tiers 1 to 7 starts. */
const TIER_RATIOS_BY_LIFT: Record<MainLift, readonly number[]> = {
  squat: [0.75, 1.1, 1.4, 1.75, 2.1, 2.4, 2.75],
  bench: [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2],
  deadlift: [1, 1.35, 1.65, 2, 2.4, 2.85, 3.25],
  overheadPress: [0.35, 0.5, 0.65, 0.8, 1, 1.15, 1.35],
};

export interface RankInput {
  lift: MainLift;
  e1rmKg: number;
  bodyweightKg: number | null;
  standard?: RankStandard;
}

/** Reveals the bodyweight, so it is computed on the owner's device and never transmitted. */
export interface RankProgress {
  nextTier: number;
  remainingKg: number;
  /** The position between the thresholds of the current and the next tier, from 0 to 1. */
  fraction: number;
}

type RecordValue = Pick<PersonalRecord, 'exerciseId' | 'type' | 'value'>;

/** Returns the e1rm at which each of the tiers 1 to 7 starts. */
export function getTierThresholdsKg(
  lift: MainLift,
  bodyweightKg: number | null,
  standard: RankStandard = 'default',
): number[] {
  const { factorsByLift, referenceBodyweightKg } = RANK_STANDARDS[standard];
  return TIER_RATIOS_BY_LIFT[lift].map(
    (ratio) => ratio * factorsByLift[lift] * (bodyweightKg ?? referenceBodyweightKg),
  );
}

/** Returns a tier from 0 (unranked) to 7. */
export function getRankTier({ lift, e1rmKg, bodyweightKg, standard }: RankInput): number {
  return getTierThresholdsKg(lift, bodyweightKg, standard).filter(
    (thresholdKg) => e1rmKg >= thresholdKg - WEIGHT_TOLERANCE_KG,
  ).length;
}

/** Returns `null` at the highest tier. */
export function getRankProgress(input: RankInput): RankProgress | null {
  const tier = getRankTier(input);
  const thresholdsKg = getTierThresholdsKg(input.lift, input.bodyweightKg, input.standard);
  const lowerKg = thresholdsKg[tier - 1] ?? 0;
  const upperKg = thresholdsKg[tier];
  if (upperKg === undefined) return null;
  return {
    nextTier: tier + 1,
    remainingKg: upperKg - input.e1rmKg,
    fraction: Math.max(0, (input.e1rmKg - lowerKg) / (upperKg - lowerKg)),
  };
}

/** Returns the best e1rm record among the exercises that count toward `lift`. */
export function findLiftRecord(
  records: readonly RecordValue[],
  lift: MainLift,
): RecordValue | undefined {
  return records
    .filter(({ type, exerciseId }) => type === 'e1rm' && findMainLift(exerciseId) === lift)
    .sort((left, right) => right.value - left.value)[0];
}

/** Returns a rank for each main lift that has an e1rm record. */
export function computeRanks(
  records: readonly RecordValue[],
  bodyweightKg: number | null,
  standard?: RankStandard,
): Rank[] {
  return MAIN_LIFTS.flatMap((lift) => {
    const e1rmKg = findLiftRecord(records, lift)?.value ?? 0;
    return e1rmKg > 0
      ? { lift, e1rmKg, tier: getRankTier({ lift, e1rmKg, bodyweightKg, standard }) }
      : [];
  });
}

/** A lift that `ranks` lacks has tier 0 and an `e1rmKg` of 0. */
export function getLiftRank(ranks: readonly Rank[], lift: MainLift): Rank {
  return ranks.find((rank) => rank.lift === lift) ?? { lift, tier: 0, e1rmKg: 0 };
}

/** Returns the members of `ranks` whose tier is higher than in `previousRanks`. */
export function listRankUps(previousRanks: readonly Rank[], ranks: readonly Rank[]): Rank[] {
  return ranks.filter(({ lift, tier }) => tier > getLiftRank(previousRanks, lift).tier);
}
