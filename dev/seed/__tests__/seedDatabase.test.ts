import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/testServer';
import { seedDatabase } from '../seedDatabase';

const server = await startTestServer();
afterAll(server.close);

test('seedDatabase creates a crew of four with a streak, of which a new account sees nothing', async () => {
  await seedDatabase(server, 'Europe/Berlin');
  const { bootstrap, database } = server.services;
  const { id } = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', 'alex@rackmates.test')
    .executeTakeFirstOrThrow();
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
