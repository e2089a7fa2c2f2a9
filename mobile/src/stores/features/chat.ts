import { getServices } from '../../services/appServices';
import { createChatClient } from '../../services/chat/chatClient';
import type { AccountSession } from '../accountSession';
import { getBlockedUserIds } from '../blockedUsersStore';
import { installChatClient, useChatStore } from '../chatStore';
import { createMessageNotification, presentNotification } from '../messageNotifications';
import { getOutbox } from '../syncServices';

export function startChat(session: AccountSession): void {
  const { apiClient, pushGateway, socketClient } = getServices();
  const chatClient = createChatClient({
    userId: session.userId,
    storage: session.storage,
    apiClient,
    socketClient,
    outbox: getOutbox(),
    store: useChatStore,
    isUserBlocked: (userId) => getBlockedUserIds().has(userId),
  });
  installChatClient(chatClient);
  session.onBootstrap(({ chat }) => void chatClient.applyBootstrap(chat));
  session.onStop(chatClient.stopClient);
  session.onStop(pushGateway.onMessage(presentNotification));
  session.onStop(pushGateway.register(createMessageNotification));
}
