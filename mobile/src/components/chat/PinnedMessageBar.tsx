import type { ReactElement } from 'react';
import { isMessageShown } from '../../services/chat/chatRows';
import { describeMessage } from '../../services/chat/messagePreviews';
import { useChatStore } from '../../stores/chat/chatStore';
import { jumpToMessage } from '../../stores/chat/messageJumps';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface PinnedMessageBarProps {
  threadId: string;
  onOpenActions: (messageId: string) => void;
}

export function PinnedMessageBar({
  threadId,
  onOpenActions,
}: PinnedMessageBarProps): ReactElement | null {
  const styles = useStyles();
  const blockedUserIds = useBlockedUserIds();
  const message = useChatStore(({ threadsById }) => threadsById[threadId]?.pinnedMessage);
  if (!message || !isMessageShown(message, blockedUserIds)) return null;
  const text = describeMessage(message);
  return (
    <Touchable
      aria-label={`Pinned: ${text}`}
      onPress={() => jumpToMessage(message)}
      onLongPress={() => onOpenActions(message.id)}
      style={styles.bar}
    >
      <Icon name="push-pin" size={sizes.iconMedium} color="accent" />
      <Text variant="captionBold" numberOfLines={1} style={layoutStyles.fill}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
}));
