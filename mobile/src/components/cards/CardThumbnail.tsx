import type { CardDecoration } from '@rackmates/core/models/cards';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutStyles, radii, SchemeContext, sizes } from '../../theme';
import { backdropColors, getBackdropId } from '../../theme/cardColors';
import { Icon } from '../ui';
import { MediaImage } from './MediaImage';
import { StickerArt } from './stickers/StickerArt';

const THUMBNAIL_SIZE = sizes.avatarLarge;
const GRADIENT_DIAGONAL = { start: { x: 1, y: 0 }, end: { x: 0, y: 1 } };

interface CardThumbnailProps {
  cardId: string;
  decoration: CardDecoration;
}

/** The card's selfie, or else its backdrop's colours with the first sticker. */
export function CardThumbnail({ cardId, decoration }: CardThumbnailProps): ReactElement {
  const { selfieMediaId, stickers, songTitle } = decoration;
  const [sticker] = stickers;
  if (selfieMediaId !== null) {
    return <MediaImage mediaId={selfieMediaId} size="thumbnail" style={styles.thumbnail} />;
  }
  const { base, upperGlow, lowerGlow } = backdropColors[getBackdropId({ id: cardId, decoration })];
  return (
    <SchemeContext value="dark">
      <LinearGradient
        aria-hidden
        colors={[upperGlow, base, lowerGlow]}
        {...GRADIENT_DIAGONAL}
        style={[layoutStyles.centered, styles.thumbnail]}
      >
        {sticker ? (
          <StickerArt stickerId={sticker.id} size={sizes.touchTarget} />
        ) : (
          <Icon name={songTitle ? 'music-note' : 'fitness-center'} />
        )}
      </LinearGradient>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});
