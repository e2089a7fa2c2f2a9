import { afterAll, beforeEach, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { findCrew } from '../../../../../test/support/crews';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  closeWeeksAt,
  getWeekStatus,
  listClosedWeeks,
  listDrops,
  saveCountedWorkout,
  updateWeeklyGoal,
} from '../../../../../test/support/weeks';
import { deleteWorkout, saveWorkout } from '../../../../../test/support/workouts';
import { createCrewOfTwo, WEEK_1, WEEK_2, WEEK_3 } from './crewOfTwo';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.setTime(TEST_START_TIME));

test('a workout that starts on Monday 00:08 in Europe/Berlin counts in the new week', async () => {
  const { crew, owner } = await createCrewOfTwo(server, { timeZones: ['Europe/Berlin', 'UTC'] });
  server.clock.setTime('2027-01-10T23:55Z');
  await saveCountedWorkout(owner, '2027-01-11T00:08+01:00');
  const { members } = await getWeekStatus(owner, crew.id);
  expect(members[0]?.progress).toEqual([{ weekStart: WEEK_2, workoutCount: 1 }]);
  expect(await listDrops(owner)).toMatchObject([{ weekStart: WEEK_2 }]);
});

test('a workout under 10 minutes or with 2 done sets does not count', async () => {
  const { crew, owner } = await createCrewOfTwo(server);
  await saveWorkout(
    owner,
    buildWorkout({ startedAt: TEST_START_TIME - 599_000, endedAt: TEST_START_TIME }),
  );
  await saveWorkout(
    owner,
    buildWorkout({ blocks: [buildBlock('bench-press', [{}, {}, { done: false }])] }),
  );
  expect((await getWeekStatus(owner, crew.id)).members[0]?.progress).toEqual([]);
  expect(await listDrops(owner)).toEqual([]);
});

test('week:update carries the counts after a finish and a deletion, and no time zone', async () => {
  const { owner, member } = await createCrewOfTwo(server, { timeZones: ['Asia/Tokyo', 'UTC'] });
  const statuses = await recordServerEvents(member, 'week:update');
  const workout = await saveCountedWorkout(owner, WEEK_1);
  await deleteWorkout(owner, workout.id);

  await expect
    .poll(() => statuses.map(({ members }) => members[0]?.progress))
    .toEqual([[{ weekStart: WEEK_1, workoutCount: 1 }], []]);
  expect(statuses[1]!.revision).toBe(statuses[0]!.revision + 1);
  expect(JSON.stringify(statuses)).not.toContain('Tokyo');
});

test('a goal edit is pendingGoal until the week closes', async () => {
  const { crew, owner, meetGoal } = await createCrewOfTwo(server);
  const status = await updateWeeklyGoal(owner, crew.id, 4);
  expect(status.goalChanges).toEqual([{ effectiveWeekStart: WEEK_2, weeklyGoal: 4 }]);
  expect(await findCrew(owner, crew.id)).toMatchObject({ weeklyGoal: 1, pendingGoal: 4 });

  await meetGoal(WEEK_1);
  await closeWeeksAt(server, WEEK_2);
  expect(await findCrew(owner, crew.id)).toMatchObject({
    weeklyGoal: 4,
    pendingGoal: null,
    streakWeeks: 1,
  });
});

test('restoring the current goal cancels pendingGoal', async () => {
  const { crew, owner } = await createCrewOfTwo(server);
  await updateWeeklyGoal(owner, crew.id, 4);
  await updateWeeklyGoal(owner, crew.id, 1);
  expect(await findCrew(owner, crew.id)).toMatchObject({ weeklyGoal: 1, pendingGoal: null });
});

test('a goal edit does not apply to a week that one member has begun', async () => {
  const { crew, owner } = await createCrewOfTwo(server, { timeZones: ['UTC', 'Pacific/Auckland'] });
  await updateWeeklyGoal(owner, crew.id, 2);
  server.clock.setTime('2027-01-10T18:00Z');
  expect((await updateWeeklyGoal(owner, crew.id, 3)).goalChanges).toEqual([
    { effectiveWeekStart: WEEK_2, weeklyGoal: 2 },
    { effectiveWeekStart: WEEK_3, weeklyGoal: 3 },
  ]);
  await closeWeeksAt(server, '2027-01-25');
  expect((await listClosedWeeks(owner, crew.id)).map(({ weeklyGoal }) => weeklyGoal)).toEqual([
    1, 2, 3,
  ]);
});

test('only the owner edits the goal, and only members read the weeks', async () => {
  const { crew, member } = await createCrewOfTwo(server);
  const nonMember = await server.createUser();
  await expect(updateWeeklyGoal(member, crew.id, 2)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(updateWeeklyGoal(nonMember, crew.id, 2)).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(getWeekStatus(nonMember, crew.id)).rejects.toMatchObject({ code: 'not_found' });
  await expect(listClosedWeeks(nonMember, crew.id)).rejects.toMatchObject({ code: 'not_found' });
});

test.each([0, 15, 2.5])('weeklyGoal %d is refused with the limit', async (weeklyGoal) => {
  const { crew, owner } = await createCrewOfTwo(server);
  await expect(updateWeeklyGoal(owner, crew.id, weeklyGoal)).rejects.toThrow(
    `from 1 to 14, received ${weeklyGoal}`,
  );
});

test.each(['2027-02-30', '0000-01-01', 'yesterday'])('the cursor %s is refused', async (before) => {
  const { crew, owner } = await createCrewOfTwo(server);
  await expect(listClosedWeeks(owner, crew.id, before)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
