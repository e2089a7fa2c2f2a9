import type { Page } from '@rackmates/core/models/pages';
import { sql, type RawBuilder } from 'kysely';

/** `rows` was read with a limit of `pageSize + 1`; the extra row shows that a next page exists. */
export function buildPage<Item>(
  rows: Item[],
  pageSize: number,
  getCursor: (item: Item) => string,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = rows.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? getCursor(lastItem) : null };
}

/** The keyset condition for the page after `cursor`, in descending order of the two columns. */
export function buildCursorCondition(
  startedAtColumn: string,
  idColumn: string,
  cursor: string | undefined,
): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [startedAt, id] = cursor.split('_');
  const key = sql`(${sql.ref(startedAtColumn)}, ${sql.ref(idColumn)})`;
  return sql`${key} < (${new Date(Number(startedAt))}, ${id})`;
}

/** As `buildPage`, with the cursor that `buildCursorCondition` reads. */
export function buildWorkoutPage<Item extends { id: string; startedAt: number }>(
  workouts: Item[],
  pageSize: number,
): Page<Item> {
  return buildPage(workouts, pageSize, ({ startedAt, id }) => `${startedAt}_${id}`);
}
