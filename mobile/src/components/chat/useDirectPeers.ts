import type { PublicUser } from '@rackmates/core/models/users';
import { getDirectPeerId } from '@rackmates/core/rules/threadIds';
import { useShallow } from 'zustand/react/shallow';
import type { ChatState } from '../../services/chat/chatState';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useChatStore } from '../../stores/chat/chatStore';
import { findPublicUser, useCrews } from '../../stores/crews/crewsStore';

/** Includes threads whose first message is still in the outbox. */
function listThreadIdsByRecency({ threadsById, outgoingMessages }: ChatState): string[] {
  const lastMessages = Object.values(threadsById).flatMap(({ messages }) => messages.slice(-1));
  const threadIds = [...lastMessages, ...outgoingMessages]
    .sort((left, right) => right.createdAt - left.createdAt)
    .map(({ threadId }) => threadId);
  return [...new Set(threadIds)];
}

/** Returns the users with whom the viewer has a direct thread, latest message first. */
export function useDirectPeers(): PublicUser[] {
  const viewerId = useCurrentUserId();
  const crews = useCrews();
  return useChatStore(
    useShallow((state) =>
      listThreadIdsByRecency(state).flatMap(
        (threadId) =>
          state.threadsById[threadId]?.peer ??
          findPublicUser(crews, getDirectPeerId(threadId, viewerId)) ??
          [],
      ),
    ),
  );
}
