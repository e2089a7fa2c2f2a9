import { dropRoutes } from '@rackmates/core/models/drops';
import type { Router } from '../../infrastructure/http/router';
import type { DropsService } from './service';

export function registerDropsRoutes(
  { addRoute }: Router,
  { drops }: { drops: DropsService },
): void {
  addRoute(dropRoutes.getInventory, ({ userId }) => drops.getInventory(userId));
  addRoute(dropRoutes.equipItems, ({ userId, body }) => drops.equipItems(userId, body));
  addRoute(dropRoutes.openDrop, ({ userId, params }) => drops.openDrop(userId, params.dropId));
}
