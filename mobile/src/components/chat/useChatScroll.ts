import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type Ref } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { ChatRow } from '../../services/chat/chatRows';
import type { MessageJump } from '../../stores/chat/messageJumps';

/** The list is at its end within this fraction of its height. */
const END_THRESHOLD = 0.04;
const INITIAL_SCROLL = { offset: 0, contentHeight: 0 };

export interface ChatScroll {
  /** Also true while the list is opening, before its position is known. */
  isAtLatest: boolean;
  isOpening: boolean;
  jumpToLatest: () => void;
  /** Changes `listKey`. The remounted list opens at the marker without measuring the rows between. */
  jumpToUnreadMarker: () => void;
  recomputeVisibleRows: () => void;
  listKey: number;
  /** Where the list with this `listKey` opens, in place of the unread marker. */
  openingJump: MessageJump | undefined;
  listProps: Partial<FlashListProps<ChatRow>> & { ref: Ref<FlashListRef<ChatRow>> };
}

/**
 * Keeps a chat at its end until the user scrolls up. FlashList's own auto-scroll goes by distance,
 * so a burst of messages or one tall post would end it. The end of an excerpt is not the chat's.
 */
export function useChatScroll(jump?: MessageJump, hasExcerpt = false): ChatScroll {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const previousScroll = useRef(INITIAL_SCROLL);
  const [storedPosition, setPosition] = useState<'opening' | 'latest' | 'earlier'>('opening');
  const position = hasExcerpt ? 'earlier' : storedPosition;
  if (position !== storedPosition) setPosition(position);
  const [listKey, setListKey] = useState(0);
  const [appliedJump, setAppliedJump] = useState(jump);
  const [openingJump, setOpeningJump] = useState(jump);
  if (jump !== appliedJump) {
    setAppliedJump(jump);
    remountList(jump);
  }
  useLayoutEffect(() => {
    previousScroll.current = INITIAL_SCROLL;
  }, [listKey]);
  const recomputeVisibleRows = useCallback(() => listRef.current?.recomputeViewableItems(), []);
  const scrollToEnd = useCallback(() => void listRef.current?.scrollToEnd({ animated: false }), []);
  const jumpToLatest = useCallback(() => {
    setPosition('latest');
    scrollToEnd();
  }, [scrollToEnd]);

  function remountList(nextJump: MessageJump | undefined): void {
    setOpeningJump(nextJump);
    setPosition('opening');
    setListKey((key) => key + 1);
  }

  function maintainScrollAtEnd(): void {
    if (position === 'latest') scrollToEnd();
  }

  /**
   * A list shorter than the screen reaches its end without a scroll event. FlashList also reports
   * the end of a longer one that is opening, from an offset that it estimated before measuring rows.
   */
  function updateShortListPosition(): void {
    const list = listRef.current;
    if (list && list.getChildContainerDimensions().height <= list.getWindowSize().height)
      setPosition('latest');
  }

  function isOpeningRowAbove(offset: number): boolean {
    const list = listRef.current;
    const layout = list?.getLayout(list.props.initialScrollIndex ?? -1);
    return Boolean(list && layout && list.getFirstItemOffset() + layout.y + layout.height < offset);
  }

  function updatePosition({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    // The last event of a list that was replaced can arrive after it lost its size.
    if (layoutMeasurement.height === 0) return;
    const { offset, contentHeight } = previousScroll.current;
    previousScroll.current = { offset: contentOffset.y, contentHeight: contentSize.height };
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    // When the content height changes too, the list is correcting its own offset.
    const isUserScrollingUp = contentOffset.y < offset && contentSize.height === contentHeight;
    const isAtEnd = distanceToEnd <= layoutMeasurement.height * END_THRESHOLD;
    // Rows shorter than their estimate clamp an opening list to its end, before it returns to its row.
    const isClamped =
      (position === 'opening' || contentOffset.y <= offset) && isOpeningRowAbove(contentOffset.y);
    if (isAtEnd && isClamped)
      setPosition((current) => (current === 'latest' ? current : 'earlier'));
    else if (isAtEnd) setPosition('latest');
    else if (isUserScrollingUp || position === 'opening') setPosition('earlier');
  }

  return {
    isAtLatest: position !== 'earlier',
    isOpening: position === 'opening',
    jumpToLatest,
    jumpToUnreadMarker: () => remountList(undefined),
    recomputeVisibleRows,
    listKey,
    openingJump,
    listProps: {
      ref: listRef,
      onScroll: ({ nativeEvent }) => updatePosition(nativeEvent),
      onEndReached: updateShortListPosition,
      onEndReachedThreshold: END_THRESHOLD,
      onContentSizeChange: maintainScrollAtEnd,
      onLayout: maintainScrollAtEnd,
    },
  };
}
