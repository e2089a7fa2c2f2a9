import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { ChatRow } from '../../services/chat/chatRows';
import { spacing } from '../../theme';
import { List } from '../ui';
import { ChatRowView } from './ChatRowView';
import { OlderMessagesHeader } from './OlderMessagesHeader';
import type { ChatScroll } from './useChatScroll';
import { useOlderMessages } from './useOlderMessages';

const CHAT_POSITIONING = { startRenderingFromBottom: true };

interface MessageListProps {
  threadId: string;
  rows: ChatRow[];
  onOpenActions: (messageId: string) => void;
  scroll: ChatScroll;
}

const getRowId = ({ id }: ChatRow): string => id;
const getRowType = (row: ChatRow): string => (row.type === 'post' ? row.post.kind : row.type);

/** Opens at the unread marker, or else at the newest message. */
export function MessageList({
  threadId,
  rows,
  onOpenActions,
  scroll,
}: MessageListProps): ReactElement {
  const olderMessages = useOlderMessages(threadId, rows.length === 0);
  const [markerIndex] = useState(() => rows.findIndex(({ type }) => type === 'unreadMarker'));
  const renderRow = useCallback<ListRenderItem<ChatRow>>(
    ({ item }) => <ChatRowView row={item} onOpenActions={onOpenActions} />,
    [onOpenActions],
  );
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
