import { MAX_PHOTOS_PER_MESSAGE } from '@rackmates/core/models/limits';
import { getSession } from '../../stores/account/accountSession';
import { trackPick } from '../../stores/account/pendingPickStore';
import { showToast } from '../../stores/overlays/toastStore';
import { pickPhotos, recoverPickedPhotos, type PhotoSource } from '../device/photoPicker';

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
  const pick = pickPhotos(
    { source, maxEdgePx: MAX_PHOTO_EDGE_PX, purpose: 'take a photo for this chat' },
    maxCount,
  );
  const uris = await trackPick({ kind: 'chat', id: draftId }, pick);
  for (const uri of uris.slice(0, maxCount)) await addDraftPhoto(draftId, uri);
  if (uris.length > maxCount) showPhotoLimit();
}

export async function recoverMessagePhotos(draftId: string): Promise<void> {
  const { addDraftPhoto } = getSession().chatClient.getAttachments();
  const uris = await recoverPickedPhotos(MAX_PHOTO_EDGE_PX);
  for (const uri of uris) await addDraftPhoto(draftId, uri);
  if (uris.length > 0) showToast({ message: 'What you picked is in the chat, ready to send.' });
}
