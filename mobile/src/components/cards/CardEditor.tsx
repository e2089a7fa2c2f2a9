import type { StickerId } from '@rackmates/core/catalog/stickers';
import type { Card } from '@rackmates/core/models/cards';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkoutAchievements } from '../../hooks/history/useRecords';
import { useCrews } from '../../stores/crews/crewsStore';
import { spacing } from '../../theme';
import { getBackdropId } from '../../theme/cardColors';
import { createPlacedSticker } from '../../utils/cardGeometry';
import { FinishCelebration, getCelebrationHeight } from '../records/FinishCelebration';
import {
  SaveAsSplitDayButton,
  SPLIT_OFFER_HEIGHT,
  SplitUpdateOffer,
  useSplitUpdate,
} from '../splits/SplitUpdateOffer';
import { Button, Column, Row, Screen, ScreenHeader, Text } from '../ui';
import { CaptionField } from './CaptionField';
import { CardCanvas } from './CardCanvas';
import { DecorationTools } from './DecorationTools';
import {
  EditableStickerLayer,
  NO_SELECTION,
  type StickerSelectionProps,
} from './stickers/EditableStickerLayer';
import { StickerToolbar } from './stickers/StickerToolbar';
import { useCardEditor } from './useCardEditor';
import { useLifterNames } from './useCardPartners';
import { useCardWidth } from './useCardWidth';
import { useIsKeyboardVisible } from '../../hooks/ui/useIsKeyboardVisible';
import { useStorySharing } from './useStorySharing';

/** The header, tools and footer, which share the screen with the whole card. */
const CONTROLS_HEIGHT = 280;

function PostingHint(): ReactElement {
  const crewCount = useCrews().length;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {crewCount === 0
        ? 'Your card goes on your profile. Join a crew to share it.'
        : `Close without posting and your ${crewCount === 1 ? 'crew sees' : 'crews see'} only the stats.`}
    </Text>
  );
}

export function CardEditor({ card }: { card: Card }): ReactElement {
  const editor = useCardEditor(card);
  const { decoration, hasChanges, isValid, postCard, updateDecoration } = editor;
  // Post changes the status while the screen is still sliding out.
  const [isNewCard] = useState(card.status === 'draft');
  // The first edit ends the celebration, which could otherwise push the card off a small screen.
  const [isCelebrating, setIsCelebrating] = useState(isNewCard);
  if (isCelebrating && hasChanges) setIsCelebrating(false);
  const [selectedIndex, setSelectedIndex] = useState(NO_SELECTION);
  const { storyImage, shareStory } = useStorySharing();
  const isKeyboardVisible = useIsKeyboardVisible();
  const achievements = useWorkoutAchievements(card.id);
  const lifterNames = useLifterNames(card);
  const splitUpdate = useSplitUpdate(card.id);
  const cardWidth = useCardWidth(
    CONTROLS_HEIGHT +
      (splitUpdate ? SPLIT_OFFER_HEIGHT : 0) +
      (isCelebrating ? getCelebrationHeight(achievements) : 0),
  );
  const isReady = isValid && !editor.isSelfiePending;

  // As a draft, the story image of unposted changes is not uploaded.
  const editedCard: Card = hasChanges ? { ...card, decoration, status: 'draft' } : card;
  const selection: StickerSelectionProps = {
    stickers: decoration.stickers,
    selectedIndex,
    onSelect: setSelectedIndex,
    // Stable, so that typing a caption does not rebuild the gestures of every sticker.
    onChange: useCallback((stickers) => updateDecoration({ stickers }), [updateDecoration]),
  };

  function addSticker(stickerId: StickerId): void {
    const { stickers } = decoration;
    updateDecoration({ stickers: [...stickers, createPlacedSticker(stickerId, stickers.length)] });
    setSelectedIndex(stickers.length);
  }

  return (
    <>
      {storyImage}
      <Screen
        header={<ScreenHeader title="Your card" backButton="close" />}
        footer={
          <>
            {selectedIndex !== NO_SELECTION && !isKeyboardVisible && (
              <StickerToolbar {...selection} />
            )}
            <CaptionField editor={editor} />
            {/* The caption needs the room while the keyboard is open. */}
            <Column gap="sm" style={isKeyboardVisible && styles.hidden}>
              <DecorationTools
                editor={editor}
                backdropId={getBackdropId(editedCard)}
                onAddSticker={addSticker}
              />
              {isNewCard && <PostingHint />}
            </Column>
            <Row gap="sm">
              <Button
                label="Share to story"
                variant="secondary"
                disabled={!isReady}
                style={styles.action}
                onPress={() => shareStory(editedCard)}
              />
              <Button
                label={isNewCard ? 'Post' : 'Save'}
                disabled={!isReady}
                style={styles.action}
                onPress={postCard}
              />
            </Row>
          </>
        }
      >
        {splitUpdate && <SplitUpdateOffer {...splitUpdate} />}
        {isCelebrating && <FinishCelebration workoutId={card.id} achievements={achievements} />}
        <CardCanvas
          card={editedCard}
          authorName={lifterNames}
          width={cardWidth}
          stickerLayer={
            decoration.stickers.length > 0 && (
              <EditableStickerLayer {...selection} cardWidth={cardWidth} />
            )
          }
        />
        {isNewCard && <SaveAsSplitDayButton card={card} />}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, paddingHorizontal: spacing.sm },
  hidden: { display: 'none' },
});
