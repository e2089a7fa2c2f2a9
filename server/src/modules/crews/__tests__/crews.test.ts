import { randomUUID } from 'node:crypto';
import { crewRoutes } from '@rackmates/core/models/crews';
import type { ApiError } from '@rackmates/core/models/errors';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createCrew,
  findCrew,
  joinCrew,
  leaveCrew,
  removeMember,
} from '../../../../../test/support/crews';
import { listMessages, sendMessage } from '../../../../../test/support/messages';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();
afterAll(server.close);

async function createCrewOfThree() {
  const owner = await server.createUser({ displayName: 'Alex' });
  const maya = await server.createUser({ displayName: 'Maya' });
  const sam = await server.createUser({ displayName: 'Sam' });
  return { owner, maya, sam, crew: await createCrew(owner, [maya, sam]) };
}

async function listErrorCodes(requests: Promise<unknown>[]): Promise<string[]> {
  return (await Promise.allSettled(requests)).flatMap((result) =>
    result.status === 'rejected' ? (result.reason as ApiError).code : [],
  );
}

describe('createCrew', () => {
  test('makes the creator the owner, and a retry returns the same crew', async () => {
    const owner = await server.createUser();
    const input = { params: { crewId: randomUUID() }, body: { name: ' Iron ', weeklyGoal: 4 } };
    const crew = await owner.callRoute(crewRoutes.createCrew, input);
    expect(crew).toMatchObject({ name: 'Iron', ownerId: owner.id, weeklyGoal: 4, streakWeeks: 0 });
    expect(crew.code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    expect(await owner.callRoute(crewRoutes.createCrew, input)).toEqual(crew);
    expect(await owner.callRoute(crewRoutes.listCrews)).toEqual([crew]);
  });

  test("refuses the id of another user's crew and the id of a direct thread", async () => {
    const { crew, maya, sam } = await createCrewOfThree();
    const nonMember = await server.createUser();
    const body = { name: 'Iron', weeklyGoal: 3 };
    const directThreadId = getDirectThreadId(maya.id, sam.id);
    expect(
      await listErrorCodes([
        nonMember.callRoute(crewRoutes.createCrew, { params: { crewId: crew.id }, body }),
        maya.callRoute(crewRoutes.createCrew, { params: { crewId: crew.id }, body }),
        nonMember.callRoute(crewRoutes.createCrew, { params: { crewId: directThreadId }, body }),
      ]),
    ).toEqual(['not_found', 'not_found', 'invalid_input']);
  });
});

describe('joinCrew', () => {
  test('ignores case, spaces and hyphens, and notifies the members', async () => {
    const [owner, maya] = await Promise.all([server.createUser(), server.createUser()]);
    const { code, id } = await createCrew(owner);
    const updates = await recordServerEvents(owner, 'crew:update');

    const typedCode = ` ${code.slice(0, 3)} - ${code.slice(3)}`.toLowerCase();
    const crew = await joinCrew(maya, { code: typedCode });

    expect(crew.members.map((member) => [member.id, member.role])).toEqual([
      [owner.id, 'owner'],
      [maya.id, 'member'],
    ]);
    expect(JSON.stringify(crew)).not.toContain(owner.email);
    await expect.poll(() => updates).toEqual([{ crewId: id }]);
    await expect(joinCrew(maya, crew)).rejects.toMatchObject({ code: 'already_member' });
  });

  test('admits exactly 30 members under concurrent joins', async () => {
    const owner = await server.createUser();
    const crew = await createCrew(owner);
    const users = await Promise.all(Array.from({ length: 33 }, () => server.createUser()));
    const errorCodes = await listErrorCodes(users.map((user) => joinCrew(user, crew)));
    expect(errorCodes).toEqual(Array(4).fill('crew_full'));
    expect((await findCrew(owner, crew.id))?.members).toHaveLength(30);
  });

  test('admits a user to exactly 5 crews under concurrent joins and creations', async () => {
    const user = await server.createUser();
    const crews = await Promise.all(
      Array.from({ length: 5 }, async () => createCrew(await server.createUser())),
    );
    const errorCodes = await listErrorCodes([
      ...crews.map((crew) => joinCrew(user, crew)),
      ...Array.from({ length: 3 }, () => createCrew(user)),
    ]);
    expect(errorCodes).toEqual(Array(3).fill('crew_limit_reached'));
    expect(await user.callRoute(crewRoutes.listCrews)).toHaveLength(5);
  });

  test('allows 10 wrong codes in 15 minutes, and does not count correct ones', async () => {
    const user = await server.createUser();
    const crew = await createCrew(await server.createUser(), [user]);
    await leaveCrew(user, crew.id);
    const attempts = Array.from({ length: 10 }, () => joinCrew(user, { code: '000000' }));
    expect(await listErrorCodes(attempts)).toEqual(Array(10).fill('crew_code_not_found'));
    await expect(joinCrew(user, crew)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('owner actions', () => {
  test('are forbidden to a member and hidden from a non-member', async () => {
    const { crew, maya, sam } = await createCrewOfThree();
    const params = { crewId: crew.id };
    const requests = [maya, await server.createUser()].flatMap((user) => [
      user.callRoute(crewRoutes.updateCrew, { params, body: { name: 'Mine' } }),
      user.callRoute(crewRoutes.regenerateCode, { params }),
      removeMember(user, crew.id, sam.id),
    ]);
    expect(await listErrorCodes(requests)).toEqual([
      ...Array(3).fill('forbidden'),
      ...Array(3).fill('not_found'),
    ]);
  });

  test('regenerateCode expires the previous code', async () => {
    const { crew, owner } = await createCrewOfThree();
    const user = await server.createUser();
    const { code } = await owner.callRoute(crewRoutes.regenerateCode, {
      params: { crewId: crew.id },
    });
    await expect(joinCrew(user, crew)).rejects.toMatchObject({ code: 'crew_code_not_found' });
    expect((await joinCrew(user, { code })).id).toBe(crew.id);
  });

  test('removeMember revokes access and expires the code', async () => {
    const { crew, owner, maya } = await createCrewOfThree();
    const { members } = await removeMember(owner, crew.id, maya.id);
    expect(members.map(({ displayName }) => displayName)).toEqual(['Alex', 'Sam']);
    expect(
      await listErrorCodes([
        joinCrew(maya, crew),
        listMessages(maya, crew.id),
        sendMessage(maya, crew.id, 'Hello?'),
        removeMember(owner, crew.id, maya.id),
        removeMember(owner, crew.id, owner.id),
      ]),
    ).toEqual(['crew_code_not_found', 'not_found', 'not_found', 'not_found', 'invalid_input']);
  });
});

describe('leaveCrew', () => {
  test('transfers ownership to the longest-standing member', async () => {
    const { crew, owner, maya, sam } = await createCrewOfThree();
    await leaveCrew(maya, crew.id);
    await joinCrew(maya, crew);
    await leaveCrew(owner, crew.id);
    expect((await findCrew(maya, crew.id))?.ownerId).toBe(sam.id);
    expect(await findCrew(owner, crew.id)).toBeUndefined();
  });

  test('deletes the crew and its messages when all members leave at once', async () => {
    const { crew, owner, maya, sam } = await createCrewOfThree();
    await sendMessage(owner, crew.id, 'Bye');
    await Promise.all([owner, maya, sam].map((user) => leaveCrew(user, crew.id)));
    const { rows } = await server.services.pool.query(
      'SELECT id FROM crews WHERE id = $1 UNION ALL SELECT id FROM messages WHERE thread_id = $1',
      [crew.id],
    );
    expect(rows).toEqual([]);
  });
});

test('a repeated create applies corrected input to the same crew', async () => {
  const owner = await server.createUser();
  const params = { crewId: randomUUID() };
  const putCrew = (name: string, weeklyGoal: number) =>
    owner.callRoute(crewRoutes.createCrew, { params, body: { name, weeklyGoal } });
  const { code } = await putCrew('Dawn Ptrol', 3);
  await putCrew('Dawn Patrol', 4);
  expect(await owner.callRoute(crewRoutes.listCrews)).toMatchObject([
    { code, name: 'Dawn Patrol', weeklyGoal: 4, pendingGoal: null },
  ]);

  await joinCrew(await server.createUser(), { code });
  expect(await putCrew('Dawn Patrol', 1)).toMatchObject({ weeklyGoal: 4, pendingGoal: 1 });
});
