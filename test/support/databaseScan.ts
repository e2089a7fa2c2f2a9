import pg from 'pg';

/** Returns every row of every table as JSON text, in a stable order. */
export async function readAllRows(pool: pg.Pool): Promise<Record<string, string[]>> {
  const { rows: tables } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const columns = tables
    .map(({ tablename }) => pg.escapeIdentifier(tablename))
    .map((name) => `ARRAY(SELECT to_jsonb(${name}.*)::text FROM ${name} ORDER BY 1) AS ${name}`);
  return (await pool.query(`SELECT ${columns.join(', ')}`)).rows[0];
}

/** Returns the names of the tables in which any of `texts` occurs. */
export async function listTablesContaining(
  pool: pg.Pool,
  texts: readonly string[],
): Promise<string[]> {
  return Object.entries(await readAllRows(pool))
    .filter(([, rows]) => rows.some((row) => texts.some((text) => row.includes(text))))
    .map(([tableName]) => tableName)
    .sort();
}
