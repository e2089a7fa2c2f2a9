import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection } from '../services/device/sqliteDriver';

export const MAX_CACHED_STATEMENTS = 100;

/** Keeps statements prepared, which saves two of the five asynchronous calls that each run takes. */
export function createCachingConnection(
  database: Pick<SQLiteDatabase, 'prepareAsync' | 'closeAsync'>,
): SqliteConnection {
  /** By SQL text, least recently used first. A statement is absent while it runs. */
  const idleStatements = new Map<string, SQLiteStatement>();

  function takeStatement(text: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(text);
    idleStatements.delete(text);
    return statement;
  }

  async function releaseStatement(text: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(text)) return statement.finalizeAsync();
    const [oldestText = text] = idleStatements.set(text, statement).keys();
    if (idleStatements.size > MAX_CACHED_STATEMENTS)
      await takeStatement(oldestText)?.finalizeAsync();
  }

  return {
    async executeStatement(text, parameters) {
      const statement = takeStatement(text) ?? (await database.prepareAsync(text));
      const rows = await statement
        .executeAsync([...parameters])
        .then((result) => result.getAllAsync())
        .catch(async (error: unknown) => {
          // Finalizing a failed statement reports its error again.
          await statement.finalizeAsync().catch(() => undefined);
          throw error;
        });
      await releaseStatement(text, statement);
      return rows;
    },
    async closeConnection() {
      for (const text of idleStatements.keys()) await takeStatement(text)?.finalizeAsync();
      await database.closeAsync();
    },
  };
}
