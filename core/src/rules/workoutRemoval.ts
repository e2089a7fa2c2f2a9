import { MAX_DELETION_IDS, type WorkoutDeletion } from '../models/training';
import type { Workout } from '../models/workouts';
import { finishAtLastActivity } from './autoFinish';
import { isEqualJson } from './structure';
import { listSeenTicks, type ReceivedWorkout } from './tickReceipts';
import { getTickId, listPlacedSets, listTickIds, listTicks, type PlacedSet } from './ticks';
import { mergeWorkouts } from './workoutMerge';

/** What an emptied workout retains, so that a later copy with an unseen tick can be recognised. */
interface Removal {
  /** A deletion spares only unseen ticks. A discard is void as a whole once there is one. */
  type: 'deletion' | 'discard';
  wasFinished: boolean;
  /** The tombstones that apply to a later copy. */
  deletedIds: string[];
  /** The ticks that a discard had seen. */
  tickIds: string[];
  /** The workout as it was discarded, which a void discard restores. The server erases it later. */
  discardedCopy?: Workout;
}

/** The server's state of one workout. A function that changes nothing returns the same object. */
export interface StoredWorkout extends ReceivedWorkout {
  /** Inactivity ended it, not the user, so a device that was offline can still add to it. */
  isAutoClosed: boolean;
  /** An emptied workout without one, such as that of an undone import, ignores every later copy. */
  removal?: Removal;
}

export function isEmptied({ workout, isAutoClosed }: StoredWorkout): boolean {
  return workout.status === 'discarded' && !isAutoClosed;
}

/** `importId` stays, so that undoing the import also finds this workout. */
export function createEmptiedWorkout(
  { id, importId }: Pick<Workout, 'id' | 'importId'>,
  removal?: Removal,
): StoredWorkout {
  const workout: Workout = {
    id,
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
    importId,
    updatedAt: 0,
    blocks: [],
    deletedIds: [],
    revision: 0,
  };
  return { workout, isAutoClosed: false, removal };
}

/** The id of `tick`, and the one that follows from a copy of it that omits `tickId`. */
function listTickAliases(tick: PlacedSet): string[] {
  return [getTickId(tick), getTickId({ ...tick, set: { ...tick.set, tickId: undefined } })];
}

const joinIds = (...lists: (readonly string[])[]): string[] => [...new Set(lists.flat())];
const hasTick = (workout: Workout): boolean => listTicks(workout).length > 0;

function applyTombstones(workout: Workout, deletedIds: string[]): Workout {
  return mergeWorkouts(workout, { ...workout, blocks: [], deletedIds });
}

/** An active workout keeps its planned sets, since the other device is still logging it. */
function removePendingSets(workout: Workout): Workout {
  if (workout.status === 'active') return workout;
  const pendingSets = listPlacedSets(workout).flatMap(({ set }) => (set.done ? [] : set));
  const pendingBlocks = workout.blocks.filter(({ sets }) => !sets.some(({ done }) => done));
  const pendingIds = [...pendingSets, ...pendingBlocks].map(({ id }) => id);
  return applyTombstones(workout, pendingIds);
}

function mergeWithDiscardedCopy({ discardedCopy }: Removal, copy: Workout): Workout {
  return discardedCopy ? mergeWorkouts(discardedCopy, copy) : copy;
}

/** Adds what a second removal had seen. A deletion takes precedence over a discard. */
function extendRemoval(stored: StoredWorkout, addition: Removal): StoredWorkout {
  if (!stored.removal) return stored;
  const { type, wasFinished, deletedIds, tickIds } = stored.removal;
  const removal: Removal = {
    type: addition.type === 'deletion' ? addition.type : type,
    wasFinished,
    deletedIds: joinIds(deletedIds, addition.deletedIds).slice(0, MAX_DELETION_IDS),
    tickIds: joinIds(tickIds, addition.tickIds).slice(0, MAX_DELETION_IDS),
  };
  if (removal.type === 'discard' && addition.discardedCopy)
    removal.discardedCopy = mergeWithDiscardedCopy(stored.removal, addition.discardedCopy);
  return isEqualJson(removal, stored.removal) ? stored : { ...stored, removal };
}

/** Removes everything except the ticks that the deleting device had not seen. */
export function applyDeletion(
  stored: StoredWorkout | undefined,
  workoutId: string,
  { revision = Infinity, deletedIds = [] }: WorkoutDeletion = {},
): StoredWorkout {
  // Only the creating device knows an id that is not stored, and it has seen all of its own ticks.
  if (!stored) return createEmptiedWorkout({ id: workoutId, importId: null });
  const wasFinished = stored.workout.status === 'finished';
  const removal: Removal = { type: 'deletion', wasFinished, deletedIds, tickIds: [] };
  if (isEmptied(stored)) return extendRemoval(stored, removal);
  const seenIds = listSeenTicks(stored, revision).flatMap((tick) => [
    tick.set.id,
    ...listTickAliases(tick),
  ]);
  const remainder = applyTombstones(stored.workout, [...deletedIds, ...seenIds]);
  if (!hasTick(remainder)) {
    return createEmptiedWorkout(remainder, { ...removal, deletedIds: remainder.deletedIds });
  }
  const workout = removePendingSets(remainder);
  return workout === stored.workout ? stored : { ...stored, workout };
}

/** Returns `null` when another device finished the workout, or logged a set that `activeCopy` lacks. */
export function applyDiscard(stored: StoredWorkout, activeCopy: Workout): StoredWorkout | null {
  const merged = mergeWorkouts(stored.workout, activeCopy);
  const tickIds = joinIds(listTicks(activeCopy).flatMap(listTickAliases));
  const { deletedIds } = merged;
  const discardedCopy: Workout = {
    ...(isEmptied(stored) ? activeCopy : merged),
    status: 'active',
    endedAt: null,
    revision: 0,
  };
  const removal: Removal = {
    type: 'discard',
    wasFinished: false,
    deletedIds,
    tickIds,
    discardedCopy,
  };
  if (isEmptied(stored)) return extendRemoval(stored, removal);
  const seenTickIds = new Set(tickIds);
  const isStale =
    merged.status === 'finished' ||
    listTickIds(applyTombstones(stored.workout, activeCopy.deletedIds)).some(
      (id) => !seenTickIds.has(id),
    );
  return isStale ? null : createEmptiedWorkout(merged, removal);
}

/** Applies a copy that arrives after the removal, with the result of the opposite order. */
export function mergeIntoEmptied(stored: StoredWorkout, copy: Workout): StoredWorkout {
  if (!stored.removal) return stored;
  const { type, wasFinished, deletedIds, tickIds } = stored.removal;
  const unseen = applyTombstones(copy, [...deletedIds, ...tickIds]);
  if (type === 'discard') {
    const isDiscardVoid = hasTick(unseen) || copy.status === 'finished';
    if (!isDiscardVoid) return stored;
    const restored = mergeWithDiscardedCopy(stored.removal, copy);
    return { workout: applyTombstones(restored, deletedIds), isAutoClosed: false };
  }
  if (!hasTick(unseen)) return stored;
  const isAutoClosed = wasFinished && unseen.status === 'active';
  const workout = removePendingSets(isAutoClosed ? finishAtLastActivity(unseen) : unseen);
  return { workout, isAutoClosed };
}
