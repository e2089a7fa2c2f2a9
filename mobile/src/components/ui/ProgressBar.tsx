import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, spacing, usePalette } from '../../theme';
import { clampValue } from '../../utils/clampValue';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: string;
}

export function ProgressBar({ label, progress, color }: ProgressBarProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const percent = Math.round(clampValue(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: {
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radii.pill },
}));
