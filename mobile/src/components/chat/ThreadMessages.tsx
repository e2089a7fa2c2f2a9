import { useEffect, useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getSession } from '../../stores/account/accountSession';
import { useHasExcerpt, useThread } from '../../stores/chat/chatStore';
import { clearMessageJump, leaveExcerpt, useMessageJump } from '../../stores/chat/messageJumps';
import { JumpToLatestButton } from './JumpToLatestButton';
import { JumpToUnreadButton } from './JumpToUnreadButton';
import { MessageList } from './MessageList';
import { useChatRows } from './useChatRows';
import { useChatScroll } from './useChatScroll';
import type { MessageHandlers } from './useMessageSelection';
import { useThreadReading } from './useThreadReading';

export interface ThreadMessagesHandle {
  jumpToLatest: () => void;
}

interface ThreadMessagesProps {
  ref: Ref<ThreadMessagesHandle>;
  threadId: string;
  handlers: MessageHandlers;
  canReply: boolean;
  emptyState: ReactNode;
}

/** The part of a chat that a new message or a scroll re-renders. */
export function ThreadMessages({
  ref,
  emptyState,
  ...listProps
}: ThreadMessagesProps): ReactElement {
  const { threadId } = listProps;
  const hasExcerpt = useHasExcerpt(threadId);
  const scroll = useChatScroll(useMessageJump(threadId), hasExcerpt);
  const hasOlderMessages = Boolean(useThread(threadId)?.olderCursor);
  const { markerSequence, isMarkerSkipped, reportVisibleRows } = useThreadReading(threadId, scroll);
  const rows = useChatRows(threadId, markerSequence);
  useEffect(() => () => clearMessageJump(threadId), [threadId]);

  function jumpToLatest(): void {
    leaveExcerpt(threadId);
    scroll.jumpToLatest();
    getSession().chatClient.markThreadRead(threadId);
  }
  useImperativeHandle(ref, () => ({ jumpToLatest }));

  return (
    <>
      {rows.length > 0 || hasOlderMessages ? (
        <>
          <MessageList
            key={scroll.listKey}
            {...listProps}
            rows={rows}
            onVisibleRowsChange={reportVisibleRows}
            scroll={scroll}
          />
          {isMarkerSkipped && !hasExcerpt && markerSequence !== undefined && (
            <JumpToUnreadButton
              threadId={threadId}
              firstUnreadSequence={markerSequence}
              onMarkerLoaded={scroll.jumpToUnreadMarker}
            />
          )}
        </>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyState}>
          {emptyState}
        </ScrollView>
      )}
      {!scroll.isAtLatest && <JumpToLatestButton threadId={threadId} onPress={jumpToLatest} />}
    </>
  );
}

const styles = StyleSheet.create({ emptyState: { flexGrow: 1 } });
