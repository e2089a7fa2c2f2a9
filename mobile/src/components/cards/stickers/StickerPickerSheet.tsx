import { STICKER_IDS, type StickerId } from '@rackmates/core/catalog/stickers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Row, Sheet, Touchable } from '../../ui';
import { STICKER_DESIGNS, StickerArt } from './StickerArt';

const PREVIEW_SIZE = 68;
const COLUMN_COUNT = 4;
const CELL_HEIGHT = PREVIEW_SIZE + spacing.sm;

interface StickerPickerSheetProps {
  onSelect: (stickerId: StickerId) => void;
  onClose: () => void;
}

export function StickerPickerSheet({ onSelect, onClose }: StickerPickerSheetProps): ReactElement {
  return (
    <Sheet title="Stickers" onClose={onClose}>
      <Row wrap>
        {STICKER_IDS.map((stickerId) => (
          <Touchable
            key={stickerId}
            aria-label={STICKER_DESIGNS[stickerId].name}
            style={styles.cell}
            onPress={() => {
              onClose();
              onSelect(stickerId);
            }}
          >
            <StickerArt stickerId={stickerId} size={PREVIEW_SIZE} />
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
