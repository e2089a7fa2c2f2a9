import type { WatchCommand } from '@rackmates/core/models/watch';
import { workoutSchema, type Workout } from '@rackmates/core/models/workouts';
import { isIdleWorkout } from '@rackmates/core/rules/autoFinish';
import { completeSet, recordActivity } from '@rackmates/core/rules/editing/workouts';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import { z } from 'zod';
import { getNow } from '../../services/appServices';
import { isAutoFinishRequest } from '../../services/training/workoutKind';
import { clampValue } from '../../utils/clampValue';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';
import { findActiveWorkout, markSetDone } from '../workout/activeWorkout';
import { saveWorkout, useWorkoutsStore } from '../workout/workoutsStore';
import { findCopyBeforeRemoval } from './removedSets';

/** Auto-finish runs when the app opens, just before the system delivers the watch's queued ticks. */
const useIdleCopyStore = createAccountStore<{ idleCopy: Workout | null }>(
  { idleCopy: null },
  { key: 'watchIdleCopy', getSchema: () => z.object({ idleCopy: workoutSchema.nullable() }) },
);

/** Keeps the latest idle workout as it was before auto-finish. */
export function retainIdleWorkout(): void {
  for (const { entity } of Object.values(getSession().training.workouts.getRecords())) {
    if (!isAutoFinishRequest(entity)) continue;
    const retainedActivityAt = useIdleCopyStore.getState().idleCopy?.lastActivityAt ?? 0;
    if (entity.idleWorkout.lastActivityAt > retainedActivityAt)
      useIdleCopyStore.setState({ idleCopy: entity.idleWorkout });
  }
}

/** Returns the retained copy if it has the open set, and saving it would replace no newer state. */
function findIdleCopy(setId: string): Workout | undefined {
  const { idleCopy } = useIdleCopyStore.getState();
  if (!idleCopy || findSet(idleCopy, setId)?.set.done !== false) return undefined;
  const record = getSession().training.workouts.getRecords()[idleCopy.id];
  const hasUnsyncedEdit =
    record && record.sync.status !== 'synced' && !isAutoFinishRequest(record.entity);
  return hasUnsyncedEdit || findActiveWorkout(idleCopy.id) ? undefined : idleCopy;
}

function tickCopy(copy: Workout, setId: string, reportedAt: number, now: number): Workout {
  const completedAt = clampValue(reportedAt, copy.startedAt, now);
  return recordActivity(completeSet(copy, setId, completedAt, now), completedAt);
}

/** The server treats the copy like that of an offline device: it moves the end, or undoes a discard. */
function tickIdleCopy(idleCopy: Workout, setId: string, reportedAt: number): void {
  const now = getNow();
  const workout = tickCopy(idleCopy, setId, reportedAt, now);
  const { id, revision } = workout;
  useIdleCopyStore.setState({ idleCopy: workout });
  getSession().training.workouts.saveEntity(
    isIdleWorkout(workout, now) ? { id, revision, idleWorkout: workout } : workout,
  );
}

/** A set that was ticked before Finish belongs to the workout, even when its command arrives after it. */
function tickFinishedWorkout(setId: string, completedAt: number): void {
  const workout = useWorkoutsStore
    .getState()
    .finishedWorkouts.find((finished) => findSet(finished, setId)?.set.done === false);
  if (workout && completedAt >= workout.startedAt && completedAt <= (workout.endedAt ?? 0))
    saveWorkout(completeSet(workout, setId, completedAt, getNow()));
}

export function applyWatchTick({ setId, completedAt }: WatchCommand): void {
  const reportedAt = Math.round(completedAt);
  const idleCopy = findIdleCopy(setId);
  if (idleCopy) return tickIdleCopy(idleCopy, setId, reportedAt);
  const earlierCopy = findCopyBeforeRemoval(setId, reportedAt);
  if (earlierCopy) {
    return getSession().training.saveUnseenTicks(
      tickCopy(earlierCopy, setId, reportedAt, getNow()),
    );
  }
  markSetDone(setId, reportedAt);
  tickFinishedWorkout(setId, reportedAt);
}
