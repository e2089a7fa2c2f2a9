import { execFile, spawn, type ExecFileOptions, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Config } from '@rackmates/server/infrastructure/config';
import { DEV_ENVIRONMENT } from '../../dev/server/devServer';

export const SERVER_READY_TEXT = 'Server listening at';

type CommandLine = readonly [string, ...string[]];

export interface RunningProcess {
  getOutput: () => string;
  /** Signals the process and its children, and returns its exit code once all have ended. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Returns the variables with which a production entry point uses a test's own resources. */
export function buildServerEnvironment(
  config: Pick<Config, 'databaseUrl' | 'smtpUrl' | 'mediaDirectory' | 'port'> & {
    redisUrl?: string;
  },
): NodeJS.ProcessEnv {
  return {
    ...process.env,
    ...DEV_ENVIRONMENT,
    DATABASE_URL: config.databaseUrl,
    SMTP_URL: config.smtpUrl,
    MEDIA_DIRECTORY: config.mediaDirectory,
    REDIS_URL: config.redisUrl,
    PORT: String(config.port),
    LOG_LEVEL: 'info',
  };
}

/** Resolves once the process has printed `readyText`. */
export async function startProcess(
  [command, ...commandArguments]: CommandLine,
  readyText: string,
  options: SpawnOptions = {},
): Promise<RunningProcess> {
  const child = spawn(command, commandArguments, { ...options, detached: true });
  let output = '';
  let isRunning = true;
  const exitCode = once(child, 'close').then(([code]) => {
    isRunning = false;
    return code;
  });
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk) => {
        output += chunk;
        if (output.includes(readyText)) resolve();
      });
    }
    exitCode.then(
      (code) => reject(new Error(`${command} exited with code ${code}:\n${output}`)),
      reject,
    );
  });
  return {
    getOutput: () => output,
    stop(signal = 'SIGKILL') {
      if (isRunning && child.pid) process.kill(-child.pid, signal);
      return exitCode;
    },
  };
}

export function runProcess(
  [command, ...commandArguments]: CommandLine,
  options: ExecFileOptions = {},
): Promise<{ exitCode: unknown; output: string }> {
  return new Promise((resolve) => {
    execFile(command, commandArguments, options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, output: `${stdout}${stderr}` }),
    );
  });
}
