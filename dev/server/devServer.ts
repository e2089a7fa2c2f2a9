import { buildApp, type App } from '@rackmates/server/app';
import { parseConfig, type Config } from '@rackmates/server/infrastructure/config';
import {
  createInfrastructure,
  type Infrastructure,
} from '@rackmates/server/infrastructure/infrastructure';
import { runJobsNow } from '@rackmates/server/infrastructure/jobs';
import type { Mail } from '@rackmates/server/infrastructure/mailer';
import { listScheduledJobs } from '@rackmates/server/jobs';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock';
import { registerCrewMateRoutes } from './crewMateRoutes';
import { registerDevRoutes } from './devRoutes';
import { startMailInbox, type MailInbox } from './mailInbox';

export interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  config?: Partial<Config>;
  clock?: AdjustableClock;
  standIns?: Partial<Pick<Infrastructure, 'logger' | 'mediaStorage' | 'random'>>;
  onMail?: (mail: Mail) => void;
  /** Runs before the server listens, to add routes or hooks. */
  extendApp?: (app: App) => void | Promise<void>;
}

export interface DevServer extends App {
  url: string;
  clock: AdjustableClock;
  inbox: MailInbox;
  /** Runs every scheduled job once, at the clock's time. */
  runJobs: () => Promise<void>;
  close: () => Promise<void>;
}

/** The settings that production requires and that have an obvious value on a developer's machine. */
export const DEV_ENVIRONMENT = {
  MAIL_FROM: 'Rackmates <no-reply@rackmates.test>',
  OPERATOR_NAME: 'Rackmates Development',
  OPERATOR_EMAIL: 'operator@rackmates.test',
  PUBLIC_URL: 'http://127.0.0.1',
  TRUSTED_PROXIES: 'none',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'error',
};

/** Starts the real server with a local SMTP inbox, an adjustable clock and the dev routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { clock = createAdjustableClock(), standIns } = options;
  const inbox = await startMailInbox(options.onMail);
  const config: Config = {
    ...parseConfig({
      ...DEV_ENVIRONMENT,
      DATABASE_URL: options.databaseUrl,
      MEDIA_DIRECTORY: options.mediaDirectory,
      SMTP_URL: inbox.smtpUrl,
    }),
    ...options.config,
  };
  const infrastructure = await createInfrastructure(config, standIns?.logger);
  const app = await buildApp({ ...infrastructure, ...standIns, clock });
  const runJobs = (): Promise<void> => runJobsNow(listScheduledJobs(app.services));
  registerDevRoutes(app.http, { clock, inbox, runJobs });
  registerCrewMateRoutes(app);
  await options.extendApp?.(app);
  const url = await app.http.listen({ host: config.host, port: config.port });
  // With port 0, the origin is known only after listening.
  config.publicUrl = options.config?.publicUrl ?? url;
  return {
    ...app,
    url,
    clock,
    inbox,
    runJobs,
    async close() {
      await app.http.close();
      await inbox.close();
    },
  };
}
