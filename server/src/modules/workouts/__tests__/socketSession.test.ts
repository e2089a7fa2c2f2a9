import { DATABASE_EPOCH_HEADER } from '@rackmates/core/models/api';
import { authRoutes, SESSION_IDLE_LIMIT_DAYS } from '@rackmates/core/models/auth';
import { trainingRoutes } from '@rackmates/core/models/training';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { extractWorkoutDelta } from '@rackmates/core/rules/workoutMerge';
import { once } from 'node:events';
import { afterAll, expect, test, vi } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { startTestServer } from '../../../../../test/support/testServer';
import { connectTestUser, type TestUser } from '../../../../../test/support/testUser';
import { editSet, saveWorkout } from '../../../../../test/support/workouts';
import { readDatabaseEpoch } from '../../../infrastructure/databaseEpoch';

const server = await startTestServer();
afterAll(server.close);

async function createConnectedLifter() {
  const user = await server.createUser();
  const blocks = [buildBlock('squat', [[60, 8]])];
  const workout = await saveWorkout(user, buildWorkout({ status: 'active', blocks }));
  await user.connectSocket();
  const body = extractWorkoutDelta(workout, editSet(workout, { reps: 9 }));
  const sendDelta = (sender: TestUser = user) =>
    sender.callRoute(trainingRoutes.saveWorkoutDelta, { params: { workoutId: body.id }, body });
  return { user, body, sendDelta };
}

test('a delta from a connected device needs no session lookup', async () => {
  const { body, sendDelta } = await createConnectedLifter();
  const authenticateToken = vi.spyOn(server.services.auth, 'authenticateToken');
  expect(await sendDelta()).toEqual({ revision: body.revision + 1 });
  expect(authenticateToken).not.toHaveBeenCalled();
  authenticateToken.mockRestore();
});

test('a delta is refused as soon as its connected session is revoked', async () => {
  const { user, sendDelta } = await createConnectedLifter();
  await user.callRoute(authRoutes.signOut, { body: { sessionId: user.token.split('.')[0]! } });
  await expect(sendDelta()).rejects.toMatchObject({ code: 'unauthorized' });
});

test("a connected socket does not authenticate another token's delta", async () => {
  const { user, sendDelta } = await createConnectedLifter();
  const sender = connectTestUser(server.url, user, `${user.token}x`);
  await expect(sendDelta(sender)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a delta from a connected device is refused as the first request after a failover', async () => {
  const { database, pool } = server.services;
  const { user, body } = await createConnectedLifter();
  const epoch = await readDatabaseEpoch(database);
  const sendDelta = () =>
    fetch(`${server.url}/v1/workouts/${body.id}/delta`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'application/json',
        [DATABASE_EPOCH_HEADER]: epoch,
      },
      body: JSON.stringify(body),
    });
  // The second request opens no connection, so the epoch stays cached.
  await sendDelta();
  expect((await sendDelta()).status).toBe(200);

  await database.deleteFrom('databaseEpochs').execute();
  const closedConnection = once(pool, 'remove');
  (await pool.connect()).release(true);
  await closedConnection;
  expect(await (await sendDelta()).json()).toMatchObject({ code: 'database_restored' });
});

test('a delta is refused once its connected session has expired', async () => {
  const { sendDelta } = await createConnectedLifter();
  server.clock.advanceTime((SESSION_IDLE_LIMIT_DAYS + 1) * DAY_MS);
  await expect(sendDelta()).rejects.toMatchObject({ code: 'unauthorized' });
});
