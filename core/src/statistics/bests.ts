import type { ExerciseLookup, TrackingType } from '../models/exercises';
import type { SetEntry, SetValues } from '../models/workouts';
import { getRecordValues } from '../rules/recordValues';
import { groupDoneSetsByExercise, type WorkoutBlocks } from '../rules/workoutStats';
import {
  findBestSet,
  getSetValue,
  isImprovement,
  listPaceRecords,
  type BestMetric,
} from './metrics';
import { getPaceDistanceM } from './paceDistances';

const MAX_RECORD_REPS = 20;

interface RepMax {
  reps: number;
  weightKg: number;
}

interface EarlierBest {
  metric: BestMetric;
  value: number;
  /** Absent for a whole session. */
  set?: SetValues;
}

export interface ExerciseBests {
  /** The heaviest set of each rep count. */
  repMaxes: readonly RepMax[];
  /** One per metric, except that `pace` has those of `listPaceRecords`. */
  bests: readonly EarlierBest[];
}

export type BestsByExerciseId = Readonly<Record<string, ExerciseBests>>;

export interface NewBest {
  exerciseId: string;
  /** `weight` is the best weight for at least the set's reps. */
  metric: BestMetric | 'weight';
  value: number;
  set: SetEntry;
}

/** Returns the heaviest set of at least `minReps` reps, and of those the one with the most reps. */
function findRepRecord<Set extends RepMax>(sets: readonly Set[], minReps: number): Set | undefined {
  let best: Set | undefined;
  for (const set of sets) {
    if (set.reps < minReps) continue;
    if (!best || (set.weightKg - best.weightKg || set.reps - best.reps) > 0) best = set;
  }
  return best;
}

/** Returns an entry for each rep count from 1 to `MAX_RECORD_REPS` that a set has reached. */
export function listRepRecords<Set extends RepMax>(
  sets: readonly Set[],
): { minReps: number; set: Set }[] {
  return Array.from({ length: MAX_RECORD_REPS }, (_, index) => index + 1).flatMap((minReps) => {
    const set = findRepRecord(sets, minReps);
    return set ? { minReps, set } : [];
  });
}

export const getRecordReps = ({ reps }: RepMax): number => Math.min(reps, MAX_RECORD_REPS);

/** More reps than ever count only with at least the weight of the longest earlier set. */
function beatsRepRecord(set: RepMax, repMaxes: readonly RepMax[]): boolean {
  const record = findRepRecord(repMaxes, getRecordReps(set));
  if (record) return isImprovement('weight', set.weightKg, record.weightKg);
  const longestSet = findRepRecord(repMaxes, Math.max(...repMaxes.map(({ reps }) => reps)));
  return longestSet !== undefined && !isImprovement('weight', longestSet.weightKg, set.weightKg);
}

/** The set is the one that takes the session past `previousValue`. */
function findSessionVolumeBest(
  sets: readonly SetEntry[],
  trackingType: TrackingType,
  previousValue: number,
): { set: SetEntry; value: number } | undefined {
  let value = 0;
  let passingSet: SetEntry | undefined;
  for (const set of sets) {
    value += getSetValue('setVolume', set, trackingType) ?? 0;
    if (set.type !== 'warmup' && isImprovement('sessionVolume', value, previousValue))
      passingSet ??= set;
  }
  return passingSet && { set: passingSet, value };
}

/** A longer time over no more distance is only slower. */
function beatsBest({ set, value }: Pick<NewBest, 'set' | 'value'>, earlier: EarlierBest): boolean {
  const isOnlySlower =
    earlier.metric === 'duration' &&
    set.distanceM &&
    !isImprovement('distance', set.distanceM, earlier.set?.distanceM ?? 0);
  return !isOnlySlower && isImprovement(earlier.metric, value, earlier.value);
}

/** A longer distance than ever counts only with a faster pace than over the longest earlier one. */
function beatsPaceRecord(
  { set, value }: Pick<NewBest, 'set' | 'value'>,
  bests: readonly EarlierBest[],
): boolean {
  const records = bests.filter(({ metric }) => metric === 'pace');
  const minDistanceM = getPaceDistanceM(set.distanceM);
  const record =
    records.find((best) => getPaceDistanceM(best.set?.distanceM) >= minDistanceM) ?? records.at(-1);
  return record !== undefined && isImprovement('pace', value, record.value);
}

/** Returns what `workout` improves on `earlierBests`. A first value or a warm-up is not a new best. */
export function listNewBests(
  workout: WorkoutBlocks,
  getExercise: ExerciseLookup,
  earlierBests: BestsByExerciseId,
): NewBest[] {
  return [...groupDoneSetsByExercise(workout)].flatMap(([exerciseId, sets]) => {
    const { repMaxes = [], bests = [] } = earlierBests[exerciseId] ?? {};
    const { trackingType } = getExercise(exerciseId);
    const loadedSets = sets.filter((set) => getRecordValues(set, trackingType).weight !== null);
    const repBests = loadedSets
      .filter((set) => beatsRepRecord(set, repMaxes))
      .filter((set) => findRepRecord(loadedSets, getRecordReps(set)) === set)
      .map((set): NewBest => ({ exerciseId, metric: 'weight', value: set.weightKg, set }));
    const otherBests = bests.flatMap((earlier): NewBest[] => {
      const { metric } = earlier;
      if (metric === 'pace') return [];
      const best =
        metric === 'sessionVolume'
          ? findSessionVolumeBest(sets, trackingType, earlier.value)
          : findBestSet(metric, sets, trackingType);
      return best && beatsBest(best, earlier) ? [{ exerciseId, metric, ...best }] : [];
    });
    const paceBests = listPaceRecords(sets, trackingType)
      .filter((best) => beatsPaceRecord(best, bests))
      .map((best): NewBest => ({ exerciseId, metric: 'pace', ...best }));
    return [...repBests, ...otherBests, ...paceBests].filter(({ set }) => set.type !== 'warmup');
  });
}
