import type { SetValues, Workout } from '../models/workouts';
import { convertToLocalTime, DAY_MS, HOUR_MS, MINUTE_MS } from '../rules/calendar';

/** Two apps that record one workout are started at most this far apart. */
const MAX_START_DIFFERENCE_MS = 2 * HOUR_MS;
/** The share of sets that two records of one workout have in common. */
const MIN_SET_OVERLAP = 0.75;
/** Nobody repeats this many sets twice in a day, so their times of day need not agree. */
const MIN_DISTINCTIVE_SET_COUNT = 6;
/** Covers an app's rounding of a converted weight. */
const WEIGHT_TOLERANCE_KG = 0.25;
/** Bounds the comparisons for a day with very many workouts. */
const MAX_CANDIDATE_COUNT = 8;

export type WorkoutIdentity = Pick<Workout, 'name' | 'startedAt' | 'endedAt' | 'timeZone'>;
export type ComparedSet = Pick<SetValues, 'weightKg' | 'reps'> & Partial<SetValues>;

export interface ComparedWorkout extends WorkoutIdentity {
  /** The done sets. */
  sets: readonly ComparedSet[];
  /** Its catalogue exercises; `null` stands for a custom one. */
  exerciseIds: readonly (string | null)[];
  /** It comes from the same file, where only a repeated request makes a duplicate. */
  isSameImport?: boolean;
}

const getLocalTime = ({ startedAt, timeZone }: WorkoutIdentity): number =>
  convertToLocalTime(startedAt, timeZone);
const isSamePeriod = (left: number, right: number, periodMs: number): boolean =>
  Math.floor(left / periodMs) === Math.floor(right / periodMs);

/** Returns, for each entry, the stored workouts that start close enough to be the same workout. */
export function listDuplicateCandidates<Stored extends WorkoutIdentity>(
  entries: readonly WorkoutIdentity[],
  storedWorkouts: readonly Stored[],
): Stored[][] {
  const stored = storedWorkouts.map((workout) => ({ workout, localTime: getLocalTime(workout) }));
  return entries.map((entry) => {
    const entryTime = getLocalTime(entry);
    const getDistanceMs = ({ workout, localTime }: (typeof stored)[number]): number =>
      Math.min(Math.abs(localTime - entryTime), Math.abs(workout.startedAt - entry.startedAt)) +
      Number(workout.name !== entry.name);
    return stored
      .filter(
        (other) =>
          isSamePeriod(other.localTime, entryTime, DAY_MS) ||
          getDistanceMs(other) <= MAX_START_DIFFERENCE_MS,
      )
      .sort((left, right) => getDistanceMs(left) - getDistanceMs(right))
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ workout }) => workout);
  });
}

/** Returns the share of the larger list that has an equal set in the other. Apps name exercises differently, so only values count. */
function computeSetOverlap(
  leftSets: readonly ComparedSet[],
  rightSets: readonly ComparedSet[],
): number {
  const getAmount = ({ reps, durationSec }: ComparedSet): number => reps || -(durationSec ?? 0);
  const compareSets = (left: ComparedSet, right: ComparedSet): number =>
    getAmount(left) - getAmount(right) || left.weightKg - right.weightKg;
  const unmatchedSets = [...rightSets].sort(compareSets).reverse();
  let matchCount = 0;
  for (const set of [...leftSets].sort(compareSets)) {
    const getDifference = (): number => {
      const other = unmatchedSets.at(-1);
      return other ? compareSets(other, set) : Infinity;
    };
    while (getDifference() < -WEIGHT_TOLERANCE_KG) unmatchedSets.pop();
    if (getDifference() > WEIGHT_TOLERANCE_KG) continue;
    unmatchedSets.pop();
    matchCount += 1;
  }
  return matchCount / Math.max(1, leftSets.length, rightSets.length);
}

/** Returns 0 for different workouts, and a higher number the more two records of one workout agree. */
function scoreMatch(entry: ComparedWorkout, stored: ComparedWorkout): number {
  const [entryTime, storedTime] = [getLocalTime(entry), getLocalTime(stored)];
  const differenceMs = Math.min(
    Math.abs(entryTime - storedTime),
    Math.abs(entry.startedAt - stored.startedAt),
  );
  // A file without times puts every workout at noon.
  const hasTimes = [entryTime, storedTime].every((time) => time % DAY_MS !== DAY_MS / 2);
  const hasSameName = entry.name === stored.name;
  const sharesExercise = entry.exerciseIds.some(
    (id) => id !== null && stored.exerciseIds.includes(id),
  );
  const mayShareExercise =
    sharesExercise || [...entry.exerciseIds, ...stored.exerciseIds].includes(null);
  const overlap = mayShareExercise ? computeSetOverlap(entry.sets, stored.sets) : 0;
  const hasSameSets = overlap >= MIN_SET_OVERLAP;
  const hasSameStart = differenceMs < MINUTE_MS;

  let isMatch: boolean;
  if (stored.isSameImport) {
    isMatch =
      differenceMs === 0 && entry.endedAt === stored.endedAt && (hasSameName || hasSameSets);
  } else if (hasSameStart) {
    isMatch =
      hasSameSets ||
      (hasTimes ? hasSameName || sharesExercise : hasSameName && (sharesExercise || overlap > 0));
  } else {
    const mayDifferInTime = !hasTimes || entry.sets.length >= MIN_DISTINCTIVE_SET_COUNT;
    isMatch = hasSameSets && (mayDifferInTime || differenceMs <= MAX_START_DIFFERENCE_MS);
  }
  return isMatch ? 1 + 4 * Number(hasSameStart) + 2 * overlap + Number(hasSameName) : 0;
}

/** Returns the indexes of the entries that the user already has. A stored workout accounts for at most one entry. */
export function findDuplicateIndexes(
  entries: readonly ComparedWorkout[],
  candidatesByEntry: readonly (readonly ComparedWorkout[])[],
): Set<number> {
  const pairs = entries
    .flatMap((entry, index) =>
      (candidatesByEntry[index] ?? []).map((stored) => ({
        index,
        stored,
        score: scoreMatch(entry, stored),
      })),
    )
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score);
  const duplicateIndexes = new Set<number>();
  const matchedWorkouts = new Set<ComparedWorkout>();
  for (const { index, stored } of pairs) {
    if (duplicateIndexes.has(index) || matchedWorkouts.has(stored)) continue;
    duplicateIndexes.add(index);
    matchedWorkouts.add(stored);
  }
  return duplicateIndexes;
}
