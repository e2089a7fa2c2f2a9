import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDialogStore } from '../../stores/overlays/dialogStore';
import {
  brandGradient,
  defineStyles,
  layoutStyles,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  /** The gradient; one per screen or card. */
  primary: 'ink',
  secondary: 'text',
  /** As `secondary`, with accent text. */
  tonal: 'accent',
  destructive: 'error',
  /** Accent text without a surface. */
  link: 'accent',
  /** Secondary text without a surface. */
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  /** `large` is a screen's main action, `medium` sits in cards, and `pill` in headers and rows. */
  size?: 'large' | 'medium' | 'pill';
  icon?: IconName;
  /** Also shown while the promise of `onPress` is pending. */
  isLoading?: boolean;
}

/** An action that waits for the user's answer is not loading. */
function PendingIndicator({
  color,
  children,
}: {
  color: ColorName;
  children: ReactNode;
}): ReactNode {
  const hasDialog = useDialogStore(({ dialog }) => dialog !== null);
  return hasDialog ? children : <Spinner color={color}>{children}</Spinner>;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading,
  style,
  ...props
}: ButtonProps): ReactElement {
  const variantStyles = useVariantStyles();
  const color = CONTENT_COLORS[variant];
  const iconView = icon && <Icon name={icon} size={sizes.iconMedium} color={color} />;
  return (
    <Touchable
      {...props}
      onPress={isLoading ? undefined : props.onPress}
      style={[styles.button, sizeStyles[size], variantStyles[variant], style]}
    >
      {(isPending) => (
        <>
          {variant === 'primary' && (
            <LinearGradient
              colors={brandGradient}
              start={GRADIENT_START}
              end={GRADIENT_END}
              style={styles.gradient}
            />
          )}
          {isPending || isLoading ? (
            <PendingIndicator color={color}>{iconView}</PendingIndicator>
          ) : (
            iconView
          )}
          <Text variant="bodyBold" color={color} align="center" style={layoutStyles.shrink}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});

const sizeStyles = StyleSheet.create({
  large: { minHeight: sizes.button, borderRadius: radii.lg, paddingHorizontal: spacing.lg },
  medium: { minHeight: sizes.touchTarget, borderRadius: radii.md, paddingHorizontal: spacing.md },
  pill: { minHeight: sizes.touchTarget, borderRadius: radii.pill, paddingHorizontal: spacing.lg },
});

const useVariantStyles = defineStyles((colors) => ({
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.raised },
  tonal: { backgroundColor: colors.raised },
  destructive: { backgroundColor: colors.errorTint },
  link: {},
  plain: {},
}));
