import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { FILE_CHUNK_BYTES, type FileStore } from '../services/device/fileStore';

/** Unpacked fonts and sounds stay in use, and the image cache and the databases erase themselves. */
const RETAINED_CACHE_ENTRY = /^(ExponentAsset-|image_manager_disk_cache)|\.db(-\w+)?$/;

function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });
  return directory;
}

/** The library throws synchronously, and the interface rejects. */
const openDirectory = (): Promise<Directory> => Promise.resolve().then(getDirectory);
const openFile = async (fileName: string): Promise<File> =>
  new File(await openDirectory(), fileName);

async function findFile(fileName: string): Promise<File | null> {
  const file = await openFile(fileName);
  return file.exists ? file : null;
}

function clearDirectory(directory: Directory): void {
  for (const entry of directory.exists ? directory.list() : []) {
    try {
      if (!RETAINED_CACHE_ENTRY.test(entry.name)) entry.delete();
    } catch (error) {
      // The system protects some entries of its own.
      console.warn(`Deleting ${entry.name} failed`, error);
    }
  }
}

export const documentFileStore: FileStore = {
  saveFile: async (fileName, sourceUri) =>
    new File(sourceUri).copy(await openFile(fileName), { overwrite: true }),
  getFileUri: async (fileName) => (await openFile(fileName)).uri,
  getFileBlob: findFile,
  deleteFile: async (fileName) => (await findFile(fileName))?.delete(),
  listFileNames: async () => (await openDirectory()).list().map(({ name }) => name),
  readBytes: (uri) => new File(uri).bytes(),
  async *readChunks(uri) {
    const handle = new File(uri).open();
    try {
      let chunk = await handle.readBytes(FILE_CHUNK_BYTES);
      for (; chunk.length > 0; chunk = await handle.readBytes(FILE_CHUNK_BYTES)) yield chunk;
    } finally {
      handle.close();
    }
  },
  async writeTemporaryText(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    for await (const piece of typeof text === 'string' ? [text] : text) {
      await file.write(piece, { append: true });
    }
    return file.uri;
  },
  async deleteCachedImage(url) {
    const path = await Image.getCachePathAsync(url);
    if (path) new File(`file://${path}`).delete();
  },
  async clearTemporaryFiles() {
    await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
    clearDirectory(Paths.cache);
    // On iOS, captured views and picked documents are written here.
    clearDirectory(new Directory(Paths.document.parentDirectory, 'tmp'));
  },
};
