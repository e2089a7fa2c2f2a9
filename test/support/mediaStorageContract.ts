import type { MediaStorage } from '@rackmates/server/infrastructure/mediaStorage';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listMediaFileNames } from './mediaFiles';

/** Declares the tests that every implementation of `MediaStorage` passes. */
export function testMediaStorageContract(storage: MediaStorage): void {
  const listFiles = async (prefix: string): Promise<string[]> =>
    (await listMediaFileNames(storage, prefix)).sort();

  test('a file reads back byte for byte, and a second write replaces it', async () => {
    const fileName = `${randomUUID()}.full.jpg`;
    for (const content of [randomBytes(2_000_000), randomBytes(10)]) {
      await storage.writeFile(fileName, content);
      expect((await storage.readFile(fileName)).equals(content)).toBe(true);
    }
    expect(await listFiles(fileName)).toEqual([fileName]);
  });

  test('concurrent writes of one name leave one of them whole', async () => {
    const fileName = `${randomUUID()}.full.jpg`;
    const contents = [1, 2, 3, 4].map((size) => randomBytes(size * 100_000));
    await Promise.all(contents.map((content) => storage.writeFile(fileName, content)));
    const stored = await storage.readFile(fileName);
    expect(contents.filter((content) => content.equals(stored))).toHaveLength(1);
  });

  test('a deleted file is neither read nor listed, and can be deleted again', async () => {
    const fileName = `${randomUUID()}.full.jpg`;
    await storage.writeFile(fileName, Buffer.from('pixels'));
    await storage.deleteFile(fileName);
    await storage.deleteFile(fileName);
    await expect(storage.readFile(fileName)).rejects.toThrow();
    expect(await listFiles(fileName)).toEqual([]);
  });

  test('a scan continues past the 1,000 names of one page', async () => {
    const prefix = randomUUID();
    const fileNames = Array.from({ length: 1001 }, (_, index) => `${prefix}.${index}`).sort();
    for (let offset = 0; offset < fileNames.length; offset += 25) {
      const batch = fileNames.slice(offset, offset + 25);
      await Promise.all(batch.map((fileName) => storage.writeFile(fileName, Buffer.from('x'))));
    }
    expect(await listFiles(prefix)).toEqual(fileNames);
  });
}
