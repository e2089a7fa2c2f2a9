import type { PlacedSticker } from '@rackmates/core/models/cards';
import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { constrainSticker } from '../../../utils/cardGeometry';

/** The stickers as gestures move them on the UI thread. Both functions are worklets. */
export interface AnimatedStickers {
  sharedStickers: SharedValue<PlacedSticker[]>;
  transformSticker: (
    index: number,
    getChanges: (sticker: PlacedSticker) => Partial<PlacedSticker>,
  ) => void;
  /** Calls `onChange` with the result of a gesture, on the JavaScript thread. */
  commitStickers: () => void;
}

export function useAnimatedStickers(
  stickers: PlacedSticker[],
  onChange: (stickers: PlacedSticker[]) => void,
): AnimatedStickers {
  const sharedStickers = useSharedValue(stickers);
  useLayoutEffect(() => sharedStickers.set(stickers), [sharedStickers, stickers]);
  return useMemo(
    () => ({
      sharedStickers,
      transformSticker: (targetIndex, getChanges) => {
        'worklet';
        sharedStickers.set(
          sharedStickers
            .get()
            .map((sticker, index) =>
              index === targetIndex
                ? constrainSticker({ ...sticker, ...getChanges(sticker) })
                : sticker,
            ),
        );
      },
      commitStickers: () => {
        'worklet';
        scheduleOnRN(onChange, sharedStickers.get());
      },
    }),
    [sharedStickers, onChange],
  );
}
