import { DAY_MS } from '@rackmates/core/rules/calendar';
import { convertToKg } from '@rackmates/core/rules/units';
import { afterAll, describe, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import {
  buildBlock,
  buildWorkout,
  type SetSpecification,
} from '../../../../../test/factories/workouts';
import { updateProfile } from '../../../../../test/support/accounts';
import { postCard } from '../../../../../test/support/cards';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import { getProfile } from '../../../../../test/support/history';
import { listCrewPosts } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import { deleteWorkout, editSet, saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

function buildExerciseWorkout(dayIndex: number, set: SetSpecification, exerciseId = 'bench-press') {
  const startedAt = TEST_START_TIME + (dayIndex - 10) * DAY_MS;
  return buildWorkout({ startedAt, blocks: [buildBlock(exerciseId, [set])] });
}

async function createLifter() {
  const user = await server.createUser({ bodyweightKg: 80 });
  const crew = await createCrew(user);
  return {
    user,
    crew,
    finishWorkout: (...input: Parameters<typeof buildExerciseWorkout>) =>
      saveWorkout(user, buildExerciseWorkout(...input)),
    setBodyweight: (bodyweightKg: number) => updateProfile(user, { bodyweightKg }),
    listPrs: async (crewId = crew.id) =>
      (await listCrewPosts(user, crewId, 'pr')).map(
        ({ post }) => `${post.weightKg}×${post.reps} ${post.types.join()}`,
      ),
    listPostedTiers: async (crewId = crew.id) =>
      (await listCrewPosts(user, crewId, 'rank')).map(({ post }) => post.tier),
    listCardMarks: async () =>
      (await listCrewPosts(user, crew.id, 'card')).map(
        ({ post }) => post.stats.exercises[0]?.isRecord,
      ),
    getTier: async () => (await getProfile(user)).ranks[0]?.tier,
  };
}

describe('PR posts', () => {
  test('a PR and its rank are posted once to every crew, also after retries', async () => {
    const { user, crew, finishWorkout, listPrs, listPostedTiers } = await createLifter();
    const secondCrew = await createCrew(user);
    await finishWorkout(0, [60, 10]);
    expect(await listPrs()).toEqual([]);

    const workout = buildExerciseWorkout(1, [80, 5]);
    await Promise.all([saveWorkout(user, workout), saveWorkout(user, workout)]);
    await saveWorkout(user, workout);
    for (const { id } of [crew, secondCrew]) {
      expect(await listPrs(id)).toEqual(['80×5 e1rm,weight']);
      expect(await listPostedTiers(id)).toEqual([3]);
    }
  });

  test('an active or discarded workout posts nothing', async () => {
    const { user, finishWorkout, listPrs } = await createLifter();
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
    const { finishWorkout, listPrs } = await createLifter();
    await finishWorkout(0, firstSet, exerciseId);
    await finishWorkout(1, secondSet, exerciseId);
    expect(await listPrs()).toEqual(expected);
  });

  test('two blocks of one exercise give one post', async () => {
    const { user, finishWorkout, listPrs } = await createLifter();
    await finishWorkout(0, [30, 5], 'overhead-press');
    const blocks = [
      buildBlock('overhead-press', [[50, 5]]),
      buildBlock('overhead-press', [[45, 10]]),
    ];
    await saveWorkout(user, buildWorkout({ blocks }));
    expect(await listPrs()).toEqual(['50×5 e1rm,weight']);
  });

  test('correcting 375×5 to 37.5×5 changes the record, rank, card and posts', async () => {
    const lifter = await createLifter();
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
    const { user, finishWorkout, listPrs, listPostedTiers } = await createLifter();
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
    const { user, finishWorkout, listPrs } = await createLifter();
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
    const { user, finishWorkout, listPrs, listPostedTiers } = await createLifter();
    await finishWorkout(0, [60, 8]);
    await deleteWorkout(user, (await finishWorkout(1, [80, 5])).id);
    expect([await listPrs(), await listPostedTiers()]).toEqual([[], [2]]);
    expect(await getProfile(user)).toMatchObject({ workoutCount: 1, ranks: [{ e1rmKg: 76 }] });
  });

  test("a heavier earlier workout that syncs late retracts the later one's PR and card mark", async () => {
    const { user, finishWorkout, listPrs, listCardMarks } = await createLifter();
    await finishWorkout(0, [60, 5]);
    await postCard(user, (await finishWorkout(2, [70, 5])).id);
    await finishWorkout(1, [80, 5]);
    expect([await listPrs(), await listCardMarks()]).toEqual([['80×5 e1rm,weight'], [false]]);
  });

  test('a past PR that is already beaten is not posted', async () => {
    const { finishWorkout, listPrs } = await createLifter();
    await finishWorkout(0, [60, 5]);
    await finishWorkout(2, [80, 5]);
    await finishWorkout(1, [70, 5]);
    expect(await listPrs()).toEqual(['80×5 e1rm,weight']);
  });
});

describe('bodyweight changes', () => {
  test('a tier that is lost and regained is not announced again', async () => {
    const { finishWorkout, setBodyweight, listPostedTiers, getTier } = await createLifter();
    await finishWorkout(0, [70, 5]);
    await setBodyweight(90);
    expect(await getTier()).toBe(2);
    await finishWorkout(1, [80, 5]);
    await setBodyweight(80);
    expect([await getTier(), await listPostedTiers()]).toEqual([3, [3]]);
  });

  test('a higher tier is announced, and retracted only by a correction within a day', async () => {
    const { finishWorkout, setBodyweight, listPostedTiers } = await createLifter();
    await finishWorkout(0, [80, 5]);
    await setBodyweight(27);
    expect(await listPostedTiers()).toEqual([3, 7]);
    await setBodyweight(72);
    expect(await listPostedTiers()).toEqual([3, 4]);
    server.clock.advanceTime(2 * DAY_MS);
    await setBodyweight(80);
    expect(await listPostedTiers()).toEqual([3, 4]);
  });

  test('deleting the workout that supported a tier retracts its announcement', async () => {
    const { user, finishWorkout, setBodyweight, listPostedTiers } = await createLifter();
    const workout = await finishWorkout(0, [80, 5]);
    await setBodyweight(72);
    await deleteWorkout(user, workout.id);
    expect(await listPostedTiers()).toEqual([]);
  });
});
