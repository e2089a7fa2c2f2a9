import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from './apiClient';
import type { ClientContext } from './clientContext';
import { createCredentials, type Credentials } from './credentials';
import { createSocketClient, type SocketClient } from './socketClient';

export interface UpgradeStatus {
  isUpgradeRequired: boolean;
}

export interface ServerConnection {
  credentials: Credentials;
  apiClient: ApiClient;
  socketClient: SocketClient;
  upgradeStatusStore: StoreApi<UpgradeStatus>;
}

export function createServerConnection(
  baseUrl: string,
  app: Pick<ClientContext, 'appVersion' | 'clock'> = {},
): ServerConnection {
  const credentials = createCredentials();
  const upgradeStatusStore = createStore<UpgradeStatus>(() => ({ isUpgradeRequired: false }));
  const context: ClientContext = {
    ...app,
    setUpgradeRequired: (isUpgradeRequired) => upgradeStatusStore.setState({ isUpgradeRequired }),
  };
  return {
    upgradeStatusStore,
    credentials,
    apiClient: createApiClient(baseUrl, credentials, fetch, context),
    socketClient: createSocketClient(baseUrl, credentials, undefined, context),
  };
}
