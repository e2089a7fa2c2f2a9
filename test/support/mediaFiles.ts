import { Readable } from 'node:stream';
import type { MediaStorage } from '@rackmates/server/infrastructure/mediaStorage';

export function listMediaFileNames(mediaStorage: MediaStorage): Promise<string[]> {
  return Readable.from(mediaStorage.scanFileNames()).toArray() as Promise<string[]>;
}
