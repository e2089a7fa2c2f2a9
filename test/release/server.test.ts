import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { recordRoutes } from '@rackmates/core/models/records';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/server/databases';
import { startMailInbox } from '../../dev/server/mailInbox';
import { workspaces } from '../../package.json';
import { buildWorkout } from '../factories/workouts';
import { signUp } from '../support/accounts';
import { fetchMedia, postCard, uploadMedia } from '../support/cards';
import {
  buildServerEnvironment,
  findFreePort,
  runProcess,
  SERVER_READY_TEXT,
  startProcess,
} from '../support/serverProcesses';
import { connectTestUser } from '../support/testUser';
import { getWorkout, saveWorkout } from '../support/workouts';

/** All that a deployment needs: no TypeScript source, and nothing from dev/ or test/. */
const DEPLOYED_PATHS = [
  'package.json',
  'package-lock.json',
  ...workspaces.map((workspace) => `${workspace}/package.json`),
  'server/dist',
];
const NODE_COMMAND = [process.execPath, 'server/dist/main.js'];

const installDirectory = await mkdtemp(join(tmpdir(), 'rackmates-release-'));
const inbox = await startMailInbox();

async function runOrThrow(command: string[], cwd?: string): Promise<void> {
  const { exitCode, output } = await runProcess(command, { cwd });
  if (exitCode !== 0) throw new Error(`${command[0]} exited with code ${exitCode}:\n${output}`);
}

beforeAll(async () => {
  await runOrThrow(['npm', 'run', 'build']);
  for (const path of DEPLOYED_PATHS)
    await cp(path, join(installDirectory, path), { recursive: true });
  await runOrThrow(
    ['npm', 'ci', '--omit=dev', '--workspace=server', '--prefer-offline', '--no-audit'],
    installDirectory,
  );
});

afterAll(async () => {
  await inbox.close();
  await rm(installDirectory, { recursive: true, force: true });
});

/** Returns an empty database, a media directory and a port, with a function that starts a server on them. */
async function createDeployment() {
  const port = await findFreePort();
  const databaseName = `rackmates_release_${process.pid}_${port}`;
  await createDatabaseIfMissing(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const config = {
    port,
    smtpUrl: inbox.smtpUrl,
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory: join(installDirectory, `media-${port}`),
  };
  const processOptions = { cwd: installDirectory, env: buildServerEnvironment(config) };
  return {
    ...config,
    processOptions,
    inbox,
    url: `http://127.0.0.1:${port}`,
    async startServer(command = NODE_COMMAND) {
      const server = await startProcess(command, SERVER_READY_TEXT, processOptions);
      onTestFinished(() => server.stop());
      return server;
    },
  };
}

const buildRecentWorkout = () => buildWorkout({ startedAt: Date.now() - HOUR_MS });

test('the installation has no development or app dependency', () => {
  const packageNames = ['fastify', 'esbuild', 'tsx', 'vitest', 'smtp-server', 'expo', 'react'];
  expect(
    packageNames.filter((name) => existsSync(join(installDirectory, 'node_modules', name))),
  ).toEqual(['fastify']);
});

test('without configuration the server exits and names every required variable', async () => {
  const { exitCode, output } = await runProcess(NODE_COMMAND, { cwd: installDirectory, env: {} });
  expect(exitCode).toBe(1);
  expect(output.match(/(?<=at )[A-Z_]+$/gm).sort()).toEqual([
    'DATABASE_URL',
    'HOST',
    'MAIL_FROM',
    'MEDIA_DIRECTORY',
    'OPERATOR_EMAIL',
    'OPERATOR_NAME',
    'PORT',
    'PUBLIC_URL',
    'SMTP_URL',
    'TRUSTED_PROXIES',
  ]);
});

test('npm start migrates an empty database, signs a user up by code and logs a workout', async () => {
  const deployment = await createDeployment();
  await deployment.startServer(['npm', 'start']);
  expect((await fetch(`${deployment.url}/health/ready`)).status).toBe(200);
  expect((await fetch(`${deployment.url}/dev/inbox`)).status).toBe(404);
  const user = await signUp(deployment, 'alex@rackmates.test');
  await saveWorkout(user, buildRecentWorkout());
  expect((await user.callRoute(recordRoutes.getRecords)).records).toContainEqual(
    expect.objectContaining({ exerciseId: 'bench-press', type: 'e1rm', value: 76 }),
  );
});

test("npm run operator suspends a user and closes the running server's socket", async () => {
  const deployment = await createDeployment();
  await deployment.startServer();
  const user = await signUp(deployment, 'alex@rackmates.test');
  onTestFinished((await user.connectSocket()).disconnect);
  expect(
    await runProcess(
      ['npm', 'run', 'operator', '--', 'suspend', user.email],
      deployment.processOptions,
    ),
  ).toEqual({
    exitCode: 0,
    output: expect.stringContaining(`Suspended user ${user.id}`),
  });
  await expect.poll(user.socketClient.isConnected, { timeout: 15_000 }).toBe(false);
});

test('SIGTERM closes the sockets, lets a running request finish and exits with code 0', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const user = await signUp(deployment, 'alex@rackmates.test');
  onTestFinished((await user.connectSocket()).disconnect);
  const workout = buildRecentWorkout();
  const request = createHttpRequest(`${deployment.url}/v1/workouts/${workout.id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = server.stop('SIGTERM');
  await expect.poll(user.socketClient.isConnected, { timeout: 15_000 }).toBe(false);
  const [response] = await once(request.end(JSON.stringify(workout)), 'response');
  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
  expect(server.getOutput()).toContain('shutdown complete');
});

test('a server restored from pg_dump and a copy of the media directory has the same data', async () => {
  const [original, restored] = [await createDeployment(), await createDeployment()];
  await original.startServer();
  const user = await signUp(original, 'alex@rackmates.test');
  const workout = await saveWorkout(user, buildRecentWorkout());
  const selfieMediaId = await uploadMedia(user);
  await postCard(user, workout.id, { selfieMediaId }, Date.now());

  const dumpPath = join(installDirectory, 'backup.dump');
  await runOrThrow(['pg_dump', '--format=custom', '--file', dumpPath, original.databaseUrl]);
  await cp(original.mediaDirectory, restored.mediaDirectory, { recursive: true });
  await runOrThrow([
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    '--dbname',
    restored.databaseUrl,
    dumpPath,
  ]);
  await restored.startServer();

  const restoredUser = connectTestUser(restored.url, user, user.token);
  const downloadSelfie = async ({ url }) =>
    (await fetchMedia(url, user, selfieMediaId)).arrayBuffer().then(Buffer.from);
  expect(await getWorkout(restoredUser, workout.id)).toEqual(workout);
  expect(await downloadSelfie(restored)).toEqual(await downloadSelfie(original));
  expect((await saveWorkout(restoredUser, buildRecentWorkout())).revision).toBeGreaterThan(
    workout.revision,
  );
});
