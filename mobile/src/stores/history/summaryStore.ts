import { recordsBootstrapSchema, type RecordsBootstrap } from '@rackmates/core/models/records';
import {
  exercisePerformanceSchema,
  type ExercisePerformance,
} from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { listPerformances } from '@rackmates/core/rules/lastTime';
import { listRecordCandidates, type RecordCandidate } from '@rackmates/core/rules/records';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { createAccountStore } from '../account/accountStore';
import { getExercise, useExercisesStore } from '../exercises/exercisesStore';
import { useWorkoutsStore } from '../workout/workoutsStore';

/**
 * What logging needs of the history without waiting for SQLite. Its size is bounded. The replica
 * supplies it, and the server does so while the replica is incomplete.
 */
export interface HistorySummary {
  /** The latest performances of every exercise, in no order. */
  performances: readonly ExercisePerformance[];
  /** The sets that hold or may hold a record. */
  recordCandidates: readonly RecordCandidate[];
}

type StoredRecords = Pick<RecordsBootstrap, 'records' | 'workoutCount'>;

const usePerformancesStore = createAccountStore<{ performances: ExercisePerformance[] }>(
  { performances: [] },
  {
    key: 'lastTime',
    getSchema: () => z.object({ performances: z.array(exercisePerformanceSchema) }),
  },
);

export const useStoredRecordsStore = createAccountStore<StoredRecords>(
  { records: [], workoutCount: 0 },
  {
    key: 'records',
    getSchema: () => recordsBootstrapSchema.pick({ records: true, workoutCount: true }),
  },
);

/** In one order, equal lists from the two sources cause no write and no render. */
function sortEntries<Entry extends { exerciseId: string; workoutId: string; type?: string }>(
  entries: readonly Entry[],
): Entry[] {
  const getKey = ({ exerciseId, workoutId, type = '' }: Entry): string =>
    exerciseId + workoutId + type;
  return [...entries].sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
}

export function storePerformances(performances: readonly ExercisePerformance[]): void {
  usePerformancesStore.setState((state) =>
    replaceEqualDeep(state, { performances: sortEntries(performances) }),
  );
}

export function storeRecords({ records, workoutCount }: StoredRecords): void {
  useStoredRecordsStore.setState(
    (state) => replaceEqualDeep(state, { records: sortEntries(records), workoutCount }),
    true,
  );
}

const useServerRevisionStore = createAccountStore({ revision: -1 });

/** Ignores a response that a later one has overtaken. */
export function storeServerRecords({ revision, ...records }: RecordsBootstrap): void {
  if (revision <= useServerRevisionStore.getState().revision) return;
  useServerRevisionStore.setState({ revision });
  storeRecords(records);
}

/** Cached per workout, so that finishing one does not summarise the other recent ones again. */
function createSummarizer<Entry>(
  listEntries: (workout: Workout) => Entry[],
): (storedEntries: readonly Entry[], workouts: readonly Workout[]) => Entry[] {
  const resultsByWorkout = new WeakMap<Workout, { exercises: unknown; entries: Entry[] }>();
  function getEntries(workout: Workout): Entry[] {
    const exercises = useExercisesStore.getState().customExercisesById;
    let result = resultsByWorkout.get(workout);
    if (result?.exercises !== exercises) {
      result = { exercises, entries: listEntries(workout) };
      resultsByWorkout.set(workout, result);
    }
    return result.entries;
  }
  return (storedEntries, workouts) => [...storedEntries, ...workouts.flatMap(getEntries)];
}

const addPerformances = createSummarizer((workout) => listPerformances(workout));
const addCandidates = createSummarizer((workout) => listRecordCandidates(workout, getExercise));

let cache: { inputs: unknown[]; summary: HistorySummary } | undefined;

/** A workout counts from the moment that it is saved. No input changes on a tick. */
export function getHistorySummary(): HistorySummary {
  const { performances } = usePerformancesStore.getState();
  const { records } = useStoredRecordsStore.getState();
  const { finishedWorkouts, deletedWorkoutIds } = useWorkoutsStore.getState();
  const { customExercisesById } = useExercisesStore.getState();
  const inputs = [performances, records, finishedWorkouts, deletedWorkoutIds, customExercisesById];
  if (cache?.inputs.every((input, index) => input === inputs[index])) return cache.summary;

  const heldIds = new Set([...deletedWorkoutIds, ...finishedWorkouts.map(({ id }) => id)]);
  const isOlder = ({ workoutId }: { workoutId: string }): boolean => !heldIds.has(workoutId);
  let recordCandidates: RecordCandidate[] | undefined;
  const summary = {
    performances: addPerformances(performances.filter(isOlder), finishedWorkouts),
    // Home reads only the performances.
    get recordCandidates() {
      return (recordCandidates ??= addCandidates(records.filter(isOlder), finishedWorkouts));
    },
  };
  cache = { inputs, summary };
  return summary;
}

/** `listener` also runs after each change of a workout. */
export function subscribeToSummary(listener: () => void): () => void {
  const subscriptions = [
    usePerformancesStore,
    useStoredRecordsStore,
    useWorkoutsStore,
    useExercisesStore,
  ].map((store) => store.subscribe(listener));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** `selectValue` also runs after each change of a workout, and must return a stable value. */
export function useHistorySummary<Value>(selectValue: (summary: HistorySummary) => Value): Value {
  return useSyncExternalStore(subscribeToSummary, () => selectValue(getHistorySummary()));
}
