import type { Thread } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { isRowLoaded } from '../../services/chat/chatRows';
import { loadOlderPagesUntil, useThread } from '../../stores/chat/chatStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { defineStyles, spacing } from '../../theme';
import { Button } from '../ui';

interface JumpToUnreadButtonProps {
  threadId: string;
  firstUnreadSequence: number;
  onMarkerLoaded: () => void;
}

/** Shown while the unread marker precedes the loaded pages. A tap loads the pages up to it. */
export function JumpToUnreadButton({
  threadId,
  firstUnreadSequence,
  onMarkerLoaded,
}: JumpToUnreadButtonProps): ReactElement | null {
  const styles = useStyles();
  const thread = useThread(threadId);
  const blockedUserIds = useBlockedUserIds();
  const includesMarker = (loadedThread: Thread): boolean =>
    isRowLoaded(loadedThread, firstUnreadSequence, blockedUserIds);
  if (!thread || includesMarker(thread)) return null;
  return (
    <Button
      label="Jump to first unread"
      icon="keyboard-double-arrow-up"
      variant="tonal"
      size="pill"
      onPress={() => loadOlderPagesUntil(threadId, includesMarker).then(onMarkerLoaded)}
      style={styles.button}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
