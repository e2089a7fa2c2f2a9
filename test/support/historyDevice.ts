import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import { resetSyncedData } from '@rackmates/mobile/src/services/accountCleanup';
import { openAccountStorage } from '@rackmates/mobile/src/services/accountStorage';
import { createApiClient } from '@rackmates/mobile/src/services/apiClient';
import { createCardSync } from '@rackmates/mobile/src/services/cards/cardSync';
import { createCredentials } from '@rackmates/mobile/src/services/credentials';
import { createEpochTracker } from '@rackmates/mobile/src/services/databaseEpoch';
import { createHistorySync } from '@rackmates/mobile/src/services/history/historySync';
import type { HistoryContext } from '@rackmates/mobile/src/services/history/historyWriter';
import { createOutbox } from '@rackmates/mobile/src/services/outbox/outbox';
import { createFallbackExercise } from '@rackmates/mobile/src/services/training/repairs';
import { createTrainingSync } from '@rackmates/mobile/src/services/training/trainingSync';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { TEST_START_TIME } from '../factories/time';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import { createMemorySqlite } from '../fakes/memorySqlite';
import { createMemoryStorage } from '../fakes/memoryStorage';
import type { TestUser } from './testUser';

/** What survives a restart of the app. */
function createDeviceDisk() {
  return {
    keyValueStorage: createMemoryStorage(),
    sqliteDriver: createMemorySqlite(),
    fileStore: createMemoryFileStore(),
  };
}

/** Runs the app's sync services without a socket or retries, so that a test controls each download. */
export async function startHistoryDevice(
  serverUrl: string,
  user: TestUser,
  disk = createDeviceDisk(),
  { hasEpoch = true } = {},
) {
  const network = { remainingRequestCount: Infinity, requestedUrls: [] as string[] };
  const credentials = createCredentials(user.token);
  const storage = await openAccountStorage(disk.keyValueStorage, user.id);
  const getRetryDelayMs = (): number => 1e6;
  const outbox = createOutbox(storage, getRetryDelayMs);
  const apiClient = createApiClient(serverUrl, credentials, (url, options) => {
    if (network.remainingRequestCount <= 0) return Promise.reject(new Error('offline'));
    network.remainingRequestCount -= 1;
    network.requestedUrls.push(String(url));
    return fetch(url, options);
  });
  const services = {
    ...disk,
    userId: user.id,
    apiClient,
    storage,
    outbox,
    getRetryDelayMs,
    socketClient: { onServerEvent: () => () => undefined },
    clock: { now: () => TEST_START_TIME },
    getNow: () => TEST_START_TIME,
    generateId: randomUUID,
    storePerformances: () => undefined,
    requestBootstrap: () => undefined,
  };
  const { getEpoch, setEpoch } = createEpochTracker(storage, credentials);
  if (hasEpoch) setEpoch((await user.callRoute(bootstrapRoutes.getBootstrap)).databaseEpoch);
  const training = createTrainingSync(services);
  const cards = createCardSync(services);
  const history = createHistorySync({
    ...services,
    training,
    cards,
    getEpoch,
    getExercise: (id) =>
      training.customExercises.getRecords()[id]?.entity ??
      findCatalogExercise(id) ??
      createFallbackExercise(id),
  });

  async function stopDevice(): Promise<void> {
    outbox.stopQueues();
    training.stopSync();
    await history.stopSync();
    await storage.flushWrites();
  }
  onTestFinished(stopDevice);

  return {
    ...services,
    disk,
    network,
    training,
    cards,
    history,
    stopDevice,
    async prepareRecovery() {
      await stopDevice();
      resetSyncedData(storage);
      await storage.flushWrites();
    },
    async syncDevice() {
      await outbox.flushQueues();
      await outbox.flushQueues();
      const bootstrap = await apiClient.callRoute(bootstrapRoutes.getBootstrap);
      setEpoch(bootstrap.databaseEpoch);
      training.applyBootstrap(bootstrap.training);
      for (const [kind, { entities, revision }] of Object.entries(bootstrap.personalEntities))
        training.personalEntities[kind].applySnapshot(entities, revision);
      await history.downloadChanges();
      const { error } = history.statusStore.getState();
      if (error) throw error;
    },
    readHistory: <Input extends unknown[], Result>(
      read: (context: HistoryContext, ...input: Input) => Promise<Result>,
      ...input: Input
    ) => history.replica.runRead((context) => read(context, ...input)),
  };
}

export type HistoryDevice = Awaited<ReturnType<typeof startHistoryDevice>>;
