import type { SetEntry, Workout, WorkoutBlock, WorkoutStatus } from '../models/workouts';

type Entry = SetEntry | WorkoutBlock;

const STATUS_PRECEDENCE: Record<WorkoutStatus, number> = { active: 0, finished: 1, discarded: 2 };

function hasEqualFields<Value extends object>(left: Value, right: Value): boolean {
  return (Object.keys(right) as (keyof Value)[]).every((key) => left[key] === right[key]);
}

function reuseIfEqual<Value extends object>(base: Value, candidate: Value): Value {
  return hasEqualFields(base, candidate) ? base : candidate;
}

function reuseListIfEqual<Item>(base: Item[], candidate: Item[]): Item[] {
  return base.length === candidate.length ? reuseIfEqual(base, candidate) : candidate;
}

function selectNewer<Value extends { updatedAt: number }>(base: Value, incoming: Value): Value {
  return incoming.updatedAt >= base.updatedAt ? incoming : base;
}

function indexById<Item extends Entry>(entries: readonly Item[]): Map<string, Item> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** `mergeEntry` receives an entry that only one side has as both of its arguments. */
function mergeEntries<Item extends Entry>(
  baseEntries: Item[],
  incomingEntries: Item[],
  deletedIds: ReadonlySet<string>,
  mergeEntry: (base: Item, incoming: Item) => Item,
): Item[] {
  const baseEntriesById = indexById(baseEntries);
  const entries = [...indexById([...baseEntries, ...incomingEntries]).values()]
    .filter((entry) => !deletedIds.has(entry.id))
    .map((entry) => mergeEntry(baseEntriesById.get(entry.id) ?? entry, entry))
    .sort((left, right) => left.order - right.order || (left.id < right.id ? -1 : 1));
  return reuseListIfEqual(baseEntries, entries);
}

/** Rises by 1 with every tick and untick. */
function getToggleCount({ done, untickCount = 0 }: SetEntry): number {
  return 2 * untickCount + Number(done);
}

/** A device that has not seen a tick cannot undo it, such as by carrying a weight to that set. */
function mergeSets(base: SetEntry, incoming: SetEntry): SetEntry {
  if (base === incoming) return base;
  const toggleCountDifference = getToggleCount(incoming) - getToggleCount(base);
  if (toggleCountDifference !== 0) return toggleCountDifference > 0 ? incoming : base;
  return reuseIfEqual(base, selectNewer(base, incoming));
}

/**
 * Merges two copies of one workout. Each block and set takes its newer version, `incoming` on a
 * tie, and only a tombstone removes one. The workout's own fields come from the copy with the later
 * status, then from the newer one. Whatever is unchanged keeps its identity in `base`.
 */
export function mergeWorkouts(base: Workout, incoming: Workout): Workout {
  const deletedIds = new Set([...base.deletedIds, ...incoming.deletedIds]);
  const mergeBlocks = (baseBlock: WorkoutBlock, incomingBlock: WorkoutBlock): WorkoutBlock =>
    reuseIfEqual(baseBlock, {
      ...selectNewer(baseBlock, incomingBlock),
      sets: mergeEntries(baseBlock.sets, incomingBlock.sets, deletedIds, mergeSets),
    });
  const precedence =
    STATUS_PRECEDENCE[incoming.status] - STATUS_PRECEDENCE[base.status] ||
    incoming.updatedAt - base.updatedAt;
  return reuseIfEqual(base, {
    ...(precedence >= 0 ? incoming : base),
    lastActivityAt: Math.max(base.lastActivityAt, incoming.lastActivityAt),
    revision: Math.max(base.revision, incoming.revision),
    blocks: mergeEntries(base.blocks, incoming.blocks, deletedIds, mergeBlocks),
    deletedIds: reuseListIfEqual(base.deletedIds, [...deletedIds].sort()),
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
