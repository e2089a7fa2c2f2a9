import pg from 'pg';

/** Bounds the memory that each connection spends on plans. Further statements run unprepared. */
export const MAX_PREPARED_STATEMENTS = 500;
/** Each length of a list of rows or values is another statement. */
const VARIABLE_LIST = /\), \(\$|\bin \(\$\d+, /i;
/** The routine that reports "cached plan must not change result type". */
const REVALIDATION_ROUTINE = 'RevalidateCachedQuery';

/** Whether a migration on another node changed the columns that a prepared statement returns. */
export function isOutdatedStatement(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === REVALIDATION_ROUTINE;
}

export type RunStatement = (text: string, values: unknown[]) => Promise<pg.QueryResult>;

/** The caller releases `client`. */
export type ReserveConnection = () => Promise<{
  client: pg.PoolClient;
  runStatement: RunStatement;
}>;

/**
 * The connections name each statement with parameters, so that they parse it once and PostgreSQL can
 * reuse its plan. Planning costs more than running most statements here.
 */
export function createPreparingConnector(pool: pg.Pool): ReserveConnection {
  const namesByText = new Map<string, string>();
  let nameCount = 0;

  function getStatementName(text: string): string | undefined {
    const knownName = namesByText.get(text);
    if (knownName) return knownName;
    if (namesByText.size >= MAX_PREPARED_STATEMENTS || VARIABLE_LIST.test(text)) return undefined;
    nameCount += 1;
    const name = `statement_${nameCount}`;
    namesByText.set(text, name);
    return name;
  }

  return async () => {
    const client = await pool.connect();
    return {
      client,
      async runStatement(text, values) {
        const name = values.length > 0 ? getStatementName(text) : undefined;
        try {
          return await client.query({ name, text, values });
        } catch (error) {
          if (isOutdatedStatement(error)) namesByText.delete(text);
          throw error;
        }
      },
    };
  };
}
