import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { getSession } from '../../stores/account/accountSession';
import { useThread } from '../../stores/chat/chatStore';
import { suppressThreadNotifications } from '../../stores/chat/messageNotifications';
import { isAppInBackground, subscribeToAppState } from '../../utils/appState';

/**
 * Opens a thread, and marks it read while its newest messages are on screen. Returns the
 * `sequence` at which the unread marker belongs; the marker stays after the messages are read.
 */
export function useThreadReading(threadId: string, isAtLatest: boolean): number | undefined {
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const isOnScreen = useIsFocused() && !isInBackground;
  const isReading = isOnScreen && isAtLatest;
  const unreadSequences = useThread(threadId)?.unreadSequences;
  const firstUnreadSequence = unreadSequences?.[0];

  const [marker, setMarker] = useState(unreadSequences && { sequence: firstUnreadSequence });
  // Several messages at once come from a catch-up, so the user did not see them arrive.
  const hasMissedMessages = (unreadSequences?.length ?? 0) > (isReading ? 1 : 0);
  const isMarkerOutdated = hasMissedMessages && marker?.sequence !== firstUnreadSequence;
  if (unreadSequences && (!marker || isMarkerOutdated))
    setMarker({ sequence: firstUnreadSequence });

  useEffect(() => getSession().chatClient.openThread(threadId), [threadId]);
  useEffect(
    () => (isOnScreen ? suppressThreadNotifications(threadId) : undefined),
    [isOnScreen, threadId],
  );
  useEffect(() => {
    if (isReading) getSession().chatClient.markThreadRead(threadId);
  }, [isReading, threadId, unreadSequences]);

  return marker?.sequence;
}
