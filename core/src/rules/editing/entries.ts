import { MAX_ORDER } from '../../models/limits';
import { recordFieldTimes } from '../fieldTimes';
import { getNextUpdatedAt } from '../timestamps';

const ORDER_GAP = 1000;

/** A block or a set. */
interface Entry {
  id: string;
  order: number;
  updatedAt: number;
}

/** A set is merged as a whole, and an entity whose `updatedAt` is 0 has no earlier version. */
function createVersion<Entity extends { updatedAt: number }>(
  entity: Entity,
  changes: object,
  now: number,
): Entity {
  const updatedAt = getNextUpdatedAt(entity.updatedAt, now);
  const version = { ...entity, ...changes, updatedAt };
  return ('blocks' in entity || 'sets' in entity) && entity.updatedAt > 0
    ? { ...version, fieldTimes: recordFieldTimes(entity, Object.keys(changes), updatedAt) }
    : version;
}

/** Returns `entity` itself when `changes` alters nothing, so that it neither re-renders nor syncs. */
export function applyChanges<Entity extends { updatedAt: number }>(
  entity: Entity,
  changes: Partial<NoInfer<Entity>>,
  now: number,
): Entity {
  const differences = Object.entries(changes).filter(
    ([field, value]) => value !== entity[field as keyof Entity],
  );
  return differences.length > 0
    ? createVersion(entity, Object.fromEntries(differences), now)
    : entity;
}

/** As `map`, but returns `entries` itself when every entry is unchanged. */
export function mapEntries<Value>(entries: Value[], mapEntry: (entry: Value) => Value): Value[] {
  const mappedEntries = entries.map(mapEntry);
  return mappedEntries.every((entry, index) => entry === entries[index]) ? entries : mappedEntries;
}

export const getInitialOrder = (index: number): number => (index + 1) * ORDER_GAP;

/**
 * Orders are sparse so that an insertion changes no sibling, whose new `updatedAt` would override a
 * tick from another device. Siblings are renumbered only when no order is free at `index`.
 */
export function insertEntry<Value extends Entry>(
  entries: readonly Value[],
  index: number,
  entry: Value,
  now: number,
): Value[] {
  const setOrder = (value: Value, order: number): Value => createVersion(value, { order }, now);
  const lowerOrder = entries[index - 1]?.order ?? 0;
  const upperOrder = entries[index]?.order ?? Math.min(MAX_ORDER, lowerOrder + 2 * ORDER_GAP);
  const order = Math.floor((lowerOrder + upperOrder) / 2);
  const nextEntries = [...entries.slice(0, index), setOrder(entry, order), ...entries.slice(index)];
  return order > lowerOrder
    ? nextEntries
    : nextEntries.map((value, valueIndex) => setOrder(value, getInitialOrder(valueIndex)));
}
