import type { PerformedSet } from '../../models/training';
import type { SetEntry, SetValues, Workout, WorkoutBlock } from '../../models/workouts';
import { findLastTimeSet, pickSetValues } from '../prefill';
import { getTickId, listTicks } from '../ticks';
import { isWarmupSet } from '../workoutProgress';
import { applyChanges, getInitialOrder, insertEntry, mapEntries } from './entries';

export interface EditContext {
  now: number;
  generateId: () => string;
}

export type SetChanges = Partial<Omit<SetEntry, 'id' | 'order' | 'updatedAt'>>;

/** A set that is added to a finished workout is done from the start. */
export function createSet(
  values: PerformedSet,
  index: number,
  { status }: Pick<Workout, 'status'>,
  { now, generateId }: EditContext,
): SetEntry {
  return {
    ...pickSetValues(values),
    id: generateId(),
    order: getInitialOrder(index),
    type: values.type,
    rpe: null,
    done: status === 'finished',
    completedAt: null,
    updatedAt: now,
  };
}

/** Keeps the identity of each block whose sets are unchanged. A block's `updatedAt` does not cover its sets. */
export function mapBlockSets(
  workout: Workout,
  getSets: (block: WorkoutBlock) => SetEntry[],
): Workout {
  const blocks = mapEntries(workout.blocks, (block) => {
    const sets = getSets(block);
    return sets === block.sets ? block : { ...block, sets };
  });
  return blocks === workout.blocks ? workout : { ...workout, blocks };
}

export function addTombstones(workout: Workout, ids: readonly string[]): Workout {
  return { ...workout, deletedIds: [...workout.deletedIds, ...ids] };
}

/** Records that the device saw the ticks of `setIds` and removes them. A merge keeps any other tick. */
export function removeTicks(workout: Workout, setIds: readonly string[]): Workout {
  const ticks = listTicks(workout).filter(({ set }) => setIds.includes(set.id));
  return ticks.length > 0 ? addTombstones(workout, ticks.map(getTickId)) : workout;
}

export function updateSets(
  workout: Workout,
  setIds: readonly string[],
  changes: SetChanges,
  now: number,
): Workout {
  return mapBlockSets(workout, ({ sets }) =>
    mapEntries(sets, (set) => (setIds.includes(set.id) ? applyChanges(set, changes, now) : set)),
  );
}

function insertSet(
  workout: Workout,
  blockId: string,
  index: number,
  set: SetEntry,
  now: number,
): Workout {
  return mapBlockSets(workout, ({ id, sets }) =>
    id === blockId ? insertEntry(sets, Math.min(index, sets.length), set, now) : sets,
  );
}

interface NewSet {
  block: WorkoutBlock;
  isWarmup: boolean;
  lastTimeSets: readonly PerformedSet[];
  targetValues: SetValues;
}

/** A working set repeats the previous one. A warm-up copies last time's warm-up, before the working sets. */
export function addSet(
  workout: Workout,
  { block, isWarmup, lastTimeSets, targetValues }: NewSet,
  context: EditContext,
): Workout {
  const siblings = block.sets.filter((set) => isWarmupSet(set) === isWarmup);
  const lastTimeSet = findLastTimeSet(lastTimeSets, { isWarmup, setNumber: siblings.length + 1 });
  const values = isWarmup ? (lastTimeSet ?? siblings.at(-1)) : (siblings.at(-1) ?? lastTimeSet);
  const firstWorkingIndex = block.sets.findIndex((set) => !isWarmupSet(set));
  const index = isWarmup && firstWorkingIndex >= 0 ? firstWorkingIndex : block.sets.length;
  const type = isWarmup ? 'warmup' : 'normal';
  const set = createSet({ ...(values ?? targetValues), type }, index, workout, context);
  return insertSet(workout, block.id, index, set, context.now);
}

export function deleteSets(workout: Workout, setIds: readonly string[]): Workout {
  const nextWorkout = mapBlockSets(removeTicks(workout, setIds), ({ sets }) => {
    const remainingSets = sets.filter(({ id }) => !setIds.includes(id));
    return remainingSets.length === sets.length ? sets : remainingSets;
  });
  return nextWorkout === workout ? workout : addTombstones(nextWorkout, setIds);
}

/** A tombstone is permanent, so a restored set has a new id, from which a new tick follows. */
export function copySet({ tickId: _, ...set }: SetEntry, id: string): SetEntry {
  return { ...set, id };
}

/** `block` is as it was before the deletion. */
export function restoreSet(
  workout: Workout,
  { block, set }: { block: WorkoutBlock; set: SetEntry },
  { now, generateId }: EditContext,
): Workout {
  return insertSet(workout, block.id, block.sets.indexOf(set), copySet(set, generateId()), now);
}
