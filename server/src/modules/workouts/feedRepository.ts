import type { ChangeQuery, WorkoutChangePage } from '@rackmates/core/models/changeFeeds';
import { createTombstone } from '@rackmates/core/models/training';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { buildChangeCondition, buildChangePage, MAX_CHANGES_PER_PAGE } from '../changeFeeds';
import { readBoundedRows } from '../pages';
import { convertRowToWorkout } from './rows';
import { getHistoryRevision } from './snapshotRepository';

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
  const { changeCount } = await changes
    .select(({ fn }) => fn.countAll<number>().as('changeCount'))
    .executeTakeFirstOrThrow();
  const latestFirst = changes.selectAll().orderBy('feedRevision', 'desc').orderBy('id', 'desc');
  const { rows } = await readBoundedRows(snapshot, latestFirst, { maxCount: MAX_CHANGES_PER_PAGE });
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
  const revision = await getHistoryRevision(snapshot, userId);
  return { ...buildChangePage(items, changeCount, revision), imports };
}
