import type { Split, SplitItem } from '@rackmates/core/models/splits';
import type { Tombstone } from '@rackmates/core/models/training';
import { createTombstone, isTombstone } from '@rackmates/core/rules/tombstones';
import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import { listItems } from '@rackmates/core/rules/programmes';
import { getNextUpdatedAt } from '@rackmates/core/rules/timestamps';
import { replaceEqualDeep } from '@tanstack/react-query';
import { getNow } from '../../services/appServices';
import type { EntityRecords } from '../../services/outbox/types';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';

/** `splits` is sorted by activation, so the first is the active one. */
export const useSplitsStore = createAccountStore<{ splits: readonly Split[] }>({ splits: [] });

export const useSplits = (): readonly Split[] => useSplitsStore(({ splits }) => splits);
export const getActiveSplit = ({ splits } = useSplitsStore.getState()): Split | undefined =>
  splits[0];

export const useActiveSplit = (): Split | undefined => useSplitsStore(getActiveSplit);

export function getSplit(splitId: string): Split | undefined {
  return useSplitsStore.getState().splits.find(({ id }) => id === splitId);
}

export function useSplit(splitId: string): Split | undefined {
  return useSplitsStore(() => getSplit(splitId));
}

/** Returns the user's copy of the snapshot `sourceId`. */
export function findSplitCopy(sourceId: string): Split | undefined {
  return useSplitsStore.getState().splits.find((split) => split.sourceId === sourceId);
}

export function useSplitCopy(sourceId: string): Split | undefined {
  return useSplitsStore(() => findSplitCopy(sourceId));
}

export interface PlannedItem {
  split: Split;
  item: SplitItem;
}

const itemIndexes = new WeakMap<readonly Split[], Map<string, PlannedItem>>();

/** Returns the item that `block` was started from, unless one of the two has changed its exercise. */
export function findPlannedItem({
  plan,
  exerciseId,
}: Pick<WorkoutBlock, 'plan' | 'exerciseId'>): PlannedItem | undefined {
  if (!plan) return undefined;
  const { splits } = useSplitsStore.getState();
  const itemsById =
    itemIndexes.get(splits) ??
    new Map(splits.flatMap((split) => listItems(split).map((item) => [item.id, { split, item }])));
  itemIndexes.set(splits, itemsById);
  const plannedItem = itemsById.get(plan.itemId);
  return plannedItem?.item.exerciseId === exerciseId ? plannedItem : undefined;
}

export function usePlannedItem(
  block: Pick<WorkoutBlock, 'plan' | 'exerciseId'>,
): PlannedItem | undefined {
  return useSplitsStore(() => findPlannedItem(block));
}

/** Stores the split at once, with a new `updatedAt`, and queues it. A deleted split stays deleted. */
export function saveSplit(split: Omit<Split, 'updatedAt' | 'revision'>): void {
  const { splits } = getSession().training;
  const storedEntity = splits.getRecords()[split.id]?.entity;
  if (storedEntity && isTombstone(storedEntity)) return;
  const { updatedAt = 0, revision = 0 } = storedEntity ?? {};
  splits.saveEntity({
    ...split,
    updatedAt: getNextUpdatedAt(updatedAt, getNow()),
    revision,
  });
}

export function activateSplit(splitId: string): void {
  const split = getSplit(splitId);
  const [activeSplit] = useSplitsStore.getState().splits;
  if (!split || !activeSplit || split === activeSplit) return;
  saveSplit({ ...split, activatedAt: getNextUpdatedAt(activeSplit.activatedAt, getNow()) });
}

export function deleteSplit(splitId: string): void {
  const split = getSplit(splitId);
  if (split) getSession().training.splits.saveEntity(createTombstone(split));
}

export function applySplitRecords(records: EntityRecords<Split | Tombstone>): void {
  const splits = Object.values(records)
    .flatMap(({ entity }) => (isTombstone(entity) ? [] : entity))
    .sort((left, right) => right.activatedAt - left.activatedAt || (left.id < right.id ? -1 : 1));
  // Unchanged days and items keep their identity in the server's copy, so their rows do not re-render.
  useSplitsStore.setState((state) => replaceEqualDeep(state, { splits }));
}
