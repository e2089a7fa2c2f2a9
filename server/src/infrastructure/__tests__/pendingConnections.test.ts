import { once } from 'node:events';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { limitPendingConnections } from '../realtime/pendingConnections';

const server = await startTestServer();
afterAll(server.close);

async function openPendingConnection(): Promise<WebSocket> {
  const connection = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket`);
  onTestFinished(() => connection.close());
  await once(connection, 'message');
  return connection;
}

test('a connection that sends 100 kB before it authenticates is closed without an answer', async () => {
  const connection = await openPendingConnection();
  connection.send(`40${JSON.stringify({ token: 'a'.repeat(100_000) })}`);
  const [event] = await Promise.race([once(connection, 'close'), once(connection, 'message')]);
  expect(event.type).toBe('close');
});

test('past the limit the oldest unauthenticated connection is closed, and users still connect', async () => {
  limitPendingConnections(server.services.realtime.io, 2);
  const earlierClient = await (await server.createUser()).connectSocket();
  const oldestClosed = once(await openPendingConnection(), 'close');
  const newestConnection = await openPendingConnection();
  const laterClient = await (await server.createUser()).connectSocket();
  await oldestClosed;
  expect(newestConnection.readyState).toBe(WebSocket.OPEN);
  expect([earlierClient.isConnected(), laterClient.isConnected()]).toEqual([true, true]);
});
