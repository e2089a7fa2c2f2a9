import { accountRoutes } from '@rackmates/core/models/accounts';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { createServerConnection } from '@rackmates/mobile/src/services/serverConnection';
import { mkdir, rm } from 'node:fs/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer({ config: { minAppVersion: '1.10.0', logLevel: 'silent' } });
afterAll(server.close);
const user = await server.createUser();

function sendRequest(path: string, version?: string, { method = 'GET', token = user.token } = {}) {
  const headers = {
    authorization: `Bearer ${token}`,
    ...(version && { 'x-app-version': version }),
  };
  return fetch(server.url + path, { method, headers });
}

test.each(['/v1/bootstrap', '/v1/unknown', '/terms', '/health/live'])(
  "%s forbids caching and states the server's time",
  async (path) => {
    const sentAt = server.clock.now();
    const { headers } = await sendRequest(path);
    expect(headers.get('cache-control')).toBe('no-store');
    expect(Number(headers.get('x-server-time'))).toBeGreaterThanOrEqual(sentAt);
    expect(Number(headers.get('x-server-time'))).toBeLessThanOrEqual(server.clock.now());
  },
);

test.each([
  ['1.9.3', 426],
  ['1.10.0', 200],
  ['2.0.0', 200],
  [undefined, 200],
  ['my script', 200],
])('with a minimum of 1.10.0, version %s gets status %i', async (version, expectedStatus) => {
  expect((await sendRequest('/v1/bootstrap', version)).status).toBe(expectedStatus);
});

test("an outdated app's socket is refused, and the app learns why", async () => {
  const { credentials, socketClient, upgradeStatusStore } = createServerConnection(server.url, {
    appVersion: '1.2.0',
  });
  onTestFinished(socketClient.disconnect);
  credentials.setToken(user.token);
  socketClient.connect();
  await expect.poll(upgradeStatusStore.getState).toEqual({ isUpgradeRequired: true });
  expect(socketClient.isConnected()).toBe(false);
});

test('an outdated app can still delete its account', async () => {
  const { token } = await server.createUser();
  const options = { method: 'DELETE', token };
  expect((await sendRequest('/v1/account?confirmation=DELETE', '1.0.0', options)).status).toBe(200);
});

test('a profile write leaves omitted fields unchanged and ignores unknown ones', async () => {
  const updateProfile = (body) => user.callRoute(accountRoutes.updateProfile, { body });
  await updateProfile({ bodyweightKg: 82, healthSync: true });
  expect(await updateProfile({ restDefaultSec: 120, heightCm: 180 })).toMatchObject({
    bodyweightKg: 82,
    healthSync: true,
    restDefaultSec: 120,
  });
});

test('/health/ready fails for as long as media cannot be written', async () => {
  const { mediaDirectory } = server.services.config;
  async function getReadiness() {
    server.clock.advanceTime(SECOND_MS);
    return (await sendRequest('/health/ready')).status;
  }
  expect(await getReadiness()).toBe(200);
  await rm(mediaDirectory, { recursive: true });
  expect(await getReadiness()).toBe(503);
  expect((await sendRequest('/health/live')).status).toBe(200);
  await mkdir(mediaDirectory);
  expect(await getReadiness()).toBe(200);
});
