import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { abuseReportRoutes } from '@rackmates/core/models/abuseReports';
import { dropRoutes } from '@rackmates/core/models/drops';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { weekRoutes } from '@rackmates/core/models/weeks';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { hashSecret } from '@rackmates/server/infrastructure/hash';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildWorkout } from '../factories/workouts';
import {
  blockUser,
  deleteAccount,
  getBootstrap,
  prepareSignUp,
  requestCode,
} from '../support/accounts';
import { postCard, uploadMedia } from '../support/cards';
import {
  acceptChallenge,
  createChallenge,
  declineChallenge,
  getChallenge,
} from '../support/challenges';
import { createCrew, findCrew, leaveCrew } from '../support/crews';
import { listTablesContaining, readAllRows } from '../support/databaseScan';
import { listMessages, sendMessage } from '../support/messages';
import { startTestServer } from '../support/testServer';
import { saveWorkout } from '../support/workouts';
import { createScenario, createScenarioCrew, PRIVATE_TEXT, SHARED_TEXT } from './support/scenario';

const server = await startTestServer();
afterAll(server.close);
const { config, pool } = server.services;

const crew = await createScenarioCrew(server);
const { crewId } = crew;
const { author, member, owner, nonMember } = crew.users;
const soloCrew = await createCrew(author, [], { name: SHARED_TEXT });
const ownedCrew = await createCrew(author, [member, owner]);
const leftCrew = await createCrew(nonMember, [author], { weeklyGoal: 1 });
const scenario = await createScenario(crew);
const memberMediaId = await uploadMedia(member);

async function addReferencesFromOthers(): Promise<void> {
  const { card, crewMessage, liveWorkout } = scenario;
  const startedAt = server.clock.now();
  const workout = buildWorkout({
    startedAt,
    sourceCardId: card.id,
    joinedWorkoutId: liveWorkout.id,
  });
  await postCard(member, (await saveWorkout(member, workout)).id, { selfieMediaId: memberMediaId });
  await saveWorkout(owner, buildWorkout());
  await member.callRoute(messageRoutes.addReaction, {
    params: { messageId: crewMessage.id, reactionId: 'reaction-fire' },
  });
  for (const [user, otherUser] of [
    [author, owner],
    [owner, author],
  ]) {
    await blockUser(user, otherUser.id);
    await user.callRoute(abuseReportRoutes.createReport, {
      params: { reportId: randomUUID() },
      body: {
        target: { type: 'user', id: otherUser.id },
        reason: 'spam',
        details: `About ${otherUser.displayName}`,
      },
    });
  }
}

/** Ends with a closed week, and with finished, declined, active and pending challenges. */
async function addOutcomes(): Promise<void> {
  const inviteOpponent = async (
    creator,
    challengeCrewId,
    { id: opponentId },
    startDate = '2027-01-06',
  ) => (await createChallenge(creator, challengeCrewId, { opponentId, startDate })).id;
  await acceptChallenge(member, scenario.invitationId);
  await acceptChallenge(author, await inviteOpponent(nonMember, leftCrew.id, author));
  await declineChallenge(author, await inviteOpponent(member, ownedCrew.id, author));
  await postCard(
    author,
    (await saveWorkout(author, buildWorkout({ startedAt: server.clock.now() }))).id,
  );
  await sendMessage(author, leftCrew.id, SHARED_TEXT);
  await author.callRoute(dropRoutes.openDrop, { params: { dropId: scenario.dropId } });
  server.clock.advanceTime(9 * DAY_MS);
  await server.runJobs();
  await leaveCrew(author, leftCrew.id);
  await acceptChallenge(member, await inviteOpponent(author, crewId, member, '2027-01-15'));
  await inviteOpponent(member, ownedCrew.id, author, '2027-01-16');
  await createChallenge(author, ownedCrew.id, { startDate: '2027-01-15' });
  await author.callRoute(weekRoutes.updateWeeklyGoal, {
    params: { crewId: ownedCrew.id },
    body: { weeklyGoal: 5 },
  });
}

let emptyTableNames: string[];

beforeAll(async () => {
  await addReferencesFromOthers();
  await addOutcomes();
  await requestCode(server, author.email);
  await prepareSignUp(server, 'new@rackmates.test');
  emptyTableNames = Object.entries(await readAllRows(pool)).flatMap(([name, rows]) =>
    rows.length === 0 ? name : [],
  );
  await deleteAccount(author);
});

test('the scenario had filled every table, so that the scan covers every feature', () => {
  expect(emptyTableNames).toEqual([]);
});

test.each([
  ['id', author.id],
  ['e-mail address or private text', PRIVATE_TEXT],
  ['name or shared text', SHARED_TEXT],
  ['selfie id', scenario.selfieMediaId],
  ['direct thread', scenario.directMessage.threadId],
  ['emptied crew', soloCrew.id],
])("no table holds the user's %s", async (_, text) => {
  expect(await listTablesContaining(pool, [text])).toEqual([]);
});

test('no table holds the hash of the address', async () => {
  expect(await listTablesContaining(pool, [hashSecret(author.email)])).toEqual([]);
});

test("the media directory holds only another user's files", async () => {
  const fileNames = await readdir(config.mediaDirectory, { recursive: true });
  expect(fileNames.map((fileName) => fileName.split('.')[0])).toEqual([
    memberMediaId,
    memberMediaId,
  ]);
});

test('each crew post remains as an empty placeholder', async () => {
  const placeholders = (await listMessages(member, crewId)).filter(
    ({ status }) => status === 'anonymized',
  );
  expect(placeholders.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['text', 'card', 'pr', 'rank']),
  );
  for (const placeholder of placeholders) {
    expect(placeholder).toMatchObject({ senderId: null, body: null, post: null, refId: null });
  }
});

test('closed weeks and finished challenges keep their outcomes', async () => {
  const { items: weeks } = await member.callRoute(weekRoutes.listClosedWeeks, {
    params: { crewId },
    query: {},
  });
  expect(weeks).toMatchObject([{ outcome: 'met', streakWeeks: 1 }]);
  expect(weeks[0].progress).toContainEqual(expect.objectContaining({ userId: null, isMet: true }));
  const { entries } = await getChallenge(member, scenario.crewChallengeId);
  expect(entries).toContainEqual(expect.objectContaining({ user: null, isWinner: true }));
});

test('ownership is transferred, and every remaining user can still load the app', async () => {
  expect((await findCrew(member, ownedCrew.id)).ownerId).toBe(member.id);
  for (const user of [member, owner, nonMember]) {
    expect(JSON.stringify(await getBootstrap(user))).not.toContain(author.id);
  }
});
