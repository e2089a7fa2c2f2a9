import type { Message } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { isMessageShown } from '../../services/chat/chatRows';
import { describeMessage } from '../../services/chat/messagePreviews';
import { useCurrentUserId } from '../../stores/account/authStore';
import { selectOutgoingMessages, useChatStore, useThread } from '../../stores/chat/chatStore';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { Column, Text } from '../ui';

const MAX_MESSAGE_COUNT = 3;

function MessageLine({ message }: { message: Message }): ReactElement {
  const sender = usePublicUser(message.senderId);
  const senderName =
    useCurrentUserId() === sender?.id && !message.notice ? 'You' : sender?.displayName;
  return (
    <Text variant="caption" numberOfLines={1}>
      {describeMessage(message, senderName)}
    </Text>
  );
}

/** The messages before the one that `ThreadSummary` shows, newest first. */
export function EarlierMessages({ threadId }: { threadId: string }): ReactElement | null {
  const blockedUserIds = useBlockedUserIds();
  const hasOutgoingMessage = useDeferredStore(useChatStore, selectOutgoingMessages).some(
    (message) => message.threadId === threadId,
  );
  const messages = (useThread(threadId)?.messages ?? [])
    .filter((message) => isMessageShown(message, blockedUserIds))
    .reverse()
    .splice(hasOutgoingMessage ? 0 : 1, MAX_MESSAGE_COUNT);
  if (messages.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="overline" color="textSecondary">
        Earlier
      </Text>
      {messages.map((message) => (
        <MessageLine key={message.id} message={message} />
      ))}
    </Column>
  );
}
