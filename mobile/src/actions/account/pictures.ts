import { accountRoutes } from '@rackmates/core/models/accounts';
import { getServices } from '../../services/appServices';
import { uploadMediaFile } from '../../services/mediaUpload';
import { applyUser, getCurrentUser } from '../../stores/account/authStore';
import { pickPhoto, type PhotoSource } from '../device/photoPicker';

const PICTURE_OPTIONS = { maxEdgePx: 640, purpose: 'take the picture', camera: 'front' } as const;

/** Resolves the media id of the upload, or `null` when no photo was picked. */
export async function pickAndUploadPicture(source: PhotoSource): Promise<string | null> {
  const uri = await pickPhoto({ source, ...PICTURE_OPTIONS });
  if (!uri) return null;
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

export async function setProfilePicture(mediaId: string | null): Promise<void> {
  applyUser(
    await getServices().apiClient.callRoute(accountRoutes.setPicture, { body: { mediaId } }),
  );
}
