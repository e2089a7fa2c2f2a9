import { tmpdir } from 'node:os';
import {
  buildServerEnvironment,
  findFreePort,
  SERVER_READY_TEXT,
  startProcess,
  type RunningProcess,
} from '../support/serverProcesses';
import { startTestServer, type TestServer } from '../support/testServer';
import { startObjectStore, type ObjectStore } from './objectStore';

/** A process that keeps its address across restarts. */
export interface ClusterProcess {
  url: string;
  start: () => Promise<void>;
  stop: RunningProcess['stop'];
}

interface TestCluster {
  redis: ClusterProcess;
  nodes: ClusterProcess[];
  objectStore: ObjectStore;
  /** Outside the cluster. It provides the database and the inbox, and seeds through its services. */
  seedServer: TestServer;
  close: () => Promise<void>;
}

async function defineProcess(
  protocol: string,
  startOnPort: (port: number) => Promise<RunningProcess>,
): Promise<ClusterProcess> {
  const port = await findFreePort();
  let runningProcess: RunningProcess | undefined;
  return {
    url: `${protocol}://127.0.0.1:${port}`,
    async start() {
      runningProcess = await startOnPort(port);
    },
    stop: async (signal) => runningProcess?.stop(signal) ?? null,
  };
}

/** Starts an object store, and defines a Redis server and two production nodes without starting them. */
export async function createTestCluster(): Promise<TestCluster> {
  const seedServer = await startTestServer();
  const objectStore = await startObjectStore();
  const redis = await defineProcess('redis', (port) =>
    startProcess(
      ['redis-server', '--bind', '127.0.0.1', '--port', String(port), '--save', ''],
      'Ready to accept connections',
      { cwd: tmpdir() },
    ),
  );
  const startNode = (port: number) =>
    startProcess([process.execPath, '--import', 'tsx', 'server/src/main.ts'], SERVER_READY_TEXT, {
      env: {
        ...buildServerEnvironment({ ...seedServer.services.config, port, redisUrl: redis.url }),
        ...objectStore.environment,
        MEDIA_DIRECTORY: undefined,
      },
    });
  const nodes = await Promise.all([1, 2].map(() => defineProcess('http', startNode)));
  return {
    redis,
    nodes,
    objectStore,
    seedServer,
    async close() {
      await Promise.all([...nodes, redis, objectStore].map(({ stop }) => stop()));
      await seedServer.close();
    },
  };
}
