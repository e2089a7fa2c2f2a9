import type { PostgresPool, PostgresPoolClient } from 'kysely';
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

/**
 * Returns a pool for Kysely that names each statement with parameters, so that a connection parses
 * it once and PostgreSQL can reuse its plan. Planning costs more than running most statements here.
 */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  const preparingClients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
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

  async function runStatement(
    client: pg.PoolClient,
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> {
    const name = values.length > 0 ? getStatementName(text) : undefined;
    try {
      return await client.query({ name, text, values });
    } catch (error) {
      if (!isOutdatedStatement(error)) throw error;
      namesByText.delete(text);
      // The retry fails inside a transaction, which `retryTransaction` then runs again.
      return client.query(text, values).catch(() => Promise.reject(error as Error));
    }
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const preparingClient = preparingClients.get(client) ?? {
        // Kysely's other overload takes a cursor, which this dialect is not configured with.
        query: runStatement.bind(null, client) as unknown as PostgresPoolClient['query'],
        release: (shouldDestroy?: boolean) => client.release(shouldDestroy),
      };
      preparingClients.set(client, preparingClient);
      return preparingClient;
    },
  };
}
