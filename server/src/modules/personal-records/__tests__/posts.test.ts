import { importRoutes } from '@rackmates/core/models/imports';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { convertToKg } from '@rackmates/core/rules/units';
import { afterAll, describe, expect, test } from 'vitest';
import { buildStrongCsv } from '../../../../../test/factories/history';
import { buildCustomExercise } from '../../../../../test/factories/training';
import {
  buildBlock,
  buildWorkout,
  type SetSpecification,
} from '../../../../../test/factories/workouts';
import { deleteAccount } from '../../../../../test/support/accounts';
import { postCard } from '../../../../../test/support/cards';
import { createCrew, joinCrew, leaveCrew } from '../../../../../test/support/crews';
import { getProfile, importHistory } from '../../../../../test/support/history';
import {
  listCrewPosts,
  listMessages,
  recordMessageEvents,
  sendNumberedMessages,
} from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  deleteWorkout,
  editSet,
  saveCustomExercise,
  saveWorkout,
} from '../../../../../test/support/workouts';
import { createLifter } from './lifter';

const server = await startTestServer();
afterAll(server.close);

describe('PR posts', () => {
  test('a PR and its rank are posted once to every crew, also after retries', async () => {
    const { user, crew, buildDayWorkout, finishWorkout, listPrs, listPostedTiers } =
      await createLifter(server);
    const secondCrew = await createCrew(user);
    await finishWorkout(0, [60, 10]);
    expect(await listPrs()).toEqual([]);

    const workout = buildDayWorkout(1, [80, 5]);
    await Promise.all([saveWorkout(user, workout), saveWorkout(user, workout)]);
    await saveWorkout(user, workout);
    for (const { id } of [crew, secondCrew]) {
      expect(await listPrs(id)).toEqual(['80×5 e1rm,weight']);
      expect(await listPostedTiers(id)).toEqual([3]);
    }
  });

  test('an active or discarded workout posts nothing', async () => {
    const { user, finishWorkout, listPrs } = await createLifter(server);
    await finishWorkout(0, [50, 5]);
    const workout = await saveWorkout(user, buildWorkout({ status: 'active' }));
    expect(await listPrs()).toEqual([]);
    await deleteWorkout(user, workout.id);
    expect(await listPrs()).toEqual([]);
    expect((await getProfile(user)).workoutCount).toBe(1);
  });

  test.each<[string, SetSpecification, SetSpecification, string[]]>([
    ['bench-press', [70, 10], [80, 5], ['80×5 weight']],
    ['bench-press', [convertToKg(220.46, 'lb'), 5], [100, 5], []],
    ['bench-press', [80, 5], [180, 0], []],
    ['pull-up', [0, 8], [0, 10], ['0×10 reps']],
    ['assisted-dip', [30, 8], [40, 8], []],
  ])('%s %j followed by %j posts %j', async (exerciseId, firstSet, secondSet, expected) => {
    const { finishWorkout, listPrs } = await createLifter(server);
    await finishWorkout(0, firstSet, exerciseId);
    await finishWorkout(1, secondSet, exerciseId);
    expect(await listPrs()).toEqual(expected);
  });

  test('undoing an import of several batches announces no PR that the final log lacks', async () => {
    const { user, mate, crew, finishWorkout } = await createLifter(server);
    const rows = Array.from({ length: 251 }, (_, index) => {
      const date = new Date(server.clock.now() - (300 - index) * DAY_MS).toISOString().slice(0, 10);
      return `${date},Barbell Row,${index === 0 ? 40 : 120},5`;
    });
    const { id } = await importHistory(
      user,
      ['Date,Exercise,Weight (kg),Reps', ...rows].join('\n'),
    );
    await finishWorkout(4, [80, 5], 'barbell-row');
    const events = await recordMessageEvents(mate);
    await user.callRoute(importRoutes.undoImport, { params: { importId: id } });
    await sendNumberedMessages(server, user.id, crew.id, 1);
    await expect.poll(() => events.map(({ message }) => message.kind)).toEqual(['text']);
  });

  test('two blocks of one exercise give one post', async () => {
    const { user, finishWorkout, listPrs } = await createLifter(server);
    await finishWorkout(0, [30, 5], 'overhead-press');
    const blocks = [
      buildBlock('overhead-press', [[50, 5]]),
      buildBlock('overhead-press', [[45, 10]]),
    ];
    await saveWorkout(user, buildWorkout({ blocks }));
    expect(await listPrs()).toEqual(['50×5 e1rm,weight']);
  });

  test('correcting 375×5 to 37.5×5 changes the record, rank, card and posts', async () => {
    const lifter = await createLifter(server);
    await lifter.finishWorkout(0, [40, 5]);
    const workout = await lifter.finishWorkout(1, [375, 5]);
    await postCard(lifter.user, workout.id);
    expect(await lifter.listPostedTiers()).toEqual([1, 7]);
    expect(await lifter.listCardMarks()).toEqual([true]);

    await saveWorkout(lifter.user, editSet(workout, { weightKg: 37.5 }));
    expect(await lifter.listPrs()).toEqual([]);
    expect(await lifter.listPostedTiers()).toEqual([1]);
    expect(await lifter.listCardMarks()).toEqual([false]);
    expect(await getProfile(lifter.user)).toMatchObject({
      ranks: [{ tier: 1 }],
      records: [{ weightKg: 40 }, { weightKg: 40 }],
    });
  });

  test('an edit revises the posts in place and reaches no crew that was joined later', async () => {
    const { user, finishWorkout, listPrs, listPostedTiers } = await createLifter(server);
    await finishWorkout(0, [20, 5]);
    const workout = await finishWorkout(1, [375, 5]);
    const laterCrew = await createCrew(user);
    const lowered = await saveWorkout(user, editSet(workout, { weightKg: 37.5 }));
    expect([await listPrs(), await listPostedTiers()]).toEqual([['37.5×5 e1rm,weight'], [1]]);
    await saveWorkout(user, editSet(lowered, { weightKg: 75 }));
    expect([await listPrs(), await listPostedTiers()]).toEqual([['75×5 e1rm,weight'], [3]]);
    expect(await listCrewPosts(user, laterCrew.id)).toEqual([]);
  });

  test('an edit retracts the changed posts from a crew that the user has left', async () => {
    const { user, finishWorkout, listPrs } = await createLifter(server);
    const formerMate = await server.createUser();
    const formerCrew = await createCrew(formerMate, [user]);
    await finishWorkout(0, [20, 5]);
    const workout = await finishWorkout(1, [40, 5]);
    await leaveCrew(user, formerCrew.id);
    expect(await listCrewPosts(formerMate, formerCrew.id)).toMatchObject([
      { kind: 'pr' },
      { kind: 'rank' },
    ]);

    await saveWorkout(user, editSet(workout, { weightKg: 75 }));
    expect(await listPrs()).toEqual(['75×5 e1rm,weight']);
    expect(await listCrewPosts(formerMate, formerCrew.id)).toEqual([]);
  });

  test('deleting a workout restores the earlier records and removes its posts', async () => {
    const { user, finishWorkout, listPrs, listPostedTiers } = await createLifter(server);
    await finishWorkout(0, [60, 8]);
    await deleteWorkout(user, (await finishWorkout(1, [80, 5])).id);
    expect([await listPrs(), await listPostedTiers()]).toEqual([[], [2]]);
    expect(await getProfile(user)).toMatchObject({ workoutCount: 1, ranks: [{ e1rmKg: 76 }] });
  });

  test("a heavier earlier workout that syncs late retracts the later one's PR and card mark", async () => {
    const { user, finishWorkout, listPrs, listCardMarks } = await createLifter(server);
    await finishWorkout(0, [60, 5]);
    await postCard(user, (await finishWorkout(2, [70, 5])).id);
    await finishWorkout(1, [80, 5]);
    expect([await listPrs(), await listCardMarks()]).toEqual([['80×5 e1rm,weight'], [false]]);
  });

  test('a past PR is posted as if it had arrived in order', async () => {
    const { finishWorkout, listPrs } = await createLifter(server);
    await finishWorkout(0, [60, 5]);
    await finishWorkout(2, [80, 5]);
    await finishWorkout(1, [70, 5]);
    expect(await listPrs()).toEqual(['80×5 e1rm,weight', '70×5 e1rm,weight']);
  });

  test('correcting 625 to 62.5 posts the PR and rank that it had masked', async () => {
    const { user, finishWorkout, listPrs, listPostedTiers } = await createLifter(server);
    await finishWorkout(0, [60, 5]);
    const workout = await finishWorkout(1, [625, 5]);
    await finishWorkout(2, [70, 5]);
    await saveWorkout(user, editSet(workout, { weightKg: 62.5 }));
    expect(await listPrs()).toEqual(['62.5×5 e1rm,weight', '70×5 e1rm,weight']);
    expect(await listPostedTiers()).toEqual([2, 3]);
  });

  test('a record weight lifted for more reps updates the record and keeps the earlier post', async () => {
    const { user, finishWorkout, listPrs } = await createLifter(server);
    const getWeightRecord = async () =>
      (await getProfile(user)).records.find(({ type }) => type === 'weight');
    await finishWorkout(0, [100, 5]);
    await finishWorkout(1, [107.5, 6]);
    const workout = await finishWorkout(2, [107.5, 8]);
    await finishWorkout(3, [107.5, 7]);
    expect(await getWeightRecord()).toMatchObject({ weightKg: 107.5, reps: 8 });
    expect(await listPrs()).toEqual(['107.5×6 e1rm,weight', '107.5×8 e1rm']);
    await deleteWorkout(user, workout.id);
    expect(await getWeightRecord()).toMatchObject({ weightKg: 107.5, reps: 7 });
  });

  test('workouts older than 7 days and imports create no post', async () => {
    const { user, crew, finishWorkout } = await createLifter(server);
    await finishWorkout(-4, [10, 5]);
    await finishWorkout(-3, [80, 5]);
    await finishWorkout(4, [500, 5], 'leg-press');
    const endTime = server.clock.now() - 2 * DAY_MS;
    await importHistory(user, buildStrongCsv({ workoutCount: 6, endTime }));
    expect(await listCrewPosts(user, crew.id)).toEqual([]);
  });

  test('renaming a custom exercise revises its PR and card posts in place', async () => {
    const { user, crew, finishWorkout } = await createLifter(server);
    const exercise = await saveCustomExercise(user, buildCustomExercise({ name: 'Sandbga' }));
    await postCard(user, (await finishWorkout(0, [40, 5], exercise.id)).id);
    await finishWorkout(1, [50, 5], exercise.id);
    const [card, pr] = await listCrewPosts(user, crew.id);
    await saveCustomExercise(user, { ...exercise, name: 'Sandbag', updatedAt: 2 });
    expect(await listCrewPosts(user, crew.id)).toMatchObject([
      { id: card!.id, post: { stats: { exercises: [{ name: 'Sandbag' }] } } },
      { id: pr!.id, post: { exerciseName: 'Sandbag' } },
    ]);
  });
});

describe('posts that return', () => {
  /** The posts are Silver, 70×5, Gold and 80×5. */
  async function createLifterWithPosts() {
    const lifter = await createLifter(server);
    await lifter.finishWorkout(1, [60, 5]);
    await lifter.finishWorkout(2, [70, 5]);
    await lifter.finishWorkout(3, [80, 5]);
    const listPosts = async () =>
      (await listCrewPosts(lifter.mate, lifter.crew.id)).map((post) => ({ ...post, revision: 0 }));
    const addHeavierWorkout = () => lifter.finishWorkout(-30, [100, 5]);
    return { ...lifter, listPosts, addHeavierWorkout };
  }

  test.each(['deleted', 'corrected'])(
    'keep their position and reactions, and notify nobody, when a heavier past workout is %s',
    async (action) => {
      const { user, mate, listPosts, addHeavierWorkout } = await createLifterWithPosts();
      const params = { messageId: (await listPosts())[1]!.id, reactionId: 'reaction-fire' };
      await mate.callRoute(messageRoutes.addReaction, { params });
      const expectedPosts = await listPosts();
      server.clock.advanceTime(30 * DAY_MS);
      const workout = await addHeavierWorkout();
      expect(await listPosts()).toEqual([]);

      const laterCrew = await createCrew(user);
      const events = await recordMessageEvents(mate);
      if (action === 'deleted') await deleteWorkout(user, workout.id);
      else await saveWorkout(user, editSet(workout, { weightKg: 10 }));
      expect(await listPosts()).toEqual(expectedPosts);
      expect(await listCrewPosts(user, laterCrew.id)).toEqual([]);
      await expect
        .poll(() => events.map(({ name }) => name))
        .toEqual(Array(4).fill('message:update'));
    },
  );

  test('return when an import is undone', async () => {
    const { user, listPosts } = await createLifterWithPosts();
    const expectedPosts = await listPosts();
    const endTime = server.clock.now() - 30 * DAY_MS;
    const { id } = await importHistory(user, buildStrongCsv({ workoutCount: 1, endTime }));
    expect(await listPosts()).toEqual([]);
    await user.callRoute(importRoutes.undoImport, { params: { importId: id } });
    expect(await listPosts()).toEqual(expectedPosts);
  });

  test('exclude those that the owner removed, before or during the retraction', async () => {
    const { user, mate, listPosts, addHeavierWorkout } = await createLifterWithPosts();
    const [first, second, ...expectedPosts] = await listPosts();
    await mate.callRoute(messageRoutes.deleteMessage, { params: { messageId: first!.id } });
    const workout = await addHeavierWorkout();
    await mate.callRoute(messageRoutes.deleteMessage, { params: { messageId: second!.id } });
    await deleteWorkout(user, workout.id);
    expect(await listPosts()).toEqual(expectedPosts);
  });

  test.each(['before', 'after'])(
    'exclude those retracted %s the author left, also once they have rejoined',
    async (order) => {
      const { user, crew, listPosts, addHeavierWorkout } = await createLifterWithPosts();
      if (order === 'after') await leaveCrew(user, crew.id);
      const workout = await addHeavierWorkout();
      if (order === 'before') await leaveCrew(user, crew.id);
      await joinCrew(user, crew);
      await deleteWorkout(user, workout.id);
      expect(await listPosts()).toEqual([]);
    },
  );

  test("a deleted account's visible posts stay as placeholders, and its retracted ones stay hidden", async () => {
    const { user, mate, crew, finishWorkout } = await createLifterWithPosts();
    await finishWorkout(-30, [75, 5]);
    await deleteAccount(user);
    expect(await listMessages(mate, crew.id)).toMatchObject([{ kind: 'pr', status: 'anonymized' }]);
  });
});

describe('rank posts', () => {
  test('correcting 28 kg to 82 turns Legend into Bronze, and later tiers are posted', async () => {
    const { user, crew, finishWorkout, setBodyweight, listPostedTiers } = await createLifter(
      server,
      28,
    );
    await finishWorkout(0, [50, 5]);
    const [legend] = await listCrewPosts(user, crew.id, 'rank');
    expect(legend!.post.tier).toBe(7);
    server.clock.advanceTime(23 * HOUR_MS);
    await setBodyweight(82);
    expect(await listCrewPosts(user, crew.id)).toMatchObject([
      { id: legend!.id, post: { tier: 1 } },
    ]);
    await finishWorkout(1, [60, 5]);
    expect(await listPostedTiers()).toEqual([1, 2]);
  });

  test.each([80, null])(
    'a past workout uses the bodyweight of its time, %s',
    async (bodyweightKg) => {
      const { finishWorkout, setBodyweight, listPostedTiers, getTier } = await createLifter(
        server,
        bodyweightKg,
      );
      server.clock.advanceTime(2 * DAY_MS);
      await setBodyweight(100);
      await finishWorkout(6, [70, 5]);
      expect([await getTier(), await listPostedTiers()]).toEqual([2, [3]]);
    },
  );

  test('a bodyweight that is entered during a workout applies to it', async () => {
    const { finishWorkout, setBodyweight, listPostedTiers } = await createLifter(server);
    server.clock.advanceTime(2 * DAY_MS + HOUR_MS / 2);
    await setBodyweight(100);
    server.clock.advanceTime(HOUR_MS);
    await finishWorkout(7, [70, 5]);
    expect(await listPostedTiers()).toEqual([2]);
  });

  test('a tier that is lost and regained is not posted again', async () => {
    const { finishWorkout, setBodyweight, listPostedTiers, getTier } = await createLifter(server);
    await finishWorkout(4, [70, 5]);
    server.clock.advanceTime(2 * DAY_MS);
    await setBodyweight(90);
    expect(await getTier()).toBe(2);
    server.clock.advanceTime(2 * DAY_MS);
    await finishWorkout(8, [80, 5]);
    expect([await getTier(), await listPostedTiers()]).toEqual([3, [3]]);
  });

  test('a lower bodyweight posts its tier, which only a correction or an edit revises', async () => {
    const { user, finishWorkout, setBodyweight, listPostedTiers } = await createLifter(server);
    const workout = await finishWorkout(4, [80, 5]);
    server.clock.advanceTime(2 * DAY_MS);
    await setBodyweight(27);
    expect(await listPostedTiers()).toEqual([3, 7]);
    await setBodyweight(72);
    expect(await listPostedTiers()).toEqual([3, 4]);
    server.clock.advanceTime(2 * DAY_MS);
    await setBodyweight(80);
    expect(await listPostedTiers()).toEqual([3, 4]);
    await deleteWorkout(user, workout.id);
    expect(await listPostedTiers()).toEqual([]);
  });

  test('a mistyped correction has its own 24 hours to be corrected', async () => {
    const { finishWorkout, setBodyweight, listPostedTiers } = await createLifter(server);
    await finishWorkout(4, [50, 5]);
    server.clock.advanceTime(23 * HOUR_MS);
    await setBodyweight(28);
    server.clock.advanceTime(2 * HOUR_MS);
    await setBodyweight(82);
    expect(await listPostedTiers()).toEqual([1]);
  });
});
