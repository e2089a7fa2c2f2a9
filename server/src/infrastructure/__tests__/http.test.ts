import { afterAll, expect, test } from 'vitest';
import { buildUser } from '../../../../test/factories/users';
import { getBootstrap } from '../../../../test/support/accounts';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer({ config: { maxRequestsPerMinute: 3 } });
afterAll(server.close);

test.each(['/health/live', '/health/ready'])('%s answers 200', async (path) => {
  const response = await fetch(server.url + path);
  expect([response.status, await response.json()]).toEqual([200, { status: 'ok' }]);
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { method, path, summary } of server.router.routes) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary);
  }
});

test.each([
  ['/v1/bootstrap', 401, 'unauthorized'],
  ['/v1/unknown', 404, 'not_found'],
  ['/v1/%zz', 400, 'invalid_input'],
])('GET %s without a token answers %i with code %s', async (path, status, code) => {
  const response = await fetch(server.url + path);
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code, message: expect.any(String) });
});

test('the request limit applies per user and names the limit', async () => {
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  for (let index = 0; index < 3; index += 1) await getBootstrap(user);
  await expect(getBootstrap(user)).rejects.toMatchObject({
    status: 429,
    message: 'At most 3 requests are allowed in 60 s',
  });
  expect((await getBootstrap(otherUser)).account.user.id).toBe(otherUser.id);
});

test('an event is emitted after commit, only to its recipients, and not after a rollback', async () => {
  const user = await server.createUser();
  const receivedNames = [];
  (await user.connectSocket()).onServerEvent('user:update', ({ displayName }) =>
    receivedNames.push(displayName),
  );
  const emitInTransaction = (userIds, displayName, error?) =>
    server.services.runTransaction(async ({ emitEvent }) => {
      emitEvent(userIds, 'user:update', { ...buildUser(), displayName });
      if (error) throw error;
    });
  await expect(emitInTransaction([user.id], 'rolled back', new Error('rollback'))).rejects.toThrow(
    'rollback',
  );
  await emitInTransaction([], 'no recipient');
  await emitInTransaction([user.id], 'committed');
  await expect.poll(() => receivedNames).toEqual(['committed']);
});
