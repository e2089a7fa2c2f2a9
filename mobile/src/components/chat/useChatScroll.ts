import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type Ref } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { ChatRow } from '../../services/chat/chatRows';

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
  listProps: Partial<FlashListProps<ChatRow>> & { ref: Ref<FlashListRef<ChatRow>> };
}

/**
 * Keeps a chat at its end until the user scrolls up. FlashList's own auto-scroll goes by distance,
 * so a burst of messages or one tall post would end it.
 */
export function useChatScroll(): ChatScroll {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const previousScroll = useRef(INITIAL_SCROLL);
  const [position, setPosition] = useState<'opening' | 'latest' | 'earlier'>('opening');
  const [listKey, setListKey] = useState(0);
  const recomputeVisibleRows = useCallback(() => listRef.current?.recomputeViewableItems(), []);

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  function maintainScrollAtEnd(): void {
    if (position === 'latest') scrollToEnd();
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
    if (distanceToEnd <= layoutMeasurement.height * END_THRESHOLD) setPosition('latest');
    else if (isUserScrollingUp || position === 'opening') setPosition('earlier');
  }

  return {
    isAtLatest: position !== 'earlier',
    isOpening: position === 'opening',
    jumpToLatest() {
      setPosition('latest');
      scrollToEnd();
    },
    jumpToUnreadMarker() {
      previousScroll.current = INITIAL_SCROLL;
      setPosition('opening');
      setListKey((key) => key + 1);
    },
    recomputeVisibleRows,
    listKey,
    listProps: {
      ref: listRef,
      onScroll: ({ nativeEvent }) => updatePosition(nativeEvent),
      // A list shorter than the screen reaches its end without a scroll event.
      onEndReached: () => setPosition('latest'),
      onEndReachedThreshold: END_THRESHOLD,
      onContentSizeChange: maintainScrollAtEnd,
      onLayout: maintainScrollAtEnd,
    },
  };
}
