import type { PlacedSticker } from '@rackmates/core/models/cards';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStickerSize, getStickerTransform } from '../../../utils/cardGeometry';
import { STICKER_DESIGNS, StickerArt } from './StickerArt';

export interface StickerLayerProps {
  stickers: PlacedSticker[];
  cardWidth: number;
}

export function getStickerLabel({ id }: PlacedSticker): string {
  return `${STICKER_DESIGNS[id].name} sticker`;
}

export function StickerLayer({ stickers, cardWidth }: StickerLayerProps): ReactElement[] {
  return stickers.map((sticker, index) => {
    const size = getStickerSize(sticker, cardWidth);
    return (
      <View
        key={index}
        accessible
        role="img"
        aria-label={getStickerLabel(sticker)}
        style={[stickerStyles.origin, { transform: getStickerTransform(sticker, cardWidth, size) }]}
      >
        <StickerArt stickerId={sticker.id} size={size} />
      </View>
    );
  });
}

export const stickerStyles = StyleSheet.create({
  origin: { position: 'absolute', top: 0, left: 0 },
});
