import type { Card } from '@rackmates/core/models/cards';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NetworkError } from '../../services/networkError';
import { defineStyles, layoutStyles, spacing, usePalette } from '../../theme';
import { backdropColors, getBackdropId } from '../../theme/cardColors';
import { CARD_ASPECT_RATIO } from '../../utils/cardGeometry';
import { Logo, Row } from '../ui';
import { CardCanvas } from './CardCanvas';
import { CardText } from './CardText';
import { captureStory, STORY_SCALE, STORY_SIZE, STORY_VERTICAL_INSET } from './storyCapture';

const MAX_CARD_WIDTH = 380 * STORY_SCALE;
const MAX_LARGE_CAPTION_LENGTH = 100;
const MAX_CAPTION_PARAGRAPHS = 4;

export interface StoryCapture {
  card: Card;
  onCapture: (fileUri: string) => void;
  onError: (error: unknown) => void;
}

/** Joins the lines of a caption that has too many to leave room for the card. */
function limitLineBreaks(caption: string): string {
  const paragraphs = caption.trim().split(/\s*\n\s*/);
  return paragraphs.join(paragraphs.length > MAX_CAPTION_PARAGRAPHS ? ' ' : '\n');
}

/** Draws the story image and captures it once. Render it behind an opaque screen. */
export function StoryImage({ card, onCapture, onError }: StoryCapture): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const { base, lowerGlow } = backdropColors[getBackdropId(card)];
  const caption = limitLineBreaks(card.decoration.caption);
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const [hasCardLayout, setHasCardLayout] = useState(false);
  const [isSelfieReady, setIsSelfieReady] = useState(card.decoration.selfieMediaId === null);

  useEffect(() => {
    if (hasCardLayout && isSelfieReady) captureStory(viewRef).then(onCapture, onError);
  }, [hasCardLayout, isSelfieReady, onCapture, onError]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <View ref={viewRef} collapsable={false} style={[layoutStyles.centered, styles.story]}>
        <LinearGradient colors={[lowerGlow, base, colors.card]} style={StyleSheet.absoluteFill} />
        <View
          testID="story-card-frame"
          onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
          style={styles.cardFrame}
        >
          {cardHeight > 0 && (
            <View testID="story-card" onLayout={() => setHasCardLayout(true)}>
              <CardCanvas
                card={card}
                authorName={card.author.displayName}
                width={cardHeight * CARD_ASPECT_RATIO}
                onSelfieDisplay={() => setIsSelfieReady(true)}
                onSelfieError={() =>
                  onError(new NetworkError('The selfie could not be downloaded'))
                }
              />
            </View>
          )}
        </View>
        {caption !== '' && (
          <CardText
            scale={STORY_SCALE}
            variant={caption.length > MAX_LARGE_CAPTION_LENGTH ? 'caption' : 'heading'}
            align="center"
            style={styles.caption}
          >
            {caption}
          </CardText>
        )}
        <Row style={styles.mark}>
          <Logo size={spacing.xl * STORY_SCALE} />
          <CardText scale={STORY_SCALE} variant="bodyBold">
            Rackmates
          </CardText>
        </Row>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  story: {
    ...STORY_SIZE,
    gap: spacing.lg * STORY_SCALE,
    paddingVertical: STORY_VERTICAL_INSET,
    backgroundColor: colors.card,
  },
  // Shrinks until the whole caption fits.
  cardFrame: { flexShrink: 1, width: MAX_CARD_WIDTH, height: MAX_CARD_WIDTH / CARD_ASPECT_RATIO },
  caption: { width: MAX_CARD_WIDTH },
  mark: { gap: spacing.sm * STORY_SCALE },
}));
