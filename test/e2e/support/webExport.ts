import fastifyStatic from '@fastify/static';
import type { BrowserContext } from '@playwright/test';
import type { App } from '@rackmates/server/app';
import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The output of `npm run export:web`. */
const WEB_EXPORT_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));
const SERVER_PATH = /^\/(v1|dev|socket\.io)\//;

/** A path that names no file is a deep link into the app. */
function resolveExportPath(pathname: string, directory = WEB_EXPORT_DIRECTORY): string {
  const filePath = decodeURIComponent(pathname);
  return extname(filePath) && existsSync(join(directory, filePath)) ? filePath : 'index.html';
}

/** Serves the exported app from the API server's own origin. */
export async function serveWebExport(
  { http }: App,
  directory = WEB_EXPORT_DIRECTORY,
): Promise<void> {
  await http.register(fastifyStatic, { root: directory, serve: false });
  http.get('/*', { schema: { hide: true }, helmet: false }, (request, reply) =>
    SERVER_PATH.test(request.url)
      ? reply.callNotFound()
      : reply.sendFile(resolveExportPath(request.url.replace(/\?.*/, ''), directory)),
  );
}

/** Loads the app's own files from disk, so that it restarts offline as an installed app does. */
export async function loadWebExportFromDisk(context: BrowserContext): Promise<void> {
  await context.route(
    ({ pathname, protocol }) => protocol === 'http:' && !SERVER_PATH.test(pathname),
    (route) =>
      route.fulfill({
        path: join(
          WEB_EXPORT_DIRECTORY,
          resolveExportPath(new URL(route.request().url()).pathname),
        ),
      }),
  );
}
