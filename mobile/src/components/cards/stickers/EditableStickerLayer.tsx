import type { PlacedSticker } from '@rackmates/core/models/cards';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { DEGREES_PER_RADIAN } from '../../../utils/cardGeometry';
import { DraggableSticker } from './DraggableSticker';
import { StickerHandle } from './StickerHandle';
import type { StickerLayerProps } from './StickerLayer';
import { useAnimatedStickers } from './useAnimatedStickers';

export const NO_SELECTION = -1;

export interface StickerSelectionProps {
  stickers: PlacedSticker[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onChange: (stickers: PlacedSticker[]) => void;
}

/** Two fingers act on the selected sticker from anywhere on the card, since a small one cannot hold both. */
export const EditableStickerLayer = memo(function EditableStickerLayer(
  props: StickerLayerProps & StickerSelectionProps,
): ReactElement {
  const { stickers, cardWidth, selectedIndex, onSelect, onChange } = props;
  const animatedStickers = useAnimatedStickers(stickers, onChange);
  const { transformSticker, commitStickers } = animatedStickers;
  const selectedSticker = stickers[selectedIndex];

  const isMultiTouch = useSharedValue(false);

  const pinchGesture = usePinchGesture({
    onTouchesDown: ({ numberOfTouches }) => {
      'worklet';
      isMultiTouch.set(numberOfTouches > 1);
    },
    onUpdate: ({ scaleChange }) => {
      'worklet';
      transformSticker(selectedIndex, ({ scale }) => ({ scale: scale * scaleChange }));
    },
    onDeactivate: commitStickers,
  });
  const rotationGesture = useRotationGesture({
    onUpdate: ({ rotationChange }) => {
      'worklet';
      transformSticker(selectedIndex, ({ rotation }) => ({
        rotation: rotation + rotationChange * DEGREES_PER_RADIAN,
      }));
    },
    onDeactivate: commitStickers,
  });
  const twoFingerGesture = useSimultaneousGestures(pinchGesture, rotationGesture);

  return (
    <GestureDetector gesture={twoFingerGesture} touchAction={selectedSticker ? 'none' : 'pan-y'}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => onSelect(NO_SELECTION)}
        />
        {stickers.map((sticker, index) => (
          <DraggableSticker
            key={index}
            {...animatedStickers}
            sticker={sticker}
            index={index}
            cardWidth={cardWidth}
            isSelected={index === selectedIndex}
            isMultiTouch={isMultiTouch}
            onSelect={onSelect}
            simultaneousWith={[pinchGesture, rotationGesture]}
          />
        ))}
        {selectedSticker && (
          <StickerHandle
            {...animatedStickers}
            sticker={selectedSticker}
            index={selectedIndex}
            cardWidth={cardWidth}
          />
        )}
      </View>
    </GestureDetector>
  );
});
