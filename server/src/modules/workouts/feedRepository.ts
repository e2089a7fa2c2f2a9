import type { ChangeQuery, WorkoutChangePage } from '@rackmates/core/models/changeFeeds';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { buildChangeCondition, buildChangePage, MAX_CHANGES_PER_PAGE } from '../changeFeeds';
import { readBoundedRows } from '../pages';
import { convertRowToWorkout } from './rows';
import { getHistoryRevision } from './repository';

/** `snapshot` must come from `runInSnapshot`, so that the revision and the count match the rows. */
export async function listWorkoutChanges(
  snapshot: Database,
  userId: string,
  query: ChangeQuery,
): Promise<WorkoutChangePage> {
  const changes = snapshot
    .selectFrom('workouts')
    .where('userId', '=', userId)
    .where(buildChangeCondition('feedRevision', query));
  const countQuery = changes.select(({ fn }) => fn.countAll<number>().as('changeCount'));
  const latestFirst = changes.selectAll().orderBy('feedRevision', 'desc').orderBy('id', 'desc');
  // The cursor carries the count, since counting for each page is quadratic in the history's length.
  const cursorCount = query.cursor?.split('_')[2];
  const [{ changeCount }, { rows, hasMore }, revision] = await Promise.all([
    cursorCount ? { changeCount: Number(cursorCount) } : countQuery.executeTakeFirstOrThrow(),
    readBoundedRows(snapshot, latestFirst, { maxCount: MAX_CHANGES_PER_PAGE }),
    getHistoryRevision(snapshot, userId),
  ]);
  const items = rows.map((row) =>
    row.status === 'finished'
      ? convertRowToWorkout(row)
      : { ...createTombstone(row), importId: row.importId },
  );
  const imports = await snapshot
    .selectFrom('imports')
    .select(['id', 'fileName', 'source', 'isUndone'])
    .where('id', '=', matchAnyValue(rows.flatMap(({ importId }) => importId ?? [])))
    .execute();
  // A workout that changed since the first page has left this download, so the count can be too high.
  const remainingCount = hasMore ? Math.max(1, changeCount - items.length) : 0;
  const page = buildChangePage(items, items.length + remainingCount, revision);
  return {
    ...page,
    nextCursor: page.nextCursor && `${page.nextCursor}_${remainingCount}`,
    imports,
  };
}
