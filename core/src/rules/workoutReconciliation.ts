import type { Workout } from '../models/workouts';
import { closeAtLastActivity, finishAtLastActivity, isIdleWorkout } from './autoFinish';
import { mergeWorkouts } from './workoutMerge';

/** The server's state of one workout. A function below that changes nothing returns the same `workout`. */
export interface StoredWorkout {
  workout: Workout;
  /** Inactivity ended it, not the user, so a device that was offline can still add to it. */
  isAutoClosed: boolean;
}

/** Returns the emptied workout that remains after a deletion and ignores every later copy. */
export function applyDeletion(stored: StoredWorkout | undefined, workoutId: string): StoredWorkout {
  if (stored?.workout.status === 'discarded' && !stored.isAutoClosed) return stored;
  const workout: Workout = {
    id: workoutId,
    name: 'Deleted workout',
    note: '',
    status: 'discarded',
    startedAt: 0,
    endedAt: null,
    lastActivityAt: 0,
    timeZone: 'UTC',
    splitDayId: null,
    sourceCardId: null,
    joinedWorkoutId: null,
    importId: null,
    updatedAt: 0,
    blocks: [],
    deletedIds: [],
    revision: 0,
  };
  return { workout, isAutoClosed: false };
}

function listDoneSetIds({ blocks }: Workout): string[] {
  return blocks.flatMap(({ sets }) => sets.filter(({ done }) => done).map(({ id }) => id));
}

/** Whether another device finished the workout, or logged a set that the discarded copy lacks. */
function isStaleDiscard(workout: Workout, discardedCopy: Workout): boolean {
  const seenSetIds = new Set(listDoneSetIds(discardedCopy));
  return (
    workout.status === 'finished' ||
    listDoneSetIds(mergeWorkouts(workout, discardedCopy)).some((id) => !seenSetIds.has(id))
  );
}

/** Later activity moves the end of an auto-finished workout and resumes an auto-discarded one. */
function mergeIntoAutoClosed(stored: StoredWorkout, copy: Workout): StoredWorkout {
  const reopened: Workout = { ...stored.workout, status: 'active', endedAt: null };
  const merged = mergeWorkouts(reopened, copy);
  if (merged === reopened) return stored;
  return merged.status === 'active' && stored.workout.status === 'finished'
    ? { workout: finishAtLastActivity(merged), isAutoClosed: true }
    : { workout: merged, isAutoClosed: false };
}

/** Returns the state after a device sent its copy. The caller assigns the next revision. */
export function applyClientCopy(
  stored: StoredWorkout | undefined,
  clientCopy: Workout,
): StoredWorkout {
  const { importId = null, revision = 0 } = stored?.workout ?? {};
  const copy = { ...clientCopy, importId, revision };
  if (copy.status === 'discarded') {
    // A stale discard is merged as an active copy, which keeps the sets that only it has.
    return stored && isStaleDiscard(stored.workout, copy)
      ? applyClientCopy(stored, { ...copy, status: 'active', endedAt: null })
      : applyDeletion(stored, copy.id);
  }
  if (stored?.isAutoClosed) return mergeIntoAutoClosed(stored, copy);
  // Undoing an import leaves no tombstones, so an edit of one of its workouts finds no row.
  const isImportUndone = !stored && clientCopy.importId !== null && clientCopy.revision > 0;
  if (isImportUndone || stored?.workout.status === 'discarded') {
    return applyDeletion(stored, copy.id);
  }
  return { workout: mergeWorkouts(stored?.workout ?? copy, copy), isAutoClosed: false };
}

export function applyAutoFinish(stored: StoredWorkout, now: number): StoredWorkout {
  return isIdleWorkout(stored.workout, now)
    ? { workout: closeAtLastActivity(stored.workout), isAutoClosed: true }
    : stored;
}
