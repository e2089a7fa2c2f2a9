import { ApiError } from '../models/errors';
import {
  MAX_BLOCKS_PER_WORKOUT,
  MAX_SETS_PER_WORKOUT,
  MAX_TOMBSTONES_PER_WORKOUT,
  MERGED_WORKOUT_LIMIT_FACTOR,
} from '../models/limits';
import type { Programme, Split } from '../models/splits';
import type { Workout } from '../models/workouts';
import { findExceededLimit } from './editing/workouts';
import { listItems } from './programmes';
import { assertClientTimestamp } from './timestamps';
import { listSets } from './workoutStats';

function assertUniqueIds(subject: string, entries: readonly { id: string }[]): void {
  const seenIds = new Set<string>();
  for (const { id } of entries) {
    if (seenIds.has(id)) {
      throw new ApiError('invalid_input', `${subject} must have unique ids, received ${id} twice`);
    }
    seenIds.add(id);
  }
}

function assertCount(subject: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new ApiError(
      'limit_exceeded',
      `A workout can have at most ${maxCount} ${subject}, received ${count}`,
    );
  }
}

/** Checks the rules that span a whole workout. `limitFactor` multiplies each limit. */
export function assertWorkoutLimits({ blocks, deletedIds }: Workout, limitFactor = 1): void {
  const sets = listSets({ blocks });
  assertCount('blocks', blocks.length, limitFactor * MAX_BLOCKS_PER_WORKOUT);
  assertCount('sets', sets.length, limitFactor * MAX_SETS_PER_WORKOUT);
  assertCount('deletedIds', deletedIds.length, limitFactor * MAX_TOMBSTONES_PER_WORKOUT);
  assertUniqueIds('Blocks and sets', [...blocks, ...sets]);
}

/** One device cannot pass a limit, but it can return the merge in which two devices did. */
export function assertCopyLimits(copy: Workout, stored: Workout | undefined): void {
  const isExempt = copy.status === 'discarded' || (stored && findExceededLimit(stored));
  if (!isExempt && copy.blocks.length > MAX_BLOCKS_PER_WORKOUT) {
    throw new ApiError(
      'invalid_input',
      `blocks must have at most ${MAX_BLOCKS_PER_WORKOUT} items, received ${copy.blocks.length}`,
    );
  }
  assertWorkoutLimits(copy, isExempt ? MERGED_WORKOUT_LIMIT_FACTOR : 1);
}

/** A discard stores none of its timestamps, so it is accepted from a device with a wrong clock. */
export function assertWorkoutTimestamps(workout: Workout, now: number): void {
  const { status, startedAt, endedAt } = workout;
  if (status === 'discarded') return;
  if (status === 'active' ? endedAt !== null : endedAt === null || endedAt < startedAt) {
    throw new ApiError(
      'invalid_input',
      `endedAt must be null while active and at least startedAt ${startedAt} once finished, received ${endedAt}`,
    );
  }
  for (const fieldName of ['startedAt', 'endedAt', 'lastActivityAt', 'updatedAt'] as const) {
    assertClientTimestamp(fieldName, workout[fieldName] ?? 0, now);
  }
  for (const block of workout.blocks) {
    assertClientTimestamp('blocks.updatedAt', block.updatedAt, now);
    for (const set of block.sets) {
      assertClientTimestamp('sets.updatedAt', set.updatedAt, now);
      assertClientTimestamp('sets.completedAt', set.completedAt ?? 0, now);
    }
  }
}

export function assertValidProgramme(programme: Programme): void {
  const items = listItems(programme);
  assertUniqueIds('Days and items', [...programme.days, ...items]);
  assertUniqueIds('Weeks', programme.weeks ?? []);
  for (const { setGroups = [] } of items) assertUniqueIds('Set groups', setGroups);
}

export function assertValidSplit(split: Split, now: number): void {
  const { activatedAt, updatedAt, trainingMaxes = [], chosenPosition } = split;
  assertClientTimestamp('activatedAt', activatedAt, now);
  assertClientTimestamp('updatedAt', updatedAt, now);
  assertValidProgramme(split);
  assertUniqueIds('Training maxes', trainingMaxes);
  for (const { setAt } of trainingMaxes) assertClientTimestamp('trainingMaxes.setAt', setAt, now);
  assertClientTimestamp('chosenPosition.setAt', chosenPosition?.setAt ?? 0, now);
}
