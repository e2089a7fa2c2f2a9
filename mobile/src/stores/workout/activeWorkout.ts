import type { Workout } from '@rackmates/core/models/workouts';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import type { EditContext } from '@rackmates/core/rules/editing/sets';
import { completeSet, recordActivity, untickSet } from '@rackmates/core/rules/editing/workouts';
import { findSet, isRoundComplete, type SetLocation } from '@rackmates/core/rules/workoutProgress';
import { getNow, getServices } from '../../services/appServices';
import { clampValue } from '../../utils/clampValue';
import { getCurrentUser } from '../account/authStore';
import { getExercisePreference } from '../exercises/exercisesStore';
import { startRest, stopRest, useRestStore } from './restStore';
import { getWorkout, saveWorkout, useWorkoutsStore } from './workoutsStore';

export function createEditContext(): EditContext {
  return { now: getNow(), generateId: getServices().generateId };
}

/** Latest activity first. */
export function listActiveWorkouts(): Workout[] {
  return useWorkoutsStore.getState().activeWorkoutIds.flatMap((id) => getWorkout(id) ?? []);
}

export function getActiveWorkout(): Workout | undefined {
  return listActiveWorkouts()[0];
}

export function findActiveWorkout(workoutId: string): Workout | undefined {
  return listActiveWorkouts().find(({ id }) => id === workoutId);
}

export function useActiveWorkoutId(): string | undefined {
  return useWorkoutsStore(({ activeWorkoutIds }) => activeWorkoutIds[0]);
}

function findActiveSet(setId: string): (SetLocation & { workout: Workout }) | undefined {
  for (const workout of listActiveWorkouts()) {
    const location = findSet(workout, setId);
    if (location) return { ...location, workout };
  }
  return undefined;
}

export function getRestSec(exerciseId: string): number {
  return getExercisePreference(exerciseId).restSec ?? getCurrentUser().restDefaultSec;
}

/** Ticks a set and starts its rest. A repeated call, or a set of no active workout, changes nothing. */
export function markSetDone(setId: string, reportedAt = getNow()): void {
  const location = findActiveSet(setId);
  if (!location || location.set.done) return;
  const now = getNow();
  // A watch reports the time by its own clock.
  const completedAt = clampValue(Math.round(reportedAt), location.workout.startedAt, now);
  const workout = completeSet(location.workout, setId, completedAt, now);
  saveWorkout(recordActivity(workout, completedAt));

  // A tick that arrives late leaves the rest of a later set running, unless the clock moved back.
  const restStartedAt = useRestStore.getState().timer?.startedAt ?? 0;
  if (completedAt < restStartedAt && restStartedAt <= now) return;
  if (!isRoundComplete(workout, setId)) return stopRest();
  const endsAt = completedAt + getRestSec(location.block.exerciseId) * SECOND_MS;
  startRest({ workoutId: workout.id, setId, startedAt: completedAt, endsAt });
}

export function markSetNotDone(setId: string): void {
  const location = findActiveSet(setId);
  if (!location) return;
  const now = getNow();
  saveWorkout(recordActivity(untickSet(location.workout, setId, now), now));
  if (useRestStore.getState().timer?.setId === setId) stopRest();
}
