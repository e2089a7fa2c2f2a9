import { profileRoutes } from '@rackmates/core/models/profiles';
import { recordRoutes } from '@rackmates/core/models/records';
import { getServices } from '../../services/appServices';
import { computeRetryDelayMs } from '../../services/backoff';
import { createRetryingTask } from '../../services/retryingTask';
import type { AccountSession } from '../account/accountSession';
import { invalidateRoutes } from '../sync/queries';
import { applyRecords } from './recordsStore';

export function startRecords(session: AccountSession): void {
  let isStopped = false;
  const downloadTask = createRetryingTask(async () => {
    const snapshot = await getServices().apiClient.request(recordRoutes.getRecords);
    if (isStopped) return;
    applyRecords(snapshot);
    invalidateRoutes(...Object.values(profileRoutes));
  }, computeRetryDelayMs);

  session.onBootstrap(({ records }) => applyRecords(records));
  session.onServerEvent('history:update', downloadTask.requestRun);
  session.onStop(() => {
    isStopped = true;
    downloadTask.stopRuns();
  });
}
