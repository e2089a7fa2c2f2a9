import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/testServer';
import { seedDatabase } from '../seedDatabase';

const server = await startTestServer();
afterAll(server.close);
await seedDatabase(server, 'Europe/Berlin');
const { bootstrap, database } = server.services;
const { id } = await database
  .selectFrom('users')
  .select('id')
  .where('email', '=', 'alex@rackmates.test')
  .executeTakeFirstOrThrow();

test('seedDatabase creates a crew of four with a streak, of which a new account sees nothing', async () => {
  const { crews } = await bootstrap.getBootstrap(id);
  expect(crews).toMatchObject([{ name: 'Dawn Patrol', members: { length: 4 } }]);
  expect(await database.selectFrom('crewGoals').select('streakWeeks').execute()).toEqual([
    { streakWeeks: 6 },
  ]);

  const newBootstrap = await (
    await server.createUser({ displayName: 'Kit' })
  ).callRoute(bootstrapRoutes.getBootstrap);
  expect(JSON.stringify(newBootstrap)).not.toMatch(/Dawn Patrol|Alex|Push day|bench-press/);
});

test('a seeded crew-mate lifts live at a shared rack, finishes, and answers a message', async () => {
  const { liveWorkouts, messages, workouts } = server.services;
  const runAction = async (actionName: string, payload: object = { name: 'Jo' }) => {
    const url = `/dev/crew-mate/${actionName}`;
    expect((await server.http.inject({ method: 'POST', url, payload })).statusCode).toBe(200);
  };
  const [{ members, id: threadId }] = (await bootstrap.getBootstrap(id)).crews;
  const joId = members.find(({ displayName }) => displayName === 'Jo').id;
  const findLiveWorkout = async () =>
    (await liveWorkouts.getLiveStatus(id)).liveWorkouts.find(({ userId }) => userId === joId);

  await runAction('start');
  await runAction('tick');
  expect(await workouts.getWorkout(joId, (await findLiveWorkout()).id)).toMatchObject({
    rack: { isSharing: true, turns: { length: 1 } },
  });
  await runAction('finish');
  expect(await findLiveWorkout()).toBeUndefined();

  const replyToId = randomUUID();
  await messages.sendMessage(id, { id: replyToId, threadId, body: 'Seven tomorrow?' });
  await runAction('answer', { senderId: id });
  expect(
    await database
      .selectFrom('messages')
      .select('body')
      .where('replyToId', '=', replyToId)
      .execute(),
  ).toEqual([{ body: "Sounds good, I'm in" }]);
});
