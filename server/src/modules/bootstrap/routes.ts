import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import type { Router } from '../../infrastructure/http/router';
import type { BootstrapService } from './service';

export function registerBootstrapRoutes(
  { addRoute }: Router,
  { bootstrap }: { bootstrap: BootstrapService },
): void {
  addRoute(bootstrapRoutes.getBootstrap, ({ userId }) => bootstrap.getBootstrap(userId));
}
