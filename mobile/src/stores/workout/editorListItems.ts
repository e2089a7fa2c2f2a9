import type { Workout, WorkoutBlock } from '@rackmates/core/models/workouts';
import { countOccurrences } from '@rackmates/core/rules/prefill';
import { assignSetSlots, listSupersets, type SetSlot } from '@rackmates/core/rules/workoutProgress';

export interface BlockReference {
  blockId: string;
  exerciseId: string;
  /** The number of earlier blocks with the same exercise. */
  occurrenceIndex: number;
}

export interface HeaderItem extends BlockReference {
  /** From 1; `null` outside a superset. */
  supersetNumber: number | null;
}

export interface SetItem extends BlockReference, SetSlot {
  setId: string;
}

/** Each set is its own item, so that the list also virtualizes a block of hundreds of sets. */
export type ListItem = { key: string; isInSuperset: boolean } & (
  | { type: 'header'; props: HeaderItem }
  | { type: 'set'; props: SetItem }
  | { type: 'footer'; props: BlockReference }
);

export function createListItems(workout: Workout): ListItem[] {
  const supersets = listSupersets(workout);
  return workout.blocks.flatMap((block, blockIndex): ListItem[] => {
    const { id: blockId, exerciseId } = block;
    const occurrenceIndex = countOccurrences(workout.blocks.slice(0, blockIndex), exerciseId);
    const reference = { blockId, exerciseId, occurrenceIndex };
    const supersetNumber = supersets.findIndex((blocks) => blocks.includes(block)) + 1 || null;
    const isInSuperset = supersetNumber !== null;
    const setItems = assignSetSlots(block.sets).map(({ set, ...slot }): ListItem => {
      const props = { ...reference, ...slot, setId: set.id };
      return { type: 'set', key: set.id, isInSuperset, props };
    });
    return [
      { type: 'header', key: blockId, isInSuperset, props: { ...reference, supersetNumber } },
      ...setItems,
      { type: 'footer', key: `${blockId}:footer`, isInSuperset, props: reference },
    ];
  });
}

function hasSameBlockItems(left: WorkoutBlock, right: WorkoutBlock | undefined): boolean {
  return (
    left === right ||
    (left.id === right?.id &&
      left.exerciseId === right.exerciseId &&
      left.supersetGroup === right.supersetGroup &&
      left.sets.length === right.sets.length &&
      left.sets.every(
        ({ id, type }, index) => id === right.sets[index]?.id && type === right.sets[index].type,
      ))
  );
}

/** True across ticks and changed values, which therefore never re-render the list. */
export function hasSameListItems(left: Workout, right: Workout): boolean {
  return (
    left.blocks.length === right.blocks.length &&
    left.blocks.every((block, index) => hasSameBlockItems(block, right.blocks[index]))
  );
}
