import { randomUUID } from 'node:crypto';
import { createLogger } from '@rackmates/server/infrastructure/logger';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { requestCode, updateProfile } from '../support/accounts';
import { startTestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';
import { CASE_PASSWORD } from './support/accountCases';
import { openRawSocket, sendRawRequest } from './support/rawRequests';
import { REQUEST_CASES } from './support/requestTable';
import {
  AUTHOR_BODYWEIGHT_KG,
  createScenario,
  createScenarioCrew,
  PRIVATE_TEXT,
  SHARED_TEXT,
  type Scenario,
} from './support/scenario';
import { createSnapshot } from './support/snapshot';

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await startTestServer({ standIns: { logger } });
afterAll(server.close);

/** Returns a function that returns every event sent to the user in the meantime. */
async function recordEvents({ id, token }: TestUser) {
  const socket = await openRawSocket(server.url, token);
  onTestFinished(() => void socket.disconnect());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  return async () => {
    // Events arrive in order, so none is outstanding once this one has.
    server.services.realtime.emitEvent([id], 'sentinel', null);
    await expect.poll(() => events.at(-1)?.name).toBe('sentinel');
    return events.slice(0, -1);
  };
}

async function readAllRoutes(
  scenario: Scenario,
  reader: TestUser,
): Promise<Record<string, string>> {
  const textsByTitle = {};
  for (const { title, definition, buildInput } of REQUEST_CASES) {
    if (definition.method !== 'GET') continue;
    const input = await buildInput(scenario, reader);
    textsByTitle[title] = (await sendRawRequest(server.url, reader.token, definition, input)).text;
  }
  return textsByTitle;
}

test('events reach only crew-mates, without e-mail, notes or bodyweight', async () => {
  const crew = await createScenarioCrew(server);
  const { nonMember, formerMember, owner } = crew.users;
  const recorders = await Promise.all([nonMember, formerMember, owner].map(recordEvents));
  const { directMessage } = await createScenario(crew);
  const [nonMemberEvents, formerMemberEvents, ownerEvents] = await Promise.all(
    recorders.map((listEvents) => listEvents()),
  );

  expect([nonMemberEvents, formerMemberEvents]).toEqual([[], []]);
  expect(ownerEvents.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'user:update',
      'message:new',
      'live:update',
      'week:update',
      'challenge:update',
      'planned-workout:update',
      'crew-programme:update',
      'rack:update',
    ]),
  );
  // These go only to the acting user, or to the lifter and the cheer's sender.
  for (const privateName of ['away:update', 'nudge:sent', 'live:cheer', 'measurements:update']) {
    expect(ownerEvents.map(({ name }) => name)).not.toContain(privateName);
  }
  for (const hiddenText of [PRIVATE_TEXT, String(AUTHOR_BODYWEIGHT_KG), directMessage.id]) {
    expect(JSON.stringify(ownerEvents)).not.toContain(hiddenText);
  }
});

// A strength ratio or the progress to the next tier would change with the bodyweight.
test('a bodyweight change within the same tiers changes nothing that a crew-mate receives', async () => {
  const scenario = await createScenario(await createScenarioCrew(server));
  const { author, member } = scenario.users;
  const responsesBefore = await readAllRoutes(scenario, member);
  const listEvents = await recordEvents(member);
  await updateProfile(author, { bodyweightKg: AUTHOR_BODYWEIGHT_KG + 1 });
  expect(await readAllRoutes(scenario, member)).toEqual(responsesBefore);
  expect(await listEvents()).toEqual([]);
});

test('a not_found error is the same for an inaccessible id and an unknown one', async () => {
  const scenario = await createScenario(await createScenarioCrew(server));
  const { formerMember } = scenario.users;
  for (const { title, definition, variant, allowedRoles, buildInput } of REQUEST_CASES) {
    if (allowedRoles.includes('formerMember')) continue;
    const input = await buildInput(scenario, formerMember);
    const [name, id] = Object.entries(input.params ?? {})[0] ?? [];
    // A variant can be refused for an id in its body instead.
    if (!name || (variant && input.body)) continue;
    const sendWithId = async (value) => {
      const params = { ...input.params, [name]: value };
      const { status, text } = await sendRawRequest(server.url, formerMember.token, definition, {
        ...input,
        params,
      });
      return { status, text: text.replaceAll(value, 'ID') };
    };
    const expected = await sendWithId(randomUUID());
    // A route that creates its resource accepts an unknown id.
    if (expected.status === 404) expect.soft(await sendWithId(id), title).toEqual(expected);
  }
});

test('the log holds no token, password, code, address or text of a user', async () => {
  const scenario = await createScenario(await createScenarioCrew(server));
  const { author } = scenario.users;
  const restoreSnapshot = await createSnapshot(server);
  for (const { definition, buildInput } of REQUEST_CASES) {
    await sendRawRequest(server.url, author.token, definition, await buildInput(scenario, author));
    if (definition.method !== 'GET') await restoreSnapshot();
  }

  server.inbox.setFailing(true);
  await expect(requestCode(server, author.email)).rejects.toMatchObject({ status: 503 });
  // PostgreSQL quotes the whole failing row in its error.
  await server.services.pool.query('ALTER TABLE users ADD CHECK (rest_default_sec <> 7)');
  await expect(updateProfile(author, { restDefaultSec: 7 })).rejects.toMatchObject({ status: 500 });

  const log = logLines.join('');
  expect(log).toContain('"route":"/v1/auth/verify-code"');
  expect(log).toContain('violates check constraint');
  const secrets = [
    ...author.token.split('.'),
    CASE_PASSWORD,
    '@rackmates.test',
    PRIVATE_TEXT,
    SHARED_TEXT,
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  const codes = server.inbox.mails.flatMap(({ subject }) => subject.match(/\d{6}/) ?? []);
  expect(log).not.toMatch(new RegExp(`["\\s=](${codes.join('|')})\\b`));
});
