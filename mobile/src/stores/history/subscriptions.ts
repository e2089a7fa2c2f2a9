import { comparisonRoutes } from '@rackmates/core/models/comparisons';
import { profileRoutes } from '@rackmates/core/models/profiles';
import { recordRoutes, type RecordsBootstrap } from '@rackmates/core/models/records';
import { listHistoryDepths } from '@rackmates/core/rules/progression/itemSessions';
import { isEqualJson } from '@rackmates/core/rules/structure';
import { getServices } from '../../services/appServices';
import { addProvisionalRecords } from '../../services/history/indexing/recordIndex';
import { downloadPartners } from '../../services/history/partnerDownload';
import {
  countWorkouts,
  listLatestPerformances,
  listRecentRecords,
} from '../../services/history/reads/summaryReads';
import { createRetryingTask } from '../../services/retryingTask';
import type { AccountSession } from '../account/accountSession';
import { getCrews } from '../crews/crewsStore';
import { useSplitsStore } from '../splits/splitsStore';
import { runAfterLaunch } from '../sync/launchStore';
import { invalidateRoutes } from '../sync/queries';
import {
  storePerformances,
  storeRecords,
  storeServerRecords,
  useStoredRecordsStore,
} from './summaryStore';

/** Leaves the JavaScript thread to the first screen and tap. A screen's first read ends the delay. */
const BACKGROUND_START_DELAY_MS = 1500;

/** Returns the function that starts deriving the summary from the replica. */
function connectSummary(session: AccountSession): () => void {
  const { replica, statusStore } = session.history;
  let serverRevision = 0;
  let changeCount = 0;
  let isStopped = false;

  const reportServerRecords = replica.addLocalSource(({ database }) =>
    addProvisionalRecords(database, useStoredRecordsStore.getState().records),
  );

  function applyServerRecords(records: RecordsBootstrap): void {
    const previousState = useStoredRecordsStore.getState();
    if (!isStopped) storeServerRecords(records);
    if (useStoredRecordsStore.getState() !== previousState) reportServerRecords();
  }

  const downloadTask = createRetryingTask(async () =>
    applyServerRecords(await getServices().apiClient.callRoute(recordRoutes.getRecords)),
  );

  const deriveTask = createRetryingTask(async () => {
    const initialChangeCount = changeCount;
    const { progress, workoutRevision } = statusStore.getState();
    const isComplete = (): boolean => progress === null && workoutRevision >= serverRevision;
    const depths = listHistoryDepths(useSplitsStore.getState().splits);
    const { workoutCount, summary } = await replica.runRead(async (context) => ({
      workoutCount: await countWorkouts(context),
      summary: isComplete() && {
        performances: await listLatestPerformances(context, depths),
        records: await listRecentRecords(context),
      },
    }));
    if (isStopped || changeCount !== initialChangeCount) return;
    if (summary && isComplete()) {
      storePerformances(summary.performances);
      storeRecords({ records: summary.records, workoutCount });
    } else if (
      workoutRevision < 0 &&
      workoutCount > useStoredRecordsStore.getState().workoutCount
    ) {
      useStoredRecordsStore.setState({ workoutCount });
    }
  });

  session.onBootstrap(({ records, training }) => {
    serverRevision = training.history.revision;
    applyServerRecords(records);
  });
  session.onServerEvent('history:update', ({ revision }) => {
    serverRevision = revision;
    downloadTask.requestRun();
  });
  session.onStop(() => {
    isStopped = true;
    downloadTask.stopRuns();
    deriveTask.stopRuns();
  });

  return () => {
    statusStore.subscribe((status, previous) => {
      if (
        status.workoutRevision !== previous.workoutRevision ||
        status.progress !== previous.progress
      )
        deriveTask.requestRun();
    });
    session.onStop(
      useSplitsStore.subscribe(({ splits }, previous) => {
        if (!isEqualJson(listHistoryDepths(splits), listHistoryDepths(previous.splits)))
          deriveTask.requestRun();
      }),
    );
    replica.onChange(() => {
      changeCount += 1;
      deriveTask.requestRun();
    });
    deriveTask.requestRun();
  };
}

function connectPartners(session: AccountSession): void {
  const { replica, statusStore } = session.history;
  const task = createRetryingTask(() => downloadPartners(replica, getServices().apiClient));
  const unsubscribe = statusStore.subscribe(({ workoutRevision }, previous) => {
    if (workoutRevision !== previous.workoutRevision && getCrews().length > 0) task.requestRun();
  });
  session.onStop(unsubscribe);
  session.onStop(task.stopRuns);
}

export function startHistory(session: AccountSession): void {
  const { history, historyQueryClient: queryClient } = session;
  const startDerivingSummary = connectSummary(session);
  connectPartners(session);

  history.replica.onChange(() => {
    queryClient.removeQueries({ type: 'inactive', fetchStatus: 'idle' });
    // Invalidation alone joins a first read that is under way, whose result may predate the change.
    void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
  });

  session.onServerEvent('history:update', () =>
    invalidateRoutes(profileRoutes.getProfile, ...Object.values(comparisonRoutes)),
  );

  function startBackgroundWork(): void {
    cancelStart();
    const downloadChanges = (): void => void history.downloadChanges();
    startDerivingSummary();
    session.onBootstrap(downloadChanges);
    downloadChanges();
  }

  const cancelTimer = runAfterLaunch(startBackgroundWork, BACKGROUND_START_DELAY_MS);
  const unsubscribe = queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.state.status === 'success') startBackgroundWork();
  });
  function cancelStart(): void {
    cancelTimer();
    unsubscribe();
  }
  session.onStop(cancelStart);
}
