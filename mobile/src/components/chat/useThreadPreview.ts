import { getThreadType } from '@rackmates/core/rules/threadIds';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { isMessageShown } from '../../services/chat/chatRows';
import { describeMessage } from '../../services/chat/messagePreviews';
import { useCurrentUserId } from '../../stores/account/authStore';
import { selectOutgoingMessages, useChatStore, useThread } from '../../stores/chat/chatStore';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';

interface ThreadPreview {
  text: string;
  timestamp: number | null;
}

/** Describes the last message of a thread, which may still be in the outbox. */
export function useThreadPreview(threadId: string): ThreadPreview {
  const viewerId = useCurrentUserId();
  const blockedUserIds = useBlockedUserIds();
  const message = useThread(threadId)?.messages.findLast((candidate) =>
    isMessageShown(candidate, blockedUserIds),
  );
  const outgoing = useDeferredStore(useChatStore, selectOutgoingMessages).findLast(
    (candidate) => candidate.threadId === threadId,
  );
  const sender = usePublicUser(message?.senderId ?? null);

  if (outgoing) {
    const status = outgoing.errorCode ? 'Not sent' : 'Sending';
    const text = describeMessage({ body: outgoing.body, post: null }, status);
    return { text, timestamp: outgoing.createdAt };
  }
  if (!message) return { text: 'No messages yet', timestamp: null };
  const otherName = getThreadType(threadId) === 'crew' ? sender?.displayName : undefined;
  const text = describeMessage(
    message,
    message.senderId === viewerId && !message.notice ? 'You' : otherName,
  );
  return { text, timestamp: message.createdAt };
}
