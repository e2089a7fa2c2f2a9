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
import { roundWeight, type PastSet, type SetNumbers, type SuggestionContext } from './context';

const STEP_COUNTS = [-4, -2, -1, 0, 1, 2, 3, 4];

const getWeight = ({ weight }: SetNumbers): number => weight;
const getSetChange = (set: PastSet) => set.previous && set.weight - set.previous.weight;
const getSessionChange = (set: PastSet) => set.lastTime && set.weight - set.lastTime.weight;
const getSign = (change: number | undefined) => change && Math.sign(change);

function listCandidates(context: SuggestionContext, baseWeight: number): number[] {
  const { currentSet, doneSets, pastSets, weightStep } = context;
  const changes = pastSets
    .filter(({ sessionAge }) => sessionAge < 6)
    .flatMap((set) => [getSetChange(set) ?? 0, getSessionChange(set) ?? 0]);
  const usesSmallerSteps = [...pastSets, ...doneSets].some(({ weight }) => weight % weightStep > 0);
  const stepCounts = usesSmallerSteps ? [...STEP_COUNTS, 0.5] : STEP_COUNTS;
  const weights = [
    ...[...pastSets, ...doneSets].map(getWeight),
    ...changes.map((change) => baseWeight + change),
    ...[baseWeight, currentSet.weight].flatMap((weight) =>
      stepCounts.map((stepCount) => weight + stepCount * weightStep),
    ),
  ];
  return [...new Set(weights.map(roundWeight))].filter((weight) => weight >= 0);
}

/** Describes the choice of the next set's weight. */
export function buildWeightChoice(context: SuggestionContext): Choice {
  const { currentSet, doneSets, previous, pastSets, slotSets, weightStep } = context;
  const [lastTime] = slotSets;
  const base = previous ?? currentSet;
  const latestSets = pastSets.filter(({ sessionAge }) => sessionAge === 0);
  const sameIndexSets = slotSets.filter(({ index }) => index === doneSets.length);
  const successors = pastSets.filter((set) => set.previous?.weight === base.weight);
  const topWeight = Math.max(currentSet.weight, ...latestSets.map(getWeight));
  const maxWeight = Math.max(base.weight, ...pastSets.map(getWeight));
  const todayChange = base.weight - (doneSets.at(-2) ?? base).weight;
  const shiftedWeight = base.weight + ((lastTime && getSetChange(lastTime)) ?? 0);
  const recentSets = [base, ...pastSets.slice(0, 12)];
  const usualReps = computeMean(recentSets.map(({ reps }) => reps)) ?? 0;
  const repSurplus = Math.tanh((3 * (base.reps - usualReps)) / (usualReps + 1));
  const hasLostReps = Number(base.reps < (doneSets.at(-2)?.reps ?? 0));
  const hadLostReps = Number((latestSets.at(-1)?.reps ?? 0) < (latestSets[0]?.reps ?? 0));

  const measureDistance =
    (reference: number): Feature =>
    (weight) =>
      Math.log1p(Math.abs(weight - reference) / (0.1 * Math.abs(reference) + weightStep));
  const applyToChange =
    (feature: Feature): Feature =>
    (weight) =>
      feature(weight - base.weight);
  const applyToDirection =
    (feature: Feature): Feature =>
    (weight) =>
      feature(Math.sign(weight - base.weight));
  const getChange = previous ? getSetChange : getSessionChange;
  const changes = pastSets.slice(0, 40).flatMap((set) => getChange(set) ?? []);
  const usualChange =
    computeMean([weightStep, todayChange, ...changes].filter(Boolean).map(Math.abs)) ?? weightStep;
  const lastTimeDirection = Math.sign(base.weight - (lastTime?.previous ?? base).weight);
  const usage = countVotes(pastSets, getWeight, weighByRecency);

  const features: Choice['features'] = {
    isPrefilled: matchValue(currentSet.weight),
    isUnchanged: matchValue(base.weight),
    isLastTime: matchValue(lastTime?.weight),
    isSecondLastTime: matchValue(slotSets[1]?.weight),
    isLastTop: matchValue(topWeight),
    isLastFinal: matchValue(latestSets.at(-1)?.weight),
    isLastNextSlot: matchValue(latestSets[doneSets.length + 1]?.weight),
    repeatsChange: matchValue(todayChange === 0 ? undefined : base.weight + todayChange),
    isUsed: (weight) => Math.sign(usage(weight)),
    isZero: matchValue(0),
    isStepMultiple: (weight) => Number(weight % weightStep === 0),
    isDoubleStepChange: applyToChange((change) => Number(change % (2 * weightStep) === 0)),
    isQuadrupleStepChange: applyToChange((change) => Number(change % (4 * weightStep) === 0)),
    isAboveLastTop: (weight) => Number(weight > topWeight),
    isAboveMax: (weight) => Number(weight > maxWeight),
    isBelowLastTime: (weight) => Number(weight < (lastTime?.weight ?? 0)),
    usageVotes: usage,
    recentUsageVotes: countVotes(pastSets, getWeight, (set) => getRecency(set, 0.4)),
    todayVotes: countVotes(doneSets, getWeight),
    slotVotes: countVotes(slotSets, getWeight, weighBySimilarity),
    successorVotes: countVotes(successors, getWeight, weighByRecency),
    slotSuccessorVotes: countVotes(
      successors.filter(({ index }) => index === doneSets.length),
      getWeight,
      weighBySimilarity,
    ),
    sameRepsChangeVotes: applyToChange(
      countVotes(
        pastSets.filter((set) => set.previous?.reps === base.reps),
        getSetChange,
        weighBySimilarity,
      ),
    ),
    slotChangeVotes: applyToChange(countVotes(sameIndexSets, getSetChange, weighBySimilarity)),
    setChangeVotes: applyToChange(countVotes(pastSets, getSetChange, weighByRecency)),
    sessionChangeVotes: applyToChange(countVotes(pastSets, getSessionChange, weighByRecency)),
    slotDirectionVotes: applyToDirection(
      countVotes(
        sameIndexSets,
        (set) => getSign(getSetChange(set) ?? getSessionChange(set)),
        weighBySimilarity,
      ),
    ),
    directionVotes: applyToDirection(
      countVotes(pastSets, (set) => getSign(getChange(set)), weighByRecency),
    ),
    directionByLastTime: applyToDirection((direction) => direction * lastTimeDirection),
    directionAtTop: applyToDirection((direction) => direction * Number(base.weight >= topWeight)),
    dropByRepSurplus: applyToDirection((direction) => Math.min(0, direction) * repSurplus),
    isUnusedBelowMax: (weight) =>
      Number(usage(weight) === 0 && weight < maxWeight) * Math.log10(1 + pastSets.length),
    distanceFromUsualChange: applyToChange(
      (change) => change && Math.abs(Math.log(Math.abs(change) / usualChange)),
    ),
    distanceFromSlotMean: measureDistance(
      computeMean(slotSets.slice(0, 4).map(getWeight)) ?? base.weight,
    ),
    direction: applyToDirection((direction) => direction),
    staysAtTop: matchValue(base.weight >= topWeight ? base.weight : undefined),
    staysAtZero: matchValue(base.weight === 0 ? 0 : undefined),
    directionByRepSurplus: applyToDirection((direction) => direction * repSurplus),
    directionAfterLostReps: applyToDirection(
      (direction) => direction * (previous ? hasLostReps : hadLostReps),
    ),
    distanceFromBase: measureDistance(base.weight),
    distanceFromLastTime: measureDistance((lastTime ?? base).weight),
    distanceFromShifted: measureDistance(shiftedWeight),
    distanceFromLastTop: measureDistance(topWeight),
    distanceAboveMax: (weight) => measureDistance(maxWeight)(Math.max(weight, maxWeight)),
  };
  // The first set, the second, and a later one after a lighter, equal or heavier weight.
  const caseIndex = doneSets.length < 2 ? doneSets.length : 3 + Math.sign(todayChange);
  return { candidates: listCandidates(context, base.weight), features, caseIndex };
}
