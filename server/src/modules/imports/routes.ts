import { exportRoutes } from '@rackmates/core/models/exports';
import { importRoutes } from '@rackmates/core/models/imports';
import type { Router } from '../../infrastructure/http/router';
import type { ImportsService } from './service';

export function registerImportsRoutes(
  { addRoute }: Router,
  { imports }: { imports: ImportsService },
): void {
  addRoute(importRoutes.listImports, ({ userId }) => imports.listImports(userId));
  addRoute(importRoutes.listUndoneEntities, ({ userId }) => imports.listUndoneEntities(userId));
  addRoute(importRoutes.importBatch, ({ userId, params, body }) =>
    imports.importBatch(userId, params.importId, body),
  );
  addRoute(importRoutes.restoreWorkouts, ({ userId, params, body }) =>
    imports.restoreWorkouts(userId, params.importId, body),
  );
  addRoute(importRoutes.undoImport, async ({ userId, params }) => {
    await imports.undoImport(userId, params.importId);
    return {};
  });

  addRoute(exportRoutes.exportAccount, async ({ userId, reply }) => {
    const stream = await imports.exportAccount(userId);
    reply.type('application/json; charset=utf-8');
    return stream;
  });
  addRoute(exportRoutes.exportWorkouts, ({ userId, query }) =>
    imports.exportWorkouts(userId, query),
  );
  addRoute(exportRoutes.exportMessages, ({ userId, query }) =>
    imports.exportMessages(userId, query.cursor),
  );
}
