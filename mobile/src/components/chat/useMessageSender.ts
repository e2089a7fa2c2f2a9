import type { Message } from '@rackmates/core/models/messages';
import type { PublicUser } from '@rackmates/core/models/users';
import { useChatStore } from '../../stores/chat/chatStore';
import { usePublicUser } from '../../stores/crews/crewsStore';

/** A direct thread still stores its peer when the two no longer share a crew. */
export function useMessageSender({
  threadId,
  senderId,
}: Pick<Message, 'threadId' | 'senderId'>): PublicUser | undefined {
  const member = usePublicUser(senderId);
  const peer = useChatStore(({ threadsById }) => threadsById[threadId]?.peer);
  return member ?? (peer?.id === senderId ? peer : undefined);
}
