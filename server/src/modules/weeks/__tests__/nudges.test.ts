import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { blockUser, deleteAccount, getBootstrap } from '../../../../../test/support/accounts';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import { listMessages } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import { markAwayWeek, nudgeMember, saveCountedWorkout } from '../../../../../test/support/weeks';
import { createCrewOfTwo, WEEK_1 } from './crewOfTwo';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.setTime(TEST_START_TIME));

test('concurrent nudges through two crews send one unread direct message in each direction', async () => {
  const { crew, owner, member } = await createCrewOfTwo(server, { weeklyGoal: 3 });
  const otherCrew = await createCrew(owner, [member]);
  await saveCountedWorkout(member, WEEK_1);
  const [, ...nudges] = await Promise.all([
    server.services.weeks.nudgeMember(member.id, otherCrew.id, owner.id),
    ...[crew, crew, otherCrew].map(({ id }) =>
      server.services.weeks.nudgeMember(owner.id, id, member.id),
    ),
  ]);
  expect(nudges).toEqual(Array(3).fill((await getBootstrap(owner)).nudges.nudges[0]));
  const thread = (await getBootstrap(member)).chat.threads.find(({ peer }) => peer);
  expect(thread).toMatchObject({ unreadSequences: { length: 1 }, messages: { length: 2 } });
  expect(thread.messages.find(({ senderId }) => senderId === owner.id).body).toBe(
    "👋 Friendly nudge: 2 workouts to go for our goal this week. You've got this!",
  );
});

test('the next nudge is sent after 24 hours, whether or not the message was deleted', async () => {
  const { crew, owner, member } = await createCrewOfTwo(server);
  const listNudgeMessages = () => listMessages(member, getDirectThreadId(owner.id, member.id));
  const nudge = await nudgeMember(owner, crew.id, member.id);
  const [{ id: messageId }] = await listNudgeMessages();
  await owner.callRoute(messageRoutes.deleteMessage, { params: { messageId } });
  server.clock.advanceTime(23 * HOUR_MS);
  expect(await nudgeMember(owner, crew.id, member.id)).toEqual(nudge);
  server.clock.advanceTime(HOUR_MS);
  await nudgeMember(owner, crew.id, member.id);
  expect(await listNudgeMessages()).toMatchObject([{ status: 'deleted' }, { status: 'visible' }]);

  await deleteAccount(member);
  expect((await getBootstrap(owner)).nudges).toEqual({ nudges: [] });
});

test('a block in either direction delivers nothing, and gives the usual response', async () => {
  const { crew, owner, member } = await createCrewOfTwo(server);
  await blockUser(member, owner.id);
  for (const [sender, recipient] of [
    [owner, member],
    [member, owner],
  ]) {
    const nudge = await nudgeMember(sender, crew.id, recipient.id);
    expect((await getBootstrap(sender)).nudges).toEqual({ nudges: [nudge] });
    expect((await getBootstrap(recipient)).chat.threads.map(({ id }) => id)).toEqual([crew.id]);
  }
});

test.each([
  ['has met the goal', ({ member }) => saveCountedWorkout(member, WEEK_1), 'member_not_behind'],
  ['is away', ({ member }) => markAwayWeek(member, WEEK_1), 'member_not_behind'],
  ['has left', ({ member, crew }) => leaveCrew(member, crew.id), 'not_found'],
])('a member who %s cannot be nudged', async (_, prepareMember, code) => {
  const fixture = await createCrewOfTwo(server);
  await prepareMember(fixture);
  const { crew, owner, member } = fixture;
  await expect(nudgeMember(owner, crew.id, member.id)).rejects.toMatchObject({ code });
});
