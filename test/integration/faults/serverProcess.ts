import { createDirectoryMediaStorage } from '@rackmates/server/infrastructure/mediaStorage';
import { createSeededRandom } from '../../../dev/seed/seededRandom';
import { createAdjustableClock } from '../../../dev/server/adjustableClock';
import { startDevServer } from '../../../dev/server/devServer';
import { reportListening } from '../../support/childServer';

const MEDIA_WRITE_FAILURE_RATE = 0.15;
/** The clients compress hours of use into seconds. */
const UNREACHABLE_LIMIT = 1e9;

const { DATABASE_URL = '', MEDIA_DIRECTORY = '', SMTP_URL, CLOCK_OFFSET_MS, SEED } = process.env;
const random = createSeededRandom(Number(SEED));
const mediaStorage = createDirectoryMediaStorage(MEDIA_DIRECTORY);
const clock = createAdjustableClock();
clock.advanceTime(Number(CLOCK_OFFSET_MS));

const server = await startDevServer({
  databaseUrl: DATABASE_URL,
  mediaDirectory: MEDIA_DIRECTORY,
  clock,
  config: {
    smtpUrl: SMTP_URL,
    logLevel: 'silent',
    maxRequestsPerMinute: UNREACHABLE_LIMIT,
    maxMessagesPerMinute: UNREACHABLE_LIMIT,
  },
  standIns: {
    mediaStorage: {
      ...mediaStorage,
      async writeFile(fileName, content) {
        if (random.nextFloat() < MEDIA_WRITE_FAILURE_RATE)
          throw new Error('Injected write failure');
        await mediaStorage.writeFile(fileName, content);
      },
    },
  },
});
reportListening(server.url);
