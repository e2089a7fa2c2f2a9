import { MAX_ORDER } from '../../models/workouts';
import { getNextUpdatedAt } from '../timestamps';

const ORDER_GAP = 1000;

/** A block or a set. */
interface Entry {
  id: string;
  order: number;
  updatedAt: number;
}

/** Returns `entity` itself when `changes` alters nothing, so that it neither re-renders nor syncs. */
export function applyChanges<Entity extends { updatedAt: number }>(
  entity: Entity,
  changes: Partial<NoInfer<Entity>>,
  now: number,
): Entity {
  const isChanged = (Object.keys(changes) as (keyof Entity)[]).some(
    (key) => changes[key] !== entity[key],
  );
  return isChanged
    ? { ...entity, ...changes, updatedAt: getNextUpdatedAt(entity.updatedAt, now) }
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
  const setOrder = (value: Value, order: number): Value => ({
    ...value,
    order,
    updatedAt: getNextUpdatedAt(value.updatedAt, now),
  });
  const lowerOrder = entries[index - 1]?.order ?? 0;
  const upperOrder = entries[index]?.order ?? Math.min(MAX_ORDER, lowerOrder + 2 * ORDER_GAP);
  const order = Math.floor((lowerOrder + upperOrder) / 2);
  const nextEntries = [...entries.slice(0, index), setOrder(entry, order), ...entries.slice(index)];
  return order > lowerOrder
    ? nextEntries
    : nextEntries.map((value, valueIndex) => setOrder(value, getInitialOrder(valueIndex)));
}
