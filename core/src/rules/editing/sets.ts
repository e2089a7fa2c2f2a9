import type { Exercise } from '../../models/exercises';
import type { PerformedSet } from '../../models/training';
import type { SetEntry, Workout, WorkoutBlock } from '../../models/workouts';
import { buildValueChanges, findLastTimeSet, getTargetValues, pickSetValues } from '../prefill';
import { getTickId, listTicks } from '../ticks';
import { TRACKING_DEFINITIONS, type Measure } from '../tracking';
import { assignSetSlots, isWarmupSet } from '../workoutProgress';
import { applyChanges, getInitialOrder, insertEntry, mapEntries } from './entries';

export interface EditContext {
  now: number;
  generateId: () => string;
}

export type SetChanges = Partial<Omit<SetEntry, 'id' | 'order' | 'updatedAt'>>;

/** In a finished workout a set starts done, unless it has no weight and so may hold only defaults. */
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
    ...(values.target && { target: values.target }),
    done: status === 'finished' && values.weightKg > 0,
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

export function insertSet(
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
  exercise: Exercise;
}

/** A working set repeats the previous one that is no drop set. A warm-up copies last time's warm-up, before the working sets. */
export function addSet(
  workout: Workout,
  { block, isWarmup, lastTimeSets, exercise }: NewSet,
  context: EditContext,
): Workout {
  const previous = assignSetSlots(block.sets).findLast(
    (slot) => slot.isWarmup === isWarmup && slot.dropNumber === 0,
  );
  const setNumber = (previous?.setNumber ?? 0) + 1;
  const lastTimeSet = findLastTimeSet(lastTimeSets, { isWarmup, setNumber, dropNumber: 0 });
  const source = isWarmup ? (lastTimeSet ?? previous?.set) : (previous?.set ?? lastTimeSet);
  const firstWorkingIndex = block.sets.findIndex((set) => !isWarmupSet(set));
  const index = isWarmup && firstWorkingIndex >= 0 ? firstWorkingIndex : block.sets.length;
  const type = isWarmup ? 'warmup' : 'normal';
  // The block's own rows decide between distance and time.
  const { durationSec, distanceM } = block.sets.at(-1) ?? {};
  const values = getTargetValues({ exercise, durationSec, distanceM }, source);
  const set = createSet({ ...values, type }, index, workout, context);
  const done = workout.status === 'finished' && (previous?.set.done ?? set.done);
  return insertSet(workout, block.id, index, { ...set, done }, context.now);
}

/** Gives the block's sets that are not done the fields of `exercise`, with `measure` where it has a choice. */
export function convertPendingSets(
  workout: Workout,
  { blockId, exercise, measure }: { blockId: string; exercise: Exercise; measure?: Measure },
  now: number,
): Workout {
  const { defaultTargets } = TRACKING_DEFINITIONS[exercise.trackingType];
  const item = { exercise, ...(measure && { [measure]: defaultTargets[measure] }) };
  const convertSet = (set: SetEntry): SetEntry =>
    set.done ? set : applyChanges(set, buildValueChanges(getTargetValues(item, set)), now);
  return mapBlockSets(workout, ({ id, sets }) =>
    id === blockId ? mapEntries(sets, convertSet) : sets,
  );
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
