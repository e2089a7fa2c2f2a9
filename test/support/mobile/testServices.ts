import { createMemoryCalendar } from '../../fakes/memoryCalendar';
import { jest } from '@jest/globals';
import { createApiClient } from '@rackmates/mobile/src/services/apiClient';
import type { AppServices } from '@rackmates/mobile/src/services/appServices';
import { createCredentials } from '@rackmates/mobile/src/services/credentials';
import { NetworkError } from '@rackmates/mobile/src/services/networkError';
import { createServerClock } from '@rackmates/mobile/src/services/serverClock';
import { createEmitter } from '@rackmates/mobile/src/utils/emitter';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { fakeLocalNotifications } from '../../../dev/app/standIns/fakeLocalNotifications';
import { createFakePushGateway } from '../../../dev/app/standIns/fakePushGateway';
import { manualBackgroundScheduler } from '../../../dev/app/standIns/manualBackgroundScheduler';
import { onScreenWatchGateway } from '../../../dev/app/standIns/onScreenWatchGateway';
import { recordingHealthStore } from '../../../dev/app/standIns/recordingHealthStore';
import { createMemorySqlite } from '../../fakes/memorySqlite';
import { createMemoryStorage } from '../../fakes/memoryStorage';

/** A server connection that is offline until a test replaces `apiClient.request` or emits an event. */
function createOfflineConnection() {
  const credentials = createCredentials();
  const connectionChanges = createEmitter<boolean>();
  const serverEvents = createEmitter<[string, unknown]>();
  return {
    credentials,
    upgradeStatusStore: createStore(() => ({ isUpgradeRequired: false })),
    apiClient: createApiClient('http://server.test', credentials, () =>
      Promise.reject(new Error('offline')),
    ),
    socketClient: {
      connect: () => connectionChanges.emit(false),
      disconnect: () => connectionChanges.emit(false),
      isConnected: () => false,
      onConnectionChange: connectionChanges.subscribe,
      onServerEvent: (name, listener) =>
        serverEvents.subscribe(([eventName, payload]) => eventName === name && listener(payload)),
      sendEvent: () => Promise.reject(new NetworkError('offline')),
    },
    emitServerEvent: (name: string, payload: unknown) => serverEvents.emit([name, payload]),
    emitConnectionChange: connectionChanges.emit,
  };
}

export function createTestServices(overrides: Partial<AppServices> = {}) {
  const connection = createOfflineConnection();
  const uriByFileName = new Map<string, string>();
  let token: string | null = null;
  return {
    ...connection,
    clock: createServerClock(
      { now: () => Date.now(), getMonotonicTime: () => Date.now(), getAwakePeriodId: () => null },
      createMemoryStorage(),
    ),
    generateId: randomUUID,
    keyValueStorage: createMemoryStorage(),
    sqliteDriver: createMemorySqlite(),
    tokenStore: {
      readToken: async () => token,
      writeToken: async (newToken) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
    networkMonitor: { onNetworkChange: createEmitter<boolean>().subscribe },
    fileStore: {
      saveFile: async (fileName, uri) => void uriByFileName.set(fileName, uri),
      getFileUri: async (fileName) => uriByFileName.get(fileName),
      getFileBlob: async (fileName) => (uriByFileName.has(fileName) ? new Blob([fileName]) : null),
      deleteFile: async (fileName) => void uriByFileName.delete(fileName),
      listFileNames: async () => [...uriByFileName.keys()],
      readBytes: jest.fn(),
      writeTemporaryText: jest.fn(),
      deleteCachedImage: jest.fn(async () => {}),
      clearTemporaryFiles: jest.fn(async () => {}),
    },
    shareGateway: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    soundPlayer: { playRestSound: jest.fn(async () => {}) },
    textRecognizer: {},
    healthStore: recordingHealthStore,
    calendarGateway: createMemoryCalendar(),
    watchGateway: onScreenWatchGateway,
    localNotifications: fakeLocalNotifications,
    pushGateway: createFakePushGateway(connection.socketClient),
    backgroundScheduler: manualBackgroundScheduler,
    ...overrides,
  };
}
