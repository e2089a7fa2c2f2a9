import { afterAll, beforeEach, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { joinCrew, leaveCrew } from '../../../../../test/support/crews';
import { startTestServer } from '../../../../../test/support/testServer';
import { closeWeeksAt, saveCountedWorkout } from '../../../../../test/support/weeks';
import { createCrewOfTwo, WEEK_1, WEEK_2, WEEK_3 } from './crewOfTwo';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.setTime(TEST_START_TIME));

test('a first week is met by two founders although a friend joins on Sunday', async () => {
  const { crew, meetGoal, getStreak, listOutcomes } = await createCrewOfTwo(server);
  await meetGoal(WEEK_1);
  server.clock.setTime('2027-01-10T18:00Z');
  await joinCrew(await server.createUser(), crew);
  await closeWeeksAt(server, WEEK_2);
  expect(await listOutcomes()).toEqual(['met']);
  expect(await getStreak()).toBe(1);
});

test('a first week with one member at the goal is neither met nor missed, until a second syncs', async () => {
  const { crew, owner, member, getStreak, listOutcomes, listStreakPosts } =
    await createCrewOfTwo(server);
  const friend = await server.createUser();
  await joinCrew(friend, crew);
  await saveCountedWorkout(owner, WEEK_1);
  await closeWeeksAt(server, WEEK_2);
  expect(await listOutcomes()).toEqual(['waiting']);
  expect(await listStreakPosts()).toEqual([]);

  await saveCountedWorkout(member, WEEK_1);
  expect(await getStreak()).toBe(1);
  await saveCountedWorkout(friend, WEEK_1);
  expect(await listStreakPosts()).toMatchObject([{ previousStreakWeeks: 0, streakWeeks: 1 }]);
});

test('leaving and rejoining within a week, even twice, does not excuse it', async () => {
  const { crew, owner, member, meetGoal, listOutcomes } = await createCrewOfTwo(server);
  await meetGoal(WEEK_1);
  await closeWeeksAt(server, WEEK_2);
  await saveCountedWorkout(owner, WEEK_2);
  for (const rejoinTime of ['2027-01-13T12:00Z', '2027-01-17T23:00Z']) {
    await leaveCrew(member, crew.id);
    server.clock.setTime(rejoinTime);
    await joinCrew(member, crew);
  }
  await closeWeeksAt(server, WEEK_3);
  expect(await listOutcomes()).toEqual(['met', 'missed']);
});

test('a member who returns in a later week is new again', async () => {
  const { crew, owner, member, listOutcomes } = await createCrewOfTwo(server);
  await leaveCrew(member, crew.id);
  await closeWeeksAt(server, '2027-01-16T12:00Z');
  await joinCrew(member, crew);
  await saveCountedWorkout(owner, WEEK_2);
  await closeWeeksAt(server, WEEK_3);
  expect(await listOutcomes()).toEqual(['waiting', 'met']);
});
