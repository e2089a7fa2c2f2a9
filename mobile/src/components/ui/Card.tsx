import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { PressHandler } from '../../hooks/ui/usePressGuard';
import { defineStyles, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends Omit<ViewProps, 'hitSlop'> {
  /** Makes the whole card one button, so it must then contain no other control. */
  onPress?: PressHandler;
  isHighlighted?: boolean;
}

export function Card({ onPress, isHighlighted, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accent },
}));
