import type { Workout } from '@rackmates/core/models/workouts';
import { shiftWorkoutTimes } from '@rackmates/core/rules/editing/clockShift';
import { getNow, getServices } from '../../services/appServices';
import type { ClockCorrection } from '../../services/serverClock';
import { getSavedWorkout } from '../../services/training/workoutKind';
import type { AccountSession } from '../account/accountSession';
import { startRest, useRestStore } from './restStore';

function isAffected({ blocks, revision, status }: Workout, { since }: ClockCorrection): boolean {
  // The error may be newer than an earlier run's workouts, unless the server has yet to see them start.
  if (since === null) return status === 'active' && revision === 0;
  // The times of a past workout are typed, and its sets have none.
  const isTimed = blocks.some(({ sets }) => sets.some((set) => set.completedAt !== null));
  return status === 'active' || isTimed;
}

function correctWorkouts({ training }: AccountSession, correction: ClockCorrection): void {
  const shift = { ...correction, since: correction.since ?? 0 };
  for (const { entity, sync } of Object.values(training.workouts.getRecords())) {
    const workout = sync.status === 'synced' ? null : getSavedWorkout(entity);
    if (!workout || !isAffected(workout, correction)) continue;
    const shiftedWorkout = shiftWorkoutTimes(workout, shift, getNow());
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
