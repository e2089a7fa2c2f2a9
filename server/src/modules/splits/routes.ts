import { trainingRoutes } from '@rackmates/core/models/training';
import type { Router } from '../../infrastructure/http/router';
import type { SplitsService } from './service';

export function registerSplitsRoutes(
  { addRoute }: Router,
  { splits }: { splits: SplitsService },
): void {
  addRoute(trainingRoutes.saveSplit, ({ userId, params, body }) =>
    splits.saveSplit(userId, { ...body, id: params.splitId }),
  );
  addRoute(trainingRoutes.deleteSplit, ({ userId, params }) =>
    splits.deleteSplit(userId, params.splitId),
  );
}
