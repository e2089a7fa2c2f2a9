import { afterAll, expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { joinCrew } from '../../../../../test/support/crews';
import { startTestServer } from '../../../../../test/support/testServer';
import { closeWeeksAt, markAwayWeek, saveCountedWorkout } from '../../../../../test/support/weeks';
import { saveWorkout } from '../../../../../test/support/workouts';
import { createCrewOfTwo, WEEK_1, WEEK_2, WEEK_3 } from './crewOfTwo';

const server = await startTestServer();
afterAll(server.close);

test("the closing post totals the week's counted workouts, without those of a later member", async () => {
  const { crew, owner, member, meetGoal, listStreakPosts } = await createCrewOfTwo(server, {
    allowsAwayWeeks: true,
  });
  await meetGoal(WEEK_1);
  await closeWeeksAt(server, '2027-01-15');
  await markAwayWeek(member, WEEK_2);
  for (const [date, sets] of [
    ['2027-01-12', Array(3).fill([100, 5])],
    ['2027-01-13', Array(3).fill([50, 10])],
    ['2027-01-14', [[40, 10]]],
  ]) {
    const blocks = [buildBlock('bench-press', sets)];
    await saveWorkout(owner, buildWorkout({ startedAt: Date.parse(date), blocks }));
  }
  server.clock.setTime(WEEK_3);
  const laterMember = await server.createUser();
  await saveCountedWorkout(laterMember, WEEK_2);
  await joinCrew(laterMember, crew);
  await closeWeeksAt(server, WEEK_3);

  expect((await listStreakPosts())[1]).toEqual({
    kind: 'streak',
    weekStart: WEEK_2,
    outcome: 'met',
    previousStreakWeeks: 1,
    streakWeeks: 2,
    recap: {
      workoutCount: 2,
      volumeKg: 3000,
      recordCount: 1,
      requiredCount: 1,
      metCount: 1,
      awayCount: 1,
      previousBestStreakWeeks: 1,
    },
  });
});
