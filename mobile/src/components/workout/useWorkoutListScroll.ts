import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { WorkoutEditor } from '../../stores/workout/editor';
import type { ListItem } from '../../stores/workout/editorListItems';

/** The number of items that fit below the first one on a small screen. */
const VISIBLE_ITEM_COUNT = 6;

/** Returns the current block's header, or a later item when the current set would be out of view. */
function findInitialScrollIndex(editor: WorkoutEditor): number | undefined {
  const { currentSetId, listItems } = editor.getState();
  const setIndex = listItems.findIndex(({ key }) => key === currentSetId);
  if (setIndex <= VISIBLE_ITEM_COUNT) return undefined;
  const headerIndex = listItems.findIndex(({ key }) => key === listItems[setIndex]?.props.blockId);
  return Math.max(headerIndex, setIndex - VISIBLE_ITEM_COUNT);
}

async function scrollAboveKeypad(
  list: FlashListRef<ListItem>,
  index: number,
  keypadHeight: number,
): Promise<void> {
  const layout = list.getLayout(index);
  if (!layout) return;
  const rowBottom = list.getFirstItemOffset() + layout.y + layout.height;
  const offset = rowBottom - Math.max(layout.height, list.getWindowSize().height - keypadHeight);
  if (offset <= list.getAbsoluteLastScrollOffset()) return;
  list.scrollToOffset({ offset, animated: !(await AccessibilityInfo.isReduceMotionEnabled()) });
}

/** Keeps the edited row above the keypad. Returns the index at which a resumed workout opens. */
export function useWorkoutListScroll(
  editor: WorkoutEditor,
  listRef: RefObject<FlashListRef<ListItem> | null>,
): number | undefined {
  const [initialScrollIndex] = useState(() => findInitialScrollIndex(editor));
  useEffect(
    () =>
      editor.subscribe(({ sheet, keypadHeight, listItems }, previous) => {
        if (sheet?.type !== 'keypad') return;
        if (sheet === previous.sheet && keypadHeight === previous.keypadHeight) return;
        const index = listItems.findIndex(({ key }) => key === sheet.setId);
        // The footer has to grow to the keypad's height before the list can scroll that far.
        requestAnimationFrame(() => {
          if (listRef.current) void scrollAboveKeypad(listRef.current, index, keypadHeight);
        });
      }),
    [editor, listRef],
  );
  return initialScrollIndex;
}
