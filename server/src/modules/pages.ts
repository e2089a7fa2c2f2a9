import { MAX_PAGE_BYTES } from '@rackmates/core/models/limits';
import type { Page } from '@rackmates/core/models/pages';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../infrastructure/database/database';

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

/** The keyset condition for the page after `cursor`, in the order of the two columns. */
export function buildCursorCondition(
  startedAtColumn: string,
  idColumn: string,
  cursor: string | undefined,
  direction: 'asc' | 'desc' = 'desc',
): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [startedAt, id] = cursor.split('_');
  const key = sql`(${sql.ref(startedAtColumn)}, ${sql.ref(idColumn)})`;
  return sql`${key} ${direction === 'asc' ? sql`>` : sql`<`} (${new Date(Number(startedAt))}, ${id})`;
}

/** Returns the cursor that `buildCursorCondition` reads. */
export function getWorkoutCursor({ startedAt, id }: { startedAt: Date; id: string }): string {
  return `${startedAt.getTime()}_${id}`;
}

interface RowLimits {
  maxCount: number;
  maxBytes?: number;
}

/**
 * Returns the first rows of the ordered `query`, up to and including the one that reaches `maxBytes`.
 * The documents of later rows are neither read nor sent by the database.
 */
export async function readBoundedRows<
  Schema,
  Table extends keyof Schema,
  Row extends { byteCount: number },
>(
  database: Database,
  query: SelectQueryBuilder<Schema, Table, Row>,
  { maxCount, maxBytes = MAX_PAGE_BYTES }: RowLimits,
): Promise<{ rows: Row[]; hasMore: boolean }> {
  const { rows } = await sql<Row & { hasNextRow: boolean; precedingByteCount: number }>`
    SELECT * FROM (
      SELECT *, lead(true, 1, false) OVER frame AS has_next_row,
        sum(byte_count) OVER frame - byte_count AS preceding_byte_count
      FROM ${query.limit(maxCount + 1)} AS candidates
      WINDOW frame AS (ROWS UNBOUNDED PRECEDING)
    ) AS measured
    WHERE preceding_byte_count < ${maxBytes} LIMIT ${maxCount}
  `.execute(database);
  return {
    rows: rows.map(
      ({ hasNextRow: _hasNextRow, precedingByteCount: _precedingByteCount, ...row }) =>
        row as unknown as Row,
    ),
    hasMore: rows.at(-1)?.hasNextRow ?? false,
  };
}

/** As `readBoundedRows`, for a page of at most `pageSize` rows. */
export async function readBoundedPage<
  Schema,
  Table extends keyof Schema,
  Row extends { byteCount: number },
>(
  database: Database,
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageSize: number,
  getCursor: (row: Row) => string,
): Promise<Page<Row>> {
  const { rows, hasMore } = await readBoundedRows(database, query, { maxCount: pageSize });
  const lastRow = hasMore ? rows.at(-1) : undefined;
  return { items: rows, nextCursor: lastRow ? getCursor(lastRow) : null };
}
