import type { Workout } from '../models/workouts';
import { closeAtLastActivity, finishAtLastActivity, isIdleWorkout } from './autoFinish';
import { replaceDeltaScope, selectDeltaScope } from './deltaScope';
import { findExceededLimit } from './editing/workouts';
import { isEqualJson } from './structure';
import { addImpliedTombstones, issueReceipts } from './tickReceipts';
import { mergeWorkouts } from './workoutMerge';
import {
  applyDiscard,
  createEmptiedWorkout,
  isEmptied,
  mergeIntoEmptied,
  type StoredWorkout,
} from './workoutRemoval';

/** Later activity moves the end of an auto-finished workout and resumes an auto-discarded one. */
function mergeIntoAutoClosed(stored: StoredWorkout, copy: Workout): StoredWorkout {
  const reopened: Workout = { ...stored.workout, status: 'active', endedAt: null };
  const merged = mergeWorkouts(reopened, copy);
  if (merged === reopened) return stored;
  return merged.status === 'active' && stored.workout.status === 'finished'
    ? { workout: finishAtLastActivity(merged), isAutoClosed: true }
    : { workout: merged, isAutoClosed: false };
}

function mergeCopy(stored: StoredWorkout, copy: Workout): StoredWorkout {
  if (stored.isAutoClosed) return mergeIntoAutoClosed(stored, copy);
  if (isEmptied(stored)) return mergeIntoEmptied(stored, copy);
  const workout = mergeWorkouts(stored.workout, copy);
  return workout === stored.workout ? stored : { workout, isAutoClosed: false };
}

function applyFirstCopy(clientCopy: Workout): StoredWorkout {
  const copy = { ...clientCopy, importId: null, revision: 0 };
  // An imported workout that has no row belongs to an import that was undone.
  const isImportUndone = clientCopy.importId !== null && clientCopy.revision > 0;
  return isImportUndone || copy.status === 'discarded'
    ? createEmptiedWorkout(copy)
    : { workout: mergeWorkouts(copy, copy), isAutoClosed: false };
}

/** Returns the state after a device sent its copy. The caller then calls `assignRevision`. */
export function applyClientCopy(
  stored: StoredWorkout | undefined,
  clientCopy: Workout,
): StoredWorkout {
  if (!stored) return applyFirstCopy(clientCopy);
  const { importId, revision } = stored.workout;
  const copy = { ...addImpliedTombstones(stored, clientCopy), importId, revision };
  if (copy.status !== 'discarded') return mergeCopy(stored, copy);
  // A stale discard is merged as an active copy, which keeps the sets that only it has.
  const activeCopy: Workout = { ...copy, status: 'active', endedAt: null };
  return applyDiscard(stored, activeCopy) ?? mergeCopy(stored, activeCopy);
}

/** As `applyClientCopy`, or `null` when the client has to send its whole copy instead. */
export function applyClientDelta(stored: StoredWorkout, delta: Workout): StoredWorkout | null {
  const { status, importId, revision } = stored.workout;
  if (status !== 'active' || delta.status !== 'active' || revision !== delta.revision) return null;
  const scope = selectDeltaScope(stored.workout, delta);
  // A client can rebase a delta onto a revision that its user never saw, so that implies no tombstone.
  if (!isEqualJson(addImpliedTombstones({ ...stored, workout: scope }, delta), delta)) return null;
  const mergedScope = mergeWorkouts(scope, { ...delta, importId });
  const workout = replaceDeltaScope(stored.workout, scope, mergedScope);
  // Only the whole copy shows whether this device passed a limit alone or together with another.
  if (findExceededLimit(workout)) return null;
  return workout === stored.workout ? stored : { workout, isAutoClosed: false };
}

export function applyAutoFinish(stored: StoredWorkout, now: number): StoredWorkout {
  return isIdleWorkout(stored.workout, now)
    ? { workout: closeAtLastActivity(stored.workout), isAutoClosed: true }
    : stored;
}

/** Returns `updated`, which replaces `stored`, as it is to be written at `revision`. */
export function assignRevision(
  stored: StoredWorkout | undefined,
  updated: StoredWorkout,
  revision: number,
): StoredWorkout {
  const workout = { ...updated.workout, revision };
  return { ...updated, workout, receipts: issueReceipts(stored, workout) };
}
