import { accountRoutes } from '@rackmates/core/models/accounts';
import { profileRoutes } from '@rackmates/core/models/profiles';
import { weekRoutes } from '@rackmates/core/models/weeks';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { buildWorkout } from '../../../../../test/factories/workouts';
import {
  blockUser,
  deleteAccount,
  signUp,
  updateProfile,
} from '../../../../../test/support/accounts';
import { createCrew, findCrew, joinCrew, leaveCrew } from '../../../../../test/support/crews';
import { listTablesContaining } from '../../../../../test/support/databaseScan';
import { listMessages, sendMessage } from '../../../../../test/support/messages';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import { saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

async function createCrewMates() {
  const [user, mate] = await Promise.all([
    server.createUser(),
    server.createUser({ displayName: 'Maya' }),
  ]);
  return { user, mate, crewId: (await createCrew(user, [mate])).id };
}

describe('updateProfile', () => {
  test('changes only the given profile fields', async () => {
    const user = await server.createUser({ bodyweightKg: 80 });
    const changes = { unit: 'lb', restDefaultSec: 120, healthSync: true };
    expect(
      await updateProfile(user, { ...changes, email: 'other@rackmates.test', badgeTier: 9 }),
    ).toMatchObject({
      ...changes,
      email: user.email,
      badgeTier: 0,
      bodyweightKg: 80,
      revision: 2,
    });
    expect((await updateProfile(user, { bodyweightKg: null })).bodyweightKg).toBeNull();
  });

  test.each([
    [{ displayName: ' A ' }, 'body.displayName: must have 2 to 24 characters'],
    [{ bodyweightKg: 19.9 }, 'body.bodyweightKg: must be a number from 20 to 400, received 19.9'],
    [{ timeZone: 'Mars/Olympus' }, 'body.timeZone: must be an IANA time zone name'],
  ])('refuses %j', async (changes, expectedMessage) => {
    await expect(updateProfile(await server.createUser(), changes)).rejects.toThrow(
      expectedMessage,
    );
  });

  test('notifies crew-mates of a new displayName only', async () => {
    const { user, mate } = await createCrewMates();
    const events = await recordServerEvents(mate, 'user:update');
    await updateProfile(user, { bodyweightKg: 70 });
    await blockUser(user, mate.id);
    await updateProfile(user, { displayName: 'Alexandra' });
    await expect
      .poll(() => events)
      .toEqual([
        {
          id: user.id,
          displayName: 'Alexandra',
          equipped: user.equipped,
          badgeTier: 0,
          pictureId: null,
        },
      ]);
  });

  test('a bodyweight change recomputes tiers', async () => {
    const user = await server.createUser({ bodyweightKg: 100 });
    await saveWorkout(user, buildWorkout());
    const listRanks = async () =>
      (await user.callRoute(profileRoutes.getProfile, { params: { userId: user.id } })).ranks;
    expect(await listRanks()).toContainEqual({ lift: 'bench', e1rmKg: 76, tier: 2 });
    await updateProfile(user, { bodyweightKg: 60 });
    expect(await listRanks()).toContainEqual({ lift: 'bench', e1rmKg: 76, tier: 4 });
  });

  test("a time zone change moves the close of the crew's week", async () => {
    const { user, mate, crewId } = await createCrewMates();
    await updateProfile(user, { timeZone: 'America/Los_Angeles' });
    const { closesAt } = await mate.callRoute(weekRoutes.getWeekStatus, { params: { crewId } });
    expect(closesAt).toBe(Date.parse('2027-01-11T08:00:00Z'));
  });
});

describe('blocks', () => {
  test('stop direct messages both ways until they are removed', async () => {
    const { user, mate } = await createCrewMates();
    const threadId = getDirectThreadId(user.id, mate.id);
    await blockUser(user, mate.id);
    expect((await blockUser(user, mate.id)).blockedUsers).toMatchObject([{ displayName: 'Maya' }]);
    await mate.callRoute(accountRoutes.unblockUser, { params: { userId: user.id } });
    for (const sender of [user, mate]) {
      await expect(sendMessage(sender, threadId, 'Hi')).rejects.toMatchObject({
        code: 'user_blocked',
      });
    }
    await user.callRoute(accountRoutes.unblockUser, { params: { userId: mate.id } });
    expect((await sendMessage(mate, threadId, 'Hi')).body).toBe('Hi');
  });

  test('apply to a former member whose messages remain', async () => {
    const { user, mate, crewId } = await createCrewMates();
    await sendMessage(mate, crewId, 'Goodbye');
    await leaveCrew(mate, crewId);
    expect((await blockUser(user, mate.id)).blockedUsers).toMatchObject([{ id: mate.id }]);
  });

  test('a user cannot block their own account', async () => {
    const { user } = await createCrewMates();
    await expect(blockUser(user, user.id)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('setSuspended', () => {
  test('replaces the invite codes, so that a new account cannot rejoin with one', async () => {
    const { user, mate, crewId } = await createCrewMates();
    const { code } = await findCrew(mate, crewId);
    await server.services.accounts.setSuspended({ id: mate.id }, true);
    await server.services.accounts.deleteAccount(mate.id);
    await expect(joinCrew(await signUp(server, mate.email), { code })).rejects.toMatchObject({
      code: 'crew_code_not_found',
    });
    expect((await findCrew(user, crewId)).members).toMatchObject([{ id: user.id, role: 'owner' }]);
  });

  test('transfers ownership, and a suspended member does not inherit it', async () => {
    const { user, mate, crewId } = await createCrewMates();
    const newestMember = await server.createUser();
    await joinCrew(newestMember, await findCrew(user, crewId));
    await server.services.accounts.setSuspended({ id: user.id }, true);
    expect((await findCrew(mate, crewId)).ownerId).toBe(mate.id);
    await leaveCrew(mate, crewId);
    expect((await findCrew(newestMember, crewId)).members).toMatchObject([
      { id: user.id, role: 'member' },
      { id: newestMember.id, role: 'owner' },
    ]);
  });
});

describe('deleteAccount', () => {
  test('needs the confirmation', async () => {
    const { callRoute } = await server.createUser();
    const query = { confirmation: 'delete' };
    await expect(callRoute(accountRoutes.deleteAccount, { query })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('closes the sockets, transfers ownership and leaves empty posts', async () => {
    const { user, mate, crewId } = await createCrewMates();
    await sendMessage(user, crewId, 'Save me a rack');
    await deleteAccount(user);
    await expect.poll(user.socketClient.isConnected).toBe(false);
    await expect(user.callRoute(accountRoutes.getAccount)).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
    expect(await findCrew(mate, crewId)).toMatchObject({
      ownerId: mate.id,
      members: [{ id: mate.id }],
    });
    expect(await listMessages(mate, crewId)).toMatchObject([
      { senderId: null, body: null, status: 'anonymized' },
    ]);
  });

  test("empties the user's first message in a crew when it arrives during the deletion", async () => {
    const { user, mate, crewId } = await createCrewMates();
    const { crews } = server.services;
    const { leaveAllCrews } = crews;
    vi.spyOn(crews, 'leaveAllCrews').mockImplementationOnce(async (...input) => {
      await sendMessage(user, crewId, 'From my other phone');
      await leaveAllCrews(...input);
    });
    await deleteAccount(user);
    expect(await listMessages(mate, crewId)).toMatchObject([{ body: null, status: 'anonymized' }]);
  });

  test('concurrent writes and deletions give no server error and leave no row', async () => {
    for (let roundIndex = 0; roundIndex < 8; roundIndex += 1) {
      const { user, mate, crewId } = await createCrewMates();
      const actions = [
        () => deleteAccount(user),
        () => saveWorkout(user, buildWorkout()),
        () => saveWorkout(user, buildWorkout({ status: 'active' })),
        () => saveWorkout(mate, buildWorkout()),
        () => createCrew(user),
        () => blockUser(mate, user.id),
        () => updateProfile(user, { bodyweightKg: 70 }),
        () => deleteAccount(mate),
      ];
      const rotatedActions = [...actions.slice(roundIndex), ...actions.slice(0, roundIndex)];
      const results = await Promise.allSettled(rotatedActions.map((runAction) => runAction()));
      expect(results.filter(({ reason }) => reason && !(reason.status < 500))).toEqual([]);
      expect(await listTablesContaining(server.services.pool, [user.id, mate.id, crewId])).toEqual(
        [],
      );
    }
  });
});
