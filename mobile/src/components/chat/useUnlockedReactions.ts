import { listCosmeticItems, type CosmeticItem } from '@rackmates/core/catalog/cosmetics';
import { useShallow } from 'zustand/react/shallow';
import { useDropsStore } from '../../stores/drops/dropsStore';

export function useUnlockedReactions(): CosmeticItem<'reaction'>[] {
  return useDropsStore(
    useShallow(({ ownedItemIds }) =>
      listCosmeticItems('reaction').filter(({ id }) => ownedItemIds.includes(id)),
    ),
  );
}
