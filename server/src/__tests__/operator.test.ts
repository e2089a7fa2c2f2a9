import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { authRoutes } from '@rackmates/core/models/auth';
import { afterAll, expect, test } from 'vitest';
import { buildWorkout } from '../../../test/factories/workouts';
import { signInWithCode } from '../../../test/support/accounts';
import { fetchMedia, postCard, uploadMedia } from '../../../test/support/cards';
import { createCrew } from '../../../test/support/crews';
import { listCrewPosts, listMessages, sendMessage } from '../../../test/support/messages';
import { buildServerEnvironment, runProcess } from '../../../test/support/serverProcesses';
import { startTestServer } from '../../../test/support/testServer';
import type { TestUser } from '../../../test/support/testUser';
import { saveWorkout } from '../../../test/support/workouts';
import {
  listenForReconnectRequests,
  requestReconnect,
} from '../infrastructure/realtime/reconnectRequests';
import { getUserRoom } from '../infrastructure/realtime/rooms';
import { runOperatorCommand } from '../operatorCommands';

const server = await startTestServer();
const { config, database, logger, pool, realtime } = server.services;
afterAll(server.close);
afterAll(await listenForReconnectRequests(realtime.io, config.databaseUrl, logger));

const runCommand = (...commandArguments: string[]) =>
  runOperatorCommand(server.services, commandArguments);
const runEntryPoint = (...commandArguments: string[]) =>
  runProcess([process.execPath, '--import', 'tsx', 'server/src/operator.ts', ...commandArguments], {
    env: buildServerEnvironment(config),
  });

async function createCrewMates() {
  const [author, reader] = [await server.createUser(), await server.createUser()];
  return { author, reader, crewId: (await createCrew(author, [reader])).id };
}

async function recordConnectionChanges(user: TestUser): Promise<boolean[]> {
  const changes = [];
  (await user.connectSocket()).onConnectionChange((isConnected) => changes.push(isConnected));
  return changes;
}

test("remove-message deletes the message and makes only its thread's clients reconnect", async () => {
  const { author, reader, crewId } = await createCrewMates();
  const { id } = await sendMessage(author, crewId, 'Buy my pills');
  const changeLists = await Promise.all(
    [reader, await server.createUser()].map(recordConnectionChanges),
  );
  expect(await runEntryPoint('remove-message', id)).toEqual({
    exitCode: 0,
    output: expect.stringContaining(`Removed message ${id}`),
  });
  await expect.poll(() => changeLists).toEqual([[false, true], []]);
  expect(await listMessages(reader, crewId)).toMatchObject([{ status: 'deleted', body: null }]);
});

test('a terminated LISTEN connection makes every client reconnect, and is resumed', async () => {
  const user = await server.createUser();
  const changes = await recordConnectionChanges(user);
  await pool.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'",
  );
  await expect.poll(() => changes).toEqual([false, true]);
  await requestReconnect(database, [getUserRoom(user.id)]);
  await expect.poll(() => changes).toEqual([false, true, false, true]);
});

test('remove-card deletes the post and the photo permanently', async () => {
  const { author, reader, crewId } = await createCrewMates();
  const { id } = await saveWorkout(author, buildWorkout());
  const selfieMediaId = await uploadMedia(author);
  await postCard(author, id, { selfieMediaId });
  await runCommand('remove-card', id);
  await postCard(author, id, { caption: 'Again' }, server.clock.now());
  expect(await listCrewPosts(reader, crewId, 'card')).toEqual([]);
  expect((await fetchMedia(server.url, author, selfieMediaId)).status).toBe(404);
});

test('suspend revokes the sessions and refuses verified sign-ins until reinstate', async () => {
  const { id, email, callRoute } = await server.createUser({ password: 'correct horse' });
  const signIn = (password: string) => callRoute(authRoutes.signIn, { body: { email, password } });
  await runCommand('suspend', email.toUpperCase());
  await expect(callRoute(accountRoutes.getAccount)).rejects.toMatchObject({ status: 401 });
  await expect(signIn('wrong')).rejects.toMatchObject({ code: 'wrong_credentials' });
  await expect(signIn('correct horse')).rejects.toMatchObject({ code: 'account_suspended' });
  await expect(signInWithCode(server, email)).rejects.toMatchObject({ code: 'account_suspended' });
  await runCommand('reinstate', id);
  expect((await signIn('correct horse')).user.id).toBe(id);
});

test('reports lists a report until it is resolved', async () => {
  const { author, reader } = await createCrewMates();
  const reportId = randomUUID();
  await server.services.abuseReports.createReport(reader.id, reportId, {
    target: { type: 'user', id: author.id },
    reason: 'other',
    details: '',
  });
  expect(await runCommand('reports')).toContain(`suspend ${author.id}`);
  await runCommand('resolve', reportId);
  expect(await runCommand('reports')).toBe('No unresolved reports');
});

test.each(['resolve', 'remove-message', 'remove-card', 'suspend', 'reinstate'])(
  '%s refuses a malformed or unknown id',
  async (name) => {
    await expect(runCommand(name, '7')).rejects.toThrow('ID: must be a lower-case UUID');
    await expect(runCommand(name, randomUUID())).rejects.toMatchObject({ code: 'not_found' });
  },
);

test('a missing operand prints the usage and exits with code 1', async () => {
  expect(await runEntryPoint('suspend')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('suspend ID|EMAIL'),
  });
});
