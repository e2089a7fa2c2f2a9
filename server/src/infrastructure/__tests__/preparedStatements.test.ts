import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../../test/support/templateDatabase';
import { createDatabase, createPool, type Database } from '../database/database';
import { MAX_PREPARED_STATEMENTS } from '../database/preparedStatements';
import { createTransactionRunner, runInSnapshot } from '../database/transaction';
import { createLogger } from '../logger';

const logger = createLogger('silent');
const { url, dropDatabase } = await createTestDatabase();
afterAll(dropDatabase);

function openConnection(): Database {
  const database = createDatabase(createPool(url, 1, logger));
  onTestFinished(() => database.destroy());
  return database;
}

async function listPreparedStatements(database: Database): Promise<string[]> {
  const query = sql<{ statement: string }>`SELECT statement FROM pg_prepared_statements`;
  return (await query.execute(database)).rows.map(({ statement }) => statement);
}

test('a statement is prepared once, with the conditions of partial indexes as literals', async () => {
  const database = openConnection();
  const query = database.selectFrom('workouts').select('userId').where('isCounted', '=', true);
  for (const name of ['Push', 'Pull']) {
    await query.where('workouts.status', '=', 'finished').where('name', '=', name).execute();
  }
  expect(await listPreparedStatements(database)).toEqual([
    `select "user_id" from "workouts" where "is_counted" = true and "workouts"."status" = 'finished' and "name" = $1`,
  ]);
});

test('a list of variable length runs unprepared', async () => {
  const database = openConnection();
  await sql`VALUES (${'first'}), (${'second'})`.execute(database);
  expect(await listPreparedStatements(database)).toEqual([]);
});

test('a connection prepares no statement past the limit, and its replacement does', async () => {
  const database = openConnection();
  await runInSnapshot(database, async (snapshot) => {
    for (let index = 0; index <= MAX_PREPARED_STATEMENTS; index += 1) {
      const { rows } = await sql`SELECT ${sql.lit(index)} + ${1} AS total`.execute(snapshot);
      expect(rows).toEqual([{ total: index + 1 }]);
    }
    expect(await listPreparedStatements(snapshot)).toHaveLength(MAX_PREPARED_STATEMENTS);
  });
  await sql`SELECT ${'next'}`.execute(database);
  expect(await listPreparedStatements(database)).toEqual(['SELECT $1']);
});

type Read = (database: Database) => Promise<unknown>;

test.each<[string, (database: Database, read: Read) => Promise<unknown>]>([
  ['outside a transaction', (database, read) => read(database)],
  ['in a snapshot', runInSnapshot],
  [
    'in a transaction',
    (database, read) =>
      createTransactionRunner(
        database,
        () => undefined,
        logger,
      )((transaction) => read(transaction.database)),
  ],
])('prepared statements %s succeed after a migration added a column', async (_, runRead) => {
  const database = openConnection();
  await sql`CREATE TEMPORARY TABLE items AS SELECT 1 AS id`.execute(database);
  const read: Read = async (connection) => {
    await sql`SELECT * FROM items WHERE id > ${0}`.execute(connection);
    return (await sql`SELECT * FROM items WHERE id = ${1}`.execute(connection)).rows;
  };
  await runRead(database, read);
  await sql`ALTER TABLE items ADD added_count integer DEFAULT 2`.execute(database);
  expect(await runRead(database, read)).toEqual([{ id: 1, addedCount: 2 }]);
});
