import { MAX_SET_DURATION_SEC } from '@rackmates/core/models/limits';
import type { Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { updateSets, type EditContext } from '@rackmates/core/rules/editing/sets';
import { completeSet, recordActivity, untickSet } from '@rackmates/core/rules/editing/workouts';
import { recordRackTurn } from '@rackmates/core/rules/rack/rackEditing';
import { TRACKING_DEFINITIONS } from '@rackmates/core/rules/tracking';
import { findSet, isRoundComplete, type SetLocation } from '@rackmates/core/rules/workoutProgress';
import { getDurationSec } from '@rackmates/core/rules/workoutStats';
import { getNow, getServices } from '../../services/appServices';
import { clampValue } from '../../utils/clampValue';
import { getCurrentUser } from '../account/authStore';
import { getExercise, getExercisePreference } from '../exercises/exercisesStore';
import { createRackContext } from '../rack/rackStore';
import { findPlannedItem } from '../splits/splitsStore';
import { startRest, stopRest, useRestStore } from './restStore';
import { cancelStopwatch, useStopwatchStore } from './stopwatchStore';
import { getWorkout, saveWorkout, saveWorkoutProgress, useWorkoutsStore } from './workoutsStore';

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

export const getActiveName = (): string | undefined => getActiveWorkout()?.name;
export const getActiveStartTime = (): number | undefined => getActiveWorkout()?.startedAt;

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

export function getRestSec(block: WorkoutBlock): number {
  return (
    findPlannedItem(block)?.item.restSec ??
    getExercisePreference(block.exerciseId).restSec ??
    getCurrentUser().restDefaultSec
  );
}

/** Ends the stopwatch of `setId`, and saves its time to the set. */
export function stopStopwatch(setId: string, endedAt = getNow()): void {
  const { stopwatch } = useStopwatchStore.getState();
  if (stopwatch?.setId !== setId) return;
  cancelStopwatch(setId);
  const workout = findActiveSet(setId)?.workout;
  const durationSec = Math.min(MAX_SET_DURATION_SEC, getDurationSec({ ...stopwatch, endedAt }));
  if (!workout || durationSec === 0) return;
  saveWorkout(recordActivity(updateSets(workout, [setId], { durationSec }, getNow()), endedAt));
}

export function stopRunningStopwatch(): void {
  const { stopwatch } = useStopwatchStore.getState();
  if (stopwatch) stopStopwatch(stopwatch.setId);
}

/** One set is timed at a time, so a stopwatch that is running stops first. */
export function startStopwatch(setId: string): void {
  stopRunningStopwatch();
  const set = findActiveSet(setId)?.set;
  if (!set) return;
  const initialSet = { durationSec: set.durationSec, done: set.done };
  useStopwatchStore.setState({ stopwatch: { setId, startedAt: getNow(), initialSet } });
}

/** Whether a run, ride or hike is being timed, which can outlast the idle limit of a workout. */
export function isTimingDistance(): boolean {
  const { stopwatch } = useStopwatchStore.getState();
  const block = stopwatch && findActiveSet(stopwatch.setId)?.block;
  if (!block) return false;
  const { hasPace } = TRACKING_DEFINITIONS[getExercise(block.exerciseId).trackingType];
  return hasPace && getDurationSec({ ...stopwatch, endedAt: getNow() }) < MAX_SET_DURATION_SEC;
}

/** Cancels a stopwatch whose set is gone, or was ticked or given a time on another device. */
export function cancelSupersededStopwatch(): void {
  const { stopwatch } = useStopwatchStore.getState();
  if (!stopwatch) return;
  const { setId, initialSet } = stopwatch;
  const set = findActiveSet(setId)?.set;
  if (set?.durationSec !== initialSet.durationSec || (set.done && !initialSet.done)) {
    cancelStopwatch(setId);
  }
}

/** Ticks a set and starts its rest. A repeated call, or a set of no active workout, changes nothing. */
export function markSetDone(setId: string, reportedAt = getNow()): void {
  stopStopwatch(setId, Math.min(Math.round(reportedAt), getNow()));
  const location = findActiveSet(setId);
  if (!location || location.set.done) return;
  const now = getNow();
  // A watch reports the time by its own clock.
  const completedAt = clampValue(Math.round(reportedAt), location.workout.startedAt, now);
  const untickedWorkout = location.workout.rack?.isSharing
    ? recordRackTurn(location.workout, setId, createRackContext(location.workout))
    : location.workout;
  const workout = completeSet(untickedWorkout, setId, completedAt, now);
  saveWorkoutProgress(recordActivity(workout, completedAt), location.workout);

  // A tick that arrives late leaves the rest of a later set running, unless the clock moved back.
  const restStartedAt = useRestStore.getState().timer?.startedAt ?? 0;
  if (completedAt < restStartedAt && restStartedAt <= now) return;
  if (!isRoundComplete(workout, setId)) return stopRest();
  const endsAt = completedAt + getRestSec(location.block) * SECOND_MS;
  startRest({ workoutId: workout.id, setId, startedAt: completedAt, endsAt });
}

export function markSetNotDone(setId: string): void {
  const location = findActiveSet(setId);
  if (!location) return;
  const now = getNow();
  saveWorkout(recordActivity(untickSet(location.workout, setId, now), now));
  if (useRestStore.getState().timer?.setId === setId) stopRest();
}
