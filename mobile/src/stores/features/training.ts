import type { StoreApi } from 'zustand';
import { getNow, getServices } from '../../services/appServices';
import { computeRetryDelayMs } from '../../services/backoff';
import { createOutbox, type Outbox } from '../../services/outbox/outbox';
import type { EntityRecords } from '../../services/outbox/types';
import { createTrainingSync, type TrainingSync } from '../../services/training/trainingSync';
import type { AccountSession } from '../accountSession';
import { refreshBootstrap } from '../bootstrapStore';
import { useExercisesStore } from '../exercisesStore';
import { storePerformances } from '../lastTimeStore';
import { applySplitRecords } from '../splitsStore';
import { installSyncServices } from '../syncServices';
import { useSyncStatusStore, type SyncStatus } from '../syncStatusStore';
import { applyWorkoutRecords } from '../workoutsStore';

function mirrorStatus<Status extends Partial<SyncStatus>>(
  session: AccountSession,
  statusStore: StoreApi<Status>,
): void {
  const applyStatus = (status: Partial<SyncStatus>): void => useSyncStatusStore.setState(status);
  applyStatus(statusStore.getState());
  session.onStop(statusStore.subscribe(applyStatus));
}

function startOutbox(session: AccountSession): Outbox {
  const outbox = createOutbox(session.storage);
  const flushOutbox = (): void => void outbox.flushQueues();
  // The first screen renders before any request is built.
  const startTimer = setTimeout(flushOutbox);
  session.onConnectionChange((isConnected) => isConnected && flushOutbox());
  session.onForeground(flushOutbox);
  // REST can work on a network that blocks WebSockets.
  session.onStop(
    getServices().networkMonitor.onNetworkChange((hasNetwork) => hasNetwork && flushOutbox()),
  );
  session.onStop(() => clearTimeout(startTimer));
  session.onStop(outbox.stopQueues);
  mirrorStatus(session, outbox.statusStore);
  mirrorStatus(session, session.storage.statusStore);
  return outbox;
}

function extractEntities<Entity>(records: EntityRecords<Entity>): Record<string, Entity> {
  return Object.fromEntries(Object.entries(records).map(([id, { entity }]) => [id, entity]));
}

function connectStores(training: TrainingSync): void {
  training.customExercises.observeRecords((records) =>
    useExercisesStore.setState({ customExercisesById: extractEntities(records) }),
  );
  training.exercisePreferences.observeRecords((records) =>
    useExercisesStore.setState({ preferencesById: extractEntities(records) }),
  );
  training.splits.observeRecords(applySplitRecords);
  let workoutRecords = training.workouts.getRecords();
  training.workouts.observeRecords((records) => {
    const previousRecords = workoutRecords;
    workoutRecords = records;
    applyWorkoutRecords(records, previousRecords);
  });
}

/** Starts the outbox, which later features share, and restores the training data. */
export function startTraining(session: AccountSession): void {
  const { apiClient, socketClient } = getServices();
  const outbox = startOutbox(session);
  const training = createTrainingSync({
    outbox,
    apiClient,
    socketClient,
    getNow,
    getRetryDelayMs: computeRetryDelayMs,
    // The call defers the module, so that start-up does not parse the last-time numbers.
    storePerformances: (performances) => storePerformances(performances),
    // Without a connection, the bootstrap that follows the next one does the same.
    requestBootstrap: () => void refreshBootstrap().catch(() => undefined),
  });
  installSyncServices({ storage: session.storage, outbox, training });
  connectStores(training);

  const autoFinishIdleWorkouts = (): void => training.autoFinishIdleWorkouts(getNow());
  autoFinishIdleWorkouts();
  session.onForeground(autoFinishIdleWorkouts);
  session.onBootstrap((bootstrap) => {
    training.applyBootstrap(bootstrap.training);
    autoFinishIdleWorkouts();
  });
  session.onStop(training.stopSync);
}
