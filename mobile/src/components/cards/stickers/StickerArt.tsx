import type { StickerId } from '@rackmates/core/catalog/stickers';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { layoutStyles } from '../../../theme';
import { stickerColors } from '../../../theme/cardColors';
import { Text } from '../../ui';
import { GYM_STICKERS } from './gymStickers';
import { MOOD_STICKERS } from './moodStickers';
import type { StickerDesign } from './shapes';
import { WORD_STICKERS } from './wordStickers';

export const STICKER_DESIGNS: Record<StickerId, StickerDesign> = {
  ...GYM_STICKERS,
  ...MOOD_STICKERS,
  ...WORD_STICKERS,
};

/** The pale border around every design, which keeps it visible on any photo. */
const BORDER_STROKE_WIDTH = 11;
const VIEW_BOX_MARGIN = 7;
const VIEW_BOX_SIZE = 100 + 2 * VIEW_BOX_MARGIN;
const VIEW_BOX = `${-VIEW_BOX_MARGIN} ${-VIEW_BOX_MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
const LABEL_LINE_HEIGHT = 1.1;

interface StickerArtProps {
  stickerId: StickerId;
  size: number;
}

export const StickerArt = memo(function StickerArt({
  stickerId,
  size,
}: StickerArtProps): ReactElement {
  const { shapes, label } = STICKER_DESIGNS[stickerId];
  const scale = size / VIEW_BOX_SIZE;
  return (
    <View aria-hidden style={[layoutStyles.centered, styles.art, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G fill="none" stroke={stickerColors.paper} strokeLinecap="round" strokeLinejoin="round">
          <Path d={shapes.map(({ path }) => path).join('')} strokeWidth={BORDER_STROKE_WIDTH} />
          {shapes.map(({ path, fill, stroke, strokeWidth }) => (
            <Path
              key={path}
              d={path}
              fill={fill ? stickerColors[fill] : 'none'}
              stroke={stickerColors[stroke]}
              strokeWidth={strokeWidth}
            />
          ))}
        </G>
      </Svg>
      {label && (
        <View style={[StyleSheet.absoluteFill, layoutStyles.centered]}>
          <Text
            variant="title"
            align="center"
            allowFontScaling={false}
            style={{
              top: (label.offsetY ?? 0) * scale,
              color: stickerColors[label.color],
              fontSize: label.fontSize * scale,
              lineHeight: label.fontSize * scale * LABEL_LINE_HEIGHT,
            }}
          >
            {label.text}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ art: { pointerEvents: 'none' } });
