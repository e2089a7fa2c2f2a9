import { createAnswerQueue } from '@rackmates/mobile/src/services/planned-workouts/answerQueue';
import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import { PERSONAL_ENTITY_KINDS } from '@rackmates/core/models/personalEntityKinds';
import type { ExercisePerformance } from '@rackmates/core/models/training';
import { openAccountStorage } from '@rackmates/mobile/src/services/accountStorage';
import { createApiClient } from '@rackmates/mobile/src/services/apiClient';
import { createCardSync } from '@rackmates/mobile/src/services/cards/cardSync';
import type { MediaFilesOptions } from '@rackmates/mobile/src/services/cards/mediaFiles';
import { createChatClient } from '@rackmates/mobile/src/services/chat/chatClient';
import { createCredentials } from '@rackmates/mobile/src/services/credentials';
import type { Clock } from '@rackmates/mobile/src/services/device/clock';
import type { KeyValueStorage } from '@rackmates/mobile/src/services/device/keyValueStorage';
import { createMeasurementQueue } from '@rackmates/mobile/src/services/history/measurementQueue';
import { createOutbox } from '@rackmates/mobile/src/services/outbox/outbox';
import { createProfileUpdateKind } from '@rackmates/mobile/src/services/profileUpdateKind';
import { createRetryingTask } from '@rackmates/mobile/src/services/retryingTask';
import { createSocketClient } from '@rackmates/mobile/src/services/socketClient';
import { createTrainingSync } from '@rackmates/mobile/src/services/training/trainingSync';
import { randomUUID } from 'node:crypto';

export interface AppOptions {
  serverUrl: string;
  userId: string;
  token: string;
  clock: Clock;
  isOnline: boolean;
  keyValueStorage: KeyValueStorage;
  fileStore: MediaFilesOptions['fileStore'];
}

const getRetryDelayMs = (failureCount: number) => Math.min(200, 5 * 2 ** failureCount);
const rejectRequest = () => Promise.reject(new TypeError('The device is offline'));

/** One run of the app's real sync services, wired as its feature sessions wire them. */
export async function launchApp(options: AppOptions) {
  const { serverUrl, userId, token, clock, keyValueStorage } = options;
  const credentials = createCredentials(token);
  const apiClient = createApiClient(
    serverUrl,
    credentials,
    options.isOnline ? fetch : rejectRequest,
  );
  const socketClient = createSocketClient(serverUrl, credentials, {
    timeoutMs: 10_000,
    getRetryDelayMs,
  });
  const storage = await openAccountStorage(keyValueStorage, userId, {
    buildId: 'simulated',
    getRetryDelayMs,
  });
  const outbox = createOutbox(storage, getRetryDelayMs);
  const services = { ...options, apiClient, socketClient, storage, outbox, getRetryDelayMs };
  let performances: ExercisePerformance[] = [];

  const bootstrapTask = createRetryingTask(async () => {
    const bootstrap = await apiClient.callRoute(bootstrapRoutes.getBootstrap);
    if (!credentials.getToken()) return;
    training.applyBootstrap(bootstrap.training);
    for (const kind of PERSONAL_ENTITY_KINDS) {
      const { entities, revision } = bootstrap.personalEntities[kind];
      training.personalEntities[kind].applySnapshot(entities, revision);
    }
    void chat.applyBootstrap(bootstrap.chat);
  }, getRetryDelayMs);
  const training = createTrainingSync({
    ...services,
    getNow: clock.now,
    storePerformances: (stored) => (performances = stored),
    requestBootstrap: bootstrapTask.requestRun,
  });
  const chat = createChatClient({ ...services, generateId: randomUUID });
  const answers = createAnswerQueue({ ...services, onAcknowledged() {}, onQueueChange() {} });
  const cards = createCardSync({ ...services, generateId: randomUUID });
  const profileUpdates = outbox.registerKind(createProfileUpdateKind(apiClient));
  // The simulation has no history replica, which only reads this queue.
  const measurements = createMeasurementQueue(
    { addLocalSource: () => () => {} },
    { ...services, generateId: randomUUID, getEpoch: () => '' },
  );

  socketClient.onConnectionChange((isConnected) => {
    if (isConnected) void Promise.all([outbox.flushQueues(), bootstrapTask.runNow()]);
  });
  if (options.isOnline) socketClient.connect();

  return {
    ...services,
    training,
    chat,
    answers,
    cards,
    profileUpdates,
    measurements,
    refreshBootstrap: bootstrapTask.runNow,
    getPerformances: () => performances,
    stopApp() {
      credentials.setToken(null);
      outbox.stopQueues();
      bootstrapTask.stopRuns();
      training.stopSync();
      chat.stopClient();
      socketClient.disconnect();
    },
  };
}

export type SimulatedApp = Awaited<ReturnType<typeof launchApp>>;
