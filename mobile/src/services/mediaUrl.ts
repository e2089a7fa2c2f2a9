import { mediaRoutes, type MediaSize } from '@rackmates/core/models/media';
import { getServices } from './appServices';

/** Also the image's key in the image cache. */
export function buildMediaUrl(mediaId: string, size: MediaSize): string {
  const input = { params: { mediaId }, query: { size } };
  return getServices().apiClient.buildUrl(mediaRoutes.getMedia.path, input);
}
