import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToastStore } from '../../stores/overlays/toastStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { Button } from './Button';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 6000;

/** Renders the toast of `showToast` below the header, where no keyboard or timer covers it. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      dismissToast,
      toast.action || toast.isError ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      gap="sm"
      style={[styles.toast, !action && styles.passThrough, { top: insets.top + sizes.header }]}
    >
      {isError && <Icon name="error-outline" color="error" />}
      <Text variant="bodyBold" style={[layoutStyles.fill, styles.message]}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="link"
          size="medium"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  passThrough: { pointerEvents: 'none' },
  message: { paddingVertical: spacing.md },
}));
