import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { afterAll, expect, test, vi } from 'vitest';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { deleteAccount, getBootstrap, signUp } from '../../../../../test/support/accounts';
import { createCrew } from '../../../../../test/support/crews';
import { countBlockedQueries, lockRow } from '../../../../../test/support/databaseLocks';
import { listTablesContaining } from '../../../../../test/support/databaseScan';
import {
  listMessages,
  sendMessage,
  sendNumberedMessages,
} from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import { saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer({ config: { logLevel: 'silent', lockTimeoutMs: 0 } });
afterAll(server.close);
const { messages, pool } = server.services;

async function createCrewOfTwo() {
  const [user, mate] = await Promise.all([server.createUser(), server.createUser()]);
  return { user, mate, crewId: (await createCrew(mate, [user])).id };
}

test('a crew can chat while a deletion is running, and every message of several batches is emptied', async () => {
  const { user, mate, crewId } = await createCrewOfTwo();
  await sendNumberedMessages(server, user.id, crewId, 300);
  const workout = await saveWorkout(user, buildWorkout({ status: 'active' }));
  const releaseLock = await lockRow(pool, 'workouts', workout.id);
  const deletion = deleteAccount(user);
  await expect.poll(() => countBlockedQueries(pool)).toBe(1);
  await sendMessage(mate, crewId, 'Still here').finally(releaseLock);
  await deletion;

  const crewMessages = await listMessages(mate, crewId);
  expect(crewMessages.map(({ body }) => body)).toEqual([...Array(300).fill(null), 'Still here']);
  expect(new Set(crewMessages.map(({ revision }) => revision)).size).toBe(301);
  expect(await listTablesContaining(pool, [user.id])).toEqual([]);
});

test('an interrupted deletion has closed the account, and the job erases the rest', async () => {
  const { user, mate, crewId } = await createCrewOfTwo();
  const directThreadId = getDirectThreadId(user.id, mate.id);
  for (const threadId of [crewId, directThreadId]) await sendMessage(user, threadId, 'My secret');
  await saveWorkout(user, buildWorkout());
  vi.spyOn(messages, 'eraseUserMessages').mockRejectedValueOnce(new Error('Injected failure'));
  await deleteAccount(user);

  await expect(getBootstrap(user)).rejects.toMatchObject({ code: 'account_deleted' });
  await expect(sendMessage(mate, directThreadId, 'Hi')).rejects.toMatchObject({
    code: 'not_found',
  });
  expect((await getBootstrap(mate)).chat.threads).toMatchObject([{ id: crewId }]);
  const newUser = await signUp(server, user.email);

  await server.runJobs();
  expect(await listTablesContaining(pool, [user.id, directThreadId, 'My secret'])).toEqual([]);
  expect((await getBootstrap(newUser)).account.user.email).toBe(user.email);
});
