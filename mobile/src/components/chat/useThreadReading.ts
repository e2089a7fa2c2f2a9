import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { isRowLoaded, type ChatRow } from '../../services/chat/chatRows';
import { getSession } from '../../stores/account/accountSession';
import { useChatStore, useThread } from '../../stores/chat/chatStore';
import { suppressThreadNotifications } from '../../stores/chat/messageNotifications';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { isAppInBackground, subscribeToAppState } from '../../utils/appState';
import type { ChatScroll } from './useChatScroll';

interface ThreadReading {
  /** The `sequence` at which the unread marker belongs. It stays after the messages are read. */
  markerSequence: number | undefined;
  /** The unread messages start above the rows on screen, and the user has not been there. */
  isMarkerSkipped: boolean;
  reportVisibleRows: (rows: readonly ChatRow[]) => void;
}

interface ReadingState {
  markerSequence?: number;
  hasUnread: boolean;
  /** The first unread message has been on screen, so those after it can be marked read. */
  isMarkerReached: boolean;
  /** The messages on screen, as reported since the marker was set. */
  visibleSequences: readonly number[];
}

function listSequences(rows: readonly ChatRow[]): number[] {
  return rows.flatMap((row) =>
    'message' in row && 'sequence' in row.message ? row.message.sequence : [],
  );
}

/** Returns `state` itself when nothing changes. */
function advanceReadingState(
  state: ReadingState | undefined,
  unreadSequences: readonly number[],
  { isOnScreen, isAtLatest }: { isOnScreen: boolean; isAtLatest: boolean },
): ReadingState {
  const [firstUnread] = unreadSequences;
  const hasUnread = firstUnread !== undefined;
  // Several messages at once come from a catch-up, so the user did not see them arrive.
  const isArrivalSeen = isOnScreen && isAtLatest && unreadSequences.length === 1;
  if (!state || (hasUnread && !state.hasUnread && !isArrivalSeen)) {
    return { markerSequence: firstUnread, hasUnread, isMarkerReached: false, visibleSequences: [] };
  }
  const isMarkerVisible = hasUnread && isOnScreen && state.visibleSequences.includes(firstUnread);
  return hasUnread !== state.hasUnread || (isMarkerVisible && !state.isMarkerReached)
    ? { ...state, hasUnread, isMarkerReached: true }
    : state;
}

/** Opens a thread, and marks its messages read as they come on screen. */
export function useThreadReading(
  threadId: string,
  { isAtLatest, isOpening }: Pick<ChatScroll, 'isAtLatest' | 'isOpening'>,
): ThreadReading {
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const isOnScreen = useIsFocused() && !isInBackground;
  const blockedUserIds = useBlockedUserIds();
  const thread = useThread(threadId);
  const unreadSequences = thread?.unreadSequences;
  const [storedState, setState] = useState<ReadingState>();
  const state =
    unreadSequences &&
    advanceReadingState(storedState, unreadSequences, { isOnScreen, isAtLatest });
  if (state !== storedState) setState(state);
  const { markerSequence, hasUnread, isMarkerReached, visibleSequences = [] } = state ?? {};
  const seenSequence = isAtLatest && !isOpening ? Infinity : Math.max(0, ...visibleSequences);
  const readSequence = isOnScreen && isMarkerReached ? seenSequence : 0;

  useEffect(() => getSession().chatClient.openThread(threadId), [threadId]);
  useEffect(
    () => (isOnScreen ? suppressThreadNotifications(threadId) : undefined),
    [isOnScreen, threadId],
  );
  useEffect(
    () => getSession().chatClient.markThreadRead(threadId, readSequence),
    [readSequence, threadId, unreadSequences],
  );

  const isMarkerAbove =
    thread !== undefined &&
    markerSequence !== undefined &&
    (!isRowLoaded(thread, markerSequence, blockedUserIds) ||
      markerSequence < (visibleSequences[0] ?? 0));
  return {
    markerSequence,
    isMarkerSkipped: hasUnread === true && !isMarkerReached && isMarkerAbove,
    reportVisibleRows(rows) {
      // Scrolling through messages that are already read renders nothing.
      if (!useChatStore.getState().threadsById[threadId]?.unreadSequences.length) return;
      setState((previous) => previous && { ...previous, visibleSequences: listSequences(rows) });
    },
  };
}
