import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@rackmates/core/models/errors';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Infrastructure } from '../infrastructure';

/** The route is public, so its callers share one write to the media storage per interval. */
const MEDIA_PROBE_INTERVAL_MS = 1000;
const MEDIA_PROBE_TIMEOUT_MS = 5000;

type HealthDependencies = Pick<Infrastructure, 'clock' | 'database' | 'logger' | 'mediaStorage'>;

/** Returns a function that resolves whether a file can be written and deleted. */
function createMediaProbe(dependencies: HealthDependencies): () => Promise<boolean> {
  const { clock, logger, mediaStorage } = dependencies;
  // The media clean-up deletes a file of this form if the process dies before it does.
  const fileName = `${randomUUID()}.probe`;
  let latestProbe = Promise.resolve(false);
  let nextProbeAt = 0;

  async function runProbe(): Promise<boolean> {
    nextProbeAt = Infinity;
    try {
      await mediaStorage.writeFile(fileName, Buffer.from('ready'));
      await mediaStorage.deleteFile(fileName);
      return true;
    } catch (error) {
      logger.error({ err: error }, 'media probe failed');
      return false;
    } finally {
      nextProbeAt = clock.now() + MEDIA_PROBE_INTERVAL_MS;
    }
  }

  return () => {
    if (clock.now() >= nextProbeAt) latestProbe = runProbe();
    return Promise.race([latestProbe, setTimeout(MEDIA_PROBE_TIMEOUT_MS, false, { ref: false })]);
  };
}

export function registerHealthRoutes(app: FastifyInstance, dependencies: HealthDependencies): void {
  const isMediaWritable = createMediaProbe(dependencies);
  const options = { logLevel: 'warn', schema: { hide: true } } as const;
  app.get('/health/live', options, () => ({ status: 'ok' }));
  app.get('/health/ready', options, async () => {
    await sql`SELECT 1`.execute(dependencies.database).catch(() => {
      throw new ApiError('service_unavailable', 'The database is unreachable');
    });
    if (!(await isMediaWritable())) {
      throw new ApiError('service_unavailable', 'The media storage is not writable');
    }
    return { status: 'ok' };
  });
}
