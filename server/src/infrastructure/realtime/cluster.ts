import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis } from 'ioredis';
import type { Server } from 'socket.io';
import type { Logger } from '../logger';

/** A sorted set of node ids, scored by the Redis time of their last heartbeat in seconds. */
export const HEARTBEATS_KEY = 'rackmates:heartbeats';
const HEARTBEAT_INTERVAL_MS = 3000;
const HEARTBEAT_TIMEOUT_SEC = 30;
const SOCKET_TIMEOUT_MS = 15_000;
const RECONNECT_DELAY_MS = 500;

async function connectRedis(redisUrl: string, logger: Logger): Promise<Redis> {
  const redis = new Redis(redisUrl, {
    // During an outage, commands fail at each attempt to reconnect instead of being queued.
    maxRetriesPerRequest: 0,
    retryStrategy: () => RECONNECT_DELAY_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  redis.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'));
  await once(redis, 'ready');
  return redis;
}

/**
 * Shares events with the other nodes, and returns a function that leaves the cluster.
 *
 * Events are lost while Redis is down, and when a node dies between a commit and its emit. After
 * either, every client is disconnected: on reconnecting it authenticates and fetches what it missed.
 */
export async function joinCluster(
  io: Server,
  redisUrl: string,
  logger: Logger,
): Promise<() => Promise<void>> {
  const nodeId = randomUUID();
  const redis = await connectRedis(redisUrl, logger);
  const logFailure = (error: unknown): void => logger.warn({ err: error }, 'Redis command failed');
  io.adapter(createAdapter(redis, { onlyPlaintext: true }));

  // A socket that cannot receive events would still report that it is connected.
  io.use((_, next) =>
    next(redis.status === 'ready' ? undefined : new Error('service_unavailable')),
  );
  redis.on('close', () => io.local.disconnectSockets(true));
  redis.on('ready', () => io.disconnectSockets(true));

  async function sendHeartbeat(): Promise<void> {
    // The adapter can resume the stream after a reconnect only once it has read an entry.
    io.to(nodeId).emit('heartbeat');
    const nowSec = Number((await redis.time())[0]);
    await redis.zadd(HEARTBEATS_KEY, nowSec, nodeId);
    const deadNodeCount = await redis.zremrangebyscore(
      HEARTBEATS_KEY,
      0,
      nowSec - HEARTBEAT_TIMEOUT_SEC,
    );
    if (deadNodeCount === 0) return;
    logger.warn(
      { deadNodeCount },
      'reconnecting all clients after a node stopped without shutdown',
    );
    io.disconnectSockets(true);
  }
  let latestHeartbeat = sendHeartbeat();
  await latestHeartbeat;
  const heartbeatTimer = setInterval(() => {
    latestHeartbeat = sendHeartbeat().catch((error: unknown) => {
      logFailure(error);
      // A Redis that refuses writes, being full or read-only, loses events like one that is down.
      if (redis.status === 'ready') redis.disconnect(true);
    });
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(heartbeatTimer);
    await latestHeartbeat;
    await io.of('/').adapter.close();
    // One more entry ends the adapter's blocking read, after which it closes its connection.
    io.to(nodeId).emit('shutdown');
    await redis.zrem(HEARTBEATS_KEY, nodeId).catch(logFailure);
    redis.disconnect();
  };
}
