/** A multinomial logit model: a candidate's log-probability is a weighted sum of its features. */
import type { PastSet } from './context';

export type Feature = (candidate: number) => number;

export interface Choice {
  candidates: number[];
  features: Record<string, Feature>;
  /** Selects one of each feature's coefficients. */
  caseIndex: number;
}

/** By feature name and case index. */
export type Coefficients = Record<string, readonly number[]>;

/** Keeps a few old votes from counting as much as many recent ones. */
const PRIOR_VOTE_WEIGHT = 0.3;

export function matchValue(value: number | undefined): Feature {
  return (candidate) => Number(value !== undefined && Math.abs(candidate - value) < 0.005);
}

export function getRecency({ sessionAge }: PastSet, decay: number): number {
  return decay ** sessionAge;
}

export const weighByRecency = (set: PastSet): number => getRecency(set, 0.85);
export const weighBySimilarity = (set: PastSet): number => getRecency(set, 0.8) * set.similarity;

/** Returns a feature that rises with a candidate's share of the votes. `undefined` abstains. */
export function countVotes<Voter>(
  voters: readonly Voter[],
  getValue: (voter: Voter) => number | undefined,
  getVoteWeight: (voter: Voter) => number = () => 1,
): Feature {
  const votesByHundredths = new Map<number, number>();
  let total = PRIOR_VOTE_WEIGHT;
  for (const voter of voters) {
    const value = getValue(voter);
    if (value === undefined) continue;
    const key = Math.round(value * 100);
    const voteWeight = getVoteWeight(voter);
    votesByHundredths.set(key, (votesByHundredths.get(key) ?? 0) + voteWeight);
    total += voteWeight;
  }
  return (candidate) =>
    Math.sqrt((votesByHundredths.get(Math.round(candidate * 100)) ?? 0) / total);
}

export function computeSoftmax(scores: readonly number[]): number[] {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maxScore));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

/** Returns the candidates, likeliest first. */
export function rankCandidates(
  { candidates, features, caseIndex }: Choice,
  coefficients: Coefficients,
): { value: number; probability: number }[] {
  const terms = Object.entries(features).map(([name, feature]) => ({
    feature,
    coefficient: coefficients[name]?.[caseIndex] ?? 0,
  }));
  const probabilities = computeSoftmax(
    candidates.map((value) =>
      terms.reduce((score, { feature, coefficient }) => score + coefficient * feature(value), 0),
    ),
  );
  return candidates
    .map((value, index) => ({ value, probability: probabilities[index] ?? 0 }))
    .sort((left, right) => right.probability - left.probability);
}
