import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { type Thread } from '@rackmates/core/models/messages';
import type { ApiClient } from '../apiClient';
import { ignoreNotFound } from '../requestErrors';
import { createRetryingTask, type GetRetryDelayMs } from '../retryingTask';
import type { ThreadCache } from './threadCache';
import { advanceReadMarker } from './threadUpdates';

/** In a busy chat, one request covers all messages read within this interval. */
const UPLOAD_DELAY_MS = 1000;

export interface ReadMarkers {
  markThreadRead: (threadId: string, maxSequence?: number) => void;
  /** Uploads each marker that is ahead of the server's, as after reading offline and restarting. */
  reconcileMarkers: (snapshots: readonly Thread[]) => void;
  stopUploads: () => void;
}

export function createReadMarkers(
  apiClient: Pick<ApiClient, 'callRoute'>,
  cache: ThreadCache,
  getRetryDelayMs: GetRetryDelayMs,
): ReadMarkers {
  const unsyncedThreadIds = new Set<string>();
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;
  const getMarker = (threadId: string): number => cache.getThread(threadId)?.lastReadSequence ?? 0;

  const uploadTask = createRetryingTask(async () => {
    for (const threadId of unsyncedThreadIds) {
      const body = { lastReadSequence: getMarker(threadId) };
      await apiClient
        .callRoute(messageRoutes.updateThreadSettings, { params: { threadId }, body })
        .catch(ignoreNotFound);
      if (getMarker(threadId) <= body.lastReadSequence) unsyncedThreadIds.delete(threadId);
    }
  }, getRetryDelayMs);

  function uploadMarkerIfAheadOf({ id, lastReadSequence }: Thread): void {
    if (getMarker(id) <= lastReadSequence) return;
    unsyncedThreadIds.add(id);
    uploadTimer ??= setTimeout(() => {
      uploadTimer = undefined;
      uploadTask.requestRun();
    }, UPLOAD_DELAY_MS);
  }

  return {
    markThreadRead(threadId, maxSequence = Infinity) {
      const thread = cache.getThread(threadId);
      if (!thread) return;
      const readSequences = thread.unreadSequences.filter((sequence) => sequence <= maxSequence);
      cache.saveThread(advanceReadMarker(thread, readSequences.at(-1) ?? 0));
      uploadMarkerIfAheadOf(thread);
    },
    reconcileMarkers: (snapshots) => snapshots.forEach(uploadMarkerIfAheadOf),
    stopUploads() {
      clearTimeout(uploadTimer);
      unsyncedThreadIds.clear();
      uploadTask.stopRuns();
    },
  };
}
