import type { ReactElement } from 'react';
import { defineStyles, radii } from '../../../theme';
import { constrainSticker } from '../../../utils/cardGeometry';
import { IconButton, Row, type IconName } from '../../ui';
import { NO_SELECTION, type StickerSelectionProps } from './EditableStickerLayer';

const SCALE_STEP = 1.2;
const ROTATION_STEP_DEGREES = 15;

interface Adjustment {
  icon: IconName;
  label: string;
  scaleFactor?: number;
  rotationChange?: number;
}

const ADJUSTMENTS: Adjustment[] = [
  { icon: 'zoom-out', label: 'Make sticker smaller', scaleFactor: 1 / SCALE_STEP },
  { icon: 'zoom-in', label: 'Make sticker bigger', scaleFactor: SCALE_STEP },
  { icon: 'rotate-left', label: 'Turn sticker left', rotationChange: -ROTATION_STEP_DEGREES },
  { icon: 'rotate-right', label: 'Turn sticker right', rotationChange: ROTATION_STEP_DEGREES },
];

export function StickerToolbar({
  stickers,
  selectedIndex,
  onSelect,
  onChange,
}: StickerSelectionProps): ReactElement {
  const styles = useStyles();
  function adjustSticker({ scaleFactor = 1, rotationChange = 0 }: Adjustment): void {
    onChange(
      stickers.map((sticker, index) =>
        index === selectedIndex
          ? constrainSticker({
              ...sticker,
              scale: sticker.scale * scaleFactor,
              rotation: sticker.rotation + rotationChange,
            })
          : sticker,
      ),
    );
  }

  function removeSticker(): void {
    onSelect(NO_SELECTION);
    onChange(stickers.filter((_, index) => index !== selectedIndex));
  }

  return (
    <Row justify="space-around" style={styles.toolbar}>
      <IconButton
        icon="delete-outline"
        label="Remove sticker"
        color="error"
        onPress={removeSticker}
      />
      {ADJUSTMENTS.map((adjustment) => (
        <IconButton
          key={adjustment.label}
          icon={adjustment.icon}
          label={adjustment.label}
          isRepeatable
          onPress={() => adjustSticker(adjustment)}
        />
      ))}
      <IconButton icon="check" label="Done" color="accent" onPress={() => onSelect(NO_SELECTION)} />
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  toolbar: { borderRadius: radii.md, backgroundColor: colors.card },
}));
