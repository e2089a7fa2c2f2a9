import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import { CamelCasePlugin, Kysely, sql } from 'kysely';
import { GenericSqliteDialect } from 'kysely-generic-sqlite';
import type { SqliteDriver } from '../device/sqliteDriver';
import { indexAllWorkouts } from './indexing/workoutIndex';
import {
  INDEX_SCHEMA,
  INDEX_VERSION,
  SOURCE_SCHEMA,
  SOURCE_TABLE_NAMES,
  type HistoryDatabase,
} from './schema';

const DAMAGE_MESSAGE = /malformed|not a database|no such (table|column)/i;

/** Another version of the app may have dropped fields that this one reads. */
const DOWNLOAD_AGAIN_SCRIPT = 'DELETE FROM feeds; UPDATE entities SET revision = revision - 1';

/** Shared between sessions, so that one has closed or deleted its file before the next opens it. */
const latestTaskByDriver = new WeakMap<SqliteDriver, Promise<unknown>>();

type Operation<Result> = (database: HistoryDatabase) => Promise<Result>;

/** One account's database. It is opened by the first operation, so start-up does not wait for it. */
export interface DatabaseFile {
  /** Operations run one at a time. One that finds the file damaged runs again on an empty one. */
  runOperation: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Earlier operations complete, and later ones reject. */
  closeFile: () => Promise<void>;
  deleteFile: () => Promise<void>;
}

export interface DatabaseFileOptions {
  userId: string;
  sqliteDriver: SqliteDriver;
  getExercise: ExerciseLookup;
}

function isDamageError(error: unknown): boolean {
  return error instanceof SyntaxError || DAMAGE_MESSAGE.test(String(error));
}

async function executeScript(database: HistoryDatabase, script: string): Promise<void> {
  for (const statement of script.split(';')) await sql.raw(statement).execute(database);
}

async function prepareDatabase(
  database: HistoryDatabase,
  getExercise: ExerciseLookup,
): Promise<void> {
  // A large statement would otherwise need a temporary directory, which Android does not provide.
  await sql`PRAGMA temp_store = MEMORY`.execute(database);
  const { rows } = await sql<{ userVersion: number }>`PRAGMA user_version`.execute(database);
  const version = rows[0]?.userVersion;
  if (version === INDEX_VERSION) return;
  await database.transaction().execute(async (transaction) => {
    await executeScript(transaction, version === 0 ? SOURCE_SCHEMA : DOWNLOAD_AGAIN_SCRIPT);
    const tables = await sql<{ name: string }>`
      SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN (${sql.join(SOURCE_TABLE_NAMES)})
    `.execute(transaction);
    for (const { name } of tables.rows) await transaction.schema.dropTable(name).execute();
    await executeScript(transaction, `${INDEX_SCHEMA}; PRAGMA user_version = ${INDEX_VERSION}`);
    await indexAllWorkouts(transaction, getExercise);
  });
}

export function createDatabaseFile(
  { userId, sqliteDriver, getExercise }: DatabaseFileOptions,
  onEmptied: () => void,
): DatabaseFile {
  const fileName = `${userId}.db`;
  let database: HistoryDatabase | undefined;
  let isPrepared = false;
  let isClosed = false;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = (latestTaskByDriver.get(sqliteDriver) ?? Promise.resolve()).then(task);
    latestTaskByDriver.set(
      sqliteDriver,
      result.catch(() => undefined),
    );
    return result;
  }

  async function connectDatabase(): Promise<HistoryDatabase> {
    const connection = await sqliteDriver.openDatabase(fileName);
    const dialect = new GenericSqliteDialect(() => ({
      db: connection,
      close: connection.closeConnection,
      query: async (_, statement, parameters) => ({
        rows: await connection.executeStatement(statement, parameters),
      }),
    }));
    return new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
  }

  async function attemptOperation<Result>(operation: Operation<Result>): Promise<Result> {
    database ??= await connectDatabase();
    if (!isPrepared) await prepareDatabase(database, getExercise);
    isPrepared = true;
    return operation(database);
  }

  async function disconnectDatabase(): Promise<void> {
    const connectedDatabase = database;
    database = undefined;
    isPrepared = false;
    await connectedDatabase?.destroy();
  }

  async function deleteDatabase(): Promise<void> {
    await disconnectDatabase();
    await sqliteDriver.deleteDatabase(fileName);
  }

  return {
    runOperation(operation) {
      if (isClosed) return Promise.reject(new Error(`The database ${fileName} is closed`));
      return enqueueTask(() =>
        attemptOperation(operation).catch(async (error: unknown) => {
          if (!isDamageError(error)) throw error;
          await deleteDatabase();
          onEmptied();
          return attemptOperation(operation);
        }),
      );
    },
    closeFile() {
      isClosed = true;
      return enqueueTask(disconnectDatabase);
    },
    deleteFile() {
      isClosed = true;
      return enqueueTask(deleteDatabase);
    },
  };
}
