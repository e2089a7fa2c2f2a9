import type { SocketClient } from '@rackmates/mobile/src/services/socketClient';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ config: { maxRequestsPerMinute: 1 } });
afterAll(server.close);

/** Resolves with the delay of the timer that the next failure sets, with `Math.random` at 0.5. */
function waitForReconnectDelay(socketClient: SocketClient): Promise<unknown> {
  onTestFinished(() => void vi.restoreAllMocks());
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const { mock } = vi.spyOn(globalThis, 'setTimeout');
  return new Promise((resolve) => socketClient.onConnectionChange(() => resolve(mock.lastCall[1])));
}

test('a client of a node with 120 sockets reconnects at a random time within 1.2 s', async () => {
  for (let index = 0; index < 119; index += 1) await (await server.createUser()).connectSocket();
  const { socketClient } = await server.createUser();
  const announcement = new Promise((resolve) =>
    socketClient.onServerEvent('reconnect:window', resolve),
  );
  socketClient.connect();
  expect(await announcement).toEqual({ windowMs: 1200 });

  const delayMs = waitForReconnectDelay(socketClient);
  server.services.realtime.io.disconnectSockets(true);
  expect(await delayMs).toBe(600);
});

test('a client whose connection is refused waits as long as the server asks', async () => {
  const socketClient = await (await server.createUser()).connectSocket();
  socketClient.disconnect();

  const delayMs = waitForReconnectDelay(socketClient);
  socketClient.connect();
  expect(await delayMs).toBeGreaterThan(30_000);
});
