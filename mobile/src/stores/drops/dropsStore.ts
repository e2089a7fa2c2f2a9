import { STARTER_ITEM_IDS } from '@rackmates/core/catalog/cosmetics';
import {
  dropRoutes,
  inventorySchema,
  type Drop,
  type EquippedChanges,
  type Inventory,
} from '@rackmates/core/models/drops';
import { getServices } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';
import { applyUser, getCurrentUser } from '../account/authStore';

export const useDropsStore = createAccountStore<Inventory>(
  { drops: [], ownedItemIds: [...STARTER_ITEM_IDS], revision: 0 },
  { key: 'inventory', schema: inventorySchema },
);

export const useReadyDropCount = (): number =>
  useDropsStore(({ drops }) => drops.filter(({ status }) => status === 'ready').length);

/** Applies a server copy of the inventory, unless it is older than the one held. */
export function applyInventory(inventory: Inventory): void {
  if (inventory.revision >= useDropsStore.getState().revision) useDropsStore.setState(inventory);
}

export async function openDrop(dropId: string): Promise<Drop> {
  const { drop, inventory, user } = await getServices().apiClient.request(dropRoutes.openDrop, {
    params: { dropId },
  });
  if (user.id === getCurrentUser().id) applyInventory(inventory);
  applyUser(user);
  return drop;
}

export async function equipItems(changes: EquippedChanges): Promise<void> {
  applyUser(await getServices().apiClient.request(dropRoutes.equipItems, { body: changes }));
}
