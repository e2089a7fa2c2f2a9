import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestDatabase } from '../../../../test/support/templateDatabase';
import { createDatabase, createPool, type Database } from '../database/database';
import { matchAnyValue } from '../database/expressions';
import { precompileQuery } from '../database/precompiledQuery';
import { createTransactionRunner } from '../database/transaction';
import { createLogger } from '../logger';

const UNIQUE_VIOLATION = '23505';

const logger = createLogger('silent');
const { url, dropDatabase } = await createTestDatabase();
const pool = createDatabase(createPool(url, 1, logger));
const emitEvent = vi.fn();
const runTransaction = createTransactionRunner(pool, emitEvent, logger);
await sql`CREATE TABLE items (id integer PRIMARY KEY)`.execute(pool);

beforeEach(() => sql`DELETE FROM items`.execute(pool));
afterAll(() => pool.destroy().then(dropDatabase));

const insertItem = (database: Database, id: number) =>
  sql`INSERT INTO items VALUES (${id})`.execute(database);

async function listItemIds(database: Database): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`SELECT id FROM items ORDER BY id`.execute(database);
  return rows.map(({ id }) => id);
}

test('statements that start together run in that order', async () => {
  const [firstIds, , secondIds] = await runTransaction(({ database, deferWrite }) => {
    deferWrite(insertItem(database, 1));
    return Promise.all([listItemIds(database), insertItem(database, 2), listItemIds(database)]);
  });
  expect([firstIds, secondIds, await listItemIds(pool)]).toEqual([[1], [1, 2], [1, 2]]);
});

describe('a precompiled query', () => {
  const listMatches = precompileQuery((database, ids: string[], minId: number) =>
    database
      .selectFrom('items')
      .select('id')
      .where('id', '=', matchAnyValue(ids))
      .where('id', '>=', minId)
      .orderBy('id'),
  );

  test('binds the arguments of each call, with lists of any length', async () => {
    for (const id of [1, 2, 3]) await insertItem(pool, id);
    const listIds = async (ids: string[], minId: number) =>
      (await listMatches(pool, ids, minId)).map(({ id }) => id);
    expect(await listIds(['1'], 0)).toEqual([1]);
    expect(await listIds(['2', '2'], 0)).toEqual([2]);
    expect(await listIds(['1', '3'], 0)).toEqual([1, 3]);
    expect(await listIds(['1', '2', '3'], 2)).toEqual([2, 3]);
    expect(await listIds([], 0)).toEqual([]);
  });

  test('keeps its position among statements that start together', async () => {
    const [, rows] = await runTransaction(({ database }) =>
      Promise.all([
        insertItem(database, 1),
        listMatches(database, ['1', '2'], 0),
        insertItem(database, 2),
      ]),
    );
    expect(rows).toEqual([{ id: 1 }]);
  });
});

test.each([true, false])(
  'a failed deferred write rejects with its own error, and emits nothing (later read: %s)',
  async (hasLaterRead) => {
    const result = runTransaction(async ({ database, deferWrite, emitEvent }) => {
      await insertItem(database, 1);
      deferWrite(insertItem(database, 1));
      emitEvent(['user'], 'history:update', { revision: 1 });
      if (hasLaterRead) await listItemIds(database);
    });
    await expect(result).rejects.toMatchObject({ code: UNIQUE_VIOLATION });
    expect(await listItemIds(pool)).toEqual([]);
    expect(emitEvent).not.toHaveBeenCalled();
  },
);

test('a write that is deferred last is committed', async () => {
  await runTransaction(async ({ database, deferWrite }) => deferWrite(insertItem(database, 1)));
  expect(await listItemIds(pool)).toEqual([1]);
});

test('a deferred write that fails before it is sent rolls the transaction back', async () => {
  const result = runTransaction(async ({ database, deferWrite }) => {
    await insertItem(database, 1);
    deferWrite(Promise.resolve().then(() => Promise.reject(new Error('refused'))));
  });
  await expect(result).rejects.toThrow('refused');
  expect(await listItemIds(pool)).toEqual([]);
});

test('a branch that outlives its failed transaction writes nothing', async () => {
  let branch: Promise<unknown> | undefined;
  const result = runTransaction(({ database }) => {
    branch = insertItem(database, 1).then(() => insertItem(database, 2));
    return Promise.all([branch, Promise.reject(new Error('refused'))]);
  });
  await expect(result).rejects.toThrow('refused');
  await expect(branch).rejects.toThrow('refused');
  expect(await listItemIds(pool)).toEqual([]);
});

test('a transaction fails although its work catches the error of a statement', async () => {
  const result = runTransaction(async ({ database }) => {
    await insertItem(database, 1);
    await insertItem(database, 1).catch(() => undefined);
  });
  await expect(result).rejects.toMatchObject({ code: UNIQUE_VIOLATION });
});

test('a connection that is terminated with statements in flight is replaced', async () => {
  const result = runTransaction(({ database }) =>
    Promise.all([
      insertItem(database, 1),
      sql`SELECT pg_terminate_backend(pg_backend_pid())`.execute(database),
      insertItem(database, 2),
    ]),
  );
  await expect(result).rejects.toThrow(/terminat/);
  expect(await listItemIds(pool)).toEqual([]);
});
