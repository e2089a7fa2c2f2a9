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
import { fetchMedia, getCard } from '../support/cards';
import { getChallenge } from '../support/challenges';
import { getProfile } from '../support/history';
import { listCrewPosts, listMessages, sendMessage } from '../support/messages';
import { startTestServer, type TestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';
import { getWeekStatus, listClosedWeeks } from '../support/weeks';
import { saveWorkout } from '../support/workouts';
import { listFixtureVersions } from '../upgrade/fixturePaths';
import { restoreServerFixture } from '../upgrade/serverFixture';

describe.each(listFixtureVersions())('the migrated database of version %s', (version) => {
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

  test('lists the session as a device that was last used at the upgrade', async () => {
    const [device] = (await user.callRoute(authRoutes.listDevices)).devices;
    expect(device).toMatchObject({ name: null, isCurrent: true });
    expect(device.lastUsedAt).toBeGreaterThan(Date.now() - HOUR_MS);
  });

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
    expect(bootstrap.training).toMatchObject({
      customExercises: { length: 2 },
      exercisePreferences: [{ restSec: 120, weightStepKg: 1.25, barWeightKg: 15 }],
      splits: { splits: [{ days: [{ items: [{ sets: 3, reps: 8 }] }] }] },
    });
    expect(
      bootstrap.training.history.workouts.filter(({ importId }) => importId === null),
    ).toMatchObject([workout, workout, workout]);
    expect(await user.callRoute(importRoutes.listImports)).toMatchObject([
      { source: 'strong', workoutCount: 1 },
    ]);
    expect(await getProfile(user)).toMatchObject({
      workoutCount: 4,
      ranks: [{ lift: 'bench', tier: 2, e1rmKg: 76 }],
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
      body: 'Who is in tonight?',
      reactions: [{ userId: user.id, reactionId: 'reaction-fire' }],
    });
    expect(new Set(messages.map(({ kind }) => kind))).toEqual(
      new Set(['text', 'challenge', 'pr', 'rank', 'card', 'streak']),
    );

    const [cardPost] = await listCrewPosts(user, crewId, 'card');
    const { decoration, stats } = await getCard(user, cardPost!.refId!);
    expect(decoration).toMatchObject({ caption: 'Synced caption', stickers: [{ id: 'flame' }] });
    expect(stats.volumeKg).toBe(2880);
    const selfie = await fetchMedia(server.url, user, decoration.selfieMediaId!);
    expect((await sharp(await selfie.arrayBuffer()).metadata()).height).toBe(800);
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
      { post: { kind: 'rank', tier: 3 } },
      { body: 'Still here' },
    ]);

    server.clock.advanceTime(7 * DAY_MS);
    await server.runJobs();
    expect(await listClosedWeeks(user, crewId)).toMatchObject([
      { weekStart: '2027-01-04', outcome: 'missed' },
      { weekStart: '2027-01-11', outcome: 'missed' },
    ]);
    expect((await getChallenge(user, challenge!.id)).entries[0]).toMatchObject({
      user: { id: user.id },
      score: 3,
      isWinner: true,
    });
  });
});
