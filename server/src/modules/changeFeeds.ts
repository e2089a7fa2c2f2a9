import type { ChangePage, ChangeQuery } from '@rackmates/core/models/changeFeeds';
import { sql, type RawBuilder } from 'kysely';

export const MAX_CHANGES_PER_PAGE = 100;

/** The condition for the changes of `query`, in descending order of `revisionColumn` and `id`. */
export function buildChangeCondition(
  revisionColumn: string,
  { afterRevision, cursor }: ChangeQuery,
): RawBuilder<boolean> {
  const revision = sql.ref(revisionColumn);
  if (!cursor) return sql`${revision} > ${afterRevision}`;
  // The workouts of an import batch share one revision, so the cursor includes the id.
  const [cursorRevision, id] = cursor.split('_');
  return sql`${revision} > ${afterRevision} AND (${revision}, id) < (${cursorRevision}::bigint, ${id})`;
}

/** `changeCount` counts `items` and the changes after them. */
export function buildChangePage<Item extends { id: string; revision: number }>(
  items: Item[],
  changeCount: number,
  revision: number,
): ChangePage<Item> {
  const remainingCount = changeCount - items.length;
  const lastItem = remainingCount > 0 ? items.at(-1) : undefined;
  const nextCursor = lastItem ? `${lastItem.revision}_${lastItem.id}` : null;
  return { items, nextCursor, revision, remainingCount };
}
