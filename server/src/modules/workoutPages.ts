import type { Page } from '@rackmates/core/models/profiles';
import { sql, type RawBuilder } from 'kysely';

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

/** `workouts` was read with a limit of `pageSize + 1`; the extra row shows that a next page exists. */
export function buildWorkoutPage<Item extends { id: string; startedAt: number }>(
  workouts: Item[],
  pageSize: number,
): Page<Item> {
  const items = workouts.slice(0, pageSize);
  const last = workouts.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${last.startedAt}_${last.id}` : null };
}
