import type { AccountSession } from '../account/accountSession';
import { applyInventory } from './dropsStore';

export function startDrops(session: AccountSession): void {
  session.onBootstrap(({ drops }) => applyInventory(drops.inventory));
  session.onServerEvent('drop:update', applyInventory);
}
