import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { joinCrew } from '../../../../../test/support/crews';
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
import { createCrewOfTwo, WEEK_1, WEEK_2, WEEK_3, WEEK_4 } from './crewOfTwo';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.setTime(TEST_START_TIME));

/** Both members meet week 1, and only the owner logs a workout in week 2. */
async function createCrewWithMissingWorkout() {
  const fixture = await createCrewOfTwo(server);
  await fixture.meetGoal(WEEK_1);
  await closeWeeksAt(server, WEEK_2);
  await saveCountedWorkout(fixture.owner, WEEK_2);
  return fixture;
}

test('a workout that syncs within 7 days of the close restores the streak, earns the drop and posts once', async () => {
  const { member, getStreak, listStreakPosts } = await createCrewWithMissingWorkout();
  await closeWeeksAt(server, WEEK_3);
  expect(await getStreak()).toBe(0);

  server.clock.setTime('2027-01-24T23:50Z');
  await Promise.all([saveCountedWorkout(member, WEEK_2), saveCountedWorkout(member, WEEK_2)]);
  expect(await getStreak()).toBe(2);
  expect((await listDrops(member)).map(({ weekStart }) => weekStart)).toEqual([WEEK_2, WEEK_1]);
  expect(await listStreakPosts()).toMatchObject([
    { outcome: 'met' },
    { outcome: 'missed' },
    { outcome: 'restored', weekStart: WEEK_2, previousStreakWeeks: 0, streakWeeks: 2 },
  ]);
});

test('a workout that syncs over 7 days after the close changes nothing', async () => {
  const { member, listOutcomes } = await createCrewWithMissingWorkout();
  await closeWeeksAt(server, WEEK_3);
  server.clock.setTime('2027-01-25T00:10Z');
  await saveCountedWorkout(member, WEEK_2);
  expect(await listOutcomes()).toEqual(['met', 'missed']);
  expect(await listDrops(member)).toMatchObject([{ weekStart: WEEK_1 }]);
});

test('restoring a week also corrects the streak of the weeks closed after it', async () => {
  const { crew, member, meetGoal, getStreak } = await createCrewWithMissingWorkout();
  await meetGoal(WEEK_3);
  await closeWeeksAt(server, WEEK_4);
  expect(await getStreak()).toBe(1);

  await saveCountedWorkout(member, WEEK_2);
  expect((await listClosedWeeks(member, crew.id)).map(({ streakWeeks }) => streakWeeks)).toEqual([
    1, 2, 3,
  ]);
  expect(await getStreak()).toBe(3);
});

test('a workout that syncs concurrently with the close counts in either order', async () => {
  const { member, getStreak } = await createCrewWithMissingWorkout();
  await Promise.all([closeWeeksAt(server, WEEK_3), saveCountedWorkout(member, WEEK_2)]);
  expect(await getStreak()).toBe(2);
});

test('a workout left active across the close restores the streak when it auto-finishes', async () => {
  const { member, getStreak } = await createCrewWithMissingWorkout();
  const startedAt = server.clock.now();
  server.clock.advanceTime(HOUR_MS);
  const workout = await saveWorkout(
    member,
    buildWorkout({ status: 'active', startedAt, lastActivityAt: server.clock.now() }),
  );
  await closeWeeksAt(server, WEEK_3);
  expect(await getStreak()).toBe(0);

  await server.services.workouts.autoFinishWorkout(member.id, workout);
  expect(await getStreak()).toBe(2);
});

test('a late workout is compared with the goal of its own week', async () => {
  const { crew, owner, member, getStreak } = await createCrewWithMissingWorkout();
  await updateWeeklyGoal(owner, crew.id, 5);
  await closeWeeksAt(server, WEEK_3);
  await saveCountedWorkout(member, WEEK_2);
  expect(await getStreak()).toBe(2);
});

test('deleting a workout revokes neither a met week nor its drop', async () => {
  const { member, getStreak } = await createCrewWithMissingWorkout();
  const workout = await saveCountedWorkout(member, WEEK_2);
  await closeWeeksAt(server, WEEK_3);
  await deleteWorkout(member, workout.id);
  expect(await getStreak()).toBe(2);
  expect(await listDrops(member)).toHaveLength(2);
});

test('a workout from the week before joining earns no drop', async () => {
  const { crew } = await createCrewWithMissingWorkout();
  const newMember = await server.createUser();
  await joinCrew(newMember, crew);
  await saveCountedWorkout(newMember, WEEK_1);
  expect(await listDrops(newMember)).toEqual([]);
});

test('the status names the streak that a missed week ended, until the streak is restored', async () => {
  const { crew, member } = await createCrewWithMissingWorkout();
  const statuses = await recordServerEvents(member, 'week:update');
  const endedStreak = { streakWeeks: 1, missedWeekStart: WEEK_2 };
  await closeWeeksAt(server, WEEK_3);
  expect((await getWeekStatus(member, crew.id)).endedStreak).toEqual(endedStreak);

  await saveCountedWorkout(member, WEEK_2);
  await expect
    .poll(() => statuses.map((status) => status.endedStreak))
    .toEqual([endedStreak, null]);
});
