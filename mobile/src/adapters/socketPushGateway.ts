import type { PushGateway, PushNotification } from '../services/device/pushGateway';
import type { SocketClient } from '../services/socketClient';
import { createEmitter } from '../utils/emitter';

/** Uses the app's own socket and no push vendor, so a closed app depends on the background task. */
export function createSocketPushGateway(
  socketClient: Pick<SocketClient, 'onServerEvent'>,
): PushGateway {
  const notifications = createEmitter<PushNotification>();
  return {
    register: (createNotification) =>
      socketClient.onServerEvent('message:new', (message) => {
        const notification = createNotification(message);
        if (notification) notifications.emit(notification);
      }),
    deliverNotification: notifications.emit,
    onMessage: notifications.subscribe,
  };
}
