import { MAX_CLIENT_CLOCK_SKEW_HOURS } from '@rackmates/core/models/limits';
import type { Workout } from '@rackmates/core/models/workouts';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { shiftWorkoutTimes } from '@rackmates/core/rules/editing/clockShift';
import { getNow, getServices } from '../../services/appServices';
import type { ClockCorrection } from '../../services/serverClock';
import { getSavedWorkout } from '../../services/training/workoutKind';
import type { AccountSession } from '../account/accountSession';
import { startRest, useRestStore } from './restStore';

/** Returns the time from which the wrong clock recorded the workout's times, or `null` if it did not. */
function findErrorStart(workout: Workout, { shiftMs, since }: ClockCorrection): number | null {
  const { blocks, lastActivityAt, revision, status, updatedAt } = workout;
  const now = getNow();
  const isFuture = shiftMs < 0 && Math.max(lastActivityAt, updatedAt) > now;
  // The times of a past workout are typed, and its sets have none. Only its versions can be wrong.
  const isTimed = blocks.some(({ sets }) => sets.some((set) => set.completedAt !== null));
  if (status !== 'active' && !isTimed) return isFuture ? Infinity : null;
  if (since !== null) return since;
  // The error may be newer than an earlier run's workouts, unless the server has yet to see them start.
  if (revision === 0 && (status === 'active' || (isFuture && lastActivityAt > now))) return 0;
  return isFuture && -shiftMs > MAX_CLIENT_CLOCK_SKEW_HOURS * HOUR_MS ? now : null;
}

function correctWorkouts({ training }: AccountSession, correction: ClockCorrection): void {
  for (const { entity, sync } of Object.values(training.workouts.getRecords())) {
    const workout = sync.status === 'synced' ? null : getSavedWorkout(entity);
    const since = workout ? findErrorStart(workout, correction) : null;
    if (!workout || since === null) continue;
    const shiftedWorkout = shiftWorkoutTimes(workout, { ...correction, since }, getNow());
    if (shiftedWorkout !== workout) training.workouts.saveEntity(shiftedWorkout);
  }
}

function correctRestTimer({ shiftMs, since }: ClockCorrection): void {
  const { timer } = useRestStore.getState();
  if (!timer || timer.startedAt < (since ?? 0)) return;
  startRest({ ...timer, startedAt: timer.startedAt + shiftMs, endsAt: timer.endsAt + shiftMs });
}

/** Keeps durations intact when a response shows that the app's time was wrong. */
export function startClockCorrections(session: AccountSession): void {
  session.onStop(
    getServices().clock.onCorrection((correction) => {
      correctWorkouts(session, correction);
      correctRestTimer(correction);
    }),
  );
}
