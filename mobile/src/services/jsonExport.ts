import { EXPORT_FORMAT_VERSION, exportRoutes } from '@rackmates/core/models/exports';
import type { Page } from '@rackmates/core/models/pages';
import { serializeForServer } from '@rackmates/core/models/unknownValues';
import type { Workout } from '@rackmates/core/models/workouts';
import { generateJsonArray } from '@rackmates/core/rules/jsonChunks';
import { JSONParser } from '@streamparser/json';
import type { ApiClient } from './apiClient';
import { retryWhileBusy } from './backoff';
import { NetworkError } from './networkError';

export interface JsonExportContext {
  apiClient: Pick<ApiClient, 'callRoute' | 'openStream'>;
  now: number;
  /** Changes that the server has not received yet. */
  unsyncedWorkouts: readonly Workout[];
  deletedWorkoutIds: readonly string[];
}

async function* fetchPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await retryWhileBusy(() => fetchPage(cursor));
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Yields every finished workout, oldest first. */
async function* fetchWorkouts(context: JsonExportContext): AsyncGenerator<Workout[]> {
  const { apiClient, unsyncedWorkouts, deletedWorkoutIds } = context;
  const changedIds = new Set([...deletedWorkoutIds, ...unsyncedWorkouts.map(({ id }) => id)]);
  const compareStarts = (left: Workout, right: Workout): number => left.startedAt - right.startedAt;
  let laterWorkouts = [...unsyncedWorkouts].sort(compareStarts);
  for await (const page of fetchPages((cursor) =>
    apiClient.callRoute(exportRoutes.exportWorkouts, { query: { cursor, order: 'asc' } }),
  )) {
    const lastStart = Math.max(...page.map(({ startedAt }) => startedAt));
    const workouts = [...page.filter(({ id }) => !changedIds.has(id)), ...laterWorkouts];
    laterWorkouts = workouts.filter(({ startedAt }) => startedAt > lastStart);
    yield workouts.filter(({ startedAt }) => startedAt <= lastStart).sort(compareStarts);
  }
  yield laterWorkouts;
}

/** Rewrites the server's `{ user, sections }` row by row, as members of the file's root object. */
async function* generateAccountMembers({ apiClient }: JsonExportContext): AsyncGenerator<string> {
  const parser = new JSONParser({ paths: ['$.user', '$.sections.*', '$.sections.*.*'] });
  const pieces: string[] = [];
  let isInsideSection = false;
  const openSection = (name: unknown): string => `,\n${JSON.stringify(name)}:[`;
  parser.onValue = ({ key, value, parent, stack }) => {
    if (Array.isArray(parent)) {
      pieces.push(
        isInsideSection ? ',' : openSection(stack.at(-1)?.key),
        '\n',
        JSON.stringify(value),
      );
      isInsideSection = true;
      // The parser would keep every row until the section ends.
      parent.pop();
    } else if (Array.isArray(value)) {
      pieces.push(isInsideSection ? '' : openSection(key), ']');
      isInsideSection = false;
    } else {
      pieces.push(`,\n"user":${JSON.stringify(value)}`);
    }
  };
  const route = exportRoutes.exportAccount;
  for await (const bytes of await retryWhileBusy(() => apiClient.openStream(route))) {
    parser.write(bytes);
    yield pieces.splice(0).join('');
  }
  if (!parser.isEnded) throw new NetworkError(`${route.path} ended before its JSON did`);
}

/** Yields the text of the file in pieces, so that its size is not limited by the phone's memory. */
export async function* generateJsonExport(context: JsonExportContext): AsyncGenerator<string> {
  const { apiClient, now } = context;
  yield `{"formatVersion":${EXPORT_FORMAT_VERSION},"exportedAt":${now}`;
  yield* generateAccountMembers(context);
  yield ',\n"workouts":';
  yield* generateJsonArray(fetchWorkouts(context), serializeForServer);
  yield ',\n"messages":';
  yield* generateJsonArray(
    fetchPages((cursor) => apiClient.callRoute(exportRoutes.exportMessages, { query: { cursor } })),
  );
  yield '}\n';
}
