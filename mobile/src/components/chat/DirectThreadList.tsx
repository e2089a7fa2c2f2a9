import type { PublicUser } from '@rackmates/core/models/users';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCrewMates } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { ActionSheet, Icon, ListRow, ListSection, Touchable } from '../ui';
import { Avatar } from '../users/Avatar';
import { ThreadSummary } from './ThreadSummary';
import { useDirectPeers } from './useDirectPeers';

const openDirectChat = ({ id }: PublicUser): void => openScreen('DirectChat', { userId: id });

function DirectThreadRow({ peer }: { peer: PublicUser }): ReactElement {
  const styles = useStyles();
  const threadId = getDirectThreadId(useCurrentUserId(), peer.id);
  return (
    <Touchable onPress={() => openDirectChat(peer)} style={styles.row}>
      <Avatar user={peer} />
      <ThreadSummary threadId={threadId} title={peer.displayName} titleVariant="bodyBold" />
    </Touchable>
  );
}

/** Renders nothing until the user has a crew-mate or a direct thread. */
export function DirectThreadList(): ReactElement | null {
  const styles = useStyles();
  const blockedUserIds = useBlockedUserIds();
  const isUnblocked = ({ id }: PublicUser): boolean => !blockedUserIds.has(id);
  const peers = useDirectPeers().filter(isUnblocked);
  const recipients = useCrewMates().filter(isUnblocked);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (peers.length + recipients.length === 0) return null;
  return (
    <ListSection title="Direct messages">
      {recipients.length > 0 && (
        <ListRow
          leading={
            <View style={[layoutStyles.centered, styles.newMessageIcon]}>
              <Icon name="edit" size={sizes.iconMedium} color="accent" />
            </View>
          }
          title="New message"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {peers.map((peer) => (
        <DirectThreadRow key={peer.id} peer={peer} />
      ))}
      {isPickerOpen && (
        <ActionSheet
          title="Message a crew-mate"
          onClose={() => setIsPickerOpen(false)}
          actions={recipients.map((recipient) => ({
            title: recipient.displayName,
            leading: <Avatar user={recipient} />,
            onPress: () => openDirectChat(recipient),
          }))}
        />
      )}
    </ListSection>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  newMessageIcon: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
