import { MAX_PHOTOS_PER_MESSAGE } from '@rackmates/core/models/limits';
import { getSession } from '../../stores/account/accountSession';
import { showToast } from '../../stores/overlays/toastStore';
import { pickPhotos, type PhotoSource } from '../device/photoPicker';

const MAX_PHOTO_EDGE_PX = 1920;

export function showPhotoLimit(): void {
  showToast({ message: `A message holds up to ${MAX_PHOTOS_PER_MESSAGE} photos.` });
}

/** Adds up to `maxCount` picked photos to a composer's draft. */
export async function attachPhotos(
  draftId: string,
  source: PhotoSource,
  maxCount: number,
): Promise<void> {
  const { addDraftPhoto } = getSession().chatClient.getAttachments();
  const uris = await pickPhotos(
    { source, maxEdgePx: MAX_PHOTO_EDGE_PX, purpose: 'take a photo for this chat' },
    maxCount,
  );
  for (const uri of uris.slice(0, maxCount)) await addDraftPhoto(draftId, uri);
  if (uris.length > maxCount) showPhotoLimit();
}
