import { MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES } from '@rackmates/core/models/limits';
import { MAX_FRAME_BYTES } from '@rackmates/server/infrastructure/realtime/realtime';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { listMutations } from './support/mutations';
import { openRawSocket, sendRawRequest, type RawResponse } from './support/rawRequests';
import { REQUEST_CASES } from './support/requestTable';
import { createScenario, createScenarioCrew } from './support/scenario';
import { createSnapshot } from './support/snapshot';

const createJsonBlob = (text: string | Uint8Array) =>
  new Blob([text], { type: 'application/json' });
const createMultipartBlob = (text: string) =>
  new Blob([text], { type: 'multipart/form-data; boundary=b' });
const FILE_PART = '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

const MALFORMED_BODIES = {
  empty: createJsonBlob(''),
  'truncated JSON': createJsonBlob('{"name":'),
  'invalid UTF-8': createJsonBlob(Uint8Array.of(0xff, 0xfe, 0)),
  'a __proto__ key': createJsonBlob('{"__proto__":{"name":"a"}}'),
  'deeply nested JSON': createJsonBlob('['.repeat(100_000) + ']'.repeat(100_000)),
  'oversized JSON': createJsonBlob(JSON.stringify('a'.repeat(MAX_JSON_BODY_BYTES))),
  'plain text': new Blob(['name'], { type: 'text/plain' }),
  XML: new Blob(['<name/>'], { type: 'application/xml' }),
  'multipart without a boundary': new Blob(['a'], { type: 'multipart/form-data' }),
  'multipart without a part': createMultipartBlob('--b--\r\n'),
  'multipart with a text field': createMultipartBlob(
    '--b\r\ncontent-disposition: form-data; name="a"\r\n\r\na\r\n--b--\r\n',
  ),
  'truncated multipart': createMultipartBlob(`${FILE_PART}abc`),
  'an empty file': createMultipartBlob(`${FILE_PART}\r\n--b--\r\n`),
  'a file that is not an image': createMultipartBlob(`${FILE_PART}abc\r\n--b--\r\n`),
};
const OVERSIZED_FILE = createMultipartBlob(
  `${FILE_PART}${'a'.repeat(MAX_IMAGE_BYTES + 1)}\r\n--b--\r\n`,
);

const server = await startTestServer({
  config: { maxRequestsPerMinute: 1e6, maxMessagesPerMinute: 1e6 },
});
afterAll(server.close);
const scenario = await createScenario(await createScenarioCrew(server));
const restoreSnapshot = await createSnapshot(server);
const { author } = scenario.users;

/** A 401 or 429 would mean that the input was never examined. */
function isRefusal({ status }: RawResponse): boolean {
  return status >= 400 && status < 500 && ![401, 429].includes(status);
}

async function listFailingReads(): Promise<string[]> {
  const failures = [];
  for (const { title, definition, buildInput } of REQUEST_CASES) {
    if (definition.method !== 'GET') continue;
    const { status } = await sendRawRequest(
      server.url,
      author.token,
      definition,
      await buildInput(scenario, author),
    );
    if (status >= 500) failures.push(`${title}: ${status}`);
  }
  return failures;
}

for (const { title, definition, allowedRoles, buildInput } of REQUEST_CASES) {
  const actor = scenario.users[allowedRoles.at(-1)] ?? author;
  const sendInput = (input) => sendRawRequest(server.url, actor.token, definition, input);

  test(`${title} refuses malformed input and handles boundary values`, async () => {
    await restoreSnapshot();
    const failures = [];
    let validInput = await buildInput(scenario, actor);
    let hasWritten = false;

    const bodies = {
      ...('path' in definition && (validInput.body || validInput.encodedBody) && MALFORMED_BODIES),
      ...(validInput.encodedBody && { 'an oversized file': OVERSIZED_FILE }),
    };
    for (const [description, encodedBody] of Object.entries(bodies)) {
      const response = await sendInput({ ...validInput, encodedBody });
      if (!isRefusal(response)) failures.push(`${description}: ${response.status}`);
    }

    for (const { description, isInvalid, mutateInput } of listMutations(validInput)) {
      if (!isInvalid) await server.services.pool.query('DELETE FROM rate_limits');
      const response = await sendInput(mutateInput(validInput));
      const isAccepted = response.status === 200;
      if (isAccepted ? isInvalid : !isRefusal(response)) {
        failures.push(`${description}: ${response.status}`);
      }
      if (!isAccepted || definition.method === 'GET') continue;
      // A write consumes the input's id or code, and its repetition would store nothing.
      hasWritten = true;
      validInput = await buildInput(scenario, actor);
    }

    if (hasWritten) failures.push(...(await listFailingReads()));
    expect(failures).toEqual([]);
  });
}

test.each([null, 7, {}, '\0', '\uD800', 'a'.repeat(10_000)])(
  'malformed socket token %# is unauthorized',
  async (token) => {
    await expect(openRawSocket(server.url, token)).rejects.toThrow('unauthorized');
  },
);

test('a socket stays open after an unknown event, a missing payload and a missing acknowledgement', async () => {
  await restoreSnapshot();
  const socket = await openRawSocket(server.url, author.token);
  onTestFinished(() => void socket.disconnect());
  socket.emit('message:send', {}).emit('error', 'text');
  expect((await socket.emitWithAck('constructor', {})).error.code).toBe('not_found');
  expect((await socket.emitWithAck('message:send')).error.code).toBe('invalid_input');
  expect((await socket.emitWithAck('message:send', Buffer.alloc(8))).error.code).toBe(
    'invalid_input',
  );
});

test.each(['body', 'undeclaredField'])(
  'an event with an oversized %s is refused on a socket that stays open',
  async (fieldName) => {
    await restoreSnapshot();
    const socket = await openRawSocket(server.url, author.token);
    onTestFinished(() => void socket.disconnect());
    const message = { id: randomUUID(), threadId: scenario.crewId, body: 'Hello' };
    const oversizedMessage = { ...message, [fieldName]: 'a'.repeat(1.5 * MAX_JSON_BODY_BYTES) };
    expect((await socket.emitWithAck('message:send', oversizedMessage)).error).toEqual({
      code: 'payload_too_large',
      message: 'payload must be at most 1048576 bytes',
      status: 413,
    });
    expect((await socket.emitWithAck('message:send', message)).data.body).toBe('Hello');
  },
);

test('a deeply nested event is refused with a 4xx', async () => {
  await restoreSnapshot();
  const socket = await openRawSocket(server.url, author.token);
  onTestFinished(() => void socket.disconnect());
  // The client cannot serialize this depth, so the packet is encoded here.
  socket.io.engine.write(`20["message:send",${'['.repeat(100_000)}${']'.repeat(100_000)}]`);
  const [acknowledgement] = await once(socket.io.engine, 'message');
  expect(acknowledgement).toMatch(/"code":"(payload_too_large|invalid_input)"/);
});

test('a frame past MAX_FRAME_BYTES closes only its own socket', async () => {
  await restoreSnapshot();
  const [socket, otherSocket] = await Promise.all(
    [1, 2].map(() => openRawSocket(server.url, author.token)),
  );
  onTestFinished(() => void otherSocket.disconnect());
  await once(socket.emit('message:send', 'a'.repeat(MAX_FRAME_BYTES)), 'disconnect');
  expect((await otherSocket.emitWithAck('message:send', {})).error.code).toBe('invalid_input');
});
