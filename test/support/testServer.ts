import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDevServer, type DevServer, type DevServerOptions } from '../../dev/server/devServer';
import { TEST_START_TIME } from '../factories/time';
import { createTestDatabase } from './templateDatabase';
import { connectTestUser, createTestUser, type TestUser, type TestUserOptions } from './testUser';

export interface TestServer extends DevServer {
  createUser: (options?: TestUserOptions) => Promise<TestUser>;
}

/** Starts the real server on its own database and media directory, with its clock at `TEST_START_TIME`. */
export async function startTestServer(
  options: Omit<DevServerOptions, 'databaseUrl' | 'mediaDirectory'> = {},
): Promise<TestServer> {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'rackmates-media-'));
  const server = await startDevServer({ ...options, databaseUrl: database.url, mediaDirectory });
  server.clock.setTime(TEST_START_TIME);
  const users: TestUser[] = [];
  return {
    ...server,
    async createUser(userOptions) {
      const user = await createTestUser(server.url, server.services, userOptions);
      users.push(user);
      return user;
    },
    async close() {
      for (const user of users) user.socketClient.disconnect();
      await server.close();
      await database.dropDatabase();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Gives `user` a new session, for a test whose clock has passed the idle limit of the old one. */
export async function renewSession({ services, url }: TestServer, user: TestUser): Promise<void> {
  const token = await services.auth.createSession(services.database, user.id);
  Object.assign(user, connectTestUser(url, user, token));
}
