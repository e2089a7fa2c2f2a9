import type { PublicUser } from '@rackmates/core/models/users';
import { useState, type ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { getSession } from '../../stores/account/accountSession';
import { useThread } from '../../stores/chat/chatStore';
import { openUserReport } from '../../stores/safety/userReportStore';
import { createBlockAction } from '../safety/createBlockAction';
import { ActionSheet, IconButton } from '../ui';
import { chatStyles } from './chatLayout';

interface DirectChatMenuProps {
  threadId: string;
  peer: PublicUser;
  isCrewMate: boolean;
  isBlocked: boolean;
}

export function DirectChatMenu({
  threadId,
  peer,
  isCrewMate,
  isBlocked,
}: DirectChatMenuProps): ReactElement {
  const isMuted = useThread(threadId)?.isMuted;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more-vert"
        label="Chat options"
        style={chatStyles.menuButton}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={peer.displayName}
          onClose={() => setIsOpen(false)}
          actions={[
            isCrewMate && {
              icon: 'person',
              title: 'View profile',
              onPress: () => openScreen('MemberProfile', { userId: peer.id }),
            },
            isMuted !== undefined && {
              icon: isMuted ? 'notifications' : 'notifications-off',
              title: isMuted ? 'Unmute chat' : 'Mute chat',
              onPress: () => getSession().chatClient.setThreadMuted(threadId, !isMuted),
            },
            { icon: 'flag', title: 'Report', onPress: () => openUserReport({ userId: peer.id }) },
            createBlockAction(peer, isBlocked),
          ]}
        />
      )}
    </>
  );
}
