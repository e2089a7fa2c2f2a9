import type { ExerciseLookup, TrackingType } from '../models/exercises';
import type { SetEntry, SetValues, Workout } from '../models/workouts';
import { SECOND_MS } from './calendar';

export const MIN_COUNTED_DURATION_SEC = 600;
export const MIN_COUNTED_DONE_SETS = 3;
/** Weights closer than this are equal, which absorbs the error of a unit conversion. */
export const WEIGHT_TOLERANCE_KG = 0.005;

export type WorkoutBlocks = Pick<Workout, 'blocks'>;

/** Assistance is not load. */
function getLoadKg(set: SetValues, trackingType: TrackingType): number {
  return trackingType === 'assisted' ? 0 : set.weightKg;
}

/** Merges the blocks of each exercise, in order of first appearance. Omits exercises with no done set. */
export function groupDoneSetsByExercise({ blocks }: WorkoutBlocks): Map<string, SetEntry[]> {
  const setsByExerciseId = new Map<string, SetEntry[]>();
  for (const { exerciseId, sets } of blocks) {
    const doneSets = sets.filter((set) => set.done);
    if (doneSets.length === 0) continue;
    setsByExerciseId.set(exerciseId, [...(setsByExerciseId.get(exerciseId) ?? []), ...doneSets]);
  }
  return setsByExerciseId;
}

/** Returns the distinct exercise ids of `workouts`, in order of first appearance. */
export function listExerciseIds(workouts: readonly WorkoutBlocks[]): string[] {
  return [...new Set(workouts.flatMap(({ blocks }) => blocks.map(({ exerciseId }) => exerciseId)))];
}

export function countDoneSets({ blocks }: WorkoutBlocks): number {
  return blocks.reduce((count, { sets }) => count + sets.filter((set) => set.done).length, 0);
}

export function computeVolumeKg({ blocks }: WorkoutBlocks, getExercise: ExerciseLookup): number {
  let volumeKg = 0;
  for (const { exerciseId, sets } of blocks) {
    const { trackingType } = getExercise(exerciseId);
    for (const set of sets) {
      if (set.done) volumeKg += getLoadKg(set, trackingType) * set.reps;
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

/** Returns the heaviest set with a rep, ties going to more reps; for a timed exercise, the longest. */
export function findTopSet<Set extends SetValues>(
  doneSets: readonly Set[],
  trackingType: TrackingType,
): Set | null {
  const isTimed = trackingType === 'timed';
  const compareSets = (left: Set, right: Set): number => {
    const loadDifferenceKg = getLoadKg(left, trackingType) - getLoadKg(right, trackingType);
    if (isTimed) return (left.durationSec ?? 0) - (right.durationSec ?? 0) || loadDifferenceKg;
    return Math.abs(loadDifferenceKg) > WEIGHT_TOLERANCE_KG
      ? loadDifferenceKg
      : left.reps - right.reps;
  };
  return doneSets
    .filter((set) => isTimed || set.reps > 0)
    .reduce<Set | null>((top, set) => (!top || compareSets(set, top) > 0 ? set : top), null);
}
