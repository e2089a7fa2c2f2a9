/** The disk cache holds only the photos of stored messages, whose deletion the device cannot miss. */
import { mediaSizeSchema } from '@rackmates/core/models/media';
import type { Thread } from '@rackmates/core/models/messages';
import { getServices } from '../../services/appServices';
import { trimToNewestPage } from '../../services/chat/threadUpdates';
import { buildMediaUrl } from '../../services/mediaUrl';
import type { Unsubscribe } from '../../utils/emitter';
import { useChatStore } from './chatStore';

function listStoredPhotoIds(thread: Thread | undefined): string[] {
  return thread ? trimToNewestPage(thread).messages.flatMap(({ mediaIds }) => mediaIds ?? []) : [];
}

export function isPhotoStored(mediaId: string): boolean {
  return Object.values(useChatStore.getState().threadsById).some((thread) =>
    listStoredPhotoIds(thread).includes(mediaId),
  );
}

function evictPhoto(mediaId: string): void {
  for (const size of mediaSizeSchema.options)
    getServices().fileStore.deleteCachedImage(buildMediaUrl(mediaId, size)).catch(console.warn);
}

export function observeStoredPhotos(): Unsubscribe {
  return useChatStore.subscribe(({ threadsById }, previous) => {
    for (const thread of Object.values(previous.threadsById)) {
      if (thread === threadsById[thread.id]) continue;
      const keptIds = listStoredPhotoIds(threadsById[thread.id]);
      listStoredPhotoIds(thread)
        .filter((mediaId) => !keptIds.includes(mediaId))
        .forEach(evictPhoto);
    }
  });
}
