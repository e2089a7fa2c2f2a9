import { DEFAULT_EQUIPPED, STARTER_ITEM_IDS } from '@rackmates/core/catalog/cosmetics';
import type { Crew } from '@rackmates/core/models/crews';
import { dropRoutes, type EquippedChanges } from '@rackmates/core/models/drops';
import { afterAll, expect, test } from 'vitest';
import { createSeededRandom } from '../../../../../dev/seed/seededRandom';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { createCrew, joinCrew, leaveCrew } from '../../../../../test/support/crews';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import {
  grantAllItemsExcept,
  grantItems,
  listDrops,
  openDrop,
  saveCountedWorkout,
} from '../../../../../test/support/weeks';
import { saveWorkout } from '../../../../../test/support/workouts';
import { createDropsService } from '../service';

const WEEK_START = '2027-01-04';

const server = await startTestServer({ standIns: { random: createSeededRandom(5) } });
afterAll(server.close);

async function joinNewCrew(user: TestUser): Promise<Crew> {
  return createCrew(await server.createUser(), [user], { weeklyGoal: 1 });
}

/** Returns a user with one ready drop from each of `crewCount` crews. */
async function createUserWithDrops(
  crewCount: number,
): Promise<{ user: TestUser; dropIds: string[] }> {
  const user = await server.createUser();
  for (let index = 0; index < crewCount; index += 1) await joinNewCrew(user);
  await saveCountedWorkout(user, WEEK_START);
  return { user, dropIds: (await listDrops(user)).map(({ id }) => id) };
}

function equipItems(user: TestUser, body: EquippedChanges) {
  return user.callRoute(dropRoutes.equipItems, { body });
}

test("one drop becomes ready when the user's own count reaches weeklyGoal", async () => {
  const [owner, member] = [await server.createUser(), await server.createUser()];
  const crew = await createCrew(owner, [member], { weeklyGoal: 2 });
  const inventories = await recordServerEvents(owner, 'drop:update');
  await saveCountedWorkout(owner, WEEK_START);
  expect(await listDrops(owner)).toEqual([]);

  await Promise.all([1, 2, 3].map(() => saveCountedWorkout(owner, WEEK_START)));
  const drops = await listDrops(owner);
  expect(drops).toMatchObject([
    { crewId: crew.id, weekStart: WEEK_START, status: 'ready', itemId: null },
  ]);
  expect(await listDrops(member)).toEqual([]);
  await expect.poll(() => inventories).toMatchObject([{ drops, revision: 1 }]);
});

test('joining grants the drop, and leaving and rejoining grants no second one', async () => {
  const crew = await createCrew(await server.createUser(), [], { weeklyGoal: 1 });
  const { user } = await createUserWithDrops(0);
  await joinCrew(user, crew);
  const [drop] = await listDrops(user);
  await openDrop(user, drop!.id);
  await leaveCrew(user, crew.id);
  await joinCrew(user, crew);
  expect(await listDrops(user)).toMatchObject([{ id: drop!.id, status: 'opened' }]);
});

test('a user earns at most 5 drops a week, also from crews that they left', async () => {
  const { user } = await createUserWithDrops(0);
  for (let index = 0; index < 7; index += 1) await leaveCrew(user, (await joinNewCrew(user)).id);
  expect(await listDrops(user)).toHaveLength(5);
});

test('one-member crews, kept or deleted, give one drop together, and a real crew still gives its own', async () => {
  const { user } = await createUserWithDrops(0);
  for (let index = 0; index < 5; index += 1) {
    const soloCrew = await createCrew(user, [], { weeklyGoal: 1 });
    if (index < 3) await leaveCrew(user, soloCrew.id);
  }
  expect(await listDrops(user)).toMatchObject([{ crewId: null }]);
  const crew = await joinNewCrew(user);
  expect(new Set((await listDrops(user)).map(({ crewId }) => crewId))).toEqual(
    new Set([null, crew.id]),
  );
});

test.each([0, 1])(
  'a friend who joins one-member crew %d of two gives its founder a second drop',
  async (crewIndex) => {
    const { user } = await createUserWithDrops(0);
    const createSoloCrew = (): Promise<Crew> => createCrew(user, [], { weeklyGoal: 1 });
    const crews = [await createSoloCrew(), await createSoloCrew()];
    expect(await listDrops(user)).toHaveLength(1);
    await joinCrew(await server.createUser(), crews[crewIndex]!);
    expect(await listDrops(user)).toHaveLength(2);
  },
);

test("a second member's join and the founder's concurrent workouts all succeed, with one more drop", async () => {
  const { user } = await createUserWithDrops(0);
  await createCrew(user, [], { weeklyGoal: 1 });
  const crew = await createCrew(user, [], { weeklyGoal: 1 });
  const friend = await server.createUser();
  await Promise.all([
    joinCrew(friend, crew),
    ...[1, 2, 3].map(() => saveWorkout(user, buildWorkout())),
  ]);
  expect(await listDrops(user)).toHaveLength(2);
});

test('concurrent opens of one drop return the same item and grant it once', async () => {
  const { user, dropIds } = await createUserWithDrops(1);
  const results = await Promise.all(Array.from({ length: 8 }, () => openDrop(user, dropIds[0]!)));
  const itemId = results[0]?.drop.itemId;
  expect(results.map(({ drop }) => drop.itemId)).toEqual(Array(8).fill(itemId));
  expect((await user.callRoute(dropRoutes.getInventory)).ownedItemIds).toEqual([
    ...STARTER_ITEM_IDS,
    itemId,
  ]);
});

test('openDrop draws from the injected random source', async () => {
  const { user, dropIds } = await createUserWithDrops(1);
  const drops = createDropsService({
    ...server.services,
    random: { nextInt: (upperBound) => upperBound - 1 },
  });
  expect((await drops.openDrop(user.id, dropIds[0]!)).drop.itemId).toBe('reaction-dragon');
});

test('concurrent opens grant the last item once, then one badge tier each', async () => {
  const { user, dropIds } = await createUserWithDrops(3);
  await grantAllItemsExcept(server, user.id, ['badge-gem']);

  const results = await Promise.all(dropIds.map((dropId) => openDrop(user, dropId)));
  expect(results.map(({ drop }) => drop.itemId ?? drop.badgeTier).sort()).toEqual([
    1,
    2,
    'badge-gem',
  ]);
  for (const dropId of dropIds) expect((await openDrop(user, dropId)).user.badgeTier).toBe(2);
});

test("openDrop answers not_found for another user's drop", async () => {
  const { user, dropIds } = await createUserWithDrops(1);
  await expect(openDrop(await server.createUser(), dropIds[0]!)).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await listDrops(user)).toMatchObject([{ status: 'ready' }]);
});

test('equipItems changes only the given kinds and sends the public user to crew-mates', async () => {
  const [user, crewMate] = [await server.createUser(), await server.createUser()];
  await createCrew(user, [crewMate]);
  await grantItems(server, user.id, ['color-lagoon', 'badge-bolt']);
  const updates = await recordServerEvents(crewMate, 'user:update');

  await equipItems(user, { color: 'color-lagoon', badge: 'badge-bolt' });
  const equipped = { ...DEFAULT_EQUIPPED, color: 'color-lagoon', badge: 'badge-bolt' };
  await expect
    .poll(() => updates)
    .toEqual([{ id: user.id, displayName: 'Alex', equipped, badgeTier: 0, pictureId: null }]);
  expect((await equipItems(user, { badge: null })).equipped).toEqual({ ...equipped, badge: null });
});

test.each<EquippedChanges>([
  { color: 'color-aurora' },
  { border: 'border-prism' },
  { badge: 'badge-crown' },
  { color: 'border-plain' },
  { color: 'color-unknown' },
])('equipItems refuses %j', async (changes) => {
  await expect(equipItems(await server.createUser(), changes)).rejects.toMatchObject({
    code: 'item_not_owned',
  });
});
