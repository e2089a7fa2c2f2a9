import type { Card } from '@rackmates/core/models/cards';
import type { MediaSize } from '@rackmates/core/models/media';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNow } from '../../services/appServices';
import { layoutStyles, radii, SchemeContext, spacing } from '../../theme';
import { cardColors, getBackdropId } from '../../theme/cardColors';
import { CARD_ASPECT_RATIO, CARD_DESIGN_WIDTH } from '../../utils/cardGeometry';
import { formatDate } from '../../utils/format';
import { CardBackdrop } from './CardBackdrop';
import { CardHighlightView } from './CardHighlightView';
import { CardStatsView } from './CardStatsView';
import { MediaImage } from './MediaImage';
import { SongChip } from './SongChip';
import { StickerLayer } from './stickers/StickerLayer';

const MAX_ROWS_WITH_SELFIE = 4;
const MAX_ROWS_WITHOUT_SELFIE = 6;
const FADE_HEIGHT = 72;
const FADE_COLORS = [`${cardColors.shade}00`, `${cardColors.shade}D6`, cardColors.shade] as const;
const FADE_LOCATIONS = [0, 0.3, 1] as const;

interface CardCanvasProps {
  card: Pick<Card, 'id' | 'stats' | 'decoration'>;
  authorName: string;
  width: number;
  selfieSize?: MediaSize;
  onSelfieDisplay?: () => void;
  onSelfieError?: () => void;
  /** Replaces the static stickers. */
  stickerLayer?: ReactNode;
}

/** Draws a card. Every length follows `width`, so the layout is the same on every screen and in the story image. */
export function CardCanvas(props: CardCanvasProps): ReactElement {
  const { card, authorName, width, selfieSize = 'full', stickerLayer } = props;
  const { stats } = card;
  const { selfieMediaId, stickers } = card.decoration;
  const highlight = selfieMediaId === null ? stats.highlight : null;
  const scale = width / CARD_DESIGN_WIDTH;
  const borderRadius = radii.xl * scale;
  const padding = spacing.lg * scale;
  const fadeHeight = FADE_HEIGHT * scale;
  return (
    <SchemeContext value="dark">
      <View
        testID="card-canvas"
        style={[styles.canvas, { width, height: width / CARD_ASPECT_RATIO, borderRadius }]}
      >
        <View style={StyleSheet.absoluteFill}>
          <CardBackdrop backdropId={getBackdropId(card)} width={width} />
        </View>
        {selfieMediaId !== null && (
          <MediaImage
            mediaId={selfieMediaId}
            size={selfieSize}
            // Ends above the lower corners, where a pale photo would show through the anti-aliased edge.
            style={[StyleSheet.absoluteFill, { bottom: borderRadius }]}
            onDisplay={props.onSelfieDisplay}
            onError={props.onSelfieError}
          />
        )}
        <LinearGradient
          colors={FADE_COLORS}
          locations={FADE_LOCATIONS}
          style={{ padding, paddingTop: fadeHeight, marginTop: -fadeHeight }}
        >
          <CardStatsView
            stats={stats}
            overline={`${authorName} · ${formatDate(stats.date, getNow())}`}
            maxRowCount={selfieMediaId ? MAX_ROWS_WITH_SELFIE : MAX_ROWS_WITHOUT_SELFIE}
            scale={scale}
          />
        </LinearGradient>
        <View
          style={[
            layoutStyles.fill,
            highlight && styles.aboveStickers,
            { padding, paddingBottom: 0 },
          ]}
        >
          <SongChip song={card.decoration} scale={scale} />
          {highlight && <CardHighlightView highlight={highlight} scale={scale} />}
        </View>
        {stickerLayer ?? <StickerLayer stickers={stickers} cardWidth={width} />}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  aboveStickers: { zIndex: 1, pointerEvents: 'none' },
  canvas: {
    alignSelf: 'center',
    // The stats come first, so that the highlight above them is drawn over their fade.
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    backgroundColor: cardColors.shade,
  },
});
