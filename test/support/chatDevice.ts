import { openAccountStorage } from '@rackmates/mobile/src/services/accountStorage';
import { createApiClient, type ApiClient } from '@rackmates/mobile/src/services/apiClient';
import { createChatClient, type ChatClient } from '@rackmates/mobile/src/services/chat/chatClient';
import { createCredentials } from '@rackmates/mobile/src/services/credentials';
import type { KeyValueStorage } from '@rackmates/mobile/src/services/device/keyValueStorage';
import { createOutbox } from '@rackmates/mobile/src/services/outbox/outbox';
import { createSocketClient, type SocketClient } from '@rackmates/mobile/src/services/socketClient';
import { randomUUID } from 'node:crypto';
import { buildPhoto } from '../factories/images';
import { createMemoryStorage } from '../fakes/memoryStorage';

/** Wraps each request and socket event, to lose or delay it or its response. */
export type Interceptor = <Result>(send: () => Promise<Result>) => Promise<Result>;

export interface ChatDevice {
  chat: ChatClient;
  apiClient: ApiClient;
  socketClient: SocketClient;
  /** Pass it to another device to restart the app. */
  keyValueStorage: KeyValueStorage;
  stopDevice: () => Promise<void>;
}

interface ChatDeviceOptions {
  keyValueStorage?: KeyValueStorage;
  fileNames?: Set<string>;
  intercept?: Interceptor;
}

const getRetryDelayMs = (): number => 5;

/** Runs the app's chat client, outbox and socket client in Node. The socket starts disconnected. */
export async function startChatDevice(
  serverUrl: string,
  user: { id: string; token: string },
  {
    keyValueStorage = createMemoryStorage(),
    fileNames = new Set(),
    intercept = (send) => send(),
  }: ChatDeviceOptions = {},
): Promise<ChatDevice> {
  const credentials = createCredentials();
  credentials.setToken(user.token);
  const apiClient = createApiClient(serverUrl, credentials, (...request) =>
    intercept(() => fetch(...request)),
  );
  const socketClient = createSocketClient(serverUrl, credentials, {
    timeoutMs: 10_000,
    getRetryDelayMs,
  });
  const storage = await openAccountStorage(keyValueStorage, user.id);
  const outbox = createOutbox(storage, getRetryDelayMs);
  const chat = createChatClient({
    userId: user.id,
    apiClient,
    socketClient: {
      onServerEvent: socketClient.onServerEvent,
      sendEvent: (event, payload) => intercept(() => socketClient.sendEvent(event, payload)),
    },
    storage,
    outbox,
    generateId: randomUUID,
    fileStore: {
      saveFile: async (fileName) => void fileNames.add(fileName),
      deleteFile: async (fileName) => void fileNames.delete(fileName),
      getFileUri: async (fileName) => fileName,
      getFileBlob: async (fileName) =>
        fileNames.has(fileName)
          ? new Blob([new Uint8Array(await buildPhoto().jpeg().toBuffer())])
          : null,
      listFileNames: async () => [...fileNames],
    },
    getRetryDelayMs,
  });
  socketClient.onConnectionChange((isConnected) => isConnected && void outbox.flushQueues());
  return {
    chat,
    apiClient,
    socketClient,
    keyValueStorage,
    async stopDevice() {
      chat.stopClient();
      outbox.stopQueues();
      socketClient.disconnect();
      await storage.flushWrites();
    },
  };
}
