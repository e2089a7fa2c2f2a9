import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../services/device/fileStore';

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

export const documentFileStore: FileStore = {
  saveFile: async (fileName, sourceUri) =>
    new File(sourceUri).copy(await openFile(fileName), { overwrite: true }),
  getFileUri: async (fileName) => (await openFile(fileName)).uri,
  getFileBlob: findFile,
  deleteFile: async (fileName) => (await findFile(fileName))?.delete(),
  listFileNames: async () => (await openDirectory()).list().map(({ name }) => name),
  readText: (uri) => new File(uri).text(),
  async writeTemporaryText(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(text);
    return file.uri;
  },
};
