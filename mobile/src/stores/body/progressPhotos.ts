import { getSession, type AccountSession } from '../account/accountSession';
import { createPersonalEntity, listPersonalEntities } from '../sync/personalEntitiesStore';

export const PROGRESS_PHOTO_EDGE_PX = 1600;

/** Keeps a copy of the image on the device, and queues its upload. */
export function addProgressPhoto(sourceUri: string, date: string, id?: string): Promise<void> {
  return getSession().training.photoFiles.saveFile(
    sourceUri,
    (mediaId) => createPersonalEntity('progressPhoto', mediaId, { date }),
    id,
  );
}

/** Deletes the device's copy of a photo that was deleted on any device. */
export function startProgressPhotos({ storage, training }: AccountSession): void {
  const { photoFiles, personalEntities } = training;
  const listFileNames = (): string[] =>
    listPersonalEntities('progressPhoto').map(({ id }) => photoFiles.getFileName(id));
  let fileNames = new Set(listFileNames());
  personalEntities.progressPhoto.observeRecords(() => {
    const previousFileNames = [...fileNames];
    fileNames = new Set(listFileNames());
    if (previousFileNames.every((fileName) => fileNames.has(fileName))) return;
    storage
      .flushWrites()
      .then(() => photoFiles.deleteFilesExcept(() => [...fileNames]))
      .catch(console.error);
  });
}
