import type { AccountSession } from '../account/accountSession';
import { applyInventory, inventoryQuery } from './dropsStore';

export function startDrops(session: AccountSession): void {
  inventoryQuery.followBootstraps(session);
  session.onServerEvent('drop:update', applyInventory);
}
