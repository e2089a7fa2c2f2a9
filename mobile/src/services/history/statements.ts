import { sql, type InsertObject, type RawBuilder } from 'kysely';
import type { HistoryDatabase, HistoryTables } from './schema';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_INSERT = 1000;

/** The operand of `IN`, as one parameter. */
export function buildValueList(values: Iterable<string>): RawBuilder<string> {
  return sql`(SELECT value FROM json_each(${JSON.stringify([...values])}))`;
}

/** Inserts `rows`, each in place of any row with the same primary key. */
export async function replaceRows<Table extends keyof HistoryTables>(
  database: HistoryDatabase,
  table: Table,
  rows: readonly InsertObject<HistoryTables, Table>[],
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_INSERT) {
    const batch = rows.slice(startIndex, startIndex + MAX_ROWS_PER_INSERT);
    await database.replaceInto(table).values(batch).execute();
  }
}
