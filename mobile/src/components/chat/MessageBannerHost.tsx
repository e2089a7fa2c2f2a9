import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  dismissMessageBanner,
  useMessageBannerStore,
} from '../../stores/notifications/presentation';
import { defineStyles, layoutStyles, radii, spacing } from '../../theme';
import { Column, Icon, IconButton, Row, Text, Touchable } from '../ui';

const BANNER_DURATION_MS = 5000;

/** Announces a message from a thread that is not on screen. */
export function MessageBannerHost({
  onOpenPath,
}: {
  onOpenPath: (path: string) => void;
}): ReactElement | null {
  const styles = useStyles();
  const banner = useMessageBannerStore((state) => state.banner);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!banner) return;
    AccessibilityInfo.announceForAccessibility(`${banner.title}. ${banner.body}`);
    const timeout = setTimeout(dismissMessageBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [banner]);

  if (!banner) return null;
  return (
    <Row
      role="status"
      aria-label="Notification"
      style={[styles.banner, { top: insets.top + spacing.xs }]}
    >
      <Touchable
        style={[layoutStyles.fill, styles.content]}
        onPress={() => {
          dismissMessageBanner();
          onOpenPath(banner.path);
        }}
      >
        <Icon name="chat-bubble" color="accent" />
        <Column fill>
          <Text variant="bodyBold" numberOfLines={1}>
            {banner.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {banner.body}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="close"
        label="Hide notification"
        color="textSecondary"
        onPress={dismissMessageBanner}
      />
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
