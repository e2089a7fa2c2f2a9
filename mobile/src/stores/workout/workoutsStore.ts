import type { Workout } from '@rackmates/core/models/workouts';
import { shallow } from 'zustand/shallow';
import type { EntityRecords } from '../../services/outbox/types';
import { getVisibleWorkout } from '../../services/training/visibleWorkout';
import { getSavedWorkout, type WorkoutEntity } from '../../services/training/workoutKind';
import { createEmitter } from '../../utils/emitter';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';

/** Each field keeps its identity until its content changes, so a tick leaves the last three alone. */
interface WorkoutsState {
  /** The active, recent and unsynced workouts. Older ones are in the history replica. */
  workoutsById: Readonly<Record<string, Workout>>;
  /** Latest activity first. There are several after two devices each started one offline. */
  activeWorkoutIds: readonly string[];
  /** Latest start first. */
  finishedWorkouts: readonly Workout[];
  /** The finished workouts with a change that the server has not acknowledged. */
  unsyncedWorkouts: readonly Workout[];
  /** Deleted workouts that data fetched earlier may still contain. */
  deletedWorkoutIds: readonly string[];
}

/** A save on this device or a change from the server. Eviction of an old workout is not one. */
export interface WorkoutChange {
  workoutId: string;
  /** `null` when the device did not hold the workout. */
  previous: Workout | null;
  /** `null` after a discard or deletion. */
  current: Workout | null;
  /** `server` covers acknowledgements, downloads, other devices and auto-finish. */
  origin: 'device' | 'server';
}

export const useWorkoutsStore = createAccountStore<WorkoutsState>({
  workoutsById: {},
  activeWorkoutIds: [],
  finishedWorkouts: [],
  unsyncedWorkouts: [],
  deletedWorkoutIds: [],
});

const workoutChanges = createEmitter<WorkoutChange>();
export const onWorkoutChange = workoutChanges.subscribe;

export const selectFinishedWorkouts = (state: WorkoutsState): readonly Workout[] =>
  state.finishedWorkouts;

export function getWorkout(workoutId: string): Workout | undefined {
  return useWorkoutsStore.getState().workoutsById[workoutId];
}

export function useWorkout(workoutId: string): Workout | undefined {
  return useWorkoutsStore(({ workoutsById }) => workoutsById[workoutId]);
}

/** Stores the workout at once and queues it. A block or set is removed only through `deletedIds`. */
export function saveWorkout(workout: Workout): void {
  getSession().training.saveWorkout(workout);
}

/** As `saveWorkout` and cheaper, for a new workout or for a tick or the finish of `previous`. */
export function saveWorkoutProgress(workout: Workout, previous?: Workout): void {
  getSession().training.saveWorkoutProgress(workout, previous);
}

/** Discards an active workout or deletes a finished one, which the device need not hold. */
export function deleteWorkout(workoutId: string, seenCopy?: Workout): void {
  getSession().training.deleteWorkout(workoutId, seenCopy);
}

function deriveState(records: EntityRecords<WorkoutEntity>, state: WorkoutsState): WorkoutsState {
  const reuseIfEqual = <Value>(previous: Value, next: Value): Value =>
    shallow(previous, next) ? previous : next;
  const workouts = Object.values(records).flatMap(({ entity }) => getVisibleWorkout(entity) ?? []);
  const workoutsById = Object.fromEntries(workouts.map((workout) => [workout.id, workout]));
  const activeIds = workouts
    .filter(({ status }) => status === 'active')
    .sort((left, right) => right.lastActivityAt - left.lastActivityAt)
    .map(({ id }) => id);
  const finished = workouts
    .filter(({ status }) => status === 'finished')
    .sort((left, right) => right.startedAt - left.startedAt || (left.id < right.id ? 1 : -1));
  const unsynced = finished.filter(({ id }) => records[id]?.sync.status !== 'synced');
  const deletedIds = Object.keys(records).filter((id) => !workoutsById[id]);
  return {
    workoutsById: reuseIfEqual(state.workoutsById, workoutsById),
    activeWorkoutIds: reuseIfEqual(state.activeWorkoutIds, activeIds),
    finishedWorkouts: reuseIfEqual(state.finishedWorkouts, finished),
    unsyncedWorkouts: reuseIfEqual(state.unsyncedWorkouts, unsynced),
    deletedWorkoutIds: reuseIfEqual(state.deletedWorkoutIds, deletedIds),
  };
}

export function applyWorkoutRecords(
  records: EntityRecords<WorkoutEntity>,
  previousRecords: EntityRecords<WorkoutEntity>,
): void {
  const { activeWorkoutIds } = useWorkoutsStore.getState();
  useWorkoutsStore.setState((state) => deriveState(records, state));
  for (const [workoutId, { entity, sync }] of Object.entries(records)) {
    const previousRecord = previousRecords[workoutId];
    const previous = getSavedWorkout(previousRecord?.entity);
    const current = getSavedWorkout(entity);
    if (previousRecord && previous === current) continue;
    const origin = sync.status === 'synced' ? 'server' : 'device';
    workoutChanges.emit({ workoutId, previous, current, origin });
  }
  // A snapshot holds every active workout, so an evicted one has ended on another device.
  for (const workoutId of activeWorkoutIds.filter((id) => !records[id])) {
    const previous = getSavedWorkout(previousRecords[workoutId]?.entity);
    workoutChanges.emit({ workoutId, previous, current: null, origin: 'server' });
  }
}
