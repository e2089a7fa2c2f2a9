import { startJobScheduler } from '@rackmates/server/infrastructure/jobs';
import { listScheduledJobs } from '@rackmates/server/jobs';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { resolve } from 'node:path';
import { seedDatabase } from '../seed/seedDatabase';
import { TEST_EMAILS, TEST_PASSWORD } from '../seed/testLogins';
import { getDevDatabaseName, prepareDatabase } from '../server/databases';
import { startDevServer } from '../server/devServer';

/** The oldest version that Expo supports. */
const MIN_NODE_VERSION = '22.13';

const { DEV_HOST = '127.0.0.1', DEV_API_PORT = '3000', DEV_APP_PORT = '8081' } = process.env;
const appUrl = `http://localhost:${DEV_APP_PORT}`;
const databaseName = getDevDatabaseName();
const dataDirectory = resolve('.data', databaseName);
const clockOffsetPath = resolve(dataDirectory, 'clock-offset-ms');
const incompleteSeedMarkerPath = resolve(dataDirectory, 'incomplete-seed');

async function exitUnlessPortIsFree(
  variableName: string,
  host: string,
  port: string,
): Promise<void> {
  const probe = createServer().listen(Number(port), host);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    console.error(
      `Cannot listen on ${host}:${port} (${error.code}); set ${variableName} to a free port.`,
    );
    process.exit(1);
  });
  await once(probe.close(), 'close');
}

if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0)
  console.warn(`Node 24 is needed, found ${process.version}; continuing, but Expo may fail.`);

await exitUnlessPortIsFree('DEV_API_PORT', DEV_HOST, DEV_API_PORT);
await exitUnlessPortIsFree('DEV_APP_PORT', 'localhost', DEV_APP_PORT);

const server = await startDevServer({
  databaseUrl: await prepareDatabase(databaseName),
  mediaDirectory: resolve(dataDirectory, 'media'),
  config: {
    host: DEV_HOST,
    port: Number(DEV_API_PORT),
    appLinkPrefix: `${appUrl}/`,
    corsOrigins: [appUrl, `http://127.0.0.1:${DEV_APP_PORT}`],
  },
  onMail: ({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}\n${text}`),
});
const { clock, services } = server;

// The previous run was stopped while seeding, so these tables hold only part of the seed data.
if (existsSync(incompleteSeedMarkerPath))
  await services.pool.query('TRUNCATE users, crews CASCADE');

if (await services.database.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
  // Stored data may lie in the future after the clock was advanced, so the offset outlives a restart.
  clock.advanceTime(Number(await readFile(clockOffsetPath, 'utf8').catch(() => 0)));
} else {
  console.log(`Seeding ${databaseName}…`);
  await writeFile(incompleteSeedMarkerPath, '');
  await seedDatabase(server, Intl.DateTimeFormat().resolvedOptions().timeZone);
  await rm(incompleteSeedMarkerPath);
  clock.setTime(Date.now());
}

const stopJobScheduler = await startJobScheduler(
  listScheduledJobs(services),
  services.config.databaseUrl,
  services.logger,
);
const bundler = spawn('expo', ['start', 'dev', '--web', '--localhost', '--port', DEV_APP_PORT], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: {
    ...process.env,
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_URL: server.url,
  },
});
// Without a terminal, the bundler prints no QR code or menu over the addresses below.
bundler.stdout.pipe(process.stdout);

console.log(`
  App          ${appUrl}
  API          ${server.url}/openapi.json
  Mail inbox   ${server.url}/dev/inbox
  Test logins  ${TEST_EMAILS.join(', ')}
  Password     ${TEST_PASSWORD}

  Ctrl-C stops everything.
`);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => bundler.kill());
const [exitCode] = (await once(bundler, 'exit')) as [number | null];
await writeFile(clockOffsetPath, String(clock.getOffsetMs()));
await stopJobScheduler();
await server.close();
process.exit(exitCode ?? 0);
