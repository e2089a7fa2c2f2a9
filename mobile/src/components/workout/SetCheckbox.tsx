import type { ReactElement } from 'react';
import { defineStyles, radii, sizes, type ColorName } from '../../theme';
import { TextButton } from '../ui';
import { getGlyph, getGlyphStyle } from '../ui/Icon';

export type SetStatus = 'pending' | 'current' | 'done';

const ICON_COLORS: Record<SetStatus, ColorName> = {
  pending: 'textSecondary',
  current: 'accent',
  done: 'onAccent',
};

interface SetCheckboxProps {
  label: string;
  status: SetStatus;
  onPress: () => void;
}

export function SetCheckbox({ label, status, onPress }: SetCheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <TextButton
      role="checkbox"
      aria-label={label}
      aria-checked={status === 'done'}
      skipsTapBlocker
      onPress={onPress}
      color={ICON_COLORS[status]}
      allowFontScaling={false}
      pressedStyle={styles.pressed}
      style={[getGlyphStyle(sizes.icon), styles.box, styles[status]]}
    >
      {getGlyph('check')}
    </TextButton>
  );
}

const BORDER_WIDTH = 2;

// The states differ only in colour, so that a tick lays out nothing.
const useStyles = defineStyles((colors) => ({
  box: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    lineHeight: sizes.touchTarget - 2 * BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.md,
  },
  pending: { borderColor: colors.raised, backgroundColor: colors.raised },
  current: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  done: { borderColor: colors.success, backgroundColor: colors.success },
  pressed: { borderColor: colors.text, backgroundColor: colors.outline },
}));
