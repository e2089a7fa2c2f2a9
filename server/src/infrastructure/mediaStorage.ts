import { randomUUID } from 'node:crypto';
import { opendir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** File names are built by the server from validated ids, never from client text. */
export interface MediaStorage {
  /** Replaces a file of the same name. Readers never see a partial file. */
  writeFile: (fileName: string, content: Buffer) => Promise<void>;
  readFile: (fileName: string) => Promise<Buffer>;
  /** Succeeds when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  /** Yields the names that start with `prefix`, in any order, without holding them all in memory. */
  scanFileNames: (prefix: string) => AsyncIterable<string>;
}

export function createDirectoryMediaStorage(directory: string): MediaStorage {
  return {
    async writeFile(fileName, content) {
      const temporaryPath = join(directory, `${fileName}.${randomUUID()}.tmp`);
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, join(directory, fileName));
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
    },
    readFile: (fileName) => readFile(join(directory, fileName)),
    deleteFile: (fileName) => rm(join(directory, fileName), { force: true }),
    async *scanFileNames(prefix) {
      for await (const { name } of await opendir(directory))
        if (name.startsWith(prefix)) yield name;
    },
  };
}
