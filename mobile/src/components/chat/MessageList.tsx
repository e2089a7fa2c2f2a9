import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import { useOlderMessages } from '../../hooks/useOlderMessages';
import type { ChatRow } from '../../services/chat/chatRows';
import { spacing } from '../../theme';
import { ChatRowView } from './ChatRowView';
import { HistoryHeader } from './HistoryHeader';

/** Within this fraction of its height from the end, the list follows new messages. */
const LATEST_THRESHOLD = 0.2;

const CHAT_POSITIONING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: LATEST_THRESHOLD,
  // An animation falls behind a burst of messages and leaves the threshold.
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  ref: Ref<FlashListRef<ChatRow>>;
  threadId: string;
  rows: ChatRow[];
  onOpenActions: (messageId: string) => void;
  onIsAtLatestChange: (isAtLatest: boolean) => void;
}

const getRowId = ({ id }: ChatRow): string => id;
const getRowType = (row: ChatRow): string => (row.type === 'post' ? row.post.kind : row.type);

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * LATEST_THRESHOLD;
}

/** Opens at the unread marker, or else at the newest message. */
export function MessageList({
  ref,
  threadId,
  rows,
  onOpenActions,
  onIsAtLatestChange,
}: MessageListProps): ReactElement {
  const olderMessages = useOlderMessages(threadId);
  const [markerIndex] = useState(() => rows.findIndex(({ type }) => type === 'unreadMarker'));
  const renderRow = useCallback<ListRenderItem<ChatRow>>(
    ({ item }) => <ChatRowView row={item} onOpenActions={onOpenActions} />,
    [onOpenActions],
  );
  return (
    <FlashList
      ref={ref}
      role="log"
      aria-label="Messages"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowId}
      getItemType={getRowType}
      initialScrollIndex={markerIndex < 0 ? undefined : markerIndex}
      maintainVisibleContentPosition={CHAT_POSITIONING}
      ListHeaderComponent={<HistoryHeader {...olderMessages} />}
      onStartReached={olderMessages.loadPage}
      onStartReachedThreshold={0.5}
      onScroll={({ nativeEvent }) => onIsAtLatestChange(isNearEnd(nativeEvent))}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
