import { getServices } from '../../services/appServices';
import { createChatClient } from '../../services/chat/chatClient';
import type { AccountSession } from '../accountSession';
import { getBlockedUserIds, onBlockedUsersChange } from '../blockedUsersStore';
import { refreshBootstrap } from '../bootstrapStore';
import { installChatClient, useChatStore } from '../chatStore';
import {
  cancelMessageNotifications,
  createMessageNotification,
  presentNotification,
} from '../messageNotifications';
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
  // Unread messages may precede the stored page, so only the server can recount them.
  session.onStop(onBlockedUsersChange(() => void refreshBootstrap().catch(() => undefined)));
  session.onStop(cancelMessageNotifications);
  session.onStop(pushGateway.onMessage(presentNotification));
  session.onStop(pushGateway.register(createMessageNotification));
}
