import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface ChildServer {
  url: string;
  stop: () => Promise<void>;
}

/** Runs a server in its own process, so that it shares no event loop with its clients and can be killed. */
export async function forkServer(
  moduleUrl: URL,
  environment: Record<string, string>,
): Promise<ChildServer> {
  const child = fork(moduleUrl, { env: { ...process.env, ...environment } });
  const exit = once(child, 'exit');
  const [url] = (await Promise.race([once(child, 'message'), exit])) as [string];
  if (!child.connected) throw new Error(`${moduleUrl.pathname} exited with code ${child.exitCode}`);
  return {
    url,
    async stop() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/** Called by the forked module once it listens at `url`. */
export function reportListening(url: string): void {
  process.on('disconnect', () => process.exit());
  process.send?.(url);
}
