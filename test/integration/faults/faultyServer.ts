import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { forkServer, type ChildServer } from '../../support/childServer';
import type { TestServer } from '../../support/testServer';
import type { FaultInjector } from './faultInjector';

const APPLICATION_NAME = 'rackmates_fault_server';
const MAX_REQUEST_DELAY_MS = 500;

/** Relays HTTP and WebSocket bytes. A dropped or late segment closes the client's connection. */
function relayConnection(client: Socket, port: number, faults: FaultInjector): void {
  const upstream = connect({ port, host: '127.0.0.1', noDelay: true });
  let isRequestDelayed = false;
  client.on('data', (segment) => {
    if (faults.shouldInject('droppedRequest')) return client.destroy();
    if (!faults.shouldInject('lateRequest')) return upstream.write(segment);
    isRequestDelayed = true;
    client.destroy();
    setTimeout(() => upstream.write(segment), faults.random.nextInt(MAX_REQUEST_DELAY_MS));
    setTimeout(() => upstream.destroy(), 2 * MAX_REQUEST_DELAY_MS);
  });
  upstream.on('data', (segment) => {
    if (client.destroyed) return;
    if (faults.shouldInject('droppedResponse')) client.destroy();
    else client.write(segment);
  });
  client.on('close', () => isRequestDelayed || upstream.destroy());
  upstream.on('close', () => client.destroy());
  // An error is followed by `close`.
  for (const socket of [client, upstream]) socket.on('error', () => {});
}

/** Runs server processes on the database of `referenceServer`, behind a proxy with a stable address. */
export async function startFaultyServer(referenceServer: TestServer, faults: FaultInjector) {
  const { config, database } = referenceServer.services;
  const forkProcess = () =>
    forkServer(new URL('serverProcess.ts', import.meta.url), {
      NODE_OPTIONS: '--import tsx',
      DATABASE_URL: config.databaseUrl,
      PGAPPNAME: APPLICATION_NAME,
      MEDIA_DIRECTORY: config.mediaDirectory,
      SMTP_URL: config.smtpUrl,
      CLOCK_OFFSET_MS: String(referenceServer.clock.getOffsetMs()),
      SEED: String(faults.random.nextInt(2 ** 31)),
    });
  let child: ChildServer | null = await forkProcess();
  let restart = Promise.resolve();

  const proxy = createServer({ noDelay: true }, (client) => {
    if (child) relayConnection(client, Number(new URL(child.url).port), faults);
    else client.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  async function killProcess(): Promise<void> {
    await restart;
    const killedChild = child;
    child = null;
    await killedChild?.stop();
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Bypasses the proxy, so that no request to it arrives late. */
    getDirectUrl: () => restart.then(() => child!.url),
    /** Sends SIGKILL. The next process starts in the background. */
    async crashProcess() {
      await killProcess();
      faults.recordFault('serverKill');
      restart = forkProcess().then((nextChild) => void (child = nextChild));
    },
    async terminateDatabaseConnections() {
      const { rows } = await sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = ${APPLICATION_NAME}
      `.execute(database);
      faults.recordFault('terminatedConnection', rows.length);
    },
    async close() {
      await killProcess();
      proxy.close();
    },
  };
}
