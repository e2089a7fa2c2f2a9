import { createMediaFiles, type MediaFiles, type MediaFilesOptions } from './mediaFiles';

/** Every selfie that this device posted, so that it can return them to a restored server. */
export interface SelfieArchive extends Pick<MediaFiles, 'uploadFile'> {
  /** Does nothing for a selfie that another device took. */
  addSelfie: (mediaId: string) => Promise<void>;
  deleteSelfie: (mediaId: string) => Promise<void>;
  deleteSelfiesExcept: (listKeptMediaIds: () => string[]) => Promise<void>;
}

export function createSelfieArchive(options: MediaFilesOptions): SelfieArchive {
  const recentFiles = createMediaFiles(options);
  const archivedFiles = createMediaFiles(options, 'selfie');
  return {
    deleteSelfie: (mediaId) => options.fileStore.deleteFile(archivedFiles.getFileName(mediaId)),
    deleteSelfiesExcept: (listKeptMediaIds) =>
      archivedFiles.deleteFilesExcept(() => listKeptMediaIds().map(archivedFiles.getFileName)),
    async addSelfie(mediaId) {
      const uri = await recentFiles.findFileUri(mediaId);
      if (uri) await archivedFiles.saveFile(uri, () => undefined, mediaId);
    },
    async uploadFile(mediaId) {
      const files = (await recentFiles.findFileUri(mediaId)) ? recentFiles : archivedFiles;
      await files.uploadFile(mediaId);
    },
  };
}
