import { once } from 'node:events';
import { buildApp } from './app';
import { parseConfig } from './infrastructure/config';
import { migrateDatabase } from './infrastructure/database/migrate';
import { createInfrastructure } from './infrastructure/infrastructure';
import { startJobScheduler } from './infrastructure/jobs';
import { listScheduledJobs } from './jobs';

const config = parseConfig(process.env);
const infrastructure = await createInfrastructure(config);
const { database, logger } = infrastructure;
await migrateDatabase(database);

const { http, services } = await buildApp(infrastructure);
const stopJobScheduler = await startJobScheduler(
  listScheduledJobs(services),
  config.databaseUrl,
  logger,
);
await http.listen({ host: config.host, port: config.port });

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('shutting down');
await stopJobScheduler();
await http.close();
