import { sql } from 'kysely';
import pg from 'pg';
import type { Server } from 'socket.io';
import type { Database } from '../database/database';
import type { Logger } from '../logger';

const NOTIFICATION_CHANNEL = 'reconnect_requests';
const RETRY_DELAY_MS = 1000;

/**
 * Lets a process without sockets, such as the operator command, reach the clients in `rooms`.
 * Every node disconnects them; on reconnecting they authenticate and fetch what has changed.
 */
export async function requestReconnect(
  database: Database,
  rooms: readonly string[],
): Promise<void> {
  await sql`SELECT pg_notify(${NOTIFICATION_CHANNEL}, room) FROM unnest(${rooms}::text[]) AS room`.execute(
    database,
  );
}

/** Returns a function that stops listening. */
export async function listenForReconnectRequests(
  io: Server,
  databaseUrl: string,
  logger: Logger,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retryTimer: NodeJS.Timeout | undefined;
  let isStopped = false;
  const logFailure = (error: unknown): void =>
    logger.warn({ err: error }, 'LISTEN connection failed');

  async function startListening(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', ({ payload = '' }) => io.local.in(payload).disconnectSockets(true));
    client.on('error', logFailure);
    client.once('end', () => {
      if (!isStopped) retryTimer = setTimeout(resumeListening, RETRY_DELAY_MS);
    });
    await client.connect();
    await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
  }

  // PostgreSQL keeps no notification for a disconnected listener, so every client is disconnected.
  function resumeListening(): void {
    startListening().then(() => io.local.disconnectSockets(true), logFailure);
  }

  await startListening();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    return client.end();
  };
}
