import { readdir } from 'node:fs/promises';
import { subscribe } from 'node:diagnostics_channel';
import { afterAll, expect, test } from 'vitest';
import { readAllRows } from '../support/databaseScan';
import { startTestServer } from '../support/testServer';
import { getDefinitionName, sendRawRequest } from './support/rawRequests';
import { CREW, ALL_ROLES, type RequestCase, type Role } from './support/requestCase';
import { REQUEST_CASES } from './support/requestTable';
import {
  AUTHOR_BODYWEIGHT_KG,
  PRIVATE_TEXT,
  createScenario,
  createScenarioCrew,
  SHARED_TEXT,
} from './support/scenario';
import { createSnapshot } from './support/snapshot';

/** These need no session and return no user's data. Codes and links have their own tests. */
const ROUTES_OUTSIDE_ROUTER = [
  'OPTIONS *',
  'GET /openapi.json',
  'GET /health/live',
  'GET /health/ready',
  'GET /terms',
  'GET /privacy',
  'GET /contact',
  'GET /delete-account',
  'POST /delete-account',
  'POST /delete-account/confirm',
  'POST /delete-account/link',
  'GET /sign-in-link',
  'GET /invite/:token',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
];

const httpRouteNames: string[] = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => void httpRouteNames.push(`${method} ${url}`)),
);
const server = await startTestServer({ config: { maxRequestsPerMinute: 100_000 } });
afterAll(server.close);
const { config, pool, realtime } = server.services;
const scenario = await createScenario(await createScenarioCrew(server));
const restoreSnapshot = await createSnapshot(server);

async function readServerState() {
  const rowsByTable = await readAllRows(pool);
  return {
    ...rowsByTable,
    // A refused request is still a use of its session.
    sessions: rowsByTable.sessions.map((row) => row.replace(/"last_used_at": ?"[^"]+"/, '')).sort(),
    rate_limits: [],
    fileNames: await readdir(config.mediaDirectory),
  };
}

/** Omits a thread's sequence, which advances when a former member's deletion empties their notices. */
function listAuthorRows(state: Record<string, string[]>): string[] {
  return Object.values(state)
    .flat()
    .filter((row) => row.includes(scenario.users.author.id))
    .map((row) => row.replace(/"last_sequence": ?\d+/, ''));
}

function listRefusalStatuses({ refusalStatus }: RequestCase, role: Role): number[] {
  if (role === 'anonymous') return [401];
  if (refusalStatus) return [refusalStatus];
  return CREW.includes(role) ? [403, 404] : [404];
}

function listHiddenTexts(role: Role): string[] {
  if (role === 'author') return [];
  const privateTexts = [PRIVATE_TEXT, String(AUTHOR_BODYWEIGHT_KG)];
  return CREW.includes(role)
    ? privateTexts
    : [...privateTexts, SHARED_TEXT, scenario.users.author.id];
}

async function checkRequest(requestCase: RequestCase, role: Role): Promise<void> {
  const actor = scenario.users[role];
  const input = await requestCase.buildInput(scenario, actor ?? scenario.users.nonMember);
  const stateBefore = await readServerState();
  const { status, text } = await sendRawRequest(
    server.url,
    actor?.token,
    requestCase.definition,
    input,
  );
  const leakedTexts = listHiddenTexts(role).filter(
    (hiddenText) => text.includes(hiddenText) && !JSON.stringify(input).includes(hiddenText),
  );
  expect.soft(leakedTexts, `texts leaked to ${role}`).toEqual([]);
  if (requestCase.allowedRoles.includes(role)) {
    expect.soft(status, `${role} received ${text}`).toBe(200);
    if (CREW.includes(role)) return;
    expect
      .soft(listAuthorRows(await readServerState()), `author's rows after ${role}`)
      .toEqual(listAuthorRows(stateBefore));
  } else {
    expect
      .soft(listRefusalStatuses(requestCase, role), `${role} received ${text}`)
      .toContain(status);
    expect.soft(await readServerState(), `state after refusing ${role}`).toEqual(stateBefore);
  }
}

test('every route and client event has an entry in the request table', () => {
  const testedNames = new Set(REQUEST_CASES.map(({ definition }) => getDefinitionName(definition)));
  const servedNames = [...server.router.routes, ...realtime.clientEvents].map(getDefinitionName);
  expect([...testedNames].sort()).toEqual(servedNames.sort());
});

test('only the listed HTTP routes bypass the router', () => {
  const routerNames = server.router.routes.map(getDefinitionName);
  const otherNames = httpRouteNames.filter(
    (name) => !routerNames.includes(name) && !name.includes(' /dev/'),
  );
  expect(otherNames.sort()).toEqual(ROUTES_OUTSIDE_ROUTER.toSorted());
});

for (const requestCase of REQUEST_CASES) {
  const { title, allowedRoles, isSingleUse } = requestCase;
  test(`${title} is allowed for [${allowedRoles.join(', ')}]`, async () => {
    await restoreSnapshot();
    for (const role of ALL_ROLES.filter((candidate) => !allowedRoles.includes(candidate))) {
      await checkRequest(requestCase, role);
    }
    for (const role of allowedRoles) {
      if (isSingleUse) await restoreSnapshot();
      await checkRequest(requestCase, role);
    }
  });
}
