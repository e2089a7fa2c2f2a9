import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { defineStyles, layoutStyles, radii, sizes, spacing, usePalette } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

interface ToolButtonProps {
  label: string;
  icon: IconName;
  isLoading: boolean;
  onPress: () => void;
}

/** An icon above its label, so that four fit across a small phone. */
export function ToolButton({ label, icon, isLoading, onPress }: ToolButtonProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={[layoutStyles.centered, styles.button]}
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon name={icon} size={sizes.iconMedium} />
      )}
      <Text variant="smallBold" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
