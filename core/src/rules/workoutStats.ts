import type { ExerciseLookup, TrackingType } from '../models/exercises';
import type { SetEntry, SetValues, Workout } from '../models/workouts';
import { SECOND_MS } from './calendar';
import { concatLists } from './structure';
import { getSetMeasure, getSignedWeightKg, TRACKING_DEFINITIONS, type SetField } from './tracking';

export const MIN_COUNTED_DURATION_SEC = 600;
export const MIN_COUNTED_DONE_SETS = 3;
/** Weights closer than this are equal, which absorbs the error of a unit conversion. */
export const WEIGHT_TOLERANCE_KG = 0.005;

export type WorkoutBlocks = Pick<Workout, 'blocks'>;

export function listSets({ blocks }: WorkoutBlocks): SetEntry[] {
  return concatLists(blocks.map(({ sets }) => sets));
}

/** Merges the blocks of each exercise, in order of first appearance. Omits exercises with no done set. */
export function groupDoneSetsByExercise({ blocks }: WorkoutBlocks): Map<string, SetEntry[]> {
  const setsByExerciseId = new Map<string, SetEntry[]>();
  for (const { exerciseId, sets } of blocks) {
    const doneSets = sets.filter((set) => set.done);
    if (doneSets.length === 0) continue;
    setsByExerciseId.set(
      exerciseId,
      setsByExerciseId.get(exerciseId)?.concat(doneSets) ?? doneSets,
    );
  }
  return setsByExerciseId;
}

/** Returns the distinct exercise ids of `workouts`, in order of first appearance. */
export function listExerciseIds(workouts: readonly WorkoutBlocks[]): string[] {
  const exerciseIds = new Set<string>();
  for (const { blocks } of workouts) for (const block of blocks) exerciseIds.add(block.exerciseId);
  return [...exerciseIds];
}

export function countDoneSets({ blocks }: WorkoutBlocks): number {
  return blocks.reduce((count, { sets }) => count + sets.filter((set) => set.done).length, 0);
}

/** Assistance is not load. */
export function computeVolumeKg({ blocks }: WorkoutBlocks, getExercise: ExerciseLookup): number {
  let volumeKg = 0;
  for (const { exerciseId, sets } of blocks) {
    const { trackingType } = getExercise(exerciseId);
    for (const set of sets) {
      if (set.done) volumeKg += Math.max(0, getSignedWeightKg(set, trackingType)) * set.reps;
    }
  }
  return volumeKg;
}

/** Returns 0 until the workout has ended. */
export function getDurationSec({
  startedAt,
  endedAt,
}: Pick<Workout, 'startedAt' | 'endedAt'>): number {
  return Math.max(0, Math.floor(((endedAt ?? startedAt) - startedAt) / SECOND_MS));
}

/** Whether the workout counts toward weekly goals, drops and challenges. */
export function isCountedWorkout(workout: Workout): boolean {
  return (
    workout.status === 'finished' &&
    workout.importId === null &&
    getDurationSec(workout) >= MIN_COUNTED_DURATION_SEC &&
    countDoneSets(workout) >= MIN_COUNTED_DONE_SETS
  );
}

/** A higher score is better: less assistance, and less time over a distance. */
export function getFieldScore(set: SetValues, field: SetField, trackingType: TrackingType): number {
  if (field === 'weightKg') return getSignedWeightKg(set, trackingType);
  if (field === 'durationSec' && set.distanceM) return -(set.durationSec || Number.MAX_VALUE);
  return set[field] ?? 0;
}

/** Returns the best set by the type's `ranking`. A set of 0 reps is never the top set. */
export function findTopSet<Set extends SetValues>(
  doneSets: readonly Set[],
  trackingType: TrackingType,
): Set | null {
  const compareSets = (left: Set, right: Set): number =>
    TRACKING_DEFINITIONS[trackingType].ranking
      .map(
        (field) =>
          getFieldScore(left, field, trackingType) - getFieldScore(right, field, trackingType),
      )
      .find((difference) => Math.abs(difference) > WEIGHT_TOLERANCE_KG) ?? 0;
  return doneSets
    .filter((set) => set.reps > 0 || getSetMeasure(trackingType, set) !== 'reps')
    .reduce<Set | null>((top, set) => (!top || compareSets(set, top) > 0 ? set : top), null);
}
