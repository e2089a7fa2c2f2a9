import type { PerformedSet } from '../../models/training';
import type { BlockPlan, SetEntry, Workout, WorkoutBlock } from '../../models/workouts';
import { buildValueChanges } from '../prefill';
import { getMovedTickId, listTickIds } from '../ticks';
import { findBlock } from '../workoutProgress';
import { applyChanges, insertEntry, mapEntries } from './entries';
import {
  addTombstones,
  copySet,
  createSet,
  deleteSets,
  mapBlockSets,
  type EditContext,
} from './sets';

export interface NewBlock {
  exerciseId: string;
  supersetGroup: number | null;
  plan?: BlockPlan | null;
  sets: readonly PerformedSet[];
}

type BlockChanges = Partial<Pick<WorkoutBlock, 'exerciseId' | 'note' | 'supersetGroup' | 'plan'>>;

function insertBlock(workout: Workout, index: number, block: WorkoutBlock, now: number): Workout {
  const { blocks } = workout;
  return { ...workout, blocks: insertEntry(blocks, Math.min(index, blocks.length), block, now) };
}

export function addBlocks(
  workout: Workout,
  newBlocks: readonly NewBlock[],
  context: EditContext,
  index = workout.blocks.length,
): Workout {
  return newBlocks.reduce((nextWorkout, { exerciseId, supersetGroup, plan, sets }, offset) => {
    const block: WorkoutBlock = {
      id: context.generateId(),
      order: 0,
      exerciseId,
      note: '',
      supersetGroup,
      ...(plan && { plan }),
      updatedAt: 0,
      sets: sets.map((values, setIndex) => createSet(values, setIndex, workout, context)),
    };
    return insertBlock(nextWorkout, index + offset, block, context.now);
  }, workout);
}

export function updateBlocks(
  workout: Workout,
  blockIds: readonly string[],
  changes: BlockChanges,
  now: number,
): Workout {
  const blocks = mapEntries(workout.blocks, (block) =>
    blockIds.includes(block.id) ? applyChanges(block, changes, now) : block,
  );
  return blocks === workout.blocks ? workout : { ...workout, blocks };
}

function omitBlock(workout: Workout, blockId: string): Workout {
  return { ...workout, blocks: workout.blocks.filter(({ id }) => id !== blockId) };
}

export function deleteBlock(workout: Workout, blockId: string): Workout {
  const tickIds = listTickIds({ blocks: workout.blocks.filter(({ id }) => id === blockId) });
  return addTombstones(omitBlock(workout, blockId), [blockId, ...tickIds]);
}

/** The block and its sets get new ids, since a tombstone is permanent. */
export function restoreBlock(
  workout: Workout,
  block: WorkoutBlock,
  index: number,
  { now, generateId }: EditContext,
): Workout {
  const sets = block.sets.map((set) => copySet(set, generateId()));
  return insertBlock(workout, index, { ...block, id: generateId(), sets }, now);
}

export function moveBlock(workout: Workout, blockId: string, index: number, now: number): Workout {
  const block = findBlock(workout, blockId);
  return block ? insertBlock(omitBlock(workout, blockId), index, block, now) : workout;
}

/** Puts both blocks, and the supersets that they are in, into one superset. */
export function linkSuperset(
  workout: Workout,
  blockIds: readonly [string, string],
  now: number,
): Workout {
  const linkedGroups = blockIds.flatMap((id) => findBlock(workout, id)?.supersetGroup ?? []);
  const memberIds = workout.blocks
    .filter(({ supersetGroup }) => supersetGroup !== null && linkedGroups.includes(supersetGroup))
    .map(({ id }) => id);
  const usedGroups = new Set(workout.blocks.map((block) => block.supersetGroup));
  let unusedGroup = 0;
  while (usedGroups.has(unusedGroup)) unusedGroup += 1;
  const supersetGroup = linkedGroups[0] ?? unusedGroup;
  return updateBlocks(workout, [...blockIds, ...memberIds], { supersetGroup }, now);
}

interface Replacement {
  block: WorkoutBlock;
  exerciseId: string;
  /** The new exercise's values for the set at each index of `block`. */
  sets: readonly PerformedSet[];
  /** `false` leaves the done sets with the old exercise, and continues in a new block. */
  shouldMoveDoneSets: boolean;
}

/** The plan's reps also apply to another exercise that counts reps. Its loads do not. */
function carryTarget(
  values: PerformedSet,
  { target }: Pick<SetEntry, 'target'> = {},
): PerformedSet {
  if (!target) return values;
  const { load: _, weightKg: __, ...repTarget } = target;
  return values.reps > 0 && target.reps > 0
    ? { ...values, reps: target.reps, target: repTarget }
    : { ...values, target: null };
}

/** Sets that are not done take the new exercise's values. Done sets keep theirs. */
export function replaceExercise(
  workout: Workout,
  { block, exerciseId, sets: newValues, shouldMoveDoneSets }: Replacement,
  context: EditContext,
): Workout {
  const { now } = context;
  const sets = newValues.map((values, index) => carryTarget(values, block.sets[index]));
  if (shouldMoveDoneSets) {
    const nextSets = block.sets.map((set, index) =>
      set.done
        ? applyChanges(set, { tickId: getMovedTickId({ block, set }, exerciseId) }, now)
        : applyChanges(
            set,
            { ...buildValueChanges(sets[index] ?? set), target: sets[index]?.target },
            now,
          ),
    );
    const plan = block.plan && { ...block.plan, trainingMaxKg: undefined, reason: null };
    const nextWorkout = addTombstones(workout, listTickIds({ blocks: [block] }));
    return mapBlockSets(
      updateBlocks(nextWorkout, [block.id], { exerciseId, plan }, now),
      (candidate) => (candidate.id === block.id ? nextSets : candidate.sets),
    );
  }
  const remainingSetIds = block.sets.filter((set) => !set.done).map(({ id }) => id);
  const remainingSets = sets.filter((_, index) => !block.sets[index]?.done);
  const newBlock = {
    exerciseId,
    supersetGroup: block.supersetGroup,
    sets: remainingSets.length > 0 ? remainingSets : sets,
  };
  const index = workout.blocks.findIndex(({ id }) => id === block.id) + 1;
  return addBlocks(deleteSets(workout, remainingSetIds), [newBlock], context, index);
}
