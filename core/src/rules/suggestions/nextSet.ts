import type { Exercise } from '../../models/exercises';
import { MAX_REPS, MAX_WEIGHT_KG } from '../../models/limits';
import type { Unit } from '../../models/primitives';
import type { ExercisePerformance, PerformedSet } from '../../models/training';
import type { SetEntry, SetValues, Workout } from '../../models/workouts';
import { roundLoad, type AvailableLoads } from '../availableLoads';
import { countOccurrences, selectLastTimeSets } from '../prefill';
import { getSetMeasure } from '../tracking';
import { convertToKg, getDisplayWeight } from '../units';
import { isWarmupSet, type SetLocation } from '../workoutProgress';
import type { SetNumbers } from './context';
import { estimateReps } from './repsChoice';
import { suggestSets } from './suggestSets';

export type SuggestedValues = Pick<SetValues, 'weightKg' | 'reps'>;

interface NextSetInput extends SetLocation {
  workout: Workout;
  /** Of the set's exercise, in any order. */
  performances: readonly ExercisePerformance[];
  unit: Unit;
  loads: AvailableLoads;
  /** The user has chosen the set's weight. */
  isWeightEdited: boolean;
}

/** A converted weight is displayed with one decimal. */
const DISPLAY_TOLERANCE = 0.051;

export function acceptsSuggestions(set: SetEntry, { trackingType }: Exercise): boolean {
  return !isWarmupSet(set) && getSetMeasure(trackingType, set) === 'reps';
}

/** The row holds only the minimum, so the reps lie around those that equal the latest such set. */
function suggestAmrapReps(currentSet: SetNumbers, latestAmrapSet: SetNumbers): SetNumbers[] {
  const estimatedReps = Math.round(estimateReps(latestAmrapSet, currentSet.weight));
  const middleReps = Math.min(MAX_REPS - 1, Math.max(currentSet.reps + 2, estimatedReps));
  return [-1, 0, 1].map((offset) => ({ weight: currentSet.weight, reps: middleReps + offset }));
}

/** Applies `suggestSets` to a row. A weight that the user or the plan chose stays, and only reps vary. */
export function suggestNextSet(input: NextSetInput): SuggestedValues[] {
  const { workout, block, set, unit, loads } = input;
  const convertSet = ({ weightKg, reps }: SetValues): SetNumbers => ({
    weight: getDisplayWeight(weightKg, unit),
    reps,
  });
  const isWorkingSet = (candidate: PerformedSet): boolean => !isWarmupSet(candidate);
  const earlierBlocks = workout.blocks.slice(0, workout.blocks.indexOf(block));
  const occurrenceIndex = countOccurrences(earlierBlocks, block.exerciseId);
  const sessions = input.performances
    .map(({ startedAt, blocks }) => ({
      startedAt,
      sets: selectLastTimeSets(blocks, occurrenceIndex).filter(isWorkingSet),
    }))
    .sort((left, right) => left.startedAt - right.startedAt);
  const doneSets = block.sets.filter((candidate) => candidate.done && isWorkingSet(candidate));
  const currentSet = convertSet(set);

  const isWeightNew = [...doneSets, ...(sessions.at(-1)?.sets ?? [])].every(
    (earlierSet) => convertSet(earlierSet).weight !== currentSet.weight,
  );
  const isWeightFixed =
    input.isWeightEdited || Boolean(set.target && (set.target.load ?? isWeightNew));
  const minWeight = (loads.minWeight ?? 0) - DISPLAY_TOLERANCE;
  const isWeightAllowed = (weight: number): boolean =>
    weight >= (currentSet.weight < minWeight ? 0 : minWeight) &&
    convertToKg(weight, unit) <= MAX_WEIGHT_KG &&
    (!loads.weights || Math.abs(roundLoad(weight, loads) - weight) < DISPLAY_TOLERANCE);
  const latestAmrapSet = sessions
    .flatMap(({ sets }) => sets)
    .findLast(({ target }) => target?.isAmrap);

  const suggestions = set.target?.isAmrap
    ? suggestAmrapReps(currentSet, convertSet(latestAmrapSet ?? set))
    : suggestSets({
        sessions: sessions.map((session) => ({ ...session, sets: session.sets.map(convertSet) })),
        doneSets: doneSets.map(convertSet),
        currentSet,
        weightStep: loads.weightStep,
        isWeightAllowed,
        isWeightFixed,
        plannedReps: set.target ?? undefined,
      });
  return suggestions.map(({ weight, reps }) => ({
    weightKg: weight === currentSet.weight ? set.weightKg : convertToKg(weight, unit),
    reps,
  }));
}
