import { profileRoutes } from '@rackmates/core/models/profiles';
import { recordRoutes } from '@rackmates/core/models/records';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { buildStrongCsv } from '../../../../../test/factories/history';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { deleteCard, postCard } from '../../../../../test/support/cards';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import { getProfile, importHistory } from '../../../../../test/support/history';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

function listHistory(viewer: TestUser, userId: string, query = {}) {
  return viewer.callRoute(profileRoutes.listHistory, { params: { userId }, query });
}

function getComparison(viewer: TestUser, userId: string) {
  const query = { lift: 'bench', range: '3m' } as const;
  return viewer.callRoute(profileRoutes.getComparison, { params: { userId }, query });
}

test('a crew-mate reads ranks, records and posted cards, nothing private, and nothing after leaving', async () => {
  const owner = await server.createUser({ bodyweightKg: 73.21 });
  const mate = await server.createUser();
  const crew = await createCrew(owner, [mate]);
  const finishWorkout = () => {
    const blocks = [buildBlock('bench-press', [[60, 8]], { note: 'private' })];
    return saveWorkout(owner, buildWorkout({ note: 'private', blocks }));
  };
  const [posted, deleted] = [await finishWorkout(), await finishWorkout(), await finishWorkout()];
  await postCard(owner, posted.id, { caption: 'Easy' });
  await deleteCard(owner, deleted.id);

  const sendReadRequests = () =>
    [getProfile, listHistory, getComparison].map((read) => read(mate, owner.id));
  const responses = await Promise.all(sendReadRequests());
  expect(responses).toMatchObject([
    { workoutCount: 3, ranks: [{ lift: 'bench', tier: 3, e1rmKg: 76 }] },
    { items: [{ workoutId: posted.id, card: { caption: 'Easy' } }] },
    { ownPoints: [] },
  ]);
  expect(JSON.stringify(responses)).not.toMatch(/private|73\.21|@|bodyweightKg|remaining/);
  expect((await listHistory(owner, owner.id)).items).toHaveLength(3);

  await leaveCrew(mate, crew.id);
  const refusal = { reason: { code: 'not_found' } };
  expect(await Promise.allSettled(sendReadRequests())).toMatchObject([refusal, refusal, refusal]);
});

test('history pages list every workout once, also with equal start times', async () => {
  const user = await server.createUser();
  const workouts = Array.from({ length: 22 }, () => buildWorkout());
  for (const workout of workouts) await saveWorkout(user, workout);
  const expectedIds = workouts
    .map(({ id }) => id)
    .sort()
    .reverse();

  const params = { exerciseId: 'bench-press' };
  for (const readPage of [
    (query: object) => listHistory(user, user.id, query),
    (query: object) => user.callRoute(profileRoutes.listExerciseSessions, { params, query }),
  ]) {
    const firstPage = await readPage({});
    const secondPage = await readPage({ cursor: firstPage.nextCursor });
    const items = [...firstPage.items, ...secondPage.items];
    expect(items.map(({ workoutId }) => workoutId)).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
    await expect(readPage({ cursor: '1_2' })).rejects.toMatchObject({ code: 'invalid_input' });
  }
});

test('a workout belongs to the date in its own time zone', async () => {
  const user = await server.createUser();
  const startedAt = Date.parse('2026-12-31T10:30Z');
  await saveWorkout(user, buildWorkout({ startedAt, timeZone: 'Pacific/Kiritimati' }));
  const listActivity = (fromDate: string, toDate: string) =>
    user.callRoute(profileRoutes.listActivity, { query: { fromDate, toDate } });

  expect(await listActivity('2026-12-01', '2026-12-31')).toEqual([]);
  expect(await listActivity('2027-01-01', '2027-01-31')).toMatchObject([
    { date: '2027-01-01', volumeKg: 1440 },
  ]);
  expect((await listHistory(user, user.id, { date: '2027-01-01' })).items).toHaveLength(1);
  await expect(listActivity('2020-01-01', '2027-01-01')).rejects.toThrow('at most 100 days');
});

test('six recent workouts and one that is 400 days old give seven points', async () => {
  const user = await server.createUser();
  for (const ageDays of [400, 11, 9, 7, 5, 3, 1]) {
    await saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - ageDays * DAY_MS }));
  }
  const points = await user.callRoute(profileRoutes.getExerciseTrend, {
    params: { exerciseId: 'bench-press' },
    query: { type: 'e1rm', range: 'all' },
  });
  expect(points).toHaveLength(7);
});

test('a long trend is a bounded sample with its peak and latest workout, and a short one is complete', async () => {
  const user = await server.createUser();
  await importHistory(user, buildStrongCsv({ workoutCount: 1201, intervalMs: DAY_MS }));
  const blocks = [buildBlock('bench-press', [[150, 6]])];
  await saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - 499.5 * DAY_MS, blocks }));

  const points = await user.callRoute(profileRoutes.getExerciseTrend, {
    params: { exerciseId: 'bench-press' },
    query: { type: 'e1rm', range: 'all' },
  });
  expect(points.length).toBeLessThanOrEqual(97);
  expect(Math.max(...points.map(({ value }) => value))).toBe(180);
  expect(points.at(-1)?.startedAt).toBe(TEST_START_TIME - DAY_MS);
  expect((await getComparison(user, user.id)).ownPoints).toHaveLength(31);
});

test('a device receives the standing record and the one before its recent workouts', async () => {
  const user = await server.createUser();
  for (let index = 1; index <= 25; index += 1) {
    const blocks = [buildBlock('pull-up', [[0, index]])];
    await saveWorkout(user, buildWorkout({ startedAt: index * DAY_MS, blocks }));
  }
  const { records, ...summary } = await user.callRoute(recordRoutes.getRecords);
  expect(summary).toMatchObject({ workoutCount: 25, recentSince: 6 * DAY_MS });
  expect(summary.recentWorkoutIds).toHaveLength(20);
  expect(new Set(records.map(({ value }) => value))).toEqual(new Set([5, 6, 25]));
});

test('training partners are the crew-mates of a joined workout, for its host and for each joiner', async () => {
  const [host, first, second] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  const crew = await createCrew(host, [first, second]);
  const { id: joinedWorkoutId } = await saveWorkout(host, buildWorkout());
  await saveWorkout(host, buildWorkout());
  await saveWorkout(first, buildWorkout({ joinedWorkoutId }));
  await saveWorkout(second, buildWorkout({ joinedWorkoutId, status: 'active' }));
  const listPartners = async (user: TestUser) =>
    new Set(await user.callRoute(profileRoutes.listPartnerMonths));
  const buildRows = (...users: TestUser[]) =>
    new Set(users.map(({ id }) => ({ startDate: '2027-01-01', userId: id, workoutCount: 1 })));

  expect(await listPartners(host)).toEqual(buildRows(first, second));
  expect(await listPartners(first)).toEqual(buildRows(host, second));
  expect(await listPartners(second)).toEqual(buildRows());
  await leaveCrew(first, crew.id);
  expect(await listPartners(host)).toEqual(buildRows(second));
  expect(await listPartners(first)).toEqual(buildRows());
});

test('a comparison keeps a workout whose heaviest set is above 12 reps apart from the line', async () => {
  const user = await server.createUser();
  const blocks = [buildBlock('bench-press', [{ weightKg: 40 }, { reps: 13 }])];
  await saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - DAY_MS }));
  await saveWorkout(user, buildWorkout({ blocks }));
  expect(await getComparison(user, user.id)).toMatchObject({
    matePoints: [{ value: 76 }],
    mateHighRepPoints: [{ value: 84, weight: 60, weightReps: 13 }],
  });
});
