import type { ReactElement } from 'react';
import { useThread } from '../../stores/chat/chatStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { CountBadge, Icon, Touchable } from '../ui';

interface JumpToLatestButtonProps {
  threadId: string;
  onPress: () => void;
}

export function JumpToLatestButton({ threadId, onPress }: JumpToLatestButtonProps): ReactElement {
  const styles = useStyles();
  const unreadCount = useThread(threadId)?.unreadSequences.length ?? 0;
  return (
    <Touchable
      aria-label={`Jump to latest${unreadCount > 0 ? `, ${unreadCount} unread` : ''}`}
      onPress={onPress}
      style={[layoutStyles.centered, styles.button]}
    >
      <Icon name="keyboard-double-arrow-down" />
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  badge: { position: 'absolute', top: -spacing.sm, right: -spacing.xs },
}));
