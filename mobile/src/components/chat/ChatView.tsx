import { PlannedWorkoutBanner } from '../planned-workouts/PlannedWorkoutBanner';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoredMessage } from '../../stores/chat/chatStore';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { radii, spacing } from '../../theme';
import { Notice, Screen } from '../ui';
import { ActiveWorkoutBar } from '../workout/ActiveWorkoutBar';
import { Composer } from './Composer';
import { MessageOverlay } from './MessageOverlay';
import { PinnedMessageBar } from './PinnedMessageBar';
import { ReplySwipeArea } from './ReplySwipe';
import { ThreadMessages, type ThreadMessagesHandle } from './ThreadMessages';
import { useMessageSelection } from './useMessageSelection';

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
  const messagesRef = useRef<ThreadMessagesHandle>(null);
  const { selection, setSelection, handlers } = useMessageSelection();
  const selectedMessage = useStoredMessage(threadId, selection?.messageId);
  const isOffline = useIsOffline();
  const jumpToLatest = useCallback(() => messagesRef.current?.jumpToLatest(), []);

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
      <ReplySwipeArea>
        <ThreadMessages
          ref={messagesRef}
          threadId={threadId}
          handlers={handlers}
          canReply={!readOnlyNotice}
          emptyState={emptyState}
        />
      </ReplySwipeArea>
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
});
