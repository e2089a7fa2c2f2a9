import { describe, expect, jest, test } from '@jest/globals';
import { parseTolerantly, withFallback } from '@rackmates/core/models/tolerantParsing';
import { z } from 'zod';
import { createMemoryStorage } from '../../../../test/fakes/memoryStorage';
import { eraseAccountStorage, openAccountStorage } from '../accountStorage';
import { decodeStoredValue, encodeStoredValue } from '../storageFormat';

const countSchema = z.number();

async function readStoredCount(texts: Map<string, string>, userId = 'alex') {
  const storage = await openAccountStorage(createMemoryStorage(texts), userId);
  return storage.readValue('count', () => countSchema);
}

test('writeValue reaches device storage in the same tick, for its user only', async () => {
  const texts = new Map<string, string>();
  const storage = await openAccountStorage(createMemoryStorage(texts), 'alex');

  void storage.writeValue('count', 3);

  expect([...texts]).toEqual([['alex:count', '{"schemaVersion":1,"value":3}']]);
  expect(await readStoredCount(texts, 'sam')).toBeUndefined();
});

test.each([
  ['truncated', '{"schemaVersion":1,"val'],
  ['mistyped', '{"schemaVersion":1,"value":"three"}'],
  ['newer', '{"schemaVersion":99,"value":3}'],
  ['unversioned', 'null'],
])('a %s value is reported and survives writes, removals and restarts', async (_, text) => {
  const texts = new Map([['alex:count', text]]);
  const storage = await openAccountStorage(createMemoryStorage(texts), 'alex');

  expect(storage.readValue('count', () => countSchema)).toBeUndefined();
  await storage.removeValue('count');
  await storage.writeValue('count', 4);
  const restarted = await openAccountStorage(createMemoryStorage(texts), 'alex');

  expect(texts.get('alex:count')).toBe(text);
  expect(restarted.statusStore.getState().unreadableCount).toBe(1);
  await restarted.discardUnreadableValues();
  expect(texts.size).toBe(1);
  expect(await readStoredCount(texts)).toBe(4);
});

test('a newer value is not overwritten even if it was never read', async () => {
  const texts = new Map([['alex:count', '{"schemaVersion":99,"value":3}']]);
  const storage = await openAccountStorage(createMemoryStorage(texts), 'alex');
  await storage.writeValue('count', 4);
  expect(texts.get('alex:count')).toBe('{"schemaVersion":99,"value":3}');
});

test('one value that the device cannot read leaves the others readable', async () => {
  const device = createMemoryStorage(
    new Map([
      ['alex:large', ''],
      ['alex:count', encodeStoredValue(3)],
    ]),
  );
  jest.spyOn(device, 'multiGet').mockRejectedValue(new Error('Row too big'));
  jest.spyOn(device, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

  const storage = await openAccountStorage(device, 'alex');

  expect(['large', 'count'].map((key) => storage.readValue(key, () => countSchema))).toEqual([
    undefined,
    3,
  ]);
  expect(storage.statusStore.getState().unreadableCount).toBe(1);
});

test('a failed write is reported, and retried with the latest value', async () => {
  const texts = new Map<string, string>();
  const device = createMemoryStorage(texts);
  const storage = await openAccountStorage(device, 'alex');
  const setItem = jest.spyOn(device, 'setItem').mockRejectedValue(new Error('Disk full'));

  await storage.writeValue('count', 1);
  await storage.writeValue('count', 2);
  await expect(storage.flushWrites()).rejects.toThrow('refused 1 writes');
  expect(storage.statusStore.getState().hasFailedWrites).toBe(true);
  setItem.mockRestore();
  await jest.runAllTimersAsync();

  expect(storage.statusStore.getState().hasFailedWrites).toBe(false);
  expect(await readStoredCount(texts)).toBe(2);
});

test("eraseAccountStorage removes unreadable values too, and no other user's", async () => {
  const texts = new Map([
    ['alex:count', '{'],
    ['alex:count~', '1'],
    ['sam:count', '2'],
  ]);
  await eraseAccountStorage(createMemoryStorage(texts), 'alex');
  expect([...texts.keys()]).toEqual(['sam:count']);
});

test('decodeStoredValue applies the migrations after the stored version, in order', () => {
  const migrations = ['b', 'c'].map((suffix) => (_: string, value: unknown) => `${value}${suffix}`);
  const decodeVersion = (schemaVersion: number) =>
    decodeStoredValue('key', JSON.stringify({ schemaVersion, value: 'a' }), z.string(), migrations);
  expect([1, 2, 3, 4].map(decodeVersion)).toEqual(['abc', 'ac', 'a', undefined]);
});

test('the unreadable copies of a cached thread are discarded without a report', async () => {
  const texts = new Map(
    ['alex:thread:1', 'alex:thread:1~'].map((key) => [key, encodeStoredValue('poll')]),
  );
  const storage = await openAccountStorage(createMemoryStorage(texts), 'alex');
  expect(storage.readValue('thread:1', () => countSchema)).toBeUndefined();
  await storage.writeValue('thread:1', 3);
  expect([...texts.keys()]).toEqual(['alex:thread:1']);
  expect(storage.statusStore.getState().unreadableCount).toBe(0);
});

test('an updated app reads the value that its predecessor stored without knowing it', () => {
  const oldSchema = z.object({ kind: withFallback(z.enum(['text']), 'text') });
  const text = encodeStoredValue(parseTolerantly(oldSchema, { kind: 'poll' })?.value);
  expect(decodeStoredValue('key', text, oldSchema)).toMatchObject({ kind: 'text' });
  const newSchema = z.object({ kind: z.enum(['text', 'poll']) });
  expect(decodeStoredValue('key', text, newSchema)).toEqual({ kind: 'poll' });
});

describe('with a build id', () => {
  const openBuildStorage = (texts: Map<string, string>, buildId: string) =>
    openAccountStorage(createMemoryStorage(texts), 'alex', { buildId });

  async function restartAndRead(texts: Map<string, string>, buildId: string) {
    const getSchema = jest.fn(() => countSchema);
    const value = (await openBuildStorage(texts, buildId)).readValue('count', getSchema);
    return { value, isValidated: getSchema.mock.calls.length > 0 };
  }

  test('a value is validated once after an update, and not by the build that wrote it', async () => {
    const texts = new Map<string, string>();
    await (await openBuildStorage(texts, 'first')).writeValue('count', 3);

    expect(await restartAndRead(texts, 'first')).toEqual({ value: 3, isValidated: false });
    expect(await restartAndRead(texts, 'second')).toEqual({ value: 3, isValidated: true });
    expect(await restartAndRead(texts, 'second')).toEqual({ value: 3, isValidated: false });
  });

  test.each([
    ['changed after it was written', encodeStoredValue(3, 'first').replace(':3,', ':null,')],
    ['lost its start', encodeStoredValue(3, 'first').slice(5)],
    ['another build wrote in another shape', encodeStoredValue('three', 'other')],
  ])('a value that %s is reported and kept', async (_, text) => {
    const texts = new Map([['alex:count', text]]);
    const storage = await openBuildStorage(texts, 'first');

    expect(storage.readValue('count', () => countSchema)).toBeUndefined();
    expect(storage.statusStore.getState().unreadableCount).toBe(1);
    expect(texts.get('alex:count')).toBe(text);
  });

  test('a partial read and write leave a value to be validated', async () => {
    const texts = new Map([['alex:count', encodeStoredValue('three', 'other')]]);
    const storage = await openBuildStorage(texts, 'first');

    await storage.writePartialValue('count', storage.readPartialValue('count', z.unknown));

    expect(await restartAndRead(texts, 'first')).toEqual({ value: undefined, isValidated: true });
  });
});
