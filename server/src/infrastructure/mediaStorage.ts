import { randomUUID } from 'node:crypto';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** File names are built by the server from validated ids, never from client text. */
export interface MediaStorage {
  writeFile: (fileName: string, content: Buffer) => Promise<void>;
  readFile: (fileName: string) => Promise<Buffer>;
  /** Succeeds when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
}

export function createDirectoryMediaStorage(directory: string): MediaStorage {
  return {
    async writeFile(fileName, content) {
      // Readers never see a partial file.
      const temporaryPath = join(directory, `${fileName}.${randomUUID()}.tmp`);
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, join(directory, fileName));
    },
    readFile: (fileName) => readFile(join(directory, fileName)),
    deleteFile: (fileName) => rm(join(directory, fileName), { force: true }),
    listFileNames: () => readdir(directory),
  };
}
