import type { Song } from '@rackmates/core/models/cards';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutStyles, sizes, spacing } from '../../theme';
import { cardColors } from '../../theme/cardColors';
import { Icon, Row } from '../ui';
import { CardText } from './CardText';

/** Renders nothing without a song. */
export function SongChip({ song, scale }: { song: Song; scale?: number }): ReactElement | null {
  const text = [song.songTitle, song.songArtist].filter(Boolean).join(' · ');
  if (!text) return null;
  const gap = spacing.xs * (scale ?? 1);
  return (
    <Row
      style={[
        styles.chip,
        { gap, borderRadius: 4 * gap, paddingVertical: 1.5 * gap, paddingHorizontal: 3 * gap },
      ]}
    >
      <Icon name="music-note" size={sizes.iconSmall * (scale ?? 1)} color="accent" />
      <CardText scale={scale} variant="captionBold" numberOfLines={2} style={layoutStyles.shrink}>
        {text}
      </CardText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: cardColors.songChip,
  },
});
