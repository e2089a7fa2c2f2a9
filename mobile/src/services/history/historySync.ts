import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { coalesceRuns } from '../../utils/coalesceRuns';
import { createEmitter, type Subscribe } from '../../utils/emitter';
import type { MediaFilesOptions } from '../cards/mediaFiles';
import { NetworkError } from '../networkError';
import type { Outbox } from '../outbox/outbox';
import { HISTORY_RECOVERY } from '../outbox/recovery';
import { createRetryingTask, type GetRetryDelayMs } from '../retryingTask';
import type { SocketClient } from '../socketClient';
import { getExerciseReference } from '../training/entityKinds';
import { downloadPage, FEED_KINDS, readFeed } from './changeFeeds';
import type { DatabaseFileOptions } from './databaseFile';
import { listSelfieIds, listUnconfirmedIds } from './entityTable';
import { recoverHistory } from './historyRecovery';
import { createHistoryReplica, type HistoryReplica } from './historyReplica';
import type { HistoryContext } from './historyWriter';
import { connectLocalSources, type LocalSources } from './localSources';
import { createMeasurementQueue, type MeasurementQueue } from './measurementQueue';
import type { FeedRow } from './schema';

export interface DownloadStatus {
  /** The downloaded fraction of a first or long download; `null` while there is none. */
  progress: number | null;
  /** The replica has every workout change up to this revision; -1 while that is unknown. */
  workoutRevision: number;
  /** Why the latest attempt failed, or `null`. */
  error: unknown;
}

/** Keeps the replica up to date with the device's own changes and with the server's. */
export interface HistorySync {
  replica: HistoryReplica;
  measurements: MeasurementQueue;
  statusStore: StoreApi<DownloadStatus>;
  /** Resolves when the replica is up to date or an attempt has failed, which is then retried. */
  downloadChanges: () => Promise<void>;
  /** Reports each logged workout, of any age, that was deleted since the previous download. */
  onWorkoutDeleted: Subscribe<string>;
  stopSync: () => Promise<void>;
}

interface HistorySyncOptions extends DatabaseFileOptions, LocalSources, MediaFilesOptions {
  outbox: Outbox;
  socketClient: Pick<SocketClient, 'onServerEvent'>;
  getRetryDelayMs?: GetRetryDelayMs;
}

const INITIAL_DOWNLOAD_STATUS: DownloadStatus = {
  progress: null,
  workoutRevision: -1,
  error: null,
};

const isComplete = ({ revision, cursor }: FeedRow): boolean => revision !== null && cursor === null;

async function readProgress(
  context: HistoryContext,
  epoch: string,
): Promise<Omit<DownloadStatus, 'error'>> {
  const workouts = await readFeed(context, 'workout', epoch);
  const feeds = await Promise.all(FEED_KINDS.map((kind) => readFeed(context, kind, epoch)));
  const { downloadedCount, remainingCount } = workouts;
  // The other feeds are small, and follow that of the workouts.
  const progress = isComplete(workouts)
    ? 0.99
    : downloadedCount / (downloadedCount + remainingCount || 1);
  return {
    progress: feeds.every(isComplete) ? null : progress,
    workoutRevision: workouts.revision ?? -1,
  };
}

export function createHistorySync(options: HistorySyncOptions): HistorySync {
  const { userId, apiClient, socketClient, outbox, training, getEpoch, getRetryDelayMs } = options;
  const replica = createHistoryReplica(options);
  const statusStore = createStore(() => INITIAL_DOWNLOAD_STATUS);
  const deletionEvents = createEmitter<string>();
  connectLocalSources(replica, options);

  async function publishProgress(): Promise<void> {
    statusStore.setState(await replica.runRead((context) => readProgress(context, getEpoch())));
  }

  async function downloadFeeds(): Promise<void> {
    await publishProgress();
    if (!getEpoch())
      throw new NetworkError('The databaseEpoch is unknown before the first bootstrap');
    for (const kind of FEED_KINDS) {
      for (let hasNextPage = true; hasNextPage;) {
        hasNextPage = await downloadPage(replica, apiClient, kind, getEpoch(), deletionEvents.emit);
        statusStore.setState({ error: null });
        await publishProgress();
      }
    }
  }

  let prunedCardRevision: number | null = null;
  async function pruneSelfies(): Promise<void> {
    const { revision } = await replica.runRead((context) => readFeed(context, 'card', getEpoch()));
    if (revision === prunedCardRevision) return;
    await options.cards.pruneSelfies(
      await replica.runRead(({ database }) => listSelfieIds(database)),
    );
    prunedCardRevision = revision;
  }

  // A download skips unconfirmed entities, so it must not run while an upload confirms one.
  let isRecoveryDue = false;
  const synchronizeHistory = coalesceRuns(async () => {
    await downloadFeeds();
    const epoch = getEpoch();
    const ids = await replica.runRead(({ database }) => listUnconfirmedIds(database, epoch));
    if (ids.length === 0) return pruneSelfies().catch(console.warn);
    const { id } = HISTORY_RECOVERY;
    if (isRecoveryDue) await recoverHistory({ ...options, replica, epoch, downloadFeeds });
    else if (!recoveries.getRecords()[id]) recoveries.saveEntity({ id });
  });

  const recoveries = outbox.registerKind({
    name: HISTORY_RECOVERY.kind,
    queue: 'media',
    getSchema: () => z.object({ id: z.string() }),
    describeEntity: () => 'Your workout history',
    listDependencies: () =>
      Object.keys(training.customExercises.getRecords()).map((exerciseId) =>
        getExerciseReference({ exerciseId }),
      ),
    async sendEntity(): Promise<void> {
      isRecoveryDue = true;
      await synchronizeHistory().finally(() => (isRecoveryDue = false));
    },
  });

  const task = createRetryingTask(
    () =>
      synchronizeHistory().catch((error: unknown) => {
        statusStore.setState({ error });
        throw error;
      }),
    getRetryDelayMs,
  );
  const subscriptions = [
    replica.onEmptied(task.requestRun),
    socketClient.onServerEvent('measurements:update', task.requestRun),
    socketClient.onServerEvent('history:update', task.requestRun),
    socketClient.onServerEvent(
      'card:update',
      ({ authorId }) => authorId === userId && task.requestRun(),
    ),
  ];

  return {
    replica,
    measurements: createMeasurementQueue(replica, options),
    statusStore,
    downloadChanges: task.runNow,
    onWorkoutDeleted: deletionEvents.subscribe,
    stopSync() {
      task.stopRuns();
      for (const unsubscribe of subscriptions) unsubscribe();
      return replica.closeReplica();
    },
  };
}
