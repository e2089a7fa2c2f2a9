import type { SetEntry, WorkoutBlock } from '../models/workouts';
import { concatLists, isEqualJson } from './structure';
import {
  deriveId,
  getDisplacedSetId,
  getDuplicateId,
  getTickId,
  isTickRemoved,
  type PlacedSet,
} from './ticks';

interface Tick extends PlacedSet {
  tickId: string;
}

/** The merged blocks and tombstones of a workout. `mergeSets` adds to both. */
interface MergeState {
  blocksById: Map<string, WorkoutBlock>;
  deletedIds: Set<string>;
}

/** Every other field of a set describes what was lifted. */
const SYNC_FIELDS = ['order', 'untickCount', 'tickId', 'completedAt', 'updatedAt'];

/** The newer version wins, `incoming` on a tie. A field that it omits keeps the other's value. */
function mergeVersions(base: SetEntry | undefined, incoming: SetEntry): SetEntry {
  if (!base || base === incoming) return incoming;
  return incoming.updatedAt >= base.updatedAt ? { ...base, ...incoming } : { ...incoming, ...base };
}

/** Gives each version the optional fields that it omits and that another version of its row has. */
function inheritOmittedFields(versions: readonly PlacedSet[]): PlacedSet[] {
  const getRowKey = ({ block, set }: PlacedSet): string => `${set.id} ${block.exerciseId}`;
  const rowsByKey = new Map<string, SetEntry>();
  for (const version of versions) {
    rowsByKey.set(
      getRowKey(version),
      mergeVersions(rowsByKey.get(getRowKey(version)), version.set),
    );
  }
  return versions.map((version) => {
    const row = rowsByKey.get(getRowKey(version)) ?? version.set;
    if (row === version.set) return version;
    const { tickId: _, untickCount: __, ...fields } = row;
    const values = Object.entries(fields).filter(
      ([field, value]) => value !== null && !(field in version.set),
    );
    return values.length > 0
      ? { ...version, set: { ...Object.fromEntries(values), ...version.set } }
      : version;
  });
}

/** Rises by 1 with every tick and untick. */
function getToggleCount({ set: { done, untickCount = 0 } }: PlacedSet): number {
  return 2 * untickCount + Number(done);
}

const compareTickIds = (left: Tick, right: Tick): number => (left.tickId < right.tickId ? -1 : 1);
const isDisplaced = ({ tickId, set }: Tick): boolean => set.id === getDisplacedSetId(tickId);

const getBlockCopyId = ({ id, exerciseId }: WorkoutBlock): string => deriveId(id, exerciseId);

/** Whether an earlier merge moved `tick` from where `other`, a version of the same tick, is. */
function isRelocated(tick: Tick, other: Tick): boolean {
  if (tick.set.id !== other.set.id) return isDisplaced(tick);
  return tick.block.id !== other.block.id && tick.block.id === getBlockCopyId(other.block);
}

function displaceTick(tick: Tick): Tick {
  const { tickId, set } = tick;
  return { ...tick, set: { ...set, id: getDisplacedSetId(tickId), tickId } };
}

function mergePendingSets(
  versions: readonly PlacedSet[],
  { deletedIds }: MergeState,
): Map<string, PlacedSet> {
  const rowsBySetId = new Map<string, PlacedSet>();
  for (const version of versions) {
    const { block, set } = version;
    if (set.done || deletedIds.has(set.id) || deletedIds.has(block.id)) continue;
    const known = rowsBySetId.get(set.id) ?? version;
    const difference = getToggleCount(version) - getToggleCount(known);
    const [older, newer] = difference > 0 ? [known.set, set] : [set, known.set];
    const merged = difference === 0 ? mergeVersions(known.set, set) : { ...older, ...newer };
    rowsBySetId.set(set.id, { block: difference < 0 ? known.block : block, set: merged });
  }
  return rowsBySetId;
}

/** Returns the newest version of every tick that no tombstone names. */
function mergeTicks(versions: readonly PlacedSet[], { deletedIds }: MergeState): Tick[] {
  const ticksById = new Map<string, Tick>();
  for (const version of versions.filter(({ set }) => set.done)) {
    const tick = { ...version, tickId: getTickId(version) };
    if (isTickRemoved(tick.tickId, tick.set, deletedIds)) continue;
    const known = ticksById.get(tick.tickId) ?? tick;
    const location = isRelocated(tick, known) ? tick : known;
    const set = { ...mergeVersions(known.set, tick.set), id: location.set.id };
    ticksById.set(tick.tickId, { ...location, set });
  }
  return [...ticksById.values()];
}

/** Returns `set` with the values that only `other` has, or `null` when the two disagree on one. */
function combineValues(set: SetEntry, other: SetEntry): SetEntry | null {
  const values: Record<string, unknown> = set;
  const differences = Object.entries(other).filter(
    ([field, value]) =>
      !SYNC_FIELDS.includes(field) &&
      (value ?? null) !== null &&
      !isEqualJson(values[field], value),
  );
  if (differences.length === 0) return set;
  if (differences.some(([field]) => (values[field] ?? null) !== null)) return null;
  return { ...set, ...Object.fromEntries(differences), updatedAt: set.updatedAt + 1 };
}

/** Ticks of one row with equal values are one set that was logged on two devices. */
function combineEqualTicks(ticks: readonly Tick[], { deletedIds }: MergeState): Tick[] {
  const ticksByRow = new Map<string, Tick[]>();
  // No edit changes this order, so two merges can never each drop the tick that the other keeps.
  const sortedTicks = [...ticks].sort(
    (left, right) => getToggleCount(right) - getToggleCount(left) || compareTickIds(left, right),
  );
  for (const tick of sortedTicks) {
    // A tick that two devices moved to different exercises is still one set, done at one time.
    const movedTickTime = tick.set.tickId ? tick.set.completedAt : null;
    const rowKey = `${tick.set.id} ${movedTickTime ?? tick.block.exerciseId}`;
    const rowTicks = ticksByRow.get(rowKey) ?? [];
    const [combined] = rowTicks.flatMap((kept) => {
      const set = combineValues(kept.set, tick.set);
      return set ? { ...kept, set } : [];
    });
    if (combined) deletedIds.add(getDuplicateId(tick.tickId, tick.set));
    const otherTicks = rowTicks.filter(({ tickId }) => tickId !== combined?.tickId);
    ticksByRow.set(rowKey, [...otherTicks, combined ?? tick]);
  }
  return concatLists([...ticksByRow.values()]);
}

/** Returns `block`, or a copy of it when another device deleted it or replaced its exercise. */
function resolveBlock(block: WorkoutBlock, state: MergeState): WorkoutBlock {
  const merged = state.blocksById.get(block.id) ?? block;
  if (state.deletedIds.has(block.id) || merged.exerciseId !== block.exerciseId) {
    return resolveBlock({ ...block, id: getBlockCopyId(block) }, state);
  }
  state.blocksById.set(block.id, merged);
  return merged;
}

/** Keeps `tick` under the exercise that it was logged for. It takes its row out of a replaced block. */
function keepExercise(tick: Tick, state: MergeState): Tick {
  const block = resolveBlock(tick.block, state);
  const isReplaced = block.id !== tick.block.id && !state.deletedIds.has(tick.block.id);
  if (isReplaced && !isDisplaced(tick)) state.deletedIds.add(tick.set.id);
  return { ...tick, block };
}

/**
 * Merges all versions of a workout's sets. Every tick without a tombstone stays: in its own row, or
 * in a new one when another device deleted, unticked or also ticked that row.
 */
export function mergeSets(placedSets: readonly PlacedSet[], state: MergeState): PlacedSet[] {
  const versions = inheritOmittedFields(placedSets);
  const ticks = combineEqualTicks(mergeTicks(versions, state), state)
    .map((tick) => keepExercise(tick, state))
    .sort(
      (left, right) =>
        getToggleCount(right) - getToggleCount(left) ||
        right.set.updatedAt - left.set.updatedAt ||
        compareTickIds(left, right),
    );
  const rowsBySetId = mergePendingSets(versions, state);
  for (const tick of ticks) {
    const row = rowsBySetId.get(tick.set.id);
    const isRowTaken = row !== undefined && getToggleCount(row) >= getToggleCount(tick);
    const placedTick = isRowTaken || state.deletedIds.has(tick.set.id) ? displaceTick(tick) : tick;
    rowsBySetId.set(placedTick.set.id, placedTick);
  }
  return [...rowsBySetId.values()];
}
