import type { PublicUser } from '@rackmates/core/models/users';
import { useState, type ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { getSession } from '../../stores/account/accountSession';
import { useThread } from '../../stores/chat/chatStore';
import { createBlockAction } from '../safety/createBlockAction';
import { ReportSheet } from '../safety/ReportSheet';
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
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon="more-vert"
        label="Chat options"
        style={chatStyles.menuButton}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={peer.displayName}
          onClose={closeSheet}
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
            { icon: 'flag', title: 'Report', onPress: () => setOpenSheet('report') },
            createBlockAction(peer, isBlocked),
          ]}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet target={{ type: 'user', id: peer.id }} onClose={closeSheet} />
      )}
    </>
  );
}
