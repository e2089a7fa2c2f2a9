import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement } from 'react';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../services/errorMessages';
import { useCrews } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { BlockedUserNotice } from '../safety/BlockedUserNotice';
import { EmptyState, Notice } from '../ui';
import { ChatHeader } from './ChatHeader';
import { ChatView } from './ChatView';
import { DirectChatMenu } from './DirectChatMenu';

interface DirectChatProps {
  threadId: string;
  peer: PublicUser;
}

export function DirectChat({ threadId, peer }: DirectChatProps): ReactElement {
  const sharedCrews = useCrews().filter(({ members }) => members.some(({ id }) => id === peer.id));
  const isCrewMate = sharedCrews.length > 0;
  const isBlocked = useBlockedUserIds().has(peer.id);
  const readOnlyNotice = isBlocked ? (
    <BlockedUserNotice user={peer} />
  ) : (
    <Notice icon="lock" message={USER_MESSAGE_BY_ERROR_CODE.thread_read_only} />
  );
  return (
    <ChatView
      threadId={threadId}
      recipientName={peer.displayName}
      readOnlyNotice={isBlocked || !isCrewMate ? readOnlyNotice : undefined}
      header={
        <ChatHeader
          threadId={threadId}
          title={peer.displayName}
          subtitle={sharedCrews.map(({ name }) => name).join(', ')}
          menu={
            <DirectChatMenu
              threadId={threadId}
              peer={peer}
              isCrewMate={isCrewMate}
              isBlocked={isBlocked}
            />
          }
        />
      }
      emptyState={
        <EmptyState
          icon="chat-bubble"
          title="No messages yet"
          message={`This chat is between you and ${peer.displayName}. Your crew can't see it.`}
        />
      }
    />
  );
}
