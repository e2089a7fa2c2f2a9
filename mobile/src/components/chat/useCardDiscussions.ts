import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { type Discussion, type Message } from '@rackmates/core/models/messages';
import { useEffect, useMemo, useState } from 'react';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { isMessageShown } from '../../services/chat/chatRows';
import { buildDiscussions } from '../../services/chat/messageReferences';
import { mergeMessages } from '../../services/chat/threadUpdates';
import { getSession } from '../../stores/account/accountSession';
import { useChatStore } from '../../stores/chat/chatStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';

/** A card's posts in the viewer's crews: the server's list, with the device's threads and later changes on top. */
export function useCardDiscussions(cardId: string, isEnabled: boolean): Discussion[] {
  const { data } = useApiQuery(
    messageRoutes.listCardDiscussions,
    { params: { cardId } },
    { isEnabled, isStored: false },
  );
  const threadsById = useChatStore((state) => state.threadsById);
  const blockedUserIds = useBlockedUserIds();
  const [changes, setChanges] = useState<Message[]>([]);
  useEffect(
    () =>
      getSession().chatClient.onMessageChanges((messages) =>
        setChanges((previous) => mergeMessages(previous, messages)),
      ),
    [],
  );

  return useMemo(() => {
    const messages = mergeMessages(changes, [
      ...(data?.discussions.flatMap(({ message, replies }) => [message, ...replies]) ?? []),
      ...Object.values(threadsById).flatMap((thread) => thread.messages),
    ]).filter(
      (message) => message.threadId in threadsById && isMessageShown(message, blockedUserIds),
    );
    return buildDiscussions(cardId, messages);
  }, [blockedUserIds, cardId, changes, data, threadsById]);
}
