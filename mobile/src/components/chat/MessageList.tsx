import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { ChatRow } from '../../services/chat/chatRows';
import { spacing } from '../../theme';
import { List } from '../ui';
import { ChatRowView } from './ChatRowView';
import { OlderMessagesHeader } from './OlderMessagesHeader';
import type { ChatScroll } from './useChatScroll';
import { useOlderMessages } from './useOlderMessages';

const CHAT_POSITIONING = { startRenderingFromBottom: true };
/** A row is visible when all of it is on screen, or its visible part covers this share of the list. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 0 };
const ROW_LAYOUT_DELAY_MS = 100;

interface MessageListProps {
  threadId: string;
  rows: ChatRow[];
  onOpenActions: (messageId: string) => void;
  onVisibleRowsChange: (rows: ChatRow[]) => void;
  scroll: ChatScroll;
}

const getRowId = ({ id }: ChatRow): string => id;
const getRowType = (row: ChatRow): string => (row.type === 'post' ? row.post.kind : row.type);

/** Opens at the unread marker, or else at the newest message. */
export function MessageList({
  threadId,
  rows,
  onOpenActions,
  onVisibleRowsChange,
  scroll,
}: MessageListProps): ReactElement {
  const olderMessages = useOlderMessages(threadId, rows.length === 0);
  const [markerIndex] = useState(() => rows.findIndex(({ type }) => type === 'unreadMarker'));
  const renderRow = useCallback<ListRenderItem<ChatRow>>(
    ({ item }) => <ChatRowView row={item} onOpenActions={onOpenActions} />,
    [onOpenActions],
  );
  const { recomputeVisibleRows } = scroll;
  // FlashList reports only changed indices, and misses rows that appear without a scroll.
  useEffect(() => {
    const timer = setTimeout(recomputeVisibleRows, ROW_LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [recomputeVisibleRows, rows]);
  return (
    <List
      {...scroll.listProps}
      role="log"
      aria-label="Messages"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowId}
      getItemType={getRowType}
      initialScrollIndex={markerIndex < 0 ? undefined : markerIndex}
      onLoad={markerIndex < 0 ? scroll.jumpToLatest : undefined}
      maintainVisibleContentPosition={CHAT_POSITIONING}
      ListHeaderComponent={<OlderMessagesHeader {...olderMessages} />}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) =>
        onVisibleRowsChange(viewableItems.map(({ item }) => item))
      }
      onStartReached={olderMessages.loadPage}
      onStartReachedThreshold={0.5}
      // In a browser `keyboardDismissMode` also blurs the composer when a new message scrolls the list.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
