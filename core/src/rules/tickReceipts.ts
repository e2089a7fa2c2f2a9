import type { SetEntry, Workout, WorkoutBlock } from '../models/workouts';
import { getFieldTime } from './fieldTimes';
import { indexById, isEqualJson } from './structure';
import {
  deriveId,
  getDisplacedSetId,
  getMovedTickId,
  getTickId,
  indexBySetId,
  isTickRemoved,
  listPlacedSets,
  listTickIds,
  listTicks,
  type PlacedSet,
} from './ticks';

/**
 * A client need not compute tick ids. The server records the revision at which it stored each tick,
 * so the `revision` of a copy tells which ticks its device had seen.
 */

interface TickReceipt {
  revision: number;
  /** The first `updatedAt` of an anonymous tick on a row that other devices could tick too. */
  tickedAt?: number;
}

/** By set id. A tick without a receipt dates from the workout's current revision. */
export type TickReceipts = Record<string, TickReceipt>;

export interface ReceivedWorkout {
  workout: Workout;
  receipts?: TickReceipts;
}

/** Two devices that tick one row this way derive the same tick id. */
const isAnonymous = ({ completedAt, tickId }: SetEntry): boolean => completedAt === null && !tickId;

function getReceipt({ workout, receipts }: ReceivedWorkout, setId: string): TickReceipt {
  return receipts?.[setId] ?? { revision: workout.revision };
}

function hasSameTickFields(left: SetEntry, right: SetEntry): boolean {
  return (
    left.done === right.done &&
    left.completedAt === right.completedAt &&
    left.untickCount === right.untickCount
  );
}

/** Returns the receipts of `workout`, which replaces `stored` and has its new revision. */
export function issueReceipts(stored: ReceivedWorkout | undefined, workout: Workout): TickReceipts {
  const storedBlocks = new Set(stored?.workout.blocks);
  const blocks = new Set(workout.blocks);
  const replacedBlocks = [...storedBlocks].filter((block) => !blocks.has(block));
  const replacedRows = indexBySetId(listPlacedSets({ blocks: replacedBlocks }));
  function issueReceipt(set: SetEntry, storedSet: SetEntry | undefined): TickReceipt {
    // Every copy of a workout descends from the one that created it.
    if (!stored) return { revision: 0 };
    if (storedSet && hasSameTickFields(storedSet, set) && storedSet.tickId === set.tickId) {
      return getReceipt(stored, set.id);
    }
    const { revision } = workout;
    return storedSet && isAnonymous(set) ? { revision, tickedAt: set.updatedAt } : { revision };
  }

  const receipts: TickReceipts = {};
  for (const block of blocks) {
    const isUnchanged = storedBlocks.has(block);
    for (const set of block.sets) {
      if (!set.done) continue;
      receipts[set.id] = issueReceipt(set, isUnchanged ? set : replacedRows.get(set.id)?.set);
    }
  }
  return receipts;
}

export function listSeenTicks(stored: ReceivedWorkout, revision: number): PlacedSet[] {
  return listTicks(stored.workout).filter(
    ({ set }) => getReceipt(stored, set.id).revision <= revision,
  );
}

/** Fills in each `tickId` that `copy` omits and that its derived id would get wrong. */
function identifyTicks(stored: ReceivedWorkout, copy: Workout): WorkoutBlock[] {
  const storedTicks = indexBySetId(listTicks(stored.workout));
  function identifyTick(exerciseId: string, set: SetEntry): SetEntry {
    const tick = storedTicks.get(set.id);
    if (set.tickId || tick?.block.exerciseId !== exerciseId) return set;
    if (!hasSameTickFields(tick.set, set)) return set;
    const { revision, tickedAt } = getReceipt(stored, set.id);
    const { tickId } = tick.set;
    if (revision <= copy.revision || !isAnonymous(set)) return tickId ? { ...set, tickId } : set;
    // Only the creating device holds revision 0, and a retry repeats the version that was stored.
    const isRetry =
      set.updatedAt === tickedAt && (tick.set.updatedAt > tickedAt || isEqualJson(tick.set, set));
    if (tickedAt === undefined || copy.revision === 0 || isRetry) return set;
    const concurrentTickId = deriveId(set.id, 'revision', copy.revision);
    return { ...set, id: getDisplacedSetId(concurrentTickId), tickId: concurrentTickId };
  }
  return copy.blocks.map((block) => ({
    ...block,
    sets: block.sets.map((set) => identifyTick(block.exerciseId, set)),
  }));
}

/** Returns `block` with its seen ticks moved, if it replaces the stored block's exercise. */
function moveSeenTicks(block: WorkoutBlock, seenTicks: readonly PlacedSet[]): WorkoutBlock {
  const setsById = indexById(block.sets);
  for (const tick of seenTicks) {
    if (tick.block.id !== block.id || tick.block.exerciseId === block.exerciseId) continue;
    if (getFieldTime(tick.block, 'exerciseId') > getFieldTime(block, 'exerciseId')) continue;
    const set = setsById.get(tick.set.id) ?? tick.set;
    if (!hasSameTickFields(tick.set, set)) continue;
    setsById.set(set.id, { ...set, tickId: getMovedTickId(tick, block.exerciseId) });
  }
  return { ...block, sets: [...setsById.values()] };
}

/** Adds a tombstone to `copy` for each tick that it had seen and deletes, unticks, moves or replaces. */
export function addImpliedTombstones(stored: ReceivedWorkout, copy: Workout): Workout {
  const deletedIds = new Set([...stored.workout.deletedIds, ...copy.deletedIds]);
  const isDeleted = ({ block, set }: PlacedSet): boolean =>
    deletedIds.has(set.id) || deletedIds.has(block.id);
  const seenTicks = listSeenTicks(stored, copy.revision).filter(
    (tick) => !deletedIds.has(getTickId(tick)),
  );
  const remainingTicks = seenTicks.filter((tick) => !isDeleted(tick));
  const blocks = identifyTicks(stored, copy).map((block) => moveSeenTicks(block, remainingTicks));
  const rowsBySetId = indexBySetId(listPlacedSets({ blocks }));
  const storedTickIds = new Set(listTickIds(stored.workout));

  function isSuperseded({ set }: PlacedSet): boolean {
    const row = rowsBySetId.get(set.id);
    if (!row) return false;
    const untickCountDifference = (row.set.untickCount ?? 0) - (set.untickCount ?? 0);
    if (!row.set.done || untickCountDifference < 0) return untickCountDifference > 0;
    const tickId = getTickId(row);
    return !storedTickIds.has(tickId) && !isTickRemoved(tickId, row.set, deletedIds);
  }

  const removedTicks = seenTicks.filter((tick) => isDeleted(tick) || isSuperseded(tick));
  return { ...copy, blocks, deletedIds: [...copy.deletedIds, ...removedTicks.map(getTickId)] };
}
