import type { ApiClient } from '../apiClient';
import type { FileStore } from '../device/fileStore';
import { uploadMediaFile } from '../mediaUpload';

export interface MediaFilesOptions {
  userId: string;
  apiClient: ApiClient;
  fileStore: Pick<
    FileStore,
    'saveFile' | 'getFileUri' | 'getFileBlob' | 'deleteFile' | 'listFileNames'
  >;
  generateId: () => string;
}

/** The device's copies of selfies and story images, by media id. */
export interface MediaFiles {
  getFileName: (mediaId: string) => string;
  /** Copies the image in under `mediaId` or a new id. The file is safe from clean-up until `onSaved` has run. */
  saveFile: (
    sourceUri: string,
    onSaved: (mediaId: string) => void,
    mediaId?: string,
  ) => Promise<void>;
  /** Resolves `null` when the device has no copy. */
  findFileUri: (mediaId: string) => Promise<string | null>;
  /** Does nothing when the device has no copy. */
  uploadFile: (mediaId: string) => Promise<void>;
  deleteFilesExcept: (listKeptFileNames: () => string[]) => Promise<void>;
}

export function createMediaFiles(
  { userId, apiClient, fileStore, generateId }: MediaFilesOptions,
  category = 'media',
): MediaFiles {
  const fileNamePrefix = `${userId}-${category}-`;
  const savingFileNames = new Set<string>();
  const getFileName = (mediaId: string): string => `${fileNamePrefix}${mediaId}.jpg`;

  return {
    getFileName,

    async saveFile(sourceUri, onSaved, mediaId = generateId()) {
      const fileName = getFileName(mediaId);
      savingFileNames.add(fileName);
      try {
        await fileStore.saveFile(fileName, sourceUri);
        onSaved(mediaId);
      } finally {
        savingFileNames.delete(fileName);
      }
    },

    async findFileUri(mediaId) {
      const fileName = getFileName(mediaId);
      return (await fileStore.getFileBlob(fileName)) && fileStore.getFileUri(fileName);
    },

    uploadFile: (mediaId) =>
      uploadMediaFile({ apiClient, fileStore }, mediaId, getFileName(mediaId)),

    async deleteFilesExcept(listKeptFileNames) {
      const fileNames = await fileStore.listFileNames();
      // Read after the listing, so that a file saved in the meantime is kept.
      const keptFileNames = new Set([...listKeptFileNames(), ...savingFileNames]);
      await Promise.all(
        fileNames
          .filter((fileName) => fileName.startsWith(fileNamePrefix) && !keptFileNames.has(fileName))
          .map((fileName) => fileStore.deleteFile(fileName)),
      );
    },
  };
}
