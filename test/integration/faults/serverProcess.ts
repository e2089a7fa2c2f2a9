import { createDirectoryMediaStorage } from '@rackmates/server/infrastructure/mediaStorage';
import { createSeededRandom } from '../../../dev/seed/seededRandom';
import { createAdjustableClock } from '../../../dev/server/adjustableClock';
import { startDevServer } from '../../../dev/server/devServer';
import { reportListening } from '../../support/childServer';

const MEDIA_WRITE_FAILURE_RATE = 0.15;
/** The clients compress hours of use into seconds. */
const UNREACHABLE_LIMIT = 1e9;

const mediaDirectory = process.env.MEDIA_DIRECTORY ?? '';
const random = createSeededRandom(Number(process.env.SEED));
const mediaStorage = createDirectoryMediaStorage(mediaDirectory);
const clock = createAdjustableClock();
clock.advanceTime(Number(process.env.CLOCK_OFFSET_MS));

const server = await startDevServer({
  databaseUrl: process.env.DATABASE_URL ?? '',
  mediaDirectory,
  clock,
  config: {
    smtpUrl: process.env.SMTP_URL,
    logLevel: 'silent',
    maxRequestsPerMinute: UNREACHABLE_LIMIT,
    maxMessagesPerMinute: UNREACHABLE_LIMIT,
  },
  standIns: {
    mediaStorage: {
      ...mediaStorage,
      async writeFile(fileName, content) {
        if (random.nextFloat() < MEDIA_WRITE_FAILURE_RATE) {
          throw new Error('Injected write failure');
        }
        await mediaStorage.writeFile(fileName, content);
      },
    },
  },
});
reportListening(server.url);
