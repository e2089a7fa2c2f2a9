import { randomUUID } from 'node:crypto';
import type { User } from '@rackmates/core/models/users';
import type { ApiClient } from '@rackmates/mobile/src/services/apiClient';
import { createServerConnection } from '@rackmates/mobile/src/services/serverConnection';
import type { SocketClient } from '@rackmates/mobile/src/services/socketClient';
import type { NewUser } from '@rackmates/server/modules/users/service';
import type { Services } from '@rackmates/server/services';

export type TestUserOptions = Partial<NewUser> & { password?: string };

/** A signed-in account that talks to the server through the app's own clients. */
export interface TestUser extends User {
  token: string;
  callRoute: ApiClient['callRoute'];
  openStream: ApiClient['openStream'];
  socketClient: SocketClient;
  /** Resolves once the socket is connected. */
  connectSocket: () => Promise<SocketClient>;
}

/** Returns `user` as a client of the server at `serverUrl`. */
export function connectTestUser(serverUrl: string, user: User, token: string): TestUser {
  const { apiClient, credentials, socketClient } = createServerConnection(serverUrl);
  credentials.setToken(token);
  return {
    ...user,
    token,
    callRoute: apiClient.callRoute,
    openStream: apiClient.openStream,
    socketClient,
    connectSocket: () =>
      new Promise((resolve) => {
        if (socketClient.isConnected()) return resolve(socketClient);
        socketClient.onConnectionChange((isConnected) => isConnected && resolve(socketClient));
        socketClient.connect();
      }),
  };
}

export async function createTestUser(
  serverUrl: string,
  { auth, database }: Services,
  { password, ...overrides }: TestUserOptions = {},
): Promise<TestUser> {
  const user = await auth.createAccount(
    database,
    {
      email: `${randomUUID()}@rackmates.test`,
      displayName: 'Alex',
      unit: 'kg',
      bodyweightKg: null,
      timeZone: 'UTC',
      ...overrides,
    },
    password ?? null,
  );
  return connectTestUser(serverUrl, user, await auth.createSession(database, user.id));
}
