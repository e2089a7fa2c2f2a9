import { messageRoutes, type Thread } from '@rackmates/core/models/messages';
import type { ApiClient } from '../apiClient';
import type { ThreadCache } from './threadCache';
import { advanceReadMarker } from './threadUpdates';

/** In a busy chat, one request covers all messages read within this interval. */
const UPLOAD_INTERVAL_MS = 1000;

export interface ReadMarkers {
  markThreadRead: (threadId: string) => void;
  /** Uploads each marker that is ahead of the server's, after reading offline or a failed upload. */
  reconcileMarkers: (snapshots: readonly Thread[]) => void;
  stopUploads: () => void;
}

export function createReadMarkers(
  apiClient: Pick<ApiClient, 'request'>,
  cache: ThreadCache,
): ReadMarkers {
  const timersByThreadId = new Map<string, ReturnType<typeof setTimeout>>();
  const getMarker = (threadId: string): number => cache.getThread(threadId)?.lastReadSequence ?? 0;

  function uploadMarker(threadId: string): void {
    timersByThreadId.delete(threadId);
    const input = { params: { threadId }, body: { lastReadSequence: getMarker(threadId) } };
    apiClient.request(messageRoutes.updateThreadSettings, input).catch(() => undefined);
  }

  function uploadMarkerIfAheadOf({ id, lastReadSequence }: Thread): void {
    if (getMarker(id) <= lastReadSequence || timersByThreadId.has(id)) return;
    timersByThreadId.set(
      id,
      setTimeout(() => uploadMarker(id), UPLOAD_INTERVAL_MS),
    );
  }

  return {
    markThreadRead(threadId) {
      const thread = cache.getThread(threadId);
      if (!thread) return;
      cache.saveThread(advanceReadMarker(thread, thread.unreadSequences.at(-1) ?? 0));
      uploadMarkerIfAheadOf(thread);
    },
    reconcileMarkers: (snapshots) => snapshots.forEach(uploadMarkerIfAheadOf),
    stopUploads: () => timersByThreadId.forEach((timer) => clearTimeout(timer)),
  };
}
