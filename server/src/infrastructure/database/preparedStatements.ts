import pg from 'pg';

/** Bounds the memory that each connection spends on plans. A full connection is replaced. */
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

/** The caller must call `release`. */
export type ReserveConnection = () => Promise<{
  client: pg.PoolClient;
  runStatement: RunStatement;
  release: (shouldDestroy?: boolean) => void;
}>;

interface StatementRegistry {
  namesByText: Map<string, string>;
  /** Includes the outdated statements, which stay on the connection. */
  nameCount: number;
}

const isFull = ({ nameCount }: StatementRegistry): boolean => nameCount >= MAX_PREPARED_STATEMENTS;

function getStatementName(registry: StatementRegistry, text: string): string | undefined {
  const knownName = registry.namesByText.get(text);
  if (knownName) return knownName;
  if (isFull(registry) || VARIABLE_LIST.test(text)) return undefined;
  registry.nameCount += 1;
  const name = `statement_${registry.nameCount}`;
  registry.namesByText.set(text, name);
  return name;
}

/**
 * The connections name each statement with parameters, so that they parse it once and PostgreSQL can
 * reuse its plan. Planning costs more than running most statements here.
 */
export function createPreparingConnector(pool: pg.Pool): ReserveConnection {
  const registriesByClient = new WeakMap<pg.PoolClient, StatementRegistry>();

  return async () => {
    const client = await pool.connect();
    const registry = registriesByClient.get(client) ?? { namesByText: new Map(), nameCount: 0 };
    registriesByClient.set(client, registry);
    return {
      client,
      async runStatement(text, values) {
        const name = values.length > 0 ? getStatementName(registry, text) : undefined;
        try {
          return await client.query({ name, text, values });
        } catch (error) {
          if (isOutdatedStatement(error)) registry.namesByText.delete(text);
          throw error;
        }
      },
      release: (shouldDestroy = false) => client.release(shouldDestroy || isFull(registry)),
    };
  };
}
