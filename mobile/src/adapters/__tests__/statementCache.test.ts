import { expect, test } from '@jest/globals';
import type { SQLiteStatement } from 'expo-sqlite';
import { createCachingConnection, MAX_CACHED_STATEMENTS } from '../statementCache';

/** Each statement returns its latest parameters as rows, and fails without any. */
function createConnection() {
  const counts = { prepared: 0, open: 0 };
  const connection = createCachingConnection({
    closeAsync: () => Promise.resolve(),
    prepareAsync() {
      counts.prepared += 1;
      counts.open += 1;
      let rows: unknown[];
      return Promise.resolve({
        executeAsync(parameters: unknown[]) {
          rows = parameters;
          return rows.length > 0
            ? Promise.resolve({ getAllAsync: () => Promise.resolve(rows) })
            : Promise.reject(new Error('constraint failed'));
        },
        finalizeAsync: () => Promise.resolve((counts.open -= 1)),
      } as unknown as SQLiteStatement);
    },
  });
  return { ...connection, counts };
}

test('a statement is prepared once, and overlapping runs keep their own rows', async () => {
  const { executeStatement, counts } = createConnection();
  await executeStatement('SELECT ?', [1]);
  expect(await executeStatement('SELECT ?', [2])).toEqual([2]);
  expect(counts.prepared).toBe(1);
  const runs = [3, 4].map((value) => executeStatement('SELECT ?', [value]));
  expect(await Promise.all(runs)).toEqual([[3], [4]]);
  expect(counts.open).toBe(1);
});

test('failed and surplus statements are finalized, and closing finalizes the rest', async () => {
  const { executeStatement, closeConnection, counts } = createConnection();
  await expect(executeStatement('SELECT ?', [])).rejects.toThrow('constraint failed');
  expect(counts.open).toBe(0);
  for (let index = 0; index <= MAX_CACHED_STATEMENTS; index += 1)
    await executeStatement(`SELECT ? + ${index}`, [1]);
  expect(counts.open).toBe(MAX_CACHED_STATEMENTS);
  await closeConnection();
  expect(counts.open).toBe(0);
});
