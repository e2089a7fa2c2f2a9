import { MAX_REPS } from '../../models/limits';
import { computeMean } from '../mean';
import {
  countVotes,
  getRecency,
  matchValue,
  weighByRecency,
  weighBySimilarity,
  type Choice,
  type Feature,
} from './choiceModel';
import type { PastSet, SetNumbers, SuggestionContext } from './context';

const COMMON_REPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 20];
const REP_CHANGES = [-5, -3, -2, -1, 0, 1, 2, 3, 5];

const isIrregular = (reps: number): boolean => reps % 2 !== 0 && reps % 5 !== 0;
const getReps = ({ reps }: SetNumbers): number => reps;
const getSetChange = (set: PastSet) => set.previous && set.reps - set.previous.reps;

/** Returns the reps at `weight` that equal `set` by Epley's formula. */
export function estimateReps(set: SetNumbers, weight: number): number {
  if (weight === 0 || set.weight === 0) return set.reps;
  return Math.max(1, ((30 + set.reps) * set.weight) / weight - 30);
}

function measureDistance(reference: number | undefined): Feature {
  return (reps) =>
    reference === undefined ? 0 : Math.log1p(Math.abs(reps - reference) / (1 + 0.2 * reference));
}

/** Describes the choice of the next set's reps, given its `weight`. */
export function buildRepsChoice(context: SuggestionContext, weight: number): Choice {
  const { currentSet, doneSets, previous, pastSets, slotSets } = context;
  const [lastTime] = slotSets;
  const base = previous ?? currentSet;
  const direction = Math.sign(weight - base.weight);
  const getBase = (set: PastSet) => (previous ? set.previous : set.lastTime);
  const sameDirectionSets = pastSets.filter(
    (set) => Math.sign(set.weight - (getBase(set)?.weight ?? NaN)) === direction,
  );
  const sameWeightSets = pastSets.filter((set) => set.weight === weight);
  const sameWeightSlotSets = slotSets.filter((set) => set.weight === weight);
  const maxReps = Math.max(
    ...[base, ...doneSets, ...pastSets.slice(0, 15)].map((set) => estimateReps(set, weight)),
  );
  const lastTimeReps = (lastTime ?? base).reps;
  const lastTimeDirection = Math.sign(weight - (lastTime ?? base).weight);
  const sessionChanges = countVotes(
    pastSets.filter(
      (set) => Math.sign(set.weight - (set.lastTime?.weight ?? NaN)) === lastTimeDirection,
    ),
    (set) => set.lastTime && set.reps - set.lastTime.reps,
    weighByRecency,
  );
  const usage = countVotes(pastSets, getReps, weighByRecency);
  const changeSizes = [
    ...doneSets.slice(1).map(({ reps }, index) => reps - (doneSets[index]?.reps ?? reps)),
    ...pastSets.slice(0, 30).flatMap((set) => (set.lastTime ? set.reps - set.lastTime.reps : [])),
  ].map(Math.abs);
  const usualChange = computeMean([1, 1, ...changeSizes]) ?? 1;
  const oddShare =
    computeMean([
      0.4,
      ...[...doneSets, ...pastSets.slice(0, 30)].map(({ reps }) => Number(isIrregular(reps))),
    ]) ?? 0;
  const meanSetChange =
    computeMean(
      sameDirectionSets.slice(0, 10).map((set) => set.reps - (getBase(set) ?? set).reps),
    ) ?? 0;
  const applyToChange =
    (feature: Feature): Feature =>
    (reps) =>
      feature(reps - base.reps);

  const features: Choice['features'] = {
    isPrefilled: matchValue(currentSet.reps),
    isUnchanged: matchValue(base.reps),
    isSameSet: matchValue(direction === 0 ? base.reps : undefined),
    staysUnchanged: matchValue(doneSets.at(-2)?.reps === base.reps ? base.reps : undefined),
    repeatsChange: matchValue(2 * base.reps - (doneSets.at(-2)?.reps ?? NaN)),
    isLastTime: matchValue(lastTime?.reps),
    followsLastTime: matchValue(lastTime?.previous?.reps === base.reps ? lastTimeReps : undefined),
    isUsed: (reps) => Math.sign(usage(reps)),
    isEven: (reps) => Number(reps % 2 === 0),
    isMultipleOfFive: (reps) => Number(reps % 5 === 0),
    irregularityByHabit: (reps) => Number(isIrregular(reps)) * Math.log(oddShare),
    logUsageVotes: (reps) => Math.log(usage(reps) + 1 / (2 + pastSets.length)) / 2,
    usageVotes: usage,
    similarUsageVotes: countVotes(
      pastSets,
      getReps,
      (set) => getRecency(set, 0.5) * set.similarity,
    ),
    todayVotes: countVotes(doneSets, getReps),
    slotVotes: countVotes(slotSets, getReps, weighBySimilarity),
    sameWeightVotes: countVotes(sameWeightSets, getReps, weighBySimilarity),
    sameWeightSlotVotes: countVotes(sameWeightSlotSets, getReps, weighBySimilarity),
    successorVotes: countVotes(
      sameDirectionSets.filter((set) => getBase(set)?.reps === base.reps),
      getReps,
      weighByRecency,
    ),
    changeVotes: applyToChange(
      countVotes(sameDirectionSets, (set) => set.reps - (getBase(set) ?? set).reps, weighByRecency),
    ),
    slotChangeVotes: applyToChange(countVotes(slotSets, getSetChange, weighBySimilarity)),
    sessionChangeVotes: (reps) => sessionChanges(reps - lastTimeReps),
    direction: applyToChange(Math.sign),
    directionByWeight: applyToChange((change) => Math.sign(change) * direction),
    isAboveLastTime: (reps) => Number(reps > lastTimeReps && lastTimeDirection <= 0),
    distanceByHabit: applyToChange((change) => Math.log1p(Math.abs(change) / usualChange)),
    distanceFromUsualChange: measureDistance(Math.max(1, base.reps + meanSetChange)),
    distanceFromTodayMean: measureDistance(computeMean(doneSets.map(getReps))),
    distanceFromRecentMean: measureDistance(computeMean(pastSets.slice(0, 20).map(getReps))),
    distanceFromBase: measureDistance(base.reps),
    distanceAtSameWeight: measureDistance(direction === 0 ? base.reps : undefined),
    distanceAboveBase: (reps) =>
      measureDistance(base.reps)(direction < 0 ? base.reps : Math.max(reps, base.reps)),
    distanceFromEstimate: measureDistance(estimateReps(base, weight)),
    distanceFromLastTime: measureDistance(lastTime && estimateReps(lastTime, weight)),
    distanceFromSlotMean: measureDistance(computeMean(slotSets.slice(0, 4).map(getReps))),
    distanceFromWeightMean: measureDistance(computeMean(sameWeightSets.slice(0, 4).map(getReps))),
    distanceFromWeightSlot: measureDistance(sameWeightSlotSets[0]?.reps),
    distanceAboveMax: (reps) => measureDistance(maxReps)(Math.max(reps, maxReps)),
  };
  const candidates = new Set([
    ...COMMON_REPS,
    ...[...pastSets, ...doneSets].map(getReps),
    ...[base, currentSet].flatMap(({ reps }) => REP_CHANGES.map((change) => reps + change)),
  ]);
  return {
    candidates: [...candidates].filter((reps) => reps >= 1 && reps <= MAX_REPS),
    features,
    // A lighter, equal or heavier weight, in a first set and then in a later one.
    caseIndex: (previous ? 4 : 1) + direction,
  };
}
