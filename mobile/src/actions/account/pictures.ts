/** An `ownerId` is the current user's id for the profile picture, or else a crew's id. */
import { accountRoutes } from '@rackmates/core/models/accounts';
import { getServices } from '../../services/appServices';
import { uploadMediaFile } from '../../services/mediaUpload';
import { applyUser, getCurrentUser } from '../../stores/account/authStore';
import { trackPick } from '../../stores/account/pendingPickStore';
import { setCrewPicture } from '../../stores/crews/crewMutations';
import { showToast } from '../../stores/overlays/toastStore';
import { pickPhoto, recoverPickedPhoto, type PhotoSource } from '../device/photoPicker';

const PICTURE_OPTIONS = { maxEdgePx: 640, purpose: 'take the picture', camera: 'front' } as const;

/** Resolves the media id of the upload. */
async function uploadPicture(uri: string): Promise<string> {
  const services = getServices();
  const mediaId = services.generateId();
  const fileName = `${getCurrentUser().id}-picture-${mediaId}.jpg`;
  await services.fileStore.saveFile(fileName, uri);
  try {
    await uploadMediaFile(services, mediaId, fileName);
  } finally {
    await services.fileStore.deleteFile(fileName);
  }
  return mediaId;
}

/** A `mediaId` of `null` removes the picture. */
export async function setPicture(ownerId: string, mediaId: string | null): Promise<void> {
  const { callRoute } = getServices().apiClient;
  if (ownerId !== getCurrentUser().id) await setCrewPicture(ownerId, mediaId);
  else applyUser(await callRoute(accountRoutes.setPicture, { body: { mediaId } }));
}

export async function pickPicture(ownerId: string, source: PhotoSource): Promise<void> {
  const pick = pickPhoto({ source, ...PICTURE_OPTIONS });
  const uri = await trackPick({ kind: 'picture', id: ownerId }, pick);
  if (uri) await setPicture(ownerId, await uploadPicture(uri));
}

export async function recoverPicture(ownerId: string): Promise<void> {
  const uri = await recoverPickedPhoto(PICTURE_OPTIONS.maxEdgePx);
  if (!uri) return;
  await setPicture(ownerId, await uploadPicture(uri));
  showToast({ message: 'Picture saved' });
}
