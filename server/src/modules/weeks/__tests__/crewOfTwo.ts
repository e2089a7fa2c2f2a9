import { addDays } from '@rackmates/core/rules/calendar';
import { createCrew } from '../../../../../test/support/crews';
import { listCrewPosts } from '../../../../../test/support/messages';
import type { TestServer } from '../../../../../test/support/testServer';
import {
  getWeekStatus,
  listClosedWeeks,
  saveCountedWorkout,
} from '../../../../../test/support/weeks';

/** The week of `TEST_START_TIME`, and the three after it. As times they are Monday 00:00 UTC. */
export const [WEEK_1, WEEK_2, WEEK_3, WEEK_4] = [
  '2027-01-04',
  '2027-01-11',
  '2027-01-18',
  '2027-01-25',
];

export async function createCrewOfTwo(
  server: TestServer,
  { weeklyGoal = 1, timeZones = ['UTC', 'UTC'], allowsAwayWeeks = false } = {},
) {
  const owner = await server.createUser({ timeZone: timeZones[0] });
  const member = await server.createUser({ timeZone: timeZones[1] });
  const crew = await createCrew(owner, [member], { weeklyGoal, allowsAwayWeeks });
  return {
    crew,
    owner,
    member,
    /** Moves the clock to the week's Thursday, when both members log a workout. */
    async meetGoal(weekStart: string) {
      const thursday = addDays(weekStart, 3);
      server.clock.setTime(thursday);
      await Promise.all([owner, member].map((user) => saveCountedWorkout(user, thursday)));
    },
    getStreak: async () => (await getWeekStatus(owner, crew.id)).streakWeeks,
    listOutcomes: async () => (await listClosedWeeks(owner, crew.id)).map(({ outcome }) => outcome),
    listStreakPosts: async () =>
      (await listCrewPosts(owner, crew.id, 'streak')).map(({ post }) => post),
  };
}
