import { randomUUID } from 'node:crypto';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { updateProfile } from '../../../../../test/support/accounts';
import {
  acceptChallenge,
  createChallenge,
  getChallenge,
} from '../../../../../test/support/challenges';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import { deleteWorkout, editSet, saveWorkout } from '../../../../../test/support/workouts';
import { createScenario, END_TIME } from './scenario';

const server = await startTestServer();
afterAll(server.close);

const SQUAT_GAIN = { type: 'lift_gain', exerciseId: 'squat' } as const;

/** Six reps make the e1rm 1.2 times the weight. */
function buildSquatFields(weightKg: number, exerciseId = 'squat'): Pick<Workout, 'blocks'> {
  return { blocks: [buildBlock(exerciseId, [[weightKg, 6]])] };
}

test('most_workouts scores only counted workouts that started in the window, and ties share the win', async () => {
  const { alex, jo, sam, crew, logWorkout, listStandings } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id);
  await logWorkout(alex);
  await logWorkout(sam, { startedAt: Date.parse('2027-01-05T23:59Z') });
  await logWorkout(sam, { blocks: [buildBlock('squat', [{}, {}])] });
  server.clock.setTime(END_TIME - MINUTE_MS);
  await logWorkout(jo);
  await logWorkout(sam, { startedAt: END_TIME });
  expect(await listStandings(id)).toEqual(['Alex 1 winner', 'Jo 1 winner', 'Sam 0']);
});

test('a morning workout on the first day scores in a challenge created at noon', async () => {
  const { alex, crew, logWorkout, listStandings } = await createScenario(server);
  await logWorkout(alex, { startedAt: Date.parse('2027-01-06T07:00Z') });
  const { id } = await createChallenge(alex, crew.id);
  expect(await listStandings(id)).toEqual(['Alex 1', 'Jo 0', 'Sam 0']);
});

test('a crew-mate nine hours west scores on the dates shown, and the end waits for their last day', async () => {
  const { alex, jo, crew, logWorkout, listStandings } = await createScenario(server);
  const timeZone = 'America/Anchorage';
  await updateProfile(jo, { timeZone });
  const { id } = await createChallenge(alex, crew.id, {
    startDate: '2027-01-08',
    endDate: '2027-01-09',
  });
  server.clock.setTime('2027-01-07T18:00-09:00');
  await logWorkout(jo, { timeZone });
  expect(await listStandings(id)).toContain('Jo 0');

  server.clock.setTime('2027-01-09T20:00-09:00');
  await logWorkout(jo, { timeZone });
  await logWorkout(alex);
  expect(await listStandings(id)).toEqual(['Jo 1', 'Alex 0', 'Sam 0']);
  server.clock.setTime('2027-01-10T00:00-09:00');
  expect(await listStandings(id)).toContain('Jo 1 winner');
});

test('accepting a 1v1 in mid-workout and lifting 110×5 after a best of 100×5 gains 11.7 kg', async () => {
  const { alex, jo, crew, logWorkout, listStandings } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id, { ...SQUAT_GAIN, opponentId: jo.id });
  for (const weightKg of [60, 90]) await logWorkout(alex, buildSquatFields(weightKg));
  const startedAt = server.clock.now();
  server.clock.advanceTime(20 * MINUTE_MS);
  await acceptChallenge(jo, id);
  const sets = [
    { weightKg: 100, reps: 5, completedAt: startedAt + 10 * MINUTE_MS },
    { weightKg: 110, reps: 5, completedAt: startedAt + 30 * MINUTE_MS },
  ];
  await logWorkout(jo, { startedAt, blocks: [buildBlock('squat', sets)] });
  expect(await listStandings(id)).toEqual(['Jo 11.67', 'Alex 0']);
});

test('a late sync revises the result and its post for 24 h, and not afterwards', async () => {
  const { alex, jo, crew, logWorkout, listPosts, listStandings } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id);
  server.clock.setTime(END_TIME + 22.5 * HOUR_MS);
  await server.services.challenges.advanceDueChallenges();
  expect((await listPosts()).at(-1)).toMatchObject({ phase: 'result', winnerIds: [] });

  const workout = await logWorkout(jo, { startedAt: END_TIME - DAY_MS });
  await logWorkout(alex, { startedAt: END_TIME - DAY_MS });
  await deleteWorkout(jo, workout.id);

  expect(await listStandings(id)).toEqual(['Jo 1 winner', 'Alex 0', 'Sam 0']);
  expect(await listPosts()).toMatchObject([
    {},
    {},
    { phase: 'result', winnerIds: [jo.id], winningScore: 1 },
  ]);
});

test('lift_gain starts from the best of 90 days, else from the first workout, and is at least 0', async () => {
  const { alex, jo, sam, crew, logWorkout, listStandings } = await createScenario(server);
  await logWorkout(alex, { ...buildSquatFields(100), startedAt: TEST_START_TIME - 89 * DAY_MS });
  await logWorkout(jo, { ...buildSquatFields(200), startedAt: TEST_START_TIME - 91 * DAY_MS });
  await logWorkout(sam, { ...buildSquatFields(150), startedAt: TEST_START_TIME - DAY_MS });
  const { id } = await createChallenge(alex, crew.id, SQUAT_GAIN);

  await logWorkout(alex, buildSquatFields(105, 'low-bar-squat'));
  for (const weightKg of [60, 70, 50]) await logWorkout(jo, buildSquatFields(weightKg));
  await logWorkout(sam, buildSquatFields(140));

  expect(await listStandings(id)).toEqual(['Jo 12', 'Alex 6', 'Sam 0']);
});

test.each([
  [100, 60],
  [60, 100],
])(
  'a first workout with squat at %d kg and a variant at %d kg has the better one as its baseline',
  async (squatKg, variantKg) => {
    const { alex, crew, logWorkout } = await createScenario(server);
    const { id } = await createChallenge(alex, crew.id, SQUAT_GAIN);
    await logWorkout(alex, {
      blocks: [buildBlock('squat', [[squatKg, 6]]), buildBlock('low-bar-squat', [[variantKg, 6]])],
    });
    expect((await getChallenge(alex, id)).entries[0]).toMatchObject({ baseline: 120, score: 0 });
  },
);

test('imported workouts set the baseline of a lift_gain and score in no challenge', async () => {
  const { alex, crew, logWorkout, listStandings } = await createScenario(server);
  const gain = await createChallenge(alex, crew.id, SQUAT_GAIN);
  const count = await createChallenge(alex, crew.id);
  await logWorkout(alex, buildSquatFields(110));

  const importId = randomUUID();
  const importedWorkouts = [
    buildWorkout({ ...buildSquatFields(100), startedAt: TEST_START_TIME - DAY_MS }),
    buildWorkout({
      blocks: [buildBlock('squat', [[200, 6], {}, {}])],
      startedAt: TEST_START_TIME + 10 * MINUTE_MS,
    }),
  ].map((workout) => ({ ...workout, importId }));
  const { challenges, runTransaction, workouts } = server.services;
  await runTransaction(async (transaction) => {
    await workouts.insertImportedWorkouts(transaction, alex.id, importedWorkouts);
    const lockedUser = { user: alex, crewIds: [crew.id] };
    const updateChallenges = await challenges.prepareHistoryChange(transaction, lockedUser);
    await updateChallenges();
  });

  expect(await listStandings(gain.id)).toContain('Alex 12');
  expect(await listStandings(count.id)).toContain('Alex 0');
});

test('correcting 375×5 to 37.5×5, and deleting the workout, both reach the challenge', async () => {
  const { alex, crew, logWorkout, listStandings } = await createScenario(server);
  await logWorkout(alex, { blocks: [buildBlock('squat', [[30, 5]])] });
  const { id } = await createChallenge(alex, crew.id, SQUAT_GAIN);
  const workout = await logWorkout(alex, { blocks: [buildBlock('squat', [[375, 5]])] });
  expect(await listStandings(id)).toContain('Alex 402.5');

  await saveWorkout(alex, editSet(workout, { weightKg: 37.5 }));
  expect(await listStandings(id)).toContain('Alex 8.75');
  await deleteWorkout(alex, workout.id);
  expect(await listStandings(id)).toContain('Alex 0');
});

test('crew_goal finishes as soon as everyone reaches the target, and has no winner otherwise', async () => {
  const { alex, jo, sam, crew, logWorkout, listStandings } = await createScenario(server);
  const reached = await createChallenge(alex, crew.id, { type: 'crew_goal', target: 1 });
  const missed = await createChallenge(alex, crew.id, { type: 'crew_goal', target: 2 });
  for (const user of [alex, alex, jo]) await logWorkout(user);
  expect((await getChallenge(alex, reached.id)).status).toBe('active');

  await logWorkout(sam);
  expect(await listStandings(reached.id)).toEqual(['Alex 2 winner', 'Jo 1 winner', 'Sam 1 winner']);
  server.clock.setTime(END_TIME);
  expect(await listStandings(missed.id)).toEqual(['Alex 2', 'Jo 1', 'Sam 1']);
});

test('a score change emits challenge:update to the crew', async () => {
  const { alex, jo, crew, logWorkout } = await createScenario(server);
  const { id } = await createChallenge(alex, crew.id);
  const updates = await recordServerEvents(jo, 'challenge:update');
  await logWorkout(alex);
  await expect.poll(() => updates).toEqual([{ challengeId: id, opponentId: null }]);
});

test('percent scoring reverses a result in kg, and no field that 1.0.0 labels as kg holds a percentage', async () => {
  const { alex, jo, crew, logWorkout, listStandings, listPosts } = await createScenario(server);
  await logWorkout(alex, { ...buildSquatFields(115), startedAt: TEST_START_TIME - DAY_MS });
  await logWorkout(jo, { ...buildSquatFields(46), startedAt: TEST_START_TIME - DAY_MS });
  const inKg = await createChallenge(alex, crew.id, SQUAT_GAIN);
  const inPercent = await createChallenge(alex, crew.id, { ...SQUAT_GAIN, scoring: 'percent' });
  await logWorkout(alex, buildSquatFields(120));
  await logWorkout(jo, buildSquatFields(49));
  server.clock.setTime(END_TIME);
  await server.runJobs();

  expect(await listStandings(inKg.id)).toEqual(['Alex 6 winner', 'Jo 3.6', 'Sam 0']);
  expect(await listStandings(inPercent.id)).toEqual(['Jo 3.6 winner', 'Alex 6', 'Sam 0']);
  const { entries } = await getChallenge(alex, inPercent.id);
  expect(entries.map(({ scorePercent }) => scorePercent)).toEqual([6.5, 4.3, 0]);
  expect(
    (await listPosts()).find(
      ({ phase, terms }) => phase === 'result' && terms.scoring === 'percent',
    ),
  ).toMatchObject({ winnerIds: [jo.id], winningScore: 0, winningPercent: 6.5 });
});

test('a repeated creation applies another scoring, and keeps an omitted one', async () => {
  const { alex, crew } = await createScenario(server);
  const { id, scoring } = await createChallenge(alex, crew.id, SQUAT_GAIN);
  expect(scoring).toBe('absolute');
  await createChallenge(alex, crew.id, { ...SQUAT_GAIN, scoring: 'percent' }, id);
  expect((await createChallenge(alex, crew.id, SQUAT_GAIN, id)).scoring).toBe('percent');
  expect((await createChallenge(alex, crew.id, {}, id)).scoring).toBe('absolute');
});
