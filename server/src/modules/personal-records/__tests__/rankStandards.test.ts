import type { RankStandard } from '@rackmates/core/models/users';
import { HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { updateProfile } from '../../../../../test/support/accounts';
import { getProfile } from '../../../../../test/support/history';
import { listCrewPosts } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import { deleteWorkout, editSet, saveWorkout } from '../../../../../test/support/workouts';
import { createLifter } from './lifter';

const server = await startTestServer();
afterAll(server.close);
const { clock } = server;

/** At 60 kg, bench tiers start at 30, 45, 60 and 75 kg, and women's at 19.5, 29.25, 39, 48.75, 58.5 and 68.25. */
async function createBencher() {
  const lifter = await createLifter(server, 60);
  const { user, mate, crew } = lifter;
  const listMessages = () => listCrewPosts(mate, crew.id, 'rank');
  /** Takes the next hour. Six reps make the e1rm 1.2 times `weightKg`. */
  function buildBench(weightKg: number) {
    const startedAt = clock.now();
    clock.advanceTime(HOUR_MS);
    const blocks = [buildBlock('bench-press', [[weightKg, 6]])];
    return buildWorkout({ startedAt, endedAt: startedAt + 50 * MINUTE_MS, blocks });
  }
  return {
    ...lifter,
    buildBench,
    listMessages,
    logBench: (weightKg: number) => saveWorkout(user, buildBench(weightKg)),
    setStandard: (rankStandard: RankStandard, rankStandardChosenAt?: number) =>
      updateProfile(user, { rankStandard, rankStandardChosenAt }),
    listPosts: async () =>
      (await listMessages()).map(({ post }) => `${post.tier} ${post.standard ?? 'default'}`),
  };
}

test('a change alters only the tier and its standard for a crew-mate, and the next tier is posted under it', async () => {
  const { user, mate, logBench, setStandard, listMessages, listPosts } = await createBencher();
  await logBench(35);
  const [profile, messages] = [await getProfile(mate, user.id), await listMessages()];
  expect(profile).toMatchObject({ rankStandard: 'default', ranks: [{ tier: 1 }] });

  await setStandard('womens');
  expect(await getProfile(mate, user.id)).toEqual({
    ...profile,
    rankStandard: 'womens',
    ranks: [{ lift: 'bench', tier: 3, e1rmKg: 42 }],
  });
  await logBench(38);
  expect(await listMessages()).toEqual(messages);

  await logBench(41);
  expect(await listPosts()).toEqual(['1 default', '4 womens']);
});

test('earlier posts keep their standard through an edit, a later end, a deletion and a corrected bodyweight', async () => {
  const { user, logBench, setBodyweight, setStandard, listMessages, listPosts } =
    await createBencher();
  const [light, first, second] = [await logBench(10), await logBench(30), await logBench(40)];
  const messages = await listMessages();
  await setStandard('womens');
  clock.advanceTime(HOUR_MS);

  await saveWorkout(user, editSet(first, { weightKg: 35 }));
  const endedAt = clock.now();
  expect(await saveWorkout(user, { ...second, endedAt, updatedAt: endedAt })).toMatchObject({
    endedAt,
  });
  await deleteWorkout(user, light.id);
  await setBodyweight(61);

  expect(await listPosts()).toEqual(['1 default', '2 default']);
  expect(await listMessages()).toEqual(messages);
});

test('switching back and forth repeats no post, and costs no post of a new tier', async () => {
  const { user, logBench, setStandard, listPosts } = await createBencher();
  await setStandard('womens');
  await logBench(35);
  for (const standard of ['default', 'womens', 'default', 'womens'] as const)
    await setStandard(standard);
  await logBench(36);
  await setStandard('default');
  await logBench(40);
  await logBench(50);

  expect(await listPosts()).toEqual(['3 womens', '2 default']);
  expect((await getProfile(user)).ranks).toMatchObject([{ tier: 3 }]);
});

test('a choice made offline applies to the workouts after it, except those that were posted before it arrived', async () => {
  const { user, buildBench, logBench, setStandard, listPosts } = await createBencher();
  const chosenAt = clock.now();
  await logBench(35);
  const offlineWorkout = buildBench(41);

  await setStandard('womens', chosenAt);
  await saveWorkout(user, offlineWorkout);
  await setStandard('womens', chosenAt);

  expect(await listPosts()).toEqual(['1 default', '4 womens']);
});

test("an offline choice that arrives after another device's later one is dropped, without the other changes", async () => {
  const { user, mate, setStandard } = await createBencher();
  const rankStandardChosenAt = clock.now();
  clock.advanceTime(HOUR_MS);
  await setStandard('womens');
  await setStandard('default');

  expect(
    await updateProfile(user, { unit: 'lb', rankStandard: 'womens', rankStandardChosenAt }),
  ).toMatchObject({ unit: 'lb', rankStandard: 'default' });
  expect(await getProfile(mate, user.id)).toMatchObject({ rankStandard: 'default' });
});

test('after a restore, each workout that is sent again is posted under the standard of its time', async () => {
  const { user, buildBench, listPosts } = await createBencher();
  const earlierWorkout = buildBench(35);
  const rankStandardChosenAt = clock.now();
  const laterWorkout = buildBench(41);

  await updateProfile(user, { rankStandard: 'womens', rankStandardChosenAt, lostRevision: 50 });
  for (const workout of [earlierWorkout, laterWorkout]) await saveWorkout(user, workout);

  expect(await listPosts()).toEqual(['1 default', '4 womens']);
});
