import type { Card } from '@rackmates/core/models/cards';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { NetworkError } from '../../services/networkError';
import { colors, layoutStyles, spacing } from '../../theme';
import { getCardBackdrop } from '../../theme/cardColors';
import { Logo, Row } from '../ui';
import { CardCanvas } from './CardCanvas';
import { CardText } from './CardText';

const STORY_SIZE_PX = { width: 1080, height: 1920 };
// One device pixel per image pixel, so that the capture is not resampled.
const STORY_SIZE = {
  width: STORY_SIZE_PX.width / PixelRatio.get(),
  height: STORY_SIZE_PX.height / PixelRatio.get(),
};
const DESIGN_WIDTH = 450;
const SCALE = STORY_SIZE.width / DESIGN_WIDTH;
const CARD_WIDTH = 380 * SCALE;
const MAX_CAPTION_LINES = 7;

export interface StoryCapture {
  card: Card;
  onCapture: (fileUri: string) => void;
  onError: (error: unknown) => void;
}

async function captureStory(view: Parameters<typeof captureRef>[0]): Promise<string> {
  const options = { format: 'jpg', quality: 0.92 } as const;
  // iOS takes points and returns a bare path; Android takes pixels and returns a URI.
  return Platform.OS === 'ios'
    ? `file://${await captureRef(view, { ...options, ...STORY_SIZE })}`
    : captureRef(view, { ...options, ...STORY_SIZE_PX });
}

/** Draws the story image and captures it once. Render it behind an opaque screen. */
export function StoryImage({ card, onCapture, onError }: StoryCapture): ReactElement {
  const { base, lowerGlow } = getCardBackdrop(card.id);
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [isSelfieReady, setIsSelfieReady] = useState(card.decoration.selfieMediaId === null);

  useEffect(() => {
    if (hasLayout && isSelfieReady) captureStory(viewRef).then(onCapture, onError);
  }, [hasLayout, isSelfieReady, onCapture, onError]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <View
        ref={viewRef}
        testID="story-image"
        collapsable={false}
        onLayout={() => setHasLayout(true)}
        style={[layoutStyles.centered, styles.story]}
      >
        <LinearGradient colors={[lowerGlow, base, colors.card]} style={StyleSheet.absoluteFill} />
        <CardCanvas
          card={card}
          authorName={card.author.displayName}
          width={CARD_WIDTH}
          onSelfieDisplay={() => setIsSelfieReady(true)}
          onSelfieError={() => onError(new NetworkError('The selfie could not be downloaded'))}
        />
        {card.decoration.caption !== '' && (
          <CardText
            scale={SCALE}
            align="center"
            numberOfLines={MAX_CAPTION_LINES}
            style={styles.caption}
          >
            {card.decoration.caption}
          </CardText>
        )}
        <Row style={styles.mark}>
          <Logo size={spacing.xxl * SCALE} />
          <CardText scale={SCALE} variant="heading">
            Rackmates
          </CardText>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  story: { ...STORY_SIZE, gap: spacing.lg * SCALE, backgroundColor: colors.card },
  caption: { width: CARD_WIDTH },
  mark: { gap: spacing.sm * SCALE },
});
