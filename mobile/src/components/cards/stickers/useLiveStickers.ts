import type { PlacedSticker } from '@rackmates/core/models/cards';
import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { constrainSticker } from '../../../utils/cardGeometry';

/** The stickers as gestures move them on the UI thread. Both functions are worklets. */
export interface LiveStickers {
  liveStickers: SharedValue<PlacedSticker[]>;
  transformSticker: (
    index: number,
    getChanges: (sticker: PlacedSticker) => Partial<PlacedSticker>,
  ) => void;
  /** Hands the result of a gesture to React. */
  commitStickers: () => void;
}

export function useLiveStickers(
  stickers: PlacedSticker[],
  onChange: (stickers: PlacedSticker[]) => void,
): LiveStickers {
  const liveStickers = useSharedValue(stickers);
  useLayoutEffect(() => liveStickers.set(stickers), [liveStickers, stickers]);
  return useMemo(
    () => ({
      liveStickers,
      transformSticker: (targetIndex, getChanges) => {
        'worklet';
        liveStickers.set(
          liveStickers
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
        scheduleOnRN(onChange, liveStickers.get());
      },
    }),
    [liveStickers, onChange],
  );
}
