import type { SetEntry, SetType, WorkoutBlock } from '../models/workouts';
import { concatLists } from './structure';
import { groupBySuperset } from './supersets';
import type { WorkoutBlocks } from './workoutStats';

export interface SetLocation {
  block: WorkoutBlock;
  set: SetEntry;
}

/** Warm-ups and working sets are numbered separately, from 1. A drop set has the number of the set before it. */
export interface SetSlot {
  isWarmup: boolean;
  setNumber: number;
  /** From 1 for the drop sets that follow a set, and 0 for the set itself. */
  dropNumber: number;
}

export interface SetPosition extends SetSlot {
  setCount: number;
}

export const isWarmupSet = ({ type }: Pick<SetEntry, 'type'>): boolean => type === 'warmup';

/** Warm-ups and drop sets are part of a plan, whereas failure is an outcome. */
export function getPlannedType({ type }: Pick<SetEntry, 'type'>): SetType {
  return type === 'failure' ? 'normal' : type;
}

export function countSets({ blocks }: WorkoutBlocks): number {
  return blocks.reduce((count, { sets }) => count + sets.length, 0);
}

export function findBlock({ blocks }: WorkoutBlocks, blockId: string): WorkoutBlock | undefined {
  return blocks.find(({ id }) => id === blockId);
}

export function findSet({ blocks }: WorkoutBlocks, setId: string): SetLocation | undefined {
  for (const block of blocks) {
    const set = block.sets.find(({ id }) => id === setId);
    if (set) return { block, set };
  }
  return undefined;
}

/** Returns each of `sets` with its slot. A drop set that follows no working set is set 1. */
export function assignSetSlots<Set extends Pick<SetEntry, 'type'>>(
  sets: readonly Set[],
): (SetSlot & { set: Set })[] {
  let [warmupCount, setNumber, dropNumber] = [0, 0, 0];
  return sets.map((set) => {
    if (isWarmupSet(set)) {
      warmupCount += 1;
      return { set, isWarmup: true, setNumber: warmupCount, dropNumber: 0 };
    }
    dropNumber = set.type === 'dropSet' && setNumber > 0 ? dropNumber + 1 : 0;
    if (dropNumber === 0) setNumber += 1;
    return { set, isWarmup: false, setNumber, dropNumber };
  });
}

export function getSetPosition({ block, set }: SetLocation): SetPosition {
  const isWarmup = isWarmupSet(set);
  const slots = assignSetSlots(block.sets).filter((slot) => slot.isWarmup === isWarmup);
  const { setNumber = 0, dropNumber = 0 } = slots.find((slot) => slot.set === set) ?? {};
  return { isWarmup, setNumber, dropNumber, setCount: slots.at(-1)?.setNumber ?? 0 };
}

/** A group with one block left is no superset. */
export function listSupersets(workout: WorkoutBlocks): WorkoutBlock[][] {
  return groupBySuperset(workout.blocks).filter((group) => group.length > 1);
}

/** Round n of a group holds working set n of each block, with the drop sets that follow it. */
function listGroupRounds(group: readonly WorkoutBlock[]): SetLocation[][] {
  const warmupRounds: SetLocation[][] = [];
  const rounds: SetLocation[][] = [];
  for (const block of group) {
    let roundIndex = -1;
    for (const set of block.sets) {
      if (roundIndex < 0 && isWarmupSet(set)) {
        warmupRounds.push([{ block, set }]);
        continue;
      }
      if (roundIndex < 0 || set.type !== 'dropSet') roundIndex += 1;
      (rounds[roundIndex] ??= []).push({ block, set });
    }
  }
  return [...warmupRounds, ...rounds];
}

/** Returns every set in the order of performance. The sets of one round have no rest between them. */
export function listRounds(workout: WorkoutBlocks): SetLocation[][] {
  return concatLists(groupBySuperset(workout.blocks).map(listGroupRounds));
}

/** Whether every set in the round of `setId` is done, which is when rest begins. */
export function isRoundComplete(workout: WorkoutBlocks, setId: string): boolean {
  const round = listRounds(workout).find((sets) => sets.some(({ set }) => set.id === setId));
  return round?.every(({ set }) => set.done) ?? false;
}

/** Returns the index of the set that was ticked last, or -1 when none is done. */
export function findLatestDoneIndex(sets: readonly SetEntry[]): number {
  const doneTimes = sets.map((set) => (set.done ? (set.completedAt ?? 0) : -1));
  return doneTimes.lastIndexOf(Math.max(0, ...doneTimes));
}

/** Returns the set to do next: the first after the latest tick, else the first that was skipped. */
export function findCurrentSet(workout: WorkoutBlocks): (SetLocation & SetPosition) | null {
  const sequence = concatLists(listRounds(workout));
  const latestIndex = findLatestDoneIndex(sequence.map(({ set }) => set));
  const location =
    sequence.find(({ set }, index) => index > latestIndex && !set.done) ??
    sequence.find(({ set }) => !set.done);
  return location ? { ...location, ...getSetPosition(location) } : null;
}
