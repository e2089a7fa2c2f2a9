import type { SetEntry, Workout, WorkoutBlock, WorkoutStatus } from '../models/workouts';
import { getFieldTimes, mergeByFieldTimes } from './fieldTimes';
import { mergeSets } from './setMerge';
import { indexById, reuseIfEqual } from './structure';
import { getTickId, listPlacedSets, listTicks } from './ticks';
import { listSets } from './workoutStats';

type Entry = SetEntry | WorkoutBlock;

const STATUS_PRECEDENCE: Record<WorkoutStatus, number> = { active: 0, finished: 1, discarded: 2 };

export const compareEntries = (left: Entry, right: Entry): number =>
  left.order - right.order || (left.id < right.id ? -1 : 1);

/** A copy that deletes a set or block, and still shows its ticks, has seen them. */
function listTombstones(copy: Workout): string[] {
  if (copy.deletedIds.length === 0) return [];
  const deletedIds = new Set(copy.deletedIds);
  const deletedTicks = listTicks(copy).filter(
    ({ block, set }) => deletedIds.has(set.id) || deletedIds.has(block.id),
  );
  return [...deletedIds, ...deletedTicks.map(getTickId)];
}

/** Returns a value equal to `blocks` in which each unchanged block and set is the one in `baseBlocks`. */
export function shareBlocks(baseBlocks: WorkoutBlock[], blocks: WorkoutBlock[]): WorkoutBlock[] {
  const baseBlocksById = indexById(baseBlocks);
  const baseSetsById = indexById(listSets({ blocks: baseBlocks }));
  const sharedBlocks = blocks.map((block) => {
    const baseBlock = baseBlocksById.get(block.id);
    const sets = block.sets.map((set) => reuseIfEqual(baseSetsById.get(set.id), set));
    return reuseIfEqual(baseBlock, { ...block, sets: reuseIfEqual(baseBlock?.sets, sets) });
  });
  return reuseIfEqual(baseBlocks, sharedBlocks);
}

/** A copy with an earlier status contributes only the name and note that it is known to have changed. */
function mergeOwnFields(base: Workout, incoming: Workout): Workout {
  const precedence = STATUS_PRECEDENCE[incoming.status] - STATUS_PRECEDENCE[base.status];
  if (precedence === 0) return mergeByFieldTimes(base, incoming);
  const [earlier, later] = precedence > 0 ? [base, incoming] : [incoming, base];
  const { others: _, status: __, ...editTimes } = getFieldTimes(earlier);
  return mergeByFieldTimes(earlier, later, editTimes);
}

/**
 * Merges two copies of one workout. Each set, and each field of a block or of the workout, takes its
 * newer version, `incoming` on a tie. Only a tombstone removes a block or set, and a done set leaves
 * only with the tombstone of its tick. Whatever is unchanged keeps its identity in `base`.
 */
export function mergeWorkouts(base: Workout, incoming: Workout): Workout {
  const deletedIds = new Set([...listTombstones(base), ...listTombstones(incoming)]);
  const versions = {
    blocks: base === incoming ? base.blocks : [...base.blocks, ...incoming.blocks],
  };
  const blocksById = new Map<string, WorkoutBlock>();
  for (const block of versions.blocks) {
    blocksById.set(block.id, mergeByFieldTimes(blocksById.get(block.id) ?? block, block));
  }
  const placedSets = mergeSets(listPlacedSets(versions), { blocksById, deletedIds });
  const blocks = [...blocksById.values()]
    .filter(({ id }) => !deletedIds.has(id))
    .map((block) => {
      const blockSets = placedSets.filter((placedSet) => placedSet.block.id === block.id);
      return { ...block, sets: blockSets.map(({ set }) => set).sort(compareEntries) };
    })
    .sort(compareEntries);
  return reuseIfEqual(base, {
    ...mergeOwnFields(base, incoming),
    lastActivityAt: Math.max(base.lastActivityAt, incoming.lastActivityAt),
    revision: Math.max(base.revision, incoming.revision),
    blocks: shareBlocks(base.blocks, blocks),
    deletedIds: reuseIfEqual(base.deletedIds, [...deletedIds].sort()),
  });
}

/** Returns `workout` without the blocks, sets and tombstones that merging it into `base` would ignore. */
export function extractWorkoutDelta(base: Workout, workout: Workout): Workout {
  const merged = mergeWorkouts(base, workout);
  const baseEntries = new Set<Entry>(base.blocks.flatMap((block) => [block, ...block.sets]));
  const baseDeletedIds = new Set(base.deletedIds);
  const isChanged = (entry: Entry): boolean => !baseEntries.has(entry);
  return {
    ...merged,
    revision: base.revision,
    blocks: merged.blocks
      .filter(isChanged)
      .map((block) => ({ ...block, sets: block.sets.filter(isChanged) })),
    deletedIds: merged.deletedIds.filter((id) => !baseDeletedIds.has(id)),
  };
}
