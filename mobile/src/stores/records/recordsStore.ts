import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import type { MainLift } from '@rackmates/core/models/exercises';
import type { PersonalRecord } from '@rackmates/core/models/records';
import type { Workout } from '@rackmates/core/models/workouts';
import { findLiftRecord } from '@rackmates/core/rules/ranks';
import { listWorkoutPrs } from '@rackmates/core/rules/records';
import { getExercise } from '../exercises/exercisesStore';
import { getHistorySummary, type HistorySummary } from '../history/summaryStore';

/** The set rows share one result per workout version. */
const resultsByWorkout = new WeakMap<Workout, { summary: HistorySummary; prs: PersonalRecord[] }>();

/** Takes an active or a recent workout. */
export function getWorkoutPrs(workout: Workout, summary = getHistorySummary()): PersonalRecord[] {
  const result = resultsByWorkout.get(workout);
  if (result?.summary === summary) return result.prs;
  const prs = listWorkoutPrs(workout, getExercise, summary.recordCandidates);
  resultsByWorkout.set(workout, { summary, prs });
  return prs;
}

/** Returns the variant that holds the user's rank in `lift`, such as the sumo deadlift. */
export function getRankedExerciseId(lift: MainLift): string {
  const record = findLiftRecord(getHistorySummary().recordCandidates, lift);
  return record?.exerciseId ?? EXERCISE_IDS_BY_MAIN_LIFT[lift][0];
}
