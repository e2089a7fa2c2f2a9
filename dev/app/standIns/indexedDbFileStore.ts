import { FILE_CHUNK_BYTES, type FileStore } from '@rackmates/mobile/src/services/device/fileStore';
import { del, get, keys, set } from 'idb-keyval';

const temporaryUris: string[] = [];

export const indexedDbFileStore: FileStore = {
  saveFile: async (fileName, sourceUri) => set(fileName, await (await fetch(sourceUri)).blob()),
  getFileUri: async (fileName) => URL.createObjectURL((await get<Blob>(fileName)) ?? new Blob()),
  getFileBlob: async (fileName) => (await get<Blob>(fileName)) ?? null,
  deleteFile: (fileName) => del(fileName),
  listFileNames: () => keys<string>(),
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async *readChunks(uri) {
    const blob = await (await fetch(uri)).blob();
    for (let offset = 0; offset < blob.size; offset += FILE_CHUNK_BYTES)
      yield new Uint8Array(await blob.slice(offset, offset + FILE_CHUNK_BYTES).arrayBuffer());
  },
  async writeTemporaryText(_, text) {
    const pieces: string[] = [];
    for await (const piece of typeof text === 'string' ? [text] : text) pieces.push(piece);
    const uri = URL.createObjectURL(new Blob(pieces));
    temporaryUris.push(uri);
    return uri;
  },
  // A page cannot remove an entry from the browser's HTTP cache.
  deleteCachedImage: () => Promise.resolve(),
  clearTemporaryFiles() {
    for (const uri of temporaryUris.splice(0)) URL.revokeObjectURL(uri);
    return Promise.resolve();
  },
};
