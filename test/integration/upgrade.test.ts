import { authRoutes } from '@rackmates/core/models/auth';
import type { Bootstrap } from '@rackmates/core/models/bootstrap';
import { challengeRoutes } from '@rackmates/core/models/challenges';
import { importRoutes } from '@rackmates/core/models/imports';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { runOperatorCommand } from '@rackmates/server/operatorCommands';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { getBootstrap } from '../support/accounts';
import { getMeasurementValues } from '../support/body';
import { fetchMedia, getCard } from '../support/cards';
import { getChallenge } from '../support/challenges';
import { getProgrammeBoard } from '../support/crewProgrammes';
import { getProfile } from '../support/history';
import { listCrewPosts, listMessages, sendMessage } from '../support/messages';
import { getShare, listShares } from '../support/splitShares';
import { startTestServer, type TestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';
import { getWeekStatus, listClosedWeeks } from '../support/weeks';
import { saveWorkout } from '../support/workouts';
import { FIRST_VERSION, listFixtureVersions } from '../upgrade/fixturePaths';
import { restoreServerFixture } from '../upgrade/serverFixture';

describe.each(listFixtureVersions())('the migrated database of version %s', (version) => {
  const isFirstVersion = version === FIRST_VERSION;
  // From 2.0.0 the user has women's standards, and a crew's first week is neither missed nor posted.
  const storedTier = isFirstVersion ? 2 : 4;
  const firstWeekKinds = isFirstVersion ? ['streak'] : [];
  let server: TestServer;
  let user: TestUser;
  let bootstrap: Bootstrap;
  let crewId: string;

  beforeAll(async () => {
    server = await startTestServer();
    user = await restoreServerFixture(server, version);
    bootstrap = await getBootstrap(user);
    crewId = bootstrap.crews[0]!.id;
  });

  afterAll(() => server.close());

  test.runIf(isFirstVersion)(
    'lists the session as a device that was last used at the upgrade',
    async () => {
      const [device] = (await user.callRoute(authRoutes.listDevices)).devices;
      expect(device).toMatchObject({ name: null, isCurrent: true });
      expect(device.lastUsedAt).toBeGreaterThan(Date.now() - HOUR_MS);
    },
  );

  test('has the account, with its password, block, items and report', async () => {
    const body = { email: user.email, password: 'rackmates' };
    expect(await user.callRoute(authRoutes.signIn, { body })).toMatchObject({
      user: { displayName: 'SharedMarker A', bodyweightKg: 83.217, healthSync: true },
    });
    expect(bootstrap.account.blockedUsers).toMatchObject([{ displayName: 'Owner' }]);
    expect(bootstrap.drops.inventory.ownedItemIds).toHaveLength(8);
    expect(await runOperatorCommand(server.services, ['reports'])).toContain('Sells supplements');
  });

  test('has the training data and what was derived from it', async () => {
    const set = { weightKg: 60, reps: 8, done: true };
    const workout = { status: 'finished', blocks: [{ sets: [set, set, set] }, {}] };
    const split = { days: [{ items: [{ sets: 3, reps: 8 }] }] };
    expect(bootstrap.training).toMatchObject({
      customExercises: { length: 2 },
      exercisePreferences: [{ restSec: 120, weightStepKg: 1.25, barWeightKg: 15 }],
      splits: { splits: isFirstVersion ? [split] : [split, split] },
    });
    expect(
      bootstrap.training.history.workouts.filter(({ importId }) => importId === null),
    ).toMatchObject([workout, workout, workout]);
    expect(await user.callRoute(importRoutes.listImports)).toMatchObject([
      { source: 'strong', workoutCount: 1 },
    ]);
    expect(await getProfile(user)).toMatchObject({
      workoutCount: 4,
      ranks: [{ lift: 'bench', tier: storedTier, e1rmKg: 76 }],
    });
  });

  test('gives the crew an invite token', () => {
    expect(bootstrap.crews[0]?.inviteToken).toMatch(/^[0-9a-f]{32}$/);
  });

  test('leaves away weeks off, and reads the best streak from the stored weeks', async () => {
    expect(bootstrap.crews[0]?.allowsAwayWeeks).toBe(false);
    await server.services.database.updateTable('closedWeeks').set({ streakWeeks: 4 }).execute();
    expect(await getWeekStatus(user, crewId)).toMatchObject({ streakWeeks: 0, bestStreakWeeks: 4 });
  });

  test('has the crew chat, and a card with its selfie', async () => {
    const messages = await listMessages(user, crewId);
    expect(messages[0]).toMatchObject({
      body: isFirstVersion ? 'Who is in tonight?' : '@you in tonight?',
      reactions: [{ userId: user.id, reactionId: 'reaction-fire' }],
    });
    expect(new Set(messages.map(({ kind }) => kind))).toEqual(
      new Set(['text', 'challenge', 'pr', 'rank', 'card', ...firstWeekKinds]),
    );

    const [cardPost] = await listCrewPosts(user, crewId, 'card');
    const { decoration, stats } = await getCard(user, cardPost!.refId!);
    expect(decoration).toMatchObject({ caption: 'Synced caption', stickers: [{ id: 'flame' }] });
    expect(stats.volumeKg).toBe(2880);
    const selfie = await fetchMedia(server.url, user, decoration.selfieMediaId!);
    expect((await sharp(await selfie.arrayBuffer()).metadata()).height).toBe(800);
  });

  describe.skipIf(isFirstVersion)('with the data that 2.0.0 added', () => {
    test('has the body data, personal entities and their photos', async () => {
      const { account, personalEntities } = bootstrap;
      expect(account.user.rankStandard).toBe('womens');
      expect(Object.values(await getMeasurementValues(user))).toEqual([83.217, 83.217]);
      expect(personalEntities).toMatchObject({
        gym: { entities: [{ name: 'privatemarker' }] },
        goal: { entities: [{ targetValue: 83.217 }] },
        pinnedLift: { entities: [{ exerciseId: 'bench-press' }] },
        weeklyGoal: { entities: [{ workoutCount: 4 }] },
      });
      for (const mediaId of [account.user.pictureId, personalEntities.progressPhoto.entities[0].id])
        expect((await fetchMedia(server.url, user, mediaId)).status).toBe(200);
    });

    test('has a mention, and a pinned and edited reply to a photo', async () => {
      const messages = await listMessages(user, crewId);
      expect(messages[0].mentions).toEqual([{ userId: user.id, offset: 0, length: 4 }]);
      expect(messages.find(({ isPinned }) => isPinned)).toMatchObject({
        body: 'Pinned reply',
        editedAt: expect.any(Number),
        replyTo: { body: 'SharedMarker', mediaIds: { length: 1 } },
      });
    });

    test('has the planned workouts, shared splits, away week and crew programme', async () => {
      expect(bootstrap.plannedWorkouts).toHaveLength(3);
      for (const { answers } of bootstrap.plannedWorkouts)
        expect(answers).toContainEqual(expect.objectContaining({ userId: user.id, isIn: true }));
      const shares = (await listShares(user)).filter(({ authorId }) => authorId === user.id);
      expect(shares).toHaveLength(3);
      expect((await getShare(user, shares[0].id)).snapshot.days).toMatchObject([
        { name: 'SharedMarker' },
      ]);
      expect(bootstrap.awayWeeks.weekStarts).toEqual(['2027-03-01']);

      const messages = await listMessages(user, crewId);
      const { attachment } = messages.find(
        (message) => message.attachment?.type === 'crewProgramme',
      );
      expect(await getProgrammeBoard(user, attachment.programmeId)).toMatchObject({
        name: 'Two lifts',
        participantIds: [user.id],
        endedAt: null,
      });
    });
  });

  test('accepts new data, and closes the stored week and challenge', async () => {
    onTestFinished(user.socketClient.disconnect);
    const [challenge] = (await user.callRoute(challengeRoutes.listOpenChallenges)).challenges;
    // The stored workouts of the first day precede the challenge's creation.
    expect(challenge?.entries[0]).toMatchObject({ user: { id: user.id }, score: 2 });
    const blocks = [buildBlock('bench-press', [[80, 5], {}, {}])];
    await saveWorkout(user, buildWorkout({ startedAt: server.clock.now() - HOUR_MS, blocks }));
    await sendMessage(user, crewId, 'Still here');
    expect((await listMessages(user, crewId)).slice(-3)).toMatchObject([
      { post: { kind: 'pr', weightKg: 80 } },
      { post: { kind: 'rank', tier: storedTier + 1 } },
      { body: 'Still here' },
    ]);

    server.clock.advanceTime(7 * DAY_MS);
    await server.runJobs();
    expect(await listClosedWeeks(user, crewId)).toMatchObject([
      { weekStart: '2027-01-04', outcome: isFirstVersion ? 'missed' : 'waiting' },
      { weekStart: '2027-01-11', outcome: 'missed' },
    ]);
    expect((await getChallenge(user, challenge!.id)).entries[0]).toMatchObject({
      user: { id: user.id },
      score: 3,
      isWinner: true,
    });
  });
});
