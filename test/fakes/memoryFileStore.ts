import { buildPhoto } from '../factories/images';

/** The source URI `photo` saves a JPEG, a saved file's URI a copy, and any other its own text. */
export function createMemoryFileStore(files = new Map<string, Blob>()) {
  return {
    async saveFile(fileName: string, uri: string) {
      const content = uri === 'photo' ? new Uint8Array(await buildPhoto().jpeg().toBuffer()) : uri;
      files.set(fileName, files.get(uri) ?? new Blob([content]));
    },
    getFileUri: async (fileName: string) => fileName,
    getFileBlob: async (fileName: string) => files.get(fileName) ?? null,
    readBytes: (uri: string) => files.get(uri)!.bytes(),
    deleteFile: async (fileName: string) => void files.delete(fileName),
    listFileNames: async () => [...files.keys()],
  };
}
