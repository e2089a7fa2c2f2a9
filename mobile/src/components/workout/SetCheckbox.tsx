import type { ReactElement } from 'react';
import { defineStyles, layoutStyles, radii, sizes, type ColorName } from '../../theme';
import { Icon, Touchable } from '../ui';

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
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={status === 'done'}
      onPress={onPress}
      style={[styles.box, styles[status]]}
    >
      <Icon name="check" color={ICON_COLORS[status]} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  box: {
    ...layoutStyles.centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.md,
  },
  pending: { backgroundColor: colors.raised },
  current: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
  done: { backgroundColor: colors.success },
}));
