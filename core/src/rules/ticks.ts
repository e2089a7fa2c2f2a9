import type { SetEntry, Workout, WorkoutBlock } from '../models/workouts';

/**
 * A tick is one act of marking a set done. Editing the set keeps the tick; ticking it again, or on
 * another device, is a new one. Only a copy that holds a tick can compute its id, so that id in
 * `deletedIds` proves that the device had seen the tick that it removed.
 */

/** One version of a set, with the block that holds it in the same copy. */
export interface PlacedSet {
  block: WorkoutBlock;
  set: SetEntry;
}

const HASH_MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

/** A version 8 UUID that every device computes alike. It has to be unique within one workout only. */
export function deriveId(...parts: (string | number | null)[]): string {
  const text = parts.join();
  const [first, second, third, fourth] = HASH_MULTIPLIERS.map((multiplier) => {
    let hash = multiplier;
    for (let index = 0; index < text.length; index += 1) {
      hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0).toString(16).padStart(8, '0');
  }) as [string, string, string, string];
  return `${first}-${second.slice(0, 4)}-8${second.slice(5)}-8${third.slice(1, 4)}-${third.slice(4)}${fourth}`;
}

export const isDerivedId = (id: string): boolean => id[14] === '8';

/** A set keeps its identity through the merges that leave it unchanged. */
const derivedTickIds = new WeakMap<SetEntry, { exerciseId: string; tickId: string }>();

export function getTickId({ block: { exerciseId }, set }: PlacedSet): string {
  if (set.tickId) return set.tickId;
  const cached = derivedTickIds.get(set);
  if (cached?.exerciseId === exerciseId) return cached.tickId;
  const tickId = deriveId(set.id, set.untickCount ?? 0, set.completedAt, exerciseId);
  derivedTickIds.set(set, { exerciseId, tickId });
  return tickId;
}

/** The set id that a tick takes when a merge cannot leave it in its own row. */
export const getDisplacedSetId = (tickId: string): string => deriveId(tickId, 'set');

/** The tombstone of one version of a tick that a merge combined with an equal tick. */
export const getDuplicateId = (tickId: string, { updatedAt }: SetEntry): string =>
  deriveId(tickId, updatedAt);

export function isTickRemoved(
  tickId: string,
  set: SetEntry,
  deletedIds: ReadonlySet<string>,
): boolean {
  return (
    deletedIds.size > 0 &&
    [tickId, getDisplacedSetId(tickId), getDuplicateId(tickId, set)].some((id) =>
      deletedIds.has(id),
    )
  );
}

/** A tick belongs to one exercise, so moving a done set replaces its tick with this one. */
export function getMovedTickId(tick: PlacedSet, exerciseId: string): string {
  return deriveId(getTickId(tick), 'move', exerciseId);
}

export function listPlacedSets({ blocks }: Pick<Workout, 'blocks'>): PlacedSet[] {
  // `flatMap` is several times as slow, and one merge lists the sets many times.
  const placedSets: PlacedSet[] = [];
  for (const block of blocks) for (const set of block.sets) placedSets.push({ block, set });
  return placedSets;
}

export function listTicks(workout: Pick<Workout, 'blocks'>): PlacedSet[] {
  return listPlacedSets(workout).filter(({ set }) => set.done);
}

export function listTickIds(workout: Pick<Workout, 'blocks'>): string[] {
  return listTicks(workout).map(getTickId);
}

export function indexBySetId(placedSets: readonly PlacedSet[]): Map<string, PlacedSet> {
  return new Map(placedSets.map((placedSet) => [placedSet.set.id, placedSet]));
}
