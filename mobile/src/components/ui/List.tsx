import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../theme';

/** How far beyond the viewport rows are mounted. */
const DRAW_DISTANCE = 200;

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * A recycling list that fills its parent. It is paused while it has no size, since it would
 * measure every row as empty, mount them all and request further pages.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const [hasSize, setHasSize] = useState(true);
  return (
    <View style={layoutStyles.fill}>
      {/* Precedes the list, so that its layout event is handled before those of the rows. */}
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.width > 0)}
      />
      <Activity mode={hasSize ? 'visible' : 'hidden'}>
        <FlashList drawDistance={DRAW_DISTANCE} {...props} />
      </Activity>
    </View>
  );
}
