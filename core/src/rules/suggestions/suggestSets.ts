import type { SetTarget } from '../../models/workouts';
import { rankCandidates } from './choiceModel';
import { REPS_COEFFICIENTS, WEIGHT_COEFFICIENTS } from './coefficients';
import {
  buildContext,
  type SetNumbers,
  type SuggestionContext,
  type SuggestionInput,
} from './context';
import { buildRepsChoice } from './repsChoice';
import { countEditTaps } from './tapCounts';
import { buildWeightChoice } from './weightChoice';

const MAX_SUGGESTIONS = 3;
const MAX_WEIGHT_COUNT = 8;
const MAX_OUTCOME_COUNT = 50;
/** Of the likeliest weight's probability. */
const MIN_WEIGHT_SHARE = 0.01;

interface SuggestionOptions {
  /** By default every weight is. That of `currentSet` always is. */
  isWeightAllowed?: (weight: number) => boolean;
  /** Suggests only the likeliest reps at the weight of `currentSet`. */
  isWeightFixed?: boolean;
  /** Any weight but that of `currentSet` is suggested only with these reps. */
  plannedReps?: Pick<SetTarget, 'reps' | 'maxReps'>;
}

interface Outcome extends SetNumbers {
  probability: number;
}

/** Returns the likeliest values of the next set, likeliest first. */
function predictOutcomes(
  context: SuggestionContext,
  { isWeightAllowed = () => true, isWeightFixed, plannedReps }: SuggestionOptions,
): Outcome[] {
  const followsPlan = ({ weight, reps }: SetNumbers): boolean =>
    !plannedReps ||
    weight === context.currentSet.weight ||
    (reps >= plannedReps.reps && reps <= (plannedReps.maxReps ?? plannedReps.reps));
  const weights = rankCandidates(buildWeightChoice(context), WEIGHT_COEFFICIENTS)
    .filter(
      ({ value }) =>
        value === context.currentSet.weight || (!isWeightFixed && isWeightAllowed(value)),
    )
    .slice(0, MAX_WEIGHT_COUNT);
  return weights
    .filter(({ probability }) => probability >= MIN_WEIGHT_SHARE * (weights[0]?.probability ?? 0))
    .flatMap(({ value: weight, probability }) =>
      rankCandidates(buildRepsChoice(context, weight), REPS_COEFFICIENTS).map((reps) => ({
        weight,
        reps: reps.value,
        probability: probability * reps.probability,
      })),
    )
    .filter(followsPlan)
    .sort((left, right) => right.probability - left.probability)
    .slice(0, MAX_OUTCOME_COUNT);
}

/** Selects greedily, then reconsiders each choice given the others. A suggestion can be edited further. */
function minimizeExpectedTaps(
  outcomes: readonly Outcome[],
  { currentSet, weightStep }: SuggestionContext,
): SetNumbers[] {
  const steps = { weight: weightStep, reps: 1 };
  const rowTapCounts = outcomes.map((outcome) => countEditTaps(currentSet, outcome, steps));
  const options = outcomes
    .filter((_, index) => rowTapCounts[index] !== 0)
    .map((set) => ({
      set,
      tapCounts: outcomes.map((outcome) => 1 + countEditTaps(set, outcome, steps)),
    }));
  let selected: typeof options = [];
  for (let round = 0; round < 2 * MAX_SUGGESTIONS; round += 1) {
    const others = selected.slice(1 - MAX_SUGGESTIONS);
    const minTapCounts = rowTapCounts.map((tapCount, index) =>
      others.reduce((min, { tapCounts }) => Math.min(min, tapCounts[index] ?? min), tapCount),
    );
    const remaining = options.filter((option) => !others.includes(option));
    const expectedTapCounts = remaining.map(({ tapCounts }) =>
      outcomes.reduce(
        (sum, { probability }, index) =>
          sum + probability * Math.min(minTapCounts[index] ?? 0, tapCounts[index] ?? 0),
        0,
      ),
    );
    const best = remaining[expectedTapCounts.indexOf(Math.min(...expectedTapCounts))];
    selected = best ? [...others, best] : others;
  }
  return selected.map(({ set }) => set);
}

/**
 * Returns up to three values for the next set that differ from `currentSet` and save the most taps
 * on average, lightest first. Without any earlier set there is none.
 */
export function suggestSets(input: SuggestionInput & SuggestionOptions): SetNumbers[] {
  const context = buildContext(input);
  if (!context.previous && context.pastSets.length === 0) return [];
  const outcomes = predictOutcomes(context, input);
  const sets = input.isWeightFixed
    ? outcomes.filter(({ reps }) => reps !== context.currentSet.reps).slice(0, MAX_SUGGESTIONS)
    : minimizeExpectedTaps(outcomes, context);
  return sets
    .map(({ weight, reps }) => ({ weight, reps }))
    .sort((left, right) => left.weight - right.weight || left.reps - right.reps);
}
