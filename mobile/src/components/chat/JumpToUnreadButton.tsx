import type { ReactElement } from 'react';
import { isRowLoaded } from '../../services/chat/chatRows';
import type { MessageRange } from '../../services/chat/chatState';
import { getSession } from '../../stores/account/accountSession';
import { loadOlderPagesUntil } from '../../stores/chat/chatStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { defineStyles, radii, spacing } from '../../theme';
import { Button, IconButton, Row } from '../ui';

interface JumpToUnreadButtonProps {
  threadId: string;
  firstUnreadSequence: number;
  onMarkerLoaded: () => void;
}

/** A tap loads the pages up to the unread marker. */
export function JumpToUnreadButton({
  threadId,
  firstUnreadSequence,
  onMarkerLoaded,
}: JumpToUnreadButtonProps): ReactElement {
  const styles = useStyles();
  const blockedUserIds = useBlockedUserIds();
  const includesMarker = (range: MessageRange): boolean =>
    isRowLoaded(range, firstUnreadSequence, blockedUserIds);
  return (
    <Row style={styles.bar}>
      <Button
        label="Jump to first unread"
        icon="keyboard-double-arrow-up"
        variant="tonal"
        size="pill"
        onPress={() => loadOlderPagesUntil(threadId, includesMarker).then(onMarkerLoaded)}
      />
      <IconButton
        icon="done-all"
        label="Mark all as read"
        color="textSecondary"
        onPress={() => getSession().chatClient.markThreadRead(threadId)}
      />
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
}));
