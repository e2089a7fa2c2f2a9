import { listCosmeticItems, type CosmeticItem } from '@rackmates/core/catalog/cosmetics';
import { useShallow } from 'zustand/react/shallow';
import { inventoryQuery } from '../../stores/drops/dropsStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';

export function useUnlockedReactions(): CosmeticItem<'reaction'>[] {
  return useWorkingSet(
    inventoryQuery,
    useShallow(({ ownedItemIds }) =>
      listCosmeticItems('reaction').filter(({ id }) => ownedItemIds.includes(id)),
    ),
  );
}
