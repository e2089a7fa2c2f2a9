import pg from 'pg';
import { readAllRows } from '../../support/databaseScan';
import type { TestServer } from '../../support/testServer';
import { listMediaFileNames } from '../../support/mediaFiles';

/** One statement for all tables, so that foreign keys are checked only after every one has changed. */
function combineStatements(statements: string[]): string {
  return `WITH ${statements.map((statement, index) => `step${index} AS (${statement})`).join(', ')} SELECT`;
}

/** Returns a function that puts the rows, media files and clock back to their present state. */
export async function createSnapshot({
  clock,
  services,
}: TestServer): Promise<() => Promise<void>> {
  const { mediaStorage, pool } = services;
  const time = clock.now();
  const rowsByTable = await readAllRows(pool);
  const { rows: tables } = await pool.query(`
    SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
    FROM information_schema.columns
    WHERE table_schema = 'public' AND is_generated = 'NEVER'
    GROUP BY table_name`);
  const deletions = tables.map(({ name }) => `DELETE FROM ${name}`);
  const insertions = tables.map(({ name, columns }) => {
    const json = pg.escapeLiteral(`[${rowsByTable[name].join()}]`);
    return `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM jsonb_populate_recordset(NULL::${name}, ${json})`;
  });
  const fileNames = await listMediaFileNames(mediaStorage);
  const fileContents = await Promise.all(fileNames.map(mediaStorage.readFile));

  return async () => {
    clock.setTime(time);
    await pool.query(`${combineStatements(deletions)}; ${combineStatements(insertions)}`);
    await Promise.all(
      fileNames.map((fileName, index) => mediaStorage.writeFile(fileName, fileContents[index])),
    );
  };
}
