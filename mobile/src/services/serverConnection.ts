import { createApiClient, type ApiClient } from './apiClient';
import { createCredentials, type Credentials } from './credentials';
import { createSocketClient, type SocketClient } from './socketClient';

export interface ServerConnection {
  credentials: Credentials;
  apiClient: ApiClient;
  socketClient: SocketClient;
}

export function createServerConnection(baseUrl: string): ServerConnection {
  const credentials = createCredentials();
  return {
    credentials,
    apiClient: createApiClient(baseUrl, credentials),
    socketClient: createSocketClient(baseUrl, credentials),
  };
}
