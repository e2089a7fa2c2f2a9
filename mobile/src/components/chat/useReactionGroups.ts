import { findCosmeticItem } from '@rackmates/core/catalog/cosmetics';
import type { Message } from '@rackmates/core/models/messages';
import { applyReaction } from '@rackmates/core/rules/reactions';
import { useShallow } from 'zustand/react/shallow';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useChatStore } from '../../stores/chat/chatStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';

export interface ReactionGroup {
  id: string;
  name: string;
  emoji: string;
  userIds: string[];
  includesViewer: boolean;
}

/** Groups a message's reactions by item, with the viewer's pending changes and without blocked users. */
export function useReactionGroups(message: Message): ReactionGroup[] {
  const viewerId = useCurrentUserId();
  const blockedUserIds = useBlockedUserIds();
  const pendingChanges = useChatStore(
    useShallow((state) =>
      state.pendingReactions.filter(({ messageId }) => messageId === message.id),
    ),
  );
  const reactions = pendingChanges
    .reduce(applyReaction, message.reactions)
    .filter(({ userId }) => !blockedUserIds.has(userId));

  return [...new Set(reactions.map(({ reactionId }) => reactionId))].flatMap((id) => {
    const item = findCosmeticItem(id, 'reaction');
    if (!item) return [];
    const userIds = reactions
      .filter(({ reactionId }) => reactionId === id)
      .map(({ userId }) => userId);
    const { name, emoji } = item;
    return { id, name, emoji, userIds, includesViewer: userIds.includes(viewerId) };
  });
}
