import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../../theme';

export function LiveDot(): ReactElement {
  const styles = useStyles();
  return <View style={styles.dot} />;
}

const useStyles = defineStyles((colors) => ({
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
}));
