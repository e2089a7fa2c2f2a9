import { MAX_SOCKETS_PER_USER } from '@rackmates/core/models/limits';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as sendHttpRequest, type ClientRequest } from 'node:http';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openRawSocket } from '../../../../test/integration/support/rawRequests';
import { getBootstrap, updateProfile } from '../../../../test/support/accounts';
import { uploadMedia } from '../../../../test/support/cards';
import { createCrew } from '../../../../test/support/crews';
import { countBlockedQueries, lockRow } from '../../../../test/support/databaseLocks';
import { sendMessage } from '../../../../test/support/messages';
import { startTestServer } from '../../../../test/support/testServer';
import type { TestUser } from '../../../../test/support/testUser';
import { isDatabaseTimeout } from '../database/timeouts';

const server = await startTestServer({ config: { admissionTimeoutMs: 500, lockTimeoutMs: 0 } });
afterAll(server.close);
const { pool } = server.services;

/** Sends the start of an upload whose body never ends. */
function startUpload({ token }: TestUser): ClientRequest {
  const request = sendHttpRequest(`${server.url}/v1/media/${randomUUID()}`, {
    method: 'PUT',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=part',
      'content-length': 1_000_000,
    },
  }).on('error', () => undefined);
  request.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\npixels',
  );
  onTestFinished(() => void request.destroy());
  return request;
}

const getUploadOutcome = (user: TestUser): Promise<string> =>
  uploadMedia(user).then(
    () => 'stored',
    ({ code }) => code,
  );

test("a second upload is refused before its body ends, until the first one's connection closes", async () => {
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const uploads = [startUpload(user), startUpload(user)];
  const refusal = await new Promise((resolve) => {
    for (const upload of uploads) upload.on('response', resolve);
  });
  expect(refusal).toMatchObject({ statusCode: 429, headers: { 'retry-after': '2' } });
  expect(await getUploadOutcome(otherUser)).toBe('stored');

  for (const upload of uploads) upload.destroy();
  await expect.poll(() => getUploadOutcome(user)).toBe('stored');
});

test('a node with its maximum of uploads answers 503 to another, and still serves other work', async () => {
  const user = await server.createUser();
  for (let index = 0; index < 6; index += 1) startUpload(await server.createUser());
  await expect.poll(() => getUploadOutcome(user)).toBe('service_unavailable');
  expect((await getBootstrap(user)).account.user.id).toBe(user.id);
});

test('requests and socket events share the limit of two writes, also after a disconnect', async () => {
  const user = await server.createUser();
  const crew = await createCrew(user, []);
  await user.connectSocket();
  const releaseLock = await lockRow(pool, 'users', user.id);
  for (const expectedCount of [1, 2]) {
    const request = sendHttpRequest(`${server.url}/v1/workouts/${randomUUID()}`, {
      method: 'DELETE',
      agent: false,
      headers: { authorization: `Bearer ${user.token}` },
    }).end();
    await expect.poll(() => countBlockedQueries(pool)).toBe(expectedCount);
    await once(request.destroy(), 'error');
  }

  const refusal = { code: 'rate_limited', retryAfterMs: 2000 };
  await expect(updateProfile(user, { unit: 'lb' })).rejects.toMatchObject(refusal);
  await expect(sendMessage(user, crew.id, 'Hi')).rejects.toMatchObject(refusal);
  await releaseLock();
  await expect.poll(() => sendMessage(user, crew.id, 'Hi')).toMatchObject({ body: 'Hi' });
});

test('a socket past the limit of a user is refused with a delay', async () => {
  const { token } = await server.createUser();
  for (let index = 0; index < MAX_SOCKETS_PER_USER; index += 1) {
    const socket = await openRawSocket(server.url, token);
    onTestFinished(() => void socket.disconnect());
  }
  await expect(openRawSocket(server.url, token)).rejects.toMatchObject({
    message: 'rate_limited',
    data: { retryAfterMs: 2000 },
  });
});

test('a lock wait and a statement time out, and the request can be repeated', async () => {
  const strictServer = await startTestServer({
    config: { lockTimeoutMs: 50, statementTimeoutMs: 1500 },
  });
  onTestFinished(strictServer.close);
  const strictPool = strictServer.services.pool;
  const user = await strictServer.createUser();
  const releaseLock = await lockRow(strictPool, 'users', user.id);
  const error = await updateProfile(user, { unit: 'lb' }).catch((reason) => reason);
  await releaseLock();
  expect(error).toMatchObject({ status: 503, retryAfterMs: 2000 });
  expect(await updateProfile(user, { unit: 'lb' })).toMatchObject({ unit: 'lb' });
  await expect(strictPool.query('SELECT pg_sleep(60)')).rejects.toSatisfy(isDatabaseTimeout);
});
