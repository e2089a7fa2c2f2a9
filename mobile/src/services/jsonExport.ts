import type { ProfileChanges } from '@rackmates/core/models/accounts';
import {
  EXPORT_FORMAT_VERSION,
  exportRoutes,
  type ExportedRow,
} from '@rackmates/core/models/exports';
import type { Page } from '@rackmates/core/models/pages';
import { serializeForServer } from '@rackmates/core/models/unknownValues';
import type { Workout } from '@rackmates/core/models/workouts';
import { generateJsonArray } from '@rackmates/core/rules/jsonChunks';
import { JSONParser } from '@streamparser/json';
import type { ApiClient } from './apiClient';
import { retryWhileBusy } from './backoff';
import { NetworkError } from './networkError';
import type { UnsyncedRow } from './unsyncedRows';

export interface JsonExportContext {
  apiClient: Pick<ApiClient, 'callRoute' | 'openStream'>;
  now: number;
  /** Changes that the server has not received yet. */
  unsyncedWorkouts: readonly Workout[];
  deletedWorkoutIds: readonly string[];
  unsyncedRows?: readonly UnsyncedRow[];
  unsyncedProfile?: ProfileChanges;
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

type AccountPart = { user: object } | { section: string; row: ExportedRow | null };

/** Parses the server's `{ user, sections }` as it arrives. A `row` of `null` ends its section. */
async function* fetchAccountParts({ apiClient }: JsonExportContext): AsyncGenerator<AccountPart[]> {
  const parser = new JSONParser({ paths: ['$.user', '$.sections.*', '$.sections.*.*'] });
  const parts: AccountPart[] = [];
  parser.onValue = ({ key, value, parent, stack }) => {
    if (Array.isArray(parent)) {
      parts.push({ section: String(stack.at(-1)?.key), row: value as ExportedRow });
      // The parser would keep every row until the section ends.
      parent.pop();
    } else {
      parts.push(
        Array.isArray(value) ? { section: String(key), row: null } : { user: value as object },
      );
    }
  };
  const route = exportRoutes.exportAccount;
  for await (const bytes of await retryWhileBusy(() => apiClient.openStream(route))) {
    parser.write(bytes);
    yield parts.splice(0);
  }
  if (!parser.isEnded) throw new NetworkError(`${route.path} ended before its JSON did`);
}

const formatRow = (row: ExportedRow, index: number): string =>
  `${index === 0 ? '' : ','}\n${JSON.stringify(row)}`;

/** Yields the account with the unsynced changes on top, as members of the file's root object. */
async function* generateAccountMembers(context: JsonExportContext): AsyncGenerator<string> {
  const { unsyncedRows = [], unsyncedProfile } = context;
  let openSection: { changes: UnsyncedRow[]; rowCount: number } | null = null;
  for await (const parts of fetchAccountParts(context)) {
    const pieces: string[] = [];
    for (const part of parts) {
      if ('user' in part) {
        pieces.push(`,\n"user":${JSON.stringify({ ...part.user, ...unsyncedProfile })}`);
        continue;
      }
      if (!openSection) pieces.push(`,\n${JSON.stringify(part.section)}:[`);
      openSection ??= {
        changes: unsyncedRows.filter(({ section }) => section === part.section),
        rowCount: 0,
      };
      const stored = part.row ?? undefined;
      const changes = openSection.changes.filter(
        ({ key }) => !stored || Object.keys(key).every((column) => stored[column] === key[column]),
      );
      if (stored && changes.length === 0) pieces.push(formatRow(stored, openSection.rowCount++));
      for (const change of changes) {
        openSection.changes.splice(openSection.changes.indexOf(change), 1);
        const row = await change.buildRow(stored);
        // A row can hold an image, so each is written before the next is read.
        if (row) yield pieces.splice(0).join('') + formatRow(row, openSection.rowCount++);
      }
      if (stored) continue;
      pieces.push(']');
      openSection = null;
    }
    yield pieces.join('');
  }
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
