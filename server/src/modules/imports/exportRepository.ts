import type { ExportedRow } from '@rackmates/core/models/exports';
import type { Page } from '@rackmates/core/models/pages';
import type { Workout } from '@rackmates/core/models/workouts';
import type { Database } from '../../infrastructure/database/database';
import { messageByteCount } from '../../infrastructure/database/expressions';
import { buildCursorCondition, getWorkoutCursor, readBoundedPage } from '../pages';

const WORKOUT_PAGE_SIZE = 200;
const MESSAGE_PAGE_SIZE = 2000;
const INTERNAL_COLUMNS = ['byteCount', 'feedRevision', 'fieldTimes', 'rack', 'tickLog'];

export interface WorkoutExportQuery {
  cursor?: string;
  order?: 'asc' | 'desc';
}

export function mapExportedRow(row: object): ExportedRow {
  return Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !INTERNAL_COLUMNS.includes(column))
      .map(([column, value]: [string, unknown]) => [
        column,
        value instanceof Date ? value.getTime() : value,
      ]),
  );
}

export async function listWorkouts(
  database: Database,
  userId: string,
  { cursor, order = 'desc' }: WorkoutExportQuery,
): Promise<Page<Workout>> {
  const query = database
    .selectFrom('workouts')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', 'finished')
    .where(buildCursorCondition('startedAt', 'id', cursor, order))
    .orderBy('startedAt', order)
    .orderBy('id', order);
  const page = await readBoundedPage(database, query, WORKOUT_PAGE_SIZE, getWorkoutCursor);
  // A row has a column for every field of a workout; the response schema drops the derived ones.
  return { ...page, items: page.items.map(mapExportedRow) as Workout[] };
}

export async function listMessages(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ExportedRow>> {
  const query = database
    .selectFrom('messages')
    .select(['id', 'threadId', 'kind', 'body', 'post', 'refId', 'createdAt'])
    .select(['replyToId', 'mediaIds', 'editedAt'])
    .select(messageByteCount.as('byteCount'))
    .where('senderId', '=', userId)
    .where('status', '=', 'visible')
    .where('notice', 'is', null)
    .where(buildCursorCondition('createdAt', 'id', cursor, 'asc'))
    .orderBy('createdAt')
    .orderBy('id');
  const page = await readBoundedPage(
    database,
    query,
    MESSAGE_PAGE_SIZE,
    ({ id, createdAt }) => `${createdAt.getTime()}_${id}`,
  );
  return { ...page, items: page.items.map(mapExportedRow) };
}
