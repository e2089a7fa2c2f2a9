import type { FileStore } from '@rackmates/mobile/src/services/device/fileStore';
import { del, get, keys, set } from 'idb-keyval';

const temporaryUris: string[] = [];

export const indexedDbFileStore: FileStore = {
  saveFile: async (fileName, sourceUri) => set(fileName, await (await fetch(sourceUri)).blob()),
  getFileUri: async (fileName) => URL.createObjectURL((await get<Blob>(fileName)) ?? new Blob()),
  getFileBlob: async (fileName) => (await get<Blob>(fileName)) ?? null,
  deleteFile: (fileName) => del(fileName),
  listFileNames: () => keys<string>(),
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async writeTemporaryText(_, text) {
    const pieces: string[] = [];
    for await (const piece of typeof text === 'string' ? [text] : text) pieces.push(piece);
    const uri = URL.createObjectURL(new Blob(pieces));
    temporaryUris.push(uri);
    return uri;
  },
  clearTemporaryFiles() {
    for (const uri of temporaryUris.splice(0)) URL.revokeObjectURL(uri);
    return Promise.resolve();
  },
};
