import type { MediaStorage } from '@rackmates/server/infrastructure/mediaStorage';
import { Readable } from 'node:stream';

export function listMediaFileNames(mediaStorage: MediaStorage, prefix = ''): Promise<string[]> {
  return Readable.from(mediaStorage.scanFileNames(prefix)).toArray() as Promise<string[]>;
}
