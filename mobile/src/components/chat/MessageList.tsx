import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { findRowIndex, type ChatRow } from '../../services/chat/chatRows';
import { startReply } from '../../stores/chat/messageDraftsStore';
import { defineStyles, spacing } from '../../theme';
import { List } from '../ui';
import { ChatRowView } from './ChatRowView';
import { PagingRow } from './PagingRow';
import { ReplySwipeRow } from './ReplySwipe';
import type { ChatScroll } from './useChatScroll';
import type { MessageHandlers } from './useMessageSelection';
import { useNewerMessages } from './useNewerMessages';
import { useOlderMessages } from './useOlderMessages';
import { useVisibleRowReports } from './useVisibleRowReports';

const CHAT_POSITIONING = { startRenderingFromBottom: true };
/** A row is visible when all of it is on screen, or its visible part covers this share of the list. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 0 };
const ROW_LAYOUT_DELAY_MS = 100;
const PAGING_THRESHOLD = 0.5;
const HIGHLIGHT_DURATION_MS = 2500;
/** A list that opens at its end mounts only the rows in its viewport for this long. */
const OFFSCREEN_ROW_DELAY_MS = 400;

interface MessageListProps {
  threadId: string;
  rows: ChatRow[];
  handlers: MessageHandlers;
  canReply: boolean;
  onVisibleRowsChange: (rows: ChatRow[]) => void;
  scroll: ChatScroll;
}

const getRowId = ({ id }: ChatRow): string => id;

/** The list estimates a new row's height from the others of its type, so a queued message counts as text. */
function getRowType(row: ChatRow): string {
  if (row.type === 'post') return row.post.kind;
  return row.type === 'outgoing' ? 'text' : row.type;
}

/** Returns -1 for the end of the list. */
function findOpeningIndex(rows: ChatRow[], jump: ChatScroll['openingJump']): number {
  if (!jump) return rows.findIndex(({ type }) => type === 'unreadMarker');
  return jump.messageId === null ? -1 : findRowIndex(rows, jump.messageId);
}

/** Opens at the target of a jump, else at the unread marker, or else at the newest message. */
export function MessageList({
  threadId,
  rows,
  handlers,
  canReply,
  onVisibleRowsChange,
  scroll,
}: MessageListProps): ReactElement {
  const olderMessages = useOlderMessages(threadId, rows.length === 0);
  const newerMessages = useNewerMessages(threadId);
  const hasNewerMessages = newerMessages.status !== 'none';
  const styles = useStyles();
  const [openingIndex] = useState(() => findOpeningIndex(rows, scroll.openingJump));
  const [openingRowId] = useState(rows[openingIndex]?.id);
  const reportVisibleRows = useVisibleRowReports(openingRowId, onVisibleRowsChange);
  const [highlightedId, setHighlightedId] = useState(scroll.openingJump && openingRowId);
  useEffect(() => {
    const timer = setTimeout(() => setHighlightedId(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  const [isViewportOnly, setIsViewportOnly] = useState(openingIndex < 0);
  useEffect(() => {
    const timer = setTimeout(() => setIsViewportOnly(false), OFFSCREEN_ROW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const renderRow = useCallback<ListRenderItem<ChatRow>>(
    ({ item: row }) => (
      <ReplySwipeRow
        onReply={
          canReply && (row.type === 'text' || row.type === 'post')
            ? () => startReply(row.message)
            : undefined
        }
        style={[styles.row, row.id === highlightedId && styles.highlightedRow]}
      >
        <ChatRowView row={row} {...handlers} />
      </ReplySwipeRow>
    ),
    [canReply, handlers, highlightedId, styles],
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
      {...(isViewportOnly && { drawDistance: 0 })}
      renderItem={renderRow}
      keyExtractor={getRowId}
      getItemType={getRowType}
      initialScrollIndex={openingIndex < 0 ? undefined : openingIndex}
      onLoad={openingIndex < 0 ? scroll.jumpToLatest : undefined}
      maintainVisibleContentPosition={CHAT_POSITIONING}
      ListHeaderComponent={<PagingRow direction="earlier" {...olderMessages} />}
      ListFooterComponent={
        hasNewerMessages ? <PagingRow direction="later" {...newerMessages} /> : null
      }
      {...(hasNewerMessages && {
        onEndReached: newerMessages.loadPage,
        onEndReachedThreshold: PAGING_THRESHOLD,
      })}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) =>
        reportVisibleRows(viewableItems.map(({ item }) => item))
      }
      onStartReached={olderMessages.loadPage}
      onStartReachedThreshold={PAGING_THRESHOLD}
      // In a browser `keyboardDismissMode` also blurs the composer when a new message scrolls the list.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = defineStyles((colors) => ({
  row: { paddingHorizontal: spacing.lg },
  highlightedRow: { backgroundColor: colors.accentTint },
}));
