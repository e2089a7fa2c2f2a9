import { useRef, useState } from 'react';
import { getChatClient, useChatStore } from '../stores/chatStore';

export interface OlderMessages {
  status: 'none' | 'available' | 'failed';
  loadPage: () => void;
}

export function useOlderMessages(threadId: string): OlderMessages {
  const olderCursor = useChatStore(({ threadsById }) => threadsById[threadId]?.olderCursor ?? null);
  const [hasFailed, setHasFailed] = useState(false);
  const pendingCursor = useRef<number | null>(null);

  function loadPage(): void {
    if (olderCursor === null || pendingCursor.current === olderCursor) return;
    pendingCursor.current = olderCursor;
    setHasFailed(false);
    getChatClient()
      .loadOlderMessages(threadId)
      .catch(() => setHasFailed(true))
      .finally(() => {
        if (pendingCursor.current === olderCursor) pendingCursor.current = null;
      });
  }

  if (olderCursor === null) return { status: 'none', loadPage };
  return { status: hasFailed ? 'failed' : 'available', loadPage };
}
