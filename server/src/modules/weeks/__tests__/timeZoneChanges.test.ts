import { summarizeCrewWeek } from '@rackmates/core/rules/crewWeek';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { updateProfile } from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import {
  closeWeeksAt,
  getWeekStatus,
  listDrops,
  saveCountedWorkout,
  updateWeeklyGoal,
} from '../../../../../test/support/weeks';
import { createCrewOfTwo, WEEK_1, WEEK_2 } from './crewOfTwo';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.setTime(TEST_START_TIME));

async function changeTimeZone(user: TestUser, timeZone: string): Promise<void> {
  user.timeZone = timeZone;
  await updateProfile(user, { timeZone });
}

test('a Sunday workout stays in its week when the member moves to a zone where it started on Monday', async () => {
  const { owner, member, listOutcomes } = await createCrewOfTwo(server, {
    timeZones: ['UTC', 'America/New_York'],
  });
  server.clock.setTime('2027-01-10T18:00Z');
  for (const user of [owner, member]) await saveCountedWorkout(user, '2027-01-10T17:00Z');
  await changeTimeZone(member, 'Asia/Tokyo');
  await closeWeeksAt(server, WEEK_2);
  expect(await listOutcomes()).toEqual(['met']);
});

test("a member who moves west into a closed week sees that week's goal and can still meet it", async () => {
  const { crew, owner, member, meetGoal, getStreak } = await createCrewOfTwo(server, {
    weeklyGoal: 2,
  });
  await meetGoal(WEEK_1);
  await saveCountedWorkout(owner, WEEK_1);
  await updateWeeklyGoal(owner, crew.id, 1);
  await closeWeeksAt(server, '2027-01-10T19:00-08:00');
  await changeTimeZone(member, 'America/Los_Angeles');

  const viewer = { userId: member.id, localDate: '2027-01-10', workoutCount: 1 };
  expect(summarizeCrewWeek(crew, await getWeekStatus(member, crew.id), viewer)).toMatchObject({
    weekStart: WEEK_1,
    weeklyGoal: 2,
    pendingGoal: 1,
    viewer: { isMet: false },
  });
  await saveCountedWorkout(member, '2027-01-10T18:00-08:00');
  expect(await getStreak()).toBe(1);
  expect(await listDrops(member)).toMatchObject([{ weekStart: WEEK_1 }]);
});
