import { MAX_SPLITS_PER_USER } from '@rackmates/core/models/limits';
import { trainingRoutes } from '@rackmates/core/models/training';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildSplit, buildSplitDay } from '../../../../../test/factories/training';
import { getBootstrap } from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveSplit } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

const getSnapshot = async (user: TestUser) => (await getBootstrap(user)).training.splits;
const deleteSplit = (user: TestUser, splitId: string) =>
  user.callRoute(trainingRoutes.deleteSplit, { params: { splitId } });

test('saveSplit keeps the newest version in any arrival order', async () => {
  const user = await server.createUser();
  const original = buildSplit();
  const renamed = { ...original, name: 'Upper lower', updatedAt: 2 };

  for (const split of [original, renamed, original, renamed]) await saveSplit(user, split);

  expect(await getSnapshot(user)).toEqual({ revision: 2, splits: [{ ...renamed, revision: 2 }] });
});

test('a deleted split stays deleted, also when the deletion arrives first', async () => {
  const user = await server.createUser();
  const [saved, unsaved] = [buildSplit(), buildSplit()];
  await saveSplit(user, saved);

  for (const split of [saved, unsaved]) {
    const tombstone = await deleteSplit(user, split.id);
    expect(await saveSplit(user, { ...split, updatedAt: 9 })).toEqual(tombstone);
    expect(await deleteSplit(user, split.id)).toEqual(tombstone);
  }
  expect(await getSnapshot(user)).toEqual({ revision: 3, splits: [] });
});

test('concurrent saves cannot exceed MAX_SPLITS_PER_USER, and a deletion frees a slot', async () => {
  const user = await server.createUser();
  const results = await Promise.allSettled(
    Array.from({ length: MAX_SPLITS_PER_USER + 1 }, () => saveSplit(user, buildSplit())),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'limit_exceeded', message: expect.stringContaining('50 splits') } },
  ]);

  await deleteSplit(user, (await getSnapshot(user)).splits[0]!.id);
  await saveSplit(user, buildSplit());
  expect((await getSnapshot(user)).splits).toHaveLength(MAX_SPLITS_PER_USER);
});

test.each([
  ['exercise_not_found', { days: [buildSplitDay('Push', ['no-such-lift'])] }],
  ['invalid_input', { days: Array(2).fill(buildSplitDay()) }],
  ['timestamp_in_future', { activatedAt: TEST_START_TIME + 2 * DAY_MS }],
])('saveSplit refuses with %s', async (code, overrides) => {
  const user = await server.createUser();
  await expect(saveSplit(user, buildSplit(overrides))).rejects.toMatchObject({ code });
});

test('another user can neither replace nor delete a split', async () => {
  const [owner, nonMember] = [await server.createUser(), await server.createUser()];
  const split = buildSplit();
  const saved = await saveSplit(owner, split);

  await expect(saveSplit(nonMember, { ...split, updatedAt: 9 })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(deleteSplit(nonMember, split.id)).rejects.toMatchObject({ code: 'not_found' });
  expect((await getSnapshot(owner)).splits).toEqual([saved]);
});
