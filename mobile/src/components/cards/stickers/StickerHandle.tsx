import type { PlacedSticker } from '@rackmates/core/models/cards';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../../theme';
import { applyHandleDrag, getHandlePosition } from '../../../utils/cardGeometry';
import { Icon } from '../../ui';
import { stickerStyles } from './StickerLayer';
import type { AnimatedStickers } from './useAnimatedStickers';

const HANDLE_RADIUS = sizes.touchTarget / 2;

interface StickerHandleProps extends AnimatedStickers {
  /** The committed sticker, which is where a drag starts. */
  sticker: PlacedSticker;
  index: number;
  cardWidth: number;
}

/** Scales and rotates with one pointer. Screen readers use the toolbar instead. */
export function StickerHandle(props: StickerHandleProps): ReactElement {
  const styles = useStyles();
  const { sticker, index, cardWidth, sharedStickers, transformSticker, commitStickers } = props;

  const panGesture = usePanGesture({
    minDistance: 1,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const from = getHandlePosition(sticker, cardWidth, HANDLE_RADIUS);
      const to = { x: from.x + translationX, y: from.y + translationY };
      transformSticker(index, () => applyHandleDrag(sticker, cardWidth, from, to));
    },
    onDeactivate: commitStickers,
  });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getHandlePosition(
      sharedStickers.get()[index] ?? sticker,
      cardWidth,
      HANDLE_RADIUS,
    );
    return { transform: [{ translateX: x - HANDLE_RADIUS }, { translateY: y - HANDLE_RADIUS }] };
  });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        aria-hidden
        testID="sticker-handle"
        style={[stickerStyles.origin, layoutStyles.centered, styles.target, animatedStyle]}
      >
        <View style={styles.knob}>
          <Icon name="open-in-full" size={sizes.iconSmall} color="onAccent" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((colors) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget },
  knob: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    transform: [{ rotate: '90deg' }],
  },
}));
