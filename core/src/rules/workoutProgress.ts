import type { SetEntry, WorkoutBlock } from '../models/workouts';
import type { WorkoutBlocks } from './workoutStats';

export interface SetLocation {
  block: WorkoutBlock;
  set: SetEntry;
}

/** Warm-ups and working sets are numbered separately, from 1. */
export interface SetPosition {
  isWarmup: boolean;
  setNumber: number;
  setCount: number;
}

export const isWarmupSet = ({ type }: Pick<SetEntry, 'type'>): boolean => type === 'warmup';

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

export function getSetPosition({ block, set }: SetLocation): SetPosition {
  const isWarmup = isWarmupSet(set);
  const siblings = block.sets.filter((sibling) => isWarmupSet(sibling) === isWarmup);
  return { isWarmup, setNumber: siblings.indexOf(set) + 1, setCount: siblings.length };
}

/** Returns the blocks that are performed together: each superset, and each other block alone. */
function groupBlocks({ blocks }: WorkoutBlocks): WorkoutBlock[][] {
  const blocksByGroup = new Map<number | string, WorkoutBlock[]>();
  for (const block of blocks) {
    const groupKey = block.supersetGroup ?? block.id;
    blocksByGroup.set(groupKey, [...(blocksByGroup.get(groupKey) ?? []), block]);
  }
  return [...blocksByGroup.values()];
}

/** A group with one block left is no superset. */
export function listSupersets(workout: WorkoutBlocks): WorkoutBlock[][] {
  return groupBlocks(workout).filter((group) => group.length > 1);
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
  return groupBlocks(workout).flatMap(listGroupRounds);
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
  const sequence = listRounds(workout).flat();
  const latestIndex = findLatestDoneIndex(sequence.map(({ set }) => set));
  const location =
    sequence.find(({ set }, index) => index > latestIndex && !set.done) ??
    sequence.find(({ set }) => !set.done);
  return location ? { ...location, ...getSetPosition(location) } : null;
}
