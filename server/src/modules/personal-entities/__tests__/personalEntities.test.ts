import { exportRoutes } from '@rackmates/core/models/exports';
import type { Gym } from '@rackmates/core/models/gyms';
import { MAX_GYMS_PER_USER } from '@rackmates/core/models/limits';
import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import type { Edited } from '@rackmates/core/models/primitives';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { recordEdits } from '@rackmates/core/rules/fieldMerge';
import { addPlatePairs } from '@rackmates/core/rules/gyms';
import { afterAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildGym } from '../../../../../test/factories/training';
import { getBootstrap } from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';

const server = await startTestServer();
afterAll(server.close);

const { saveRoute, deleteRoute } = PERSONAL_ENTITIES.gym;
const listGyms = async (user: TestUser) => (await getBootstrap(user)).personalEntities.gym.entities;
const saveGym = (user: TestUser, { id, ...body }: Edited<Gym>) =>
  user.callRoute(saveRoute, { params: { id }, body });
const deleteGym = (user: TestUser, id: string) => user.callRoute(deleteRoute, { params: { id } });

test.each([
  ['earlier', [0, 1, 0]],
  ['later', [1, 0, 1]],
])('a gym keeps the edits of two devices when the %s one arrives first', async (_, order) => {
  const user = await server.createUser();
  const gym = (await saveGym(user, buildGym({ dumbbellWeights: [10, 20] }))) as Gym;
  const copies = [
    { name: 'Garage', dumbbellWeights: [10, 12.5, 20], plates: addPlatePairs(gym.plates, 25, -5) },
    { dumbbellWeights: [10], plates: addPlatePairs(gym.plates, 0.5, 1) },
  ].map((changes, index): Edited<Gym> => {
    const copy = { ...gym, ...changes, updatedAt: 10 + index };
    return { ...copy, editTimes: recordEdits(gym, copy, copy.updatedAt) };
  });

  for (const index of order) await saveGym(user, copies[index]!);

  const expectedPlates = [
    { weight: 25, pairCount: 1 },
    ...gym.plates.slice(1),
    { weight: 0.5, pairCount: 1 },
  ];
  expect(await listGyms(user)).toMatchObject([
    { name: 'Garage', dumbbellWeights: [10, 12.5], plates: expectedPlates },
  ]);
});

test('bars that two devices add are refused once they exceed the limit together', async () => {
  const user = await server.createUser();
  const gym = (await saveGym(user, buildGym({ barWeights: [] }))) as Gym;
  await saveGym(user, { ...gym, barWeights: [5, 10, 15, 20], updatedAt: 10 });

  await expect(
    saveGym(user, { ...gym, barWeights: [6, 11, 16, 21], updatedAt: 20 }),
  ).rejects.toMatchObject({ code: 'limit_exceeded' });
  expect(await listGyms(user)).toMatchObject([{ barWeights: [5, 10, 15, 20] }]);
});

test('a deleted gym stays deleted, also when the deletion arrives first', async () => {
  const user = await server.createUser();
  const [saved, unsaved] = [buildGym(), buildGym()];
  await saveGym(user, saved);

  for (const gym of [saved, unsaved]) {
    const tombstone = await deleteGym(user, gym.id);
    expect(await saveGym(user, { ...gym, updatedAt: 9 })).toEqual(tombstone);
    expect(await deleteGym(user, gym.id)).toEqual(tombstone);
  }
  expect(await listGyms(user)).toEqual([]);
});

test("requests with the id of another user's gym neither read nor change it", async () => {
  const [owner, otherUser] = [await server.createUser(), await server.createUser()];
  const gym = await saveGym(owner, buildGym({ name: 'Garage', updatedAt: 5 }));

  expect(await saveGym(otherUser, buildGym({ id: gym.id }))).toMatchObject({ name: 'My gym' });
  await deleteGym(otherUser, gym.id);

  expect(await listGyms(owner)).toEqual([gym]);
});

test('concurrent saves cannot exceed maxCount, and a deletion frees a slot', async () => {
  const user = await server.createUser();
  const results = await Promise.allSettled(
    Array.from({ length: MAX_GYMS_PER_USER + 1 }, () => saveGym(user, buildGym())),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'limit_exceeded' } },
  ]);

  await deleteGym(user, (await listGyms(user))[0]!.id);
  await saveGym(user, buildGym());
  expect(await listGyms(user)).toHaveLength(MAX_GYMS_PER_USER);
});

test('the account export holds each gym that is not deleted', async () => {
  const user = await server.createUser();
  const gym = buildGym({ name: 'Garage' });
  await saveGym(user, gym);
  await deleteGym(user, (await saveGym(user, buildGym())).id);

  expect((await user.callRoute(exportRoutes.exportAccount)).sections.gyms).toMatchObject([
    { id: gym.id, content: { name: 'Garage', unit: 'kg', plates: gym.plates } },
  ]);
});

test.each([
  ['invalid_input', { plates: [{ weight: 0, pairCount: 1 }] }],
  ['invalid_input', { plates: [{ weight: 20, pairCount: 1.5 }] }],
  ['timestamp_in_future', { activatedAt: TEST_START_TIME + 2 * DAY_MS }],
])('saveEntity refuses with %s: %j', async (code, overrides) => {
  const user = await server.createUser();
  await expect(saveGym(user, buildGym(overrides))).rejects.toMatchObject({ code });
});
