import { challengeRoutes } from '@rackmates/core/models/challenges';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { blockUser, deleteAccount } from '../../../../../test/support/accounts';
import {
  acceptChallenge,
  cancelChallenge,
  createChallenge,
  getChallenge,
  joinChallenge,
} from '../../../../../test/support/challenges';
import { joinCrew, leaveCrew, removeMember } from '../../../../../test/support/crews';
import { startTestServer } from '../../../../../test/support/testServer';
import { createScenario, END_TIME } from './scenario';

const server = await startTestServer();
afterAll(server.close);

test('a member who joins during a crew challenge takes part with their workouts of its dates', async () => {
  const { alex, jo, crew, logWorkout, listStandings } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id);
  const newMember = await server.createUser({ displayName: 'Maya' });
  server.clock.advanceTime(DAY_MS);
  for (const user of [newMember, jo]) await logWorkout(user);
  await joinCrew(newMember, crew);
  await leaveCrew(jo, crew.id);
  await joinCrew(jo, crew);
  expect(await listStandings(id)).toEqual(['Jo 1', 'Maya 1', 'Alex 0', 'Sam 0']);
});

test('a member who joins during a crew goal takes part only if they choose to', async () => {
  const { alex, crew, logWorkout, listStandings } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id, {
    type: 'crew_goal',
    target: 2,
    startDate: '2027-01-07',
  });
  await joinCrew(await server.createUser({ displayName: 'Early' }), crew);
  server.clock.advanceTime(DAY_MS);
  const newMember = await server.createUser({ displayName: 'Late' });
  await joinCrew(newMember, crew);
  await logWorkout(newMember);
  expect(await listStandings(id)).toEqual(['Alex 0', 'Early 0', 'Jo 0', 'Sam 0']);

  await Promise.all([joinChallenge(newMember, id), joinChallenge(newMember, id)]);
  expect(await listStandings(id)).toEqual(['Late 1', 'Alex 0', 'Early 0', 'Jo 0', 'Sam 0']);
});

test('nobody can join a 1v1 or a finished challenge', async () => {
  const { alex, jo, sam, crew } = await createScenario(server);
  const invitation = await createChallenge(alex, crew.id, { opponentId: jo.id });
  await expect(joinChallenge(sam, invitation.id)).rejects.toMatchObject({ code: 'forbidden' });

  const { id } = await createChallenge(alex, crew.id);
  server.clock.setTime(END_TIME);
  const newMember = await server.createUser();
  await joinCrew(newMember, crew);
  await expect(joinChallenge(newMember, id)).rejects.toMatchObject({ code: 'challenge_closed' });
});

test('the owner can cancel an upcoming crew challenge whose creator was removed or deleted', async () => {
  const { alex, jo, sam, crew } = await createScenario(server);
  const challenges = await Promise.all(
    [jo, sam].map((creator) => createChallenge(creator, crew.id, { startDate: '2027-04-01' })),
  );
  await removeMember(alex, crew.id, jo.id);
  await deleteAccount(sam);
  for (const { id } of challenges)
    expect((await cancelChallenge(alex, id)).closeReason).toBe('cancelled');
});

test('a crew_goal is reached when the only member below the target leaves', async () => {
  const { alex, jo, sam, crew, logWorkout, listStandings } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id, { type: 'crew_goal', target: 1 });
  await logWorkout(alex);
  await logWorkout(jo);
  await leaveCrew(sam, crew.id);
  expect(await listStandings(id)).toEqual(['Alex 1 winner', 'Jo 1 winner']);
});

test('removing the opponent of a pending 1v1 removes the invitation', async () => {
  const { alex, jo, crew } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id, { opponentId: jo.id });
  await removeMember(alex, crew.id, jo.id);
  expect((await jo.callRoute(challengeRoutes.listInvitations)).challenges).toEqual([]);
  expect((await getChallenge(alex, id)).status).toBe('declined');
  await expect(acceptChallenge(jo, id)).rejects.toMatchObject({ code: 'not_found' });
});

test('an active 1v1 whose creator deletes the account finishes with no winner and frees its slot', async () => {
  const { alex, jo, crew, logWorkout, listPosts, listStandings } = await createScenario(server);
  const { id } = await createChallenge(jo, crew.id, { opponentId: alex.id });
  await acceptChallenge(alex, id);
  await createChallenge(alex, crew.id);
  await createChallenge(alex, crew.id);
  await logWorkout(alex);

  await deleteAccount(jo);

  expect(await getChallenge(alex, id)).toMatchObject({ status: 'finished', creator: null });
  expect(await listStandings(id)).toEqual(['Alex 1', 'deleted 0']);
  expect(JSON.stringify(await listPosts())).not.toContain(jo.id);
  expect((await createChallenge(alex, crew.id)).status).toBe('active');
});

test('a winner who deletes the account between the end and the job keeps the win, without their id', async () => {
  const { alex, jo, crew, logWorkout, listPosts, listStandings } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id);
  await logWorkout(jo);
  await logWorkout(jo);
  server.clock.setTime(END_TIME);

  await deleteAccount(jo);
  await logWorkout(alex, { startedAt: END_TIME - DAY_MS });

  expect(await listStandings(id)).toEqual(['deleted 2 winner', 'Alex 1', 'Sam 0']);
  expect((await listPosts()).at(-1)).toMatchObject({ phase: 'result', winnerIds: [null] });
});

test('a block declines the pending invitation and stops new ones both ways', async () => {
  const { alex, jo, crew } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id, { opponentId: jo.id });
  await blockUser(jo, alex.id);
  expect((await getChallenge(alex, id)).status).toBe('declined');
  await expect(createChallenge(alex, crew.id, { opponentId: jo.id })).rejects.toMatchObject({
    code: 'user_blocked',
  });
  await expect(createChallenge(jo, crew.id, { opponentId: alex.id })).rejects.toMatchObject({
    code: 'user_blocked',
  });
});

test('closing a challenge does not recreate the post that its deleted creator sent', async () => {
  const { alex, jo, crew, listPosts } = await createScenario(server);
  await createChallenge(jo, crew.id, { opponentId: alex.id });
  const upcoming = await createChallenge(jo, crew.id, { startDate: '2027-01-07' });
  await deleteAccount(jo);
  await cancelChallenge(alex, upcoming.id);
  expect(await listPosts()).toEqual([]);
});
