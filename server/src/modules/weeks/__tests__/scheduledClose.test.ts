import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/testServer';
import { startJobScheduler } from '../../../infrastructure/jobs';
import { listScheduledJobs } from '../../../jobs';
import { createCrewOfTwo, WEEK_1, WEEK_2 } from './crewOfTwo';

const server = await startTestServer();
afterAll(server.close);

const { services } = server;
const startScheduler = () =>
  startJobScheduler(listScheduledJobs(services), services.config.databaseUrl, services.logger);
const listJobRows = async (tableName: string) =>
  (await services.pool.query(`SELECT * FROM pgboss.${tableName} WHERE name = 'close-weeks'`)).rows;

test('the schedulers of two nodes close a week that ended during downtime once, and schedule the next runs', async () => {
  const { meetGoal, listOutcomes, listStreakPosts } = await createCrewOfTwo(server);
  await meetGoal(WEEK_1);
  server.clock.setTime(WEEK_2);
  expect(await listStreakPosts()).toEqual([]);

  const stopFunctions = await Promise.all([startScheduler(), startScheduler()]);
  try {
    await expect
      .poll(() => listJobRows('job'), { timeout: 30_000 })
      .toContainEqual(expect.objectContaining({ state: 'completed' }));
  } finally {
    await Promise.all(stopFunctions.map((stopScheduler) => stopScheduler()));
  }

  expect(await listStreakPosts()).toMatchObject([{ weekStart: WEEK_1, streakWeeks: 1 }]);
  expect(await listOutcomes()).toEqual(['met']);
  expect(await listJobRows('schedule')).toMatchObject([{ cron: '* * * * *' }]);
});
