import type { PlacedSticker } from '@rackmates/core/models/cards';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { defineStyles, radii } from '../../../theme';
import {
  CARD_ASPECT_RATIO,
  getStickerSize,
  getStickerTransform,
} from '../../../utils/cardGeometry';
import { StickerArt } from './StickerArt';
import { getStickerLabel, stickerStyles } from './StickerLayer';
import type { AnimatedStickers } from './useAnimatedStickers';

interface DraggableStickerProps
  extends AnimatedStickers, Pick<PanGestureConfig, 'simultaneousWith'> {
  sticker: PlacedSticker;
  index: number;
  cardWidth: number;
  isSelected: boolean;
  /** A finger of a pinch that lands on this sticker must not take over from the selected one. */
  isMultiTouch: SharedValue<boolean>;
  onSelect: (index: number) => void;
}

export function DraggableSticker(props: DraggableStickerProps): ReactElement {
  const styles = useStyles();
  const { sticker, index, cardWidth, isSelected, isMultiTouch, onSelect, simultaneousWith } = props;
  const { sharedStickers, transformSticker, commitStickers } = props;
  // Drawn at its committed size, because a phone scales a view as a bitmap.
  const size = getStickerSize(sticker, cardWidth);

  const panGesture = usePanGesture({
    minDistance: 1,
    averageTouches: true,
    simultaneousWith,
    onActivate: () => {
      'worklet';
      if (!isMultiTouch.get()) scheduleOnRN(onSelect, index);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      if (isMultiTouch.get() && !isSelected) return;
      transformSticker(index, ({ x, y }) => ({
        x: x + changeX / cardWidth,
        y: y + (changeY * CARD_ASPECT_RATIO) / cardWidth,
      }));
    },
    onDeactivate: commitStickers,
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getStickerTransform(sharedStickers.get()[index] ?? sticker, cardWidth, size),
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[stickerStyles.origin, animatedStyle]}>
        <Pressable
          role="button"
          aria-label={getStickerLabel(sticker)}
          onPress={() => onSelect(index)}
        >
          <StickerArt stickerId={sticker.id} size={size} />
          {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((colors) => ({
  selection: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.md,
    pointerEvents: 'none',
  },
}));
