import type { Message } from '@rackmates/core/models/messages';
import { useChatStore } from '../../stores/chat/chatStore';

/** Returns the message with the viewer's edit that is waiting to be sent. */
export function useEditedMessage<Edited extends Pick<Message, 'id' | 'status'>>(
  message: Edited,
): Edited {
  const edit = useChatStore(({ queuedEdits }) => queuedEdits[message.id]);
  return edit?.sync.status === 'pending' && message.status === 'visible'
    ? { ...message, ...edit.entity }
    : message;
}
