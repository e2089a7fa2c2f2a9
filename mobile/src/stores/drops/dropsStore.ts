import { STARTER_ITEM_IDS } from '@rackmates/core/catalog/cosmetics';
import {
  dropRoutes,
  inventorySchema,
  type Drop,
  type EquippedChanges,
  type Inventory,
} from '@rackmates/core/models/drops';
import { getServices } from '../../services/appServices';
import { selectLatestRevision } from '../../utils/revisions';
import { applyUser } from '../account/authStore';
import { defineWorkingSetQuery, useWorkingSet } from '../sync/workingSetQuery';

export const inventoryQuery = defineWorkingSetQuery<Inventory>({
  storageKey: 'inventory',
  getSchema: () => inventorySchema,
  emptyData: { drops: [], ownedItemIds: [...STARTER_ITEM_IDS], revision: 0 },
  selectFromBootstrap: ({ drops }) => drops.inventory,
  fetchData: () => getServices().apiClient.callRoute(dropRoutes.getInventory),
});

export const useReadyDropCount = (): number =>
  useWorkingSet(
    inventoryQuery,
    ({ drops }) => drops.filter(({ status }) => status === 'ready').length,
  );

export const useHasOpenedDrop = (): boolean =>
  useWorkingSet(inventoryQuery, ({ ownedItemIds }) =>
    ownedItemIds.some((itemId) => !STARTER_ITEM_IDS.includes(itemId)),
  );

export function applyInventory(inventory: Inventory): void {
  inventoryQuery.updateData((storedInventory) => selectLatestRevision(storedInventory, inventory));
}

export async function openDrop(dropId: string): Promise<Drop> {
  const { drop, user } = await inventoryQuery.applyMutation(
    getServices().apiClient.callRoute(dropRoutes.openDrop, { params: { dropId } }),
    (storedInventory, { inventory }) => selectLatestRevision(storedInventory, inventory),
  );
  applyUser(user);
  return drop;
}

export async function equipItems(changes: EquippedChanges): Promise<void> {
  applyUser(await getServices().apiClient.callRoute(dropRoutes.equipItems, { body: changes }));
}
