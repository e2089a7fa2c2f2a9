import type { Exercise } from '../../models/exercises';
import type { SetEntry, Workout } from '../../models/workouts';
import { updateSets } from '../editing/sets';
import { listWorkoutPrs, type RecordCandidate } from '../records';
import type { SuggestedValues } from './nextSet';

export interface RecordContext {
  workout: Workout;
  set: SetEntry;
  exercise: Exercise;
  /** The records of earlier workouts. */
  recordCandidates: readonly RecordCandidate[];
}

/** Whether ticking the set with `values` would mark it as a PR. */
export function wouldSetRecord(
  values: SuggestedValues,
  { workout, set, exercise, recordCandidates }: RecordContext,
): boolean {
  const blocks = workout.blocks.filter(({ exerciseId }) => exerciseId === exercise.id);
  const tickedWorkout = updateSets({ ...workout, blocks }, [set.id], { ...values, done: true }, 0);
  return listWorkoutPrs(tickedWorkout, () => exercise, recordCandidates).some(
    ({ setId }) => setId === set.id,
  );
}

/** Returns the fewest reps, up to `maxReps`, that would be a record at `weightKg`. */
export function findRecordReps(
  weightKg: number,
  maxReps: number,
  context: RecordContext,
): number | undefined {
  return Array.from({ length: maxReps }, (_, index) => index + 1).find((reps) =>
    wouldSetRecord({ weightKg, reps }, context),
  );
}
