import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import type { MainLift } from '@rackmates/core/models/exercises';
import {
  recordsBootstrapSchema,
  type PersonalRecord,
  type RecordsBootstrap,
} from '@rackmates/core/models/records';
import type { Workout } from '@rackmates/core/models/workouts';
import { findLiftRecord } from '@rackmates/core/rules/ranks';
import {
  listRecordCandidates,
  listWorkoutPrs,
  type RecordCandidate,
} from '@rackmates/core/rules/records';
import { shallow } from 'zustand/shallow';
import { createAccountStore } from '../account/accountStore';
import { getExercise, useExercisesStore } from '../exercises/exercisesStore';
import { useWorkoutsStore } from '../workout/workoutsStore';

/** The server's copy. The functions below overlay the device's workouts on it. */
const useRecordsStore = createAccountStore<RecordsBootstrap>(
  { revision: 0, workoutCount: 0, recentWorkoutIds: [], recentSince: 0, records: [] },
  { key: 'records', schema: recordsBootstrapSchema },
);

export function applyRecords(snapshot: RecordsBootstrap): void {
  if (snapshot.revision > useRecordsStore.getState().revision) useRecordsStore.setState(snapshot);
}

interface RecordOverlay {
  inputs: unknown[];
  candidates: readonly RecordCandidate[];
  prsByWorkout: WeakMap<Workout, PersonalRecord[]>;
}

let cachedOverlay: RecordOverlay | undefined;

/** No input changes on a tick, so the set rows share one overlay and one result per workout version. */
function getOverlay(): RecordOverlay {
  const { records } = useRecordsStore.getState();
  const { finishedWorkouts, deletedWorkoutIds } = useWorkoutsStore.getState();
  const { customExercisesById } = useExercisesStore.getState();
  const inputs = [records, finishedWorkouts, deletedWorkoutIds, customExercisesById];
  if (cachedOverlay && shallow(cachedOverlay.inputs, inputs)) return cachedOverlay;

  const localIds = new Set([...deletedWorkoutIds, ...finishedWorkouts.map(({ id }) => id)]);
  const candidates = [
    ...records.filter(({ workoutId }) => !localIds.has(workoutId)),
    ...finishedWorkouts.flatMap((workout) => listRecordCandidates(workout, getExercise)),
  ];
  cachedOverlay = { inputs, candidates, prsByWorkout: new WeakMap() };
  return cachedOverlay;
}

/** Calls `listener` whenever the result of a function below may have changed. */
export function subscribeToRecords(listener: () => void): () => void {
  const subscriptions = [useRecordsStore, useWorkoutsStore, useExercisesStore].map((store) =>
    store.subscribe(listener),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Returns the sets of finished workouts that hold or may hold a record, unsynced ones included. */
export function getRecordCandidates(): readonly RecordCandidate[] {
  return getOverlay().candidates;
}

/** Takes an active or a finished workout. */
export function getWorkoutPrs(workout: Workout): PersonalRecord[] {
  const { candidates, prsByWorkout } = getOverlay();
  const prs = prsByWorkout.get(workout) ?? listWorkoutPrs(workout, getExercise, candidates);
  prsByWorkout.set(workout, prs);
  return prs;
}

/** Returns the variant that holds the user's rank in `lift`, such as the sumo deadlift. */
export function getRankedExerciseId(lift: MainLift): string {
  const record = findLiftRecord(getRecordCandidates(), lift);
  return record?.exerciseId ?? EXERCISE_IDS_BY_MAIN_LIFT[lift][0];
}

/** Returns the server's count, adjusted by the finishes and deletions that it does not include yet. */
export function getWorkoutCount(): number {
  const { workoutCount, recentWorkoutIds, recentSince } = useRecordsStore.getState();
  const { finishedWorkouts, deletedWorkoutIds } = useWorkoutsStore.getState();
  const addedWorkouts = finishedWorkouts.filter(
    ({ id, revision, startedAt }) =>
      !recentWorkoutIds.includes(id) && (startedAt >= recentSince || revision === 0),
  );
  const removedIds = deletedWorkoutIds.filter((id) => recentWorkoutIds.includes(id));
  return workoutCount + addedWorkouts.length - removedIds.length;
}
