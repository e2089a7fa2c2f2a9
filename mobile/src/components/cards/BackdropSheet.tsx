import { backdropIdSchema, type BackdropId } from '@rackmates/core/models/cards';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../../theme';
import { Row, Sheet, Text, Touchable } from '../ui';
import { BACKDROP_ARTWORK } from './backdropArtwork';
import { CardBackdrop } from './CardBackdrop';

const PREVIEW_WIDTH = 62;

interface BackdropSheetProps {
  selectedId: BackdropId;
  hasSelfie: boolean;
  onSelect: (backdropId: BackdropId) => void;
  onClose: () => void;
}

export function BackdropSheet({
  selectedId,
  hasSelfie,
  onSelect,
  onClose,
}: BackdropSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title="Backdrop" onClose={onClose}>
      {hasSelfie && (
        <Text color="textSecondary">
          With a selfie, the backdrop colours the image that you share to a story.
        </Text>
      )}
      <Row wrap role="radiogroup" aria-label="Backdrop">
        {backdropIdSchema.options.map((backdropId) => (
          <Touchable
            key={backdropId}
            role="radio"
            aria-checked={backdropId === selectedId}
            style={styles.cell}
            onPress={() => {
              onClose();
              onSelect(backdropId);
            }}
          >
            <View style={[styles.preview, backdropId === selectedId && styles.selected]}>
              <CardBackdrop backdropId={backdropId} width={PREVIEW_WIDTH} />
            </View>
            <Text variant="captionBold">{BACKDROP_ARTWORK[backdropId].name}</Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = defineStyles((colors) => ({
  cell: { width: '25%', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  preview: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
