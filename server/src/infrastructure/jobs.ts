import { PgBoss } from 'pg-boss';
import type { Logger } from './logger';

/** pg-boss skips missed runs, so a job finds all of its due work itself and is idempotent. */
export interface ScheduledJob {
  name: string;
  cron: string;
  runJob: () => Promise<void>;
}

/** Runs `jobs` on their schedules, each on one node at a time. Returns a function that stops them. */
export async function startJobScheduler(
  jobs: readonly ScheduledJob[],
  databaseUrl: string,
  logger: Logger,
): Promise<() => Promise<void>> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2 });
  boss.on('error', (error) => logger.error({ err: error }, 'job scheduler failed'));
  await boss.start();
  for (const { name, cron, runJob } of jobs) {
    await boss.createQueue(name, { policy: 'stately' });
    await boss.schedule(name, cron);
    await boss.work(name, () =>
      runJob().catch((error: unknown) => logger.error({ err: error, job: name }, 'job failed')),
    );
    // Runs the work that became due during downtime, before the next scheduled run.
    await boss.send(name);
  }
  return () => boss.stop();
}

export async function runJobsNow(jobs: readonly ScheduledJob[]): Promise<void> {
  for (const job of jobs) await job.runJob();
}
