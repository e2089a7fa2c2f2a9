import { mediaRoutes } from '@rackmates/core/models/media';
import type { ApiClient } from './apiClient';
import type { FileStore } from './device/fileStore';

const UPLOAD_TIMEOUT_MS = 90_000;

interface UploadServices {
  apiClient: ApiClient;
  fileStore: Pick<FileStore, 'getFileBlob'>;
}

/** Does nothing when `fileName` does not exist. */
export async function uploadMediaFile(
  { apiClient, fileStore }: UploadServices,
  mediaId: string,
  fileName: string,
): Promise<void> {
  const file = await fileStore.getFileBlob(fileName);
  if (!file) return;
  const formData = new FormData();
  formData.append('file', file);
  await apiClient.callRoute(mediaRoutes.uploadMedia, {
    params: { mediaId },
    formData,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
}
