import { buildApp } from './app';
import { loadConfigOrExit } from './environment';
import { migrateDatabase } from './infrastructure/database/migrate';
import { createInfrastructure } from './infrastructure/infrastructure';
import { startJobScheduler } from './infrastructure/jobs';
import { joinCluster } from './infrastructure/realtime/cluster';
import { listenForReconnectRequests } from './infrastructure/realtime/reconnectRequests';
import { listScheduledJobs } from './jobs';

const SHUTDOWN_TIMEOUT_MS = 45_000;

const config = loadConfigOrExit();
const { databaseUrl, redisUrl, host, port } = config;
const infrastructure = await createInfrastructure(config);
const { database, logger, realtime } = infrastructure;
await migrateDatabase(database);

const { http, services } = await buildApp(infrastructure);
const leaveCluster = redisUrl ? await joinCluster(realtime.io, redisUrl, logger) : undefined;
const stopListening = await listenForReconnectRequests(realtime.io, databaseUrl, logger);
const stopJobScheduler = await startJobScheduler(listScheduledJobs(services), databaseUrl, logger);

// The listeners stay, because npm forwards a signal that the process group has already received.
const shutdownSignal = new Promise((resolve) =>
  process.on('SIGTERM', resolve).on('SIGINT', resolve),
);
await http.listen({ host, port });

logger.info({ signal: await shutdownSignal }, 'shutting down');
setTimeout(() => {
  logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS).unref();
// Closing would otherwise wait for the idle connection that a running request leaves behind.
http.server.keepAliveTimeout = 1;
// Running requests and jobs still emit events, so the node leaves the cluster after them.
await Promise.all([http.close(), stopJobScheduler()]);
await Promise.all([leaveCluster?.(), stopListening()]);
logger.info('shutdown complete');
