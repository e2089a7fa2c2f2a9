import { challengeRoutes, type ChallengeInput } from '@rackmates/core/models/challenges';
import { addDays, DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { updateProfile } from '../../../../../test/support/accounts';
import {
  acceptChallenge,
  cancelChallenge,
  createChallenge,
  declineChallenge,
  getChallenge,
} from '../../../../../test/support/challenges';
import { createCrew, joinCrew, leaveCrew } from '../../../../../test/support/crews';
import { startTestServer } from '../../../../../test/support/testServer';
import { createScenario, END_TIME } from './scenario';

const server = await startTestServer();
afterAll(server.close);
const { advanceDueChallenges } = server.services.challenges;

test('a challenge runs from the first midnight of any participant to the last, and follows their zones', async () => {
  const { alex, crew } = await createScenario(server);
  const creator = await server.createUser({ timeZone: 'Europe/Berlin' });
  await joinCrew(creator, crew);
  const challenge = await createChallenge(creator, crew.id, {
    startDate: '2027-03-28',
    endDate: '2027-03-28',
  });
  expect(challenge).toMatchObject({
    hasStarted: false,
    startsAt: Date.parse('2027-03-28T00:00+01:00'),
    endsAt: Date.parse('2027-03-29T00:00Z'),
  });

  await updateProfile(creator, { timeZone: 'America/Los_Angeles' });
  expect(await getChallenge(alex, challenge.id)).toMatchObject({
    startsAt: Date.parse('2027-03-28T00:00Z'),
    endsAt: Date.parse('2027-03-29T00:00-07:00'),
  });
  await leaveCrew(creator, crew.id);
  expect((await getChallenge(alex, challenge.id)).endsAt).toBe(challenge.endsAt);
});

test('createChallenge names the field of each invalid input', async () => {
  const { alex, jo, crew } = await createScenario(server);
  const cases: [string, Partial<ChallengeInput>][] = [
    ['startDate', { startDate: '2027-01-05' }],
    ['startDate', { startDate: '2028-01-06' }],
    ['endDate', { endDate: '2027-01-05' }],
    ['endDate', { endDate: '2027-02-03' }],
    ['scope', { type: 'crew_goal', target: 3, opponentId: jo.id }],
    ['target', { type: 'crew_goal' }],
    ['exerciseId', { type: 'lift_gain' }],
    ['scoring', { scoring: 'percent' }],
    ['opponentId', { scope: '1v1' }],
    ['opponentId', { opponentId: alex.id }],
  ];
  for (const [fieldName, overrides] of cases) {
    await expect(createChallenge(alex, crew.id, overrides)).rejects.toThrow(fieldName);
  }
});

test('a repeated create posts once, and another user cannot reuse the id', async () => {
  const { alex, jo, crew, listPosts } = await createScenario(server);
  const challenge = await createChallenge(alex, crew.id);
  expect(await createChallenge(alex, crew.id, {}, challenge.id)).toEqual(challenge);
  await expect(createChallenge(jo, crew.id, {}, challenge.id)).rejects.toMatchObject({
    code: 'not_found',
  });
  expect((await listPosts()).map(({ phase }) => phase)).toEqual(['created', 'started']);
});

test('a repeated create with corrected input replaces the challenge and its posts', async () => {
  const { alex, jo, crew, listPosts } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id);
  await createChallenge(alex, crew.id, { opponentId: jo.id, endDate: '2027-01-08' }, id);
  expect((await alex.callRoute(challengeRoutes.listOpenChallenges)).challenges).toMatchObject([
    { id, status: 'pending', endDate: '2027-01-08', entries: { length: 2 } },
  ]);
  expect(await listPosts()).toMatchObject([{ phase: 'created', terms: { scope: '1v1' } }]);

  const otherCrew = await createCrew(alex, [jo]);
  await createChallenge(alex, otherCrew.id, { opponentId: jo.id }, id);
  expect(await listPosts()).toEqual([]);
  expect((await acceptChallenge(jo, id)).crewId).toBe(otherCrew.id);
});

test('a correction is refused, and changes nothing, when it is invalid or the 1v1 has started', async () => {
  const { alex, jo, crew } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id, { opponentId: jo.id });
  await expect(createChallenge(alex, crew.id, { startDate: '2027-01-01' }, id)).rejects.toThrow(
    'startDate',
  );
  const accepted = await acceptChallenge(jo, id);
  await expect(createChallenge(alex, crew.id, {}, id)).rejects.toMatchObject({
    code: 'challenge_closed',
  });
  expect(await getChallenge(alex, id)).toEqual(accepted);
});

test('a second identical pending 1v1 is refused from either of the two', async () => {
  const { alex, jo, crew } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id, { opponentId: jo.id });
  const conflict = { code: 'conflict' };
  await expect(createChallenge(alex, crew.id, { opponentId: jo.id })).rejects.toMatchObject(
    conflict,
  );
  await expect(createChallenge(jo, crew.id, { opponentId: alex.id })).rejects.toMatchObject(
    conflict,
  );
  await declineChallenge(jo, id);
  expect((await createChallenge(alex, crew.id, { opponentId: jo.id })).status).toBe('pending');
});

test('only the opponent answers an invitation, and only its two users have it in their list', async () => {
  const { alex, jo, sam, crew } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id, { opponentId: jo.id });
  expect((await jo.callRoute(challengeRoutes.listInvitations)).challenges).toMatchObject([{ id }]);
  expect((await alex.callRoute(challengeRoutes.listOpenChallenges)).challenges).toMatchObject([
    { id },
  ]);
  expect((await sam.callRoute(challengeRoutes.listOpenChallenges)).challenges).toEqual([]);

  await expect(acceptChallenge(alex, id)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(declineChallenge(sam, id)).rejects.toMatchObject({ code: 'forbidden' });
  await acceptChallenge(jo, id);
  expect(await acceptChallenge(jo, id)).toMatchObject({ status: 'active', hasStarted: true });
  await expect(declineChallenge(jo, id)).rejects.toMatchObject({ code: 'challenge_closed' });
});

test('an invitation expires after 48 h or at its end date, before any job has run', async () => {
  const { alex, jo, crew, listPosts } = await createScenario(server);
  const week = await createChallenge(alex, crew.id, { opponentId: jo.id });
  const day = await createChallenge(alex, crew.id, { opponentId: jo.id, endDate: week.startDate });

  server.clock.advanceTime(47 * HOUR_MS);
  expect((await getChallenge(jo, week.id)).status).toBe('pending');
  expect(await getChallenge(jo, day.id)).toMatchObject({
    status: 'declined',
    closedAt: day.endsAt,
  });

  server.clock.advanceTime(HOUR_MS);
  await expect(acceptChallenge(jo, week.id)).rejects.toMatchObject({ code: 'challenge_closed' });
  expect((await jo.callRoute(challengeRoutes.listInvitations)).challenges).toEqual([]);
  await advanceDueChallenges();
  expect((await listPosts()).map(({ closeReason }) => closeReason)).toEqual(['expired', 'expired']);
});

test('the creator or the owner cancels a crew challenge until its first day ends', async () => {
  const { alex, jo, sam, crew, listPosts } = await createScenario(server);
  server.clock.setTime('2027-01-06T23:50Z');
  for (const user of [jo, alex]) {
    const { id } = await createChallenge(jo, crew.id);
    await expect(cancelChallenge(sam, id)).rejects.toMatchObject({ code: 'forbidden' });
    expect((await cancelChallenge(user, id)).status).toBe('declined');
  }
  expect(await listPosts()).toMatchObject(
    Array(2).fill({ phase: 'created', closeReason: 'cancelled' }),
  );

  const { id } = await createChallenge(jo, crew.id);
  server.clock.setTime('2027-01-07T00:00Z');
  await expect(cancelChallenge(jo, id)).rejects.toMatchObject({ code: 'challenge_closed' });
});

test('only its creator cancels a 1v1, and only before it starts', async () => {
  const { alex, jo, sam, crew } = await createScenario(server);
  const { id } = await createChallenge(jo, crew.id, { opponentId: sam.id });
  await expect(cancelChallenge(alex, id)).rejects.toMatchObject({ code: 'forbidden' });
  await acceptChallenge(sam, id);
  await expect(cancelChallenge(jo, id)).rejects.toMatchObject({ code: 'challenge_closed' });
});

test('concurrent creates and accepts leave exactly 3 active challenges, and an ended one frees its slot', async () => {
  const { alex, jo, sam, crew } = await createScenario(server);
  const invitationToJo = await createChallenge(alex, crew.id, { opponentId: jo.id });
  const invitationToSam = await createChallenge(alex, crew.id, { opponentId: sam.id });

  const results = await Promise.allSettled([
    acceptChallenge(jo, invitationToJo.id),
    ...[alex, jo, sam, alex, jo, sam].map((user) => createChallenge(user, crew.id)),
    acceptChallenge(sam, invitationToSam.id),
  ]);

  const refusals = results.filter(({ status }) => status === 'rejected');
  expect(refusals).toMatchObject(Array(5).fill({ reason: { code: 'challenge_limit_reached' } }));
  server.clock.setTime(END_TIME);
  expect((await createChallenge(alex, crew.id, { startDate: '2027-01-13' })).status).toBe('active');
});

test('concurrent job runs after downtime post the start and the result once', async () => {
  const { alex, crew, listPosts } = await createScenario(server);
  const { id, endsAt } = await createChallenge(alex, crew.id, { startDate: '2027-01-08' });
  server.clock.advanceTime(30 * DAY_MS);

  await Promise.all([advanceDueChallenges(), advanceDueChallenges()]);

  expect((await listPosts()).map(({ phase }) => phase)).toEqual(['created', 'started', 'result']);
  expect(await getChallenge(alex, id)).toMatchObject({ status: 'finished', closedAt: endsAt });
});

test('listClosedChallenges pages through equal closing times without a gap or a repeat', async () => {
  const { alex, jo, sam, crew } = await createScenario(server);
  const challenges = await Promise.all(
    Array.from({ length: 23 }, (_, index) =>
      createChallenge(alex, crew.id, { opponentId: jo.id, endDate: addDays('2027-01-06', index) }),
    ),
  );
  await leaveCrew(alex, crew.id);

  const firstPage = await jo.callRoute(challengeRoutes.listClosedChallenges, { query: {} });
  const secondPage = await jo.callRoute(challengeRoutes.listClosedChallenges, {
    query: { cursor: firstPage.nextCursor! },
  });

  const expectedIds = challenges
    .map(({ id }) => id)
    .sort()
    .reverse();
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(secondPage.nextCursor).toBeNull();
  expect((await sam.callRoute(challengeRoutes.listClosedChallenges, { query: {} })).items).toEqual(
    [],
  );
});
