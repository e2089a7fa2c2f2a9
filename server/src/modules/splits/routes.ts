import { splitShareRoutes } from '@rackmates/core/models/splitShares';
import { trainingRoutes } from '@rackmates/core/models/training';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createMinuteQuota } from '../../infrastructure/quotas';
import type { SplitsService } from './service';

export function registerSplitsRoutes(
  { addRoute }: Router,
  { config, splits }: Pick<Infrastructure, 'config'> & { splits: SplitsService },
): void {
  const consumeShareQuota = createMinuteQuota(config.maxMessagesPerMinute, 'sent splits per user');

  addRoute(trainingRoutes.saveSplit, ({ userId, params, body }) =>
    splits.saveSplit(userId, { ...body, id: params.splitId }),
  );
  addRoute(trainingRoutes.deleteSplit, ({ userId, params }) =>
    splits.deleteSplit(userId, params.splitId),
  );
  addRoute(splitShareRoutes.sendSplit, async ({ userId, params, body }) => {
    await consumeShareQuota(userId);
    return splits.sendSplit(userId, { ...body, id: params.shareId });
  });
  addRoute(splitShareRoutes.getShare, ({ userId, params }) =>
    splits.getShare(userId, params.shareId),
  );
  addRoute(splitShareRoutes.listShares, async ({ userId, query }) => ({
    shares: await splits.listShares(userId, query.authorId),
  }));
}
