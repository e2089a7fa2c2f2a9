import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { cardRoutes } from '@rackmates/core/models/cards';
import { cheerRoutes } from '@rackmates/core/models/cheers';
import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import { rackRoutes } from '@rackmates/core/models/racks';
import { trainingRoutes } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { applyChanges } from '@rackmates/core/rules/editing/entries';
import { completeSet, finishWorkout } from '@rackmates/core/rules/editing/workouts';
import { getOccurrenceGroupId } from '@rackmates/core/rules/liveWorkouts';
import { extractWorkoutDelta } from '@rackmates/core/rules/workoutMerge';
import { afterAll, describe, expect, test } from 'vitest';
import { buildRackSharing } from '../../../../../test/factories/racks';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { blockUser, deleteAccount } from '../../../../../test/support/accounts';
import { postCard } from '../../../../../test/support/cards';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import { listCrewPosts } from '../../../../../test/support/messages';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { deleteWorkout, saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

async function createCrewMates() {
  const [alex, maya, jo, ben] = await Promise.all([1, 2, 3, 4].map(() => server.createUser()));
  return { alex, maya, jo, ben, crew: await createCrew(ben, [alex, maya, jo]) };
}

function startWorkout(user: TestUser, overrides: Partial<Workout> = {}): Promise<Workout> {
  const sets = [[100, 5], { done: false, weightKg: 110 }, { done: false, weightKg: 90 }] as const;
  const blocks = [buildBlock('squat', sets, { note: 'private' })];
  const startedAt = server.clock.now();
  return saveWorkout(user, buildWorkout({ status: 'active', startedAt, blocks, ...overrides }));
}

const saveFinish = (user: TestUser, workout: Workout) =>
  saveWorkout(user, finishWorkout(workout, server.clock.now(), server.clock.now()));

/** Sends the tick of the second set as a delta, as the app does. */
async function saveRackTick(user: TestUser, workout: Workout): Promise<Workout> {
  const [setId, now] = [workout.blocks[0].sets[1].id, server.clock.now()];
  const rack = { ...workout.rack, turns: [{ setId, takenAt: now, platesPerSide: [25, 15, 5] }] };
  const ticked = applyChanges(completeSet(workout, setId, now, now), { rack }, now);
  const { revision } = await user.callRoute(trainingRoutes.saveWorkoutDelta, {
    params: { workoutId: workout.id },
    body: extractWorkoutDelta(workout, ticked),
  });
  return { ...ticked, revision };
}

const getLiveStatus = (user: TestUser) => user.callRoute(liveWorkoutRoutes.listLiveWorkouts);
const listLifters = async (user: TestUser, groupId: string) =>
  (await user.callRoute(rackRoutes.listRackLifters, { params: { groupId } })).lifters;
const cheerWorkout = (user: TestUser, workoutId: string) =>
  user.callRoute(cheerRoutes.cheerWorkout, { params: { workoutId } });
const listPartnerIds = async (user: TestUser, cardId: string) =>
  (await user.callRoute(cardRoutes.listCardPartners, { params: { cardId } })).userIds.sort();
const listSortedIds = (...users: TestUser[]) => users.map(({ id }) => id).sort();

describe('rack', () => {
  test('a tick sends the loading and the next set, and a reconnecting partner reads the same', async () => {
    const { alex, maya } = await createCrewMates();
    const workout = await startWorkout(alex, { rack: buildRackSharing() });
    const events = await recordServerEvents(maya, 'rack:update');
    await saveRackTick(alex, workout);
    await expect
      .poll(() => events)
      .toMatchObject([
        {
          userId: alex.id,
          latestLoading: { weightKg: 110, platesPerSide: [25, 15, 5] },
          nextSet: { exerciseName: 'Squat', weightKg: 90, setNumber: 3, usesBar: true },
        },
      ]);
    expect(await listLifters(maya, workout.id)).toEqual(events);
    expect(JSON.stringify(events)).not.toContain('private');
  });

  test('a finished workout leaves its plates on the bar, and a deleted one does not', async () => {
    const { alex, maya } = await createCrewMates();
    const workout = await startWorkout(alex, { rack: buildRackSharing() });
    await saveFinish(alex, await saveRackTick(alex, workout));
    expect(await listLifters(maya, workout.id)).toMatchObject([
      { isSharing: false, nextSet: null, latestLoading: { platesPerSide: [25, 15, 5] } },
    ]);
    await deleteWorkout(alex, workout.id);
    expect(await listLifters(maya, workout.id)).toEqual([]);
  });

  test('a write without the rack field leaves it unchanged', async () => {
    const alex = await server.createUser();
    const { rack, ...copy } = await startWorkout(alex, { rack: buildRackSharing() });
    const renamed = { ...copy, name: 'Legs', updatedAt: copy.updatedAt + 1 };
    expect(await saveWorkout(alex, renamed)).toMatchObject({ name: 'Legs', rack });
  });

  test('a former member and a non-member read no lifter, even from inside the group', async () => {
    const { alex, maya, crew } = await createCrewMates();
    const { id } = await startWorkout(alex, { rack: buildRackSharing() });
    await leaveCrew(maya, crew.id);
    for (const user of [maya, await server.createUser()]) {
      await startWorkout(user, { joinedWorkoutId: id, rack: buildRackSharing() });
      expect(await listLifters(user, id)).toEqual([]);
    }
    expect(await listLifters(alex, id)).toEqual([]);
  });
});

test.each(['lifter', 'viewer'])(
  'a block by the %s ends all live contact, as a Finish does',
  async (role) => {
    const { alex: lifter, maya: viewer } = await createCrewMates();
    const [blocker, blocked] = role === 'lifter' ? [lifter, viewer] : [viewer, lifter];
    const workout = await startWorkout(lifter, { rack: buildRackSharing() });
    await cheerWorkout(viewer, workout.id);
    const events = await recordServerEvents(viewer, 'live:end', 'live:update', 'rack:update');
    await blockUser(blocker, blocked.id);
    await saveRackTick(lifter, workout);

    expect((await getLiveStatus(viewer)).liveWorkouts).toEqual([]);
    expect((await getLiveStatus(lifter)).cheers).toEqual([]);
    expect(await listLifters(viewer, workout.id)).toEqual([]);
    for (const route of [cheerRoutes.cheerWorkout, liveWorkoutRoutes.getLiveWorkoutTemplate]) {
      const request = viewer.callRoute(route, { params: { workoutId: workout.id } });
      await expect(request).rejects.toMatchObject({ code: 'not_found' });
    }

    await blocker.callRoute(accountRoutes.unblockUser, { params: { userId: blocked.id } });
    await expect.poll(() => events).toEqual([{ workoutId: workout.id, userId: lifter.id }]);
    expect(await listLifters(viewer, workout.id)).toHaveLength(1);
  },
);

test('a cheer arrives once in 5 minutes, also after a reconnect, and only for a live workout', async () => {
  const { alex, maya, jo } = await createCrewMates();
  const workout = await startWorkout(alex);
  const events = await recordServerEvents(alex, 'live:cheer');
  const [first, duplicate] = await Promise.all([1, 2].map(() => cheerWorkout(maya, workout.id)));
  expect(first).toMatchObject({ workoutId: workout.id, senderId: maya.id });
  server.clock.advanceTime(4 * MINUTE_MS);
  expect([duplicate, await cheerWorkout(maya, workout.id)]).toEqual([first, first]);
  const statuses = await Promise.all([alex, maya, jo].map(getLiveStatus));
  expect(statuses.map(({ cheers }) => cheers)).toEqual([[first], [first], []]);

  server.clock.advanceTime(MINUTE_MS);
  expect((await getLiveStatus(alex)).cheers).toEqual([]);
  const second = await cheerWorkout(maya, workout.id);
  await expect.poll(() => events).toEqual([first, second]);
  await saveFinish(alex, workout);
  await expect(cheerWorkout(jo, workout.id)).rejects.toMatchObject({ code: 'not_found' });
});

describe('card partners', () => {
  async function postGroupCards(users: TestUser[], joinedWorkoutId: string | null = null) {
    const workouts: Workout[] = [];
    for (const user of users) {
      workouts.push(await startWorkout(user, { joinedWorkoutId }));
      joinedWorkoutId ??= workouts[0].id;
    }
    for (const [index, user] of users.entries()) {
      await postCard(user, (await saveFinish(user, workouts[index])).id);
    }
    return workouts.map(({ id }) => id);
  }

  test.each([
    ['a joined', null],
    ['a planned', getOccurrenceGroupId(randomUUID(), '2027-01-06')],
  ])('each card of %s workout names the other lifters', async (_, groupId) => {
    const { alex, maya, jo, ben, crew } = await createCrewMates();
    const cardIds = await postGroupCards([alex, maya, jo], groupId);
    expect(await Promise.all(cardIds.map((id) => listPartnerIds(ben, id)))).toEqual([
      listSortedIds(maya, jo),
      listSortedIds(alex, jo),
      listSortedIds(alex, maya),
    ]);
    expect(await listPartnerIds(maya, cardIds[0])).toEqual(listSortedIds(maya, jo));
    await postGroupCards([ben]);
    const posts = await listCrewPosts(ben, crew.id, 'card');
    const joinedPosts = posts.filter(({ post }) => post.stats.isJoined);
    expect(joinedPosts.map(({ refId }) => refId).sort()).toEqual(cardIds.sort());
  });

  test('a post gains its partner when the joiner syncs after it, and none from a discarded join', async () => {
    const { alex, maya, jo, ben, crew } = await createCrewMates();
    const workout = await startWorkout(alex);
    const joinedWorkoutId = workout.id;
    await deleteWorkout(jo, (await startWorkout(jo, { joinedWorkoutId })).id);
    await startWorkout(ben, { joinedWorkoutId, blocks: [] });
    await postCard(alex, (await saveFinish(alex, workout)).id);
    const isPostJoined = async () =>
      (await listCrewPosts(ben, crew.id, 'card'))[0].post.stats.isJoined;
    expect(await isPostJoined()).toBeUndefined();
    await saveWorkout(maya, buildWorkout({ joinedWorkoutId, startedAt: workout.startedAt }));
    expect(await isPostJoined()).toBe(true);
    expect(await listPartnerIds(ben, workout.id)).toEqual([maya.id]);
  });

  test('omits a joiner without a done set, a workout of another day and a non-member', async () => {
    const { alex, maya, jo } = await createCrewMates();
    const { id: joinedWorkoutId } = await startWorkout(alex);
    await startWorkout(maya, { joinedWorkoutId, blocks: [] });
    await saveWorkout(
      jo,
      buildWorkout({ joinedWorkoutId, startedAt: server.clock.now() - DAY_MS }),
    );
    await startWorkout(await server.createUser(), { joinedWorkoutId });
    expect(await listPartnerIds(alex, joinedWorkoutId)).toEqual([]);
  });

  test('omits a partner who is blocked, deleted or unknown to the viewer', async () => {
    const { alex, maya, jo, ben } = await createCrewMates();
    const otherCrewMate = await server.createUser();
    await createCrew(alex, [otherCrewMate]);
    const [cardId] = await postGroupCards([alex, maya, jo]);
    expect(await listPartnerIds(otherCrewMate, cardId)).toEqual([]);
    await blockUser(maya, ben.id);
    expect(await listPartnerIds(ben, cardId)).toEqual([jo.id]);
    await blockUser(maya, alex.id);
    expect(await listPartnerIds(jo, cardId)).toEqual([jo.id]);
    await deleteAccount(jo);
    expect(await listPartnerIds(alex, cardId)).toEqual([]);
  });

  test('the joiners still name each other after the starter deletes the account', async () => {
    const { alex, maya, jo, ben } = await createCrewMates();
    const [, cardId] = await postGroupCards([alex, maya, jo]);
    await deleteAccount(alex);
    expect(await listPartnerIds(ben, cardId)).toEqual([jo.id]);
  });
});
