import { DAY_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { createChallenge, getChallenge } from '../../../../../test/support/challenges';
import { leaveCrew } from '../../../../../test/support/crews';
import { startTestServer } from '../../../../../test/support/testServer';
import { deleteWorkout } from '../../../../../test/support/workouts';
import { createScenario, END_TIME } from './scenario';

const server = await startTestServer();
afterAll(server.close);

/** Sam's workout reached the goal three days ago. */
async function createReachedGoal() {
  const scenario = await createScenario(server);
  const { alex, jo, sam, crew, logWorkout, listPosts } = scenario;
  const { id } = await createChallenge(alex, crew.id, { type: 'crew_goal', target: 1 });
  for (const user of [alex, jo]) await logWorkout(user);
  const decidingWorkout = await logWorkout(sam);
  server.clock.advanceTime(3 * DAY_MS);
  return {
    ...scenario,
    id,
    deleteDecidingWorkout: () => deleteWorkout(sam, decidingWorkout.id),
    getStatus: async () => (await getChallenge(alex, id)).status,
    listResultPosts: async () => (await listPosts()).filter(({ phase }) => phase === 'result'),
  };
}

test('deleting the deciding workout reopens the goal for the remaining members, who can reach it again', async () => {
  const goal = await createReachedGoal();
  await leaveCrew(goal.jo, goal.crew.id);
  await goal.deleteDecidingWorkout();
  expect(await goal.getStatus()).toBe('active');
  expect(await goal.listResultPosts()).toEqual([]);

  await goal.logWorkout(goal.sam);
  expect(await goal.listStandings(goal.id)).toEqual(['Alex 1 winner', 'Sam 1 winner']);
  expect(await goal.listResultPosts()).toMatchObject([{ winnerIds: { length: 2 } }]);
});

test('without a free slot the goal ends as not reached', async () => {
  const goal = await createReachedGoal();
  for (const user of [goal.alex, goal.jo, goal.sam]) {
    await createChallenge(user, goal.crew.id, { startDate: '2027-01-09' });
  }
  await goal.deleteDecidingWorkout();
  expect(await goal.getStatus()).toBe('finished');
  expect(await goal.listStandings(goal.id)).toEqual(['Alex 1', 'Jo 1', 'Sam 0']);
  expect(await goal.listResultPosts()).toMatchObject([{ winnerIds: [] }]);
});

test('the goal stays reached when a later workout replaces the deleted one', async () => {
  const goal = await createReachedGoal();
  await goal.logWorkout(goal.sam);
  await goal.deleteDecidingWorkout();
  expect(await goal.listStandings(goal.id)).toContain('Sam 1 winner');
});

test('the goal stays reached when the workout is deleted after the last day', async () => {
  const goal = await createReachedGoal();
  server.clock.setTime(END_TIME);
  await goal.deleteDecidingWorkout();
  expect(await goal.listStandings(goal.id)).toContain('Sam 1 winner');
});
