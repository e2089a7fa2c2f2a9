import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getSession } from '../../stores/account/accountSession';
import { useThread } from '../../stores/chat/chatStore';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { radii, spacing } from '../../theme';
import { ReportSheet } from '../safety/ReportSheet';
import { Column, Notice, Screen } from '../ui';
import { ActiveWorkoutBar } from '../workout/ActiveWorkoutBar';
import { Composer } from './Composer';
import { JumpToLatestButton } from './JumpToLatestButton';
import { JumpToUnreadButton } from './JumpToUnreadButton';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageList } from './MessageList';
import { useChatRows } from './useChatRows';
import { useChatScroll } from './useChatScroll';
import { useThreadReading } from './useThreadReading';

interface ChatViewProps {
  threadId: string;
  recipientName: string;
  header: ReactNode;
  emptyState: ReactNode;
  /** Replaces the composer, and turns reacting off. */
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
  const scroll = useChatScroll();
  const { isAtLatest } = scroll;
  const [selectedMessageId, setSelectedMessageId] = useState<string | null>(null);
  const [reportedMessageId, setReportedMessageId] = useState<string | null>(null);
  const isOffline = useIsOffline();
  const hasOlderMessages = Boolean(useThread(threadId)?.olderCursor);
  const { markerSequence, isMarkerSkipped, reportVisibleRows } = useThreadReading(threadId, scroll);
  const rows = useChatRows(threadId, markerSequence);

  function jumpToLatest(): void {
    scroll.jumpToLatest();
    getSession().chatClient.markThreadRead(threadId);
  }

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
      <View style={styles.workoutBar}>
        <ActiveWorkoutBar />
      </View>
      {rows.length > 0 || hasOlderMessages ? (
        <Column fill>
          <MessageList
            key={scroll.listKey}
            threadId={threadId}
            rows={rows}
            onOpenActions={setSelectedMessageId}
            onVisibleRowsChange={reportVisibleRows}
            scroll={scroll}
          />
          {isMarkerSkipped && markerSequence !== undefined && (
            <JumpToUnreadButton
              threadId={threadId}
              firstUnreadSequence={markerSequence}
              onMarkerLoaded={scroll.jumpToUnreadMarker}
            />
          )}
        </Column>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyState}>
          {emptyState}
        </ScrollView>
      )}
      {!isAtLatest && <JumpToLatestButton threadId={threadId} onPress={jumpToLatest} />}
      {selectedMessageId !== null && (
        <MessageActionsSheet
          threadId={threadId}
          messageId={selectedMessageId}
          canReact={!readOnlyNotice}
          onReport={setReportedMessageId}
          onClose={() => setSelectedMessageId(null)}
        />
      )}
      {reportedMessageId !== null && (
        <ReportSheet
          target={{ type: 'message', id: reportedMessageId }}
          onClose={() => setReportedMessageId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  workoutBar: { marginHorizontal: spacing.lg, overflow: 'hidden', borderRadius: radii.lg },
  emptyState: { flexGrow: 1 },
});
