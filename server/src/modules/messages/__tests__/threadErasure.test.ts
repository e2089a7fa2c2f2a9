import { crewRoutes } from '@rackmates/core/models/crews';
import { afterAll, expect, test } from 'vitest';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import { lockRow } from '../../../../../test/support/databaseLocks';
import { listTablesContaining } from '../../../../../test/support/databaseScan';
import { sendMessage } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer({ config: { lockTimeoutMs: 50 } });
afterAll(server.close);
const { messages, pool } = server.services;

test("the last member leaves without the crew's messages being deleted first, and a job completes the erasure", async () => {
  const user = await server.createUser();
  const { id } = await createCrew(user, []);
  const message = await sendMessage(user, id, 'Anyone here?');
  const releaseLock = await lockRow(pool, 'messages', message.id);
  await leaveCrew(user, id).finally(releaseLock);
  expect((await listTablesContaining(pool, [id])).sort()).toEqual(['messages', 'threads']);

  const body = { name: 'Same id', weeklyGoal: 3 };
  await expect(
    user.callRoute(crewRoutes.createCrew, { params: { crewId: id }, body }),
  ).rejects.toMatchObject({
    code: 'conflict',
  });

  await messages.eraseDeletedThreads();
  expect(await listTablesContaining(pool, [id])).toEqual([]);
});
