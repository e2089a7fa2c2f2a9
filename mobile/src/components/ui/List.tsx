import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** By default a list keeps its first visible row in view, which hides rows inserted above it. */
export const NO_SCROLL_ANCHORING = { disabled: true };

/** How far beyond the viewport rows are mounted. */
const DRAW_DISTANCE = 200;

/** Every row that may be visible. The default of 2 takes a render and layout pass for each pair. */
const LIST_OVERRIDES = { initialDrawBatchSize: 20 };

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A layout event can arrive after its row has gone, and FlashList throws on the stale index. */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const list = useFlashListContext();
  return (
    <View {...props} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />
  );
}

/**
 * A recycling list that fills its parent. `data` must not change in a transition or deferred render:
 * FlashList stores it while rendering, and reads past its end when React discards that render.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={LIST_OVERRIDES}
      CellRendererComponent={ListCell}
      {...props}
    />
  );
}
