import { getServices } from '../../services/appServices';
import type { AccountSession } from '../account/accountSession';
import { onBlockedUsersChange } from '../safety/blockedUsersStore';
import { refreshBootstrap } from '../sync/bootstrapStore';
import {
  cancelMessageNotifications,
  createMessageNotification,
  observeNotifiedMessages,
} from './messageNotifications';
import { observeStoredPhotos } from './photoCache';

export function startChat(session: AccountSession): void {
  const { pushGateway } = getServices();
  session.onBootstrap(({ chat }) => void session.chatClient.applyBootstrap(chat));
  // Unread messages may precede the stored page, so only the server can recount them.
  session.onStop(onBlockedUsersChange(() => void refreshBootstrap().catch(() => undefined)));
  session.onStop(observeNotifiedMessages());
  session.onStop(observeStoredPhotos());
  session.onStop(cancelMessageNotifications);
  session.onStop(pushGateway.register(createMessageNotification));
}
