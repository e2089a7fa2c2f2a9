import type { CardDecoration } from '@rackmates/core/models/cards';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, radii, SchemeContext, sizes } from '../../theme';
import { getBackdropId } from '../../theme/cardColors';
import { Icon } from '../ui';
import { CardBackdrop } from './CardBackdrop';
import { MediaImage } from './MediaImage';
import { StickerArt } from './stickers/StickerArt';

const THUMBNAIL_SIZE = sizes.avatarLarge;

interface CardThumbnailProps {
  cardId: string;
  decoration: CardDecoration;
}

/** The card's selfie, or else its backdrop with the first sticker. */
export function CardThumbnail({ cardId, decoration }: CardThumbnailProps): ReactElement {
  const { selfieMediaId, stickers, songTitle } = decoration;
  const [sticker] = stickers;
  if (selfieMediaId !== null) {
    return <MediaImage mediaId={selfieMediaId} size="thumbnail" style={styles.thumbnail} />;
  }
  return (
    <SchemeContext value="dark">
      <View aria-hidden style={[layoutStyles.centered, styles.thumbnail]}>
        <View style={styles.backdrop}>
          <CardBackdrop
            backdropId={getBackdropId({ id: cardId, decoration })}
            width={THUMBNAIL_SIZE}
          />
        </View>
        {sticker ? (
          <StickerArt stickerId={sticker.id} size={sizes.touchTarget} />
        ) : (
          <Icon name={songTitle ? 'music-note' : 'fitness-center'} />
        )}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});
