import { PlannedWorkoutBanner } from '../planned-workouts/PlannedWorkoutBanner';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getSession } from '../../stores/account/accountSession';
import { useHasExcerpt, useStoredMessage, useThread } from '../../stores/chat/chatStore';
import { clearMessageJump, leaveExcerpt, useMessageJump } from '../../stores/chat/messageJumps';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { radii, spacing } from '../../theme';
import { Notice, Screen } from '../ui';
import { ActiveWorkoutBar } from '../workout/ActiveWorkoutBar';
import { Composer } from './Composer';
import { JumpToLatestButton } from './JumpToLatestButton';
import { JumpToUnreadButton } from './JumpToUnreadButton';
import { MessageList } from './MessageList';
import { MessageOverlay } from './MessageOverlay';
import { PinnedMessageBar } from './PinnedMessageBar';
import { ReplySwipeArea } from './ReplySwipe';
import { useChatRows } from './useChatRows';
import { useChatScroll } from './useChatScroll';
import { useMessageSelection } from './useMessageSelection';
import { useThreadReading } from './useThreadReading';

interface ChatViewProps {
  threadId: string;
  recipientName: string;
  header: ReactNode;
  emptyState: ReactNode;
  /** Replaces the composer, and turns reactions, replies, edits and pins off. */
  readOnlyNotice?: ReactNode;
}

/** The screen of a crew or direct thread. */
export function ChatView({
  threadId,
  recipientName,
  header,
  emptyState,
  readOnlyNotice,
}: ChatViewProps): ReactElement {
  const hasExcerpt = useHasExcerpt(threadId);
  const scroll = useChatScroll(useMessageJump(threadId), hasExcerpt);
  const { isAtLatest, jumpToLatest: scrollToLatest } = scroll;
  const { selection, setSelection, handlers } = useMessageSelection();
  const selectedMessage = useStoredMessage(threadId, selection?.messageId);
  const isOffline = useIsOffline();
  const hasOlderMessages = Boolean(useThread(threadId)?.olderCursor);
  const { markerSequence, isMarkerSkipped, reportVisibleRows } = useThreadReading(threadId, scroll);
  const rows = useChatRows(threadId, markerSequence);
  useEffect(() => () => clearMessageJump(threadId), [threadId]);

  const jumpToLatest = useCallback(() => {
    leaveExcerpt(threadId);
    scrollToLatest();
    getSession().chatClient.markThreadRead(threadId);
  }, [scrollToLatest, threadId]);

  const footer = (
    <>
      {isOffline && <Notice icon="cloud-off" message="Offline. Messages will send later." />}
      {readOnlyNotice ?? (
        <Composer threadId={threadId} recipientName={recipientName} onSend={jumpToLatest} />
      )}
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <PlannedWorkoutBanner threadId={threadId} />
      <PinnedMessageBar threadId={threadId} onOpenActions={handlers.onOpenActions} />
      <View style={styles.workoutBar}>
        <ActiveWorkoutBar />
      </View>
      {rows.length > 0 || hasOlderMessages ? (
        <ReplySwipeArea>
          <MessageList
            key={scroll.listKey}
            threadId={threadId}
            rows={rows}
            handlers={handlers}
            canReply={!readOnlyNotice}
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
        </ReplySwipeArea>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyState}>
          {emptyState}
        </ScrollView>
      )}
      {!isAtLatest && <JumpToLatestButton threadId={threadId} onPress={jumpToLatest} />}
      {selection && (
        <MessageOverlay
          selection={selection}
          message={selectedMessage}
          canReact={!readOnlyNotice}
          canCompose={!readOnlyNotice}
          onChange={setSelection}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  workoutBar: { marginHorizontal: spacing.lg, overflow: 'hidden', borderRadius: radii.lg },
  emptyState: { flexGrow: 1 },
});
